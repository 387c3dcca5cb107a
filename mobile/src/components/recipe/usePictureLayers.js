import { use, useEffect, useState } from "react";
import { PictureContext } from "./pictureContext";

// An address is `failed` until it loads, and `resting` until it is tried again.
const NO_FAILURES = { failed: [], resting: [], retries: 0 };

/**
 * The props of an Image for each of `urls` that is worth loading now. `isEmpty` holds through a
 * retry, so that a placeholder does not blink.
 */
export function usePictureLayers(urls) {
  const { sourceOf, onChanceToRetry } = use(PictureContext);
  const [{ failed, resting, retries }, setFailures] = useState(NO_FAILURES);
  const isResting = resting.length > 0;

  useEffect(() => {
    if (!isResting) return undefined;
    const retry = () => setFailures((now) => ({ ...now, resting: [], retries: retries + 1 }));
    return onChanceToRetry(retry, retries);
  }, [isResting, retries, onChanceToRetry]);

  const noteFailure = (url) =>
    setFailures((now) => ({
      ...now,
      failed: now.failed.includes(url) ? now.failed : [...now.failed, url],
      resting: [...now.resting, url],
    }));
  const noteRecovery = (url) =>
    setFailures((now) => ({
      ...now,
      failed: now.failed.filter((each) => each !== url),
      retries: 0,
    }));

  return {
    isEmpty: urls.every((url) => failed.includes(url)),
    layers: urls
      .filter((url) => !resting.includes(url))
      .map((url) => ({
        source: sourceOf(url),
        recyclingKey: url,
        onError: () => noteFailure(url),
        onLoad: failed.includes(url) ? () => noteRecovery(url) : undefined,
      })),
  };
}
