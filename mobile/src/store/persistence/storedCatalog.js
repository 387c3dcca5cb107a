import { packInSteps } from "@arrowroot/recipe-rules/packing";
import { fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { NO_CATALOG, openCatalog } from "../../domain/catalog/catalog";
import { CatalogFailure } from "../../domain/catalog/updates";

export const CATALOG_KEY = "arrowroot.catalog";

/** NO_CATALOG when there is none or it cannot be read; either way it is downloaded again. */
export async function loadCatalog({ storage, catalogUrl, reportError }) {
  try {
    return openCatalog(await storage.read(CATALOG_KEY), catalogUrl);
  } catch (error) {
    reportError(error);
    return NO_CATALOG;
  }
}

/** One write to one key, so the phone holds either the old catalog or the new one. */
export async function storeCatalog({ storage, yieldToUi }, parts) {
  let text;
  for (text of packInSteps(parts)) await yieldToUi();
  if (!fitsInStorage(text)) throw new CatalogFailure("oversized");
  await storage.write({ [CATALOG_KEY]: text }).catch((cause) => {
    throw new CatalogFailure("storage", { cause });
  });
}
