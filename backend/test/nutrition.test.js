import { NUTRIENTS } from "@arrowroot/recipe-rules/vocabulary";
import assert from "node:assert/strict";
import { test } from "node:test";
import { readTables } from "../src/publish/readTables.js";
import { describeReading } from "../src/publish/report/describeReading.js";
import { createDesk } from "./support/content.js";
import { readWithRealFoods } from "./support/realFoods.js";

const MARINATED = [
  "1 lb chicken breasts",
  "4 tbsp olive oil, for the marinade",
  "1 tsp sea salt, for the marinade",
];

// Each is for four, worked out from USDA's figures for 100 g.
for (const [what, ingredients, leftBehind, expected] of [
  ["a weighed food", ["2 lb ground beef"], undefined, { energy: 580, protein: 39, fat: 45 }],
  ["spoons", ["4 tbsp olive oil", "1 tsp sea salt"], undefined, { energy: 120, sodium: 590 }],
  ["eggs without their shells", ["8 eggs"], undefined, { energy: 140, protein: 13 }],
  ["mussels without their shells", ["4 lb mussels"], undefined, { energy: 120, protein: 16 }],
  ["a chicken without its bones", ["4 lb whole chicken"], undefined, { energy: 660 }],
  [
    "no bones, however it is bought",
    ["4 lb whole chicken, bought as one bird"],
    undefined,
    { energy: 660 },
  ],
  ["no bones in trimmed meat", ["4 lb whole chicken, bought trimmed"], undefined, { energy: 660 }],
  ["bananas without their peel", ["2 lb bananas"], undefined, { carbohydrate: 33, fiber: 4 }],
  ["no peel twice", ["2 lb bananas, weighed after peeling"], undefined, { carbohydrate: 52 }],
  [
    "duck, less its fat",
    ["4 duck legs"],
    { "Fat from the duck legs": "2/3" },
    { energy: 300, protein: 21, fat: 24 },
  ],
  ["drained salt", ["1 tsp sea salt"], { salt: "Half" }, { sodium: 290 }],
  [
    "nothing of what is strained out",
    ["2 lb chicken bones", "4 cups water"],
    { "chicken bones": "all" },
    { energy: 0 },
  ],
  ["part of a marinade", MARINATED, { marinade: "75%" }, { energy: 170, sodium: 200 }],
  [
    "the narrower label",
    MARINATED,
    { "salt for the marinade": "all", marinade: "¾" },
    { energy: 170, sodium: 50 },
  ],
  [
    "no line without an amount",
    ["4 tbsp olive oil", "sea salt, to taste"],
    undefined,
    { sodium: 0 },
  ],
]) {
  test(`a serving counts ${what}`, () => {
    const { recipe, messages } = readWithRealFoods(ingredients, { leftBehind });
    assert.equal(messages, "");
    for (const [name, figure] of Object.entries(expected)) {
      assert.equal(recipe.nutrition[NUTRIENTS.indexOf(name)], figure, name);
    }
  });
}

test("a fat has figures of its own only where they differ", () => {
  const { recipe } = readWithRealFoods(["4 tbsp ghee -> 2 tbsp olive oil -> 5 tbsp butter"]);
  assert.deepEqual(recipe.nutrition, [110, 0, 0, 0, 13, 0]);
  assert.deepEqual(recipe.fatNutrition["olive-oil"], [60, 0, 0, 0, 7, 0]);
  const alike = readWithRealFoods(["1 lb ground beef", "1 tsp ghee -> 1 tsp lard"]);
  assert.equal(alike.recipe.fatNutrition, undefined);
});

for (const step of [
  "Drain the beef.",
  "Strain it.",
  "Pour off the drippings.",
  "Spoon out all but a film.",
  "Discard what is left.",
  "Lift it out, leaving the liquid behind.",
  "Squeeze it dry.",
  "Fry it in the oil.",
]) {
  test(`no figures until the recipe says what this takes away: ${step}`, () => {
    const read = (leftBehind) =>
      readWithRealFoods(["1 lb ground beef", "1 cup olive oil"], { steps: [step], leftBehind });
    assert.equal(read().recipe.nutrition, undefined);
    assert.match(describeReading(read()), /No nutrition: Say in 'leftBehind' .* in step 1/);
    assert.ok(read("nothing").recipe.nutrition);
  });
}

for (const [ingredients, leftBehind, doubt] of [
  [["2 lb chicken bones"], "nothing", /Add chicken-bones to nutrients\.yaml/],
  [["1 lb carrots", "olive oil, for frying"], "nothing", /olive oil an amount/],
  [["1 lb carrots"], "unknown", /is unknown/],
]) {
  test(`no figures, and no refusal, for ${ingredients.join("; ")}`, () => {
    const { recipe, doubts, messages } = readWithRealFoods(ingredients, { leftBehind });
    assert.deepEqual([recipe.nutrition, messages], [undefined, ""]);
    assert.match(doubts.join(), doubt);
  });
}

for (const [leftBehind, message] of [
  [{ bacon: "half" }, /'bacon' is no line of this recipe/],
  [{ carrots: "2" }, /Expected a share/],
  [{ carrots: "most" }, /Expected a share/],
  ["none", /nothing, unknown/],
]) {
  test(`refuses leftBehind: ${JSON.stringify(leftBehind)}`, () => {
    assert.match(readWithRealFoods(["1 lb carrots"], { leftBehind }).messages, message);
  });
}

test("the check points out a serving that is very high in sodium", () => {
  const describe = (line) => describeReading(readWithRealFoods([line]));
  assert.match(describe("2 tsp sea salt"), /sodium 1180 mg\n {2}Very high in sodium/);
  assert.doesNotMatch(describe("1 tsp sea salt"), /Very high/);
});

test("figures are published, and a wrong line of nutrients.yaml is refused", async (t) => {
  const desk = createDesk(t);
  desk.writeRecipe("carrot-soup", { ingredients: ["1 lb carrots"], steps: ["Boil the carrots."] });
  desk.write("nutrients.yaml", "carrot: 41, 0.9, 9.6, 2.8, 0.2, 69, SR 11124\r\n");
  await desk.publish();
  assert.deepEqual(desk.catalog().recipes[0].nutrition, [46, 1, 11, 3, 0, 80]);

  for (const [text, message] of [
    ["carrot: 41, 0.9, 9.6, 2.8, 69, SR 11124", /Give energy, protein/],
    ["carrot: 41, 0,9, 9.6, 2.8, 0.2, 69, SR 11124", /Give energy, protein/],
    ["carrot: 41, 0.9, 2.8, 9.6, 0.2, 69, label", /count fiber in carbohydrate/],
    ["carot: 41, 0.9, 9.6, 2.8, 0.2, 69, SR 11124", /No food has the id 'carot'/],
    ["- carrot", /Start each line/],
  ]) {
    const problems = [];
    desk.write("nutrients.yaml", text);
    readTables(desk.contentDir, problems);
    assert.match(problems[0].message, message);
  }
});
