import { concatBytes } from "@noble/hashes/utils.js";

import { pacer } from "@/store/slices";

import {
  crc32,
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

const VERSION = 20;
const VERSION_64 = 45;
const UTF8_NAMES = 1 << 11;
const FLUSH_BYTES = 1 << 20;
const FLUSH_PIECES = 2000;

type Field = [bytes: 2 | 4 | 8, value: number];

function pack(...fields: Field[]): Uint8Array {
  const packed = new Uint8Array(fields.reduce((sum, [bytes]) => sum + bytes, 0));
  let at = 0;
  for (const [bytes, value] of fields) {
    for (let place = 0; place < bytes; place++) packed[at++] = Math.floor(value / 256 ** place) % 256;
  }
  return packed;
}

function dosTime(date: Date): Field[] {
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

function endRecords(count: number, directoryAt: number, endAt: number): Uint8Array {
  const directoryBytes = endAt - directoryAt;
  const count16: Field = [2, Math.min(count, MAX_16)];
  const end = pack(
    [4, END.signature],
    [4, 0],
    count16,
    count16,
    [4, directoryBytes],
    [4, Math.min(directoryAt, MAX_32)],
    [2, 0],
  );
  if (count < MAX_16 && directoryAt < MAX_32) return end;
  return concatBytes(
    pack([4, END_64.signature], [8, END_64.bytes - 12], [2, VERSION_64], [2, VERSION_64], [8, 0]),
    pack([8, count], [8, count], [8, directoryBytes], [8, directoryAt]),
    pack([4, END_64_LOCATOR.signature], [4, 0], [8, endAt], [4, 1]),
    end,
  );
}

export interface ZipWriter {
  add(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Streams an uncompressed zip, holding about one file at a time. fflate's writer has no Zip64, so it stops at
 * 65,535 files or 4 GB, which a shop can outgrow.
 */
export function createZipWriter(append: (bytes: Uint8Array) => Promise<void>, modified: Date): ZipWriter {
  const pace = pacer();
  const directory: Uint8Array[] = [];
  const waiting: Uint8Array[] = [];
  let [offset, flushedTo] = [0, 0];

  async function flush(): Promise<void> {
    flushedTo = offset;
    await append(concatBytes(...waiting.splice(0)));
  }

  async function write(...pieces: Uint8Array[]): Promise<void> {
    waiting.push(...pieces);
    for (const piece of pieces) offset += piece.length;
    if (offset - flushedTo >= FLUSH_BYTES || waiting.length >= FLUSH_PIECES) await flush();
  }

  return {
    async add(name, bytes) {
      const nameBytes = new TextEncoder().encode(name);
      const extra = offset < MAX_32 ? pack() : pack([2, EXTRA_64_TAG], [2, 8], [8, offset]);
      const shared: Field[] = [
        [2, extra.length ? VERSION_64 : VERSION],
        [2, UTF8_NAMES],
        [2, STORED],
        ...dosTime(modified),
        [4, await crc32(bytes, pace)],
        [4, bytes.length],
        [4, bytes.length],
        [2, nameBytes.length],
      ];
      const placed: Field[] = [
        [2, extra.length],
        [2, 0],
        [8, 0],
        [4, Math.min(offset, MAX_32)],
      ];
      directory.push(
        concatBytes(
          pack([4, DIRECTORY_HEADER.signature], [2, VERSION_64], ...shared, ...placed),
          nameBytes,
          extra,
        ),
      );
      await write(pack([4, LOCAL_HEADER.signature], ...shared, [2, 0]), nameBytes, bytes);
    },
    async finish() {
      const directoryAt = offset;
      for (const header of directory) await write(header);
      waiting.push(endRecords(directory.length, directoryAt, offset));
      await flush();
    },
  };
}
