import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { NO_CATALOG, recipeIn, recipeSummaryIn } from "../domain/catalog/catalog";
import { catalogApplied, storageLoaded } from "./events";

export const catalogSlice = createSlice({
  name: "catalog",
  // `check` is idle, running or failed; `failure` is a key of FAILURE_CAUSES.
  initialState: { content: NO_CATALOG, check: "idle", failure: null },
  reducers: {
    checkStarted(state) {
      state.check = "running";
    },
    checkEnded(state, { payload: { failure } }) {
      state.check = failure ? "failed" : "idle";
      state.failure = failure;
    },
    failureDismissed(state) {
      state.check = "idle";
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(storageLoaded, catalogApplied), (state, { payload }) => {
      state.content = payload.catalog;
    }),
});

export const { checkStarted, checkEnded, failureDismissed } = catalogSlice.actions;

export const selectCatalog = (state) => state.catalog.content;
export const selectCheck = (state) => state.catalog.check;
export const selectFailure = (state) => state.catalog.failure;
export const selectRecipeSummary = (state, recipeId) =>
  recipeSummaryIn(selectCatalog(state), recipeId);
export const selectRecipe = (state, recipeId) => recipeIn(selectCatalog(state), recipeId);
