import { createSlice } from "@reduxjs/toolkit";
import { listingIn, recipeIn } from "../domain/catalog";
import { storageLoaded } from "./events";

export const catalogSlice = createSlice({
  name: "catalog",
  // `check` is idle, running or failed; `failure` is a key of FAILURE_CAUSES.
  initialState: { content: null, check: "idle", failure: null },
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
    catalogApplied(state, { payload }) {
      state.content = payload.catalog;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storageLoaded, (state, { payload }) => {
      state.content = payload.catalog;
    }),
});

export const { checkStarted, checkEnded, failureDismissed, catalogApplied } = catalogSlice.actions;

export const selectCatalog = (state) => state.catalog.content;
export const selectCheck = (state) => state.catalog.check;
export const selectFailure = (state) => state.catalog.failure;
export const selectListing = (state, recipeId) => listingIn(selectCatalog(state), recipeId);
export const selectRecipe = (state, recipeId) => recipeIn(selectCatalog(state), recipeId);
