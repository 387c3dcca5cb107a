import { groupBy } from "@arrowroot/recipe-rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { cookedOnProblem, newestFirst } from "../domain/records/history";
import { lengthProblem, TEXT_LIMITS } from "../domain/records/textLimits";
import { changeWhere, createRecordSlice, ofRecipe } from "./recordSlice";
import { refused, removeRecords, saveThenDispatch } from "./saving";
import { readToday } from "./today";

const withId = (id) => (entry) => entry.id === id;

export const historySlice = createRecordSlice("history", {
  reducers: {
    cooked: (history, entry) =>
      history.some(withId(entry.id))
        ? changeWhere(history, withId(entry.id), entry)
        : [...history, entry],
  },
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

/** Records a meal or, if it has an `id`, changes its entry. */
export const saveMeal =
  (meal) =>
  async (dispatch, getState, { now, newId }) => {
    const before = getState().history.find(withId(meal.id));
    // After a flight west, a date that was today may be tomorrow; the comment can still be edited.
    const keepsDate = before?.cookedOn === meal.cookedOn;
    const problems = {
      cookedOn: keepsDate ? null : cookedOnProblem(meal.cookedOn, dispatch(readToday())),
      comment: lengthProblem(meal.comment, TEXT_LIMITS.comment),
    };
    if (problems.cookedOn || problems.comment) return refused(problems);

    const entry = {
      id: newId(),
      createdAt: now().toISOString(),
      ...meal,
      comment: meal.comment.trim(),
    };
    return dispatch(saveThenDispatch(historySlice.actions.cooked(entry)));
  };

export const removeMeal = (id) => removeRecords("history", withId(id));
