// The two ways to change a record. Every thunk that changes one resolves to a SaveResult.
import { pick } from "@arrowroot/recipe-rules/collections";
import { changedKinds, KINDS } from "../../domain/records/recordKinds";
import { changeUndone, recordsRemoved } from "../events";

/**
 * @typedef {object} SaveResult
 * @property {"saved" | "unsaved" | "refused"} status "unsaved": the change shows, under a banner
 * with Retry. "refused": nothing has changed.
 * @property {Record<string, ?string>} problems Why it was refused: by field, or under `storage`.
 * @property {?Function} undo The thunk that takes the change back, where that is on offer.
 */

export const SAVED = { status: "saved", problems: {}, undo: null };

export const refused = (problems) => ({ ...SAVED, status: "refused", problems });

/** Writes whatever is not yet stored. */
export const saveChanges =
  () =>
  async (dispatch, getState, { persistor }) =>
    (await persistor.save()) ? { ...SAVED, status: "unsaved" } : SAVED;

/** For a tap: the event shows at once, and is kept if there is no room to store it. */
export const dispatchAndSave =
  (event, { undoable = false } = {}) =>
  async (dispatch, getState, { persistor }) => {
    const before = getState();
    dispatch(event);
    const kinds = changedKinds(before, getState());
    const undone = changeUndone({ before: pick(before, kinds), after: pick(getState(), kinds) });

    const failure = await persistor.save();
    // No Retry could store a value that is past its limit.
    if (failure?.reason === "limit") {
      dispatch(undone);
      return refused({ storage: failure.message });
    }
    const undo = undoable && kinds.length > 0 ? dispatchAndSave(undone) : null;
    return { ...SAVED, status: failure ? "unsaved" : "saved", undo };
  };

/**
 * For a form, which still holds what was typed, and for a change that must be all or nothing: the
 * event happens only once its effect is stored.
 */
export const saveThenDispatch =
  (event, options) =>
  async (dispatch, getState, { persistor }) => {
    const failure = await persistor.saveThenDispatch(event, options);
    return failure ? refused({ storage: failure.message }) : SAVED;
  };

export const removeRecords = (kind, matches) => (dispatch, getState) => {
  const records = getState()[kind];
  const keys = records.filter(matches).map((record) => record[KINDS[kind].key]);
  return dispatch(dispatchAndSave(recordsRemoved({ kind, keys }), { undoable: true }));
};

/** Runs `thunk`. Its undo then also takes back the change before it, if that had an `earlierUndo`. */
export const withEarlierUndo = (thunk, earlierUndo) => async (dispatch) => {
  const result = await dispatch(thunk);
  async function undoBoth() {
    if (result.undo) await dispatch(result.undo);
    return dispatch(earlierUndo);
  }
  return earlierUndo ? { ...result, undo: undoBoth } : result;
};
