// What keeps a line from being offered at a size. The app scales it, and rounds US amounts to ⅛.
import { showAmount } from "@arrowroot/recipe-rules/amounts";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { countIn } from "./metricAmount.js";

export const MOST_ROUNDING_ERROR = 0.05;
const MOST_SAVORY_ERROR = 0.12;
const SEASONING_TSP = 0.25;
const SAVORY_SEASONING_TSP = 0.5;
// One bay leaf does for half the pot, or for twice the pot.
const MOST_FIXED_RATIO = 2;
const DIVIDED_BY_EYE = ["bunch", "head"];
const PARTS = { 1: "cannot be split", 2: "can only be halved", 4: "is finer than quarters" };

export const isNear = (value, exact, error) =>
  Number(Math.abs(value / exact - 1).toFixed(6)) <= error;

/** Into how many parts a cook would cut one piece: none for an egg or a chop, four for an onion. */
function partsOfPiece({ unit, food }) {
  if (unit) return 4;
  if (food.whole) return 1;
  if (food.aisle !== "Meat & Seafood") return 4;
  return food.edible ? 1 : 2;
}

function pieceFault(line, qty) {
  const parts = partsOfPiece(line);
  if (Number.isInteger(qty * parts)) return null;
  const fix = line.food.whole ? "Change the count" : "Weigh or measure it, or change the count";
  return `which ${PARTS[parts]}. ${fix} or the sizes.`;
}

function roundingFault({ unit, isSavory }, qty) {
  // Whole eighths show exactly. Nearly every amount is one, which keeps a large catalog quick.
  if (Number.isInteger(qty * 8)) return null;
  const teaspoons = qty * (countIn(unit, "tsp") ?? Infinity);
  if (teaspoons < (isSavory ? SAVORY_SEASONING_TSP : SEASONING_TSP)) return null;
  const shown = showAmount({ qty, unitUS: unit, qtyMetric: null }, "us");
  const error = isSavory ? MOST_SAVORY_ERROR : MOST_ROUNDING_ERROR;
  if (isNear(shown.qty / countIn(unit, shown.unit), qty, error)) return null;
  return `which would show as ${shown.text}, over ${error * 100}% off. Change the amount or the sizes.`;
}

/** Why a cook could not use the line, scaled from `serves` to `size`. Null if they could. */
export function faultAtSize(line, size, serves) {
  const { food, unit, isFixed } = line;
  if (line.qty === null) return null;
  if (isFixed && Math.max(size / serves, serves / size) <= MOST_FIXED_RATIO) return null;
  const qty = (line.qty * size) / serves;
  const isPieces = isCounted(unit) && !DIVIDED_BY_EYE.includes(unit);
  const needed = [Number(qty.toFixed(2)), unit, (!unit && food.plural) || food.name];
  const fault = isFixed
    ? "which is too far from what is written. Change the count or the sizes."
    : (isPieces ? pieceFault : roundingFault)(line, qty);
  return fault && `Size ${size} would need ${needed.filter(Boolean).join(" ")}, ${fault}`;
}
