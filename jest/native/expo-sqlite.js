const path = require("node:path");

const Sqlite = require("libsql");

const device = require("../device");

/** Real SQLite on a real file, behind the part of expo-sqlite's interface that the app uses. */
exports.openDatabaseAsync = async (name) => {
  const sqlite = new Sqlite(path.join(device.folder("documents/SQLite"), name));
  device.sqlite = sqlite;
  const database = {
    closeAsync: async () => void sqlite.close(),
    async execAsync(sql) {
      device.beforeWrite?.(sql);
      sqlite.exec(sql);
    },
    async runAsync(sql, values) {
      device.beforeWrite?.(sql, values);
      return sqlite.prepare(sql).run(values);
    },
    async getAllAsync(sql, values) {
      await device.beforeRead?.(sql, values);
      return Array.from(sqlite.prepare(sql).all(values), (row) => ({ ...row }));
    },
    getFirstAsync: async (sql, values) => (await database.getAllAsync(sql, values))[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await database.execAsync("BEGIN");
        await task();
        await database.execAsync("COMMIT");
      } catch (error) {
        if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
        throw error;
      }
    },
  };
  return database;
};
