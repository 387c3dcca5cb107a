// The catalog as a phone stores it: one string, in which each page is compressed by itself.
// unpacking.js reads it back.
import { compress } from "./compression.js";
import { splitCatalog } from "./splitCatalog.js";
import { fitsIn, MAX_STORED_BYTES } from "./storageLimit.js";
import { checksumOf, PACKED_FORMAT } from "./unpacking.js";

// Enough for the format, the checksum and the names of the parts.
const WRAPPING_BYTES = 100;

function* compressEach(pages) {
  const texts = [];
  for (const readPage of pages) {
    yield;
    texts.push(compress(readPage()));
  }
  return texts;
}

/** Every start reads the index, so it is compressed only where there is no room for it as it is. */
function packIndex({ meta, index }, pages) {
  // A compressed page takes one byte for each character.
  const taken = pages.reduce((bytes, page) => bytes + page.length + '"",'.length, WRAPPING_BYTES);
  const plain = JSON.stringify(index);
  return fitsIn(MAX_STORED_BYTES - taken, JSON.stringify([meta, plain])) ? plain : compress(index);
}

/** Yields before each part, so that a phone can answer taps in between, and last of all the result. */
export function* packInSteps(parts) {
  const pages = yield* compressEach(parts.pages);
  const linePages = yield* compressEach(parts.linePages);
  yield;
  const index = packIndex(parts, [...pages, ...linePages]);
  const packed = { meta: parts.meta, index, pages, linePages };
  yield JSON.stringify({ format: PACKED_FORMAT, checksum: checksumOf(packed), ...packed });
}

/** The string that a phone stores for a catalog that passed checkCatalog. */
export const packCatalog = (catalog, manifest) =>
  [...packInSteps(splitCatalog(catalog, manifest))].at(-1);
