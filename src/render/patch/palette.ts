import { FilterMode, MipmapMode } from "@shopify/react-native-skia";

import { paintPixels, wholeOf } from "@/render/logo/raster";
import { recent } from "@/render/recent";

import type { ArtLayer } from "./art";
import { logoTint, visiblePart, type Logo } from "./logo";
import { rgbOf, type Rgb } from "./paints";

/** Thread and rubber come in a few solid colors, so a logo is reduced to this many at most. */
export const MAX_COLORS = 10;

const SAMPLE_PX = 112;
/** Colors nearer than this, as a squared distance, would be the same thread. */
const DISTINCT = 0.025;

const palettes = recent<Rgb[]>(8);

/** Four bits of each channel. */
export const colorBin = (pixels: Uint8Array, at: number): number =>
  ((pixels[at]! >> 4) << 8) | (pixels[at + 1]! & 0xf0) | (pixels[at + 2]! >> 4);

export const colorDistance = (a: Rgb, b: Rgb): number =>
  (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;

function commonestColors(logo: Logo): Rgb[] {
  const square = { x: 0, y: 0, width: SAMPLE_PX, height: SAMPLE_PX };
  const image = visiblePart(logo);
  // Single pixels are picked, since averaging would blend fine lines into colors that the logo does not have.
  const { data: pixels } = paintPixels(SAMPLE_PX, SAMPLE_PX, (canvas) =>
    canvas.drawImageRectOptions(image, wholeOf(image), square, FilterMode.Nearest, MipmapMode.None),
  );
  const bins = new Map<number, { color: Rgb; weight: number }>();
  let total = 0;
  for (let at = 0; at < pixels.length - 4; at += 4) {
    if (pixels[at + 3]! < 64) continue;
    const bin = colorBin(pixels, at);
    // A pixel unlike its neighbor is most likely the blend along an edge.
    const weight = bin === colorBin(pixels, at + 4) ? 1 : 0.05;
    const entry = bins.get(bin) ?? { color: [0, 0, 0], weight: 0 };
    entry.weight += weight;
    for (let channel = 0; channel < 3; channel++)
      entry.color[channel]! +=
        ((pixels[at + channel]! / 255 - entry.color[channel]!) * weight) / entry.weight;
    bins.set(bin, entry);
    total += weight;
  }
  const palette: Rgb[] = [];
  for (const { color, weight } of Array.from(bins.values()).sort((a, b) => b.weight - a.weight)) {
    if (palette.length === MAX_COLORS || (palette.length > 0 && weight < total / 800)) break;
    if (palette.every((chosen) => colorDistance(chosen, color) > DISTINCT)) palette.push(color);
  }
  return palette.length > 0 ? palette : [[0, 0, 0]];
}

/** A layer's solid colors, with those that lie underneath first. */
export function paletteOf(layer: ArtLayer): Rgb[] {
  if ("text" in layer) {
    const { color, outline } = layer.text;
    return (outline ? [outline.color, color] : [color]).map(rgbOf);
  }
  const tint = logoTint(layer.logo.layer);
  return tint ? [rgbOf(tint)] : palettes(layer.logo.layer.fileUri, () => commonestColors(layer.logo));
}
