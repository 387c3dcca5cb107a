// Lines whose note changes how much is taken, or where it comes from. They are model-written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { testKindsOfLine } from "./support/lines.js";
import { readWithRealFoods } from "./support/realFoods.js";

testKindsOfLine({
  "a weight that is left out must be near the cups that are kept": [
    ["3 cups spinach (11 oz)", /'3 cup' and '11 oz' are not the same amount/],
    ["3 cups spinach (4 oz)", "3 cups [90 g] spinach"],
    ["11 oz spinach (3 cups)", "11 oz [300 g] spinach"],
  ],
  "an amount in the note is never lost": [
    ["7 radishes (plus 3 to garnish)", /'plus 3 to garnish' makes two amounts. Give their total/],
    ["eggs, 1 per person, optional", /Give the amount for the whole recipe/],
    ["Galangal, cut into a 2-inch piece", /Start the line with its amount/],
    ["Cinnamon stick, about 5 inches long", /Start the line with its amount/],
  ],
  "what another line gives is not bought again": [
    ["3 tbsp duck fat from the roast", /bought twice/],
    ["¾ cup clam juice, drained from the clams", /bought twice/],
    ["1 lime, zested (from the lime in the marinade)", /bought twice/],
    ["seeds from the pumpkin, to toast", /bought twice/],
    ["3 tbsp duck fat, from the butcher", "3 tbsp duck fat, from the butcher"],
  ],
  "an amount in the note raises the doubts that it would in front": [
    ["a squeeze of lime (3 tbsp)", /its juice, its zest, or the fruit/],
    ["1 (5 lb) corned beef", /corned beef brisket, which is raw/],
    ["pumpkin (3 cups)", /pumpkin purée, or raw pumpkin/],
    ["1 (¾ oz) pack basil leaves", "¾ oz [20 g] fresh basil"],
  ],
  "some of each sort are several foods": [
    ["2 onions (I used one yellow, one purple)", /each on its own line/],
    ["3 apples (1 red, 2 green)", /each on its own line/],
  ],
  "a word that changes the food is kept": [
    ["5 lb bone-in leg of lamb", "5 lb [2300 g] leg of lamb, bone-in"],
    ["7 oz smoked chorizo", "7 oz [200 g] cured chorizo, smoked"],
    ["7 chicken thighs, skin-on and bone-in", "7 bone-in chicken thigh, skin-on"],
  ],
  "a fruit's juice may be named before it or after it": [
    ["3 tbsp juice from a fresh lime", "3 tbsp lime juice"],
    ["½ lime zest and juice", "½ lime, zested and juiced"],
    ["½ lime zest and juice (optional)", "½ lime, zested and juiced, optional"],
    ["Zest + juice of 3 limes", "3 lime, zested and juiced"],
    ["a big squeeze of half a lime (about 1 tbsp)", "½ lime, juiced"],
  ],
  "knife work stands for an amount only with a seasoning": [
    ["chopped parsley", "parsley, chopped"],
    ["chopped pecans, optional", "pecans, chopped, optional"],
    ["chopped pecans", /Give an amount/],
  ],
  "pieces are counted in words as in figures": [
    ["1 mango, cut into six slices", "1 mango, cut into 6 slices each"],
    ["1 turkey breast, cut into six thin slices", /turkey cutlets/],
  ],
});

test("a figure that cannot scale is quoted without the small word after it", () => {
  assert.match(readWithRealFoods(["7 radishes, saving 3 to garnish"]).messages, /'3' would be/);
});

for (const [typed, added] of [
  ["2 lemons, each studded with 5 cloves", "10 whole cloves"],
  ["2 carrots, grated and tossed with lime juice", "2 tbsp lime juice"],
  ["2 parsnips, rubbed with a little salt", "1 tsp sea salt"],
]) {
  test(`a food that a note works in must be listed: ${typed}`, () => {
    assert.match(readWithRealFoods([typed]).messages, /is not among the ingredients/);
    assert.equal(readWithRealFoods([typed, added]).messages, "");
  });
}

for (const typed of [
  "6 oz canned tuna, packed in olive oil",
  "2 tsp cumin seeds, crushed in a coffee grinder",
  "2 cucumbers, scooped with a melon baller",
]) {
  test(`a note may name a food that it does not add: ${typed}`, () => {
    assert.equal(readWithRealFoods([typed]).messages, "");
  });
}

for (const typed of ["6 eggs, 4 whole, 2 yolks", "8 garlic cloves, 6 cloves sliced"]) {
  test(`a share of the count is not left out as if it said the amount again: ${typed}`, () => {
    assert.match(readWithRealFoods([typed]).messages, /Give a share/);
  });
}
