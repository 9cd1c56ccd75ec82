import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";
import { imagesInUse } from "@/platform/imageNames";

import { admit, FORMAT_VERSION, imagesOf, toStored } from "./format";
import { showRow } from "./lists";
import { memory, setStoreState, storeState } from "./memory";
import { withStore } from "./open";
import { collectionOf, rootWrite, type Root } from "./root";
import { TABLES, type RecordOf, type TableName } from "./tables";

const MAX_NAMED_CHANGES = 100;

export interface Change {
  table: TableName;
  id: string;
  /** Null removes the row. */
  record: object | null;
}

export function put<Name extends TableName>(table: Name, record: RecordOf<Name>): Change {
  return { table, id: record.id, record };
}

export function remove(table: TableName, id: string): Change {
  return { table, id, record: null };
}

/** Recent hats and colors change with every look around, and are not worth a reminder to back up. */
function isWork({ table, id }: Change): boolean {
  return TABLES[table].home === "shop" && !(table === "settings" && id.startsWith("recent"));
}

/** Writes a transaction with the next root, and gives that root. Only for use inside `withStore`. */
export async function writeWithRoot(writes: readonly Write[], change: Partial<Root>): Promise<Root> {
  const known = storeState().root;
  const root = { ...known, revision: known.revision + 1, changed: null, ...change };
  await database.write([...writes, rootWrite(root)]);
  return root;
}

/** The body of a commit, for callers that are already inside `withStore`. */
export async function applyChanges(
  changes: readonly Change[],
  rootChange: Partial<Root> = {},
): Promise<void> {
  const { live, revision, workRevision } = storeState().root;
  // What could not be read back is never written.
  const rows = changes.map(({ table, id, record }) => ({
    table,
    id,
    row: record && toStored(table, admit(table, FORMAT_VERSION, record)),
  }));
  const writes = rows.map(({ table, id, row }): Write => {
    const collection = collectionOf(table, live);
    return row ? { kind: "put", collection, row } : { kind: "remove", collection, id };
  });
  for (const name of rows.flatMap(({ row }) => (row ? imagesOf(row) : []))) imagesInUse.add(name);

  const root = await writeWithRoot(writes, {
    changed: changes.length <= MAX_NAMED_CHANGES ? changes.map(({ table, id }) => [table, id]) : null,
    workRevision: changes.some(isWork) ? revision + 1 : workRevision,
    ...rootChange,
  });
  memory.transaction(() => {
    setStoreState({ root });
    for (const { table, id, row } of rows) showRow(table, id, row && row.cells);
  });
}

/**
 * Saves the changes in one transaction: on the device first, then in memory. Resolved means saved, and rejected means
 * that nothing changed. Changes that depend on what is stored come from a function, which runs while no one else can
 * write. It may read, but must not commit.
 */
export function commit(changes: readonly Change[] | (() => Promise<readonly Change[]>)): Promise<void> {
  return withStore(async () => {
    const made = typeof changes === "function" ? await changes() : changes;
    if (made.length > 0) await applyChanges(made);
  });
}

/** How IndexedDB, SQLite, Android and iOS each say it. */
const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error));
}

export function reasonOf(error: unknown): string {
  return (error as Partial<Error> | null)?.message || String(error);
}

export function saveErrorMessage(error: unknown): string {
  return isStorageFull(error)
    ? "Storage is full, so this was not saved. Free some space on this device and try again."
    : `This was not saved. ${reasonOf(error)}`;
}
