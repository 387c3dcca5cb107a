import assert from "node:assert/strict";
import { test } from "node:test";
import { cautionsOfLine } from "../src/publish/foods/cautions.js";
import { readIngredients } from "./support/content.js";
import { readFoods, realFoods } from "./support/foods.js";

const HONEY = /under 12 months/;
const LIVER = /pregnancy.*young children/;
const CHOKING = /can choke/;
const NONE = /^$/;

for (const [entry, expected] of [
  [{ name: "manuka honey", classes: "sweetener" }, HONEY],
  [{ name: "honeycomb", classes: "sweetener" }, HONEY],
  [{ name: "ginger tonic", hides: "honey", classes: "sweetener" }, HONEY],
  [{ name: "heather honey", classes: "sweetener", caution: "It stains." }, /months\. It stains/],
  [{ name: "honeydew melon" }, NONE],
  [{ name: "lamb's liver" }, LIVER],
  [{ name: "giblets", caution: "Liver" }, LIVER],
  [{ name: "Brazil nuts", classes: "nut" }, CHOKING],
  [{ name: "pistachio paste", classes: "nut" }, NONE],
  [{ name: "water chestnuts" }, NONE],
]) {
  test(`the caution of ${entry.name} is ${expected}`, () => {
    const { foods, messages } = readFoods({ classes: "none", ...entry });
    assert.equal(messages, "");
    assert.match(cautionsOfLine({ food: foods.all[0], note: null }).join(" "), expected);
  });
}

for (const [note, expected] of [
  ["toasted", CHOKING],
  ["chopped", CHOKING],
  ["half of them finely chopped", CHOKING],
  ["finely chopped, a few left whole", CHOKING],
  ["finely chopped", NONE],
  ["toasted and ground", NONE],
  ["raw, for blending", NONE],
]) {
  test(`the caution of 'walnuts, ${note}' is ${expected}`, () => {
    const { cautions = [] } = readIngredients([`1 cup walnuts, ${note}`]).recipe;
    assert.match(cautions.join(" "), expected);
  });
}

test("our table states every caution that its foods have", () => {
  const unstated = realFoods.all.filter(({ caution, cautions }) => cautions.length > 0 && !caution);
  assert.deepEqual(unstated, []);
});
