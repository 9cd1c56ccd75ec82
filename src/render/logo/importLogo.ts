import { BlendMode, Skia, type SkImage } from "@shopify/react-native-skia";

import { inspectLogoFile, MAX_LOGO_PX, type LogoProblem } from "@/model/logoFile";
import { oneColorStart } from "@/model/oneColorStart";
import type { LogoLayer } from "@/model/patch";
import { boxOfInk, type Box, type Pixels } from "@/model/pixels";
import { canBeTransparent, checksumsHold, pngChunks } from "@/model/png";
import { encodeImage } from "@/platform/encode";
import { decodeImage } from "@/render/decode";
import { pause } from "@/render/pause";
import { scoped } from "@/render/scope";

import { paintPixels, rasterCopy, samplePixels, shrink, wholeOf } from "./raster";

const BOUNDS_SAMPLE_PX = 512;
const TONE_SAMPLE_PX = 200;
const BAND_PX = 16;
/** Cut-outs often carry a haze that nobody sees, which must not count as part of the logo. */
const HAZE_ALPHA = 6;

/** A transparent PNG of at most 4096 px, and where a logo layer starts with it. */
export interface ImportedLogo extends Pick<LogoLayer, "visible" | "threshold" | "invert"> {
  png: Uint8Array;
  width: number;
  height: number;
}

export type LogoVerdict = { logo: ImportedLogo } | { problem: LogoProblem };

/**
 * Stacks the image's bands of rows into one. Multiplied, an alpha stays 255 only if all under it are, and added, it
 * stays 0 only if all are. So Skia visits every pixel and JavaScript only the one band.
 */
function stackBands(image: SkImage, blend: BlendMode.DstIn | BlendMode.Plus): Pixels {
  const rows = Math.min(BAND_PX, image.height());
  return paintPixels(image.width(), rows, (canvas) => {
    canvas.drawImage(image, 0, 0);
    scoped((keep) => {
      const paint = keep(Skia.Paint());
      paint.setBlendMode(blend);
      for (let top = rows; top < image.height(); top += rows) canvas.drawImage(image, 0, -top, paint);
    });
  });
}

function hasSeeThroughPixel({ data }: Pixels): boolean {
  for (let at = 3; at < data.length; at += 4) if (data[at]! < 255) return true;
  return false;
}

export const hasTransparency = (image: SkImage): boolean =>
  hasSeeThroughPixel(paintPixels(1, 1, (canvas) => canvas.drawImage(image, 0, 0))) ||
  hasSeeThroughPixel(stackBands(image, BlendMode.DstIn));

/** Narrows down in small samples: a second look at what the first found is exact to a part in 500 of the logo. */
function visibleBox(image: SkImage): Box | null {
  let box = wholeOf(image);
  for (let look = 0; look < 2; look++) {
    const sample = samplePixels(image, box, BOUNDS_SAMPLE_PX);
    const ink = boxOfInk(sample, HAZE_ALPHA) ?? boxOfInk(sample, 0);
    if (!ink) return look === 0 ? null : box;
    const [stepX, stepY] = [box.width / sample.width, box.height / sample.height];
    const [left, top] = [Math.floor(ink.x * stepX), Math.floor(ink.y * stepY)];
    box = {
      x: box.x + left,
      y: box.y + top,
      width: Math.min(box.width, Math.ceil((ink.x + ink.width) * stepX)) - left,
      height: Math.min(box.height, Math.ceil((ink.y + ink.height) * stepY)) - top,
    };
    if (stepX === 1 && stepY === 1) break;
  }
  return box;
}

/** Measures a premultiplied image of at most 4096 px. `png` is its file, when it has one already. */
export async function describeLogo(image: SkImage, png?: Uint8Array): Promise<LogoVerdict> {
  const visible = visibleBox(image) ?? (boxOfInk(stackBands(image, BlendMode.Plus), 0) && wholeOf(image));
  if (!visible) return { problem: "blank" };
  await pause();
  const start = oneColorStart(samplePixels(image, visible, TONE_SAMPLE_PX));
  await pause();
  const size = { width: image.width(), height: image.height() };
  return { logo: { png: png ?? (await encodeImage(image, "png")), ...size, visible, ...start } };
}

/** The upload rules. It stores nothing, so a refused file changes nothing. */
export async function importLogo(bytes: Uint8Array): Promise<LogoVerdict> {
  const file = inspectLogoFile(bytes);
  if ("problem" in file) return file;
  if (file.format !== "png") return { problem: "hasBackground" };
  const chunks = pngChunks(bytes)!;
  if (!(await checksumsHold(bytes, chunks, pause))) return { problem: "damaged" };
  if (!canBeTransparent(bytes, chunks)) return { problem: "hasBackground" };

  let image: SkImage;
  try {
    image = scoped((keep) => rasterCopy(keep(decodeImage(bytes))));
  } catch {
    return { problem: "damaged" };
  }
  try {
    await pause();
    if (!hasTransparency(image)) return { problem: "hasBackground" };
    await pause();
    if (Math.max(image.width(), image.height()) <= MAX_LOGO_PX) return await describeLogo(image, bytes);
    const original = image;
    image = scoped((keep) => rasterCopy(keep(shrink(original, wholeOf(original), MAX_LOGO_PX))));
    original.dispose();
    await pause();
    return await describeLogo(image);
  } finally {
    image.dispose();
  }
}
