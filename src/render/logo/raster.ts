import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";

import { fitWithin, type Box, type Pixels } from "@/model/pixels";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

export const wholeOf = (image: SkImage): Box => ({
  x: 0,
  y: 0,
  width: image.width(),
  height: image.height(),
});

export function pixelsOf(image: SkImage, alphaType = AlphaType.Unpremul): Pixels {
  const { width, height } = wholeOf(image);
  const data = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType });
  if (!data) throw new Error("The picture's pixels could not be read.");
  return { width, height, data: data as Uint8Array };
}

/** The caller disposes of the image. */
export function imageOf({ width, height, data }: Pixels, alphaType = AlphaType.Unpremul): SkImage {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType };
  const image = scoped((keep) => Skia.Image.MakeImage(info, keep(Skia.Data.fromBytes(data)), width * 4));
  if (!image) throw new Error(`There is not enough memory for a ${width} x ${height} px picture.`);
  return image;
}

/**
 * A decoded, premultiplied copy. An image read from a file decodes again on each draw when it is large, and one
 * with straight alpha takes a dark fringe when it is scaled. The caller disposes of the copy.
 */
export const rasterCopy = (image: SkImage): SkImage =>
  imageOf(pixelsOf(image, AlphaType.Premul), AlphaType.Premul);

export const paintPixels = (width: number, height: number, paint: (canvas: SkCanvas) => void): Pixels =>
  scoped((keep) => pixelsOf(keep(paintImageOnCpu(width, height, paint))));

/** Draws a part of an image over a width and height, averaging when it shrinks. */
function drawPart(canvas: SkCanvas, image: SkImage, part: Box, width: number, height: number): void {
  // Skia turns mipmaps off for a source rectangle, so the whole image is drawn and the canvas does the cropping.
  canvas.save();
  canvas.scale(width / part.width, height / part.height);
  const mipmaps = width < part.width * 0.5 ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageOptions(image, -part.x, -part.y, FilterMode.Linear, mipmaps);
  canvas.restore();
}

/** A part of an image with no side over `longestPx`. The caller disposes of it. */
export function shrink(image: SkImage, part: Box, longestPx: number): SkImage {
  const [width, height] = fitWithin(part, longestPx);
  return paintImageOnCpu(width, height, (canvas) => drawPart(canvas, image, part, width, height));
}

export const samplePixels = (image: SkImage, part: Box, longestPx: number): Pixels =>
  scoped((keep) => pixelsOf(keep(shrink(image, part, longestPx))));
