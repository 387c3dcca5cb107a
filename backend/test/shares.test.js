import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "./support/content.js";
import { readRealContent } from "./support/realContent.js";

/** "1/2 olive-oil, lemon < carrot": what goes in, then what went in earlier. */
function listOf({ uses = [], earlierIds }) {
  const goingIn = uses.map(({ id, share }) => (share ? `${share.join("/")} ${id}` : id));
  return `${goingIn.join(", ")}${earlierIds ? ` < ${earlierIds.join(", ")}` : ""}`.trim();
}

const OIL = ["6 tbsp olive oil"];
const SALAD = ["1 lb carrots", "2 tbsp olive oil", "1 tsp salt", "2 lemons"];
const CAKE = [
  "1 cup almond flour",
  "1 tsp salt",
  "2 eggs",
  "2 tbsp olive oil",
  "2 tbsp chia seeds",
];

for (const [ingredients, reading] of [
  [OIL, { "Heat half the oil.": "1/2 olive-oil", "Add the remaining oil.": "1/2 olive-oil" }],
  [OIL, { "Heat 2/3 of the oil, then the rest.": "2/3 olive-oil, 1/3 olive-oil" }],
  [OIL, { "Heat most of the oil.": "3/4 olive-oil", "Add more oil.": "1/4 olive-oil" }],
  [OIL, { "Brush with some of the oil.": "olive-oil" }],
  [
    OIL,
    {
      "Heat a quarter of the oil.": "1/4 olive-oil",
      "Turn them in the oil.": "< olive-oil",
      "Add two-thirds of the remaining oil.": "1/2 olive-oil",
      "Pour on the last of the oil.": "1/4 olive-oil",
    },
  ],
  [
    ["1 lb carrots"],
    {
      "Find a pan that will hold the carrots.": "",
      "Carrots stain.": "",
      "Boil the carrots.": "carrot",
      "Simmer until it thickens and the carrots soften.": "",
      "Mash half the carrots.": "< carrot",
    },
  ],
  [
    SALAD,
    {
      "Mix half the oil, salt and carrots.": "1/2 olive-oil, 1/2 sea-salt, carrot",
      "Add the remaining salt and oil.": "1/2 sea-salt, 1/2 olive-oil",
      "Add the juice of half the lemons, and slice the rest.": "1/2 lemon, 1/2 lemon",
    },
  ],
  [
    SALAD,
    {
      "Add all the ingredients.": "carrot, olive-oil, sea-salt, lemon",
      "Mash the carrots.": "< carrot",
    },
  ],
  [
    SALAD,
    {
      "Put all ingredients except the oil and lemons in a bowl.": "carrot, sea-salt",
      "Add the remaining ingredients.": "olive-oil, lemon",
    },
  ],
  [
    CAKE,
    {
      "Mix the dry ingredients.": "almond-flour, sea-salt",
      "Pour the wet ingredients into the dry ingredients.": "egg, olive-oil",
      "Fold in the chia seeds.": "chia-seeds",
    },
  ],
  [
    CAKE,
    {
      "Whisk the wet ingredients.": "egg, olive-oil",
      "Add the remaining ingredients.": "almond-flour, sea-salt, chia-seeds",
    },
  ],
  [
    CAKE,
    {
      "Whisk the dry ingredients.": "almond-flour, sea-salt, chia-seeds",
      "Add all the other ingredients.": "egg, olive-oil",
    },
  ],
  [
    CAKE,
    {
      "Mix the flour and salt.": "almond-flour, sea-salt",
      "Sift the dry ingredients.": "",
      "Add the remaining ingredients.": "egg, olive-oil, chia-seeds",
    },
  ],
  [
    ["1 lb carrots", "2 tbsp olive oil, for the sauce", "2 lemons, for the sauce"],
    { "Whisk the sauce ingredients.": "olive-oil, lemon", "Add the carrots.": "carrot" },
  ],
  [
    [
      "For the carrots",
      "1 lb carrots",
      "1 tbsp olive oil",
      "For the dressing",
      "2 tbsp olive oil",
      "2 lemons",
    ],
    {
      "For the dressing, whisk the oil with 2 large lemons.": "olive-oil-2, lemon",
      "Roast the carrots in the oil.": "carrot, olive-oil",
    },
  ],
  [["salt, to taste"], { "Salt the water.": "1/2 sea-salt", "Season with salt.": "1/2 sea-salt" }],
]) {
  const steps = Object.keys(reading);
  test(`reads: ${steps.join(" ")}`, () => {
    const { recipe, messages } = read({ ingredients, steps });
    assert.deepEqual([messages, ...recipe.steps.map(listOf)], ["", ...Object.values(reading)]);
  });
}

