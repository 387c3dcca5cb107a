import { createSelector } from "@reduxjs/toolkit";
import { addEntry, consumeMeal, moveEntry, queueMeal, swapDays } from "../../domain/plan/changes";
import { inPlanOrder, mealsByRecipe, mealsOf } from "../../domain/plan/entries";
import { cooked, entriesRemoved, mealsQueued } from "../events";
import { changeWhere, createRecordSlice, withId } from "../records/recordSlice";

export const queueSlice = createRecordSlice("queue", {
  reducers: {
    entryAdded: addEntry,
    entryEdited: (queue, change) => changeWhere(queue, withId(change.id), change),
    entryMoved: moveEntry,
    daysSwapped: swapDays,
  },
  events: {
    [mealsQueued]: (queue, additions) =>
      additions.reduce((result, { meal }) => queueMeal(result, meal), queue),
    [entriesRemoved]: (queue, { ids }) => queue.filter(({ id }) => !ids.includes(id)),
    [cooked]: (queue, dishes) =>
      dishes.reduce(
        (result, { entry, mealId }) => consumeMeal(result, mealId, entry.createdAt),
        queue,
      ),
  },
  arrange: inPlanOrder,
});

export const { entryAdded, entryEdited, entryMoved, daysSwapped } = queueSlice.actions;

export const selectQueue = (state) => state.queue;

export const selectEntry = (state, id) => state.queue.find(withId(id));

/** A recipe's meals, earliest first. */
export const selectQueuedMeals = (state, recipeId) => mealsOf(state.queue, recipeId);

/** A queued recipe's earliest meal, which has its size and fat. */
export const selectQueueItem = (state, recipeId) => selectQueuedMeals(state, recipeId)[0];

export const selectQueuedIds = createSelector(
  [selectQueue],
  (queue) => new Set(mealsByRecipe(queue).keys()),
);
