/** A Map from each key to its items, both in order of first appearance. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** In order. The last group may be smaller. */
export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

export const unique = (values) => [...new Set(values)];

/** `changed`, or the very same `items` if nothing in them has changed. */
export const unlessSame = (changed, items) =>
  changed.length === items.length && changed.every((each, index) => each === items[index])
    ? items
    : changed;

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

/** A copy in rising order of `rankOf`; equal ranks keep their order. */
export const sortedBy = (items, rankOf) =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ item }) => item);

export function moved(items, from, to) {
  const rest = items.filter((_, index) => index !== from);
  return [...rest.slice(0, to), items[from], ...rest.slice(to)];
}

/** Remembers the result of `derive` for each object, for as long as the object lives. */
export function weakMemo(derive) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, derive(object));
    return results.get(object);
  };
}

// Loops, since these two run for every ingredient line of a download.
export function pick(object, fields) {
  const picked = {};
  for (const field of fields) picked[field] = object[field];
  return picked;
}

export function omit(object, fields) {
  const kept = {};
  for (const field in object) if (!fields.includes(field)) kept[field] = object[field];
  return kept;
}
