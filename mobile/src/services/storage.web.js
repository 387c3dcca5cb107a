// IndexedDB, because a browser writes localStorage to the disk only seconds after saying it has.
import { openDB } from "idb";
import { moveFromLocalStorage } from "./moveFromLocalStorage";

const VALUES = "values";
const MOVED = "moved";
const ON_DISK = { durability: "strict" };

const otherTabs = new BroadcastChannel("arrowroot");
let connection = null;

async function connect() {
  const database = await openDB("arrowroot", 1, {
    upgrade: (created) => [VALUES, MOVED].forEach((name) => created.createObjectStore(name)),
    // Safari drops the connection of a page that has been in the background.
    terminated: () => (connection = null),
  });
  await moveFromLocalStorage(() => database.transaction([VALUES, MOVED], "readwrite", ON_DISK));
  return database;
}

const open = () =>
  (connection ??= connect().catch((error) => {
    connection = null;
    throw error;
  }));

async function writeIfUnchanged(values, changes, expected) {
  const isUnchanged = async ([key, text]) => ((await values.get(key)) ?? null) === text;
  if ((await Promise.all(Object.entries(expected).map(isUnchanged))).includes(false)) return false;
  const put = ([key, text]) => (text === null ? values.delete(key) : values.put(text, key));
  await Promise.all(Object.entries(changes).map(put));
  return true;
}

export const storage = {
  keys: async () => (await open()).getAllKeys(VALUES),
  read: async (key) => (await (await open()).get(VALUES, key)) ?? null,

  async write(changes, expected = {}) {
    const { store, done } = (await open()).transaction(VALUES, "readwrite", ON_DISK);
    const [isWritten] = await Promise.all([writeIfUnchanged(store, changes, expected), done]);
    if (isWritten) otherTabs.postMessage(Object.keys(changes));
    return isWritten;
  },

  watch(onChange) {
    otherTabs.addEventListener("message", ({ data: keys }) => keys.forEach((key) => onChange(key)));
  },
};
