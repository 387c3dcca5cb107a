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
const messagesOfStep = (step, title = "Supper") => messagesOf({ title, steps: [FIRST_STEP, step] });

for (const [step, title] of [
  ["Sift the flour, then whisk in the milk."],
  ["Cream the butter until pale."],
  ["Set out a bowl and cream the butter in it."],
  ["Slice across the grain."],
  ["Rub until it looks like coarse breadcrumbs."],
  ["Stop at lumps the size of peas, or walnut-sized at most."],
  ["Whisk until as thick as heavy cream."],
  ["It needs no sugar, cornstarch or cheese."],
  ["Fish out the lemon, and stir until deep orange."],
  ["Steam until they squash between your fingers."],
  ["Add the lemon juice and a splash of water."],
  ["Spoon off the fat, and pour the juices over."],
  ["Stack the tortillas under a towel.", "Almond Flour Tortillas"],
  ["Cool the crackers on a rack.", "Five-Seed Crackers"],
  ["Strain the broth.", "Zucchini Broth"],
  ["Fluff the rice.", "Zucchini Rice"],
  ["Bake at 350°F in a 9x13-inch pan for 20 to 25 minutes, turning it 180 degrees once."],
  ["Fill 6-ounce ramekins, or a 12-cup muffin tin."],
  ["Shape 3 patties per serving, and turn them 2 or 3 times."],
  ["Cut each zucchini into 8 wedges and fry in two batches."],
  ["Chill for 1 hour, or up to 4."],
  ["For children under 4, chop it small."],
  ["Look for a pH below 4.2."],
  ["A pH strip should read below 4.2."],
  ["Chill for 1 hour, or up to 4 if you like."],
  ["Mash it for toddlers younger than 2."],
  ["Gently squash with a fork."],
  ["Halve and seed the zucchini."],
  ["It is sweetened with maple."],
]) {
  test(`honest prose passes: ${step}`, () => assert.equal(messagesOfStep(step, title), ""));
}

for (const [step, message, title] of [
  ["Serve over rice.", /rules out 'rice' \(grain\)/],
  ["Serve over rice.", /rules out 'rice'/, "Zucchini Rice"],
  ["Serve hot with noodles.", /rules out 'noodles'/],
  ["Dust with all-purpose flour.", /rules out 'flour'/],
  ["Dust with wheat flour.", /rules out 'wheat flour'/],
  ["Thin with whole milk.", /rules out 'milk'/],
  ["Whisk the butter and cream together.", /rules out 'cream'/],
  ["Rice goes well with this.", /rules out 'Rice'/],
  ["If you like add sugar.", /rules out 'sugar' \(refined sugar\)/],
  ["If you have no honey, sugar will do.", /rules out 'sugar'/],
  ["Add {the butter|margarine}.", /rules out 'margarine'/],
  ["Serve with toast.", /rules out 'with toast'/],
  ["Do not skip the rice.", /rules out 'rice'/],
  ["Add a dash of hot sauce.", /adds nightshade/],
  ["Top with an egg.", /'egg' is not among the ingredients, and adds egg/],
  ["Top with the walnuts.", /'walnuts' is not among/, "Zucchini with Walnuts"],
  ["Top with lobster.", /'lobster' is not among the ingredients, and adds shellfish/],
  ["If you have no lemon, sugar or agave will do.", /rules out 'sugar'.*rules out 'agave'/s],
  ["Spread with almond butter.", /'almond butter' is not among the ingredients\./],
  ["Fry the garlic.", /'garlic' is not among/, "Garlic Zucchini"],
  ["Roast the garlic.", /'garlic' is not among/, "Roast Garlic"],
  ["Pour in the broth.", /'broth' is not among/],
  ["Scatter with mint.", /'mint' is not among/],
  ["Add 2 tbsp of the butter.", /'2 tbsp' would be wrong at other sizes/],
  ["Add ½ cup water.", /'½ cup' would be wrong/],
  ["Add a tablespoon of the butter.", /'a tablespoon' would be wrong/],
  ["Add two cups water.", /'two cups' would be wrong/],
  ["Add 1 tbsp butter and sear on each side.", /'1 tbsp' would be wrong/],
  ["Add 1 tbsp butter, stirring every 2 minutes.", /'1 tbsp' would be wrong/],
  ["Add 1 tbsp butter, turning each piece.", /'1 tbsp' would be wrong/],
  ["Add a couple of tablespoons of water.", /would be wrong/],
  ["Add the zucchini, up to 4.", /'4' would be wrong/],
  ["Shape into 12 balls.", /'12 balls' would be wrong/],
  ["Shape into twelve small balls.", /would be wrong/],
  ["Grate two zucchini.", /'two zucchini' would be wrong/],
  ["Bake at 200°C.", /'200°C' is metric/],
  ["Cut into 2 cm dice.", /'2 cm' is metric/],
  ["Bake at 400 degrees, turning once.", /'400 degrees' has no scale/],
  ["Bake each at 350.", /'350' has no scale/],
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
  test(`refused in ${title ?? "a step"}: ${step}`, () => {
    assert.match(messagesOfStep(step, title), message);
  });
}

for (const [fields, message] of [
  [{ title: "Zucchini with Rice" }, /rules out 'Rice'/],
  [{ title: "Soup with Croutons" }, /rules out 'Croutons'/],
  [{ title: "Soup with Zucchini Noodles" }, /^$/],
  [{ description: "Best with crusty bread." }, /rules out 'bread'/],
  [{ description: "Zucchini stands in for pasta, sweetened only with fruit." }, /^$/],
  [{ description: "Sweetened with agave." }, /rules out 'agave'/],
  [{ description: "Rich with {butter|oil}." }, /works only in steps/],
  [{ serving: "2 slices with mayonnaise" }, /adds egg/],
  [{ keeping: "Reheat with a little cream." }, /rules out 'cream'/],
  [{ keeping: "Top leftovers with an egg." }, /adds egg/],
]) {
  test(`other prose is judged: ${Object.values(fields)}`, () => {
    assert.match(messagesOf(fields), message);
  });
}
