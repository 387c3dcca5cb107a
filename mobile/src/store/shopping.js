import { createSelector } from "@reduxjs/toolkit";
import { itemNameProblem } from "../domain/records/textLimits";
import { addRecipes, isEarlierCheck } from "../domain/shopping/addRecipes";
import { countToBuy, doneWithIn, groupList, progressOf } from "../domain/shopping/groups";
import { freeTextItem } from "../domain/shopping/listItems";
import { selectCatalog, selectRecipe } from "./catalog";
import { changeWhere, createRecordSlice } from "./recordSlice";
import { dispatchAndSave, refused, removeRecords, saveThenDispatch } from "./saving";
import { selectAisleOrder, selectPantry, selectShoppingView } from "./settings";
import { readToday } from "./today";

const withIdIn = (ids) => (item) => ids.includes(item.id);

export const shoppingSlice = createRecordSlice("shopping", {
  reducers: {
    recipesListed: addRecipes,
    itemTyped: (items, item) => [...items, item],
    itemsEdited: (items, { ids, change }) => changeWhere(items, withIdIn(ids), change),
  },
});

const { recipesListed, itemTyped, itemsEdited } = shoppingSlice.actions;

export const selectListItems = (state) => state.shopping;

export const selectListLayout = createSelector(
  [selectShoppingView, selectPantry, selectAisleOrder, selectCatalog],
  (view, pantry, aisleOrder, catalog) => ({ view, pantry, aisleOrder, catalog }),
);

export const selectListGroups = createSelector([selectListItems, selectListLayout], groupList);

export const selectListProgress = createSelector([selectListGroups], progressOf);

export const selectCountToBuy = createSelector([selectListItems, selectPantry], countToBuy);

/** A Map from recipe id to one of its items, which says at what size it is on the list. */
export const selectListedRecipes = createSelector(
  [selectListItems],
  (items) => new Map(items.map((item) => [item.recipeId, item])),
);

export const hasEarlierChecks = (recipeIds) => (dispatch, getState) => {
  const today = dispatch(readToday());
  return selectListItems(getState()).some(
    (item) => isEarlierCheck(item, today) && recipeIds.includes(item.recipeId),
  );
};

/** Lists each `{recipeId, choice}`. */
export const addToList =
  (wanted, { buyAgain = true } = {}) =>
  (dispatch, getState, { now, newId }) => {
    const additions = wanted
      .map(({ recipeId, choice }) => ({
        id: newId(),
        recipe: selectRecipe(getState(), recipeId),
        choice,
      }))
      .filter(({ recipe }) => recipe);
    const when = { today: dispatch(readToday()), addedAt: now().toISOString() };
    const event = recipesListed({ additions, buyAgain, ...when });
    return dispatch(dispatchAndSave(event, { undoable: true }));
  };

const saveTypedItem = (name, event) => async (dispatch) => {
  const problem = itemNameProblem(name);
  return problem ? refused({ name: problem }) : dispatch(saveThenDispatch(event));
};

export const addFreeTextItem =
  ({ name, aisle }) =>
  (dispatch, getState, { now, newId }) => {
    const item = freeTextItem({ id: newId(), name, aisle, addedAt: now().toISOString() });
    return dispatch(saveTypedItem(name, itemTyped(item)));
  };

export const editFreeTextItem = (id, { name, aisle }) =>
  saveTypedItem(name, itemsEdited({ ids: [id], change: { name, aisle } }));

export const checkItems = (ids, checked) => (dispatch) => {
  const change = { checked, checkedOn: checked ? dispatch(readToday()) : null };
  return dispatch(dispatchAndSave(itemsEdited({ ids, change })));
};

export const removeListItems = (matches) => removeRecords("shopping", matches);

export const clearChecked = () => (dispatch, getState) =>
  dispatch(removeListItems(doneWithIn(selectListItems(getState()), selectPantry(getState()))));
