import { convert, kindOf } from "@arrowroot/recipe-rules/conversion";
import { sellingFactsOf } from "../foods/selling.js";

const WEIGHED_READY = /\b(weighed (after|once|without)|peeled weight|bought (peeled|shelled))\b/i;
// Only of produce: a trimmed rack still has its bones.
const BOUGHT_READY = /\bbought (trimmed|shredded|riced|cubed)\b/i;

const isWeighedReady = ({ note, food }) =>
  WEIGHED_READY.test(note) || (food.aisle === "Produce" && BOUGHT_READY.test(note));

function edibleGramsOf({ qty, unit, metric, food }, gramsEach) {
  if (metric?.unit === "g") return metric.qty;
  const grams =
    qty === null ? null : qty * gramsEach || convert({ qty, unit }, "g", sellingFactsOf(food));
  return grams === null || kindOf(unit) === "weight" ? grams : grams * (food.edible ?? 1);
}

/**
 * The most grams of a line that are eaten, or null when the food table cannot tell. A weighed line
 * counts in full, since it may have been weighed after peeling, and a small piece as a usual one.
 */
export function eatenGramsOf(line) {
  const usual = edibleGramsOf(line);
  return usual === null
    ? null
    : Math.max(usual, edibleGramsOf(line, line.gramsEach), line.secondGrams ?? 0);
}

/** The likeliest weight eaten: a weighed line loses its bone or peel too, unless its note says not. */
export function trimmedGramsOf(line) {
  const grams = edibleGramsOf(line, line.gramsEach);
  const isWeighedWhole = kindOf(line.unit) === "weight" && !isWeighedReady(line);
  return isWeighedWhole ? grams * (line.food.edible ?? 1) : grams;
}
