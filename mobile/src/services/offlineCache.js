import { Platform } from "react-native";

/** Makes the release web build open with no network. An installed phone app needs no help. */
export function keepAvailableOffline() {
  if (Platform.OS !== "web" || __DEV__ || !window.isSecureContext) return;
  // A private window may refuse either; the app then works for as long as it stays open.
  Promise.allSettled([
    navigator.serviceWorker?.register("/service-worker.js"),
    navigator.storage.persist(),
  ]);
}
