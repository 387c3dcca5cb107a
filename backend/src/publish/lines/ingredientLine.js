// An ingredient line is one part, and perhaps swaps for it: `part [-> part]...`.
import { withShownAmount } from "../amounts/shownAmount.js";
import { readPart } from "./readPart.js";
import { splitByFood, splitQuestion } from "./twoFoods.js";

/**
 * @typedef {object} Line
 * @property {number|null} qty In US measures, or a count.
 * @property {string|null} unit
 * @property {{qty: number, unit: string}} [metric] Where it does not follow from those two.
 * @property {number} [gramsEach] Of one counted piece as bought, where the line tells its size.
 * @property {number} secondGrams Of a second amount that is not published: "2 yams (4 cups)".
 * @property {import("../foods/foodEntry.js").TableFood} food
 * @property {string} typedName What its author calls the food, as their steps will too.
 * @property {string|null} note
 * @property {boolean} isUnclear Its amount has been asked about.
 * @property {boolean} [isSavory] With `isFixed`, how it scales. See amounts/sizes.js.
 * @property {Line[]} alternatives
 */

const SWAP_ARROW = / ?(?:[-–—=]+>|→) ?/;

function parsePart(typed, foods, place) {
  const { problems, unread, ...part } = readPart(typed, foods);
  const split = !part.food && splitByFood(typed, foods);
  if (split) place.report(splitQuestion(split));
  else problems.forEach((message) => place.report(message));
  if (!part.food) return { unread, isUnclear: true };
  const isUnclear = problems.length > 0;
  return withShownAmount({ ...part, place, isUnclear }, {});
}

/** A typed line as a Line, or as `{unread}` if its food is unknown. Problems go to `place`. */
export function parseIngredientLine(typed, foods, place) {
  const parts = typed.split(SWAP_ARROW).map((part) => parsePart(part, foods, place));
  const [line, ...alternatives] = parts;
  const isUnclear = parts.some((part) => part.isUnclear);
  return { ...line, isUnclear, alternatives: isUnclear ? [] : alternatives };
}
