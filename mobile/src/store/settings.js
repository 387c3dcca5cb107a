import { foldText } from "@arrowroot/recipe-rules/foldText";
import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { seasonOn } from "../domain/calendar";
import { toggled, unique } from "../domain/collections";
import { DEFAULT_SETTINGS } from "../domain/records";
import { catalogApplied } from "./catalog";
import { recordsReplaced, storageLoaded } from "./events";
import { commit } from "./saving";
import { selectToday } from "./today";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }) {
      Object.assign(settings, payload);
    },
    dietChanged(settings, { payload }) {
      Object.assign(settings.diet, payload);
    },
    // Only adds, so that it cannot take away a restriction chosen since.
    dietRestored({ diet }, { payload: earlier }) {
      diet.freeOf = unique([...earlier.freeOf, ...diet.freeOf]);
      diet.avoid = unique([...earlier.avoid, ...diet.avoid]);
      diet.includeSwaps ||= earlier.includeSwaps;
    },
    pantryToggled(settings, { payload: name }) {
      const kept = settings.pantry.find((each) => foldText(each) === foldText(name));
      settings.pantry = toggled(settings.pantry, kept ?? name);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        isAnyOf(storageLoaded, recordsReplaced),
        (settings, { payload }) => payload.records.settings ?? settings,
      )
      .addMatcher(isAnyOf(storageLoaded, catalogApplied), (settings, { payload }) => {
        settings.catalogVersion = payload.catalog?.meta.version ?? 0;
      }),
});

export const { settingsChanged, dietChanged, dietRestored, pantryToggled } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectUnits = (state) => state.settings.units;
export const selectAppearance = (state) => state.settings.appearance;
export const selectDiet = (state) => state.settings.diet;
export const selectPantry = (state) => state.settings.pantry;
export const selectAisleOrder = (state) => state.settings.aisleOrder;
export const selectShoppingView = (state) => state.settings.shoppingView;
export const selectSeason = createSelector(
  [selectToday, (state) => state.settings.hemisphere],
  seasonOn,
);

/** Takes something out of the diet. Resolves to `{saved, undo}`. */
export const loosenDiet = (change) => async (dispatch, getState) => {
  const undo = commit(dietRestored(selectDiet(getState())));
  return { saved: await dispatch(commit(dietChanged(change))), undo };
};

export const stopKeepingAtHome = (name) => async (dispatch) => {
  const toggle = commit(pantryToggled(name));
  return { saved: await dispatch(toggle), undo: toggle };
};
