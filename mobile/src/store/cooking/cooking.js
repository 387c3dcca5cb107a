import { toggled } from "@arrowroot/recipe-rules/collections";
import { createSelector } from "@reduxjs/toolkit";
import { dayOf } from "../../domain/calendar";
import { isAbandoned, longestFirst, newDish } from "../../domain/cooking/dishes";
import { selectRecipe } from "../catalog/catalog";
import { cooked, cookingStopped } from "../events";
import { selectChoice } from "../household/choices";
import { createRecordSlice, ofRecipe } from "../records/recordSlice";
import { dispatchAndSave, removeRecords } from "../records/saving";
import { selectUnits } from "../settings";
import { forgetOldTimers, selectTimers } from "./timers";

const changeDish = (changeOf) => (dishes, payload) =>
  dishes.map((dish) =>
    dish.recipeId === payload.recipeId ? { ...dish, ...changeOf(dish, payload) } : dish,
  );

// An entry for an earlier day is of an earlier meal.
const isRecordOf = (dish, { recipeId, cookedOn }) =>
  recipeId === dish.recipeId && cookedOn >= dayOf(new Date(dish.startedAt));

export const cookingSlice = createRecordSlice("cooking", {
  reducers: {
    dishStarted: (dishes, dish) => [...dishes, dish],
    stepReached: changeDish((dish, { step }) => ({ step })),
    tickToggled: changeDish(({ ticks }, { key }) => ({ ticks: toggled(ticks, key) })),
    // What was measured out for another size is not ready.
    dishAdjusted: changeDish((dish, { change }) => ({
      ...change,
      ...(change.servings && change.servings !== dish.servings && { ticks: [] }),
    })),
  },
  events: {
    [cooked]: (dishes, meals) =>
      dishes.filter((dish) => !meals.some(({ entry }) => isRecordOf(dish, entry))),
    [cookingStopped]: (dishes, { recipeId }) => dishes.filter((dish) => dish.recipeId !== recipeId),
  },
});

const { dishStarted, stepReached, tickToggled, dishAdjusted } = cookingSlice.actions;

export const selectDishes = createSelector([(state) => state.cooking], longestFirst);

export const selectDish = (state, recipeId) => state.cooking.find(ofRecipe(recipeId));

/**
 * Starts a recipe, unless it is already being cooked. What is not `picked` is as it is queued or
 * as the household likes it, and the units are those of the dishes that it joins.
 */
export const startDish =
  (recipeId, { units, ...picked } = {}) =>
  (dispatch, getState, { now }) => {
    const state = getState();
    const recipe = selectRecipe(state, recipeId);
    if (!recipe || selectDish(state, recipeId)) return undefined;
    const way = {
      ...selectChoice(state, recipe, picked),
      units: units ?? state.cooking.at(-1)?.units ?? selectUnits(state),
    };
    return dispatch(dispatchAndSave(dishStarted(newDish(recipe, way, now()))));
  };

export const goToStep = (recipeId, step) => dispatchAndSave(stepReached({ recipeId, step }));

export const toggleTick = (recipeId, key) => dispatchAndSave(tickToggled({ recipeId, key }));

/** `change` holds any of `servings`, `fat` and `units`. */
export const adjustDish = (recipeId, change) => dispatchAndSave(dishAdjusted({ recipeId, change }));

/** Its timers run on, since a dish is often marked cooked while it rests. */
export const finishDish = (recipeId) => removeRecords("cooking", ofRecipe(recipeId));

export const stopDish = (recipeId) =>
  dispatchAndSave(cookingStopped({ recipeId }), { undoable: true });

/** Forgets what has been left for a day beyond its time. A dish with a timer is still wanted. */
export const forgetOldCooking =
  () =>
  (dispatch, getState, { now }) => {
    dispatch(forgetOldTimers());
    const timers = selectTimers(getState());
    const isOld = (dish) =>
      isAbandoned(dish, now().getTime()) && !timers.some(ofRecipe(dish.recipeId));
    if (getState().cooking.some(isOld)) dispatch(removeRecords("cooking", isOld));
  };
