import { RECORDS_FORMAT, siftRecords } from "./records";

/** The parsed JSON, or undefined if the text is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isNewerFormat = (format) => Number.isInteger(format) && format > RECORDS_FORMAT;

export const toStoredText = (value) => JSON.stringify({ format: RECORDS_FORMAT, data: value });

/** `{value, trouble}`: all that can be read, and null, "damaged" or "newer". */
export function fromStoredText(kind, text) {
  const stored = parseJson(text);
  const data = stored?.format === RECORDS_FORMAT ? stored.data : undefined;
  const { value, isWhole } = siftRecords(kind, data);
  if (isWhole) return { value, trouble: null };
  return { value, trouble: isNewerFormat(stored?.format) ? "newer" : "damaged" };
}
