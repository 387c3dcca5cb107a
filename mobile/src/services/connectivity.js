import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 5 * 60_000;

// Left alone, the library tests reachability by calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isKnownOffline = async () => (await NetInfo.refresh()).isConnected === false;

/** A browser's Data Saver. Phones do not tell. */
export const isSavingData = () => Boolean(globalThis.navigator?.connection?.saveData);

function onNewConnection(listener) {
  let last;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const connection = isConnected ? type : null;
    if (connection && last !== undefined && connection !== last) listener();
    last = connection;
  });
}

/**
 * Calls `retry` when a failed request is worth another try: the network returns, the app does, or a
 * pause that grows with the `retries` so far is over, since nothing tells when a weak signal or a
 * host recovers. Gives the function that stops waiting.
 */
export function onChanceToRetry(retry, retries) {
  const pause = setTimeout(retry, Math.min(FIRST_PAUSE_MS * 2 ** retries, LONGEST_PAUSE_MS));
  const foreground = AppState.addEventListener("change", (state) => state === "active" && retry());
  const stopListening = onNewConnection(retry);
  return () => {
    clearTimeout(pause);
    foreground.remove();
    stopListening();
  };
}
