import { Platform } from "react-native";

/** On a first visit pictures load before the service worker runs, so it is shown them again. */
function keepEarlyPictures(serviceWorker) {
  const isRunning = new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve);
  });
  const observer = new PerformanceObserver(async (loaded) => {
    const missed = loaded
      .getEntries()
      .filter(({ initiatorType, workerStart }) => initiatorType === "img" && workerStart === 0);
    await isRunning;
    await Promise.allSettled(missed.map(({ name }) => fetch(name, { mode: "no-cors" })));
  });
  observer.observe({ type: "resource" });
}

/** Makes the release web build open with no network. An installed phone app needs no help. */
export function keepAvailableOffline() {
  if (Platform.OS !== "web" || __DEV__ || !window.isSecureContext) return;
  const { serviceWorker, storage } = navigator;
  if (serviceWorker?.controller === null) keepEarlyPictures(serviceWorker);
  // A private window may refuse either; the app then works for as long as it stays open.
  Promise.allSettled([serviceWorker?.register("/service-worker.js"), storage.persist()]);
}
