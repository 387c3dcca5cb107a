// Fits a recipe's lines to the sizes that it offers, and finds the sizes that it could offer.
import { eatenGramsOf } from "./eatenGrams.js";
import { withShownAmount } from "./shownAmount.js";
import { faultAtSize } from "./sizeFaults.js";

const SAVORY_COURSES = ["main", "side", "soup"];
// More flour than this in a serving is a dough or batter. Less only coats or thickens.
const MOST_COATING_GRAMS = 20;
const LEAST_FERMENT_MINUTES = 24 * 60;

const isForBaking = ({ food }) => food.aisle === "Baking";

/** A dish that is seasoned to taste, where nothing has to rise, set or ferment. */
function isSavoryDish(lines, { serves, courses = [], wait = 0 }) {
  const bakingGrams = lines.filter(isForBaking).reduce((sum, line) => sum + eatenGramsOf(line), 0);
  return (
    courses.some((course) => SAVORY_COURSES.includes(course)) &&
    wait < LEAST_FERMENT_MINUTES &&
    bakingGrams <= MOST_COATING_GRAMS * serves &&
    !lines.some(({ food }) => food.exact)
  );
}

const isSprigOrWholeSpice = ({ qty, unit, food }) =>
  qty !== null && (unit === "sprig" || (!unit && food.aisle === "Spices"));

/**
 * Each line in a unit that suits every size. It `isSavory` if it may be rounded further, and
 * `isFixed` if it stays as written, since nobody wants ¾ of a bay leaf.
 */
export function fitToSizes(lines, facts) {
  const { serves = 1, sizes = [] } = facts;
  const isSavory = isSavoryDish(lines, facts);
  const splitsBadly = ({ qty }) => sizes.some((size) => (2 * qty * size) % serves !== 0);
  function fit(line) {
    const isFixed = isSprigOrWholeSpice(line) && splitsBadly(line);
    return withShownAmount({ ...line, isFixed, isSavory: isSavory && !isForBaking(line) }, facts);
  }
  return lines.map((line) => ({ ...fit(line), alternatives: line.alternatives.map(fit) }));
}

/** Tries the `wanted` sizes in turn. Gives the `sizes` that pass together, and the others' `faults`. */
export function trySizes(lines, facts, wanted) {
  const sizes = [facts.serves];
  const faults = new Map();
  for (const size of new Set(wanted.filter((each) => each !== facts.serves))) {
    const tried = [size, ...sizes];
    const found = fitToSizes(lines, { ...facts, sizes: tried })
      .flatMap((line) => [line, ...line.alternatives])
      .map((line) => tried.map((each) => faultAtSize(line, each, facts.serves)).find(Boolean))
      .filter(Boolean);
    if (found.length > 0) faults.set(size, found);
    else sizes.push(size);
  }
  return { sizes: sizes.sort((a, b) => a - b), faults };
}
