import { database } from "@/platform/database";
import type { StoredDocument } from "@/platform/database.types";

import { forEachPage, pacer } from "./slices";

const PAGE_DOCUMENTS = 100;

/** Visits every record of a collection as it is stored, without holding the thread or more than a page of them. */
export function forEachDocument(
  collection: string,
  visit: (stored: StoredDocument) => Promise<void> | void,
): Promise<void> {
  const pace = pacer();
  return forEachPage(
    PAGE_DOCUMENTS,
    (range) => database.readDocuments(collection, range),
    async (page) => {
      for (const stored of page) {
        await visit(stored);
        await pace();
      }
    },
  );
}
