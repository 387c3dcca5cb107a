// A page's ingredient lines are kept as written, but for changes that leave nothing to decide.
import { listOf } from "@arrowroot/recipe-rules/wording";
import { isHeading } from "../lines/ingredientList.js";
import { readPart } from "../lines/readPart.js";
import { splitByFood } from "../lines/twoFoods.js";

const AS_NEEDED = ", as needed";

function linesFor(typed, foods) {
  if (isHeading(typed)) return [typed];
  const { food, needsNote } = readPart(typed, foods);
  if (food) return [needsNote ? typed + AS_NEEDED : typed];
  const { lines, isSure } = splitByFood(typed, foods) ?? {};
  return isSure ? lines.flatMap((line) => linesFor(line, foods)) : [typed];
}

/** Two foods get a line each, and a food with no amount is used as needed. */
export const draftLines = (ingredients, foods) =>
  ingredients.flatMap((typed) => linesFor(typed, foods));

/** A page's data may lack an amount that its text shows, so the editor is told which. */
export function remarksOnLines(drafted, typed) {
  const bare = drafted
    .filter((line) => line.endsWith(AS_NEEDED) && !typed.includes(line))
    .map((line) => `'${line.slice(0, -AS_NEEDED.length)}'`);
  return bare.length > 0
    ? [`Found no amount for ${listOf(bare, "or")}, and wrote 'as needed'.`]
    : [];
}

/** The readings of those lines whose food is known. */
export const knownLines = (ingredients, foods) =>
  ingredients.map((line) => readPart(line, foods)).filter(({ food }) => food);

export const knownFoods = (ingredients, foods) =>
  knownLines(ingredients, foods).map(({ food }) => food);
