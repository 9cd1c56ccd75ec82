import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Database, IdRange, StoredRow, Write } from "./database.types";
import { createQueue } from "./queue";
import { otherStoreFiles, storeNames, switchStores } from "./storeFiles";

// Apple's fsync stops at the drive's cache; fullfsync goes through it, and Android ignores the setting.
// `document` comes last so that reading a list never follows a long record's overflow pages.
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_size_limit = 4194304;
  CREATE TABLE IF NOT EXISTS records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    format INTEGER NOT NULL,
    cells TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );`;

let connection: SQLiteDatabase | null = null;

// Any statement on a connection joins the transaction that is open on it, so calls take turns.
const inTurn = createQueue();

function connected<T>(task: (sqlite: SQLiteDatabase) => Promise<T>): Promise<T> {
  return inTurn(() =>
    connection ? task(connection) : Promise.reject(new Error("The database is not open.")),
  );
}

function readRange<T>(column: "cells" | "document", collection: string, range: IdRange): Promise<T[]> {
  const upper = range.before === undefined ? [] : [range.before];
  return connected((sqlite) =>
    sqlite.getAllAsync<T>(
      `SELECT id, format, ${column} FROM records
       WHERE collection = ? AND id > ? ${upper.length ? "AND id < ?" : ""} ORDER BY id LIMIT ?`,
      [collection, range.after, ...upper, range.limit],
    ),
  );
}

function statementFor(write: Write): [sql: string, values: (string | number)[]] {
  switch (write.kind) {
    case "put": {
      const { id, format, cells, document } = write.row;
      return [
        "INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?)",
        [write.collection, id, format, cells, document],
      ];
    }
    case "remove":
      return ["DELETE FROM records WHERE collection = ? AND id = ?", [write.collection, write.id]];
    case "clear":
      return ["DELETE FROM records WHERE collection = ?", [write.collection]];
  }
}

export const database: Database = {
  open: () =>
    inTurn(async () => {
      const former = connection;
      connection = null;
      await former?.closeAsync().catch(() => undefined);
      connection = await openDatabaseAsync(storeNames().used.database);
      await connection.execAsync(SET_UP);
    }),
  read: (collection, id) =>
    connected((sqlite) =>
      sqlite.getFirstAsync<StoredRow>(
        "SELECT id, format, cells, document FROM records WHERE collection = ? AND id = ?",
        [collection, id],
      ),
    ),
  readCells: (collection, range) => readRange("cells", collection, range),
  readDocuments: (collection, range) => readRange("document", collection, range),
  count: (collection) =>
    connected(async (sqlite) => {
      const sql = "SELECT count(*) AS count FROM records WHERE collection = ?";
      return (await sqlite.getFirstAsync<{ count: number }>(sql, [collection]))?.count ?? 0;
    }),
  write: (writes) =>
    connected((sqlite) =>
      sqlite.withTransactionAsync(async () => {
        for (const write of writes) await sqlite.runAsync(...statementFor(write));
      }),
    ),
  // The first checkpoint needs no free space, so the log is emptied even where the rebuild then fails.
  scrub: () =>
    connected((sqlite) =>
      sqlite.execAsync("PRAGMA wal_checkpoint(TRUNCATE); VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"),
    ),
  exclusively: (task) => task(),
  isOpenElsewhere: async () => false,
  switchToOther: switchStores,
  hasOther: () => otherStoreFiles().length > 0,
  async deleteOther() {
    for (const entry of otherStoreFiles()) entry.delete();
  },
  keepForGood: async () => true,
};
