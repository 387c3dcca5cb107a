import { toggled } from "@arrowroot/recipe-rules/collections";
import { createSelector, createSlice, isAnyOf, original } from "@reduxjs/toolkit";
import { seasonOn } from "../domain/calendar";
import { KINDS } from "../domain/records/recordKinds";
import { withFoodsKept } from "../domain/shopping/pantry";
import { withItemRemembered } from "../domain/shopping/typedItems";
import {
  catalogApplied,
  changeUndone,
  dataDeleted,
  itemEdited,
  itemTyped,
  recordsReplaced,
  storageLoaded,
} from "./events";
import { householdReducers } from "./household/householdReducers";
import { undoIn } from "./records/recordSlice";
import { dispatchAndSave } from "./records/saving";
import { selectToday } from "./today";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: KINDS.settings.empty,
  reducers: {
    settingsChanged(settings, { payload }) {
      Object.assign(settings, payload);
    },
    ...householdReducers,
    neverSuggestToggled(settings, { payload: recipeId }) {
      settings.neverSuggest = toggled(settings.neverSuggest, recipeId);
    },
    foodsKept(settings, { payload }) {
      settings.pantry = withFoodsKept(original(settings).pantry, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeUndone, (settings, { payload }) =>
        undoIn("settings", original(settings), payload),
      )
      .addCase(dataDeleted, (settings) => {
        settings.restoredAt = null;
        settings.typedBefore = [];
      })
      .addMatcher(isAnyOf(itemTyped, itemEdited), (settings, { payload }) => {
        settings.typedBefore = withItemRemembered(original(settings).typedBefore, payload);
      })
      .addMatcher(
        isAnyOf(storageLoaded, recordsReplaced),
        (settings, { payload }) => payload.records.settings ?? settings,
      )
      .addMatcher(isAnyOf(storageLoaded, catalogApplied), (settings, { payload }) => {
        settings.catalogVersion = payload.catalog.meta.version;
      }),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectUnits = (state) => state.settings.units;
export const selectAppearance = (state) => state.settings.appearance;
export const selectPantry = (state) => state.settings.pantry;
export const selectTypedBefore = (state) => state.settings.typedBefore;
export const selectNeverSuggest = (state) => state.settings.neverSuggest;
export const selectAisleOrder = (state) => state.settings.aisleOrder;
export const selectShoppingView = (state) => state.settings.shoppingView;
export const selectSeason = createSelector(
  [selectToday, (state) => state.settings.hemisphere],
  seasonOn,
);

export const keepAtHome = (foods, isKept = true) =>
  dispatchAndSave(settingsSlice.actions.foodsKept({ foods, isKept }), { undoable: true });

export const toggleNeverSuggest = (recipeId) =>
  dispatchAndSave(settingsSlice.actions.neverSuggestToggled(recipeId), { undoable: true });
