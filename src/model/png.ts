import { buf as crc32 } from "crc-32";

const SIGNATURE_BYTES = 8;
/** Length, type and checksum. */
const FRAME_BYTES = 12;
const CHECKSUM_STEP_BYTES = 256 * 1024;
const METERS_PER_INCH = 0.0254;

export interface PngChunk {
  type: string;
  /** Where the chunk starts in the file, and where the next one does. */
  start: number;
  end: number;
}

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The chunks up to IEND, or null when the file stops before that. */
export function pngChunks(png: Uint8Array): PngChunk[] | null {
  const view = viewOf(png);
  const chunks: PngChunk[] = [];
  let start = SIGNATURE_BYTES;
  while (start + FRAME_BYTES <= png.length) {
    const type = String.fromCharCode(...png.subarray(start + 4, start + 8));
    const end = start + FRAME_BYTES + view.getUint32(start);
    chunks.push({ type, start, end });
    if (type === "IEND") return chunks;
    start = end;
  }
  return null;
}

/** Whether the format leaves room for transparency: an alpha channel, or a tRNS chunk. */
export function canBeTransparent(png: Uint8Array, chunks: PngChunk[]): boolean {
  const colorType = png[25]!;
  return (colorType & 4) !== 0 || chunks.some(({ type }) => type === "tRNS");
}

/**
 * Checks the chunks that hold the picture. Skia decodes a damaged file as far as it can and leaves the rest clear,
 * which would pass for transparency. `pause` is awaited between steps, so that a large file does not hold the thread.
 */
export async function checksumsHold(
  png: Uint8Array,
  chunks: PngChunk[],
  pause: () => Promise<void>,
): Promise<boolean> {
  const view = viewOf(png);
  for (const { type, start, end } of chunks) {
    if (!["IHDR", "PLTE", "tRNS", "IDAT"].includes(type)) continue;
    let checksum = 0;
    for (let at = start + 4; at < end - 4; at += CHECKSUM_STEP_BYTES) {
      checksum = crc32(png.subarray(at, Math.min(at + CHECKSUM_STEP_BYTES, end - 4)), checksum);
      await pause();
    }
    if (checksum !== view.getInt32(end - 4)) return false;
  }
  return true;
}

/** Writes the resolution into a PNG that has none, so that a laser program opens it at its real size. */
export function withResolution(png: Uint8Array, pxPerIn: number): Uint8Array {
  const chunk = new Uint8Array(FRAME_BYTES + 9);
  const view = viewOf(chunk);
  const pxPerMeter = Math.round(pxPerIn / METERS_PER_INCH);
  view.setUint32(0, 9);
  chunk.set(new TextEncoder().encode("pHYs"), 4);
  view.setUint32(8, pxPerMeter);
  view.setUint32(12, pxPerMeter);
  view.setUint8(16, 1);
  view.setInt32(17, crc32(chunk.subarray(4, 17)));

  const afterHeader = pngChunks(png)![0]!.end;
  const result = new Uint8Array(png.length + chunk.length);
  result.set(png.subarray(0, afterHeader));
  result.set(chunk, afterHeader);
  result.set(png.subarray(afterHeader), afterHeader + chunk.length);
  return result;
}
