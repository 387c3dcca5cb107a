import { sortedBy, unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { capitalize, listOf } from "@arrowroot/recipe-rules/wording";
import { readQuery } from "./query";
import { matchTerm, recipesByFoodKey, termsOf } from "./terms";
import { splitWords, wordsOfName } from "./words";

/**
 * @typedef {object} Match How one recipe answers a search.
 * @property {({term: import("./terms").Term, match: number, points: number} | null)[]} hits
 *   Where each typed word was best found.
 * @property {number} score
 */

/**
 * @typedef {object} Search
 * @property {string} text As typed.
 * @property {object[]} summaries The whole catalog's.
 * @property {import("./words").Word[]} words
 * @property {Map<object, Match>} matches For each summary that has any of the words, and nothing
 *   that the text rules out.
 */

// By MATCH. A whole word anywhere outweighs a part of one.
const POINTS = {
  title: [0, 2, 5.5, 13],
  course: [0, 1, 4.5, 11],
  tag: [0, 0, 3.5, 9],
  food: [0, 0.5, 3.5, 8],
};
// For each word: when one term holds several of them, when the term is just what was typed, and
// when a title opens with it. A tag or ingredient also gains up to 1 for standing early in its list.
const BONUS = { together: 2, wholeTerm: 1, opensTitle: 0.5 };
// Among near equals, "chicken" should open with a dinner and not with a ten-hour broth.
const DOABLE = { upToMinutes: 90, bonus: 0.6 };

function pointsIn(term, matches, words) {
  const found = matches.filter(Boolean).length;
  const own = wordsOfName(term.names.name);
  const isWholeTerm = found >= own.length && (found > 1 || term.kind === "tag");
  const shared = (found > 1 ? BONUS.together : 0) + (isWholeTerm ? BONUS.wholeTerm : 0);
  return matches.map((match, at) => {
    const opensTitle = term.kind === "title" && own[0].stem.startsWith(words[at].stem);
    return POINTS[term.kind][match] + shared + (opensTitle ? BONUS.opensTitle : 0);
  });
}

function hitsByRecipe(summaries, words) {
  const byRecipe = new Map();
  for (const term of termsOf(summaries)) {
    const matches = matchTerm(words, term);
    if (!matches.some(Boolean)) continue;
    const termPoints = pointsIn(term, matches, words);
    for (const { summary, place } of term.uses) {
      if (!byRecipe.has(summary)) byRecipe.set(summary, Array(words.length).fill(null));
      const hits = byRecipe.get(summary);
      matches.forEach((match, at) => {
        const points = termPoints[at] + 1 / (1 + place / 3);
        if (match && points > (hits[at]?.points ?? 0)) hits[at] = { term, match, points };
      });
    }
  }
  return byRecipe;
}

/** @returns {?Search} Null if nothing is typed. */
export function searchCatalog(summaries, text) {
  if (text.trim() === "") return null;
  const isFood = (key) => recipesByFoodKey(summaries).has(key);
  const { words, freeOf, without, maxMinutes } = readQuery(text, isFood);
  const asksForAny = words.length === 0 && splitWords(text).length > 0;
  const found = asksForAny
    ? summaries.map((summary) => [summary, []])
    : hitsByRecipe(summaries, words);

  const matches = new Map();
  for (const [summary, hits] of found) {
    if (summary.totalMin > maxMinutes || freeOf.some((flag) => !summary.freeOf[flag])) continue;
    const headStart = summary.totalMin <= DOABLE.upToMinutes ? DOABLE.bonus : 0;
    const score = hits.reduce((sum, hit) => sum + (hit?.points ?? 0), headStart);
    matches.set(summary, { hits, score });
  }
  for (const key of without) {
    for (const summary of recipesByFoodKey(summaries).get(key)) matches.delete(summary);
  }
  return { text, summaries, words, matches };
}

/** The first search is several times slower than the rest, since it splits every name into words. */
export const prepareSearch = weakMemo((summaries) => void searchCatalog(summaries, "salt"));

/** Those of `summaries` that have every word of the search, in the same order. */
export const withEveryWord = (summaries, search) =>
  search ? summaries.filter((each) => search.matches.get(each)?.hits.every(Boolean)) : summaries;

export const bestFirst = (summaries, search) =>
  search ? sortedBy(summaries, (summary) => -search.matches.get(summary).score) : summaries;

/** What matched that the title does not show: "With zucchini", "Lunchbox". Else null. */
export function matchNote(summary, search) {
  const title = summary.title.toLowerCase();
  const terms = unique(search?.matches.get(summary).hits.map((hit) => hit?.term) ?? []).filter(
    (term) => term && !title.includes(term.names.name.toLowerCase()),
  );
  const namesOf = (isFood) =>
    terms.filter(({ kind }) => (kind === "food") === isFood).map(({ names }) => names.name);
  const foods = namesOf(true);
  const parts = [...namesOf(false), ...(foods.length > 0 ? [`with ${listOf(foods)}`] : [])];
  return parts.length > 0 ? capitalize(parts.join(", ")) : null;
}

/** `{summary, note}`, best first, for the `candidates` among the catalog's `summaries`. */
export function searchAmong(summaries, candidates, text) {
  const search = searchCatalog(summaries, text);
  return bestFirst(withEveryWord(candidates, search), search).map((summary) => ({
    summary,
    note: matchNote(summary, search),
  }));
}
