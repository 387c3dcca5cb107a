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
  "a word that changes the food is kept": [
    ["5 lb bone-in leg of lamb", "5 lb [2300 g] leg of lamb, bone-in"],
    ["7 oz smoked chorizo", "7 oz [200 g] cured chorizo, smoked"],
    ["7 chicken thighs, skin-on and bone-in", "7 bone-in chicken thigh, skin-on"],
  ],
  "a fruit's juice may be named before it or after it": [
    ["3 tbsp juice from a fresh lime", "3 tbsp lime juice"],
    ["½ lime zest and juice", "½ lime, zested and juiced"],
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
