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
  [
    ["2 beets", "1 tsp salt", "2 tbsp olive oil"],
    {
      "Drizzle the beets with oil and sprinkle with salt.": "beet",
      "Heat the oil, and add the salt.": "sea-salt olive-oil",
      "Taste, and adjust the salt.": "",
    },
  ],
  [
    ["2 beets", "1 tsp salt"],
    { "Season the beets with salt.": "beet sea-salt", "Add salt to taste.": "" },
  ],
  [
    ["2 tbsp olive oil, plus more to serve"],
    { "Heat the oil.": "olive-oil", "Serve with a drizzle of oil.": "" },
  ],
  [["2 beets"], { "Gather all of your ingredients.": "", "Roast the beets.": "beet" }],
  [
    ["2 beets"],
    { "Line a pan to prevent the beets from sticking.": "", "Roast the beets.": "beet" },
  ],
  [["2 beets"], { "Roast the beets.": "beet", "Chill any leftover beets.": "" }],
  [
    ["2 beets", "For the marinade", "1 tsp cumin", "1 tbsp lard"],
    { "Whisk the marinade.": "ground-cumin lard", "Add the beets.": "beet" },
  ],
  [
    ["2 leeks", "1 tbsp lemon juice"],
    { "Toss prepared vegetables.": "leek", "Add the remaining ingredients.": "lemon-juice" },
  ],
  [
    ["Roots:", "2 beets", "2 leeks", "1 tsp salt", "Sauce:", "1 tbsp lard", "½ tsp salt"],
    {
      "Toss the beets and leeks with the lard and salt.": "beet leek sea-salt lard",
      "Whisk in the salt.": "sea-salt-2",
    },
  ],
  [
    ["Garlic:", "1 head garlic", "lard, as needed", "Mash:", "¼ cup lard"],
    { "Coat the garlic in lard.": "garlic lard", "Fold in the garlic and lard.": "lard-2" },
  ],
  [["1 head cauliflower"], { "Toss the cauliflower florets.": "cauliflower" }],
  [["2 grapefruit"], { "Add the grapefruit segments.": "grapefruit" }],

  [["1 whole chicken"], { "Pierce the chicken thigh.": "whole-chicken" }],
  [["3 lb corned beef brisket"], { "Rinse the corned beef.": "corned-beef-brisket" }],
  [["2 red capsicums"], { "Add the capsicum.": "red-bell-pepper" }],
  [
    ["2 beets", "1 tsp salt"],
    { "Sprinkle the beets with salt.": "beet sea-salt", "Rinse off the salt.": "" },
  ],
  [
    ["1 tbsp honey", "1 tbsp mustard"],
    {
      "Mix the honey and mustard.": "honey dijon-mustard",
      "Add the remaining honey mustard mixture.": "",
    },
  ],
  [["1 lb chicken breasts"], { "Add the chicken back to the pan.": "chicken-breast" }],

  [["1 cup pecans"], { "Toast pecans in a dry pan.": "pecans" }],
  [
    ["1 tbsp lard, for the pan", "6 tbsp lard"],
    { "Beat 6 tbsp of lard.": "lard-2", "Melt one tablespoon of lard.": "lard" },
  ],
  [
    ["salt, as needed", "salt, to taste"],
    { "Add salt.": "sea-salt", "Then add salt.": "sea-salt-2", "Last, add salt.": "sea-salt-2" },
  ],
  [["2 tbsp olive oil"], { "Heat the oil. Later, pour off any oil.": "olive-oil" }],
  [["2 beets"], { "Roast the beets, and serve.": "beet", "To reheat, bake for 5 minutes.": "" }],
  [["2 leeks", "2 beets"], { "Stir all the ingredients.": "leek beet", "Mash the beets.": "" }],
  [
    ["1 cup parsley", "1 lb cod"],
    {
      "Put all the ingredients [the cod fillet] in a blender.": "parsley cod-fillet",
      "Fry the cod.": "",
    },
  ],
  [
    ["2 beets", "1 lb ground beef"],
    {
      "Shape the beef and beets into patties of 4 oz each so they cook evenly.": "beet ground-beef",
    },
  ],
  [["2 beets"], { "Lay paper on top and fill with ~baking beans~. Add the beets.": "beet" }],
  [["2 beets"], { "Serve with beets instead of ~rice~.": "beet" }],
  [
    ["1 cup parsley", "1 lb flank steak"],
    { "Put all the ingredients in a pot.": "parsley flank-steak", "Shred the steak.": "" },
  ],
  [
    ["2 peaches", "1 cup water"],
    { "Blend the slush ingredients.": "peach water", "Garnish with a slice of peach.": "" },
  ],
  [
    ["2 beets"],
    { "Line 2 large baking sheets, and roast the beets for 10 additional minutes.": "beet" },
  ],
  [
    ["2 beets"],
    { "Cook the beets in a 6 quart slow cooker on high for 3 hours or low 6 to 8.": "beet" },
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
  ...[
    "Toast fingers go well with the beets.",
    "Toast two slices until golden.",
    "Lift the fish out and flake it.",
    "Roll the wrap up.",
    "Serve in a wrap to keep your hands clean.",
    "Spoon onto toast about 1 inch thick.",
    "Add to rice the next day.",
    "Coat the pan with canola spray.",
    "Serve with mayonnaise from a jar.",
    "Add the ground ginger.",
    "Serve on a crusty roll cut in half.",
    "Spray the pan with PAM.",
  ].map((step) => [
    ["2 beets", "¼ cup mayo", "1 tbsp grated ginger"],
    ["Mix the beets, ginger and the mayo.", step],
    /mark it/,
  ]),
  [["2 beets (see note on marinating in yogurt)"], ["Roast the beets."], /'yogurt'/],
  [["2 beets (soaked in soy sauce, as at https://example.com)"], ["Roast the beets."], /'soy/],
  [["2 cups peaches (from a 400 g can)"], ["Add the peaches."], /400 g/],
  [["1 cup water"], ["Boil the water.", "Add another cup of water."], /adds more of this line/],
  ...[
    "Fry the beets in any high-heat cooking oil.",
    "Fry the beets in lard or another oil.",
    "Toss the beets with a sauce of your choice.",
    "Toss the beets in your preferred dressing.",
    "Sprinkle the beets with toasted seeds.",
  ].map((step) => [["2 beets", "lard, as needed"], [step], /could hide an allergen/]),
  [["2 tbsp lard (or any neutral oil)"], ["Melt the lard."], /^'any neutral oil' could hide/],
  [["1 tsp cumin", "1 tsp salt"], ["Add 1 tsp each cumin and salt."], /^'1 tsp' would be wrong/],
  [["3 beets, cut into 20 slices"], ["Add the beets."], /^'20 slices' would be wrong/],
  [["1 cup tomato puree (4 tomatoes)"], ["Add the purée."], /^'4 tomatoes'/],
  [["2 beets, sliced, with a squeeze of lime"], ["Add the beets."], /^'lime' is not among/],
  [
    ["2 leeks", "2 beets"],
    ["Add the leeks.", "Stir all the ingredients.", "Add the beets."],
    /^Do 'the ingredients' include the beet/,
  ],
  [
    ["1 cup parsley", "1 lb flank steak"],
    ["Put all the ingredients in a blender.", "Grill the steak."],
    /^Do 'the ingredients' include the flank steak/,
  ],
  [
    ["2 tbsp avocado oil", "1 tbsp sesame oil"],
    ["Heat 1 tbsp of the oil.", "Add the rest of the oil, and the sesame oil."],
    /^'1 tbsp' would be wrong/,
  ],
  [["1 duck breast, seared in its fat and lard"], ["Add the duck."], /^'lard' is not among/],
  [
    ["1 cup parsley", "1 lb flank steak"],
    ["Blend all the ingredients.", "Pour over the steak."],
    /^Do 'the ingredients'/,
  ],
  [["2 beets"], ["Dot the beets with food coloring."], /^'food coloring' usually hides/],
  [["2 beets"], ["Roast the beets. Serve over ~rice~."], /^The diet rules out(?!.*mark it)/],
  [["2 beets"], ["Top the beets with chopped ~walnuts~, if you like."], /^'walnuts' is not among/],
  [["2 beets"], ["Boil the beets and serve.", "Bake them for 40 minutes."], /^Step 1 served/],
  [["2 beets"], ["Cut the beets into a 4x4 grid in the pan."], /'4x'/],
  [["2 beets"], ["Boil the beets.", "Slow cooker: Cook them."], /^'Slow cooker' seems/],
  [["4 tbsp lard"], ["Melt 2 tbsp (or butter, 30 g) lard."], /'butter'/],
  [
    ["2 tbsp lard"],
    ["Melt the lard.", "Add an additional tablespoon of lard."],
    /adds more of this line/,
  ],
  ...["200°C (or 180°C fan)", "200°C fan off", "200°C (80°C fan)"].map((heat) => [
    ["2 beets"],
    [`Bake the beets at ${heat}.`],
    /is metric/,
  ]),

  [
    ["2 beets", "2 tbsp lard"],
    ["To make the glaze, mix all the ingredients.", "Toss the salad ingredients."],
    /'glaze' and 'salad' are parts of the dish/,
  ],
  [["1 tsp sea salt"], ["Add the salt, then kosher salt."], /If the sea salt is meant, write that/],
  [["¼ cup pepitas (can also use pecans)"], ["Add the pepitas."], /remove it from the note\.$/],
  [["¼ cup pepitas, or ~pecans~"], ["Add the pepitas."], /remove it from the note\.$/],
  [
    ["1 red bell pepper", "1 tsp salt"],
    ["Add the bell pepper, salt and pepper."],
    /^'pepper' is not among/,
  ],
  [["2 beets"], ["Bake the beets at 400F (200ml)."], /is metric/],
  [
    ["1 whole chicken"],
    ["Roast the chicken. Add chicken livers."],
    /^'chicken livers' is not among/,
  ],
  [
    ["1 tbsp almond butter", "1 tbsp ghee"],
    ["Mix the almond butter, ghee and butter."],
    /^'butter' is not among/,
  ],
  [["¼ cup mayo"], ["Mix the mayo. Top with spicy mayo."], /^'mayo' usually hides/],
  [["2 beets"], ["Roast the beets. Toast is good with them."], /^'Toast' usually hides/],
  [["2 beets"], ["Roast the beets. Serve over rice."], /^(?!.*makes).*or take it out/],
  [
    ["2 beets"],
    ["Oven: Roast the beets.", "Instant Pot: Cook them."],
    /^'Instant Pot' seems to start another way/,
  ],
  [
    ["2 beets"],
    ["Roast the beets.", "Microwave directions: Cook them."],
    /^'Microwave directions' seems/,
  ],
  [
    ["2 beets", "1 tbsp honey or maple syrup"],
    ["Toss the beets in the maple syrup."],
    /\nThe steps say 'maple syrup'\./,
  ],
  [
    ["2 beets", "parsley or chives, to serve"],
    ["Roast the beets."],
    /\nNo step seems to use this line/,
  ],
  [
    ["2 beets", "parsley or Parmesan, to serve"],
    ["Top the beets with Parmesan."],
    /\nThe diet rules out 'Parmesan'/,
  ],
  [
    ["1 tsp cumin", "2 beets", "1 tbsp lard"],
    ["Mix the sauce ingredients.", "Add the beets."],
    /^'sauce' is a part of the dish/,
  ],
]) {
  test(`asks about: ${ingredients.join(", ")}. ${steps.join(" ")}`, () => {
    assert.match(read(ingredients, steps).messages, message);
  });
}

