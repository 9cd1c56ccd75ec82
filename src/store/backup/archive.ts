import type { LargeFile } from "@/platform/backupFiles.types";
import { matchesImageName } from "@/platform/imageNames";
import { describeError, FORMAT_VERSION, NewerFormatError } from "@/store/format";

import {
  BackupRefusal,
  damaged,
  identitySchema,
  imagePath,
  MANIFEST_PATH,
  manifestSchema,
  MAX_IMAGE_MB,
  MAX_JSON_MB,
  MAX_TOTAL_GB,
  NOT_A_BACKUP,
  pastLimit,
  type Manifest,
} from "./layout";
import { hasItsCrc, listZip, readZipEntry, type ZipEntry } from "./zipReader";

/** A backup's files by their paths inside it, each checked as it is read. */
export interface Archive {
  manifest: Manifest;
  readJson(path: string): Promise<unknown>;
  readImage(name: string): Promise<Uint8Array>;
}

const LEAVES_THE_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** A backup that was unzipped and zipped again may sit in a folder, beside files that the computer added. */
function folderOfBackup(entries: readonly ZipEntry[]): string {
  const [manifest, another] = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifest) throw new BackupRefusal(NOT_A_BACKUP);
  if (another)
    throw new BackupRefusal("This zip holds more than one backup. Zip only the one that you want.");
  return manifest.name.slice(0, -MANIFEST_PATH.length);
}

function refuseUnsafe(entries: readonly ZipEntry[]): void {
  const outside = entries.find(({ name }) => LEAVES_THE_FOLDER.test(name));
  if (outside)
    throw new BackupRefusal(`This backup names a path outside the app's store: ${outside.name.slice(0, 80)}`);
  if (entries.reduce((sum, entry) => sum + entry.sizeBytes, 0) > MAX_TOTAL_GB * 1e9) {
    throw pastLimit(`it expands past ${MAX_TOTAL_GB} GB`);
  }
}

function toManifest(value: unknown): Manifest {
  const identity = identitySchema.safeParse(value);
  if (!identity.success) throw new BackupRefusal(NOT_A_BACKUP);
  if (identity.data.format > FORMAT_VERSION) throw new NewerFormatError("This backup", identity.data.format);
  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success)
    throw new BackupRefusal(
      `This backup's ${MANIFEST_PATH} is not valid (${describeError(manifest.error)}).`,
    );
  return manifest.data;
}

export async function openArchive(file: LargeFile): Promise<Archive> {
  const entries = await listZip(file);
  const folder = folderOfBackup(entries);
  refuseUnsafe(entries);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));

  function find(path: string, kind: string, limitMb: number): ZipEntry {
    const entry = byName.get(folder + path);
    if (!entry) throw new BackupRefusal(`This backup is incomplete: it lacks ${kind} (${path}).`);
    if (entry.sizeBytes > limitMb * 1e6) throw pastLimit(`${path} expands past ${limitMb} MB`);
    return entry;
  }

  async function readJson(path: string): Promise<unknown> {
    const entry = find(path, "a file of records", MAX_JSON_MB);
    const bytes = await readZipEntry(file, entry);
    if (!(await hasItsCrc(entry, bytes))) throw damaged(path);
    try {
      return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
    } catch {
      throw new BackupRefusal(`This backup is damaged: ${path} is not valid JSON in UTF-8.`);
    }
  }

  async function readImage(name: string): Promise<Uint8Array> {
    const bytes = await readZipEntry(file, find(imagePath(name), "an image", MAX_IMAGE_MB));
    if (!(await matchesImageName(bytes, name))) throw damaged(imagePath(name));
    return bytes;
  }

  return { manifest: toManifest(await readJson(MANIFEST_PATH)), readJson, readImage };
}
