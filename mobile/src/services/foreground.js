import { AppState } from "react-native";

/** Runs `start` whenever the app is in view, and what that returns when it leaves. Gives `stop`. */
export function whileInForeground(start) {
  let stop = start();
  const subscription = AppState.addEventListener("change", (state) => {
    stop?.();
    stop = state === "active" ? start() : null;
  });
  return () => {
    subscription.remove();
    stop?.();
  };
}
