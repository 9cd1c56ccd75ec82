import { IMAGE_TYPES, type ImageFormat } from "./encode.types";

interface Sheet {
  width: number;
  height: number;
  format: ImageFormat;
  quality: number;
}

/** Paints on a plain browser canvas and has the browser encode it, which it does off the main thread. */
export async function canvasBytes(
  { width, height, format, quality }: Sheet,
  paint: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  // The pixels go straight to the encoder, so they stay off the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`There is not enough memory for a ${width} x ${height} px picture.`);
  paint(context);
  const blob = await canvas.convertToBlob({ type: IMAGE_TYPES[format], quality });
  // Frees the pixels now rather than at the next collection.
  canvas.width = 0;
  return new Uint8Array(await blob.arrayBuffer());
}
