import { mergeRecords } from "../../domain/mergeRecords";
import { emptyValueOf } from "../../domain/records";
import { createSlot } from "./slot";

/**
 * Where one kind of record is kept. While its own key is locked, new records go to a second key,
 * and the two are joined as soon as the first can be read again.
 */
export function createShelf(kind, services) {
  const key = `arrowroot.${kind}`;
  const main = createSlot(key, kind, services);
  const meanwhile = createSlot(`${key}.meanwhile`, kind, services);
  const setAsideKeys = async () =>
    (await services.storage.keys()).filter(
      (each) => each.startsWith(key) && each.includes(".set-aside."),
    );

  function joinedValue() {
    if (meanwhile.isEmpty()) return main.value;
    if (main.isLocked()) return meanwhile.value;
    const versions = { base: emptyValueOf(kind), ours: meanwhile.value, theirs: main.value };
    return mergeRecords(kind, versions);
  }

  return {
    key,

    /** What storage holds: `{value, trouble}`, and whether it should be written back tidied. */
    async read() {
      await Promise.all([main.read(), meanwhile.read()]);
      const trouble = main.trouble ?? meanwhile.trouble;
      const canJoin = !main.isLocked() && !meanwhile.isLocked() && !meanwhile.isEmpty();
      return { value: joinedValue(), trouble, needsWriting: trouble === "damaged" || canJoin };
    },

    async write(value) {
      if (main.isLocked()) return meanwhile.write(value);
      await main.write(value);
      if (!meanwhile.isLocked()) await meanwhile.clear();
    },

    /** The damaged values, as they were found, even if there was no room to set them aside. */
    async readSetAside() {
      const copies = (await setAsideKeys()).map((each) => services.storage.read(each));
      const waiting = [main, meanwhile].flatMap((slot) => slot.textToSetAside() ?? []);
      return Promise.all([...copies, ...waiting]);
    },

    /** Removes what the app holds of this kind but cannot show. */
    async discardUnread() {
      for (const slot of [main, meanwhile]) if (slot.trouble) await slot.discard();
      for (const each of await setAsideKeys()) await services.storage.remove(each);
    },
  };
}
