import { changedKinds, RECORD_KINDS, RECORD_LISTS } from "../domain/records";
import { relistedSince } from "../domain/shopping/listItems";
import { recordsRemoved, removalUndone } from "./events";

/** Writes whatever is not yet stored, and resolves to whether all of it now is. */
export const saveChanges =
  () =>
  (dispatch, getState, { keeper }) =>
    keeper.save();

/** Dispatches an event, and resolves to true once its effect is stored. */
export const commit =
  (event) =>
  (dispatch, getState, { keeper }) => {
    const before = getState();
    dispatch(event);
    const changed = changedKinds(before, getState());
    // An event that changes nothing may be repeating one that is not stored yet.
    return keeper.save(changed.length > 0 ? changed : RECORD_KINDS);
  };

const undoRemoval = (kind, recordsBefore, removed) => (dispatch, getState) => {
  const isRelisted = relistedSince(recordsBefore, getState()[kind]);
  const missed = removed.filter(({ record }) => !isRelisted(record));
  return dispatch(commit(removalUndone({ kind, removed: missed })));
};

/** Removes the records that match, and resolves to the thunk that undoes it, and `saved`. */
export const removeRecords = (kind, matches) => async (dispatch, getState) => {
  const records = getState()[kind];
  const removed = records
    .map((record, index) => ({ record, index }))
    .filter(({ record }) => matches(record));
  const keys = removed.map(({ record }) => record[RECORD_LISTS[kind].key]);
  const saved = await dispatch(commit(recordsRemoved({ kind, keys })));
  return { saved, undo: undoRemoval(kind, records, removed) };
};
