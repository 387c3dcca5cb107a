import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useOnForeground } from "../components/useOnForeground";
import { keepTime, resume } from "../store/launch";

const CLOCK_TICK_MS = 60_000;

/** Tells the store when the app returns to the foreground, and when the day changes. */
export function useLifecycle(isLoaded) {
  const dispatch = useDispatch();
  useOnForeground(() => dispatch(resume()), isLoaded);
  useEffect(() => {
    if (!isLoaded) return undefined;
    const interval = setInterval(() => dispatch(keepTime()), CLOCK_TICK_MS);
    return () => clearInterval(interval);
  }, [dispatch, isLoaded]);
}
