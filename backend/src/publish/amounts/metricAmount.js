import { convert, kindOf } from "@arrowroot/recipe-rules/conversion";
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { isCounted, unitFacts } from "@arrowroot/recipe-rules/units";

export const isWeight = (unit) => kindOf(unit) === "weight";

/** A weight in grams, or a volume in milliliters. */
export const baseOf = ({ qty, unit }) => convert({ qty, unit }, isWeight(unit) ? "g" : "ml", {});

/** Each unit of weight in grams, and each of volume in milliliters. */
export const BASE_SIZES = Object.fromEntries(
  ["g", "oz", "lb", "ml", "tsp", "tbsp", "cup"].map((unit) => [unit, baseOf({ qty: 1, unit })]),
);
export const { oz: GRAMS_PER_OUNCE, cup: ML_PER_CUP } = BASE_SIZES;

const ROUND_STEPS = [1000, 500, 100, 50, 10, 5];
const MOST_TABLESPOONS = 3;
// A quarter cup of herbs weighs too little for a kitchen scale.
const MOST_LEAFY_TABLESPOONS = 6;
const LEAFY_GRAMS_PER_CUP = 60;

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

/** A measured line's weight in grams, or null when the food table cannot tell. */
export function gramsOf(line) {
  const { qty, unit, food } = line;
  if (qty === null) return null;
  if (line.metric?.unit === "g") return line.metric.qty;
  if (countIn(unit, "oz")) return qty * countIn(unit, "oz") * GRAMS_PER_OUNCE;
  return food.cup ? cupsOf(line) * food.cup : null;
}

/**
 * The roundest number of grams or milliliters near the value: 30, 110, 450, 4000. The rounder it
 * is, the better it reads when halved or tripled.
 */
export function tidyMetric(value) {
  const leeway = value * (value < 100 ? 0.07 : 0.05);
  const isNear = (rounded) => Math.abs(rounded - value) <= leeway;
  return (
    ROUND_STEPS.map((step) => roundTo(value, step)).find(isNear) ?? Math.max(1, Math.round(value))
  );
}

const isLight = ({ aisle, liquid, cup = 0 }) =>
  LIGHT_AISLES.includes(aisle) && !liquid && cup < LIGHT_GRAMS_PER_CUP;

/** The amount in spoons, where a metric cook would reach for one. */
function spoonsOf({ qty, unit, food }) {
  if (food.weighed) return null;
  if (unit === "tsp" || (unit === "tbsp" && isLight(food))) return [qty, unit];
  if (!countIn(unit, "tbsp")) return null;
  const tablespoons = qty * countIn(unit, "tbsp");
  const most =
    isLight(food) && food.cup <= LEAFY_GRAMS_PER_CUP ? MOST_LEAFY_TABLESPOONS : MOST_TABLESPOONS;
  return tablespoons <= most ? [tablespoons, "tbsp"] : null;
}

/** Where a few grams do not matter, 40 g is better than 35, which halves to 18. */
function tidyGrams(grams, { weighed }) {
  if (weighed || grams < 10 || grams >= 100) return tidyMetric(grams);
  return roundTo(grams, grams < 20 ? 5 : 10);
}

function metricOf(line) {
  const { qty, unit, food } = line;
  if (line.metric) return [line.metric.qty, line.metric.unit];
  if (unit === null) return [null, null];
  if (isCounted(unit)) return [qty, unit];
  const spoons = spoonsOf(line);
  if (spoons) return spoons;
  if (food.liquid && countIn(unit, "tsp")) return [millilitersOf(line), "ml"];
  const grams = gramsOf(line);
  return grams === null ? [null, null] : [tidyGrams(grams, food), "g"];
}

/** The line's amount in both systems, as the catalog holds it. */
export function amountOf(line) {
  const [qtyMetric, unitMetric] = metricOf(line);
  return { qty: line.qty, unitUS: line.unit, qtyMetric, unitMetric };
}
