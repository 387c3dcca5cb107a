import assert from "node:assert/strict";
import { test } from "node:test";
import { describeReading } from "../src/publish/report/describeReading.js";
import { readWithRealFoods } from "./support/realFoods.js";

const read = (lines, fields) =>
  readWithRealFoods(lines, { courses: ["main"], sizes: [3, 4, 5], ...fields });

test("a savory dish keeps its cups and spoons at 3 and 5", () => {
  const lines = ["¾ cup chicken bone broth", "¼ tsp cayenne", "4 bone-in pork chops", "1 lemon"];
  const { recipe, messages } = read(lines);
  assert.equal(messages, "");
  assert.deepEqual(
    recipe.ingredients.map(({ unitUS }) => unitUS),
    ["cup", "tsp", null, null],
  );
});

for (const [what, others, fields] of [
  ["a dessert", [], { courses: ["dessert"] }],
  ["a dough", ["1 cup cassava flour"]],
  ["anything leavened", ["1 tsp baking soda"]],
  ["anything set", ["2 tsp gelatin"]],
  ["a ferment, by its salt", ["4 tsp non-iodized sea salt"]],
  ["a ferment, by its time", [], { wait: 4320 }],
]) {
  test(`${what} is held to 5%`, () => {
    assert.match(read(["¾ tsp sea salt", ...others], fields).messages, /sea salt.* over 5% off/);
  });
}

for (const [line, sizes, message] of [
  ["¾ tsp arrowroot starch", [3, 4, 5], /over 5% off/],
  ["2 bone-in pork chops", [2, 4, 5], /2.5 bone-in pork chops, which cannot be split/],
  ["2 chicken breasts", [3, 4, 5], /^$/],
  ["1 chicken breast", [2, 4, 5], /1.25 chicken breasts, which can only be halved/],
  ["2 eggs", [3, 4, 8], /1.5 eggs, which cannot be split/],
  ["½ lemon", [3, 4, 8], /finer than quarters\. Weigh or measure it/],
  ["1 star anise", [1, 4, 8], /Size 1 .* too far from what is written/],
]) {
  test(`${line} for 4, offered for ${sizes}`, () => {
    assert.match(read([line], { sizes }).messages, message);
  });
}

test("a bay leaf stays as written rather than be quartered", () => {
  const scales = (sizes) => read(["1 bay leaf"], { sizes }).recipe.ingredients[0].scalable;
  assert.deepEqual([scales([3, 4, 5]), scales([2, 4, 8])], [false, true]);
});

test("the check prints the sizes that pass together, and what blocks the others", () => {
  const lines = ["2 eggs", "1 bay leaf", "¾ cup chicken bone broth"];
  const text = describeReading(read(lines, { sizes: [2, 4, 8] }));
  const [, sizes] = text.match(/Sizes that would pass: (.*)\n {4}Size 3 would need 1.5 eggs/);
  assert.equal(sizes, "2, 4, 6, 8, 10, 12");
  assert.equal(read(lines, { sizes }).messages, "");
});
