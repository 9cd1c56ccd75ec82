import type { Box, Pixels } from "./pixels";

export type Rgb = [number, number, number];

/** The background's color across a picture. Paper in a photo is unevenly lit, so it may change smoothly. */
export interface Backdrop {
  /** `across` and `down` run from 0 to 1. */
  colorAt(across: number, down: number): Rgb;
  /** How far the background's own pixels typically stray from that, in the units of `distance`. */
  grain: number;
  /** False for artwork that fills the picture, where the commonest color is only one part of the design. */
  plain: boolean;
}

interface Spot {
  terms: number[];
  color: Rgb;
  onBorder: boolean;
}

const SPOTS_ACROSS = 36;
const TERM_COUNT = 6;
const WHITE: Rgb = [255, 255, 255];

/** Root mean square of the channels' differences, from 0 to 255. The matte's shader measures the same way. */
export const distance = (one: Rgb, other: Rgb): number =>
  Math.sqrt(((one[0] - other[0]) ** 2 + (one[1] - other[1]) ** 2 + (one[2] - other[2]) ** 2) / 3);

export function colorOf({ data }: Pixels, index: number): Rgb {
  return [data[index * 4]!, data[index * 4 + 1]!, data[index * 4 + 2]!];
}

function termsAt(across: number, down: number): number[] {
  const [x, y] = [across * 2 - 1, down * 2 - 1];
  return [1, x, y, x * y, x * x, y * y];
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Least squares for a quadratic surface in each channel, by Gauss-Jordan elimination of the normal equations. */
function fitSurface(spots: Spot[]): (terms: number[]) => Rgb {
  const rows = Array.from({ length: TERM_COUNT }, (_, row) => {
    const sums = new Float64Array(TERM_COUNT + 3);
    for (const { terms, color } of spots) {
      for (let at = 0; at < sums.length; at++)
        sums[at]! += terms[row]! * (terms[at] ?? color[at - TERM_COUNT]!);
    }
    // A slight pull toward flat keeps the surface tame where no background shows.
    sums[row]! += row === 0 ? 1e-9 : 0.3;
    return sums;
  });
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = row === pivot ? 1 - 1 / pivot[column]! : row[column]! / pivot[column]!;
      row.set(row.map((value, at) => value - factor * pivot[at]!));
    }
  });
  const channel = (terms: number[], at: number): number =>
    Math.min(
      255,
      Math.max(
        0,
        rows.reduce((sum, row, term) => sum + row[TERM_COUNT + at]! * terms[term]!, 0),
      ),
    );
  return (terms) => [channel(terms, 0), channel(terms, 1), channel(terms, 2)];
}

/** The commonest color around the picture's border, followed inward. Null when the border is already clear. */
export function findBackdrop(pixels: Pixels): Backdrop | null {
  const { width, height, data } = pixels;
  const last = SPOTS_ACROSS - 1;
  const spots: Spot[] = [];
  for (let row = 0; row <= last; row++) {
    for (let column = 0; column <= last; column++) {
      const index =
        Math.round((row / last) * (height - 1)) * width + Math.round((column / last) * (width - 1));
      if (data[index * 4 + 3]! < 128) continue;
      const onBorder = row % last === 0 || column % last === 0;
      spots.push({ terms: termsAt(column / last, row / last), color: colorOf(pixels, index), onBorder });
    }
  }
  const border = spots.filter(({ onBorder }) => onBorder);
  if (border.length < 2 * last) return null;

  // A logo that is cropped tight may cover most of the border, so four corners that agree decide it.
  const corners = border.filter(({ terms }) => Math.abs(terms[3]!) === 1);
  const agree = corners.length === 4 && corners.every(({ color }) => distance(color, corners[0]!.color) < 40);
  let alike: Spot[] = [];
  for (const { color } of agree ? corners : border) {
    const near = border.filter((spot) => distance(spot.color, color) < 24);
    if (near.length > alike.length) alike = near;
  }
  const middle = [0, 1, 2].map((at) => median(alike.map(({ color }) => color[at]!))) as Rgb;
  let surface = (_terms: number[]): Rgb => middle;
  const stray = ({ terms, color }: Spot): number => distance(color, surface(terms));
  alike = border.filter((spot) => stray(spot) < 24);
  let grain = median(alike.map(stray));
  // Artwork made on a computer has an exactly flat background, and needs no surface.
  const uneven = grain > 0.7 && alike.length > border.length * 0.4;
  const plain = agree || uneven || alike.length > border.length * 0.75 || distance(middle, WHITE) < 24;
  for (let round = 0; uneven && round < 4; round++) {
    surface = fitSurface(alike);
    grain = median(alike.map(stray));
    const reach = Math.min(24, 6 + 4 * grain);
    alike = spots.filter((spot) => stray(spot) < reach);
  }
  return { colorAt: (across, down) => surface(termsAt(across, down)), grain: uneven ? grain : 0, plain };
}

/**
 * In a screenshot of a photo viewer or a chat, the band of rows that holds the picture, as fractions of the height.
 * It is a run of rows whose two ends share one color, with bars of a quite different color above and below.
 */
export function pictureInScreenshot(pixels: Pixels): Box | null {
  const { width, height } = pixels;
  const bar = colorOf(pixels, 0);
  if (height < width * 1.5 || distance(bar, colorOf(pixels, (height - 1) * width)) > 30) return null;
  let [bestTop, bestRows, top] = [0, 0, 0];
  for (let y = 0; y < height; y++) {
    const [left, right] = [colorOf(pixels, y * width), colorOf(pixels, (y + 1) * width - 1)];
    if (distance(left, bar) < 60 || distance(left, right) > 30) top = y + 1;
    else if (y + 1 - top > bestRows) [bestTop, bestRows] = [top, y + 1 - top];
  }
  if (bestRows < height * 0.12) return null;
  return { x: 0, y: (bestTop + 1) / height, width: 1, height: (bestRows - 2) / height };
}
