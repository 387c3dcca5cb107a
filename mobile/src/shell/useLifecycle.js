import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { resume } from "../store/launch";
import { readToday } from "../store/today";

const CLOCK_GLANCE_MS = 60_000;

/** Tells the store when the app returns to the foreground, and when the day changes. */
export function useLifecycle(isLoaded) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isLoaded) return undefined;
    const glance = setInterval(() => dispatch(readToday()), CLOCK_GLANCE_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") dispatch(resume());
    });
    return () => {
      clearInterval(glance);
      subscription.remove();
    };
  }, [dispatch, isLoaded]);
}
