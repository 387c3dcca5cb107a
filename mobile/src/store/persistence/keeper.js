import { mergeRecords } from "../../domain/mergeRecords";
import { changedKinds, RECORD_KINDS } from "../../domain/records";
import { recordsReplaced } from "../events";
import { saveEnded, selectIsLoaded, selectSaveFailure, troubleFound } from "../storageHealth";
import { createShelf } from "./shelf";
import { OverLimitError } from "./slot";

/** Keeps one kind of record the same in the store and in storage, one job at a time. */
function createKindKeeper(kind, { dispatch, getState }, services) {
  const shelf = createShelf(kind, services);
  let stored = { value: getState()[kind], trouble: null, needsWriting: false };
  let mustDiscardUnread = false;
  let lastJob = Promise.resolve();

  const isStored = () => getState()[kind] === stored.value && !stored.needsWriting;

  function inTurn(job) {
    lastJob = lastJob.then(job, job);
    return lastJob;
  }

  async function read() {
    const before = stored;
    stored = await shelf.read();
    const { trouble } = stored;
    if (trouble && trouble !== before.trouble) dispatch(troubleFound({ kind, trouble }));
    return stored.value;
  }

  async function takeInOutsideChanges() {
    const base = stored.value;
    const theirs = await read();
    if (theirs === base) return;
    const merged = mergeRecords(kind, { base, ours: getState()[kind], theirs });
    dispatch(recordsReplaced({ records: { [kind]: merged } }));
  }

  async function write() {
    if (mustDiscardUnread) {
      await shelf.discardUnread();
      mustDiscardUnread = false;
    }
    // Another tab may have written without our hearing of it yet.
    if (!isStored() && services.storage.watch) await takeInOutsideChanges();
    if (isStored()) return;
    const value = getState()[kind];
    await shelf.write(value);
    stored = { ...stored, value, needsWriting: false };
  }

  const failureOf = (error) => ({
    kind,
    cause: error instanceof OverLimitError ? "limit" : "full",
  });

  return {
    kind,
    shelf,
    read,
    refresh: () => inTurn(takeInOutsideChanges),
    discardUnreadOnSave() {
      mustDiscardUnread = true;
    },
    save: () => inTurn(write).then(() => null, failureOf),
  };
}

/** Loads the user's records, then stores every change to them as it happens. */
export function createKeeper(store, services) {
  const keepers = RECORD_KINDS.map((kind) => createKindKeeper(kind, store, services));
  const keeperOf = (kind) => keepers[RECORD_KINDS.indexOf(kind)];

  /** Writes whatever is not yet stored, and resolves to whether these `kinds` now are. */
  async function save(kinds = RECORD_KINDS) {
    if (!selectIsLoaded(store.getState())) return false;
    const failures = await Promise.all(keepers.map((keeper) => keeper.save()));
    const failure = failures.find(Boolean) ?? null;
    if (failure || selectSaveFailure(store.getState())) store.dispatch(saveEnded({ failure }));
    return !failures.some((each) => kinds.includes(each?.kind));
  }

  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged = changedKinds(previous, state).length > 0;
    previous = state;
    if (hasChanged) save();
  });

  return {
    save,

    async load() {
      const entries = keepers.map(async ({ kind, read }) => [kind, await read()]);
      return Object.fromEntries(await Promise.all(entries));
    },

    /** Takes in what another tab wrote under `key`. */
    refresh: (key) => keepers.find(({ shelf }) => key.startsWith(shelf.key))?.refresh(),

    readSetAside: (kind) => keeperOf(kind).shelf.readSetAside(),

    /** Has the next save that succeeds remove what could not be read of these kinds. */
    discardUnreadOnSave: (kinds) => kinds.forEach((kind) => keeperOf(kind).discardUnreadOnSave()),
  };
}
