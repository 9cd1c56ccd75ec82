import { Inflate } from "fflate";

import type { LargeFile } from "@/platform/backupFiles.types";
import { pacer } from "@/store/slices";

import { BackupRefusal, damaged, MAX_FILES, NOT_A_BACKUP, pastLimit } from "./layout";
import {
  crc32,
  DEFLATED,
  DIRECTORY_HEADER,
  END,
  END_64,
  END_64_LOCATOR,
  EXTRA_64_TAG,
  LOCAL_HEADER,
  MAX_16,
  MAX_32,
  STORED,
} from "./zipFormat";

const ENCRYPTED = 1;
const CRC_FOLLOWS_DATA = 1 << 3;
const MAX_DIRECTORY_BYTES = MAX_FILES * 256;
const READ_STEP_BYTES = 1 << 20;
/** Deflate expands up to a thousandfold, so this bounds what one step can produce. */
const INFLATE_STEP_BYTES = 16 * 1024;

export interface ZipEntry {
  /** With forward slashes, whichever the zip has. */
  name: string;
  sizeBytes: number;
  packedBytes: number;
  headerAt: number;
  flags: number;
  method: number;
  crc: number;
}

/** The little-endian number of `length` bytes at `at`. */
function uint(bytes: Uint8Array, at: number, length: 2 | 4 | 8): number {
  let value = 0;
  for (let place = length - 1; place >= 0; place--) value = value * 256 + (bytes[at + place] ?? 0);
  return value;
}

const decoder = new TextDecoder();

function nameIn(bytes: Uint8Array): string {
  return decoder.decode(bytes).replaceAll("\\", "/");
}

async function readExactly(
  file: LargeFile,
  offset: number,
  length: number,
  what: string,
): Promise<Uint8Array> {
  if (offset + length > file.sizeBytes) throw damaged(what);
  return file.read(offset, length);
}

const INDEX = "its list of files";

async function locateDirectory(file: LargeFile): Promise<{ count: number; bytes: number; at: number }> {
  const tailBytes = Math.min(file.sizeBytes, END_64_LOCATOR.bytes + END.bytes + MAX_16);
  const tail = await file.read(file.sizeBytes - tailBytes, tailBytes);
  let end = tail.length - END.bytes;
  while (end >= 0 && (tail[end] !== 0x50 || uint(tail, end, 4) !== END.signature)) end--;
  if (end < 0) {
    const startsAsZip = uint(await file.read(0, 4), 0, 4) === LOCAL_HEADER.signature;
    throw new BackupRefusal(
      startsAsZip ? "This backup is cut short. Copy or download it again." : NOT_A_BACKUP,
    );
  }
  const locator = end - END_64_LOCATOR.bytes;
  if (locator < 0 || uint(tail, locator, 4) !== END_64_LOCATOR.signature) {
    return { count: uint(tail, end + 10, 2), bytes: uint(tail, end + 12, 4), at: uint(tail, end + 16, 4) };
  }
  const end64 = await readExactly(file, uint(tail, locator + 8, 8), END_64.bytes, INDEX);
  if (uint(end64, 0, 4) !== END_64.signature) throw damaged(INDEX);
  return { count: uint(end64, 32, 8), bytes: uint(end64, 40, 8), at: uint(end64, 48, 8) };
}

function widen(entry: ZipEntry, extra: Uint8Array): ZipEntry {
  let at = 0;
  while (at < extra.length && uint(extra, at, 2) !== EXTRA_64_TAG) at += 4 + uint(extra, at + 2, 2);
  for (const field of ["sizeBytes", "packedBytes", "headerAt"] as const) {
    if (at >= extra.length || entry[field] !== MAX_32) continue;
    entry[field] = uint(extra, at + 4, 8);
    at += 8;
  }
  return entry;
}

/** Reads the central directory. Walking the files front to back, as fflate's Unzip does, can mistake data for a header. */
export async function listZip(file: LargeFile): Promise<ZipEntry[]> {
  const found = await locateDirectory(file);
  if (found.at + found.bytes > file.sizeBytes) throw damaged(INDEX);
  if (found.count > MAX_FILES || found.bytes > MAX_DIRECTORY_BYTES) {
    throw pastLimit(`it holds more than ${MAX_FILES.toLocaleString("en-US")} files`);
  }
  const directory = await file.read(found.at, found.bytes);
  const entries: ZipEntry[] = [];
  const pace = pacer();
  for (let at = 0; entries.length < found.count; await pace()) {
    if (uint(directory, at, 4) !== DIRECTORY_HEADER.signature) throw damaged(INDEX);
    const nameAt = at + DIRECTORY_HEADER.bytes;
    const extraAt = nameAt + uint(directory, at + 28, 2);
    const commentAt = extraAt + uint(directory, at + 30, 2);
    const entry = {
      name: nameIn(directory.subarray(nameAt, extraAt)),
      flags: uint(directory, at + 8, 2),
      method: uint(directory, at + 10, 2),
      crc: uint(directory, at + 16, 4),
      packedBytes: uint(directory, at + 20, 4),
      sizeBytes: uint(directory, at + 24, 4),
      headerAt: uint(directory, at + 42, 4),
    };
    entries.push(widen(entry, directory.subarray(extraAt, commentAt)));
    at = commentAt + uint(directory, at + 32, 2);
  }
  return entries;
}

async function inflate(file: LargeFile, dataAt: number, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.sizeBytes);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    if (filled + chunk.length > bytes.length)
      throw pastLimit(`${entry.name} expands past the size that it states`);
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  const pace = pacer();
  for (let done = 0; done < entry.packedBytes; done += READ_STEP_BYTES) {
    const packed = await readExactly(
      file,
      dataAt + done,
      Math.min(READ_STEP_BYTES, entry.packedBytes - done),
      entry.name,
    );
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES, await pace()) {
      try {
        inflater.push(
          packed.subarray(at, at + INFLATE_STEP_BYTES),
          done + at + INFLATE_STEP_BYTES >= entry.packedBytes,
        );
      } catch (error) {
        throw error instanceof BackupRefusal ? error : damaged(entry.name);
      }
    }
  }
  return bytes;
}

/** Never gives more than the entry's stated size. The caller checks the bytes, by `hasItsCrc` or something stronger. */
export async function readZipEntry(file: LargeFile, entry: ZipEntry): Promise<Uint8Array> {
  if (entry.flags & ENCRYPTED)
    throw new BackupRefusal("This zip has a password. Zip the backup again without one.");
  const header = await readExactly(file, entry.headerAt, LOCAL_HEADER.bytes, entry.name);
  const agrees =
    uint(header, 0, 4) === LOCAL_HEADER.signature &&
    uint(header, 8, 2) === entry.method &&
    (uint(header, 6, 2) & CRC_FOLLOWS_DATA || uint(header, 14, 4) === entry.crc);
  if (!agrees) throw damaged(entry.name);

  const dataAt = entry.headerAt + LOCAL_HEADER.bytes + uint(header, 26, 2) + uint(header, 28, 2);
  if (entry.method === STORED) return readExactly(file, dataAt, entry.sizeBytes, entry.name);
  if (entry.method === DEFLATED) return inflate(file, dataAt, entry);
  throw new BackupRefusal(
    "This zip is compressed in an unusual way. Zip the backup again with Deflate or no compression.",
  );
}

export async function hasItsCrc(entry: ZipEntry, bytes: Uint8Array): Promise<boolean> {
  return (await crc32(bytes, pacer())) === entry.crc;
}
