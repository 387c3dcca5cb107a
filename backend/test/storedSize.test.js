import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { MAX_DOWNLOAD_BYTES, MAX_STORED_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import assert from "node:assert/strict";
import { test } from "node:test";
import { publishedFoods } from "../src/publish/foods/publishedFoods.js";
import { hashOf } from "../src/publish/hashOf.js";
import { readRealContent } from "./support/realContent.js";

const RECIPE_COUNT = 1000;
const MOST_OF_THE_LIMIT = 0.8;
const PROSE = /^(title|description|servingNote|keeping|note|(swapT|t)ext(US|Metric))$/;
const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

/** The recipe with its words in an alphabet of this copy's own, so that no copy repeats another. */
function copyOf(recipe, copy) {
  const encipher = (text) =>
    text.replace(/[a-z]/g, (letter) => ALPHABET[(ALPHABET.indexOf(letter) + copy) % 26]);
  const enciphered = JSON.parse(JSON.stringify(recipe), (field, value) =>
    value && PROSE.test(field) ? encipher(value) : value,
  );
  const id = encipher(recipe.id);
  const picture = (size) => `/catalog/images/${id}-${hashOf(id + size)}.webp`;
  return {
    ...enciphered,
    id,
    // Keeps each alphabet's recipes together, as a real catalog has only one.
    title: `${copy} ${enciphered.title}`,
    imageUrl: picture("full"),
    thumbnailUrl: picture("small"),
  };
}

test("a thousand recipes fit on a phone with room to spare", (context) => {
  const { recipes, authors, resources, foods } = readRealContent();
  const copies = Array.from({ length: RECIPE_COUNT }, (_, index) =>
    copyOf(recipes[index % recipes.length], Math.floor(index / recipes.length)),
  );
  const catalog = { recipes: copies, authors, resources, foods: publishedFoods(foods, recipes) };
  const manifest = { version: 1, publishedAt: "2027-01-04T09:00:00Z", recipeCount: copies.length };

  const bytes = Buffer.byteLength(packCatalog(catalog, manifest));
  context.diagnostic(`${copies.length} recipes take ${bytes} of ${MAX_STORED_BYTES} bytes`);
  assert.ok(bytes < MAX_STORED_BYTES * MOST_OF_THE_LIMIT, `It takes ${bytes} bytes`);
  assert.ok(Buffer.byteLength(JSON.stringify(catalog)) < MAX_DOWNLOAD_BYTES * MOST_OF_THE_LIMIT);
});
