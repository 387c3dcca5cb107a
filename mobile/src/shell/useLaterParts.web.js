import { useEffect, useState } from "react";
import { onChanceToRetry } from "../services/connectivity";

/** Fetches the rest of the app a frame after it `isWanted`, and keeps trying if it `hasFailed`. */
export function useLaterParts(isWanted) {
  const [parts, setParts] = useState(null);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    if (!isWanted || parts) return undefined;
    const load = () => importParts().then(setParts, () => setFailures(failures + 1));
    if (failures > 0) return onChanceToRetry(load, failures - 1);
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, [isWanted, parts, failures]);

  return { parts, hasFailed: !parts && failures > 0 };
}

// The app's only import(). With a second, Expo would load all that the two share at start.
const importParts = async () => (await import("./laterParts")).LATER_PARTS;
