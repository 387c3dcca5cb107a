import { createSelector } from "@reduxjs/toolkit";
import { addRecipes, isEarlierCheck } from "../domain/shopping/addRecipes";
import { countToBuy, doneWithIn, groupList, progressOf } from "../domain/shopping/groups";
import { freeTextItem } from "../domain/shopping/listItems";
import { selectCatalog, selectRecipe } from "./catalog";
import { changeWhere, createRecordList } from "./recordList";
import { commit, removeRecords } from "./saving";
import { selectAisleOrder, selectPantry, selectShoppingView } from "./settings";
import { readToday } from "./today";

const withIdIn = (ids) => (item) => ids.includes(item.id);

export const shoppingSlice = createRecordList("shopping", {
  recipesListed: (_, { items }) => items,
  listingUndone: (items, { recipeIds, before }) => {
    const wasListed = ({ recipeId }) => recipeIds.includes(recipeId);
    return [...before.filter(wasListed), ...items.filter((item) => !wasListed(item))];
  },
  itemTyped: (items, item) => [...items, item],
  itemsEdited: (items, { ids, change }) => changeWhere(items, withIdIn(ids), change),
});

const { recipesListed, listingUndone, itemTyped, itemsEdited } = shoppingSlice.actions;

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

/** Lists each `{recipeId, choice}`. Resolves to `{saved, tally, undo}`. */
export const addToList =
  (wanted, { buyAgain = true } = {}) =>
  async (dispatch, getState, { now, newId }) => {
    const additions = wanted
      .map(({ recipeId, choice }) => ({ recipe: selectRecipe(getState(), recipeId), choice }))
      .filter(({ recipe }) => recipe);
    const context = { buyAgain, today: dispatch(readToday()), addedAt: now().toISOString(), newId };
    const before = selectListItems(getState());
    const { items, tally } = addRecipes(before, additions, context);
    const undo = commit(
      listingUndone({ recipeIds: wanted.map(({ recipeId }) => recipeId), before }),
    );
    return { saved: await dispatch(commit(recipesListed({ items }))), tally, undo };
  };

export const addFreeTextItem =
  ({ name, aisle }) =>
  (dispatch, getState, { now, newId }) => {
    const item = freeTextItem({ id: newId(), name, aisle, addedAt: now().toISOString() });
    return dispatch(commit(itemTyped(item)));
  };

export const editFreeTextItem = (id, { name, aisle }) =>
  commit(itemsEdited({ ids: [id], change: { name, aisle } }));

export const checkItems = (ids, checked) => (dispatch) => {
  const change = { checked, checkedOn: checked ? dispatch(readToday()) : null };
  return dispatch(commit(itemsEdited({ ids, change })));
};

export const removeListItems = (matches) => removeRecords("shopping", matches);

export const clearChecked = () => (dispatch, getState) =>
  dispatch(removeListItems(doneWithIn(selectListItems(getState()), selectPantry(getState()))));
