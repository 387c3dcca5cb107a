import { createSelector, createSlice, lruMemoize } from "@reduxjs/toolkit";
import { countActive, dietChips, filterChips } from "../domain/finding/filterChips";
import {
  countSwapExtras,
  findRecipes,
  helpfulRemovals,
  NO_FILTERS,
  orderSummaries,
} from "../domain/finding/filters";
import { selectCatalog } from "./catalog";
import { selectFavoriteIds } from "./favorites";
import { selectFreeOfFilter } from "./freeOfFilter";
import { selectEatingDiets } from "./household";
import { selectSeason } from "./settings";

// Not stored: only the free-of filters, which are a setting, outlast a restart.
export const browseSlice = createSlice({
  name: "browse",
  initialState: { query: "", order: "season", filters: NO_FILTERS },
  reducers: {
    queryTyped(browse, { payload }) {
      browse.query = payload;
    },
    orderChosen(browse, { payload }) {
      browse.order = payload;
    },
    filtersChanged(browse, { payload }) {
      Object.assign(browse.filters, payload);
    },
  },
});

export const { queryTyped, orderChosen, filtersChanged } = browseSlice.actions;

export const selectQuery = (state) => state.browse.query;
export const selectOrder = (state) => state.browse.order;
export const selectFilters = (state) => state.browse.filters;

const selectOrderedSummaries = createSelector(
  [(state) => selectCatalog(state).summaries, selectOrder, selectSeason],
  orderSummaries,
);

const selectCriteria = createSelector(
  [
    selectQuery,
    selectFilters,
    selectEatingDiets,
    // Tapping a star must not rebuild the results unless they depend on it.
    (state) => (selectFilters(state).favoritesOnly ? selectFavoriteIds(state) : null),
  ],
  (query, filters, diets, favoriteIds) => ({ query, filters, diets, favoriteIds }),
  // The default would keep the results of every search ever typed.
  { memoize: lruMemoize },
);

const fromCriteria = (derive) => createSelector([selectOrderedSummaries, selectCriteria], derive);

export const selectResults = fromCriteria(findRecipes);
export const selectSwapExtras = fromCriteria(countSwapExtras);
export const selectHelpfulRemovals = fromCriteria(helpfulRemovals);

export const selectDietChips = createSelector([selectFreeOfFilter], dietChips);

export const selectFilterChips = createSelector(
  [selectFilters, (state) => selectCatalog(state).authors],
  filterChips,
);

export const selectActiveCount = (state) =>
  countActive([...selectDietChips(state), ...selectFilterChips(state)]);
