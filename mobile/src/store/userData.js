// What is done to all of the user's records at once.
import { writeBackup } from "../domain/backup";
import { RECORD_LISTS } from "../domain/records";
import { dataDeleted, recordsReplaced } from "./events";
import { commit } from "./saving";
import { selectSettings } from "./settings";

export const createBackup =
  () =>
  (dispatch, getState, { now }) =>
    writeBackup(getState(), now());

export const restoreBackup = (records) => (dispatch, getState) => {
  // These two describe this device's catalog, not the household.
  const { catalogVersion, lastCheckedAt } = selectSettings(getState());
  const settings = { ...records.settings, catalogVersion, lastCheckedAt };
  return dispatch(commit(recordsReplaced({ records: { ...records, settings } })));
};

/** A file, `{name, text}`, of the damaged values that were set aside for one kind of record. */
export const exportSetAside =
  (kind) =>
  async (dispatch, getState, { keeper }) => ({
    name: `arrowroot-${kind}-set-aside.txt`,
    text: (await keeper.readSetAside(kind)).join("\n\n"),
  });

/** Resolves to whether it is all gone from storage, set-aside values included. */
export const deleteMyData =
  () =>
  (dispatch, getState, { keeper }) => {
    keeper.discardUnreadOnSave(Object.keys(RECORD_LISTS));
    return dispatch(commit(dataDeleted()));
  };
