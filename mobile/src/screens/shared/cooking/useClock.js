import { useContext, useSyncExternalStore } from "react";
import { useDispatch } from "react-redux";
import { ScreenFocusContext } from "../../../components/layout/screenFocus";
import { readClock } from "../../../store/today";

const GLANCE_MS = 250;

function glanceOften(onGlance) {
  const interval = setInterval(onGlance, GLANCE_MS);
  return () => clearInterval(interval);
}

const lookAway = () => () => {};

/** `read(nowMs)`, kept current while the screen is in view. It must give a text, number or flag. */
export function useClock(read) {
  const dispatch = useDispatch();
  const isInView = useContext(ScreenFocusContext);
  return useSyncExternalStore(isInView ? glanceOften : lookAway, () => read(dispatch(readClock())));
}
