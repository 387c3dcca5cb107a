import { createSlice } from "@reduxjs/toolkit";
import { dataDeleted, storageLoaded } from "./events";

export const storageHealthSlice = createSlice({
  name: "storageHealth",
  initialState: {
    isLoaded: false,
    // By kind of record: "damaged", "newer" or "unreadable".
    troubles: {},
    // Null, or `{kind, cause}` with the cause "full" or "limit".
    saveFailure: null,
  },
  reducers: {
    troubleFound(health, { payload: { kind, trouble } }) {
      health.troubles[kind] = trouble;
    },
    troubleDismissed(health, { payload: kind }) {
      delete health.troubles[kind];
    },
    saveEnded(health, { payload: { failure } }) {
      health.saveFailure = failure;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (health) => {
        health.isLoaded = true;
      })
      .addCase(dataDeleted, (health) => {
        health.troubles = {};
      }),
});

export const { troubleFound, troubleDismissed, saveEnded } = storageHealthSlice.actions;

export const selectIsLoaded = (state) => state.storageHealth.isLoaded;
export const selectTroubles = (state) => state.storageHealth.troubles;
export const selectSaveFailure = (state) => state.storageHealth.saveFailure;
