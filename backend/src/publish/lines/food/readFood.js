import { sortNamed } from "../../foods/nameKeys.js";
import { doubtAboutName } from "../unclear/unclearNames.js";
import { splitClauses } from "../words/clauses.js";
import { findFoodName } from "./foodName.js";
import { meantFood } from "./meantFood.js";
import { otherFoodsQuestion } from "./otherFoods.js";
import { otherSourceMessage } from "./otherSources.js";
import { OR, unknownFoodMessage } from "./unknownFood.js";

/** "Clarified butter or ghee" offers no choice. */
function sameNaming([first, ...others], foods) {
  const isSame = (other) =>
    other &&
    other.words.length === other.uses.length &&
    ![first, other].every(({ name }) => sortNamed(name, foods.named(name))) &&
    foods.named(other.name) === foods.named(first.name);
  return first && others.every(isSame) ? first : null;
}

/**
 * Reads what follows a line's amount. Gives the `food`, its `naming` (from findFoodName) and the
 * `clauses` of the note, or else a `problem` and the `unread` text. `doubtAt({qty, unit})` is the
 * question that the name would raise with that amount.
 */
export function readFood(text, quantities, foods) {
  const isFood = (words) => findFoodName(words, { quantities, clauses: [] }, foods);
  const { phrase, clauses } = splitClauses(text, isFood);
  const nameIn = (words) => findFoodName(words, { quantities, clauses }, foods);
  const naming = nameIn(phrase) ?? sameNaming(phrase.split(OR).map(nameIn), foods);
  const unread = { phrase, note: clauses.join(", ") };
  const { qty, unit } = quantities[0] ?? {};
  if (!naming) return { unread, problem: unknownFoodMessage(phrase, foods, unit === null) };

  const { uses, ...meant } = meantFood(
    { ...naming, unit, clauses: [naming.note, ...clauses].filter(Boolean) },
    foods,
  );
  const line = { ...naming, ...meant, qty, unit, text };
  const doubtAt = (amount) => doubtAboutName({ ...line, ...amount });
  const problem = meant.problem ?? otherSourceMessage(line) ?? doubtAboutName(line);
  if (problem) return { unread, problem };
  const question = otherFoodsQuestion(line, foods);
  return question
    ? { unread: { phrase: text }, problem: question }
    : { ...meant, naming: { ...naming, uses }, doubtAt };
}
