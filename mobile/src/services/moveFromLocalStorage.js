// Release 1.0 kept its values in localStorage.
import crc32 from "crc-32";

async function moveValue(transaction, [key, text]) {
  const [values, moved] = ["values", "moved"].map((name) => transaction.objectStore(name));
  const copyKey = `${key}.${crc32.str(text)}`;
  // A browser that was killed after the move may have put the value back.
  if (await moved.get(copyKey)) return;
  // A tab that still runs 1.0 may have written since. The app joins all keys with one prefix.
  const isTaken = (await values.count(key)) > 0;
  await Promise.all([values.put(text, isTaken ? copyKey : key), moved.put(true, copyKey)]);
}

/** Moves every value in one transaction, and removes the originals only once that is on the disk. */
export async function moveFromLocalStorage(startTransaction) {
  const entries = Object.entries(localStorage).filter(([key]) => key.startsWith("arrowroot."));
  if (entries.length === 0) return;
  const transaction = startTransaction();
  await Promise.all([...entries.map((entry) => moveValue(transaction, entry)), transaction.done]);
  for (const [key] of entries) localStorage.removeItem(key);
}
