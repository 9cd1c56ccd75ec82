import { colord } from "colord";

import type { LogoFile } from "@/model/artEdits";
import { type LogoTone, MIN_PART_SHARE } from "@/model/finishes";
import { oneColorStart } from "@/model/oneColorStart";
import { brightnessAt } from "@/model/pixels";
import { images } from "@/platform/images";
import { decodeImage } from "@/render/decode";
import { rasterCopy, samplePixels } from "@/render/logo/raster";
import { scoped } from "@/render/scope";

const SAMPLE_PX = 128;

export async function readLogoTone({ fileUri, visible }: LogoFile): Promise<LogoTone> {
  const file = decodeImage(await images.read(fileUri));
  const pixels = scoped((keep) => samplePixels(keep(rasterCopy(keep(file))), visible, SAMPLE_PX));
  const start = oneColorStart(pixels);
  const { data } = pixels;

  // For each brightness, how much of the logo has it, and where its most opaque pixel is.
  const levels = Array.from({ length: 256 }, () => ({ weight: 0, at: -1 }));
  for (let at = 0; at < data.length; at += 4) {
    const level = levels[brightnessAt(data, at)]!;
    level.weight += data[at + 3]!;
    if (level.at < 0 || data[at + 3]! > data[level.at + 3]!) level.at = at;
  }
  const weightOf = (part: typeof levels): number => part.reduce((sum, { weight }) => sum + weight, 0);
  const total = weightOf(levels);

  function shadeAt(share: number): string {
    let below = 0;
    const { at } = levels.find((level) => (below += level.weight) >= total * share && level.at >= 0)!;
    return colord({ r: data[at]!, g: data[at + 1]!, b: data[at + 2]! }).toHex();
  }
  return {
    ...start,
    shades: [shadeAt(MIN_PART_SHARE), shadeAt(1 - MIN_PART_SHARE)],
    lightShare: weightOf(levels.slice(Math.floor(start.threshold * 255) + 1)) / (total || 1),
  };
}
