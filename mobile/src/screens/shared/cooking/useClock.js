import { useContext, useSyncExternalStore } from "react";
import { useDispatch } from "react-redux";
import { ScreenFocusContext } from "../../../components/layout/screenFocus";
import { readClock } from "../../../store/today";

const TICK_MS = 250;

function subscribeToTicks(onTick) {
  const interval = setInterval(onTick, TICK_MS);
  return () => clearInterval(interval);
}

const subscribeToNothing = () => () => {};

/** `read(nowMs)`, kept current while the screen is in view. It must give a text, number or flag. */
export function useClock(read) {
  const dispatch = useDispatch();
  const isInView = useContext(ScreenFocusContext);
  return useSyncExternalStore(isInView ? subscribeToTicks : subscribeToNothing, () =>
    read(dispatch(readClock())),
  );
}
