// The catalog as a phone stores it: one string, in which each page is compressed by itself.
// unpacking.js reads it back.
import { compress } from "./compression.js";
import { splitCatalog } from "./splitCatalog.js";
import { fitsInStorage } from "./storageLimit.js";
import { checksumOf, PACKED_FORMAT } from "./unpacking.js";

function* compressEach(pages) {
  const texts = [];
  for (const readPage of pages) {
    yield;
    texts.push(compress(readPage()));
  }
  return texts;
}

/** Yields before each part, so that a phone can answer taps in between, and last of all the result. */
export function* packInSteps({ meta, ...parts }) {
  const pages = yield* compressEach(parts.pages);
  const linePages = yield* compressEach(parts.linePages);
  function withIndex(index) {
    const packed = { meta, index, pages, linePages };
    return JSON.stringify({ format: PACKED_FORMAT, checksum: checksumOf(packed), ...packed });
  }
  yield;
  // Every start reads the index, so it is compressed only where there is no room for it as it is.
  const plain = withIndex(JSON.stringify(parts.index));
  yield fitsInStorage(plain) ? plain : withIndex(compress(parts.index));
}

/** The string that a phone stores for a catalog that passed checkCatalog. */
export const packCatalog = (catalog, manifest) =>
  [...packInSteps(splitCatalog(catalog, manifest))].at(-1);