for (const [ingredients, typed, shown, shares] of [
  [
    ["3 tbsp lard"],
    [
      "Melt a tablespoon of lard.",
      "Add another tablespoon of lard.",
      "Add the remaining tablespoon of lard.",
    ],
    "Melt a third of the lard. Add a third of the lard. Add the remaining lard.",
    "1/3 1/3 1/3",
  ],
  [
    ["100g lard"],
    ["Melt 25g of the lard.", "Add the remaining lard."],
    "Melt a quarter of the lard. Add the remaining lard.",
    "1/4 3/4",
  ],
  [["6 slices bacon"], ["Fry 6 strips of bacon."], "Fry the bacon.", "1"],
  [
    ["2 mangoes"],
    ["Blend 2/3 of the mango.", "Add the remaining mango."],
    "Blend 2/3 of the mango. Add the remaining mango.",
    "2/3 1/3",
  ],
  [
    ["4 cloves garlic"],
    ["Add ½ the garlic.", "Add the other 1/2 of the garlic."],
    "Add ½ the garlic. Add the other 1/2 of the garlic.",
    "1/2 1/2",
  ],
  [
    ["2 limes"],
    ["Squeeze in 1/2 lime.", "Add the remaining limes."],
    "Squeeze in a quarter of the lime. Add the remaining limes.",
    "1/4 3/4",
  ],
  [["3 quarts water"], ["Boil the 3 quarts of water."], "Boil the water.", "1"],
  [
    ["4 tsp cumin"],
    ["Mix all the ingredients.", "Dust with 1 tsp cumin."],
    "Mix all the ingredients. Dust with a quarter of the cumin.",
    "3/4 1/4",
  ],
]) {
  test(`an amount becomes a share: ${typed.join(" ")}`, () => {
    const { recipe, messages } = read(ingredients, typed);
    assert.equal(messages, "");
    assert.equal(recipe.steps.map(({ textUS }) => textUS).join(" "), shown);
    assert.equal(recipe.steps.map(({ uses }) => uses[0].share?.join("/") ?? 1).join(" "), shares);
  });
}

