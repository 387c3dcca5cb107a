// What the screens derive from the queue.
import { createSelector } from "@reduxjs/toolkit";
import { recipeSummaryIn } from "../../domain/catalog/catalog";
import { entriesOn, isMeal, isPast } from "../../domain/plan/entries";
import { cookingsIn } from "../../domain/plan/leftovers";
import { forDinner } from "../../domain/plan/mealtimes";
import { outlineOf } from "../../domain/plan/outline";
import { selectCatalog } from "../catalog/catalog";
import { selectDiets, selectHousehold } from "../household/household";
import { selectFavoriteIds } from "../records/favorites";
import { selectHistoryByRecipe } from "../records/history";
import { selectNeverSuggest, selectSeason, selectUnits } from "../settings";
import { selectToday } from "../today";
import { selectQueue } from "./queue";

const selectStoredHistory = (state) => state.history;

/** All but the leftovers and typed lines of days gone by. */
export const selectShownEntries = createSelector([selectQueue, selectToday], (queue, today) =>
  queue.filter((entry) => isMeal(entry) || !isPast(entry, today)),
);

export const selectOutline = createSelector([selectQueue, selectToday, selectCatalog], outlineOf);

/** The meals whose days passed with no word on whether they were cooked. */
export const selectOverdueMeals = createSelector([selectQueue, selectToday], (queue, today) =>
  queue.filter((entry) => isMeal(entry) && isPast(entry, today)),
);

/** The meals whose recipes the catalog has, which alone can be listed or cooked from. */
export const selectAvailableMeals = createSelector([selectQueue, selectCatalog], (queue, catalog) =>
  queue.filter((entry) => isMeal(entry) && recipeSummaryIn(catalog, entry.recipeId)),
);

export const selectTodaysMeals = createSelector([selectAvailableMeals, selectToday], entriesOn);

export const selectTodaysDinner = createSelector([selectTodaysMeals, selectCatalog], forDinner);

export const selectCookings = createSelector(
  [selectQueue, selectStoredHistory, selectToday],
  cookingsIn,
);

/** The queue, and what has been cooked today: a day does not turn empty once dinner is made. */
export const selectCalendar = createSelector(
  [selectQueue, selectCookings, selectToday],
  (queue, cookings, today) => [...queue, ...cookings.filter(({ cookedOn }) => cookedOn === today)],
);

const selectLastCooked = createSelector(
  [selectHistoryByRecipe],
  (history) => new Map([...history].map(([recipeId, [latest]]) => [recipeId, latest.cookedOn])),
);

const PLANNER = {
  catalog: selectCatalog,
  queue: selectQueue,
  diets: selectDiets,
  servings: (state) => selectHousehold(state).servings,
  weeknightMinutes: (state) => selectHousehold(state).weeknightMinutes,
  hasChildren: (state) => selectHousehold(state).hasChildren,
  units: selectUnits,
  today: selectToday,
  season: selectSeason,
  lastCooked: selectLastCooked,
  favoriteIds: selectFavoriteIds,
  neverSuggest: selectNeverSuggest,
};

export const selectPlanner = createSelector(Object.values(PLANNER), (...values) =>
  Object.fromEntries(Object.keys(PLANNER).map((field, index) => [field, values[index]])),
);
