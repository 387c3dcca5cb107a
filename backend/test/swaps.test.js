import assert from "node:assert/strict";
import { test } from "node:test";
import { createDesk, readIngredients } from "./support/content.js";
import { readRealContent } from "./support/realContent.js";

const lineOf = (...fats) => fats.map((fat) => `2 tbsp ${fat}`).join(" -> ");

test("a line has up to three swaps, best first, and the other dairy fat apart", () => {
  const { recipe, messages } = readIngredients([
    "4 tbsp butter -> 3 tbsp ghee, soft -> 3 tbsp olive oil -> 2 tbsp lard -> 1 tbsp coconut oil",
  ]);
  const [{ dairySwap, swap, swaps, otherDairy }] = recipe.ingredients;
  assert.equal(messages, "");
  assert.deepEqual(
    swaps.map(({ qty, foodId }) => `${qty} ${foodId}`),
    ["3 olive-oil", "2 lard", "1 coconut-oil"],
  );
  assert.deepEqual([dairySwap, swap], ["olive oil", swaps[0]]);
  assert.deepEqual(
    [otherDairy.name, otherDairy.note, otherDairy.allergens],
    ["ghee", "soft", ["dairy"]],
  );
});

test("ghee alone is never published as a non-dairy swap", () => {
  const { ingredients, steps } = readIngredients([lineOf("butter", "ghee")]).recipe;
  const [{ dairySwap, swap, swaps, otherDairy }] = ingredients;
  assert.deepEqual(
    [dairySwap, swap, swaps, steps[0].swapTextUS],
    [null, undefined, undefined, undefined],
  );
  assert.equal(otherDairy.name, "ghee");
});

test("two dairy lines with one swap each change together", () => {
  const { recipe, messages } = readIngredients([
    lineOf("butter", "lard"),
    lineOf("ghee", "olive oil"),
  ]);
  assert.deepEqual([messages, recipe.steps[0].swapTextUS], ["", "Mix the lard; the olive oil."]);
});

for (const [lines, message] of [
  [
    [lineOf("butter", "lard", "olive oil", "almond butter")],
    /nut-free, but not with almond butter/,
  ],
  [[lineOf("butter", "lard", "honey")], /sweetener-free, but not with honey/],
  [[lineOf("butter", "lard", "almond butter"), "1 tbsp ghee"], /nut-free, but not with/],
  [[lineOf("butter", "lard", "olive oil", "coconut oil", "coconut milk")], /3 swaps at most/],
  [[lineOf("butter", "lard", "lard")], /names lard twice/],
  [[lineOf("butter", "butter")], /names butter twice/],
  [[`${lineOf("butter", "lard")} -> olive oil, to taste`], /both have an amount/],
  [[`${lineOf("butter", "lard", "olive oil")}, with walnuts`], /'walnuts' is not among/],
  [
    [lineOf("butter", "lard", "olive oil"), lineOf("ghee", "olive oil")],
    /same swaps here: lard, olive oil/,
  ],
]) {
  test(`'${lines.join("; ")}' is refused`, () => {
    assert.match(readIngredients(lines).messages, message);
  });
}

test("publishing names a recipe that withdraws any one of its fats", async (t) => {
  const desk = createDesk(t);
  async function losesSwap(...fats) {
    desk.writeRecipe("carrot-soup", { ingredients: [lineOf("butter", ...fats), "1 lb carrots"] });
    return (await desk.publish()).changes.some(({ title }) => title === "Lost a swap");
  }
  await losesSwap("lard");
  assert.equal(await losesSwap("olive oil", "lard", "ghee"), false);
  assert.equal(await losesSwap("olive oil", "ghee"), true);
  assert.equal(await losesSwap("olive oil"), true);
});

const swapLines = readRealContent().recipes.flatMap((recipe) =>
  recipe.ingredients.filter(({ swaps }) => swaps).map(({ swaps }) => ({ recipe, swaps })),
);
const idsWhere = (isFaulty) => swapLines.filter(isFaulty).map(({ recipe }) => recipe.id);
const isOf = (family) => (food) => food.families?.includes(family);

test("every swappable recipe has a swap without coconut", () => {
  assert.deepEqual(
    idsWhere(({ swaps }) => swaps.every(isOf("coconut"))),
    [],
  );
});

test("no first swap brings an allergen, or meat to a meatless recipe", () => {
  const bringsAllergen = ({ recipe, swaps: [first] }) =>
    first.allergens?.some((each) => !recipe.allergens.includes(each));
  const bringsMeat = ({ recipe, swaps: [first] }) =>
    isOf("meat")(first) && !recipe.ingredients.some(isOf("meat"));
  assert.deepEqual([...idsWhere(bringsAllergen), ...idsWhere(bringsMeat)], []);
});