for (const [typed, published, list] of [
  ["Heat [a third of] the oil.", "Heat the oil.", "1/3 olive-oil"],
  ["Heat most [5/6] of the oil.", "Heat most of the oil.", "5/6 olive-oil"],
  ["Grease the pan [half the oil].", "Grease the pan.", "1/2 olive-oil"],
  ["Find a jug for [none of] the oil.", "Find a jug for the oil.", ""],
  ["Heat 2 tablespoons of the oil.", "Heat a third of the oil.", "1/3 olive-oil"],
  ["Heat ¼ cup warmed olive oil.", "Heat two-thirds of the warmed olive oil.", "2/3 olive-oil"],
  [
    "Heat 3 tbsp. oil, turning each piece.",
    "Heat half the oil, turning each piece.",
    "1/2 olive-oil",
  ],
]) {
  test(`'${typed}' is published as '${published}'`, () => {
    const { recipe, messages } = read({
      ingredients: OIL,
      steps: [typed, "Add the remaining oil."],
    });
    const [step] = recipe.steps;
    assert.deepEqual(
      [messages, step.textUS, step.textMetric, listOf(step)],
      ["", published, published, list],
    );
  });
}

for (const [steps, message, ingredients = OIL] of [
  [["Heat half the oil."], /only part of this line \(1\/2 in step 1\)/],
  [["Heat half the oil.", "Add two-thirds of the oil."], /more than all .*2\/3 in step 2/],
  [["Heat half the oil.", "Add half the oil.", "Add the remaining oil."], /more than all/],
  [["Heat the oil.", "Add the rest of the oil."], /Step 1 takes all/],
  [["Heat the oil.", "Add the oil."], /Step 1 takes all/, ["6 tbsp olive oil, divided"]],
  [["Heat [none of] the oil."], /No step uses this line/],
  [["Cook until the vegetables are soft."], /No step uses this line/, ["1 lb carrots"]],
  [["Heat the oil [or use less oil]."], /Square brackets/],
  [["Heat [half of the oil."], /Square brackets/],
  [["Dust with [almond] flour."], /Square brackets/, ["1 cup almond flour"]],
]) {
  test(`refuses: ${steps.join(" ")}`, () =>
    assert.match(read({ ingredients, steps }).messages, message));
}

test("the first oven setting and every timer are published", () => {
  const steps = ["Heat the oil to 350°F.", "Bake at 425°F for 8 to 10 minutes.", "Bake at 300°F."];
  const { recipe } = read({ ingredients: OIL, steps });
  assert.deepEqual(
    recipe.steps.map(({ oven, timers }) => [oven, timers]),
    [
      [undefined, undefined],
      [{ textUS: "425°F", textMetric: "220°C (200°C fan)" }, [{ seconds: 480, action: "Bake" }]],
      [undefined, undefined],
    ],
  );
});

test("every line of the real catalog adds up to its whole", () => {
  for (const recipe of readRealContent().recipes) {
    const uses = recipe.steps.flatMap((step) => step.uses ?? []);
    for (const { id } of recipe.ingredients) {
      const total = uses
        .filter((use) => use.id === id)
        .reduce((sum, { share = [1, 1] }) => sum + share[0] / share[1], 0);
      assert.ok(Math.abs(total - 1) < 1e-9, `${recipe.id} uses ${total} of its ${id}`);
    }
  }
});
