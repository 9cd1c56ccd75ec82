import { buf } from "crc-32";

/** The records of a zip file, as in PKWARE's APPNOTE.TXT: each one's signature and the size of its fixed part. */
export const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, bytes: 46 };
export const END = { signature: 0x06054b50, bytes: 22 };
export const END_64 = { signature: 0x06064b50, bytes: 56 };
export const END_64_LOCATOR = { signature: 0x07064b50, bytes: 20 };

/** A field at its maximum says that the true value is in a Zip64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;
export const EXTRA_64_TAG = 1;

export const STORED = 0;
export const DEFLATED = 8;

const CRC_STEP_BYTES = 256 * 1024;

export async function crc32(bytes: Uint8Array, pace: () => Promise<void>): Promise<number> {
  let crc = 0;
  for (let at = 0; at < bytes.length; at += CRC_STEP_BYTES) {
    crc = buf(bytes.subarray(at, at + CRC_STEP_BYTES), crc);
    await pace();
  }
  return crc >>> 0;
}
