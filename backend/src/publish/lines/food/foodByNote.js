// A note may name the food more closely than its line does. "Pears, such as Bosc" are still any
// pears, but the author of "potatoes, such as fingerling" never asked for the table's russets.
import { unique } from "@arrowroot/recipe-rules/collections";
import { formsIn } from "../../foods/forms.js";
import { sortNamed, stemsOf } from "../../foods/nameKeys.js";
import { isFarApart } from "../amount/pieceWeights.js";
import { isMixture } from "../words/foodTests.js";
import { sortsInNote } from "./sortsInNote.js";
import { oneFoodQuestion } from "./unknownFood.js";

const ASKS_FOR_A_MIX =
  /^(?!(?:or|for|to|mixed with) ).*\b(mix|mixed|mixture|assorted|assortment|combination|(multi|tri).?colou?r(ed)?|(different|various|each) colou?rs?)\b/i;
const PREFERS = /^(preferably|ideally|I|we) /i;
const SOME_OF_EACH = /\b(and|one|half|used? \d)\b/i;
const GOES_WITHOUT_SAYING = ["whole", "fresh", "fillet", "bulb", "bone", "homemade"];

const nounOf = (name) => stemsOf(name).at(-1);

const isBareNoun = (name) => stemsOf(name).length - formsIn(name).length === 1;

/** Whether the table chose the food for a name that fits all of these sorts just as well. */
function isTablesChoice({ food, typedName }, sorts) {
  const said = [...stemsOf(typedName), ...GOES_WITHOUT_SAYING];
  const sharesNoun = ({ names }) => names.some((name) => nounOf(name) === nounOf(typedName));
  const addsWords = stemsOf(food.idWords).some((stem) => !said.includes(stem));
  return addsWords && !sortNamed(typedName, food) && sorts.every(sharesNoun);
}

/** Prosciutto will not do for ham, nor one Thai chili for one of any other kind. */
const isUnlike = ({ sort, isExample }, { food, isCounted }) =>
  (isExample && nounOf(sort.idWords) !== nounOf(food.idWords)) ||
  (isCounted && isFarApart(sort.each, food.each));

/** Whether a recipe could lose a flag by having this food in place of the other. */
const isStricter = (food, other) =>
  food.fodmap < other.fodmap || food.classes.some((each) => !other.classes.includes(each));

/**
 * Gives the `food` that a line of `{food, typedName, clauses, isCounted}` means once its note is
 * read, and whether the note `isList` of sorts. Or a `problem`, if the choice matters and is open.
 */
export function foodByNote(line, foods) {
  const { food, typedName, clauses } = line;
  const items = sortsInNote(clauses, typedName, foods);
  const named = items.filter(({ sort }) => sort);
  const sorts = unique(named.map(({ sort }) => sort));

  const isChoice =
    items.some(({ clause }) => /\bor\b|[a-z]\//i.test(clause)) ||
    (named.some(({ isExample }) => isExample) && !SOME_OF_EACH.test(clauses.join()));
  const asksForMix = (sorts[1] && !isChoice) || clauses.some((each) => ASKS_FOR_A_MIX.test(each));
  const mixture = asksForMix && foods.named(`mixed ${typedName}`);
  if (mixture) return { food: mixture, isList: true };
  if (sorts.length === 0) return { food };

  const isList = sorts.length > 1 || items.some(({ item, clause }) => item !== clause);
  const isNarrower =
    !isList && named[0].isExact && isBareNoun(typedName) && sorts[0].aisle === food.aisle;
  // "Cabbage, red and green" is two foods.
  const namesSeveral = sorts[1] && named.some(({ clause }) => /\band\b/.test(clause)) && !isChoice;
  const coversThem = (sorts.includes(food) && !namesSeveral) || (isMixture(food) && !isNarrower);
  const isPreferred = isNarrower && PREFERS.test(named[0].clause);
  const matters =
    namesSeveral ||
    isPreferred ||
    isTablesChoice(line, sorts) ||
    named.every((each) => isUnlike(each, line));
  const addsToFlags = !isChoice && sorts.some((sort) => isStricter(sort, food));
  if (coversThem ? !addsToFlags : !matters) return { food, isList };
  // A mere example must never win the recipe a flag.
  if (isNarrower && !isStricter(food, sorts[0])) return { food: sorts[0] };
  const choices = sorts[1] ? sorts : [sorts[0], food];
  return { problem: oneFoodQuestion(choices.map(({ name }) => name)), isList };
}
