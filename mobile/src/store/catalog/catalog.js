import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { NO_CATALOG, recipeIn, recipeSummaryIn } from "../../domain/catalog/catalog";
import { catalogApplied, storageLoaded } from "../events";

// What outlasts a restart is among the settings: `lastCheckedAt` and `failedCheck`.
const initialState = {
  content: NO_CATALOG,
  // "idle", "running" or "failed"
  check: "idle",
  // Why the check runs. "needed": the cook waits for it. "due": a day has passed. "refetch": only
  // for the fields that an earlier release did not store.
  reason: null,
  // `{done, total}` recipes, while a catalog arrives.
  progress: null,
  hasReachedHost: false,
  // "none", "shown" or "dismissed"
  banner: "none",
};

export const catalogSlice = createSlice({
  name: "catalog",
  initialState,
  reducers: {
    checkWanted(state, { payload: reason }) {
      state.check = "running";
      state.reason = reason;
      if (reason === "needed") state.banner = "none";
    },
    recipesArrived(state, { payload: progress }) {
      state.progress = progress;
    },
    checkEnded(state, { payload: { outcome, hasReachedHost = false } }) {
      state.check = outcome === "failed" ? "failed" : "idle";
      state.progress = null;
      state.hasReachedHost ||= hasReachedHost;
      // Until the host is reached, each return to the app tries again. One dismissal covers them all.
      if (hasReachedHost) state.banner = "none";
      if (outcome === "failed" && state.banner === "none" && state.reason !== "refetch") {
        state.banner = "shown";
      }
    },
    failureDismissed(state) {
      state.banner = "dismissed";
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(storageLoaded, catalogApplied), (state, { payload }) => {
      state.content = payload.catalog;
    }),
});

export const { checkWanted, recipesArrived, checkEnded, failureDismissed } = catalogSlice.actions;

export const selectCatalog = (state) => state.catalog.content;
export const selectRecipeSummary = (state, recipeId) =>
  recipeSummaryIn(selectCatalog(state), recipeId);
export const selectRecipe = (state, recipeId) => recipeIn(selectCatalog(state), recipeId);

export const selectCheck = (state) => state.catalog.check;
export const selectCheckReason = (state) => state.catalog.reason;
export const selectProgress = (state) => state.catalog.progress;
export const selectHasReachedHost = (state) => state.catalog.hasReachedHost;

/** Why the last check failed, as a key of FAILURE_CAUSES, or null if it did not. */
export const selectFailure = (state) => state.settings.failedCheck?.cause ?? null;

export const selectHasUpdateBanner = (state) =>
  state.catalog.banner === "shown" &&
  selectFailure(state) !== null &&
  !selectCatalog(state).isMissing;
