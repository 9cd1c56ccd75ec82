import {
  deleteDB,
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPTransaction,
  type StoreNames,
} from "idb";

import type { StoredCells, StoredDocument } from "./database.types";

type RowKey = [collection: string, id: string];

/** Cells and documents are apart so that loading a list never copies a document. */
interface Stores extends DBSchema {
  cells: { key: RowKey; value: StoredCells };
  documents: { key: RowKey; value: StoredDocument };
  images: { key: string; value: Uint8Array<ArrayBuffer> };
}

const NAMES = ["hat-mockup", "hat-mockup-2"] as const;
const USED_KEY = "hat-mockup.store";
const OTHER_KEY = "hat-mockup.other-store";

const usedName = (): string => localStorage.getItem(USED_KEY) ?? NAMES[0];

let connection: Promise<IDBPDatabase<Stores>> | null = null;

function forget(): void {
  connection = null;
}

export function hasOtherDatabase(): boolean {
  try {
    return localStorage.getItem(OTHER_KEY) !== null;
  } catch {
    // The recovery screen asks, and it is what shows in a browser that allows no storage at all.
    return false;
  }
}

export function switchDatabases(): void {
  const left = usedName();
  localStorage.setItem(OTHER_KEY, left);
  localStorage.setItem(USED_KEY, left === NAMES[0] ? NAMES[1] : NAMES[0]);
  void connection?.then(
    (open) => open.close(),
    () => undefined,
  );
  forget();
}

export async function deleteOtherDatabase(): Promise<void> {
  const other = localStorage.getItem(OTHER_KEY);
  if (other !== null && other !== usedName()) await deleteDB(other);
  localStorage.removeItem(OTHER_KEY);
}

/** The web build's one IndexedDB connection. Safari drops it in the background, and the next call opens another. */
export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  connection ??= openDB<Stores>(usedName(), 1, {
    upgrade(created) {
      for (const name of ["cells", "documents", "images"] as const) created.createObjectStore(name);
    },
    blocking(_current, _wanted, event) {
      (event.target as IDBDatabase).close();
      forget();
    },
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return connection;
}

/** Makes the requests in one transaction, all or none, and resolves when they are on the disk. */
export async function writeDurably<const Names extends StoreNames<Stores>[]>(
  names: Names,
  request: (transaction: IDBPTransaction<Stores, Names, "readwrite">) => Iterable<Promise<unknown>>,
): Promise<void> {
  const transaction = (await browserDatabase()).transaction(names, "readwrite", { durability: "strict" });
  const pending: Promise<unknown>[] = [transaction.done];
  try {
    for (const made of request(transaction)) pending.push(made);
  } catch (error) {
    // A request that throws as it is made leaves the earlier ones to commit unless they are called off.
    transaction.abort();
    await Promise.allSettled(pending);
    throw error;
  }
  await Promise.all(pending).catch((error: unknown) => {
    // A full disk aborts the transaction, and only the transaction knows why.
    throw transaction.error ?? error;
  });
}
