import { readCatalog } from "@arrowroot/recipe-rules";
import { splitCatalog } from "@arrowroot/recipe-rules/splitCatalog";
import { catalogFrom, NO_CATALOG } from "../../domain/catalog/catalog";
import { CatalogFailure } from "../../domain/catalog/updates";
import { catalogApplied } from "../events";
import { storeCatalog } from "../persistence/storedCatalog";
import { recipesArrived, selectCatalog } from "./catalog";

const BAD_ANSWERS = ["server", "malformed", "oversized", "invalid"];
const MINUTE_MS = 60_000;

/**
 * An update shows only once it is stored. With no recipes to show meanwhile, these show while they
 * are packed, and are withdrawn if they cannot be stored.
 */
const applyCatalog = (checked, manifest) => async (dispatch, getState, services) => {
  const isFirst = selectCatalog(getState()).isMissing;
  const parts = splitCatalog(checked, manifest);
  const catalog = catalogFrom(parts, services.catalogUrl);
  const isShown = () => selectCatalog(getState()) === catalog;
  if (isFirst) dispatch(catalogApplied({ catalog }));
  try {
    await storeCatalog(services, parts);
  } catch (error) {
    if (isShown()) dispatch(catalogApplied({ catalog: NO_CATALOG }));
    throw error;
  }
  if (!isShown()) dispatch(catalogApplied({ catalog }));
};

/** Fetches, checks, stores and shows the catalog that `manifest` names, or changes nothing. */
export const downloadCatalog = (manifest) => async (dispatch, getState, services) => {
  const onProgress = (done) => dispatch(recipesArrived({ done, total: manifest.recipeCount }));

  async function fetchChecked(cacheKey) {
    const body = await services.api.fetchCatalog(manifest.version, { onProgress, cacheKey });
    const { problems, catalog } = readCatalog(body, manifest);
    if (problems.length > 0) throw new CatalogFailure("invalid", { cause: problems });
    return catalog;
  }

  const catalog = await fetchChecked().catch((error) => {
    if (!BAD_ANSWERS.includes(error.kind)) throw error;
    // A cache may hold that answer for a year. Phones share the minute's key, which spares the host.
    return fetchChecked(Math.floor(services.now().getTime() / MINUTE_MS));
  });
  await dispatch(applyCatalog(catalog, manifest));
};
