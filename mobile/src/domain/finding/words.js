// How typed words match a name, for every search box. Case, accents, marks and plurals never matter.
import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { stemOf } from "@arrowroot/recipe-rules/phrases";

/**
 * @typedef {object} Word
 * @property {string} text Folded for comparing.
 * @property {string} stem The same for a singular and its plural.
 */

/** How much of a word the typed one is. */
export const MATCH = { none: 0, inside: 1, start: 2, whole: 3 };

const WORD = /[\p{L}\p{M}\d]+/gu;
// "berry" ends "blueberries", but "pie" does not end "crispy".
const SHORTEST_ENDING = 4;

/** @returns {Word[]} */
export const splitWords = (text) =>
  (foldText(text).match(WORD) ?? []).map((word) => ({ text: word, stem: stemOf(word) }));

const knownNames = new Map();

/** The words of a name that is searched again at every keystroke. */
export function wordsOfName(name) {
  if (!knownNames.has(name)) knownNames.set(name, splitWords(name));
  return knownNames.get(name);
}

function matchWord(typed, { text, stem }, next) {
  if (stem === typed.stem) return MATCH.whole;
  const at = text.indexOf(typed.text);
  if (at >= 0) return at === 0 ? MATCH.start : MATCH.inside;
  // "stirfry" is "stir-fry".
  if (next && typed.text.startsWith(text) && typed.stem === text + next.stem) return MATCH.whole;
  const isEnding = typed.stem.length >= SHORTEST_ENDING && stem.endsWith(typed.stem);
  return isEnding ? MATCH.inside : MATCH.none;
}

function bestMatch(typed, words) {
  let best = MATCH.none;
  for (let at = 0; at < words.length; at += 1) {
    const match = matchWord(typed, words[at], words[at + 1]);
    if (match > best) best = match;
  }
  return best;
}

/** How many of `words`, from the first on, have each been typed or begun. */
function countBegun(typedWords, words) {
  const gap = words.findIndex((word) =>
    typedWords.every((typed) => matchWord(typed, word) < MATCH.start),
  );
  return gap < 0 ? words.length : gap;
}

/**
 * The MATCH of each typed word in a thing's names. Another name counts only from its start, so that
 * "squash" does not find the zucchini that is also called "summer squash".
 */
export function matchNames(typedWords, { name, plural, otherNames }) {
  const words = wordsOfName(name);
  const matches = typedWords.map((typed) => bestMatch(typed, words));
  const include = (more, atMost) =>
    typedWords.forEach((typed, at) => {
      matches[at] = Math.max(matches[at], Math.min(atMost, bestMatch(typed, more)));
    });

  if (plural) include(wordsOfName(plural), MATCH.whole);
  for (const otherName of otherNames ?? []) {
    const other = wordsOfName(otherName);
    const begun = countBegun(typedWords, other);
    if (begun > 0) include(other.slice(0, begun), begun < other.length ? MATCH.start : MATCH.whole);
  }
  return matches;
}

/**
 * The items that have every word of `query`, in any order: whole words first, then shorter names.
 * `namesOf` gives an item's `{name, plural?, otherNames?}`, which a Food has already.
 */
export function findByName(items, query, namesOf = (item) => item) {
  if (query.trim() === "") return items;
  const typedWords = splitWords(query);
  const found = items.flatMap((item) => {
    const names = namesOf(item);
    const matches = matchNames(typedWords, names);
    if (matches.length === 0 || matches.includes(MATCH.none)) return [];
    const brevity = 1 / (1 + wordsOfName(names.name).length);
    return [{ item, score: matches.reduce((sum, match) => sum + match, brevity) }];
  });
  return sortedBy(found, ({ score }) => -score).map(({ item }) => item);
}
