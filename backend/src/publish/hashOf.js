import { createHash } from "node:crypto";

/** A name for some strings or buffers, which changes when any of them does. */
export function fullHashOf(...parts) {
  const hash = createHash("sha256");
  for (const part of parts) hash.update(part).update("\0");
  return hash.digest("hex");
}

/** The same, short enough for an address. */
export const hashOf = (...parts) => fullHashOf(...parts).slice(0, 12);
