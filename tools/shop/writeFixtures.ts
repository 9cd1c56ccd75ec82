import { cp, mkdir, readFile } from "node:fs/promises";
import path from "node:path";

import { importBackup } from "@/store/backup/importBackup";
import { commit, put } from "@/store/commit";
import { FORMAT_VERSION } from "@/store/format";
import { saveDraft } from "@/store/drafts";
import { updateSettings } from "@/store/settings";

import { sampleMockup } from "./sampleRecords";
import { writeShopBackup } from "./writeShopBackup";

const device = require("../../jest/device") as {
  folder(name: string): string;
  erase(): void;
  sqlite: { exec(sql: string): void };
};

/** Writes a backup and a phone's documents folder in the current format. A released format's files never change. */
async function writeFixtures(): Promise<void> {
  const folder = path.join("fixtures", `format-${FORMAT_VERSION}`);
  await mkdir("fixtures", { recursive: true });
  await mkdir(folder);
  const backupPath = path.join(folder, "backup.zip");
  await writeShopBackup(backupPath, { mockups: 3, photos: 1, patches: 1, orders: 2 });

  const zip = await readFile(backupPath);
  await importBackup(
    { sizeBytes: zip.length, read: async (at, length) => zip.subarray(at, at + length) },
    () => undefined,
  );
  await updateSettings({ tourDone: true, pinSet: true });
  await saveDraft(sampleMockup(3));
  const savedAt = "2026-06-01T12:00:00.000Z";
  await commit([
    put("outbox", {
      id: "3f0e7a52-6c1d-4b8e-9a47-2d5c8e1b6f90",
      feedback: { message: "More visors" },
      createdAt: savedAt,
    }),
  ]);

  device.sqlite.exec("PRAGMA wal_checkpoint(TRUNCATE)");
  await cp(device.folder("documents"), path.join(folder, "documents"), {
    recursive: true,
    filter: (file) => !/-(wal|shm)$/.test(file),
  });
  device.erase();
}

void writeFixtures();
