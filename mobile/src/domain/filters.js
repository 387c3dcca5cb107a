// Criteria are {query, filters, diet, favoriteIds}: everything that decides what Browse shows.
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { sortedBy } from "./collections";
import { fitsDiet, suitsOnlyWithSwap } from "./diet";
import { searchListings } from "./search";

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

const passesFilters = (listing, { filters, favoriteIds }) =>
  anyOrNone(filters.courses, (course) => listing.courses.includes(course)) &&
  anyOrNone(filters.seasons, (season) => isInSeason(listing, season)) &&
  anyOrNone(filters.authorIds, (authorId) => listing.authorId === authorId) &&
  (filters.maxMinutes === null || listing.totalMin <= filters.maxMinutes) &&
  (!filters.freezable || listing.freezable) &&
  (!filters.portable || listing.portable) &&
  (!filters.favoritesOnly || favoriteIds.has(listing.id));

/** `listings` come A–Z, which breaks ties in the other orders. */
export function orderListings(listings, order, season) {
  if (order === "title") return listings;
  if (order === "quickest") return sortedBy(listings, ({ totalMin }) => totalMin);
  return sortedBy(listings, (listing) =>
    listing.seasons.includes(season) ? -1 : Number(!isInSeason(listing, season)),
  );
}

const findAmong = (listings, criteria, isForHousehold) =>
  searchListings(
    listings.filter((each) => passesFilters(each, criteria) && isForHousehold(each, criteria.diet)),
    criteria.query,
  );

export const findRecipes = (listings, criteria) => findAmong(listings, criteria, fitsDiet);

/** How many results the swap opt-in adds. */
export const countSwapExtras = (listings, criteria) =>
  findAmong(listings, criteria, suitsOnlyWithSwap).length;

/**
 * For an empty result: `{cleared, count}` for each filter whose removal finds something, or, if no
 * single one does, for all of them together. The diet is never offered.
 */
export function helpfulRemovals(listings, criteria) {
  if (findRecipes(listings, criteria).length > 0) return [];
  function without(fields) {
    const cleared = Object.fromEntries(fields.map((field) => [field, NO_FILTERS[field]]));
    const filters = { ...criteria.filters, ...cleared };
    return { cleared, count: findRecipes(listings, { ...criteria, filters }).length };
  }
  const helps = ({ count }) => count > 0;
  const fields = Object.keys(NO_FILTERS);
  const singles = fields.map((field) => without([field])).filter(helps);
  return singles.length > 0 ? singles : [without(fields)].filter(helps);
}
