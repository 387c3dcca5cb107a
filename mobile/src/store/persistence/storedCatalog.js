import { packInSteps } from "@arrowroot/recipe-rules/packing";
import { fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { openCatalog } from "../../domain/catalog";
import { CatalogFailure } from "../../domain/catalogUpdates";

export const CATALOG_KEY = "arrowroot.catalog";

/** Null when there is none or it cannot be read; either way it is downloaded again. */
export async function loadCatalog({ storage, catalogUrl }) {
  try {
    const text = await storage.read(CATALOG_KEY);
    return text === null ? null : openCatalog(text, catalogUrl);
  } catch {
    return null;
  }
}

/** One write to one key, so the phone holds either the old catalog or the new one. */
export async function storeCatalog({ storage, catalogUrl, giveWay }, catalog, manifest) {
  let text;
  for (text of packInSteps(catalog, manifest)) await giveWay();
  if (!fitsInStorage(text)) throw new CatalogFailure("oversized");
  const opened = openCatalog(text, catalogUrl);
  try {
    await storage.write(CATALOG_KEY, text);
  } catch (cause) {
    throw new CatalogFailure("storage", { cause });
  }
  return opened;
}
