import { unlessSame } from "@arrowroot/recipe-rules/collections";
import { createSlice, isAnyOf, original } from "@reduxjs/toolkit";
import { completeRecords } from "../../domain/records/format1/completeRecords";
import { KINDS, mergeRecords } from "../../domain/records/recordKinds";
import {
  catalogApplied,
  changeAcknowledged,
  changeUndone,
  dataDeleted,
  recordsRemoved,
  recordsReplaced,
  storageLoaded,
} from "../events";

export const changeWhere = (records, matches, change) =>
  records.some(matches)
    ? records.map((record) => (matches(record) ? { ...record, ...change } : record))
    : records;

export const withId = (id) => (record) => record.id === id;

export const ofRecipe = (recipeId) => (record) => record.recipeId === recipeId;

/** Takes a change back, and keeps whatever was done after it. */
export const undoIn = (kind, current, { before, after }) =>
  kind in before
    ? mergeRecords(kind, { base: after[kind], ours: current, theirs: before[kind] })
    : current;

/**
 * A slice for one list of records, with loading, removal, undo and deletion built in. Each of its
 * own `reducers`, and of those for shared `events` by type, is `(records, payload) => records`.
 * `arrange` has the last word on every result.
 */
export function createRecordSlice(kind, { reducers, events, arrange = (records) => records }) {
  const { key, empty } = KINDS[kind];
  // Plain arrays, not drafts, and frozen only at the top: they run to thousands of records.
  const onRecords = (reduce) => (draft, action) => {
    const records = original(draft);
    return Object.freeze(unlessSame(arrange(reduce(records, action.payload)), records));
  };

  function remove(records, removal) {
    if (removal.kind !== kind || removal.keys.length === 0) return records;
    const unwanted = new Set(removal.keys);
    return records.filter((record) => !unwanted.has(record[key]));
  }

  function load(current, { records, catalog }) {
    const loaded = records?.[kind] ?? current;
    return catalog ? completeRecords(loaded, catalog) : loaded;
  }

  const allEvents = {
    [dataDeleted]: () => empty,
    [recordsRemoved]: remove,
    [changeUndone]: (records, change) => undoIn(kind, records, change),
    [changeAcknowledged]: (records, { recipeId, recipeSnapshot }) =>
      changeWhere(records, ofRecipe(recipeId), { recipeSnapshot }),
    ...events,
  };

  return createSlice({
    name: kind,
    initialState: empty,
    reducers: Object.fromEntries(
      Object.entries(reducers).map(([name, reduce]) => [name, onRecords(reduce)]),
    ),
    extraReducers(builder) {
      for (const [type, reduce] of Object.entries(allEvents))
        builder.addCase(type, onRecords(reduce));
      builder.addMatcher(isAnyOf(storageLoaded, recordsReplaced, catalogApplied), onRecords(load));
    },
  });
}
