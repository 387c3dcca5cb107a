import { createSelector } from "@reduxjs/toolkit";
import { selectCatalog, selectRecipeSummary } from "./catalog";
import { selectFavoriteIds } from "./favorites";
import { selectHistory, selectHistoryByRecipe } from "./history";
import { selectQueue } from "./queue";
import { selectDiet, selectSeason } from "./settings";
import { selectToday } from "./today";

const FIRST_GUESS_SERVINGS = 4;

/** All that suggestions take into account. */
export const selectHousehold = createSelector(
  [selectCatalog, selectDiet, selectSeason, selectToday, selectHistoryByRecipe, selectFavoriteIds],
  ({ summaries }, diet, season, today, history, favoriteIds) => ({
    summaries,
    diet,
    season,
    today,
    favoriteIds,
    lastCooked: new Map([...history].map(([recipeId, [latest]]) => [recipeId, latest.cookedOn])),
  }),
);

/** The size of the last main that was queued or, failing that, cooked. */
export function selectUsualServings(state) {
  const isOfMain = ({ recipeId }) => selectRecipeSummary(state, recipeId)?.courses.includes("main");
  const latest = selectQueue(state).findLast(isOfMain) ?? selectHistory(state).find(isOfMain);
  return latest?.servings ?? FIRST_GUESS_SERVINGS;
}
