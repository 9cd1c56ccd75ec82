import { toByteArray } from "base64-js";

import { IMAGE_TYPES, type ImageFormat } from "./encode.types";

interface Sheet {
  width: number;
  height: number;
  format: ImageFormat;
  quality: number;
}

/** Paints on a plain browser canvas and has the browser encode it. */
export async function canvasBytes(
  { width, height, format, quality }: Sheet,
  paint: (context: CanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // The pixels go straight to the encoder, so they stay off the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`There is not enough memory for a ${width} x ${height} px picture.`);
  paint(context);
  // Chromium's toBlob waits for an idle moment, which after a scroll can be a second away.
  const url = canvas.toDataURL(IMAGE_TYPES[format], quality);
  // Frees the pixels now rather than at the next collection.
  canvas.width = 0;
  return toByteArray(url.slice(url.indexOf(",") + 1));
}
