import {
  browserDatabase,
  deleteOtherDatabase,
  hasOtherDatabase,
  switchDatabases,
  writeDurably,
} from "./browserDatabase";
import type { Database, IdRange } from "./database.types";

const WRITE_LOCK = "hat-mockup-write";
const TAB_LOCK = "hat-mockup-tab";

let otherTabs: BroadcastChannel | null = null;

/** In IndexedDB's order an array comes after every string. */
function keysIn(collection: string, range?: IdRange): IDBKeyRange {
  return IDBKeyRange.bound([collection, range?.after ?? ""], [collection, range?.before ?? []], true, true);
}

export const database: Database = {
  async open(onWriteElsewhere) {
    if (!isSecureContext)
      throw new Error("A browser can only keep a shop at an https address or on localhost.");
    await browserDatabase();
    if (!otherTabs) {
      otherTabs = new BroadcastChannel("hat-mockup");
      // Every tab shares this lock until it closes, so its holders are the open tabs.
      await new Promise<void>((held) => {
        void navigator.locks.request(TAB_LOCK, { mode: "shared" }, () => new Promise(() => held()));
      });
    }
    otherTabs.onmessage = onWriteElsewhere;
  },
  async read(collection, id) {
    const transaction = (await browserDatabase()).transaction(["cells", "documents"]);
    const [listed, stored] = await Promise.all([
      transaction.objectStore("cells").get([collection, id]),
      transaction.objectStore("documents").get([collection, id]),
      transaction.done,
    ]);
    return stored ? { ...stored, cells: listed?.cells ?? "" } : null;
  },
  readCells: async (collection, range) =>
    (await browserDatabase()).getAll("cells", keysIn(collection, range), range.limit),
  readDocuments: async (collection, range) =>
    (await browserDatabase()).getAll("documents", keysIn(collection, range), range.limit),
  count: async (collection) => (await browserDatabase()).count("cells", keysIn(collection)),
  async write(writes) {
    await writeDurably(["cells", "documents"], function* (transaction) {
      const cellStore = transaction.objectStore("cells");
      const documentStore = transaction.objectStore("documents");
      for (const write of writes) {
        if (write.kind === "put") {
          const { id, format, cells, document } = write.row;
          yield cellStore.put({ id, format, cells }, [write.collection, id]);
          yield documentStore.put({ id, format, document }, [write.collection, id]);
        } else {
          const keys =
            write.kind === "clear"
              ? keysIn(write.collection)
              : IDBKeyRange.only([write.collection, write.id]);
          yield cellStore.delete(keys);
          yield documentStore.delete(keys);
        }
      }
    });
    otherTabs?.postMessage(null);
  },
  // A page has no say in when the browser compacts its files.
  scrub: async () => undefined,
  exclusively: async (task) => navigator.locks.request(WRITE_LOCK, task),
  async isOpenElsewhere() {
    const { held = [] } = await navigator.locks.query();
    return held.filter((lock) => lock.name === TAB_LOCK).length > 1;
  },
  switchToOther: switchDatabases,
  hasOther: hasOtherDatabase,
  deleteOther: deleteOtherDatabase,
  keepForGood: () => navigator.storage.persist(),
};
