import { isCounted, unitFacts } from "@arrowroot/recipe-rules/units";
import { roundTo } from "./numbers.js";

export const GRAMS_PER_OUNCE = 28.3495;
export const ML_PER_CUP = 240;

// All multiples of 5, so that a doubled amount shows as exactly double.
const METRIC_STEPS = [
  { from: 50, step: 5 },
  { from: 250, step: 10 },
  { from: 775, step: 50 },
];

const LIGHT_AISLES = ["Spices", "Produce"];
const LIGHT_GRAMS_PER_CUP = 200;

/** How many of `small` make one `unit`, or null when it is not a smaller unit of the same kind. */
export function countIn(unit, small) {
  if (unit === small) return 1;
  const { smaller } = unitFacts(unit);
  const count = smaller && countIn(smaller.unit, small);
  return count ? count * smaller.per : null;
}

const cupsOf = ({ qty, unit }) => (qty * countIn(unit, "tsp")) / countIn("cup", "tsp");

export const millilitersOf = (line) => tidyMetric(cupsOf(line) * ML_PER_CUP);

/** The line's weight in grams, or null when the food table cannot tell. */
export function gramsOf(line) {
  const { qty, unit, food } = line;
  if (qty === null) return null;
  if (countIn(unit, "oz")) return qty * countIn(unit, "oz") * GRAMS_PER_OUNCE;
  // `each` may be the weight of one stalk, so it says nothing of a bunch.
  if (isCounted(unit)) return food.each && unit !== "bunch" ? qty * food.each : null;
  return food.cup ? cupsOf(line) * food.cup : null;
}

/** Grams or milliliters, the rounder the larger: 28, 115, 450, 1800. */
export function tidyMetric(value) {
  const { step } = METRIC_STEPS.findLast(({ from }) => value >= from) ?? { step: 1 };
  return Math.max(1, roundTo(value, step));
}

// Decided by the food, never by the amount, so that its tablespoons always add up on the list.
const isSpooned = ({ aisle, liquid, cup = 0 }) =>
  LIGHT_AISLES.includes(aisle) && !liquid && cup < LIGHT_GRAMS_PER_CUP;

function metricOf(line) {
  const { qty, unit, food } = line;
  if (unit === null) return [null, null];
  if (unit === "tsp" || isCounted(unit) || (unit === "tbsp" && isSpooned(food))) return [qty, unit];
  if (food.liquid && countIn(unit, "tsp")) return [millilitersOf(line), "ml"];
  const grams = gramsOf(line);
  return grams === null ? [null, null] : [tidyMetric(grams), "g"];
}

/** The line's amount in both systems, as the catalog holds it. */
export function amountOf(line) {
  const [qtyMetric, unitMetric] = metricOf(line);
  return { qty: line.qty, unitUS: line.unit, qtyMetric, unitMetric };
}
