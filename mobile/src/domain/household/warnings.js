// Conflicts in words.
import { groupBy, unique } from "@arrowroot/recipe-rules/collections";
import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { hasPhrase, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { foodName, listOf } from "@arrowroot/recipe-rules/wording";
import { conflictsAt } from "./conflicts";

const FLAG_CAUSES = { nut: "tree nut", fodmap: "high FODMAP" };
const BROTH = /\b(broth|stock)$/;

const causeOf = ({ flag, avoided }) => avoided ?? FLAG_CAUSES[flag] ?? flag;
const shortNameOf = (food) => BROTH.exec(food.name)?.[0] ?? foodName(food);
const listNames = (foods, naming = foodName) => listOf(unique(foods.map(naming)));

/** "egg", "red onions", "almonds (tree nut)", "onion, in the broth" */
function causeText(conflict) {
  const { flag, foods } = conflict;
  const cause = causeOf(conflict);
  if (foods.length === 0) return flag ? `not ${freeOfWord(flag)}` : cause;

  const key = phraseKey(cause);
  const isCause = (name) => phraseKey(name) === key;
  if (foods.every(({ name }) => isCause(name))) return cause;
  if (foods.every(({ hides }) => hides?.some(isCause))) {
    return `${cause}, in the ${listNames(foods, shortNameOf)}`;
  }
  const isPlain = foods.every(({ name }) => hasPhrase(name, cause));
  return isPlain ? listNames(foods) : `${listNames(foods)} (${cause})`;
}

function sentenceForAll(conflict) {
  if (!conflict.flag) return `Has ${causeText(conflict)}`;
  const lack = `Not ${freeOfWord(conflict.flag)}`;
  return conflict.foods.length > 0 ? `${lack}: ${listNames(conflict.foods)}` : lack;
}

const sentencesOf = (conflicts) =>
  [...groupBy(conflicts, ({ who }) => who)].flatMap(([who, own]) =>
    who === null
      ? unique(own.map(sentenceForAll))
      : `Not for ${who}: ${unique(own.map(causeText)).join("; ")}`,
  );

/** One conflict for each cause, naming all whom it concerns. */
const byCause = (conflicts) =>
  [...groupBy(conflicts, causeOf).values()].map((same) => ({
    ...same[0],
    who: listOf(unique(same.flatMap(({ who }) => who ?? [])), "or") || null,
  }));

/** Null without conflicts. `long` names every person and food; `short`, for a card, the first. */
export function warningOf(conflicts) {
  if (conflicts.length === 0) return null;
  const [first, ...others] = byCause(conflicts);
  const [opening] = sentencesOf([{ ...first, foods: first.foods.slice(0, 1) }]);
  return {
    short: others.length > 0 ? `${opening}, and ${others.length} more` : opening,
    long: sentencesOf([first, ...others]).join(". "),
  };
}

/** The warning for the ingredient at one position, or null. */
export const lineWarning = (conflicts, line) =>
  warningOf(conflictsAt(conflicts, [line]))?.long ?? null;

/** The warning on a food that is only on offer, which must not read as if the dish had it. */
export const offerWarning = (conflicts) =>
  warningOf(conflicts.map((each) => ({ ...each, who: each.who ?? "your household" })))?.long ??
  null;
