import { pick } from "@arrowroot/recipe-rules/collections";
import { createJobQueue } from "../../domain/jobQueue";
import { changedKinds, mergeRecords, RECORD_KINDS } from "../../domain/records/recordKinds";
import { SaveFailure } from "../../domain/records/saveFailure";
import { recordsReplaced } from "../events";
import { kindsRead, saveEnded, selectIsLoaded, selectSaveProblem } from "../records/storageHealth";
import { createRecordStorage } from "./recordStorage";

const joined = (parts, field) => Object.assign({}, ...parts.map((part) => part[field]));

/** Loads the user's records, then keeps them the same in the store and in storage. */
export function createPersistor({ dispatch, getState, subscribe }, reducer, services) {
  const { storage, reportError } = services;
  const enqueue = createJobQueue();
  const stored = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, createRecordStorage(kind, services)]),
  );
  const unsavedKinds = () => RECORD_KINDS.filter((kind) => getState()[kind] !== stored[kind].value);

  async function read(kinds, keys) {
    await Promise.all(kinds.map((kind) => stored[kind].read(keys)));
    dispatch(kindsRead(kinds.map((kind) => ({ kind, ...stored[kind].health() }))));
  }

  async function mergeOtherTabs(kinds) {
    const keys = await storage.keys();
    for (const kind of kinds) {
      const base = stored[kind].value;
      await read([kind], keys);
      const merged = mergeRecords(kind, {
        base,
        ours: getState()[kind],
        theirs: stored[kind].value,
      });
      dispatch(recordsReplaced({ records: { [kind]: merged } }));
    }
  }

  /**
   * One transaction with these `kinds` of `nextState()`, and any `otherChanges()` to storage. Of the
   * `purgedKinds`, what could not be read is removed as well.
   */
  async function write(kinds, nextState, options) {
    const state = nextState();
    const parts = kinds.map((kind) =>
      stored[kind].prepareWrite(state[kind], {
        discardsUnread: options.purgedKinds?.includes(kind),
      }),
    );
    const expected = joined(parts, "expected");
    const wanted = { ...joined(parts, "changes"), ...options.otherChanges?.() };
    const changedKeys = Object.keys(wanted).filter((key) => wanted[key] !== expected[key]);

    const isWritten =
      changedKeys.length === 0 ||
      (await storage.write(pick(wanted, changedKeys), expected).catch((cause) => {
        throw new SaveFailure("full", kinds.length === 1 ? kinds[0] : null, { cause });
      }));
    if (isWritten) return parts.forEach(({ onWritten }) => onWritten());
    await mergeOtherTabs(kinds);
    return write(kinds, nextState, options);
  }

  /** Resolves to null, or to the SaveFailure. */
  const tryWrite = (kinds, nextState = getState, options = {}) =>
    write(kinds, nextState, options).then(
      () => null,
      (error) => {
        if (error instanceof SaveFailure) return error;
        reportError(error);
        return new SaveFailure("bug");
      },
    );

  let lastAttempted = getState();
  let nextSave = null;

  /** Writes whatever is not yet stored. Resolves to why the newest changes were not, or to null. */
  function save() {
    nextSave ??= enqueue(async () => {
      nextSave = null;
      const newest = changedKinds(lastAttempted, getState());
      lastAttempted = getState();
      const failure = await tryWrite(unsavedKinds());
      // An earlier change that has no room must not hold up a removal that would make some.
      const canGoAlone = failure && newest.length > 0 && newest.length < unsavedKinds().length;
      const ownFailure = canGoAlone ? await tryWrite(newest) : failure;
      const problem = failure?.message ?? null;
      if (problem !== selectSaveProblem(getState())) dispatch(saveEnded({ problem }));
      return ownFailure;
    });
    return nextSave;
  }

  subscribe(() => {
    if (selectIsLoaded(getState()) && changedKinds(lastAttempted, getState()).length > 0) save();
  });

  return {
    save,

    /** Reads every kind, and hands the records to `onRead`, which must put them in the store. */
    load: (onRead) =>
      enqueue(async () => {
        // If not even the keys can be listed, each kind still tries its own.
        await read(RECORD_KINDS, await storage.keys().catch(() => []));
        await onRead(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, stored[kind].value])));
        lastAttempted = getState();
        const outdated = RECORD_KINDS.filter(
          (kind) => stored[kind].needsRewriting() || unsavedKinds().includes(kind),
        );
        // If this write fails nothing is lost, since the next launch would read the same again.
        for (const kind of outdated) stored[kind].value = getState()[kind];
        await tryWrite(outdated);
      }),

    /** Stores the effect of `event` first, and dispatches it only if that worked. */
    saveThenDispatch: (event, { kinds, ...options } = {}) =>
      enqueue(async () => {
        const nextState = () => reducer(getState(), event);
        const failure = await tryWrite(
          kinds ?? changedKinds(getState(), nextState()),
          nextState,
          options,
        );
        if (!failure) dispatch(event);
        return failure;
      }),

    /** Takes in what another tab wrote under `key`. */
    refresh: (key) =>
      enqueue(() => mergeOtherTabs(RECORD_KINDS.filter((kind) => stored[kind].owns(key)))),

    readSetAside: (kind) => enqueue(stored[kind].readSetAside),

    dismissNotice: (kind) => enqueue(stored[kind].dismissNotice),
  };
}
