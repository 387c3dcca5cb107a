// Reads `[amount] [words] food[, note]`.
import { isCounted } from "@arrowroot/recipe-rules/units";
import { splitClauses } from "./clauses.js";
import { findFoodName } from "./foodName.js";
import { lineAmount } from "./lineAmount.js";
import { meantFood } from "./meantFood.js";
import { takeOpeningAmount } from "./openingAmount.js";
import { ofKind, takeWords } from "./lineWords.js";
import { plainLine } from "./plainLine.js";
import { restatementIn } from "./restatements.js";
import { doubtAboutName } from "./unclearNames.js";
import { oneFoodQuestion, unknownFoodMessage } from "./unknownFood.js";
import { wordsNote } from "./wordsNote.js";

const CUT_INTO = /^cut into \d+ (\p{L}+ )?(pieces|wedges|slices|chunks)$/iu;
const IS_TO_TASTE = /salt$|^(black|white) pepper$/;

function foodIn(words, foods) {
  const naming =
    takeWords(words).rest && findFoodName(words, { quantities: [], clauses: [] }, foods);
  return foods.named(naming ? naming.name : `fresh ${words}`);
}

/** The rest is no note in "dill, chives or chervil", nor in "salt to taste and pepper". */
function secondFoodMessage({ food, clauses }, foods) {
  const clause = clauses.find((each) => !restatementIn(each, food));
  const second =
    clause && foodIn(clause.replace(/^to taste and /i, "").split(/ (?:or|and) /i)[0], foods);
  return second && second !== food ? oneFoodQuestion([food.name, second.name]) : undefined;
}

function readFood(text, quantities, foods) {
  const isFood = (words) => findFoodName(words, { quantities, clauses: [] }, foods);
  const { phrase, clauses } = splitClauses(text, isFood);
  const naming = findFoodName(phrase, { quantities, clauses }, foods);
  const unread = { phrase, note: clauses.join(", ") };
  if (!naming) return { unread, problem: unknownFoodMessage(phrase, foods) };

  const unit = quantities[0]?.unit;
  const meant = meantFood(
    { ...naming, unit, clauses: [naming.note, ...clauses].filter(Boolean) },
    foods,
  );
  const problem = meant.problem ?? doubtAboutName({ ...naming, ...meant, unit });
  if (problem) return { unread, problem };
  const second = secondFoodMessage(meant, foods);
  return second ? { unread: { phrase: text }, problem: second } : { ...meant, naming };
}

/**
 * Gives `{qty, unit, metric, food, note, problems}`. With problems, it holds what could still be
 * read, so that the rest of the recipe can be checked. With no food, it has `unread: {phrase, note}`.
 */
export function readPart(typed, foods) {
  const opening = takeOpeningAmount(plainLine(typed));
  const { quantities } = opening;
  const { food, naming, clauses, unread, problem } = readFood(opening.rest, quantities, foods);
  if (!food) return { unread, problems: [opening.problem, problem].filter(Boolean) };

  const restatements = clauses.flatMap((clause) => restatementIn(clause, food) ?? []);
  const ownClauses = clauses.filter(
    (clause) => !restatements.some((each) => each.clause === clause),
  );
  const words = naming.words.filter((word) => word.kind === "pack" || !naming.uses.includes(word));
  const amount = opening.problem ? opening : lineAmount({ quantities, words, restatements, food });
  const { qty = null, unit = null, metric } = amount;

  const lacksAmount = qty === null && !metric && !amount.problem;
  const isBare =
    lacksAmount && ownClauses.length === 0 && ofKind(words, "trace", "work").length === 0;
  const isToTaste = isBare && IS_TO_TASTE.test(food.name);
  const perPiece = (clause) =>
    qty === 1 && isCounted(unit) ? clause.replace(CUT_INTO, "$& each") : clause;
  const notes = [
    ...wordsNote(naming, { count: quantities[0]?.qty, unitWord: amount.unitWord }),
    ...clauses.map((clause) => (ownClauses.includes(clause) ? perPiece(clause) : amount.note)),
    isToTaste && "to taste",
  ];
  const needsNote = isBare && !isToTaste;
  const problems = [
    amount.problem,
    needsNote && `Give an amount, or a note in its place: '${food.name}, to taste'.`,
  ];
  const note = [...new Set(notes.filter(Boolean))].join(", ") || null;
  const { typedName } = naming;
  return {
    qty,
    unit,
    metric,
    food,
    typedName,
    note,
    needsNote,
    problems: problems.filter(Boolean),
  };
}
