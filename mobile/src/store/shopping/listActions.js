// What the cook does to the shopping list.
import { pick } from "@arrowroot/recipe-rules/collections";
import { OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { foodIn } from "../../domain/catalog/catalog";
import { snapshotOf } from "../../domain/records/recipeSnapshot";
import { itemNameProblem } from "../../domain/records/textLimits";
import { typedItem } from "../../domain/shopping/listedMeals";
import { keptAs } from "../../domain/shopping/pantry";
import { selectCatalog, selectRecipeSummary } from "../catalog/catalog";
import { itemEdited, itemTyped } from "../events";
import { selectQueue, selectQueueItem } from "../plan/queue";
import { ofRecipe, withId } from "../records/recordSlice";
import { dispatchAndSave, refused, removeRecords, saveThenDispatch } from "../records/saving";
import { selectPantry, selectUnits } from "../settings";
import { readToday } from "../today";
import { selectInStock, selectList, shoppingSlice } from "./shopping";

const events = shoppingSlice.actions;

/** The meal that Recipe Detail lists: the queued one, or one listed before. A new one has no id. */
export function selectMealToList(state, recipeId, choice) {
  const known = selectQueueItem(state, recipeId) ?? selectList(state).find(ofRecipe(recipeId));
  return { id: known?.id, recipeId, ...choice };
}

const withToday = (event, fields, options) => (dispatch) =>
  dispatch(dispatchAndSave(event({ ...fields, today: dispatch(readToday()) }), options));

/** Lists each `{id, recipeId, servings, fat}`. `buysAgain` forgets what was got before today. */
export const addToList =
  (wanted, { buysAgain = false } = {}) =>
  (dispatch, getState, { now, newId }) => {
    const summaryOf = ({ recipeId }) => selectRecipeSummary(getState(), recipeId);
    const meals = wanted.filter(summaryOf).map((meal) => ({
      ...pick(meal, ["recipeId", "servings", "fat"]),
      id: meal.id ?? newId(),
      recipeSnapshot: snapshotOf(summaryOf(meal)),
      addedAt: now().toISOString(),
    }));
    const queuedIds = selectQueue(getState()).map(({ id }) => id);
    return dispatch(
      withToday(events.mealsListed, { meals, queuedIds, buysAgain }, { undoable: true }),
    );
  };

const saveTypedItem = (name, event) => async (dispatch) => {
  const problem = itemNameProblem(name);
  return problem ? refused({ name: problem }) : dispatch(saveThenDispatch(event));
};

export const addTypedItem =
  ({ name, aisle }) =>
  (dispatch, getState, { now, newId }) => {
    const item = typedItem({ id: newId(), name, aisle, addedAt: now().toISOString() });
    return dispatch(saveTypedItem(name, itemTyped(item)));
  };

export const editTypedItem = (id, { name, aisle }) =>
  saveTypedItem(name, itemEdited({ id, name, aisle }));

/** Puts the first of these foods that is kept at home on the list, once however often it is asked. */
export const refill =
  (foods) =>
  (dispatch, getState, { now }) => {
    const kept =
      foods.map((food) => keptAs(food, selectPantry(getState()))).find(Boolean) ?? foods[0];
    const { foodId } = kept;
    const { name, plural, aisle = OTHER_AISLE } = foodIn(selectCatalog(getState()), foodId) ?? kept;
    const fields = { id: `refill/${foodId}`, name: plural ?? name, aisle };
    const item = { ...typedItem({ ...fields, addedAt: now().toISOString() }), foodId };
    return dispatch(dispatchAndSave(events.ranOut(item), { undoable: true }));
  };

export const checkItems = (ids, checked) => (dispatch, getState) => {
  const event = checked ? events.itemsChecked : events.itemsUnchecked;
  return dispatch(withToday(event, { ids, units: selectUnits(getState()) }));
};

export const checkShares = (shares) =>
  withToday(events.sharesChecked, { shares }, { undoable: true });

export const removeItems = (ids) => withToday(events.itemsRemoved, { ids }, { undoable: true });

export const clearChecked = () => (dispatch, getState) =>
  dispatch(
    withToday(events.checkedCleared, { pantry: selectInStock(getState()) }, { undoable: true }),
  );

/** These two forget what was got. */
export const unlistMeal = (mealId) => removeRecords("shopping", withId(mealId));
export const clearList = () => removeRecords("shopping", () => true);
