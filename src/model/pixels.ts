/** A small picture in JavaScript's hands: straight (not premultiplied) RGBA, row by row. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What red, green and blue each add to the brightness that one-color mode goes by. */
export const LUMA = [0.299, 0.587, 0.114] as const;

/** Brightness from 0 to 255 of the pixel that starts at `at`. */
export const brightnessAt = (data: Uint8Array, at: number): number =>
  Math.round(LUMA[0] * data[at]! + LUMA[1] * data[at + 1]! + LUMA[2] * data[at + 2]!);

/** The box around the pixels whose alpha is over `floor`, or null when there are none. */
export function boxOfInk({ width, height, data }: Pixels, floor: number): Box | null {
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = 0; y < height; y++) {
    const row = y * width * 4 + 3;
    let first = 0;
    while (first < width && data[row + first * 4]! <= floor) first++;
    if (first === width) continue;
    let last = width - 1;
    while (data[row + last * 4]! <= floor) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** The size that keeps the proportions and has no side over `longestPx`. It never enlarges. */
export function fitWithin(size: Pick<Box, "width" | "height">, longestPx: number): [number, number] {
  const scale = Math.min(1, longestPx / Math.max(size.width, size.height));
  return [Math.max(1, Math.round(size.width * scale)), Math.max(1, Math.round(size.height * scale))];
}
