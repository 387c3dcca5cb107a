// The catalog as a phone stores it: one string, compressed in parts. Start-up inflates only the
// index, which holds the food table and a summary of each recipe. Amounts and steps wait in pages
// until a recipe is opened, so start-up hardly grows with the catalog. unpacking.js reads it back.
import crc32 from "crc-32";
import { catalogFieldsHash } from "./catalogShape.js";
import { omit, pick, sortedBy } from "./collections.js";
import { recipeCompleter } from "./completeRecipe.js";
import { compress } from "./compression.js";
import { foldText } from "./foldText.js";
import { checksumOf, PACKED_FORMAT } from "./unpacking.js";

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

/** Yields after each page, so that a phone can answer taps in between, and last of all the result. */
export function* packInSteps({ recipes, authors, resources, foods, recipePageUrl }, manifest) {
  const ordered = sortedBy(recipes, ({ title }) => foldText(title));
  const complete = recipeCompleter(recipes);
  const { lineFoods, positionOf } = createLineFoods();
  const summaries = [];
  const pages = [];
  for (let first = 0; first < ordered.length; first += RECIPES_PER_PAGE) {
    const completed = ordered.slice(first, first + RECIPES_PER_PAGE).map(complete);
    summaries.push(...completed.map((recipe) => summaryOf(recipe, positionOf)));
    pages.push(compress(completed.map(pageEntryOf)));
    yield;
  }

  const index = compress({
    pageSize: RECIPES_PER_PAGE,
    fieldsHash: catalogFieldsHash(),
    authors,
    resources,
    recipePageUrl,
    foodTable: foods ?? [],
    foodTableHash: crc32.str(JSON.stringify(foods ?? [])),
    lineFoods,
    summaries,
  });
  const meta = pick(manifest, ["version", "publishedAt", "recipeCount"]);
  const checksum = checksumOf({ meta, index, pages });
  yield JSON.stringify({ format: PACKED_FORMAT, meta, checksum, index, pages });
}

/** The string that a phone stores for a catalog that passed checkCatalog. */
export const packCatalog = (catalog, manifest) => [...packInSteps(catalog, manifest)].at(-1);
