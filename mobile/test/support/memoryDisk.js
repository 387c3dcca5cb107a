import { withTransactions } from "../../src/services/transactions";

const NEVER = new Promise(() => {});

/** Stands in for a device's storage, which outlasts the apps that `connect` to it. */
export function createMemoryDisk(contents = {}) {
  const watchers = new Map();
  let unheard = [];
  // On a phone a value may be under its key's twin.
  const placeOf = (key) => (disk.values.has(`${key}~`) ? `${key}~` : key);

  function apply(changes) {
    if (disk.isReadOnly) throw new Error("attempt to write a readonly database");
    const next = new Map([...disk.values, ...Object.entries(changes)]);
    for (const [key, text] of next) if (text === null) next.delete(key);
    if (disk.used(next) > disk.capacity) throw new Error("database or disk is full");
    disk.values = next;
    disk.writes.push(...Object.keys(changes).map((key) => key.replace("~", "")));
  }

  async function read(key) {
    if (disk.unreadable.has(key.replace("~", ""))) throw new Error("Row too big for CursorWindow");
    return disk.values.get(key) ?? null;
  }

  const keys = async () => [...disk.values.keys()];

  const disk = {
    values: new Map(Object.entries(contents)),
    /** Reading one of these keys fails. */
    unreadable: new Set(),
    /** In characters. A write that would pass it fails. */
    capacity: Infinity,
    /** Every write and removal fails. */
    isReadOnly: false,
    /** The key of each write and removal so far. */
    writes: [],

    get: (key) => disk.values.get(placeOf(key)),
    set: (key, text) => disk.values.set(placeOf(key), text),
    used: (values = disk.values) =>
      [...values.values()].reduce((sum, text) => sum + text.length, 0),

    fillUp(roomLeft = 0) {
      disk.capacity = disk.used() + roomLeft;
    },

    /** Tells each browser tab what the others have written since it was last told. */
    tellTabs() {
      const news = unheard;
      unheard = [];
      return Promise.all(news.map((tell) => tell()));
    },

    /** A phone app's storage. The app is killed as it begins write number `stopAt`. */
    connectPhone({ stopAt = Infinity }) {
      let writesBegun = 0;
      let announceStop;
      const stopped = new Promise((resolve) => (announceStop = resolve));

      async function setItem(key, text) {
        await null;
        writesBegun += 1;
        if (writesBegun < stopAt) return apply({ [key]: text });
        announceStop();
        return NEVER;
      }

      const removeItem = (key) => setItem(key, null);
      const storage = withTransactions({ getItem: read, getAllKeys: keys, setItem, removeItem });
      return { ...storage, stopped, stop: () => (stopAt = 0) };
    },

    /** A browser tab's storage. */
    connectTab() {
      const storage = {
        read,
        keys,
        watch: (onChange) => watchers.set(storage, onChange),
        async write(changes, expected = {}) {
          await null;
          const isStale = ([key, text]) => (disk.values.get(key) ?? null) !== text;
          if (Object.entries(expected).some(isStale)) return false;
          apply(changes);
          for (const [tab, onChange] of watchers) {
            if (tab !== storage)
              unheard.push(...Object.keys(changes).map((key) => () => onChange(key)));
          }
          return true;
        },
      };
      return storage;
    },
  };
  return disk;
}
