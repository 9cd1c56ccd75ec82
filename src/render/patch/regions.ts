import type { SkImage, SkRect } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { imageOf, paintPixels } from "@/render/logo/raster";

import { drawLayer, type ArtLayer } from "./art";
import type { Rgb } from "./paints";
import { colorBin, colorDistance, paletteOf } from "./palette";

/** A layer as areas of solid color on a small grid, from which its stitches are planned. */
export interface Regions {
  width: number;
  height: number;
  /** For each cell, 0 where it is clear, or 1 more than its color's place in the palette. */
  labels: Uint8Array;
  palette: Rgb[];
  cellsPerIn: number;
  /** What the grid covers, in inches of the finished patch about the layer's center. */
  boxIn: SkRect;
}

/** Clear cells all around, so that nothing that walks the grid can leave it. */
const MARGIN_CELLS = 5;
/** Planning is JavaScript, so a large layer gets a coarser grid. */
const MAX_CELLS = 70_000;

export function regionsOf(layer: ArtLayer, scale: number, finestCellsPerIn: number): Regions {
  const [widthIn, heightIn] = [layer.box.width * scale, layer.box.height * scale];
  const cellsPerIn = Math.min(finestCellsPerIn, Math.sqrt(MAX_CELLS / (widthIn * heightIn)));
  const width = Math.ceil(widthIn * cellsPerIn) + 2 * MARGIN_CELLS;
  const height = Math.ceil(heightIn * cellsPerIn) + 2 * MARGIN_CELLS;
  const x = layer.box.x * scale - MARGIN_CELLS / cellsPerIn;
  const y = layer.box.y * scale - MARGIN_CELLS / cellsPerIn;
  const { data: pixels } = paintPixels(width, height, (canvas) => {
    canvas.scale(cellsPerIn, cellsPerIn);
    canvas.translate(-x, -y);
    canvas.scale(scale, scale);
    drawLayer(canvas, layer);
  });

  const palette = paletteOf(layer);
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
  const boxIn = { x, y, width: width / cellsPerIn, height: height / cellsPerIn };
  return { width, height, labels, palette, cellsPerIn, boxIn };
}

export const cellToInches = ({ boxIn, cellsPerIn }: Regions, x: number, y: number): Point => [
  boxIn.x + x / cellsPerIn,
  boxIn.y + y / cellsPerIn,
];

/** The regions in flat color, darkened by `shade`. The caller disposes of the image. */
export function regionsImage({ labels, palette, width, height }: Regions, shade: number): SkImage {
  const colors = palette.flatMap((color) => [...color.map((channel) => channel * shade * 255), 255]);
  const words = new Uint32Array(Uint8Array.from([0, 0, 0, 0, ...colors]).buffer);
  const pixels = new Uint32Array(labels.length);
  for (let cell = 0; cell < labels.length; cell++) pixels[cell] = words[labels[cell]!]!;
  return imageOf({ width, height, data: new Uint8Array(pixels.buffer) });
}
