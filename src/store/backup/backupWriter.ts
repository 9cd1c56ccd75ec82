import type { StoredDocument } from "@/platform/database.types";
import { FORMAT_VERSION, imagesOf } from "@/store/format";
import type { TableName } from "@/store/tables";

import {
  APP_ID,
  imagePath,
  MANIFEST_PATH,
  partPath,
  UNREADABLE_PATH,
  type Manifest,
  type Report,
} from "./layout";
import { createZipWriter } from "./zipWriter";

/** A part this long parses in a few milliseconds on a phone. */
const PART_CHARACTERS = 400_000;

export interface BackupWriter {
  /** Each table's records come together, and in the current format. */
  addRecord(table: TableName, record: object): Promise<void>;
  setApart(table: TableName, stored: StoredDocument): void;
  /** Adds the images that the records name, one at a time. `readImage` gives null for one that is lost. */
  finish(readImage: (name: string) => Promise<Uint8Array | null>, report: Report): Promise<void>;
}

export function createBackupWriter(
  append: (bytes: Uint8Array) => Promise<void>,
  createdAt: string,
): BackupWriter {
  const zip = createZipWriter(append, new Date(createdAt));
  const tables: Manifest["tables"] = {};
  const unreadable: object[] = [];
  const imageNames = new Set<string>();
  let part: { table: TableName; documents: string[]; characters: number } | null = null;

  const addText = (path: string, text: string): Promise<void> =>
    zip.add(path, new TextEncoder().encode(`${text}\n`));

  function noteImages(document: string): void {
    for (const name of imagesOf({ document })) imageNames.add(name);
  }

  async function closePart(): Promise<void> {
    if (!part) return;
    const { table, documents } = part;
    part = null;
    const counts = (tables[table] ??= { records: 0, parts: 0 });
    counts.records += documents.length;
    await addText(partPath(table, ++counts.parts), `[\n${documents.join(",\n")}\n]`);
  }

  return {
    async addRecord(table, record) {
      if (part && (part.table !== table || part.characters > PART_CHARACTERS)) await closePart();
      const document = JSON.stringify(record);
      part ??= { table, documents: [], characters: 0 };
      part.documents.push(document);
      part.characters += document.length;
      noteImages(document);
    },
    setApart(table, stored) {
      unreadable.push({ table, ...stored });
      noteImages(stored.document);
    },
    async finish(readImage, report) {
      await closePart();
      if (unreadable.length > 0) await addText(UNREADABLE_PATH, JSON.stringify(unreadable, null, 2));
      const missingImages: string[] = [];
      for (const [index, name] of [...imageNames].entries()) {
        report(index / imageNames.size);
        const bytes = await readImage(name);
        if (bytes) await zip.add(imagePath(name), bytes);
        else missingImages.push(name);
      }
      const manifest: Manifest = {
        app: APP_ID,
        format: FORMAT_VERSION,
        createdAt,
        tables,
        unreadableRecords: unreadable.length,
        missingImages,
      };
      await addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
      await zip.finish();
    },
  };
}
