import { createSelector } from "@reduxjs/toolkit";
import {
  checkItems,
  checkShares,
  clearChecked,
  removeItems,
  uncheckItems,
} from "../../domain/shopping/checking";
import { groupList, progressOf, whatIsLeft } from "../../domain/shopping/groups";
import {
  dropMeals,
  followChoice,
  listedMealsIn,
  listMeals,
} from "../../domain/shopping/listedMeals";
import { itemsOf, itemsOfMeal } from "../../domain/shopping/listItems";
import { listStatusOf } from "../../domain/shopping/listStatus";
import { withCurrentNeeds } from "../../domain/shopping/needs";
import { countToBuy, inStock, isStaple } from "../../domain/shopping/pantry";
import { selectCatalog, selectRecipeSummary } from "../catalog/catalog";
import { cooked, entriesRemoved, itemEdited, itemTyped, mealsQueued } from "../events";
import { selectDiners } from "../household/household";
import { selectQueue } from "../plan/queue";
import { changeWhere, createRecordSlice, withId } from "../records/recordSlice";
import { selectAisleOrder, selectPantry, selectShoppingView } from "../settings";
import { selectToday } from "../today";

export const shoppingSlice = createRecordSlice("shopping", {
  reducers: {
    mealsListed: listMeals,
    itemsChecked: checkItems,
    itemsUnchecked: uncheckItems,
    itemsRemoved: removeItems,
    checkedCleared: clearChecked,
    sharesChecked: checkShares,
    ranOut: (list, refill) => [...list.filter(({ id }) => id !== refill.id), refill],
    staplesReviewed: (list) =>
      changeWhere(list, ({ recipeId, isReviewed }) => recipeId && !isReviewed, {
        isReviewed: true,
      }),
    correctionsRead: (list) =>
      changeWhere(list, ({ isCorrected }) => isCorrected, { isCorrected: false }),
  },
  events: {
    [itemTyped]: (list, item) => [...list, item],
    [itemEdited]: (list, change) => changeWhere(list, withId(change.id), change),
    [mealsQueued]: (list, additions) =>
      additions.reduce((result, { meal, mealIds }) => followChoice(result, mealIds, meal), list),
    [entriesRemoved]: dropMeals,
    [cooked]: (list, dishes) => dropMeals(list, { ids: dishes.map(({ mealId }) => mealId) }),
  },
});

export const { correctionsRead, staplesReviewed } = shoppingSlice.actions;

/** The stored list: listed meals and typed items. */
export const selectList = (state) => state.shopping;

const selectCurrentList = createSelector(
  [selectList, selectCatalog, selectDiners, selectToday, selectQueue],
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

const selectChecks = createSelector(
  [selectListItems],
  (items) => new Map(items.map(({ id, checked }) => [id, checked])),
);

/** As of now, though `items` may be a moment old. */
export const selectAreChecked = (state, items) =>
  items.every(({ id, checked }) => selectChecks(state).get(id) ?? checked);

/** The foods kept at home that have not run out. */
export const selectInStock = createSelector([selectPantry, selectList], inStock);

export const selectListLayout = createSelector(
  [selectShoppingView, selectInStock, selectAisleOrder, selectCatalog, selectQueue],
  (view, pantry, aisleOrder, catalog, queue) => ({ view, pantry, aisleOrder, catalog, queue }),
);

export const selectListGroups = createSelector([selectListItems, selectListLayout], groupList);

export const selectListProgress = createSelector([selectListGroups], progressOf);

export const selectCountToBuy = createSelector([selectListItems, selectInStock], countToBuy);

export const selectAislesLeft = createSelector(
  [selectListItems, selectListLayout],
  (items, layout) => whatIsLeft(groupList(items, { ...layout, view: "aisle" })),
);

/** By aisle, one row for each staple of the list, whether kept at home or not. */
export const selectStapleGroups = createSelector(
  [selectListItems, selectAisleOrder],
  (items, aisleOrder) =>
    groupList(items.filter(isStaple), {
      view: "aisle",
      pantry: [],
      aisleOrder,
      hasSunk: () => false,
    }),
);

/** How many staples are yet to be asked about. Checked ones count, lest a check move the list. */
export const selectStaplesToReview = createSelector(
  [selectListedMeals, selectPantry],
  (meals, pantry) =>
    countToBuy(itemsOf(meals.filter(({ isReviewed }) => !isReviewed)).filter(isStaple), pantry),
);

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
    pantry: selectInStock(state),
  });
