const NEVER = new Promise(() => {});

/** Stands in for a device's storage, which outlasts the apps that `connect` to it. */
export function createMemoryDisk(contents = {}) {
  const watchers = new Map();
  let unheard = [];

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

    used: () => [...disk.values.values()].join("").length,

    fillUp() {
      disk.capacity = disk.used();
    },

    /** Tells each browser tab what the others have written since it was last told. */
    tellTabs() {
      const news = unheard;
      unheard = [];
      return Promise.all(news.map((tell) => tell()));
    },

    /** The `storage` of one run of the app. It is killed as it begins write number `stopAt`. */
    connect({ isTab = false, stopAt = Infinity } = {}) {
      let writesBegun = 0;
      let announceStop;

      async function change(key, apply) {
        await null;
        writesBegun += 1;
        if (writesBegun >= stopAt) {
          announceStop();
          return NEVER;
        }
        if (disk.isReadOnly) throw new Error("attempt to write a readonly database");
        apply();
        disk.writes.push(key);
        for (const [tab, onChange] of watchers) {
          if (tab !== storage) unheard.push(() => onChange(key));
        }
      }

      const storage = {
        stopped: new Promise((resolve) => (announceStop = resolve)),
        stop: () => (stopAt = 0),
        async read(key) {
          if (disk.unreadable.has(key)) throw new Error("Row too big to fit into CursorWindow");
          return disk.values.get(key) ?? null;
        },
        write: (key, text) =>
          change(key, () => {
            const growth = text.length - (disk.values.get(key)?.length ?? 0);
            if (disk.used() + growth > disk.capacity) throw new Error("database or disk is full");
            disk.values.set(key, text);
          }),
        remove: (key) => change(key, () => disk.values.delete(key)),
        keys: async () => [...disk.values.keys()],
        watch: isTab ? (onChange) => watchers.set(storage, onChange) : null,
      };
      return storage;
    },
  };
  return disk;
}
