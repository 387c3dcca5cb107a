// The catalog as screens use it, from its parts: those that packing.js, or an earlier release of
// it, stored, or those of a download that is yet to be packed.
import crc32 from "crc-32";
import { omit, weakMemo } from "./collections.js";
import { decompress } from "./compression.js";
import * as format1 from "./packedFormat1.js";
import { parseJson } from "./parseJson.js";

/**
 * @typedef {object} Food A food of the catalog's table. catalogShape.js has all of its fields.
 * @property {string} foodId Outlasts a rename. Made from the name when the catalog gives none.
 * @property {string} name
 * @property {string} aisle
 * @property {string[]} [allergens]
 * @property {string[]} [families] What a household avoids to avoid this food.
 * @property {Food[]} [swaps] On a recipe's butter or ghee: its non-dairy swaps, best first.
 * @property {Food} [otherDairy] On a recipe's butter or ghee: the other of the two, if it works.
 */

/**
 * @typedef {object} RecipeSummary What browsing and planning need of a recipe.
 * @property {string} id
 * @property {string} title
 * @property {number[]} servingOptions In rising order.
 * @property {Record<string, boolean>} freeOf As written, with no swap.
 * @property {Food[]} foods One for each ingredient line.
 * @property {number} ingredientsHash Changes when any ingredient line does.
 */

/**
 * @typedef {RecipeSummary & {ingredients: object[], steps: object[]}} Recipe
 * Each ingredient, and each of its swaps, is a Food with that line's amounts and note.
 */

export const PACKED_FORMAT = 2;

const asItIs = (part) => part;
const READERS = {
  1: format1,
  [PACKED_FORMAT]: { upgradeIndex: asItIs, upgradePageEntry: asItIs },
};

export const checksumOf = ({ meta, index, pages, linePages = [] }) =>
  [JSON.stringify(meta), index]
    .concat(pages, linePages)
    .reduce((sum, part) => crc32.str(String(part), sum), 0);

/** Joins each line's food with its entry in the table, and adds the foods that the table lacks. */
function joinFoods({ foodTable, lineFoods }) {
  const foodsById = new Map(foodTable.map(({ id, ...food }) => [id, { ...food, foodId: id }]));
  function join({ swaps, otherDairy, ...food }) {
    if (!foodsById.has(food.foodId)) foodsById.set(food.foodId, food);
    return {
      ...foodsById.get(food.foodId),
      ...food,
      swaps: swaps?.map(join),
      otherDairy: otherDairy && join(otherDairy),
    };
  }
  return { lineFoods: lineFoods.map(join), foods: [...foodsById.values()] };
}

function joinParts({ meta, index, pages, linePages }, format) {
  const upgraded = READERS[format].upgradeIndex(index);
  const { pageSize, fieldsHash, foodTableHash, authors, resources, summaries } = upgraded;
  const { lineFoods, foods } = joinFoods(upgraded);
  summaries.forEach((summary, position) => {
    summary.position = position;
    summary.foods = summary.foods.map((foodPosition) => lineFoods[foodPosition]);
  });
  return {
    format,
    meta,
    fieldsHash,
    foodTableHash,
    authors,
    resources,
    recipePageUrl: index.recipePageUrl,
    foods,
    summaries,
    pages,
    linePages,
    pageSize,
  };
}

/** The catalog with its `summaries` A–Z, or null if the text is damaged or in a newer format. */
export function unpackCatalog(text) {
  const packed = parseJson(text);
  if (!READERS[packed?.format] || packed.checksum !== checksumOf(packed)) return null;
  const readersOf = (pages) => pages?.map((page) => () => decompress(page));
  const index = parseJson(packed.index) ?? decompress(packed.index);
  const pages = readersOf(packed.pages);
  // Format 1 has a recipe's lines on the same page as the rest of it.
  const linePages = readersOf(packed.linePages) ?? pages;
  return joinParts({ meta: packed.meta, index, pages, linePages }, packed.format);
}

const asIfStored = (part) => JSON.parse(JSON.stringify(part));

/** Just what unpackCatalog will give once these CatalogParts are packed. It shares nothing with them. */
export function joinCatalog({ pages, linePages, ...parts }) {
  const readersOf = (all) => all.map((readPage) => () => asIfStored(readPage()));
  const readers = { pages: readersOf(pages), linePages: readersOf(linePages) };
  return joinParts({ ...asIfStored(parts), ...readers }, PACKED_FORMAT);
}

const entriesOn = weakMemo((readPage) => readPage());

const withAmounts = (food, line) => ({
  ...food,
  ...line,
  swaps: food.swaps?.map((swap, index) => withAmounts(swap, line.swaps[index])),
  otherDairy: food.otherDairy && withAmounts(food.otherDairy, line.otherDairy),
});

function entryIn(pages, { format, pageSize }, summary) {
  const page = entriesOn(pages[Math.floor(summary.position / pageSize)]);
  return READERS[format].upgradePageEntry(page[summary.position % pageSize], summary);
}

/** A summary of an unpacked catalog, with its `ingredients` but without its steps. */
export function unpackIngredients(catalog, summary) {
  const { lines } = entryIn(catalog.linePages, catalog, summary);
  const ingredients = lines.map((line, position) => withAmounts(summary.foods[position], line));
  return { ...summary, ingredients };
}

/** The whole Recipe behind a summary of an unpacked catalog. */
export function unpackRecipe(catalog, summary) {
  const details = omit(entryIn(catalog.pages, catalog, summary), ["lines"]);
  return { ...unpackIngredients(catalog, summary), ...details };
}
