import { groupBy } from "@arrowroot/recipe-rules/collections";
import { fatName } from "@arrowroot/recipe-rules/dish/swaps";
import { createSelector } from "@reduxjs/toolkit";
import { recipeOf } from "../../domain/cooking/dishes";
import { mealCookedBy } from "../../domain/plan/changes";
import { cookedOnProblem, newestFirst } from "../../domain/records/history";
import { lengthProblem, TEXT_LIMITS } from "../../domain/records/textLimits";
import { selectRecipeSummary } from "../catalog/catalog";
import { selectDish } from "../cooking/cooking";
import { cooked } from "../events";
import { selectMealChoice } from "../household/choices";
import { selectQueuedMeals } from "../plan/queue";
import { selectListedMeals } from "../shopping/shopping";
import { readToday } from "../today";
import { selectRecipeSnapshot } from "./recipeChanges";
import { changeWhere, createRecordSlice, ofRecipe, withId } from "./recordSlice";
import { dispatchAndSave, refused, removeRecords, saveThenDispatch } from "./saving";

export const historySlice = createRecordSlice("history", {
  reducers: {
    // Another browser tab may have deleted it while it was edited.
    entryEdited: (history, entry) =>
      history.some(withId(entry.id))
        ? changeWhere(history, withId(entry.id), entry)
        : [...history, entry],
  },
  events: {
    [cooked]: (history, dishes) => [...history, ...dishes.map(({ entry }) => entry)],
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

/** A dish in progress was made from its own copy of the recipe, whatever the catalog now says. */
function selectFatName(state, { recipeId, fat }) {
  const dish = selectDish(state, recipeId);
  const recipe = dish ? recipeOf(dish) : selectRecipeSummary(state, recipeId);
  return recipe ? fatName(recipe, fat) : null;
}

const newEntry = (state, fields, { now, newId }) => ({
  id: newId(),
  createdAt: now().toISOString(),
  fatName: selectFatName(state, fields),
  ...fields,
});

/** Records a meal, which uses up the one queued or listed. If it has an `id`, changes its entry. */
export const saveMeal = (meal) => async (dispatch, getState, services) => {
  const before = getState().history.find(withId(meal.id));
  // After a flight west, a date that was today may be tomorrow; the comment can still be edited.
  const keepsDate = before?.cookedOn === meal.cookedOn;
  const problems = {
    cookedOn: keepsDate ? null : cookedOnProblem(meal.cookedOn, dispatch(readToday())),
    comment: lengthProblem(meal.comment, TEXT_LIMITS.comment),
  };
  if (problems.cookedOn || problems.comment) return refused(problems);

  const fields = { ...meal, comment: meal.comment.trim() };
  if (meal.id) return dispatch(saveThenDispatch(historySlice.actions.entryEdited(fields)));
  const state = getState();
  const entry = newEntry(state, fields, services);
  const waiting = [...selectQueuedMeals(state, meal.recipeId), ...selectListedMeals(state)];
  const mealId = mealCookedBy(entry, waiting)?.id ?? null;
  return dispatch(saveThenDispatch(cooked([{ entry, mealId }])));
};

/** Records planned meals whose days have passed, each as cooked on its day. */
export const confirmCooked = (meals) => (dispatch, getState, services) => {
  const state = getState();
  const dishes = meals.map((meal) => {
    const fields = {
      ...selectMealChoice(state, meal),
      recipeId: meal.recipeId,
      recipeSnapshot: selectRecipeSnapshot(state, meal.recipeId),
      cookedOn: meal.day,
      comment: "",
    };
    return { entry: newEntry(state, fields, services), mealId: meal.id };
  });
  return dispatch(dispatchAndSave(cooked(dishes), { undoable: true }));
};

export const removeMeal = (id) => removeRecords("history", withId(id));
