/**
 * Runs in the page, while its script is still loading. Starts reading the stores that the first screen waits for, and
 * leaves the results for `device/storage.web.ts`. A read that fails, as on a first visit, gives null.
 * @returns {void}
 */
export function readAhead() {
  /** @type {<T>(request: IDBRequest<T>) => Promise<T>} */
  const resultOf = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = (event) => reject(event.preventDefault());
    });
  const opening = indexedDB.open('salon-device');
  // Creating the database is the app's job.
  opening.onupgradeneeded = () => opening.transaction?.abort();
  const stores = resultOf(opening).then((database) => {
    const transaction = database.transaction('stores');
    database.close();
    return transaction.objectStore('stores');
  });
  const reads = ['settings', 'clock-offset', 'charts'].map((name) => [
    name,
    stores.then((all) => resultOf(all.get(name))).catch(() => null),
  ]);
  Object.assign(window, { readAhead: Object.fromEntries(reads) });
}
