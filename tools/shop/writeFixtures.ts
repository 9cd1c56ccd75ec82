import { cp, mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { LargeFile } from "@/platform/backupFiles.types";
import { exportBackup } from "@/store/backup/exportBackup";
import { importBackup } from "@/store/backup/importBackup";
import { commit } from "@/store/commit";
import { FORMAT_VERSION } from "@/store/format";
import { getSettings, updateSettings } from "@/store/settings";

import { fixtureChanges, fixtureSettings } from "./fixtureRecords";
import { writeShopBackup } from "./writeShopBackup";

const device = require("../../jest/device") as {
  folder(name: string): string;
  erase(): void;
  sqlite: { exec(sql: string): void };
};

const quietly = (): void => undefined;
const inMemory = (bytes: Uint8Array): LargeFile => ({
  sizeBytes: bytes.length,
  read: async (at, length) => bytes.subarray(at, at + length),
});

/** Writes a backup and a phone's documents folder in the current format. A released format's files never change. */
async function writeFixtures(): Promise<void> {
  const folder = path.join("fixtures", `format-${FORMAT_VERSION}`);
  await mkdir("fixtures", { recursive: true });
  await mkdir(folder);
  const backupPath = path.join(folder, "backup.zip");
  await writeShopBackup(backupPath, { mockups: 3, photos: 1, patches: 1, orders: 2 });

  await importBackup(inMemory(await readFile(backupPath)), quietly);
  const logo = getSettings().shopLogoUri as string;
  await updateSettings(fixtureSettings(logo));
  await commit(fixtureChanges(logo));

  const pieces: Uint8Array[] = [];
  const contents = (): LargeFile => inMemory(Buffer.concat(pieces));
  await exportBackup({ append: async (bytes) => void pieces.push(bytes), contents }, quietly);
  await writeFile(backupPath, pieces);
  // Leaves a safety copy beside the shop.
  await importBackup(contents(), quietly);

  device.sqlite.exec("PRAGMA wal_checkpoint(TRUNCATE)");
  await cp(device.folder("documents"), path.join(folder, "documents"), {
    recursive: true,
    filter: (file) => !/-(wal|shm)$/.test(file),
  });
  device.erase();
}

void writeFixtures();
