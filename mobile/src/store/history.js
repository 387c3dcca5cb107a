import { createSelector } from "@reduxjs/toolkit";
import { groupBy } from "../domain/collections";
import { cookedOnProblem, newestFirst } from "../domain/history";
import { lengthProblem, TEXT_LIMITS } from "../domain/textLimits";
import { changeWhere, createRecordList, ofRecipe } from "./recordList";
import { commit, removeRecords } from "./saving";
import { readToday } from "./today";

const withId = (id) => (entry) => entry.id === id;

export const historySlice = createRecordList("history", {
  cooked: (history, entry) =>
    history.some(withId(entry.id))
      ? changeWhere(history, withId(entry.id), entry)
      : [...history, entry],
});

export const selectHistory = createSelector([(state) => state.history], newestFirst);

export const selectMealsOf = createSelector(
  [(state) => state.history, (_, recipeId) => recipeId],
  (history, recipeId) => newestFirst(history.filter(ofRecipe(recipeId))),
);

/** A Map from recipe id to its entries, newest first. */
export const selectHistoryByRecipe = createSelector([selectHistory], (entries) =>
  groupBy(entries, ({ recipeId }) => recipeId),
);

/**
 * Records a meal or, if it has an `id`, changes its entry. Gives `{problems}` by field if it is
 * refused, else `{saving}`, which resolves to whether it was stored.
 */
export const saveMeal =
  (meal) =>
  (dispatch, getState, { now, newId }) => {
    const before = getState().history.find(withId(meal.id));
    // After a flight west, a date that was today may be tomorrow; the comment can still be edited.
    const keepsDate = before?.cookedOn === meal.cookedOn;
    const problems = {
      cookedOn: keepsDate ? null : cookedOnProblem(meal.cookedOn, dispatch(readToday())),
      comment: lengthProblem(meal.comment, TEXT_LIMITS.comment),
    };
    if (problems.cookedOn || problems.comment) return { problems };

    const entry = {
      id: newId(),
      createdAt: now().toISOString(),
      ...meal,
      comment: meal.comment.trim(),
    };
    return { saving: dispatch(commit(historySlice.actions.cooked(entry))) };
  };

export const removeMeal = (id) => removeRecords("history", withId(id));
