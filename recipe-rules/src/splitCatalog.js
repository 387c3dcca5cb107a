// A checked catalog, split into an index and pages. The index holds the food table and a summary of
// each recipe. Amounts and steps wait in pages until a recipe is opened, so start-up hardly grows
// with the catalog. packing.js stores the parts, and unpacking.js joins them for the screens.
import crc32 from "crc-32";
import { catalogFieldsHash } from "./catalogShape.js";
import { inGroupsOf, omit, pick, sortedBy, weakMemo } from "./collections.js";
import { completeDetails, ingredientCompleter, sizesAndFlags } from "./completeRecipe.js";
import { foldText } from "./foldText.js";

/**
 * @typedef {object} CatalogParts
 * @property {{version: number, publishedAt: string, recipeCount: number}} meta
 * @property {object} index
 * @property {(() => object[])[]} pages Each is worked out only when it is called for.
 * @property {(() => object[])[]} linePages The amounts alone, which is all that a list or plan needs.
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
const NOT_ON_A_PAGE = [...SUMMARY_FIELDS, "ingredients", "contains", "updatedAt"];

/** The same `part` of an ingredient and of each fat that can replace it. */
const partOf = ({ swaps, otherDairy, ...ingredient }, part) => ({
  ...part(ingredient),
  swaps: swaps?.map(part),
  otherDairy: otherDairy ? part(otherDairy) : undefined,
});
const foodPart = (line) => pick(line, FOOD_FIELDS);
const amountPart = (line) => omit(line, FOOD_FIELDS);

const foodValues = (line) => line && FOOD_FIELDS.map((field) => line[field]);
const foodKey = (line) =>
  JSON.stringify([
    line.dairySwap,
    ...[line, line.otherDairy, line.swap, ...(line.swaps ?? [])].map(foodValues),
  ]);

/** Holds each distinct food of the ingredient lines once; a summary refers to it by position. */
function summarize(recipes, complete) {
  const positions = new Map();
  const lineFoods = [];
  function positionOf(line) {
    const key = foodKey(line);
    if (!positions.has(key)) {
      positions.set(key, lineFoods.push(partOf(complete(line), foodPart)) - 1);
    }
    return positions.get(key);
  }
  const foodAt = (position) => lineFoods[position];

  const summaries = recipes.map((recipe) => {
    const foods = recipe.ingredients.map(positionOf);
    return Object.assign(pick(recipe, SUMMARY_FIELDS), sizesAndFlags(recipe, foods.map(foodAt)), {
      foods,
      ingredientsHash: crc32.str(JSON.stringify(recipe.ingredients)),
    });
  });
  return { lineFoods, summaries };
}

/** @returns {CatalogParts} */
export function splitCatalog({ recipes, authors, resources, foods, recipePageUrl }, manifest) {
  const ordered = sortedBy(recipes, ({ title }) => foldText(title));
  const completeIngredient = ingredientCompleter(recipes);
  const complete = weakMemo((recipe) => completeDetails(recipe, completeIngredient));
  const pagesOf = (entryOf) =>
    inGroupsOf(RECIPES_PER_PAGE, ordered).map((page) => () => page.map(complete).map(entryOf));

  return {
    meta: pick(manifest, ["version", "publishedAt", "recipeCount"]),
    index: {
      pageSize: RECIPES_PER_PAGE,
      fieldsHash: catalogFieldsHash(),
      authors,
      resources,
      recipePageUrl,
      foodTable: foods ?? [],
      foodTableHash: crc32.str(JSON.stringify(foods ?? [])),
      ...summarize(ordered, completeIngredient),
    },
    pages: pagesOf((recipe) => omit(recipe, NOT_ON_A_PAGE)),
    linePages: pagesOf(({ ingredients }) => ({
      lines: ingredients.map((ingredient) => partOf(ingredient, amountPart)),
    })),
  };
}
