// Beside a name, some words say what is bought, so they fit only a food that is sold so.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { isWeight } from "../amounts/metricAmount.js";
import {
  either,
  hasHeat,
  isFresh,
  isLeafy,
  isMeat,
  isPrecooked,
  isProduce,
  isRawMeat,
  isSpice,
  named,
} from "./foodTests.js";
import { ORIGINS, VARIETIES } from "./sortWords.js";

const MOST_GRAMS_OF_A_SMALL_FOOD = 130;

const isUnmeasured = (food, unit) => !unit;
const isLiquid = (food) => food.liquid;
const isWarmed = ({ liquid, classes, name }) =>
  classes.includes("dairy") ||
  (liquid && !/oil$|vinegar$/.test(name) && !classes.includes("sweetener"));
const keepsItsWeight = ({ families }, unit) =>
  isWeight(unit) && families.some((family) => /potato|beet|carrot|squash/.test(family));
// A count would be weighed as so many full-grown ones.
const isUncountedOrSmall = (food, unit) =>
  unit !== null || !(food.each > MOST_GRAMS_OF_A_SMALL_FOOD);

/** Each as `[words, the foods that they fit]`. A word must pass every row that has it. */
const AS_BOUGHT = [
  ["ground, powdered", (food) => food.forms.includes("ground") || isSpice(food)],
  ["granulated", either(isSpice, named(/gelatin|yeast|stevia|crystals/))],
  [
    "cooked, boiled, simmered, steamed",
    either(isUnmeasured, isLiquid, isPrecooked, keepsItsWeight),
  ],
  [
    `roasted, oven-roasted, grilled, chargrilled, char-grilled, broiled, poached, baked, sautéed,
    shredded, leftover`,
    (food, unit) => !unit || !isRawMeat(food) || /bones$|suet$/.test(food.name),
  ],
  ["shelled, shucked, picked", (food, unit) => !unit || !isMeat(food) || !(food.edible < 0.5)],
  ["baby, mini, miniature", isUncountedOrSmall],
  ["baby, young", (food) => !isSpice(food)],
  ["Key, Seckel", (food, unit) => unit !== null],
  // Hot sesame oil holds chili, and hot cocoa is a drink.
  ["hot", either(hasHeat, isWarmed)],
  ["spicy", hasHeat],
  ["hot, spicy", (food) => !food.name.startsWith("homemade ")],
  ["boiling, simmering", isLiquid],
  [
    "marinated, ready-made, ready-to-eat, water-packed, salt-packed, brine-packed, undrained",
    (food) => !isFresh(food) || isPrecooked(food),
  ],
  ["vacuum-packed, solid-pack", (food) => !isProduce(food)],
  ["salted, brined", (food) => !isFresh(food) && !food.classes.includes("egg")],
  ["brined, brine-packed, water-packed", (food) => !isSpice(food)],
  // These cans are seasoned.
  ["Mexican, Italian-style", (food) => !/diced tomatoes|tomato (sauce|paste)/.test(food.name)],
  ["live", either(isRawMeat, named(/crab$/))],
  ["undyed, un-dyed", (food) => food.forms.includes("smoked")],
  ["virgin, extra-virgin", named(/oil$/)],
  ["creamy", named(/butter$|tahini|honey|coconut/)],
  ["crispy", either(isLeafy, named(/bacon|pancetta|prosciutto|apple/))],
  [
    "light",
    named(
      /(broth|stock|wine|sherry|tequila|honey|syrup|tahini|raisins|tuna|(olive|canola) oil)$|^homemade /,
    ),
  ],
  ["rare", named(/^roast (beef|lamb)$/)],
  ["Grade A, Grade B", named(/^(maple syrup|egg)$/)],
  ["brewed", named(/^brewed /)],
  [
    "wild",
    either(
      isMeat,
      named(/berries|salmon|tuna|sardines|mushroom|porcini|arugula|oregano|thyme|honey|flower/),
    ),
  ],
  [
    "fillet, filet, steak",
    (food) => (isMeat(food) || food.classes.includes("fish")) && !/^whole /.test(food.name),
  ],
  ["meat", (food) => !/(crab|lobster)$/.test(food.name)],
  // Beet leaves are not beets.
  ["leaf, frond, needle", isLeafy],
  ["rib, stem, head, crown", (food) => isProduce(food) && !food.name.endsWith("florets")],
  ["cap", (food) => food.families.includes("mushroom")],
  ["thread, strand", either(isProduce, named(/^(saffron|wakame)$/))],
  ["half", (food) => Boolean(food.plural) || !isSpice(food)],
  ["jar, bottle", (food) => food.liquid || !isFresh(food)],
  ["piece, chunk", (food) => !food.name.startsWith("ground ")],
  ["cube, block", (food) => !food.liquid],
];

function testsByWord(rows) {
  const tests = new Map();
  for (const [words, test] of rows) {
    for (const word of wordList(words)) tests.set(word, [...(tests.get(word) ?? []), test]);
  }
  return (word) => tests.get(word) ?? [];
}

const limitsOf = testsByWord(AS_BOUGHT);
const sortsOf = testsByWord([...ORIGINS, ...VARIETIES]);

export const isSortWord = ({ kind }) => kind === "origin" || kind === "variety";

const comesIn = (word, food) =>
  sortsOf(word).some((fits) => fits(food)) || hasPhrase(food.name, word);

/** Whether a LineWord can be said of the food, on a line in this unit. */
export function wordFits({ word, kind }, food, unit) {
  // Where a label must be read, the brand that an author likes may not fit the diet.
  if (kind === "brand") return !food.buyVital && !food.recipe;
  if (isSortWord({ kind }) && !comesIn(word, food)) return false;
  // "Untoasted sesame oil" is not the toasted one.
  if (word.startsWith("un") && hasPhrase(food.name, word.slice(2))) return false;
  return limitsOf(word).every((fits) => fits(food, unit));
}
