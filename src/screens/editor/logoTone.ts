import { colord } from "colord";

import type { LogoFile } from "@/model/artEdits";
import type { LogoTone } from "@/model/finishes";
import { oneColorStart } from "@/model/oneColorStart";
import { brightnessAt } from "@/model/pixels";
import { images } from "@/platform/images";
import { decodeImage } from "@/render/decode";
import { samplePixels } from "@/render/logo/raster";
import { scoped } from "@/render/scope";

const SAMPLE_PX = 128;

export async function readLogoTone({ fileUri, visible }: LogoFile): Promise<LogoTone> {
  const file = decodeImage(await images.read(fileUri));
  const pixels = scoped((keep) => samplePixels(keep(file), visible, SAMPLE_PX));
  const start = oneColorStart(pixels);
  const { data } = pixels;
  const sum = { r: 0, g: 0, b: 0, light: 0, weight: Number.EPSILON };
  for (let at = 0; at < data.length; at += 4) {
    const weight = data[at + 3]!;
    sum.r += data[at]! * weight;
    sum.g += data[at + 1]! * weight;
    sum.b += data[at + 2]! * weight;
    if (brightnessAt(data, at) > start.threshold * 255) sum.light += weight;
    sum.weight += weight;
  }
  const hex = colord({ r: sum.r / sum.weight, g: sum.g / sum.weight, b: sum.b / sum.weight }).toHex();
  return { ...start, hex, lightShare: sum.light / sum.weight };
}
