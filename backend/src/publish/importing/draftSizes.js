import { parseIngredientLine } from "../lines/ingredientLine.js";
import { showsTruly } from "../recipe/shownAmount.js";

const HOUSEHOLDS = [2, 3, 4, 5, 6, 8];
const BATCHES = [1 / 2, 1, 3 / 2, 2];
const LEAST_SIZES = 3;

/** The sizes at which every line shows truly, with whole eggs and nothing counted in less than quarters. */
export function sizesThatScale(ingredients, serves, foods) {
  const quiet = { report() {} };
  const scalesTo = (sizes) =>
    ingredients.every((typed) => {
      const line = parseIngredientLine(typed, foods, quiet, { serves, sizes });
      const isCountable = (size) =>
        line.unit || size % serves === 0 || Number.isInteger((4 * line.qty * size) / serves);
      return (
        !line.qty || sizes.every((size) => showsTruly(line, size, serves) && isCountable(size))
      );
    });

  const wanted = new Set([
    ...BATCHES.map((batches) => batches * serves).filter(Number.isInteger),
    ...HOUSEHOLDS.filter((size) => serves <= HOUSEHOLDS.at(-1) && size <= 4 * serves),
  ]);
  const sizes = new Set([serves]);
  for (const size of wanted) if (scalesTo([...sizes, size])) sizes.add(size);
  for (let batches = 2; sizes.size < LEAST_SIZES; batches += 1) sizes.add(batches * serves);
  return [...sizes].sort((a, b) => a - b);
}
