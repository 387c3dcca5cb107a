import { createSelector } from "@reduxjs/toolkit";
import { selectCatalog } from "./catalog";
import { selectFavoriteIds } from "./favorites";
import { selectHistoryByRecipe } from "./history";
import { selectDiets, selectHousehold } from "./household";
import { selectSeason } from "./settings";
import { selectToday } from "./today";

const FIRST_GUESS_SERVINGS = 4;

/** All that suggestions take into account. */
export const selectSuggestionFacts = createSelector(
  [selectCatalog, selectDiets, selectSeason, selectToday, selectHistoryByRecipe, selectFavoriteIds],
  ({ summaries }, diets, season, today, history, favoriteIds) => ({
    summaries,
    diets,
    season,
    today,
    favoriteIds,
    lastCooked: new Map([...history].map(([recipeId, [latest]]) => [recipeId, latest.cookedOn])),
  }),
);

export const selectUsualServings = (state) =>
  selectHousehold(state).servings ?? FIRST_GUESS_SERVINGS;
