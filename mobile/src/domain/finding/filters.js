// Criteria are {query, filters, diets, favoriteIds}: everything that decides what Browse shows.
import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { fits, fitsOnlyWithSwap } from "../household/fit";
import { searchSummaries } from "./search";

export const NO_FILTERS = {
  courses: [],
  seasons: [],
  authorIds: [],
  maxMinutes: null,
  freezable: false,
  portable: false,
  favoritesOnly: false,
};

export const TIME_LIMITS = [15, 30, 60];

export const ORDER_LABELS = { season: "In season first", title: "A–Z", quickest: "Quickest first" };

export const isInSeason = ({ seasons }, season) =>
  seasons.includes(season) || seasons.includes(ANY_SEASON);

const anyOrNone = (wanted, matches) => wanted.length === 0 || wanted.some(matches);

const passesFilters = (summary, { filters, favoriteIds }) =>
  anyOrNone(filters.courses, (course) => summary.courses.includes(course)) &&
  anyOrNone(filters.seasons, (season) => isInSeason(summary, season)) &&
  anyOrNone(filters.authorIds, (authorId) => summary.authorId === authorId) &&
  (filters.maxMinutes === null || summary.totalMin <= filters.maxMinutes) &&
  (!filters.freezable || summary.freezable) &&
  (!filters.portable || summary.portable) &&
  (!filters.favoritesOnly || favoriteIds.has(summary.id));

/** `summaries` come A–Z, which breaks ties in the other orders. */
export function orderSummaries(summaries, order, season) {
  if (order === "title") return summaries;
  if (order === "quickest") return sortedBy(summaries, ({ totalMin }) => totalMin);
  return sortedBy(summaries, (summary) =>
    summary.seasons.includes(season) ? -1 : Number(!isInSeason(summary, season)),
  );
}

const findAmong = (summaries, criteria, isForHousehold) =>
  searchSummaries(
    summaries.filter(
      (each) => passesFilters(each, criteria) && isForHousehold(each, criteria.diets),
    ),
    criteria.query,
  );

export const findRecipes = (summaries, criteria) => findAmong(summaries, criteria, fits);

/** How many results the swap opt-in adds. */
export const countSwapExtras = (summaries, criteria) =>
  findAmong(summaries, criteria, fitsOnlyWithSwap).length;

/**
 * For an empty result: `{cleared, count}` for each filter whose removal finds something, or, if no
 * single one does, for all of them together. The diet is never offered.
 */
export function helpfulRemovals(summaries, criteria) {
  if (findRecipes(summaries, criteria).length > 0) return [];
  function without(fields) {
    const cleared = Object.fromEntries(fields.map((field) => [field, NO_FILTERS[field]]));
    const filters = { ...criteria.filters, ...cleared };
    return { cleared, count: findRecipes(summaries, { ...criteria, filters }).length };
  }
  const helps = ({ count }) => count > 0;
  const fields = Object.keys(NO_FILTERS);
  const singles = fields.map((field) => without([field])).filter(helps);
  return singles.length > 0 ? singles : [without(fields)].filter(helps);
}
