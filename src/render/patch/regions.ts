import type { SkCanvas, SkRect } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { paintPixels } from "@/render/logo/raster";

import type { Rgb } from "./paints";
import { colorBin, colorDistance } from "./palette";

/** A letter or a logo in flat colors, drawn in inches of the finished patch. */
export interface Figure {
  boxIn: SkRect;
  palette: Rgb[];
  draw(this: void, canvas: SkCanvas): void;
}

/** A figure as areas of solid color on a small grid, from which its stitches are planned. */
export interface Regions {
  width: number;
  height: number;
  /** For each cell, 0 where it is clear, or 1 more than its color's place in the palette. */
  labels: Uint8Array;
  colorCount: number;
  cellsPerIn: number;
  /** The grid's upper left corner, in the figure's inches. */
  origin: Point;
}

/** Clear cells all around, so that nothing that walks the grid can leave it. */
const MARGIN_CELLS = 5;

/** A figure too large for `mostCells` gets a coarser grid. */
export function regionsOf(
  { boxIn, palette, draw }: Figure,
  finestCellsPerIn: number,
  mostCells: number,
): Regions {
  const cellsPerIn = Math.min(finestCellsPerIn, Math.sqrt(mostCells / (boxIn.width * boxIn.height)));
  const width = Math.ceil(boxIn.width * cellsPerIn) + 2 * MARGIN_CELLS;
  const height = Math.ceil(boxIn.height * cellsPerIn) + 2 * MARGIN_CELLS;
  const origin: Point = [boxIn.x - MARGIN_CELLS / cellsPerIn, boxIn.y - MARGIN_CELLS / cellsPerIn];
  const { data: pixels } = paintPixels(width, height, (canvas) => {
    canvas.scale(cellsPerIn, cellsPerIn);
    canvas.translate(-origin[0], -origin[1]);
    draw(canvas);
  });

  const labelOfBin = new Uint8Array(4096);
  const labels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at += 4) {
    if (pixels[at + 3]! < 112) continue;
    const bin = colorBin(pixels, at);
    if (!labelOfBin[bin]) {
      const color: Rgb = [pixels[at]! / 255, pixels[at + 1]! / 255, pixels[at + 2]! / 255];
      const distances = palette.map((candidate) => colorDistance(candidate, color));
      labelOfBin[bin] = distances.indexOf(Math.min(...distances)) + 1;
    }
    labels[at >> 2] = labelOfBin[bin]!;
  }
  return { width, height, labels, colorCount: palette.length, cellsPerIn, origin };
}

export const cellToInches = ({ origin, cellsPerIn }: Regions, x: number, y: number): Point => [
  origin[0] + x / cellsPerIn,
  origin[1] + y / cellsPerIn,
];
