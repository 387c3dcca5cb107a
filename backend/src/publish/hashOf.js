import { createHash } from "node:crypto";

/** A short name for some strings or buffers, which changes when any of them does. */
export function hashOf(...parts) {
  const hash = createHash("sha256");
  for (const part of parts) hash.update(part).update("\0");
  return hash.digest("hex").slice(0, 12);
}
