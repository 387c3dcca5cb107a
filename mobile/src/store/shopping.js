import { createSelector } from "@reduxjs/toolkit";
import { checkItems, clearChecked, removeItems, uncheckItems } from "../domain/shopping/checking";
import { groupList, progressOf } from "../domain/shopping/groups";
import { dropMeals, followChoice, listedMealsIn, listMeals } from "../domain/shopping/listedMeals";
import { itemsOf, itemsOfMeal } from "../domain/shopping/listItems";
import { listStatusOf } from "../domain/shopping/listStatus";
import { withCurrentNeeds } from "../domain/shopping/needs";
import { countToBuy } from "../domain/shopping/pantry";
import { selectCatalog, selectRecipeSummary } from "./catalog";
import { cooked, entriesRemoved, mealsQueued } from "./events";
import { selectDiners } from "./household";
import { selectQueue } from "./queue";
import { changeWhere, createRecordSlice, withId } from "./recordSlice";
import { selectAisleOrder, selectPantry, selectShoppingView } from "./settings";
import { selectToday } from "./today";

export const shoppingSlice = createRecordSlice("shopping", {
  reducers: {
    mealsListed: listMeals,
    itemsChecked: checkItems,
    itemsUnchecked: uncheckItems,
    itemsRemoved: removeItems,
    checkedCleared: clearChecked,
    itemTyped: (list, item) => [...list, item],
    itemEdited: (list, change) => changeWhere(list, withId(change.id), change),
    correctionsRead: (list) =>
      changeWhere(list, ({ isCorrected }) => isCorrected, { isCorrected: false }),
  },
  events: {
    [mealsQueued]: (list, additions) =>
      additions.reduce((result, { meal, mealIds }) => followChoice(result, mealIds, meal), list),
    [entriesRemoved]: dropMeals,
    [cooked]: (list, dishes) => dropMeals(list, { ids: dishes.map(({ mealId }) => mealId) }),
  },
});

export const { correctionsRead } = shoppingSlice.actions;

/** The stored list: listed meals and typed items. */
export const selectList = (state) => state.shopping;

const selectCurrentList = createSelector(
  [selectList, selectCatalog, selectDiners, selectToday],
  withCurrentNeeds,
);

/** Runs after the slices on every event, so that nothing can leave the list behind its recipes. */
export function withCurrentList(state) {
  const shopping = selectCurrentList(state);
  return shopping === state.shopping ? state : { ...state, shopping };
}

export const selectListedMeals = createSelector([selectList], listedMealsIn);

/** A meal whose rows have all been cleared is stored only so that they stay got. */
export const selectMealsInView = createSelector([selectListedMeals], (meals) =>
  meals.filter((meal) => itemsOfMeal(meal).length > 0),
);

export const selectListItems = createSelector([selectList], itemsOf);

export const selectListLayout = createSelector(
  [selectShoppingView, selectPantry, selectAisleOrder, selectCatalog, selectQueue],
  (view, pantry, aisleOrder, catalog, queue) => ({ view, pantry, aisleOrder, catalog, queue }),
);

export const selectListGroups = createSelector([selectListItems, selectListLayout], groupList);

export const selectListProgress = createSelector([selectListGroups], progressOf);

export const selectCountToBuy = createSelector([selectListItems, selectPantry], countToBuy);

const selectListedById = createSelector(
  [selectListedMeals],
  (meals) => new Map(meals.map((meal) => [meal.id, meal])),
);

export const selectListedMeal = (state, mealId) => selectListedById(state).get(mealId);

/** How far a queued meal's shopping has come. Compare it with shallowEqual. */
export const selectListStatus = (state, meal) =>
  listStatusOf(meal, selectListedMeal(state, meal.id), {
    summary: selectRecipeSummary(state, meal.recipeId),
    diners: selectDiners(state),
    pantry: selectPantry(state),
  });
