// Free-text items: their aisles, and the `{name, aisle}` of those typed before, latest first.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { NOT_BUTTER } from "@arrowroot/recipe-rules/diet/falseFriends";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { findByName } from "../finding/words";
import { isTyped } from "./listedMeals";

const MOST_REMEMBERED = 200;
const MOST_OFFERED = 6;
const AISLES_BY_FORM = [
  [/\bfrozen\b/i, "Frozen"],
  [/\b(canned|tinned|(cans?|tins?) of)\b/i, "Canned & Jarred"],
];
const AFTERTHOUGHT = /[,(].*| (for|from|if|with) .*| x ?\d+$| \d[\d.]* ?[a-z]{0,3}$/i;

/** "2 Lemons" and "lemon" are one thing. */
const keyOfText = (text) => phraseKey(text.replace(/\d/g, "")) || foldText(text);
const keyOf = weakMemo(({ name }) => keyOfText(name));

const aisleFinderOf = weakMemo(({ foods }) => {
  const entriesOf = (namesOf) =>
    foods.flatMap((food) => namesOf(food).map((name) => [name, food.aisle]));
  return createPhraseFinder([
    ...NOT_BUTTER.map((phrase) => [phrase, OTHER_AISLE]),
    ...entriesOf(({ otherNames }) => otherNames ?? []),
    ...entriesOf(({ name }) => [name, name.replace(/^fresh /, "")]),
  ]);
});

/** The food must be what the text ends in: "lemon dish soap" is no lemon. */
function aisleInTable(text, catalog) {
  const thing = text.replace(AFTERTHOUGHT, "").trim();
  const last = aisleFinderOf(catalog)(thing).at(-1);
  return last?.end === thing.length ? last.value : undefined;
}

/** The aisle last chosen for this text, else the food table's, else Other. */
export function guessAisle(text, { earlier, catalog, aisles }) {
  if (text === "") return OTHER_AISLE;
  const key = keyOfText(text);
  const aisle =
    earlier.find((item) => keyOf(item) === key)?.aisle ??
    AISLES_BY_FORM.find(([form]) => form.test(text))?.[1] ??
    aisleInTable(text, catalog);
  return aisles.includes(aisle) ? aisle : OTHER_AISLE;
}

export function withItemRemembered(earlier, { name, aisle }) {
  const others = earlier.filter((item) => keyOf(item) !== keyOfText(name));
  return [{ name, aisle }, ...others].slice(0, MOST_REMEMBERED);
}

/** Earlier items that match the text, and are not already waiting on the list. */
export function itemsToOffer(earlier, text, list) {
  const waiting = list.filter((record) => isTyped(record) && !record.checked).map(keyOf);
  const others = earlier.filter((item) => !waiting.includes(keyOf(item)));
  return findByName(others, text).slice(0, MOST_OFFERED);
}
