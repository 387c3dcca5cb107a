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