for (const [typed, us, metric] of [
  [
    "Heat the oven to 220°C/425°F (200°C fan).",
    "Heat the oven to 425°F.",
    "Heat the oven to 220°C (200°C fan).",
  ],
  [
    "Heat the oven to 180°C / 350°F (170°C fan-forced).",
    "Heat the oven to 350°F.",
    "Heat the oven to 180°C (170°C fan).",
  ],
  [
    "Heat the oven to 200°C (fan 180°C).",
    "Heat the oven to 400°F.",
    "Heat the oven to 200°C (180°C fan).",
  ],
  [
    "Heat the oven to 200°C fan-forced.",
    "Heat the oven to 425°F.",
    "Heat the oven to 220°C (200°C fan).",
  ],
  [
    "Preheat the grill to high, about 375°F-400°F.",
    "Preheat the grill to high, about 375-400°F.",
    "Preheat the grill to high, about 190-200°C.",
  ],
  [
    "Cook to an internal temperature of 165 degrees.",
    "Cook to an internal temperature of 165°F.",
    "Cook to an internal temperature of 75°C.",
  ],
  ["Cook to 165°F (or 74°C).", "Cook to 165°F.", "Cook to 74°C."],
  ["Bake at 350°F (177°C).", "Bake at 350°F.", "Bake at 177°C (155°C fan)."],
  ["Bake at 400°F (fan).", "Bake at 400°F (fan).", "Bake at 200°C (fan)."],
  ["Freeze at 0 to -10°F.", "Freeze at 0 to -10°F.", "Freeze at -18 to -23°C."],
  ["Bake each at 350.", "Bake each at 350°F.", "Bake each at 180°C (160°C fan)."],
  [
    "Use a 9x13 oven-safe dish.",
    "Use a 9x13-inch oven-safe dish.",
    "Use a 23 x 33 cm oven-safe dish.",
  ],
]) {
  test(`both systems read: ${typed}`, () => {
    const { recipe, messages } = read(["2 beets"], [typed, "Add the beets."]);
    const [{ textUS, textMetric }] = recipe.steps;
    assert.deepEqual([messages, textUS, textMetric], ["", us, metric]);
  });
}

test("every size that a line fails at is named at once", () => {
  const fields = { ingredients: ["1 egg"], steps: ["Boil the egg."], sizes: [2, 3, 4, 6] };
  assert.match(readWithRealTables(fields).messages, /^Size 2 .* It also fails at 3 and 6\.$/);
});

test("a second amount that is not published still counts toward a FODMAP cap", () => {
  const isLow = (line) => read([line], ["Roast the sweet potato."]).recipe.freeOf.fodmap;
  assert.deepEqual(["2 sweet potatoes", "2 sweet potatoes (about 3 cups)"].map(isLow), [
    true,
    false,
  ]);
});
