import * as v from "valibot";

/** `data` without its unsound parts, and with defaults in their place. Undefined if none is left. */
function salvage(shape, data) {
  const { entries, item } = shape.wrapped ?? shape;
  const salvageField = ([name, field]) => [name, salvage(field, data?.[name])];
  const attempts = [
    () => data,
    () => (entries ? Object.fromEntries(Object.entries(entries).map(salvageField)) : data),
    () => (item && Array.isArray(data) ? data.flatMap((each) => salvage(item, each) ?? []) : data),
    () => undefined,
  ];
  for (const attempt of attempts) {
    const { success, output } = v.safeParse(shape, attempt());
    if (success) return output;
  }
  return undefined;
}

/** The sound part of `data` as `value`, and whether that was all of it. */
export function validate(shape, data) {
  const { success, output } = v.safeParse(shape, data);
  // Valibot takes an array for an object.
  const isWhole = success && Array.isArray(output) === Array.isArray(data);
  return { value: success ? output : (salvage(shape, data) ?? []), isWhole };
}
