import { getJson } from "./getJson";

// Every recipe has this field once, and nothing else has it.
const RECIPE_MARK = '"baseServings"';
const MARKS = new RegExp(RECIPE_MARK, "g");

/** Progress is told in recipes, since the length of a compressed body is not known beforehand. */
function recipeCounter(onProgress) {
  let count = 0;
  let tail = "";
  return (text) => {
    const unread = tail + text;
    const found = unread.match(MARKS)?.length ?? 0;
    // Too short to hold a whole mark, so none is counted twice.
    tail = unread.slice(1 - RECIPE_MARK.length);
    count += found;
    if (found > 0) onProgress(count);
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
