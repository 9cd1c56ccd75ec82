import { colord } from "colord";

import { colorOf, distance, type Rgb } from "./backdrop";
import type { Point } from "./fields";
import type { Pixels } from "./pixels";

const SCAN_LINES = 40;
/** A stroke width is the one that this share of crossings is thinner than, so a few serifs or tips do not count. */
const FINE_SHARE = 0.3;
const SAME_COLOR = 28;

/** Crosses a mask with lines both ways, and gives the width of its finer strokes and points on its edge, in pixels. */
export function scanStrokes({ width, height, data }: Pixels): { strokePx: number; rim: Point[] } {
  const crossings: number[] = [];
  const rim: Point[] = [];
  const spacing = Math.max(2, Math.round(Math.sqrt(width * height) / SCAN_LINES));
  const scan = (first: number, stride: number, length: number, pointAt: (along: number) => Point): void => {
    let [covered, start] = [0, 0];
    for (let along = 0; along <= length; along++) {
      const alpha = along < length ? data[(first + along * stride) * 4 + 3]! : 0;
      if (alpha > 60) covered += alpha / 255;
      else {
        if (covered > 0.5) {
          crossings.push(covered);
          rim.push(pointAt(start), pointAt(along));
        }
        covered = 0;
        start = along + 1;
      }
    }
  };
  for (let y = spacing >> 1; y < height; y += spacing) scan(y * width, 1, width, (x) => [x, y]);
  for (let x = spacing >> 1; x < width; x += spacing) scan(x, width, height, (y) => [x, y]);
  crossings.sort((a, b) => a - b);
  return { strokePx: crossings[Math.floor(crossings.length * FINE_SHARE)] ?? Infinity, rim };
}

/** The colors that each cover a hundredth or more of a picture, commonest first. Blends along edges are passed over. */
export function mainColors(pixels: Pixels): string[] {
  const { width, data } = pixels;
  const groups: { color: Rgb; count: number }[] = [];
  let counted = 0;
  for (let index = 0; index < data.length / 4 - width; index += 3) {
    if (data[index * 4 + 3]! < 250) continue;
    const color = colorOf(pixels, index);
    if ([1, width].some((step) => distance(color, colorOf(pixels, index + step)) > 8)) continue;
    const group = groups.find((other) => distance(other.color, color) < SAME_COLOR);
    if (group) group.count++;
    else groups.push({ color, count: 1 });
    counted++;
  }
  return groups
    .filter(({ count }) => count >= counted / 100)
    .sort((a, b) => b.count - a.count)
    .map(({ color: [r, g, b] }) => colord({ r, g, b }).toHex());
}
