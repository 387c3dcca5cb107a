import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";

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

export const isInSeason = ({ seasons }, season) =>
  seasons.includes(season) || seasons.includes(ANY_SEASON);

const anyOrNone = (wanted, matches) => wanted.length === 0 || wanted.some(matches);

export const passesFilters = (summary, filters, favoriteIds) =>
  anyOrNone(filters.courses, (course) => summary.courses.includes(course)) &&
  anyOrNone(filters.seasons, (season) => isInSeason(summary, season)) &&
  anyOrNone(filters.authorIds, (authorId) => summary.authorId === authorId) &&
  (filters.maxMinutes === null || summary.totalMin <= filters.maxMinutes) &&
  (!filters.freezable || summary.freezable) &&
  (!filters.portable || summary.portable) &&
  (!filters.favoritesOnly || favoriteIds.has(summary.id));
