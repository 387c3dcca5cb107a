import { checkCatalog } from "@arrowroot/recipe-rules";
import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { MAX_DOWNLOAD_BYTES, MAX_STORED_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { checkCatalog as checkAsFirstRelease } from "../validator-1.0/checkCatalog.js";

const PHONE_LIMITS = { download: MAX_DOWNLOAD_BYTES, store: MAX_STORED_BYTES };

/** The reasons a phone would have to turn this release down. */
export function refusalsByPhone({ manifest, catalog }, limits = PHONE_LIMITS) {
  const sizes = { download: JSON.stringify(catalog), store: packCatalog(catalog, manifest) };
  const oversized = Object.entries(sizes)
    .map(([action, text]) => [action, Buffer.byteLength(text)])
    .filter(([action, bytes]) => bytes > limits[action])
    .map(
      ([action, bytes]) =>
        `The catalog is ${bytes} bytes to ${action}, and a phone takes ${limits[action]}. Remove or shorten recipes.`,
    );
  const refusalsOf = (check, phone) =>
    check(catalog, manifest).map(({ path, message }) => `${phone}${path}: ${message}`);
  const unsound = refusalsOf(checkCatalog, "");
  return [
    ...oversized,
    ...(unsound.length > 0 ? unsound : refusalsOf(checkAsFirstRelease, "On 1.0, ")),
  ];
}
