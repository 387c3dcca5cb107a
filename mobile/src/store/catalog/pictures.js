import { createSelector } from "@reduxjs/toolkit";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { cardsWithinBudget, picturesOf } from "../../domain/catalog/pictures";
import { selectFoundRecipes } from "../finding/browse";
import { selectQueuedIds } from "../plan/queue";
import { selectFavoriteIds } from "../records/favorites";
import { selectCatalog } from "./catalog";

/** Both sizes, for the queued recipes and the favorites. */
export const selectOwnPictures = createSelector(
  [selectQueuedIds, selectFavoriteIds, selectCatalog],
  (queuedIds, favoriteIds, catalog) =>
    picturesOf(
      [...queuedIds, ...favoriteIds].flatMap(
        (recipeId) => recipeSummaryIn(catalog, recipeId) ?? [],
      ),
    ),
);

/** Browse's, from the top: the authors', the cards', then those that a diet or filter hides. */
export function selectCardPictures(state) {
  const { authors, summaries } = selectCatalog(state);
  return [
    ...picturesOf(authors),
    ...cardsWithinBudget([...selectFoundRecipes(state), ...summaries]),
  ];
}
