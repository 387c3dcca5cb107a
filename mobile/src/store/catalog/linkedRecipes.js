// The recipes that a recipe points to: its sides, and those that make its ingredients.
import { isUpcoming } from "../../domain/plan/entries";
import { selectVerdict } from "../household/choices";
import { selectQueuedMeals } from "../plan/queue";
import { selectToday } from "../today";
import { selectRecipeSummary } from "./catalog";

/** The summaries of those `recipeIds` that the catalog holds. */
export const selectLinked = (state, recipeIds) =>
  [...new Set(recipeIds)].flatMap((id) => selectRecipeSummary(state, id) ?? []);

/** Only those that the household can eat as they would open. */
export const selectFittingLinked = (state, recipeIds) =>
  selectLinked(state, recipeIds).filter(
    (summary) => selectVerdict(state, summary).conflicts.length === 0,
  );

/** A recipe's first meal from today on, which is the one that a side joins. */
export const selectNextMeal = (state, recipeId) =>
  selectQueuedMeals(state, recipeId).find((meal) => isUpcoming(meal, selectToday(state)));
