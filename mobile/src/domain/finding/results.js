import { fits, fitsOnlyWithSwap } from "../household/fit";
import { NO_FILTERS, passesFilters } from "./filters";
import { nearMatches } from "./nearMatches";
import { bestFirst, withEveryWord } from "./search";

/**
 * @typedef {object} Criteria Everything that decides what Browse shows.
 * @property {?import("./search").Search} search
 * @property {string} order
 * @property {typeof NO_FILTERS} filters
 * @property {?Set<string>} favoriteIds
 * @property {object[]} filterDiets The free-of filters.
 * @property {object[]} diets Those, and the diets of whoever is eating.
 */

/**
 * @typedef {object} BrowseResults
 * @property {object[]} found The summaries that meet all of the Criteria.
 * @property {object[]} near The nearest, when nothing has every typed word.
 * @property {object[]} hidden The matches that only the household's diets rule out.
 * @property {?import("./search").Search} search The one that gave these.
 * @property {?string} meant What was typed, with its typos corrected, if it had any.
 */

const filtered = (summaries, { filters, favoriteIds }) =>
  summaries.filter((summary) => passesFilters(summary, filters, favoriteIds));

const matching = (summaries, criteria) =>
  filtered(withEveryWord(summaries, criteria.search), criteria);

const fitting = (summaries, { diets }) => summaries.filter((summary) => fits(summary, diets));

const hiddenAmong = (summaries, { diets, filterDiets }) =>
  summaries.filter((summary) => !fits(summary, diets) && fits(summary, filterDiets));

/** @returns {BrowseResults} `summaries` come in the chosen order. */
export function findRecipes(summaries, criteria) {
  const matches = matching(summaries, criteria);
  const ranked = criteria.order === "best" ? bestFirst(matches, criteria.search) : matches;
  const found = fitting(ranked, criteria);
  const hidden = hiddenAmong(ranked, criteria);
  if (!criteria.search || found.length + hidden.length > 0) {
    return { found, near: [], hidden, search: criteria.search, meant: null };
  }

  const candidates = fitting(filtered(summaries, criteria), criteria);
  const { near, search, meant } = nearMatches(candidates, criteria.search);
  const meantMatches = bestFirst(matching(summaries, { ...criteria, search }), search);
  return { found, near, hidden: hiddenAmong(meantMatches, criteria), search, meant };
}

/** How many results the swap opt-in adds. */
export const countSwapExtras = (summaries, criteria) =>
  matching(summaries, criteria).filter((each) => fitsOnlyWithSwap(each, criteria.diets)).length;

/**
 * For an empty result: `{cleared, count}` for each filter whose removal finds something, or, if no
 * single one does, for all of them together. A diet or a free-of filter is never offered.
 */
export function helpfulRemovals(summaries, criteria) {
  function without(fields) {
    const cleared = Object.fromEntries(fields.map((field) => [field, NO_FILTERS[field]]));
    const looser = { ...criteria, filters: { ...criteria.filters, ...cleared } };
    return { cleared, count: fitting(matching(summaries, looser), looser).length };
  }
  const helps = ({ count }) => count > 0;
  if (helps(without([]))) return [];
  const fields = Object.keys(NO_FILTERS);
  const singles = fields.map((field) => without([field])).filter(helps);
  return singles.length > 0 ? singles : [without(fields)].filter(helps);
}
