import { fromStoredText } from "../../domain/records/storedValue";

/**
 * @typedef {object} Storage Where the device keeps text by key.
 * @property {() => Promise<string[]>} keys
 * @property {(key: string) => Promise<?string>} read
 * @property {(changes: object, expected?: object) => Promise<boolean>} write Sets every key of
 * `changes` to its text, or removes it for null, all or nothing. Gives false, having done nothing,
 * if another browser tab has changed a key from its text in `expected`.
 * @property {(onChange: (key: string) => void) => void} [watch] Tells of other tabs' writes.
 */

/**
 * What one key holds of a kind of record, `{key, text, value, status}`, or null if it is empty. The
 * status is that of fromStoredText, or "unreadable". `known` is the entry as it was last read.
 */
export async function readEntry(storage, kind, key, known) {
  let text;
  try {
    text = await storage.read(key);
  } catch (error) {
    // Records that are already in the store must not look as if another tab had removed them.
    if (known && !isLocked(known)) throw error;
    return { key, status: "unreadable" };
  }
  if (text === null) return null;
  return text === known?.text ? known : { key, text, ...fromStoredText(kind, text) };
}

/** A value that a later launch or a newer app may yet read stays exactly where it is. */
export const isLocked = ({ status }) => status === "unreadable" || status === "newer";
