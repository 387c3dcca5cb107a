import { fitsInStorage } from "@arrowroot/recipe-rules/storageLimit";
import { emptyValueOf } from "../../domain/records";
import { fromStoredText, toStoredText } from "../../domain/storedValue";

export class OverLimitError extends Error {}

/**
 * One storage key holding one kind of record. It knows what it last read or wrote there, as
 * `value`, and what was wrong with it, as `trouble`. It never writes over what it could not read.
 */
export function createSlot(key, kind, { storage, newId }) {
  // Null when the key is empty, undefined when reading it failed.
  let text = null;
  let textSetAside = null;

  async function setAsideIfDamaged() {
    if (slot.textToSetAside() === null) return;
    await storage.write(`${key}.set-aside.${newId()}`, text);
    textSetAside = text;
  }

  function hold(nextText, { value, trouble = null }) {
    text = nextText;
    Object.assign(slot, { value, trouble });
  }

  const slot = {
    value: emptyValueOf(kind),
    trouble: null,

    /** A value that a later launch or a newer app may yet read stays exactly where it is. */
    isLocked: () => slot.trouble === "unreadable" || slot.trouble === "newer",

    isEmpty: () => text === null,

    textToSetAside: () => (slot.trouble === "damaged" && textSetAside !== text ? text : null),

    async read() {
      const found = await storage.read(key).catch(() => undefined);
      if (found === text) return;
      if (found === undefined) hold(found, { value: slot.value, trouble: "unreadable" });
      else
        hold(found, found === null ? { value: emptyValueOf(kind) } : fromStoredText(kind, found));
    },

    async write(value) {
      const nextText = toStoredText(value);
      if (slot.isLocked()) throw new Error(`${key} holds a value that could not be read.`);
      if (!fitsInStorage(nextText)) throw new OverLimitError();
      await setAsideIfDamaged();
      await storage.write(key, nextText);
      hold(nextText, { value });
    },

    async clear() {
      await setAsideIfDamaged();
      await slot.discard();
    },

    /** Keeps no copy, so it works on a full disk. */
    async discard() {
      if (slot.isEmpty()) return;
      await storage.remove(key);
      hold(null, { value: emptyValueOf(kind) });
    },
  };
  return slot;
}
