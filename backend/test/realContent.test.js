import { scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { unpackCatalog } from "@arrowroot/recipe-rules/unpacking";
import assert from "node:assert/strict";
import { test } from "node:test";
import { readRealContent } from "./support/realContent.js";

const { recipes, authors, resources } = readRealContent();

test("no two recipes share a title", () => {
  assert.equal(new Set(recipes.map(({ title }) => title)).size, recipes.length);
});

test("no amount shows as zero, at any size, in either system", () => {
  for (const { id, ingredients, servingOptions, baseServings } of recipes) {
    const foods = ingredients.flatMap((line) => (line.swap ? [line, line.swap] : line));
    for (const food of foods.filter(({ qty }) => qty !== null)) {
      for (const size of servingOptions) {
        for (const system of ["us", "metric"]) {
          const { text } = showAmount(scaleAmount(food, size, baseServings), system);
          const where = `${id}, for ${size}: ${text} ${food.name}`;
          assert.match(text, /^([1-9⅛¼⅜½⅝¾⅞]|a pinch|less than 1)/, where);
          assert.doesNotMatch(text, /\(US\)/, where);
        }
      }
    }
  }
});

test("no metric step keeps a US temperature or length", () => {
  for (const { textMetric, swapTextMetric = "" } of recipes.flatMap(({ steps }) => steps)) {
    assert.doesNotMatch(`${textMetric} ${swapTextMetric}`, /°F|\binch|\bquarts?\b|[{|}]/);
  }
});

test("a phone, judging by the names, finds no allergen that the food table lacks", () => {
  const { summaries } = unpackCatalog(packCatalog({ recipes, authors, resources }, {}));
  for (const { id, foods, freeOf } of summaries) {
    const recipe = recipes.find((each) => each.id === id);
    assert.deepEqual(
      new Set(foods.flatMap((food) => food.allergens)),
      new Set(recipe.allergens),
      id,
    );
    assert.deepEqual(freeOf, recipe.freeOf, id);
  }
});
