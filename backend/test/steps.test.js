import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "./support/content.js";

function idsByStep(ingredients, steps) {
  const { recipe, messages } = read({ ingredients, steps });
  assert.equal(messages, "");
  return recipe.steps.map(({ ingredientIds = [] }) => ingredientIds.join(" "));
}

test("a step's ingredients are found by name, spelling, short name or part", () => {
  const lines = ["1 yellow onion", "1 lb butternut squash", "1 lemon"];
  const steps = ["Chop the squash and ONIONS.", "Wait.", "Add the lemon juice."];
  assert.deepEqual(idsByStep(lines, steps), ["yellow-onion butternut-squash", "", "lemon"]);
});

test("a shared short name goes to the food that is meant", () => {
  const lines = ["2 bell peppers", "1 tsp black pepper", "1 tsp salt"];
  const steps = ["Slice the peppers.", "Add salt and pepper."];
  assert.deepEqual(idsByStep(lines, steps), ["bell-pepper", "black-pepper sea-salt"]);
});

test("tap water and pan juices are not the measured water and lemon", () => {
  const lines = ["1 cup water", "1 lemon"];
  const steps = ["Boil the water and lemon.", "Thin the juices with a splash of water."];
  assert.deepEqual(idsByStep(lines, steps), ["water lemon", ""]);
  assert.deepEqual(idsByStep(lines, ["Cover the lemon with water."]), ["water lemon"]);
});

for (const [step, ids] of [
  ["Pour off the fat.", ""],
  ["Spoon off most of the fat, or trim any fat first.", ""],
  ["Cook until its fat runs.", ""],
  ["Turn them in the hot fat.", "lard"],
  ["Rest it in its juices, and add the pan juice.", ""],
  ["Stir in the juice.", "lemon"],
  ["Peel, seed and slice.", ""],
  ["Scoop out the seeds.", ""],
  ["Scatter with the seeds.", "chia-seeds"],
  ["Squash each one flat.", ""],
]) {
  test(`'${step}' uses ${ids || "no ingredient"}`, () => {
    const lines = ["1 tbsp lard", "1 lemon", "1 tbsp chia seeds", "1 butternut squash"];
    const steps = [step, "Set out the lard, lemon, chia seeds and the squash."];
    assert.equal(idsByStep(lines, steps)[0], ids);
  });
}

test("a food's two lines are told apart by what each is for", () => {
  const lines = ["3 tbsp honey, for the base", "1 tbsp honey, warm, for the glaze"];
  const steps = [
    "Add the honey for the base.",
    "For the glaze, boil the honey.",
    "Weigh the honey.",
  ];
  assert.deepEqual(idsByStep(lines, steps), ["honey", "honey-2", ""]);
});

test("two lines of a food that nothing tells apart are refused", () => {
  const { messages } = read({ ingredients: ["1 lemon", "2 lemons"], steps: ["Cut the lemons."] });
  assert.match(messages, /second line of lemon/);
});

test("an ingredient that no step uses is refused", () => {
  assert.match(read({ steps: ["Melt the butter."] }).messages, /^No step uses this line.*'carrot'/);
});

test("a recipe fits every size when it has no heat, or says that it names its pans", () => {
  const fits = (fields) => read(fields).recipe.fitsEverySize;
  assert.deepEqual(
    [{}, { cook: 0 }, { pansForEverySize: true }, { cook: 0, pansForEverySize: false }].map(fits),
    [undefined, true, true, false],
  );
});
