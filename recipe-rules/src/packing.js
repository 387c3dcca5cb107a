// The catalog as a phone stores it: one string, compressed in parts. Start-up inflates only the
// index, which holds a listing for each recipe and each distinct food once. Amounts and steps wait
// in pages until a recipe is opened, so start-up hardly grows with the catalog.
import base64 from "base64-js";
import crc32 from "crc-32";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { recipeCompleter } from "./completeRecipe.js";
import { foldText } from "./foldText.js";

const FORMAT = 1;
const RECIPES_PER_PAGE = 8;

const FOOD_FIELDS = [
  "name",
  "plural",
  "aisle",
  "buyingNote",
  "allergens",
  "families",
  "perishable",
  "neverBought",
];
const AMOUNT_FIELDS = ["qty", "unitUS", "qtyMetric", "unitMetric", "note"];
const LISTING_FIELDS = [
  "id",
  "title",
  "authorId",
  "courses",
  "seasons",
  "totalMin",
  "servingOptions",
  "baseServings",
  "freeOf",
  "allergens",
  "freezable",
  "portable",
  "imageUrl",
  "thumbnailUrl",
];
const PAGE_FIELDS = ["description", "prepMin", "cookMin", "servingNote", "keeping", "cautions"];

const pick = (object, fields) => Object.fromEntries(fields.map((field) => [field, object[field]]));
const squeeze = (value) => base64.fromByteArray(deflateSync(strToU8(JSON.stringify(value))));
const unsqueeze = (text) => JSON.parse(strFromU8(inflateSync(base64.toByteArray(text))));
const checksumOf = (parts) => parts.reduce((sum, part) => crc32.bstr(part, sum), 0);

function createFoodTable() {
  const positions = new Map();
  const foods = [];
  function positionOf(ingredient) {
    const swap = ingredient.swap ? pick(ingredient.swap, FOOD_FIELDS) : undefined;
    const food = { ...pick(ingredient, FOOD_FIELDS), swap };
    const key = JSON.stringify(food);
    if (!positions.has(key)) positions.set(key, foods.push(food) - 1);
    return positions.get(key);
  }
  return { foods, positionOf };
}

function pageEntry(recipe) {
  const lines = recipe.ingredients.map((ingredient) => ({
    ...pick(ingredient, ["id", "scalable", ...AMOUNT_FIELDS]),
    swap: ingredient.swap ? pick(ingredient.swap, AMOUNT_FIELDS) : undefined,
  }));
  return { ...pick(recipe, PAGE_FIELDS), lines, steps: recipe.steps };
}

const inTitleOrder = (recipes) =>
  recipes
    .map((recipe) => ({ recipe, key: foldText(recipe.title) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ recipe }) => recipe);

const listingEntry = (recipe, positionOf) => ({
  ...pick(recipe, LISTING_FIELDS),
  foods: recipe.ingredients.map(positionOf),
  // Tells a shopping list that it was made from other ingredients than today's.
  edition: crc32.str(JSON.stringify(recipe.ingredients)),
});

/** Yields after each page, so that a phone can answer taps meanwhile, and last of all the result. */
export function* packInSteps({ recipes, authors, resources }, manifest) {
  const ordered = inTitleOrder(recipes);
  const complete = recipeCompleter(recipes);
  const { foods, positionOf } = createFoodTable();
  const listings = [];
  const pages = [];
  for (let first = 0; first < ordered.length; first += RECIPES_PER_PAGE) {
    const completed = ordered.slice(first, first + RECIPES_PER_PAGE).map(complete);
    listings.push(...completed.map((recipe) => listingEntry(recipe, positionOf)));
    pages.push(squeeze(completed.map(pageEntry)));
    yield;
  }

  const index = squeeze({ authors, resources, foods, listings });
  const meta = pick(manifest, ["version", "publishedAt", "recipeCount"]);
  const checksum = checksumOf([JSON.stringify(meta), index, ...pages]);
  yield JSON.stringify({ format: FORMAT, meta, checksum, index, pages });
}

/** The string that a phone stores for a catalog that passed checkCatalog. */
export const packCatalog = (catalog, manifest) => [...packInSteps(catalog, manifest)].at(-1);

/** `{meta, authors, resources, foods, listings, pages}`, listings A–Z. Throws if damaged. */
export function unpackCatalog(text) {
  const { format, meta, checksum, index, pages } = JSON.parse(text);
  if (format !== FORMAT || checksum !== checksumOf([JSON.stringify(meta), index, ...pages])) {
    throw new Error("The stored catalog is damaged or in another format.");
  }
  const { authors, resources, foods, listings } = unsqueeze(index);
  listings.forEach((listing, position) => {
    listing.position = position;
    listing.foods = listing.foods.map((foodPosition) => foods[foodPosition]);
  });
  return { meta, authors, resources, foods, listings, pages };
}

const inflatedPages = new WeakMap();

function pageAt(pages, number) {
  if (!inflatedPages.has(pages)) inflatedPages.set(pages, []);
  return (inflatedPages.get(pages)[number] ??= unsqueeze(pages[number]));
}

/** The whole recipe behind a listing of an unpacked catalog. */
export function unpackRecipe({ pages }, listing) {
  const page = pageAt(pages, Math.floor(listing.position / RECIPES_PER_PAGE));
  const { lines, ...details } = page[listing.position % RECIPES_PER_PAGE];
  const ingredients = lines.map((line, position) => {
    const food = listing.foods[position];
    return { ...food, ...line, swap: food.swap && { ...food.swap, ...line.swap } };
  });
  return { ...listing, ...details, ingredients };
}
