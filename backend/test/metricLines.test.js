import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { tidyMetric } from "../src/publish/amounts/metricAmount.js";
import { buyingNotesOf, publishedFoods } from "../src/publish/foods/publishedFoods.js";
import { measuredFood } from "../src/publish/recipe/publishedIngredient.js";
import { readRealLine } from "./support/foods.js";
import { readRealContent } from "./support/realContent.js";

const THREE_DAYS = 3 * 24 * 60;

const { recipes, foods } = readRealContent();
const ingredients = recipes.flatMap((recipe) => recipe.ingredients);
const measured = (typed) => measuredFood(readRealLine(typed).line);

for (const [typed, metric] of [
  ["5 tsp honey", "5 tsp"],
  ["1 tbsp capers", "1 tbsp"],
  ["1 ½ tbsp sherry vinegar", "1.5 tbsp"],
  ["3 tbsp tomato paste", "3 tbsp"],
  ["1 tbsp ghee", "1 tbsp"],
  ["⅛ cup olive oil", "2 tbsp"],
  ["4 tbsp olive oil", "60 ml"],
  ["4 tbsp tomato paste", "70 g"],
  ["5 tbsp paprika", "5 tbsp"],
  ["¼ cup fresh mint", "4 tbsp"],
  ["½ cup fresh mint", "15 g"],
  ["1 tbsp butter", "15 g"],
  ["2 tbsp coconut flour", "15 g"],
  ["4 tsp non-iodized sea salt", "25 g"],
  ["2 tsp non-iodized sea salt", "12 g"],
  ["1 ¾ cups coconut milk", "400 ml"],
  ["16 cups water", "4000 ml"],
  ["1 ½ lb ground beef", "700 g"],
  ["⅛ oz dried porcini", "4 g"],
]) {
  test(`'${typed}' is ${metric} in metric`, () => {
    const { qtyMetric, unitMetric } = measured(typed);
    assert.equal(`${qtyMetric} ${unitMetric}`, metric);
  });
}

test("rounding moves no amount by over 7%, and never puts two out of order", () => {
  const value = fc.integer({ min: 80, max: 90_000 }).map((tenths) => tenths / 10);
  const property = fc.property(value, value, (a, b) => {
    assert.ok(Math.abs(tidyMetric(a) / a - 1) <= 0.07);
    assert.ok(tidyMetric(Math.min(a, b)) <= tidyMetric(Math.max(a, b)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("every weight and volume in our recipes is a round number", () => {
  const isOdd = ({ qtyMetric, unitMetric }) =>
    ["g", "ml"].includes(unitMetric) && qtyMetric > 20 && qtyMetric % 5 !== 0;
  assert.deepEqual(ingredients.filter(isOdd), []);
});

test("the salt of our ferments is weighed", () => {
  for (const recipe of recipes.filter(
    ({ cookMin, totalMin }) => cookMin === 0 && totalMin > THREE_DAYS,
  )) {
    for (const salt of recipe.ingredients.filter(({ name, qty }) => qty && /salt/.test(name))) {
      assert.equal(salt.unitMetric, "g", recipe.id);
    }
  }
  assert.equal(measured("4 tsp non-iodized sea salt").unitMetric, "g");
});

test("notes and buying notes follow the units", () => {
  assert.equal(measured("2 cod fillets, about 6 oz each").noteMetric, "about 170 g each");
  assert.equal("noteMetric" in measured("2 cod fillets, skinned"), false);
  assert.equal(buyingNotesOf({ buy: "About 6 oz each" }).buyingNoteMetric, "About 170 g each");
  for (const food of [...ingredients, ...publishedFoods(foods, recipes)]) {
    const notes = [food.noteMetric ?? food.note, food.buyingNoteMetric ?? food.buyingNote];
    assert.doesNotMatch(notes.join(" "), /\b(cups?|oz|ounces?|lb|pounds?|inch(es)?)\b/);
  }
});

test("a buying note is marked when a badge or safety depends on it", () => {
  const lines = ["4 oz bacon", "1 cup chicken broth", "1 lb mussels", "1 cup almond flour"];
  assert.deepEqual(
    lines.map((typed) => measured(typed).isNoteVital),
    [true, true, true, undefined],
  );
});
