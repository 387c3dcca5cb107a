// A line's name and a clause of its note may spell another food between them: "tomato (paste)",
// "olive oil (use the light kind)". This goes by the table alone, so it holds for every food.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { COOKS_WORK } from "../../foods/forms.js";
import { stemsOf } from "../../foods/nameKeys.js";
import { GIVES_EXAMPLE, isPreparation } from "../words/clauseKinds.js";
import { isLeafy, isProduce } from "../words/foodTests.js";

const FRAMING_WORDS = wordList(`
  use, buy, get, look, must, should, needs, make, sure, to, for, be, it, it's, is, they, are, just,
  only, the, a, an, its, their, kind, sort, type, variety, style, ones, form, in, as, please`);
const FRAMING = FRAMING_WORDS.flatMap(stemsOf);

const IS_OF_ANOTHER_MATTER = /^(for|to|in) (?!\w+ form$)/i;
const IS_A_SHAPE = /^(florets?|half|halves|slivers?)$/i;
const IS_A_LIST = /\b(and|or) (?!to|more|less|as|\w{2,}(ed|ly)\b|cut)/i;

/** The cook makes "almonds, ground" from the line's own food, but not "almonds (buy ground)". */
const isOnlyWork = (clause) => COOKS_WORK.includes(clause.toLowerCase()) || isPreparation(clause);

const isShape = (words, food) =>
  IS_A_SHAPE.test(words) || (/^lea(f|ves)$/i.test(words) && isLeafy(food));

function foodSpelledBy(clause, { food, typedName, unit }, foods) {
  if (IS_OF_ANOTHER_MATTER.test(clause) || isOnlyWork(clause)) return undefined;
  const skipped = [...FRAMING, ...stemsOf(typedName)];
  const words = clause
    .replace(/ not .*/i, "")
    .split(" ")
    .filter((word) => !stemsOf(word).every((stem) => skipped.includes(stem)))
    .join(" ");
  if (!words || isShape(words, food)) return undefined;
  // "2 lemons, zest only" are still what is bought.
  const isBoughtWhole = !unit && (isProduce(food) || food.whole);
  const names = [`${words} ${typedName}`, ...(isBoughtWhole ? [] : [`${typedName} ${words}`])];
  return names.map(foods.named).findLast(Boolean);
}

/** The line's food, and the one that its note spells. Lists and examples are left to foodByNote. */
export function foodSpelledInNote(line, foods) {
  if (line.clauses.some((each) => IS_A_LIST.test(each) || GIVES_EXAMPLE.test(each))) return [];
  const spelled = line.clauses.flatMap((clause) => foodSpelledBy(clause, line, foods) ?? []);
  return spelled.length === 1 ? [line.food, ...spelled] : [];
}
