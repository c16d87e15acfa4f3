import type { Page } from '@playwright/test';

/** Makes one of IndexedDB's methods throw, until `heal()` is called in the page. */
export function breakStorage([method, message]) {
  const original = IDBObjectStore.prototype[method];
  IDBObjectStore.prototype[method] = () => {
    throw new Error(message);
  };
  window.heal = () => void (IDBObjectStore.prototype[method] = original);
}

export async function spoilVisits(page: Page, from: string, to: string) {
  await page.evaluate(
    ([search, replacement]) =>
      new Promise(resolve => {
        indexedDB.open('hanken.own.storage').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('entries', 'readwrite');
          transaction.oncomplete = resolve;
          const visits = IDBKeyRange.bound('visit/', 'visit0');
          transaction.objectStore('entries').openCursor(visits).onsuccess = event => {
            const cursor = event.target.result;
            cursor?.update(cursor.value.replace(search, replacement));
            cursor?.continue();
          };
        };
      }),
    [from, to],
  );
}
