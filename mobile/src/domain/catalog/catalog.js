import { groupBy, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { joinCatalog, unpackCatalog, unpackRecipe } from "@arrowroot/recipe-rules/unpacking";

/** Stands in until a catalog is downloaded, so that the cook's records can be shown without one. */
export const NO_CATALOG = Object.freeze({
  isMissing: true,
  meta: { version: 0, recipeCount: 0 },
  summaries: [],
  foods: [],
  authors: [],
  resources: [],
});

/** An address from the catalog as a full http(s) address, or null if it is anything else. */
export function webAddress(address, catalogUrl) {
  const trimmed = address?.trim();
  if (!trimmed) return null;
  const [scheme] = /^https?:\/\//i.exec(trimmed) ?? [];
  // Android finds a browser only for a scheme in lower case.
  if (scheme) return scheme.toLowerCase() + trimmed.slice(scheme.length);
  const namesSchemeOrHost = /^([^/?#]*:|[/\\]{2})/.test(trimmed);
  return namesSchemeOrHost ? null : `${catalogUrl}/${trimmed.replace(/^\//, "")}`;
}

function readyForScreens(catalog, catalogUrl) {
  const authorNames = new Map(catalog.authors.map(({ id, displayName }) => [id, displayName]));
  for (const summary of catalog.summaries) {
    summary.authorName = authorNames.get(summary.authorId);
    summary.imageUrl = webAddress(summary.imageUrl, catalogUrl);
    summary.thumbnailUrl = webAddress(summary.thumbnailUrl, catalogUrl) ?? summary.imageUrl;
  }
  for (const author of catalog.authors) {
    author.siteUrl = webAddress(author.siteUrl, catalogUrl);
    author.imageUrl = webAddress(author.imageUrl, catalogUrl);
  }
  for (const resource of catalog.resources) resource.url = webAddress(resource.url, catalogUrl);
  catalog.recipePageUrl = webAddress(catalog.recipePageUrl, catalogUrl);
  // Frozen at the top, so that the store does not walk every recipe to freeze it.
  return Object.freeze(catalog);
}

/**
 * The stored catalog, ready for the screens. A summary is what browsing and planning need of a
 * recipe; `recipeIn` adds the amounts and steps. NO_CATALOG if the text is damaged.
 */
export function openCatalog(storedText, catalogUrl) {
  const catalog = unpackCatalog(storedText);
  return catalog === null ? NO_CATALOG : readyForScreens(catalog, catalogUrl);
}

/** The same, straight from the CatalogParts of a download. */
export const catalogFrom = (parts, catalogUrl) => readyForScreens(joinCatalog(parts), catalogUrl);

const summariesById = weakMemo(
  ({ summaries }) => new Map(summaries.map((summary) => [summary.id, summary])),
);

/** Undefined when the catalog has no such recipe. */
export const recipeSummaryIn = (catalog, recipeId) => summariesById(catalog).get(recipeId);

/** The address of a recipe's page on the web. Null when the catalog publishes none. */
export const recipePageIn = ({ recipePageUrl }, recipeId) =>
  recipePageUrl?.replace("{id}", encodeURIComponent(recipeId)) ?? null;

const foodsById = weakMemo(({ foods }) => new Map(foods.map((food) => [food.foodId, food])));

export const foodIn = (catalog, foodId) => foodsById(catalog).get(foodId);

/** Every food that is bought, those that most recipes use first. */
export const foodsByUse = weakMemo(({ foods, summaries }) => {
  const lines = summaries.flatMap((summary) => summary.foods);
  const uses = groupBy(lines, ({ foodId }) => foodId);
  const bought = foods.filter(({ neverBought }) => !neverBought);
  return sortedBy(bought, ({ foodId }) => -(uses.get(foodId)?.length ?? 0));
});

const recipeOpener = weakMemo((catalog) => weakMemo((summary) => unpackRecipe(catalog, summary)));

export function recipeIn(catalog, recipeId) {
  const summary = recipeSummaryIn(catalog, recipeId);
  return summary && recipeOpener(catalog)(summary);
}
