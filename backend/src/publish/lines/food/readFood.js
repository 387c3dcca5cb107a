import { isHomemade } from "../../foods/checkBoughtFoods.js";
import { splitClauses } from "../words/clauses.js";
import { findFoodName } from "./foodName.js";
import { meantFood } from "./meantFood.js";
import { otherFoodsQuestion } from "./otherFoods.js";
import { doubtAboutName } from "../unclear/unclearNames.js";
import { OR, unknownFoodMessage } from "./unknownFood.js";

const SAYS_BOUGHT =
  /\b(bought|purchased|commercial|ready-made|bottle[ds]?|jarred|a jar|brand)\b|^(jars?|favorite|prepared|refrigerated|light|low-fat|nonfat|fat-free)$|\b(such as|like|preferably) \p{Lu}/u;

const FROM_ANOTHER_LINE =
  /^(?:(?:reserved|drained|saved|taken) from|from (?:the (?:can|tin|jar)\w* of|the canned|.*\b(?:above|below)\b))/i;

/** "Ketchup" is read as our own, so its line must not send the cook for a bottle. */
function boughtMessage({ food, clauses }, { words }) {
  const said = [...words.map(({ word }) => word), ...clauses];
  const clause = isHomemade(food.name) && said.find((each) => SAYS_BOUGHT.test(each));
  return clause ? `Only ${food.name} is known to fit the diet. Remove '${clause}'.` : undefined;
}

/** The list would send the cook for a bottle of the juice that is already in their can. */
function reusedMessage({ food, clauses }) {
  const clause = !food.neverBought && clauses.find((each) => FROM_ANOTHER_LINE.test(each));
  return clause
    ? `'${clause}' suggests that another line gives this, so it would be bought twice. Remove the line and say it in a step, or remove the note.`
    : undefined;
}

/** "Clarified butter or ghee" offers no choice. */
function sameNaming([first, ...others], foods) {
  const isSame = (other) =>
    other &&
    other.words.length === other.uses.length &&
    foods.named(other.name) === foods.named(first.name);
  return first && others.every(isSame) ? first : null;
}

/**
 * Reads what follows a line's amount. Gives the `food`, its `naming` (from findFoodName) and the
 * `clauses` of the note, or else a `problem` and the `unread` text.
 */
export function readFood(text, quantities, foods) {
  const isFood = (words) => findFoodName(words, { quantities, clauses: [] }, foods);
  const { phrase, clauses } = splitClauses(text, isFood);
  const nameIn = (words) => findFoodName(words, { quantities, clauses }, foods);
  const naming = nameIn(phrase) ?? sameNaming(phrase.split(OR).map(nameIn), foods);
  const unread = { phrase, note: clauses.join(", ") };
  if (!naming) return { unread, problem: unknownFoodMessage(phrase, foods) };

  const { qty, unit } = quantities[0] ?? {};
  const { uses, ...meant } = meantFood(
    { ...naming, unit, clauses: [naming.note, ...clauses].filter(Boolean) },
    foods,
  );
  const problem =
    meant.problem ??
    boughtMessage(meant, naming) ??
    reusedMessage(meant) ??
    doubtAboutName({ ...naming, ...meant, qty, unit, text });
  if (problem) return { unread, problem };
  const { typedName } = naming;
  const question = otherFoodsQuestion({ ...meant, typedName, text }, foods);
  return question
    ? { unread: { phrase: text }, problem: question }
    : { ...meant, naming: { ...naming, uses } };
}
