// Joins two values that both grew from one base: the changes of two browser tabs, or an undo and
// whatever was done since. `versions` is always [base, ours, theirs].
import { unique } from "@arrowroot/recipe-rules/collections";

const isObject = (value) => typeof value === "object" && value !== null;

export const isSame = (a, b) =>
  a === b ||
  (isObject(a) &&
    isObject(b) &&
    unique([...Object.keys(a), ...Object.keys(b)]).every((key) => isSame(a[key], b[key])));

/** Takes each side's changes, key by key. `settle` decides where both changed one value. */
function mergeMaps(maps, settle) {
  const merged = new Map();
  for (const key of new Set([...maps[2].keys(), ...maps[1].keys()])) {
    const versions = maps.map((map) => map.get(key));
    const [base, ours, theirs] = versions;
    if (isSame(ours, base)) merged.set(key, theirs);
    else if (isSame(theirs, base)) merged.set(key, ours);
    // A change outweighs a removal.
    else if (ours === undefined || theirs === undefined) merged.set(key, ours ?? theirs);
    else merged.set(key, settle(versions, key));
  }
  return [...merged].filter(([, value]) => value !== undefined);
}

const keepOurs = ([, ours]) => ours;

export const mergeSets = ([base = [], ours, theirs]) =>
  unique([...theirs, ...ours]).filter(
    (each) => !base.includes(each) || (ours.includes(each) && theirs.includes(each)),
  );

/** Merges objects. Where both sides changed a field, its entry in `mergers` decides, or ours wins. */
export const fieldMerger =
  (mergers = {}) =>
  (versions) => {
    const maps = versions.map((object) => new Map(Object.entries(object ?? {})));
    const settle = (values, field) => (mergers[field] ?? keepOurs)(values);
    return Object.fromEntries(mergeMaps(maps, settle));
  };

/** Merges lists of records that the field `key` tells apart. */
export const listMerger =
  (key, mergeRecord = fieldMerger()) =>
  (versions) => {
    const byKey = (records = []) => new Map(records.map((record) => [record[key], record]));
    return mergeMaps(versions.map(byKey), mergeRecord).map(([, record]) => record);
  };

/**
 * Each side may have added the same recipe under an id of its own. This leaves only ours.
 * `recipeOf` gives a record's recipe id, or nothing for a record that cannot be a duplicate.
 */
export function withoutDuplicates([base = [], ours, theirs], recipeOf) {
  const [inBase, inOurs] = [base, ours].map((records) => new Set(records.map(recipeOf)));
  const ourIds = new Set(ours.map(({ id }) => id));
  const isDuplicate = (record, recipeId = recipeOf(record)) =>
    recipeId && inOurs.has(recipeId) && !inBase.has(recipeId) && !ourIds.has(record.id);
  return [base, ours, theirs.filter((record) => !isDuplicate(record))];
}
