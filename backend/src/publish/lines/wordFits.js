// Beside a name, some words say what is bought, so they fit only a food that is sold so.
import { isWeight } from "../amounts/metricAmount.js";

const COLOR = /\b(red|green|yellow|white|golden|purple|pink|orange)\b/i;

const isLeafy = ({ short, name, aisle }) =>
  (aisle === "Spices" && name.startsWith("dried")) ||
  /lettuce|spinach|cabbage|cress|arugula|kale|radicchio|endive|chard|choy|sorrel/.test(name) ||
  short.includes("herbs") ||
  short.includes("greens");

const keepsItsWeight = ({ families }, unit) =>
  isWeight(unit) && families.some((family) => /potato|beet|carrot|squash/.test(family));

const hasVarieties = ({ aisle, name }) =>
  ["Produce", "Frozen"].includes(aisle) || /tomatoes$|salmon$|^dried [a-z]+s$/.test(name);
const isFresh = ({ forms, aisle }) =>
  forms.includes("fresh") && ["Produce", "Meat & Seafood"].includes(aisle);
const isRawMeat = ({ aisle, forms }) =>
  aisle === "Meat & Seafood" && !forms.includes("precooked") && !forms.includes("cured");
const hasHeat = ({ classes, name }) =>
  classes.includes("nightshade") ||
  classes.includes("mustard") ||
  /radish|olive oil|pepper/.test(name);
const isWarmed = ({ liquid, classes, name }) =>
  classes.includes("dairy") ||
  (liquid && !/oil$|vinegar$/.test(name) && !classes.includes("sweetener"));

const AS_BOUGHT = [
  {
    words: /^(ground|powdered)$/,
    fits: (food) => food.forms.includes("ground") || food.aisle === "Spices",
  },
  {
    words: /^(cooked|boiled|simmered|steamed)$/,
    fits: (food, unit) =>
      !unit || food.liquid || food.forms.includes("precooked") || keepsItsWeight(food, unit),
  },
  {
    words: /^((oven-)?roasted|(char-?)?grilled|broiled|poached|baked|sautéed)$/,
    fits: (food, unit) => !unit || !isRawMeat(food) || food.name.endsWith("bones"),
  },
  // Hot sesame oil holds chili, and hot cocoa is a drink.
  { words: /^hot$/, fits: (food) => hasHeat(food) || isWarmed(food) },
  { words: /^spicy$/, fits: hasHeat },
  { words: /^(boiling|simmering)$/, fits: (food) => food.liquid },
  {
    words: /^(marinated|ready-made|ready-to-eat|(water|salt|brine)-packed)$/,
    fits: (food) => !isFresh(food) || food.forms.includes("precooked"),
  },
  { words: /^salted$/, fits: (food) => !isFresh(food) && !food.classes.includes("egg") },
  { words: /^creamy$/, fits: (food) => /butter$|tahini|honey|coconut/.test(food.name) },
  { words: /^light$/, fits: (food) => !/salt$|toasted/.test(food.name) },
  // Each of these makes another plant of some foods, or a seasoned can.
  { words: /^wild$/, fits: (food) => !/fennel|sesame|onion|celery/.test(food.name) },
  {
    words: /^(Japanese|Vietnamese)$/,
    fits: (food) => !/radish|parsley|cilantro|balm|mustard/.test(food.name),
  },
  {
    words: /^(Mexican|Italian-style)$/,
    fits: (food) => !/diced tomatoes|tomato (sauce|paste)|chocolate/.test(food.name),
  },
  {
    words: /^(fill?et|steak)$/,
    fits: ({ aisle, classes, name }) =>
      (aisle === "Meat & Seafood" || classes.includes("fish")) && !/^whole /.test(name),
  },
  { words: /^(frond|needle)$/, fits: isLeafy },
  { words: /^meat$/, fits: (food) => !/(crab|lobster)$/.test(food.name) },
  // Beet leaves are not beets.
  { words: /^leaf$/, fits: isLeafy },
  {
    words: /^(rib|stem|head|crown)$/,
    fits: (food) => food.aisle === "Produce" && !food.name.endsWith("florets"),
  },
  { words: /^cap$/, fits: (food) => food.families.includes("mushroom") },
  { words: /^(jar|bottle)$/, fits: (food) => food.liquid || !isFresh(food) },
  { words: /^(piece|chunk)$/, fits: (food) => !food.name.startsWith("ground ") },
  { words: /^cube$/, fits: (food) => !food.liquid },
];

/** Whether a LineWord can be said of the food, on a line in this unit. */
export function wordFits({ word, kind }, food, unit) {
  const isOtherColor = COLOR.test(word) && COLOR.test(food.name) && !food.name.includes(word);
  // Where a label must be read, the brand that an author likes may not fit the diet.
  if (kind === "brand") return !food.buyVital && !food.recipe;

  if (word === "black") return /black|plum|grape|cherr|fig|radish|tomato|kale/.test(food.name);
  if (kind === "variety") return food.name.includes(word) || (hasVarieties(food) && !isOtherColor);
  return AS_BOUGHT.every(({ words, fits }) => !words.test(word) || fits(food, unit));
}
