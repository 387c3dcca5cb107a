// What is done to all of the user's records at once. Each is one transaction.
import { pick } from "@arrowroot/recipe-rules/collections";
import { compress, decompress } from "@arrowroot/recipe-rules/compression";
import { fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { backupFile, backupOf, readBackup } from "../../domain/records/backup";
import { DEVICE_SETTINGS } from "../../domain/records/kinds/settings";
import { LIST_KINDS, RECORD_KINDS } from "../../domain/records/recordKinds";
import { SaveFailure } from "../../domain/records/saveFailure";
import { selectCatalog } from "../catalog/catalog";
import { dataDeleted, recordsReplaced } from "../events";
import { selectSettings } from "../settings";
import { refused, saveThenDispatch } from "./saving";

// A compressed backup of what the last restore replaced.
const REPLACED_KEY = "arrowroot.replaced";

export const selectHasRecords = (state) => LIST_KINDS.some((kind) => state[kind].length > 0);

export const createBackup =
  () =>
  (dispatch, getState, { now }) =>
    backupFile(getState(), now());

/** `replacedText` gives what to keep for an undo, which is on offer while there is a `restoredAt`. */
const replaceRecords =
  (records, { restoredAt, replacedText }) =>
  (dispatch, getState) => {
    const ofDevice = pick(selectSettings(getState()), DEVICE_SETTINGS);
    const settings = { ...records.settings, ...ofDevice, restoredAt };
    const catalog = selectCatalog(getState());
    const event = recordsReplaced({ records: { ...records, settings }, catalog });
    const otherChanges = () => ({ [REPLACED_KEY]: replacedText() });
    return dispatch(saveThenDispatch(event, { kinds: RECORD_KINDS, otherChanges }));
  };

/** What the last restore replaced, as `{records, createdAt}`, or null if there is nothing to undo. */
export const readReplacedRecords =
  () =>
  async (dispatch, getState, { storage, reportError }) => {
    const text = await storage.read(REPLACED_KEY).catch(reportError);
    const backup = text && readBackup(decompress(text));
    return backup?.records ? backup : null;
  };

export const undoRestore = () => async (dispatch) => {
  const replaced = await dispatch(readReplacedRecords());
  if (!replaced) return refused({ storage: "There is no restore to undo." });
  return dispatch(replaceRecords(replaced.records, { restoredAt: null, replacedText: () => null }));
};

export const restoreBackup =
  (records) =>
  async (dispatch, getState, { now }) => {
    function replacedText() {
      const text = compress(backupOf(getState(), now()));
      if (!fitsInStorage(text)) throw new SaveFailure("full");
      return text;
    }
    const result = await dispatch(
      replaceRecords(records, { restoredAt: now().toISOString(), replacedText }),
    );
    return result.status === "saved" ? { ...result, undo: undoRestore() } : result;
  };

/** Also removes what could not be read, what a restore replaced, and files left from sharing. */
export const deleteMyData =
  () =>
  async (dispatch, getState, { deleteCachedFiles, reportError }) => {
    const otherChanges = () => ({ [REPLACED_KEY]: null });
    const result = await dispatch(
      saveThenDispatch(dataDeleted(), {
        kinds: RECORD_KINDS,
        purgedKinds: LIST_KINDS,
        otherChanges,
      }),
    );
    if (result.status === "saved") await deleteCachedFiles().catch(reportError);
    return result;
  };
