import { imageMeta } from "image-meta";

import { pngChunks } from "./png";

export const MAX_LOGO_PX = 4096;
const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
const MAX_MEGAPIXELS = 64;

const NOT_TRANSPARENT_PNG = "Logo must be a transparent PNG";

interface Refusal {
  message: string;
  advice?: string;
}

/** Why a file is no logo. Only `hasBackground` can go on to Remove background. */
export const LOGO_PROBLEMS = {
  hasBackground: { message: NOT_TRANSPARENT_PNG },
  vector: {
    message: NOT_TRANSPARENT_PNG,
    advice:
      "SVG and PDF files can't be opened here. Ask the customer for a PNG with a transparent background, at least 1,000 pixels wide. A screenshot of this file also works.",
  },
  notAPicture: {
    message: NOT_TRANSPARENT_PNG,
    advice: "This file is not a picture that can be opened here. Choose a PNG, JPEG, WebP or HEIC file.",
  },
  empty: { message: "This file is empty", advice: "Ask the customer to send it again." },
  truncated: {
    message: "This file is incomplete",
    advice: "It stops partway through. Download it again, or ask the customer to send it again.",
  },
  damaged: { message: "This file is damaged", advice: "Ask the customer to send it again." },
  blank: {
    message: "This PNG is blank",
    advice: "Every pixel is transparent. Ask the customer to export it again with the logo showing.",
  },
  tooManyBytes: {
    message: `This file is over ${MAX_FILE_MB} MB`,
    advice: `Ask for a smaller copy. ${MAX_LOGO_PX} pixels on the longest side is plenty.`,
  },
  tooManyPixels: {
    message: `This picture is over ${MAX_MEGAPIXELS} megapixels`,
    advice: `Ask for a smaller copy. ${MAX_LOGO_PX} pixels on the longest side is plenty.`,
  },
} satisfies Record<string, Refusal>;

export type LogoProblem = keyof typeof LOGO_PROBLEMS;

const BITMAP_FORMATS = ["png", "jpg", "webp", "gif", "bmp", "heic", "avif"] as const;
type BitmapFormat = (typeof BITMAP_FORMATS)[number];

function jpegIsWhole(bytes: Uint8Array): boolean {
  // An embedded thumbnail has an end marker of its own, so the search starts at the picture's first scan.
  let at = 2;
  while (at + 3 < bytes.length && bytes[at] === 0xff && bytes[at + 1] !== 0xda) {
    at += 2 + bytes[at + 2]! * 256 + bytes[at + 3]!;
  }
  do at = bytes.indexOf(0xff, at + 1);
  while (at >= 0 && bytes[at + 1] !== 0xd9);
  return at >= 0;
}

function isWhole(bytes: Uint8Array, format: BitmapFormat): boolean {
  if (format === "png") return pngChunks(bytes) !== null;
  if (format === "jpg") return jpegIsWhole(bytes);
  if (format !== "webp") return true;
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length;
}

function problemFromOpening(bytes: Uint8Array): LogoProblem {
  const opening = String.fromCharCode(...bytes.subarray(0, 1024));
  if (opening.startsWith("\x89PNG") || opening.startsWith("\xff\xd8\xff")) {
    return isWhole(bytes, bytes[0] === 0x89 ? "png" : "jpg") ? "damaged" : "truncated";
  }
  return /%PDF-|%!PS|<svg/.test(opening) ? "vector" : "notAPicture";
}

/** What a file is, by its bytes and not its name, or why it is refused. Nothing is decoded. */
export function inspectLogoFile(bytes: Uint8Array): { format: BitmapFormat } | { problem: LogoProblem } {
  if (bytes.length === 0) return { problem: "empty" };
  if (bytes.length > MAX_FILE_BYTES) return { problem: "tooManyBytes" };
  let header;
  try {
    header = imageMeta(bytes);
  } catch {
    return { problem: problemFromOpening(bytes) };
  }
  const format = BITMAP_FORMATS.find((known) => known === header.type);
  if (!format) return { problem: header.type === "svg" ? "vector" : "notAPicture" };
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) return { problem: "tooManyPixels" };
  return isWhole(bytes, format) ? { format } : { problem: "truncated" };
}
