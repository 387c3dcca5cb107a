// Reads `[amount] [words] food[, note]`.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { memoByText } from "../text/memoByText.js";
import { lineAmount } from "./amount/lineAmount.js";
import { takeOpeningAmount } from "./amount/openingAmount.js";
import { restatedGrams, restatementsIn } from "./amount/restatements.js";
import { readFood } from "./food/readFood.js";
import { lineNote } from "./lineNote.js";
import { plainLine } from "./rewrites/plainLine.js";

const FOOTNOTE = /^\*+\p{L}|^\p{L}.*(?:\b(?:is|are) available (?:at|in)\b|; available at .*\.$)/u;
const IS_A_FOOTNOTE = "This reads as a footnote. Remove it, or say it in a step.";

/** In "a squeeze of lime (2 tbsp)", it is the amount in the note that puts the name in doubt. */
function doubtByNote({ doubtAt }, [opening], amount) {
  const { qty, unit } = amount.unit ? amount : (amount.metric ?? {});
  const isFromNote = !opening?.unit && !amount.unitWord && unit && !isCounted(unit);
  return isFromNote && doubtAt({ qty, unit });
}

function readAfresh(typed, foods) {
  if (FOOTNOTE.test(typed)) return { unread: { phrase: typed }, problems: [IS_A_FOOTNOTE] };
  const opening = takeOpeningAmount(plainLine(typed));
  const { quantities } = opening;

  const found = readFood(opening.rest, quantities, foods);
  const { food, naming, clauses, unread } = found;
  if (!food) return { unread, problems: [opening.problem, found.problem].filter(Boolean) };

  const { typedName } = naming;
  const restatements = restatementsIn(clauses, { ...quantities[0], food, typedName });
  // "Can" is both part of the name "canned tomatoes", and what is counted.
  const words = naming.words.filter((word) => word.kind === "pack" || !naming.uses.includes(word));
  const amount = opening.problem
    ? opening
    : lineAmount({ quantities, words, clauses, restatements, food, typedName });

  const { note, needsNote } = lineNote(found, { count: quantities[0]?.qty, amount, restatements });

  const { qty = null, unit = null, metric, gramsEach } = amount;
  const problems = [
    amount.problem ?? doubtByNote(found, quantities, amount),
    needsNote && `Give an amount, or a note in its place: '${food.name}, to taste'.`,
  ].filter(Boolean);
  const secondGrams = restatedGrams(restatements, { unit, metric, food });
  return { qty, unit, metric, gramsEach, secondGrams, food, typedName, note, needsNote, problems };
}

// Recipes repeat one another's lines: "1 tsp sea salt".
const readerOf = weakMemo((foods) => memoByText((typed) => readAfresh(typed, foods)));

/**
 * Gives the fields of a Line, and its `problems`. With problems, it holds what could still be read,
 * so that the rest of the recipe can be checked. With no food, it has `unread: {phrase, note}`.
 */
export const readPart = (typed, foods) => readerOf(foods)(typed);
