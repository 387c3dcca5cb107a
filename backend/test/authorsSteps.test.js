// Steps as authors write them, against the catalog's own foods. They are model-written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { readWithRealTables } from "./support/realFoods.js";

const read = (ingredients, steps) => readWithRealTables({ ingredients, steps, sizes: [4, 8, 12] });

for (const [ingredients, reading] of [
  [["1 green chilli, sliced"], { "Stir in the chilli.": "serrano-chili" }],
  [["1 lb chicken breasts, cubed"], { "Brown the chicken pieces.": "chicken-breast" }],
  [["2 leeks", "1 tsp cumin"], { "Add the leeks and spices.": "leek ground-cumin" }],
  [
    ["lard, as needed", "¼ cup lard"],
    { "Melt the lard.": "lard-2", "Wipe the pan with a bit of the lard.": "lard" },
  ],
  [
    ["1 tsp kosher salt", "flaky salt, to taste"],
    { "Add the salt.": "kosher-salt", "Add more kosher salt or flaky salt.": "flaky-sea-salt" },
  ],
  [
    ["2 tbsp lard", "2 beets", "1 tbsp lard"],
    { "Coat the beets with lard, and rub the lard in.": "lard beet", "Heat the lard.": "lard-2" },
  ],
  [
    ["2 tomatoes", "1 tsp cumin"],
    { "Make the tomato rub: Toast the cumin.": "ground-cumin", "Add the tomatoes.": "tomato" },
  ],
  [
    ["2 tbsp lard, plus more for the pan"],
    { "Grease a pan with lard.": "", "Melt the lard.": "lard" },
  ],
  [
    ["2 slices lime", "2 beets", "Zest of 1 lime"],
    { "Add the beets and lime slices.": "lime beet", "Add the lime zest.": "lime-2" },
  ],
  [
    ["2 pears", "1 cup pecans"],
    {
      "Mix the ingredients for the filling, including the pears.": "pear",
      "Mix the ingredients for the top, which include the pecans.": "pecans",
    },
  ],
]) {
  const steps = Object.keys(reading);
  test(`reads: ${steps.join(" ")}`, () => {
    const { recipe, messages } = read(ingredients, steps);
    assert.equal(messages, "");
    assert.deepEqual(
      recipe.steps.map(({ ingredientIds = [] }) => ingredientIds.join(" ")),
      Object.values(reading),
    );
  });
}

for (const [ingredients, steps, message] of [
  [
    ["2 beets", "2 tbsp lard"],
    ["To make the glaze, mix all the ingredients.", "Toss the salad ingredients."],
    /'glaze' and 'salad' are parts of the dish/,
  ],
  [["1 tsp sea salt"], ["Add the salt, then kosher salt."], /If the sea salt is meant, write that/],
  [["¼ cup pepitas (can also use pecans)"], ["Add the pepitas."], /remove it from the note\.$/],
]) {
  test(`asks about: ${ingredients.join(", ")}. ${steps.join(" ")}`, () => {
    assert.match(read(ingredients, steps).messages, message);
  });
}

test("every size that a line fails at is named at once", () => {
  const fields = { ingredients: ["1 egg"], steps: ["Boil the egg."], sizes: [2, 3, 4, 6] };
  assert.match(readWithRealTables(fields).messages, /^Size 2 .* It also fails at 3 and 6\.$/);
});
