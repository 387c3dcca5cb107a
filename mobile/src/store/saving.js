import { RECORD_LISTS } from "../domain/records";
import { recordsRemoved, removalUndone } from "./events";

/** Writes whatever is not yet stored, and resolves to whether all of it now is. */
export const saveChanges =
  () =>
  (dispatch, getState, { keeper }) =>
    keeper.save();

/** Dispatches an event, and resolves to true once its effect is stored. */
export const commit = (event) => (dispatch) => {
  dispatch(event);
  return dispatch(saveChanges());
};

/** Removes the records that match, and resolves to the thunk that undoes it, and `saved`. */
export const removeRecords = (kind, matches) => async (dispatch, getState) => {
  const records = getState()[kind];
  const removed = records
    .map((record, index) => ({ record, index }))
    .filter(({ record }) => matches(record));
  const keys = removed.map(({ record }) => record[RECORD_LISTS[kind].key]);
  const saved = await dispatch(commit(recordsRemoved({ kind, keys })));
  return { saved, undo: commit(removalUndone({ kind, removed })) };
};
