import type { LargeFile } from "@/platform/backupFiles.types";
import type { StoredRow } from "@/platform/database.types";
import { admit, imagesOf, toStored, UnreadableRecordError } from "@/store/format";
import { pacer } from "@/store/slices";
import { SHOP_TABLES, TABLES, type TableName } from "@/store/tables";

import { openArchive, type Archive } from "./archive";
import {
  BackupRefusal,
  damaged,
  partPath,
  stretch,
  UNREADABLE_PATH,
  type Manifest,
  type Report,
} from "./layout";

/** Most of an image's time is spent waiting for the disk, and a few can wait together. */
const IMAGES_AT_ONCE = 4;

/** Takes a backup's contents as they pass their checks. */
export interface Receiver {
  rows(table: TableName, rows: StoredRow[]): Promise<void>;
  image(name: string, bytes: Uint8Array): Promise<void>;
}

function badRecord(table: TableName, place: string, reason: string): BackupRefusal {
  return new BackupRefusal(`This backup has a bad record: ${TABLES[table].noun} ${place} (${reason}).`);
}

async function readPart(
  archive: Archive,
  table: TableName,
  path: string,
  ids: Set<string>,
): Promise<StoredRow[]> {
  const values = await archive.readJson(path);
  if (!Array.isArray(values)) throw damaged(path);
  const rows: StoredRow[] = [];
  const pace = pacer();
  for (const value of values) {
    const place = `${rows.length + 1} in ${path}`;
    try {
      const row = toStored(table, admit(table, archive.manifest.format, value));
      if (ids.has(row.id)) throw badRecord(table, place, "another has the same id");
      ids.add(row.id);
      rows.push(row);
    } catch (error) {
      throw error instanceof UnreadableRecordError ? badRecord(table, place, error.reason) : error;
    }
    await pace();
  }
  return rows;
}

/** Gives the names of the images that the records need. */
async function readRecords(archive: Archive, report: Report, receiver?: Receiver): Promise<Set<string>> {
  const { tables } = archive.manifest;
  const allParts = Object.values(tables).reduce((sum, { parts }) => sum + parts, 0);
  const imageNames = new Set<string>();
  let partsRead = 0;
  for (const table of SHOP_TABLES) {
    const { records, parts } = tables[table] ?? { records: 0, parts: 0 };
    const ids = new Set<string>();
    for (let part = 1; part <= parts; part++) {
      report(partsRead++ / allParts);
      const rows = await readPart(archive, table, partPath(table, part), ids);
      for (const name of rows.flatMap(imagesOf)) imageNames.add(name);
      await receiver?.rows(table, rows);
    }
    if (ids.size !== records) {
      const noun = TABLES[table].noun;
      throw new BackupRefusal(
        `This backup is incomplete: it lists ${records} ${noun} records and holds ${ids.size}.`,
      );
    }
  }
  return imageNames;
}

/** Checks every record and image of a backup, a piece at a time, and says what it holds. It changes nothing itself. */
export async function readBackup(file: LargeFile, report: Report, receiver?: Receiver): Promise<Manifest> {
  const archive = await openArchive(file);
  const { manifest } = archive;
  if (manifest.unreadableRecords > 0) await archive.readJson(UNREADABLE_PATH);
  const imageNames = await readRecords(archive, stretch(report, 0, 0.4), receiver);
  for (const name of manifest.missingImages) imageNames.delete(name);

  const reportImages = stretch(report, 0.4, 1);
  const pace = pacer();
  const names = [...imageNames];
  for (let index = 0; index < names.length; index += IMAGES_AT_ONCE) {
    reportImages(index / names.length);
    const copying = names.slice(index, index + IMAGES_AT_ONCE).map(async (name) => {
      const bytes = await archive.readImage(name);
      await receiver?.image(name, bytes);
    });
    // After a failure the caller cleans up, so no write may still be on its way.
    await Promise.allSettled(copying);
    await Promise.all(copying);
    await pace();
  }
  report(1);
  return manifest;
}
