// A checked catalog, split into an index and pages. The index holds the food table and a summary of
// each recipe. Amounts and steps wait in pages until a recipe is opened, so start-up hardly grows
// with the catalog. packing.js stores the parts, and unpacking.js joins them for the screens.
import crc32 from "crc-32";
import { catalogFieldsHash } from "./catalogShape.js";
import { inGroupsOf, omit, pick, sortedBy } from "./collections.js";
import { recipeCompleter } from "./completeRecipe.js";
import { foldText } from "./foldText.js";

/**
 * @typedef {object} CatalogParts
 * @property {{version: number, publishedAt: string, recipeCount: number}} meta
 * @property {object} index
 * @property {(() => object[])[]} pages Each is worked out only when it is called for.
 */

const RECIPES_PER_PAGE = 16;

// These fields go in the index. Every other field of a recipe or an ingredient goes in its page.
const SUMMARY_FIELDS = [
  "id",
  "title",
  "authorId",
  "courses",
  "seasons",
  "tags",
  "prepMin",
  "cookMin",
  "totalMin",
  "servingOptions",
  "baseServings",
  "freeOf",
  "flagCauses",
  "allergens",
  "freezable",
  "portable",
  "serveWith",
  "imageUrl",
  "thumbnailUrl",
];
const FOOD_FIELDS = [
  "foodId",
  "name",
  "plural",
  "aisle",
  "buyingNote",
  "buyingNoteMetric",
  "allergens",
  "families",
  "perishable",
  "neverBought",
];
const UNUSED_RECIPE_FIELDS = ["contains", "updatedAt"];

/** The same `part` of an ingredient and of each fat that can replace it. */
const partOf = ({ swaps, otherDairy, ...ingredient }, part) => ({
  ...part(ingredient),
  swaps: swaps?.map(part),
  otherDairy: otherDairy ? part(otherDairy) : undefined,
});
const foodPart = (line) => pick(line, FOOD_FIELDS);
const amountPart = (line) => omit(line, FOOD_FIELDS);

/** Holds each distinct food of the ingredient lines once; a summary refers to it by position. */
function createLineFoods() {
  const positions = new Map();
  const lineFoods = [];
  function positionOf(ingredient) {
    const food = partOf(ingredient, foodPart);
    const key = JSON.stringify(food);
    if (!positions.has(key)) positions.set(key, lineFoods.push(food) - 1);
    return positions.get(key);
  }
  return { lineFoods, positionOf };
}

const summaryOf = (recipe, positionOf) => ({
  ...pick(recipe, SUMMARY_FIELDS),
  foods: recipe.ingredients.map(positionOf),
  ingredientsHash: crc32.str(JSON.stringify(recipe.ingredients)),
});

const pageEntryOf = ({ ingredients, ...recipe }) => ({
  ...omit(recipe, [...SUMMARY_FIELDS, ...UNUSED_RECIPE_FIELDS]),
  lines: ingredients.map((ingredient) => partOf(ingredient, amountPart)),
});

/** Yields after each page, so that a phone can answer taps in between, and last the CatalogParts. */
export function* splitInSteps({ recipes, authors, resources, foods, recipePageUrl }, manifest) {
  const ordered = sortedBy(recipes, ({ title }) => foldText(title));
  const complete = recipeCompleter(recipes);
  const { lineFoods, positionOf } = createLineFoods();
  const summaries = [];
  const pages = [];
  for (const page of inGroupsOf(RECIPES_PER_PAGE, ordered)) {
    const completed = page.map(complete);
    summaries.push(...completed.map((recipe) => summaryOf(recipe, positionOf)));
    pages.push(() => completed.map(pageEntryOf));
    yield;
  }

  const index = {
    pageSize: RECIPES_PER_PAGE,
    fieldsHash: catalogFieldsHash(),
    authors,
    resources,
    recipePageUrl,
    foodTable: foods ?? [],
    foodTableHash: crc32.str(JSON.stringify(foods ?? [])),
    lineFoods,
    summaries,
  };
  yield { meta: pick(manifest, ["version", "publishedAt", "recipeCount"]), index, pages };
}

/** @returns {CatalogParts} */
export const splitCatalog = (catalog, manifest) => [...splitInSteps(catalog, manifest)].at(-1);
