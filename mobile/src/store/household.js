import { createSelector } from "@reduxjs/toolkit";
import { selectCatalog } from "./catalog";
import { selectFavoriteIds } from "./favorites";
import { selectHistoryByRecipe } from "./history";
import { selectDiet, selectSeason } from "./settings";
import { selectToday } from "./today";

/** All that suggestions take into account. */
export const selectHousehold = createSelector(
  [selectCatalog, selectDiet, selectSeason, selectToday, selectHistoryByRecipe, selectFavoriteIds],
  ({ listings }, diet, season, today, history, favoriteIds) => ({
    listings,
    diet,
    season,
    today,
    favoriteIds,
    lastCooked: new Map([...history].map(([recipeId, [latest]]) => [recipeId, latest.cookedOn])),
  }),
);
