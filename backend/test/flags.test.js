import assert from "node:assert/strict";
import { test } from "node:test";
import { readIngredients } from "./support/content.js";

const lackedBy = ({ freeOf }) => Object.keys(freeOf).filter((flag) => !freeOf[flag]);

for (const [ingredients, lacked, allergens] of [
  [["2 carrots"], [], []],
  [["2 tbsp ghee -> 2 tbsp coconut oil"], ["dairy"], ["dairy"]],
  [
    ["2 eggs", "1 cup walnuts"],
    ["nut", "egg"],
    ["nut", "egg"],
  ],
  [["1 bell pepper"], ["nightshade"], []],
  [["1 tsp honey"], ["fodmap", "sweetener"], []],
  [["1 cup coconut milk"], [], ["coconut"]],
  [["1 ¼ cups coconut milk"], ["fodmap"], ["coconut"]],
  [
    ["¾ cup coconut milk, for the base", "½ cup coconut milk, for the top"],
    ["fodmap"],
    ["coconut"],
  ],
  [["coconut milk, for serving"], ["fodmap"], ["coconut"]],
  [["1 zucchini"], [], []],
  [["2 zucchini"], ["fodmap"], []],
  [["4 oz butternut squash"], [], []],
  [["1 butternut squash"], ["fodmap"], []],
  [["1 cup coconut milk", "1 cup almond flour"], ["nut"], ["nut", "coconut"]],
  [["½ cup coconut milk", "3 oz butternut squash"], [], ["coconut"]],
  [["½ cup coconut milk", "4 oz butternut squash"], ["fodmap"], ["coconut"]],
  [["½ cup almond flour", "4 oz butternut squash"], ["nut", "fodmap"], ["nut"]],
  // This table gives zucchini no type, so it counts toward each.
  [["½ cup coconut milk", "1 zucchini"], ["fodmap"], ["coconut"]],
]) {
  test(`${ingredients.join(" and ")}, for four, lacks [${lacked}]`, () => {
    const { recipe, messages } = readIngredients(ingredients);
    assert.equal(messages, "");
    assert.deepEqual([lackedBy(recipe), recipe.allergens], [lacked, allergens]);
  });
}

for (const [ingredients, message] of [
  [["2 tbsp butter -> 2 tbsp almond butter"], /is nut-free, but not with almond butter/],
  [["2 tbsp butter -> 2 tbsp almond butter", "1 cup walnuts"], /^$/],
  [["2 tbsp butter -> 4 tbsp coconut milk"], /^$/],
  [
    ["2 tbsp butter -> 4 tbsp coconut milk", "1 cup coconut milk"],
    /is FODMAP-free, but not with coconut milk \(75 g a serving; the cap is 60 g\)/,
  ],
  [["2 tbsp olive oil -> 2 tbsp coconut oil"], /Only butter or ghee takes a swap/],
]) {
  test(`the swap in '${ingredients.join("; ")}' is judged`, () => {
    assert.match(readIngredients(ingredients).messages, message);
  });
}

test("each flag that a recipe lacks names the foods behind it", () => {
  const lines = ["1 onion", "1 tsp honey", "2 carrots", "1 cup walnuts"];
  assert.deepEqual(readIngredients(lines).recipe.flagCauses, {
    nut: ["walnuts"],
    fodmap: ["yellow-onion", "honey"],
    sweetener: ["honey"],
  });
});

test("foods that are over a FODMAP cap only together are all named, the largest share first", () => {
  const { recipe, obstacles } = readIngredients(["½ cup coconut milk", "4 oz butternut squash"]);
  assert.deepEqual(recipe.flagCauses, { fodmap: ["butternut-squash", "coconut-milk"] });
  assert.equal(obstacles.fodmap[1].reason, "coconut milk (50% of its cap; polyols add up to 113%)");
});

test("a trace is not blamed beside a food that is over its cap alone", () => {
  const { recipe } = readIngredients(["1 tbsp coconut milk", "1 lb butternut squash"]);
  assert.deepEqual(recipe.flagCauses, { fodmap: ["butternut-squash"] });
});

test("an editor can withhold a flag, and its reason is shown", () => {
  const withhold = { FODMAP: "They are fermented." };
  const { recipe, obstacles, messages } = readIngredients(["2 carrots"], { withhold });
  assert.deepEqual([messages, lackedBy(recipe)], ["", ["fodmap"]]);
  assert.deepEqual(obstacles.fodmap, [{ reason: "withheld (They are fermented.)" }]);
});

test("a swap cannot break a flag that is withheld", () => {
  const lines = ["2 tbsp butter -> 4 tbsp coconut milk", "1 cup coconut milk"];
  assert.equal(readIngredients(lines, { withhold: { fodmap: "It is reduced." } }).messages, "");
});

test("a swap has its own amount, note and aisle", () => {
  const { recipe } = readIngredients(["8 tbsp butter, soft -> 6 tbsp coconut oil, melted"]);
  const [{ dairySwap, swap }] = recipe.ingredients;
  assert.equal(dairySwap, "coconut oil");
  assert.deepEqual(swap, {
    foodId: "coconut-oil",
    name: "coconut oil",
    qty: 6,
    unitUS: "tbsp",
    qtyMetric: 80,
    unitMetric: "g",
    aisle: "Oils & Vinegars",
    note: "melted",
    allergens: ["coconut"],
    families: ["coconut"],
  });
});

test("cautions come from the recipe and from its foods, once each", () => {
  const lines = ["2 eggs", "1 tbsp honey, for the base", "1 tbsp honey, for the top"];
  assert.deepEqual(readIngredients(lines, { cautions: ["raw egg"] }).recipe.cautions, [
    "Contains raw or undercooked egg. Use pasteurized eggs.",
    "Honey is not safe for children under 12 months.",
  ]);
});

test("a live ferment says who should avoid it", () => {
  const { recipe } = readIngredients(["1 tsp sea salt"], { cautions: ["live ferment"] });
  assert.match(recipe.cautions.join(), /unpasteurized .* young children.* pregnant/);
});
