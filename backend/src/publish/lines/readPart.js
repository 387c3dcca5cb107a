// Reads `[amount] [words] food[, note]`.
import { lineAmount } from "./lineAmount.js";
import { lineNote } from "./lineNote.js";
import { takeOpeningAmount } from "./openingAmount.js";
import { otherPieceQuestion } from "./otherPieces.js";
import { plainLine } from "./plainLine.js";
import { readFood } from "./readFood.js";
import { restatementIn } from "./restatements.js";

/**
 * Gives `{qty, unit, metric, food, note, problems}`. With problems, it holds what could still be
 * read, so that the rest of the recipe can be checked. With no food, it has `unread: {phrase, note}`.
 */
export function readPart(typed, foods) {
  const opening = takeOpeningAmount(plainLine(typed));
  const { quantities } = opening;

  const found = readFood(opening.rest, quantities, foods);
  const { food, naming, clauses, unread } = found;
  if (!food) return { unread, problems: [opening.problem, found.problem].filter(Boolean) };

  const restatements = clauses.flatMap(
    (clause) => restatementIn(clause, food, Boolean(quantities[0]?.unit)) ?? [],
  );
  // "Can" is both part of the name "canned tomatoes", and what is counted.
  const words = naming.words.filter((word) => word.kind === "pack" || !naming.uses.includes(word));
  const amount = opening.problem ? opening : lineAmount({ quantities, words, restatements, food });

  const { note, needsNote } = lineNote(found, { count: quantities[0]?.qty, amount, restatements });

  const { qty = null, unit = null, metric } = amount;
  const { typedName } = naming;
  const problems = [
    amount.problem ?? otherPieceQuestion({ typedName, food, qty, unit, restatements }),
    needsNote && `Give an amount, or a note in its place: '${food.name}, to taste'.`,
  ].filter(Boolean);
  return { qty, unit, metric, food, typedName, note, needsNote, problems };
}
