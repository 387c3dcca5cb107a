import { splitClauses } from "./clauses.js";
import { findFoodName } from "./foodName.js";
import { takeWords } from "./lineWords.js";
import { meantFood } from "./meantFood.js";
import { restatementIn } from "./restatements.js";
import { doubtAboutName } from "./unclearNames.js";
import { oneFoodQuestion, unknownFoodMessage } from "./unknownFood.js";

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

/**
 * Reads what follows a line's amount. Gives the `food`, its `naming` (from findFoodName) and the
 * `clauses` of the note, or else a `problem` and the `unread` text.
 */
export function readFood(text, quantities, foods) {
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
