import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "./support/content.js";

const ingredients = [
  "2 tbsp butter -> 2 tbsp coconut oil",
  "1 cup almond flour",
  "1 cup coconut milk",
  "2 zucchini",
  "1 lemon",
];
const FIRST_STEP = "Mix the butter, almond flour, coconut milk, zucchini and lemon.";

const messagesOf = (fields) => read({ ingredients, steps: [FIRST_STEP], ...fields }).messages;
const messagesOfStep = (step) => messagesOf({ steps: [FIRST_STEP, step] });

for (const [step] of [
  ["Bake at 350°F in a 9x13-inch pan for 20 to 25 minutes, turning it 180 degrees once."],
  ["Fill 6-ounce ramekins, or a 12-cup muffin tin."],
  ["Shape 3 patties per serving, and turn them 2 or 3 times."],
  ["Cut each zucchini into 8 wedges and fry in two batches."],
  ["Chill for 1 hour, or up to 4."],
  ["Cook to 165°F/74°C."],
  ["It doesn't matter if they aren’t covered."],
  ["Add water (1 tsp. at a time), and shape 1-tablespoon size mounds ½ way up."],
  ["Spread 2/3 of the mixture in a tortilla press, in 2 batches, and fill the wells ¾ full."],
  ["For children under 4, chop it small."],
  ["Look for a pH below 4.2."],
  ["A pH strip should read below 4.2."],
  ["Chill for 1 hour, or up to 4 if you like."],
  ["Mash it for toddlers younger than 2."],
]) {
  test(`honest prose passes: ${step}`, () => assert.equal(messagesOfStep(step), ""));
}

for (const [step, message] of [
  ["Add 3 tbsp of the butter.", /'3 tbsp' would be wrong at other sizes/],
  ["Add ½ cup water.", /'½ cup' would be wrong/],
  ["Add a tablespoon of the mixture.", /'a tablespoon' would be wrong/],
  ["Add two cups water.", /'two cups' would be wrong/],
  ["Add 1 tbsp water and sear on each side.", /'1 tbsp' would be wrong/],
  ["Add 1 tbsp water, stirring every 2 minutes.", /'1 tbsp' would be wrong/],
  ["Add 1 tbsp water, turning each piece.", /'1 tbsp' would be wrong/],
  ["Add a couple of tablespoons of water.", /would be wrong/],
  ["Add the zucchini, up to 4.", /'4' would be wrong/],
  ["Shape into 12 balls.", /'12 balls' would be wrong/],
  ["Shape into twelve small balls.", /would be wrong/],
  ["Grate three zucchini.", /'three zucchini' would be wrong/],
  ["Bake at 350°F/120°C.", /'120°C' is metric/],
  ["Add 200 ml water.", /'200 ml' is metric/],
  ["Bake at 200 degrees, turning once.", /'200 degrees' has no scale/],
  ["Keep each at 250.", /'250' has no scale/],
  ["Cut an inch and a half thick.", /cannot be converted/],
  ["Cut one and a half inches thick.", /cannot be converted/],
  ["Cut three-quarter-inch cubes.", /cannot be converted/],
  ["Roll to an eighth of an inch.", /cannot be converted/],
  ["Set them several inches apart.", /cannot be converted/],
  ["Cut each into 4 ½-inch slices.", /may be a count and a size/],
  ["Cut into 1,5-inch dice.", /'1,5' can be read two ways/],
  ["Cut into 11/2-inch dice.", /'11\/2' is unclear/],
  ["Heat until it {foams}.", /Write a choice as/],
  ["Heat until it {foams|shimmers.", /Write a choice as/],
]) {
  test(`refused in a step: ${step}`, () => {
    assert.match(messagesOfStep(step), message);
  });
}

test("a choice of wording is refused outside the steps", () => {
  assert.match(messagesOf({ description: "Rich with {butter|oil}." }), /works only in steps/);
});
