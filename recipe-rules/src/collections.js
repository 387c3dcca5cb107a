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

export const pick = (object, fields) =>
  Object.fromEntries(fields.map((field) => [field, object[field]]));

export const omit = (object, fields) =>
  Object.fromEntries(Object.entries(object).filter(([field]) => !fields.includes(field)));
