import { createNoise4D } from "simplex-noise";

import { seededRandom } from "@/render/patch/random";

/** A value at each point of a tile whose sides run from 0 to 1 and wrap. */
export type Field = (u: number, v: number) => number;

const TURN = 2 * Math.PI;

export const wrap = (value: number, period: number): number => ((value % period) + period) % period;

export function smoothstep(from: number, to: number, value: number): number {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}

/** Smooth noise from -1 to 1, with about so many features across and down. It is read off a torus, so it tiles. */
export function noise(seed: number, across: number, down = across): Field {
  const simplex = createNoise4D(seededRandom(seed));
  const [a, b] = [across / TURN, down / TURN];
  return (u, v) =>
    simplex(a * Math.cos(u * TURN), a * Math.sin(u * TURN), b * Math.cos(v * TURN), b * Math.sin(v * TURN));
}

/** Pebbles: 0 in the creases between cells, rising with the distance from them in cell widths. */
export function cells(seed: number, count: number): Field {
  const random = seededRandom(seed);
  const sites = Array.from({ length: count * count }, () => [random(), random()] as const);
  return (u, v) => {
    const [x, y] = [u * count, v * count];
    let [nearest, second] = [9, 9];
    for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
      for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
        const [siteX, siteY] = sites[wrap(row, count) * count + wrap(column, count)]!;
        const distance = Math.hypot(column + siteX - x, row + siteY - y);
        second = Math.min(second, Math.max(nearest, distance));
        nearest = Math.min(nearest, distance);
      }
    }
    return second - nearest;
  };
}

export const sampled = (size: number, field: Field): Float32Array =>
  Float32Array.from({ length: size * size }, (_, index) =>
    field(((index % size) + 0.5) / size, (Math.floor(index / size) + 0.5) / size),
  );

/** The brightness of a height map lit from the upper left: slopes catch the light and hollows lose it. */
export function lit(heights: Float32Array, slopeGain: number, depthGain: number): Float32Array {
  const size = Math.sqrt(heights.length);
  const at = (x: number, y: number): number => heights[wrap(y, size) * size + wrap(x, size)]!;
  return heights.map((height, index) => {
    const [x, y] = [index % size, Math.floor(index / size)];
    const facing = 0.55 * (at(x + 1, y) - at(x - 1, y)) + 0.83 * (at(x, y + 1) - at(x, y - 1));
    return slopeGain * facing + depthGain * height;
  });
}
