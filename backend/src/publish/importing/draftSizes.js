import { trySizes } from "../amounts/sizes.js";
import { parseIngredientLine } from "../lines/ingredientLine.js";

const HOUSEHOLDS = [2, 3, 4, 5, 6, 8];
const BATCHES = [1 / 2, 1, 3 / 2, 2];
const LEAST_SIZES = 3;

/** The usual sizes at which a cook could use every line. */
export function sizesThatScale(ingredients, serves, foods) {
  const lines = ingredients
    .map((typed) => parseIngredientLine(typed, foods, { report() {} }))
    .filter(({ food }) => food);
  const wanted = [
    ...BATCHES.map((batches) => batches * serves).filter(Number.isInteger),
    ...HOUSEHOLDS.filter((size) => serves <= HOUSEHOLDS.at(-1) && size <= 4 * serves),
  ];
  // With no course given, each line is held to the rule for baking, which any course passes.
  const sizes = new Set(trySizes(lines, { serves }, wanted).sizes);
  for (let batches = 2; sizes.size < LEAST_SIZES; batches += 1) sizes.add(batches * serves);
  return [...sizes].sort((a, b) => a - b);
}
