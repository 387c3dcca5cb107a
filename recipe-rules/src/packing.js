// The catalog as a phone stores it: one string, in which the index and each page are compressed by
// themselves. unpacking.js reads it back.
import { compress } from "./compression.js";
import { splitCatalog } from "./splitCatalog.js";
import { checksumOf, PACKED_FORMAT } from "./unpacking.js";

/** Yields before each part, so that a phone can answer taps in between, and last of all the result. */
export function* packInSteps({ meta, ...parts }) {
  const pages = [];
  for (const readPage of parts.pages) {
    yield;
    pages.push(compress(readPage()));
  }
  yield;
  const index = compress(parts.index);
  const checksum = checksumOf({ meta, index, pages });
  yield JSON.stringify({ format: PACKED_FORMAT, meta, checksum, index, pages });
}

/** The string that a phone stores for a catalog that passed checkCatalog. */
export const packCatalog = (catalog, manifest) =>
  [...packInSteps(splitCatalog(catalog, manifest))].at(-1);
