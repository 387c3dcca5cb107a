// Gives a phone's key-value store writes of several keys that are wholly done or wholly undone.
//
// A value lives under its key or under the key's twin, `<key>~`. A transaction writes each new
// value to the place that is free, while a journal lists the places that do not count: first the
// new ones, then the old ones. Rewriting the journal is thus the one step that commits. What is
// left to do after a kill is only to remove the listed places, which needs no free space.
import { parseJson } from "@arrowroot/recipe-rules/parseJson";
import { createJobQueue } from "../domain/jobQueue";

const JOURNAL_KEY = "arrowroot.journal";
// The journal holds on to this much room, so that deleting works on a full device.
const JOURNAL_LENGTH = 1000;
const TWIN = "~";

const keyAt = (place) => (place.endsWith(TWIN) ? place.slice(0, -1) : place);

/** `disk` has AsyncStorage's getItem, setItem, removeItem and getAllKeys. Gives a Storage. */
export function withTransactions(disk) {
  const enqueue = createJobQueue();
  let places = null;
  let discarded = [];

  async function discard(nextDiscarded) {
    await disk.setItem(JOURNAL_KEY, JSON.stringify(nextDiscarded).padEnd(JOURNAL_LENGTH));
    discarded = nextDiscarded;
  }

  async function removeDiscarded() {
    if (discarded.length === 0) return;
    for (const place of discarded) await disk.removeItem(place);
    await discard([]);
  }

  async function open() {
    const [journal, all] = await Promise.all([disk.getItem(JOURNAL_KEY), disk.getAllKeys()]);
    discarded = parseJson(journal) ?? [];
    const live = all.filter((place) => place !== JOURNAL_KEY && !discarded.includes(place));
    places = new Map(live.map((place) => [keyAt(place), place]));
    // Whether or not this works there is all to read, and the next launch tries again.
    await Promise.allSettled([journal === null ? discard([]) : removeDiscarded()]);
  }

  async function writeOne([key, text]) {
    const place = places.get(key) ?? key;
    await (text === null ? disk.removeItem(place) : disk.setItem(place, text));
    if (text === null) places.delete(key);
    else places.set(key, place);
  }

  async function writeSeveral(changes) {
    const oldPlaces = changes.flatMap(([key]) => places.get(key) ?? []);
    const writes = changes
      .filter(([, text]) => text !== null)
      .map(([key, text]) => ({ place: places.get(key) === key ? key + TWIN : key, text }));
    try {
      await discard(writes.map(({ place }) => place));
      for (const { place, text } of writes) await disk.setItem(place, text);
      await discard(oldPlaces);
      for (const [key] of changes) places.delete(key);
      for (const { place } of writes) places.set(keyAt(place), place);
    } finally {
      // The outcome is settled either way, and the next write tries this again.
      await Promise.allSettled([removeDiscarded()]);
    }
  }

  const whenOpen = (job) =>
    enqueue(async () => {
      if (places === null) await open();
      return job();
    });

  return {
    keys: () => whenOpen(() => [...places.keys()]),
    read: (key) => whenOpen(() => (places.has(key) ? disk.getItem(places.get(key)) : null)),
    write: (changes) =>
      whenOpen(async () => {
        const entries = Object.entries(changes);
        await removeDiscarded();
        await (entries.length === 1 ? writeOne(entries[0]) : writeSeveral(entries));
        return true;
      }),
  };
}
