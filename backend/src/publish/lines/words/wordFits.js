// Beside a name, some words say what is bought, so they fit only a food that is sold so.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { isWeight } from "../../amounts/metricAmount.js";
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

// Below this share, a weight on the bone or in the shell is far from as much meat.
const LEAST_EDIBLE_OF_MEAT = 0.8;

const isUnmeasured = (food, unit) => !unit;
const isLiquid = (food) => food.liquid;
const isWarmed = ({ liquid, classes, name }) =>
  classes.includes("dairy") ||
  (liquid && !/oil$|vinegar$/.test(name) && !classes.includes("sweetener"));
const keepsItsWeight = ({ families }, unit) =>
  isWeight(unit) && families.some((family) => /potato|beet|carrot|squash/.test(family));
const isOnTheBone = (food) => isMeat(food) && food.edible < LEAST_EDIBLE_OF_MEAT;

/** Each as `[words, the foods that they fit]`. A word must pass every row that has it. */
const AS_BOUGHT = [
  ["ground, powdered", (food) => food.forms.includes("ground") || isSpice(food)],
  ["granulated", either(isSpice, named(/gelatin|yeast|stevia|crystals/))],
  [
    "cooked, boiled, simmered, steamed",
    either(isUnmeasured, isLiquid, isPrecooked, keepsItsWeight),
  ],
  [
    `cooked, roasted, oven-roasted, grilled, chargrilled, char-grilled, broiled, poached, baked,
    sautéed, shredded, leftover`,
    (food) => !isRawMeat(food) || /bones$|suet$|carcass$/.test(food.name),
  ],
  ["shelled, shucked, picked", (food, unit) => !unit || !isOnTheBone(food)],
  [
    "meat, diced, cubed, chopped, minced, shredded, strip, cube, chunk, ring, medallion, shred",
    (food) => !isOnTheBone(food),
  ],
  [
    "minced",
    (food) => !isRawMeat(food) || !food.families.includes("meat") || food.forms.includes("ground"),
  ],
  [
    "crumbled, shredded, broken, bruised, split",
    (food) => !isSpice(food) || !food.name.startsWith("ground "),
  ],
  ["block", either(named(/butter$|chocolate|yeast|lard|^frozen /), isMeat)],
  ["cultured", named(/^(salted )?butter$|^ghee$/)],
  ["well-seasoned", named(/(broth|stock|sausage)$/)],
  ["lardon", (food) => food.name !== "bacon"],
  ["steak", (food) => !/leg of lamb$|^squid$/.test(food.name)],
  ["butterflied", (food) => !/^(leg of|bone-in) /.test(food.name)],
  ["McCormick, Spice Islands, Simply Organic", (food) => !isFresh(food)],
  [
    "low-sodium, reduced-sodium, no-salt-added, no-salt",
    (food) => !isProduce(food) && !/salt$/.test(food.name),
  ],
  ["reduced", (food) => !food.liquid],
  ["boiled", (food) => !/juice$/.test(food.name)],
  ["marinated", named(/olive$|tomato$|^roasted red pepper$/)],
  ["roasted, toasted", (food) => !/^(chili|garlic) paste$/.test(food.name)],
  ["prepared", (food) => !isSpice(food) && !(isRawMeat(food) && food.families.includes("meat"))],
  ["meat", (food) => !isProduce(food) || food.classes.includes("coconut")],
  ["small, mini, miniature", (food) => food.name !== "kielbasa"],
  ["long", (food) => !/pepper(corns)?$/.test(food.name) || isProduce(food)],
  ["clove", named(/(?<!wild )garlic$|shallot|clove/)],
  ["baby, young", (food) => !isSpice(food)],

  // Hot sesame oil holds chili, and hot cocoa is a drink.
  ["hot", either(hasHeat, isWarmed)],
  ["spicy", hasHeat],
  [
    "hot, spicy",
    (food) =>
      !/^homemade |tomato|^(Dijon|yellow) mustard/.test(food.name) || /salsa/.test(food.name),
  ],
  ["boiling, simmering", isLiquid],
  [
    "marinated, ready-made, ready-to-eat, water-packed, salt-packed, brine-packed, undrained",
    (food) => !isFresh(food) || isPrecooked(food),
  ],
  ["vacuum-packed, solid-pack", (food) => !isProduce(food)],
  ["salted, brined", (food) => !isFresh(food) && !food.classes.includes("egg")],
  ["brined, brine-packed, water-packed", (food) => !isSpice(food)],
  // These cans are seasoned.
  ["Mexican, Italian, Italian-style", (food) => !/diced tomatoes|tomato sauce/.test(food.name)],
  ["Italian-style", (food) => !isFresh(food) && food.name !== "tomato paste"],
  ["live", either(isRawMeat, named(/crab$/))],
  ["undyed, un-dyed", (food) => food.forms.includes("smoked")],
  ["virgin, extra-virgin", named(/oil$/)],
  ["creamy", named(/butter$|tahini|honey|coconut/)],
  ["crunchy", (food) => !/onion|shallot|garlic|sea salt/.test(food.name)],
  ["ripe, heirloom, heritage", (food) => food.name !== "green tomato"],
  ["crushed, diced, puréed, petite", (food) => food.name !== "canned whole tomatoes"],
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

  // Beet leaves are not beets.
  ["leaf, frond, needle", isLeafy],
  ["rib, stem, head, crown", (food) => isProduce(food) && !food.name.endsWith("florets")],
  ["cap", (food) => food.families.includes("mushroom")],
  ["thread, strand", either(isProduce, named(/^(saffron|wakame)$/))],
  ["half", (food) => Boolean(food.plural) || !isSpice(food)],
  ["jar, bottle", (food) => food.liquid || !isFresh(food)],
  ["piece, chunk", (food) => !/^(ground|whole) /.test(food.name)],
  ["cube, slice, strip, piece, chunk, wedge, segment, ring, stick", (food) => !food.liquid],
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
  if (kind === "brand" && (food.buyVital || food.recipe)) return false;
  if (isSortWord({ kind }) && !comesIn(word, food)) return false;
  // "Uncured Spanish chorizo" is not the cured one.
  if (word.startsWith("un") && hasPhrase(food.name, word.slice(2))) return false;
  return limitsOf(word).every((fits) => fits(food, unit));
}
