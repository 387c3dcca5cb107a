import { getJson } from "./getJson";

// Every recipe has this field once, and nothing else has it.
const RECIPE_MARK = '"baseServings"';

/** Progress is told in recipes, since the length of a compressed body is not known beforehand. */
function recipeCounter(onProgress) {
  let count = 0;
  let tail = "";
  return (text) => {
    const parts = (tail + text).split(RECIPE_MARK);
    tail = parts.at(-1).slice(-RECIPE_MARK.length);
    count += parts.length - 1;
    if (parts.length > 1) onProgress(count);
  };
}

/** Both functions reject with a CatalogFailure. */
export const createCatalogApi = (catalogUrl) => ({
  fetchManifest: () => getJson(`${catalogUrl}/catalog/manifest.json`),

  /**
   * `onProgress` is told how many recipes have arrived. A new `cacheKey` gets past what any cache
   * holds, which on a phone no option of `fetch` does.
   */
  fetchCatalog: (version, { onProgress, cacheKey } = {}) =>
    getJson(
      `${catalogUrl}/catalog/v${version}.json${cacheKey ? `?fresh=${cacheKey}` : ""}`,
      onProgress && recipeCounter(onProgress),
    ),
});
