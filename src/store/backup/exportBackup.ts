import type { GrowingFile } from "@/platform/backupFiles.types";
import { nowIso } from "@/platform/ids";
import { matchesImageName, MissingImageError } from "@/platform/imageNames";
import { images } from "@/platform/images";
import { applyChanges, put } from "@/store/commit";
import { fromStoredOrNull } from "@/store/format";
import { storeState } from "@/store/memory";
import { withStore } from "@/store/open";
import { collectionOf } from "@/store/root";
import { forEachDocument } from "@/store/scan";
import { SHOP_TABLES } from "@/store/tables";

import { createBackupWriter, type BackupWriter } from "./backupWriter";
import { stretch, type Manifest, type Report } from "./layout";
import { readBackup } from "./readBackup";
import { countRecords, sumOf } from "./shelves";

export interface ExportedBackup {
  manifest: Manifest;
  /** The last change to the shop that it holds. */
  workRevision: number;
}

async function readIntactImage(name: string): Promise<Uint8Array | null> {
  try {
    const bytes = await images.read(name);
    return (await matchesImageName(bytes, name)) ? bytes : null;
  } catch (error) {
    if (error instanceof MissingImageError) return null;
    throw error;
  }
}

/** Saves wait meanwhile, so the records are of one moment. */
function writeRecords(writer: BackupWriter, report: Report): Promise<number> {
  return withStore(async () => {
    const { live, workRevision } = storeState().root;
    const total = sumOf(await countRecords(live));
    let written = 0;
    for (const table of SHOP_TABLES) {
      await forEachDocument(collectionOf(table, live), async (stored) => {
        report(written++ / total);
        const record = fromStoredOrNull(table, stored);
        if (record) await writer.addRecord(table, record);
        else writer.setApart(table, stored);
      });
    }
    return workRevision;
  });
}

/** Writes the shop into `file`, then reads it all back as an import would. */
export async function exportBackup(file: GrowingFile, report: Report): Promise<ExportedBackup> {
  const writer = createBackupWriter((bytes) => file.append(bytes), nowIso());
  const workRevision = await writeRecords(writer, stretch(report, 0, 0.25));
  await writer.finish(readIntactImage, stretch(report, 0.25, 0.65));
  return { manifest: await readBackup(file.contents(), stretch(report, 0.65, 1)), workRevision };
}

/** A backup counts only once it has left the app. */
export function markBackedUp({ manifest, workRevision }: ExportedBackup): Promise<void> {
  const lastBackup = put("deviceSettings", { id: "lastBackupAt", value: manifest.createdAt });
  return withStore(() => applyChanges([lastBackup], { backupRevision: workRevision }));
}
