// One kind of record as the text under its storage key.
import { compress, decompress } from "@arrowroot/recipe-rules/compression";
import { parseJson } from "@arrowroot/recipe-rules/parseJson";
import { fitsIn, fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { hasKind, isKnownFormat, isNewerFormat, migrate, RECORDS_FORMAT } from "./migrate";
import { KINDS } from "./recordKinds";

/** For each kind, as plain JSON. It bounds the size of a backup. */
export const MAX_KIND_BYTES = 4_000_000;

/** Compressed if it would not fit otherwise. Null if the value is past its limit. */
export function toStoredText(value) {
  const plain = JSON.stringify({ format: RECORDS_FORMAT, data: value });
  if (fitsInStorage(plain)) return plain;
  if (!fitsIn(MAX_KIND_BYTES, plain)) return null;
  const compressed = JSON.stringify({ format: RECORDS_FORMAT, compressed: compress(value) });
  return fitsInStorage(compressed) ? compressed : null;
}

/** All that can be read as `value`, and the `status`: "current", "older", "damaged" or "newer". */
export function fromStoredText(kind, text) {
  const { format, data, compressed } = parseJson(text) ?? {};
  if (!isKnownFormat(format) || !hasKind(format, kind)) {
    return { value: KINDS[kind].empty, status: isNewerFormat(format) ? "newer" : "damaged" };
  }
  const { value, isWhole } = migrate(kind, format, compressed ? decompress(compressed) : data);
  if (!isWhole) return { value, status: "damaged" };
  return { value, status: format === RECORDS_FORMAT ? "current" : "older" };
}
