import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onReturn` whenever the app comes back to the foreground, as long as it `isWanted`. */
export function useOnForeground(onReturn, isWanted = true) {
  const answer = useEffectEvent(onReturn);
  useEffect(() => {
    if (!isWanted) return undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") answer();
    });
    return () => subscription.remove();
  }, [isWanted]);
}
