// Joins two values that both grew from one base. Versions are always [base, ours, theirs].
import { unique } from "./collections";
import { inOrderOf, numbered } from "./queue";
import { RECORD_LISTS } from "./records";
import { relistedSince } from "./shopping/listItems";

const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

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

const mergeSets = ([base = [], ours, theirs]) =>
  unique([...theirs, ...ours]).filter(
    (each) => !base.includes(each) || (ours.includes(each) && theirs.includes(each)),
  );

function keepBothTexts([, ours, theirs]) {
  if (theirs.includes(ours)) return theirs;
  return ours.includes(theirs) ? ours : `${theirs}\n\n${ours}`;
}

const SETTLED_BY = {
  diet: mergeFields,
  text: keepBothTexts,
  freeOf: mergeSets,
  avoid: mergeSets,
  pantry: mergeSets,
  days: mergeSets,
};

function mergeFields(objects) {
  const maps = objects.map((object) => new Map(Object.entries(object ?? {})));
  const settle = (values, field) => (SETTLED_BY[field] ?? keepOurs)(values);
  return Object.fromEntries(mergeMaps(maps, settle));
}

function mergeLists(kind, lists, settle) {
  const { key } = RECORD_LISTS[kind];
  const maps = lists.map((records) => new Map(records.map((record) => [record[key], record])));
  return mergeMaps(maps, settle).map(([, record]) => record);
}

function mergeQueues(queues) {
  const unnumbered = queues.map((queue) => queue.map((item) => ({ ...item, position: null })));
  const merged = mergeLists("queue", unnumbered, mergeFields);
  const [baseIds, ourIds] = queues.map((queue) => queue.map(({ recipeId }) => recipeId));
  const sharedWith = (others, ids) => ids.filter((id) => others.includes(id));
  const hasOurOrder = !isSame(sharedWith(ourIds, baseIds), sharedWith(baseIds, ourIds));
  return numbered(hasOurOrder ? inOrderOf(merged, ourIds) : merged);
}

function mergeShoppingLists([base, ours, theirs]) {
  const isListedByUs = relistedSince(base, ours);
  const baseIds = new Set(base.map(({ id }) => id));
  const theirOwn = theirs.filter((item) => baseIds.has(item.id) || !isListedByUs(item));
  // A row is taken whole, since its check belongs to its amount.
  return mergeLists("shopping", [base, ours, theirOwn], keepOurs);
}

export function mergeRecords(kind, { base, ours, theirs }) {
  if (ours === base) return theirs;
  const versions = [base, ours, theirs];
  if (kind === "settings") return mergeFields(versions);
  if (kind === "queue") return mergeQueues(versions);
  if (kind === "shopping") return mergeShoppingLists(versions);
  return mergeLists(kind, versions, mergeFields);
}
