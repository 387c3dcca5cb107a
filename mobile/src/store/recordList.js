import { createSlice, isAnyOf, original } from "@reduxjs/toolkit";
import { RECORD_LISTS } from "../domain/records";
import {
  changeAcknowledged,
  dataDeleted,
  recordsRemoved,
  recordsReplaced,
  removalUndone,
  storageLoaded,
} from "./events";

export const changeWhere = (records, matches, change) =>
  records.some(matches)
    ? records.map((record) => (matches(record) ? { ...record, ...change } : record))
    : records;

export const ofRecipe = (recipeId) => (record) => record.recipeId === recipeId;

/**
 * A slice for one list of records, with loading, removal, undo and deletion built in. Each of
 * `changes` is `(records, payload) => records`; `arrange` has the last word on every result.
 */
export function createRecordList(kind, changes, arrange = (records) => records) {
  const { key } = RECORD_LISTS[kind];
  // Plain arrays, not drafts: these lists run to thousands of records.
  const asReducer = (change) => (draft, action) => arrange(change(original(draft), action.payload));
  const ofThisKind = (event) => (action) => event.match(action) && action.payload.kind === kind;

  function remove(records, { keys }) {
    const unwanted = new Set(keys);
    return records.filter((record) => !unwanted.has(record[key]));
  }
  function putBack(records, { removed }) {
    const present = new Set(records.map((record) => record[key]));
    const restored = [...records];
    for (const { record, index } of removed) {
      if (!present.has(record[key])) restored.splice(index, 0, record);
    }
    return restored;
  }
  const acknowledge = (records, { recipeId, seen }) =>
    changeWhere(records, ofRecipe(recipeId), { seen });

  return createSlice({
    name: kind,
    initialState: [],
    reducers: Object.fromEntries(
      Object.entries(changes).map(([name, change]) => [name, asReducer(change)]),
    ),
    extraReducers: (builder) =>
      builder
        .addCase(dataDeleted, () => [])
        .addCase(changeAcknowledged, asReducer(acknowledge))
        .addMatcher(ofThisKind(recordsRemoved), asReducer(remove))
        .addMatcher(ofThisKind(removalUndone), asReducer(putBack))
        .addMatcher(
          isAnyOf(storageLoaded, recordsReplaced),
          (records, { payload }) => payload.records[kind] ?? records,
        ),
  });
}
