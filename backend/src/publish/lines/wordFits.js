// Beside a name, some words say what is bought, so they fit only a food that is sold so.
import { isWeight } from "../amounts/metricAmount.js";

const COLOR = /\b(red|green|yellow|white|golden|purple|pink|orange)\b/i;

const isLeafy = ({ short, name, aisle }) =>
  (aisle === "Spices" && name.startsWith("dried")) ||
  /lettuce|spinach|cabbage|cress|arugula|kale/.test(name) ||
  short.includes("herbs") ||
  short.includes("greens");

const keepsItsWeight = ({ families }, unit) =>
  isWeight(unit) && families.some((family) => /potato|beet|carrot|squash/.test(family));

const AS_BOUGHT = [
  {
    words: /^(ground|powdered)$/,
    fits: (food) => food.forms.includes("ground") || food.aisle === "Spices",
  },
  {
    words: /^(cooked|boiled|steamed)$/,
    fits: (food, unit) =>
      !unit || food.liquid || food.forms.includes("precooked") || keepsItsWeight(food, unit),
  },
  // Beet leaves are not beets.
  { words: /^leaf$/, fits: isLeafy },
  { words: /^(rib|stem|head|cap)$/, fits: (food) => food.aisle === "Produce" },
  { words: /^(jar|bottle)$/, fits: (food) => food.liquid || !food.forms.includes("fresh") },
  { words: /^(piece|chunk)$/, fits: (food) => !food.name.startsWith("ground ") },
  { words: /^cube$/, fits: (food) => !food.liquid },
];

/** Whether a LineWord can be said of the food, on a line in this unit. */
export function wordFits({ word, kind }, food, unit) {
  const isOtherColor = COLOR.test(word) && COLOR.test(food.name) && !food.name.includes(word);
  if (kind === "variety") return food.aisle === "Produce" && !isOtherColor;
  return AS_BOUGHT.every(({ words, fits }) => !words.test(word) || fits(food, unit));
}
