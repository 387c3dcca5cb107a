import { createSlice } from "@reduxjs/toolkit";
import { LIST_KINDS } from "../../domain/records/recordKinds";
import { dataDeleted, storageLoaded } from "../events";

export const storageHealthSlice = createSlice({
  name: "storageHealth",
  initialState: {
    isLoaded: false,
    // By kind of record: "damaged", "newer" or "unreadable".
    readErrors: {},
    // By kind of record: whether damaged values of it are kept for export.
    setAside: {},
    // Why some changes are not stored, in words.
    saveProblem: null,
  },
  reducers: {
    kindsRead(health, { payload: kinds }) {
      for (const { kind, readError, hasSetAside } of kinds) {
        if (readError) health.readErrors[kind] = readError;
        else delete health.readErrors[kind];
        health.setAside[kind] = hasSetAside;
      }
    },
    readErrorDismissed(health, { payload: kind }) {
      delete health.readErrors[kind];
    },
    saveEnded(health, { payload: { problem } }) {
      health.saveProblem = problem;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (health) => {
        health.isLoaded = true;
      })
      .addCase(dataDeleted, ({ readErrors, setAside }) => {
        for (const kind of LIST_KINDS) {
          delete readErrors[kind];
          delete setAside[kind];
        }
      }),
});

export const { kindsRead, saveEnded } = storageHealthSlice.actions;

export const selectIsLoaded = (state) => state.storageHealth.isLoaded;
export const selectReadErrors = (state) => state.storageHealth.readErrors;
export const selectSaveProblem = (state) => state.storageHealth.saveProblem;
export const selectHasSetAside = (state) =>
  Object.values(state.storageHealth.setAside).includes(true);

export const dismissReadError =
  (kind) =>
  (dispatch, getState, { persistor, reportError }) => {
    dispatch(storageHealthSlice.actions.readErrorDismissed(kind));
    return persistor.dismissNotice(kind).catch(reportError);
  };

/** A file, `{name, text}`, of every damaged value that was set aside. */
export const exportSetAside =
  () =>
  async (dispatch, getState, { persistor }) => {
    const kinds = Object.keys(getState().storageHealth.setAside);
    const texts = await Promise.all(kinds.map(persistor.readSetAside));
    return { name: "arrowroot-damaged-records.txt", text: texts.flat().join("\n\n") };
  };
