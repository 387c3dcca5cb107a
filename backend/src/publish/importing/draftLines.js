// A page's ingredient lines are kept as written, but for changes that leave nothing to decide.
import { isHeading } from "../lines/ingredientList.js";
import { readPart } from "../lines/readPart.js";
import { splitByFood } from "../lines/twoFoods.js";

function linesFor(typed, foods) {
  if (isHeading(typed)) return [typed];
  const { food, needsNote } = readPart(typed, foods);
  if (food) return [needsNote ? `${typed}, as needed` : typed];
  const { lines, isSure } = splitByFood(typed, foods) ?? {};
  return isSure ? lines.flatMap((line) => linesFor(line, foods)) : [typed];
}

/** Two foods get a line each, and a food with no amount is used as needed. */
export const draftLines = (ingredients, foods) =>
  ingredients.flatMap((typed) => linesFor(typed, foods));
