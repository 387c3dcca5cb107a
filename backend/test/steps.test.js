import assert from "node:assert/strict";
import { test } from "node:test";
import { metricWording, usWording } from "../src/publish/prose/metricWording.js";
import { read } from "./support/content.js";

for (const [typed, metric, us = typed] of [
  ["Heat to 400°F.", "Heat to 200°C."],
  ["Heat to 350 degrees F.", "Heat to 180°C.", "Heat to 350°F."],
  ["Heat to 425 ºF", "Heat to 220°C", "Heat to 425°F"],
  ["Heat to 225°F.", "Heat to 110°C."],
  ["Boil to 235°F.", "Boil to 113°C."],
  ["Bring each one to 165°F.", "Bring each one to 74°C."],
  ["Press each one to ½ inch thick.", "Press each one to 13 mm thick."],
  ["Roll the last one to two inches.", "Roll the last one to 5 cm."],
  ["one to two inches", "2.5 to 5 cm"],
  ["Make each one inch long.", "Make each 2.5 cm long."],
  ["3 by ½-inch sticks", "75 x 13 mm sticks"],
  ["a half inch from the end", "13 mm from the end"],
  ["165°F, 160°F or 145°F", "74°C, 71°C or 63°C"],
  ["at 65 to 72°F", "at 18 to 22°C"],
  ["between 65 and 72°F", "between 18 and 22°C"],
  ["Freeze at -4°F.", "Freeze at -20°C."],
  ["a 9x13-inch pan", "a 23 x 33 cm pan"],
  ["a 9-by-13-inch pan", "a 23 x 33 cm pan"],
  ["An 8½ × 4½-inch pan", "A 22 x 11 cm pan"],
  ["a 7-inch round", "an 18 cm round"],
  ["a 10- to 12-inch skillet", "a 25 to 30 cm skillet"],
  ['a 9" pan', "a 23 cm pan"],
  ["1 1/2 inches apart", "4 cm apart", "1½ inches apart"],
  ["1-1/2-inch cubes", "4 cm cubes", "1½-inch cubes"],
  ["0.5-inch dice", "13 mm dice", "½-inch dice"],
  ["¼-inch-thick slices", "6 mm thick slices"],
  ["about an inch deep", "about 2.5 cm deep"],
  ["half an inch of water", "13 mm of water"],
  ["two inches long", "5 cm long"],
  ["a 4-quart pot", "a 4 L pot"],
  ["a clean quart jar", "a clean 1 L jar"],
  ["6-ounce ramekins", "180 ml ramekins"],
  ["a 4-pound bird", "a 1.8 kg bird"],
  ["¼ cup of batter per pancake", "60 ml of batter per pancake"],
  ["a 12-cup muffin tin", "a 12-cup muffin tin"],
  ["Pound it for 5 full minutes, with a pinch", "Pound it for 5 full minutes, with a pinch"],
]) {
  test(`'${typed}' is '${metric}' in metric`, () => {
    assert.deepEqual([usWording(typed), metricWording(typed)], [us, metric]);
  });
}

test("no length is more than 7% off in metric", () => {
  const quarters = Array.from({ length: 72 }, (_, index) => (index + 1) / 4);
  for (const inches of [0.125, 0.375, 0.625, ...quarters]) {
    const [figure, unit] = metricWording(`${inches} inches`).split(" ");
    const error = Math.abs(figure / (unit === "mm" ? 25.4 : 2.54) / inches - 1);
    assert.ok(error < 0.07, `${inches} inches is not ${figure} ${unit}`);
  }
});

const withButter = (step, swap = "coconut oil") =>
  read({
    ingredients: [`2 tbsp butter -> 2 tbsp ${swap}`, "1 tbsp almond butter", "1 tbsp olive oil"],
    steps: [step, "Set out the butter; the almond butter; the olive oil."],
  });

for (const [typed, swapped, written = typed] of [
  ["Melt half the butter.", "Melt half the coconut oil."],
  ["Butter helps here.", "Coconut oil helps here."],
  ["Butter a dish and butter the lid.", "Grease a dish and grease the lid."],
  ["Fill the buttered dish.", "Fill the greased dish."],
  ["Beat the butter into the almond butter.", "Beat the coconut oil into the almond butter."],
  ["Heat it until it {foams|shimmers}.", "Heat it until it shimmers.", "Heat it until it foams."],
  ["Warm it {and let it brown|}.", "Warm it.", "Warm it and let it brown."],
  ["Loosen with a butter knife.", undefined],
]) {
  test(`with the swap, '${typed}' is '${swapped ?? "unchanged"}'`, () => {
    const { recipe, messages } = withButter(typed);
    assert.equal(messages, "");
    assert.deepEqual([recipe.steps[0].textUS, recipe.steps[0].swapTextUS], [written, swapped]);
  });
}

test("one text gives all four wordings", () => {
  assert.deepEqual(withButter("Melt the butter at 350°F.").recipe.steps[0], {
    order: 1,
    textUS: "Melt the butter at 350°F.",
    textMetric: "Melt the butter at 180°C.",
    swapTextUS: "Melt the coconut oil at 350°F.",
    swapTextMetric: "Melt the coconut oil at 180°C.",
    ingredientIds: ["butter"],
  });
});

test("a swapped wording that makes no sense is refused", () => {
  const messagesOf = (step) => withButter(step, "olive oil").messages;
  assert.match(messagesOf("Melt the butter."), /reads 'melt the olive oil'/);
  assert.match(messagesOf("Heat the butter and olive oil."), /reads 'olive oil and olive oil'/);
  assert.equal(messagesOf("{Melt|Warm} the butter."), "");
});

test("a choice needs a swap on every dairy line", () => {
  const { messages } = read({
    ingredients: ["1 tbsp butter -> 1 tbsp olive oil", "1 tbsp ghee"],
    steps: ["Heat the butter and ghee until they {foam|shimmer}."],
  });
  assert.match(messages, /needs a swap on every butter or ghee line/);
});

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
  assert.deepEqual(idsByStep(lines, steps), ["honey", "honey-2", "honey honey-2"]);
});

test("two lines of a food that nothing tells apart are refused", () => {
  const { messages } = read({ ingredients: ["1 lemon", "2 lemons"], steps: ["Cut the lemons."] });
  assert.match(messages, /second line of lemon/);
});

test("an ingredient that no step uses is refused", () => {
  assert.match(read({ steps: ["Melt the butter."] }).messages, /^No step uses this line.*'carrot'/);
});
