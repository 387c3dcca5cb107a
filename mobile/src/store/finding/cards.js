import { createSelector } from "@reduxjs/toolkit";
import { choiceFor } from "../../domain/household/choice";
import { fits } from "../../domain/household/fit";
import { verdictOn } from "../../domain/household/verdict";
import { mealsByRecipe } from "../../domain/plan/entries";
import { selectDiners } from "../household/household";
import { selectQueue } from "../plan/queue";
import { selectFavoriteIds } from "../records/favorites";

/** As the recipe would open or, if that hides why it does not fit, as written. */
function cardVerdict(summary, diners, queued) {
  const { diets } = diners;
  const verdict = verdictOn(summary, diets, choiceFor(summary, diners, queued).fat);
  return verdict.warning || fits(summary, diets) ? verdict : verdictOn(summary, diets, null);
}

/** Gives `marksOf(summary)`, so that a row listens to the store once and not once a card. */
export const selectCardMarks = createSelector(
  [selectDiners, selectQueue, selectFavoriteIds],
  (diners, queue, favoriteIds) => {
    const queued = mealsByRecipe(queue);
    return (summary) => ({
      verdict: cardVerdict(summary, diners, queued.get(summary.id)?.[0]),
      isFavorite: favoriteIds.has(summary.id),
      isQueued: queued.has(summary.id),
    });
  },
);
