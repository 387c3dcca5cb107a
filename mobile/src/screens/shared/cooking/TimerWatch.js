import { useEffect } from "react";
import { useSelector } from "react-redux";
import { usePresent } from "../../../components/overlays/overlayContext";
import { countsDown, hasEnded } from "../../../domain/cooking/timers";
import { keepAwake } from "../../../services/keepAwake";
import { selectTimers } from "../../../store/cooking/timers";
import TimesUpDialog from "./TimesUpDialog";
import { useClock } from "./useClock";

function Watch({ timers }) {
  const present = usePresent();
  const isCounting = timers.some(countsDown);
  const isRinging = useClock((nowMs) => timers.some((timer) => hasEnded(timer, nowMs)));

  useEffect(() => (isCounting ? keepAwake() : undefined), [isCounting]);
  useEffect(() => {
    if (isRinging) present(TimesUpDialog);
  }, [isRinging, present]);
  return null;
}

/** Keeps the screen on while a timer runs, and raises the banner when one ends. */
export default function TimerWatch() {
  const timers = useSelector(selectTimers);
  return timers.length > 0 && <Watch timers={timers} />;
}
