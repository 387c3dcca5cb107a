// Every phrase that means a food in a text, whichever recipe it stands in.
import { ALLERGEN_WORDS } from "@arrowroot/recipe-rules/diet/allergenWords";
import { BANNED_FOODS } from "@arrowroot/recipe-rules/diet/bannedFoods";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { BOUGHT_FOODS, SPRAYS } from "../foods/boughtFoods.js";
import { NIGHTSHADE_WORDS, SWEETENER_WORDS } from "../foods/classWords.js";
import { findNearMisses } from "./nearMisses.js";
import { createSpeller } from "./spelling.js";
import * as watched from "./watchedWords.js";

/**
 * @typedef {object} Meaning What a phrase would put on the plate.
 * @property {string} key Its `phraseKey`, or that of the word it is a form of.
 * @property {object[]} foods The foods of the table that go by it.
 * @property {string[]} classes What it has or usually hides, with "fodmap" for a high rating.
 * @property {string} [kind] Why the diet rules it out: a key of BANNED_FOODS.
 * @property {string} [hides] What it usually holds that the diet rules out, in words.
 * @property {boolean} [isMade] Whether it is a mixture, which a recipe could make in its own way.
 * @property {boolean} [isNeverMade] Whether no recipe could make it: "your favorite sauce".
 */

const CLASS_WORDS = {
  ...ALLERGEN_WORDS,
  dairy: ["butter", "butterfat", "ghee"],
  nightshade: [...NIGHTSHADE_WORDS, "hot pepper", "sweet pepper", "roasted pepper"],
  sweetener: SWEETENER_WORDS,
  fodmap: watched.HIGH_FODMAP_WORDS,
};

export const classesOf = ({ classes, fodmap }) => (fodmap === 0 ? [...classes, "fodmap"] : classes);

/** Whether it could make a flag, or the diet's promise, false. */
export const isWatched = ({ classes, kind, isMade }) => Boolean(kind || isMade || classes.length);

/** Entries for a phrase finder, by key: each phrase with all the items that go by it. */
export function groupByPhrase(items, phrasesOf) {
  const entries = new Map();
  for (const item of items) {
    for (const phrase of phrasesOf(item)) {
      const key = phraseKey(phrase);
      const others = entries.get(key)?.[1] ?? [];
      if (!others.includes(item)) entries.set(key, [phrase, [...others, item]]);
    }
  }
  return entries;
}

const sharedClasses = (foods) =>
  classesOf(foods[0]).filter((each) => foods.every((food) => classesOf(food).includes(each)));

function meaningsByKey(table) {
  const meanings = new Map();
  function add(phrase, { classes = [], ...more }) {
    const key = phraseKey(phrase);
    const known = meanings.get(key) ?? { phrase, key, foods: [], classes: [] };
    meanings.set(key, { ...known, ...more, classes: [...new Set([...known.classes, ...classes])] });
  }
  function addLists(lists, meaningOf) {
    for (const [name, phrases] of Object.entries(lists)) {
      phrases.forEach((phrase) => add(phrase, { ...meaningOf(name), phrase }));
    }
  }

  const inTable = new Map([
    ...groupByPhrase(table, ({ short }) => short),
    ...groupByPhrase(table, ({ names }) => names),
  ]);
  inTable.forEach(([phrase, foods]) => add(phrase, { foods, classes: sharedClasses(foods) }));
  addLists(CLASS_WORDS, (name) => ({ classes: [name] }));
  addLists(BANNED_FOODS, (kind) => ({ kind }));
  addLists(BOUGHT_FOODS, (hides) => ({ hides, isMade: true }));
  watched.EVERYDAY_WORDS.forEach((word) => meanings.delete(phraseKey(word)));
  watched.UNKNOWN_MIXTURES.forEach((phrase) =>
    add(phrase, { hides: "an allergen", isMade: true, isNeverMade: true }),
  );
  SPRAYS.forEach((phrase) => add(phrase, { isNeverMade: true }));
  addLists(watched.HIDING_FOODS, (name) => ({ classes: [name], isMade: true }));
  addLists(watched.OTHER_FORMS, (word) => meanings.get(phraseKey(word)));
  return meanings;
}

/**
 * Gives `find(text)`, which lists the foods in a text as Meanings with `{words, start, end}`. A
 * misspelled food is among them, and has the words that were `meant`.
 */
export function createFoodFinder(table) {
  const byKey = meaningsByKey(table);
  const meanings = [...byKey.values()];
  const find = createPhraseFinder(meanings.map((meaning) => [meaning.phrase, meaning]));
  const plurals = new Set(watched.ONLY_IN_THE_PLURAL.map((word) => byKey.get(phraseKey(word))));
  const findSpelledRight = (text) =>
    find(text).flatMap(({ value, start, end }) => {
      const food = { words: text.slice(start, end), start, end, ...value };
      if (/s$/i.test(food.words) || !plurals.has(value)) return food;
      const isShortName = food.foods.some(({ short }) => short.includes(food.words.toLowerCase()));
      return isShortName ? { ...food, classes: [] } : [];
    });
  const findWatched = (text) => findSpelledRight(text).filter(isWatched);
  const respell = createSpeller(meanings.map(({ phrase }) => phrase));
  return (text) => [...findSpelledRight(text), ...findNearMisses(text, respell, findWatched)];
}
