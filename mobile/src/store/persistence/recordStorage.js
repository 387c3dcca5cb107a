import { unique } from "@arrowroot/recipe-rules/collections";
import { KINDS, mergeRecords } from "../../domain/records/recordKinds";
import { SaveFailure } from "../../domain/records/saveFailure";
import { toStoredText } from "../../domain/records/storedValue";
import { isLocked, readEntry } from "./storageEntry";

const removalOf = (keys) => Object.fromEntries(keys.map((key) => [key, null]));

/**
 * The keys that hold one kind of record. While its own key is locked, records go to a fallback key
 * under the same prefix. Reading joins all such keys, and the next write leaves only one.
 */
export function createRecordStorage(kind, { storage, newId }) {
  const { empty } = KINDS[kind];
  const ownKey = `arrowroot.${kind}`;
  // There from when a value is set aside until the cook dismisses the news of it.
  const noticeKey = `arrowroot.notice.${kind}`;
  const owns = (key) => [ownKey, noticeKey].includes(key) || key.startsWith(`${ownKey}.`);
  const isSetAside = (key) => key.includes(".set-aside.");

  let keys = [];
  let entries = [];
  const readable = () => entries.filter((entry) => !isLocked(entry));
  const damaged = () => entries.filter(({ status }) => status === "damaged");

  function joinedValue() {
    const [first = empty, ...others] = readable().map(({ value }) => value);
    return others.reduce(
      (theirs, ours) => mergeRecords(kind, { base: empty, ours, theirs }),
      first,
    );
  }

  function setAsideChanges() {
    const copies = damaged().map(({ text }) => [`${ownKey}.set-aside.${newId()}`, text]);
    return copies.length > 0 ? { ...Object.fromEntries(copies), [noticeKey]: "damaged" } : {};
  }

  const recordStorage = {
    kind,
    owns,

    /** What storage held when it was last read or written. */
    value: empty,

    async read(allKeys) {
      keys = allKeys.filter(owns);
      const ofRecords = keys.filter((key) => key !== noticeKey && !isSetAside(key));
      const readKey = (key) =>
        readEntry(
          storage,
          kind,
          key,
          entries.find((entry) => entry.key === key),
        );
      entries = (await Promise.all(unique([ownKey, ...ofRecords]).map(readKey))).filter(Boolean);
      recordStorage.value = joinedValue();
    },

    /** Whether a write would migrate a value, set one aside or join several. */
    needsRewriting: () =>
      readable().length > 1 || readable().some(({ status }) => status !== "current"),

    health() {
      const isDamaged = damaged().length > 0 || keys.includes(noticeKey);
      return {
        readError: entries.find(isLocked)?.status ?? (isDamaged ? "damaged" : null),
        hasSetAside: damaged().length > 0 || keys.some(isSetAside),
      };
    },

    /**
     * This kind's part of a transaction that stores `value`: the `changes`, the texts `expected`
     * under them, and `onWritten`. With `discardsUnread`, what the app cannot show goes too.
     */
    prepareWrite(value, { discardsUnread }) {
      const text = value.length === 0 ? null : toStoredText(value);
      if (text === null && value.length !== 0) throw new SaveFailure("limit", kind);

      const locked = discardsUnread ? [] : entries.filter(isLocked);
      const isOwnKeyLocked = locked.some((entry) => entry.key === ownKey);
      const key = isOwnKeyLocked ? (readable()[0]?.key ?? `${ownKey}.fallback.${newId()}`) : ownKey;
      const textAt = (each) => entries.find((entry) => entry.key === each)?.text ?? null;
      const replaced = unique([key, ...readable().map((entry) => entry.key)]);
      const changes = {
        ...(discardsUnread ? removalOf(keys) : { ...removalOf(replaced), ...setAsideChanges() }),
        [key]: text,
      };
      return {
        changes,
        expected: discardsUnread
          ? {}
          : Object.fromEntries(replaced.map((each) => [each, textAt(each)])),
        onWritten() {
          keys = unique([...keys, ...Object.keys(changes)]).filter(
            (each) => changes[each] !== null,
          );
          entries = text === null ? locked : [...locked, { key, text, value, status: "current" }];
          recordStorage.value = value;
        },
      };
    },

    /** The damaged values, as they were found, even if there was no room to set them aside. */
    async readSetAside() {
      const copies = await Promise.all(keys.filter(isSetAside).map((key) => storage.read(key)));
      return [...copies, ...damaged().map(({ text }) => text)];
    },

    async dismissNotice() {
      if (keys.includes(noticeKey)) await storage.write({ [noticeKey]: null });
      keys = keys.filter((key) => key !== noticeKey);
    },
  };
  return recordStorage;
}
