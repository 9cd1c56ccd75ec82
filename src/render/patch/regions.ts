import type { SkCanvas, SkRect } from "@shopify/react-native-skia";

import { clamp } from "@/model/clamp";
import type { Point } from "@/model/fields";
import { paintPixels } from "@/render/logo/raster";
import { pause } from "@/render/pause";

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

/** A cell this near to a mix of the colors on its two sides, as a squared distance, is only their blend. */
const BLEND_TOLERANCE = 0.01;

const colorAt = (pixels: Uint8Array, cell: number): Rgb => [
  pixels[cell * 4]! / 255,
  pixels[cell * 4 + 1]! / 255,
  pixels[cell * 4 + 2]! / 255,
];

function labelsOf(pixels: Uint8Array, palette: Rgb[]): Uint8Array {
  const labelOfBin = new Uint8Array(4096);
  const labels = new Uint8Array(pixels.length / 4);
  for (let at = 0; at < pixels.length; at += 4) {
    if (pixels[at + 3]! < 112) continue;
    const bin = colorBin(pixels, at);
    if (!labelOfBin[bin]) {
      const distances = palette.map((candidate) => colorDistance(candidate, colorAt(pixels, at >> 2)));
      labelOfBin[bin] = distances.indexOf(Math.min(...distances)) + 1;
    }
    labels[at >> 2] = labelOfBin[bin]!;
  }
  return labels;
}

/** Where two colors meet, their blend may be nearest to a third, which would be sewn as a line between them. */
function dropBlends(labels: Uint8Array, pixels: Uint8Array, width: number, palette: Rgb[]): void {
  function settle(cell: number, step: number): void {
    const [before, after] = [labels[cell - step]!, labels[cell + step]!];
    if (before === 0 || after === 0 || before === after) return;
    const [from, to, color] = [palette[before - 1]!, palette[after - 1]!, colorAt(pixels, cell)];
    const [fromCell, toCell, apart] = [
      colorDistance(from, color),
      colorDistance(to, color),
      colorDistance(from, to),
    ];
    const share = clamp((fromCell - toCell + apart) / (2 * apart), 0, 1);
    const mix = from.map((channel, index) => channel + (to[index]! - channel) * share) as Rgb;
    if (colorDistance(mix, color) < BLEND_TOLERANCE) labels[cell] = share < 0.5 ? before : after;
  }
  for (let cell = 2 * width; cell < labels.length - 2 * width; cell++) {
    const label = labels[cell];
    if (label === 0) continue;
    if (label !== labels[cell - 2] && label !== labels[cell + 2]) settle(cell, 2);
    else if (label !== labels[cell - 2 * width] && label !== labels[cell + 2 * width])
      settle(cell, 2 * width);
  }
}

/** A figure too large for `mostCells` gets a coarser grid. */
export async function regionsOf(
  { boxIn, palette, draw }: Figure,
  finestCellsPerIn: number,
  mostCells: number,
): Promise<Regions> {
  const cellsPerIn = Math.min(finestCellsPerIn, Math.sqrt(mostCells / (boxIn.width * boxIn.height)));
  const width = Math.ceil(boxIn.width * cellsPerIn) + 2 * MARGIN_CELLS;
  const height = Math.ceil(boxIn.height * cellsPerIn) + 2 * MARGIN_CELLS;
  const origin: Point = [boxIn.x - MARGIN_CELLS / cellsPerIn, boxIn.y - MARGIN_CELLS / cellsPerIn];
  const { data: pixels } = paintPixels(width, height, (canvas) => {
    canvas.scale(cellsPerIn, cellsPerIn);
    canvas.translate(-origin[0], -origin[1]);
    draw(canvas);
  });

  const labels = labelsOf(pixels, palette);
  await pause();
  if (palette.length > 2) dropBlends(labels, pixels, width, palette);
  return { width, height, labels, colorCount: palette.length, cellsPerIn, origin };
}

export const cellToInches = ({ origin, cellsPerIn }: Regions, x: number, y: number): Point => [
  origin[0] + x / cellsPerIn,
  origin[1] + y / cellsPerIn,
];
