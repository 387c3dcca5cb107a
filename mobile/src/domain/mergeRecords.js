import { RECORD_LISTS } from "./records";

const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

function mergeMaps(base, ours, theirs) {
  const merged = new Map(theirs);
  for (const [key, value] of base) {
    if (!ours.has(key) && isSame(value, theirs.get(key))) merged.delete(key);
  }
  for (const [key, value] of ours) {
    if (!isSame(value, base.get(key))) merged.set(key, value);
  }
  return merged;
}

/** Joins two values that both grew from `base`: our changes, record by record, on top of theirs. */
export function mergeRecords(kind, { base, ours, theirs }) {
  if (ours === base) return theirs;
  const versions = [base, ours, theirs];
  if (kind === "settings") {
    return Object.fromEntries(mergeMaps(...versions.map((each) => new Map(Object.entries(each)))));
  }
  const { key } = RECORD_LISTS[kind];
  const byKey = (records) => new Map(records.map((record) => [record[key], record]));
  return [...mergeMaps(...versions.map(byKey)).values()];
}
