import { createContext } from "react";

/**
 * What a picture needs of the device. `sourceOf(url)` is where to load it from, and
 * `onChanceToRetry(retry, retries)` waits to try a failed one again, and gives a way to stop.
 */
export const PictureContext = createContext({ sourceOf: (url) => url, onChanceToRetry() {} });
