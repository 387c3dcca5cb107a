// Reaches the web build's stored values from outside the app, once it has started.

function inDatabase({ key, values }) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open("arrowroot");
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("values", "readwrite");
      const store = transaction.objectStore("values");
      Object.entries(values).forEach(([each, text]) => store.put(text, each));
      const reading = store.get(key);
      transaction.oncomplete = () => resolve(reading.result ?? null);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export const readStored = (page, key) => page.evaluate(inDatabase, { key, values: {} });

export const writeStored = (page, values) => page.evaluate(inDatabase, { key: "", values });

/** Waits for the write that is under way, and for the one that the app holds back behind it. */
export async function untilStored(page) {
  await writeStored(page, {});
  await writeStored(page, {});
}

function refuseWrites() {
  const { put } = IDBObjectStore.prototype;
  window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
  // As a browser does that finds no room.
  IDBObjectStore.prototype.put = function putThenAbort(...entry) {
    const request = put.apply(this, entry);
    request.addEventListener("success", () => this.transaction.abort());
    return request;
  };
}

/** Gives the function that makes room again. */
export async function fillStorage(page) {
  await page.evaluate(refuseWrites);
  return () => page.evaluate(() => window.makeRoom());
}
