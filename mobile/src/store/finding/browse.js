import { createSelector, createSlice, lruMemoize } from "@reduxjs/toolkit";
import { countActive, dietChips, filterChips } from "../../domain/finding/filterChips";
import { NO_FILTERS } from "../../domain/finding/filters";
import { orderSummaries } from "../../domain/finding/order";
import { countSwapExtras, findRecipes, helpfulRemovals } from "../../domain/finding/results";
import { searchCatalog } from "../../domain/finding/search";
import { selectCatalog } from "../catalog/catalog";
import { selectFreeOfFilter } from "../household/freeOfFilter";
import { selectEatingDiets, selectFilterDiets } from "../household/household";
import { selectFavoriteIds } from "../records/favorites";
import { selectSeason } from "../settings";
import { selectToday } from "../today";

// The default would keep the results of every search ever typed.
const ONLY_THE_LATEST = { memoize: lruMemoize };

// Not stored: only the free-of filters, which are a setting, outlast a restart.
export const browseSlice = createSlice({
  name: "browse",
  initialState: { query: "", order: "best", filters: NO_FILTERS },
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

const selectSummaries = (state) => selectCatalog(state).summaries;

const selectOrderedSummaries = createSelector(
  [selectSummaries, selectOrder, selectSeason, selectToday],
  orderSummaries,
);

const selectSearch = createSelector(
  [selectSummaries, (state, query = selectQuery(state)) => query],
  searchCatalog,
  ONLY_THE_LATEST,
);

const selectCriteria = createSelector(
  [
    selectSearch,
    selectOrder,
    selectFilters,
    selectFilterDiets,
    selectEatingDiets,
    // Tapping a star must not rebuild the results unless they depend on it.
    (state) => (selectFilters(state).favoritesOnly ? selectFavoriteIds(state) : null),
  ],
  (search, order, filters, filterDiets, diets, favoriteIds) => ({
    search,
    order,
    filters,
    filterDiets,
    diets,
    favoriteIds,
  }),
  ONLY_THE_LATEST,
);

const fromCriteria = (derive) => createSelector([selectOrderedSummaries, selectCriteria], derive);

/** Of what is typed, unless it is given another query. */
export const selectBrowseResults = fromCriteria(findRecipes);
export const selectFoundRecipes = (state) => selectBrowseResults(state).found;
export const selectSwapExtras = fromCriteria(countSwapExtras);
export const selectHelpfulRemovals = fromCriteria(helpfulRemovals);

export const selectDietChips = createSelector([selectFreeOfFilter], dietChips);

export const selectFilterChips = createSelector(
  [selectFilters, (state) => selectCatalog(state).authors],
  filterChips,
);

export const selectActiveCount = (state) =>
  countActive([...selectDietChips(state), ...selectFilterChips(state)]);
