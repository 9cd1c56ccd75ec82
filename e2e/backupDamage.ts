import type { Page } from "@playwright/test";

/** Cuts a stored document short, behind the app's back. */
export const spoil = (page: Page, collection: string, id: string) =>
  page.evaluate(
    (key) =>
      new Promise((done) => {
        const opening = indexedDB.open("hat-mockup");
        opening.onsuccess = () => {
          const transaction = opening.result.transaction("documents", "readwrite");
          transaction.objectStore("documents").put({ id: key[1], format: 1, document: "{" }, key);
          transaction.oncomplete = done;
        };
      }),
    [collection, id],
  );
