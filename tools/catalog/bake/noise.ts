import { MathUtils } from "three";

const SIDE = 256;
const MASK = SIDE - 1;

MathUtils.seededRandom(112);
const TABLE = Float32Array.from({ length: SIDE * SIDE }, () => MathUtils.seededRandom() * 2 - 1);

/** A fixed random number from -1 to 1 for a pair of integers. */
export const scatter = (column: number, row: number): number => TABLE[(row & MASK) * SIDE + (column & MASK)]!;

/** Smooth noise from -1 to 1 with one bump to the unit. A table look-up, since it runs for every sample. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ease(x - column);
  const near = scatter(column, row);
  const far = scatter(column, row + 1);
  const low = near + (scatter(column + 1, row) - near) * across;
  const high = far + (scatter(column + 1, row + 1) - far) * across;
  return low + (high - low) * ease(y - row);
}

const ease = (t: number): number => t * t * (3 - 2 * t);

/** 0 at `from`, 1 at `to`, and smooth between them. Either may be the larger. */
export function ramp(value: number, from: number, to: number): number {
  const t = (value - from) / (to - from);
  return t <= 0 ? 0 : t >= 1 ? 1 : ease(t);
}

/** A hill that is 1 at zero and gone at `reach` on either side. */
export function hill(value: number, reach: number): number {
  const rest = 1 - (value * value) / (reach * reach);
  return rest > 0 ? rest * rest : 0;
}

/** The signed distance to the nearest whole number. */
export const offset = (value: number): number => value - Math.floor(value + 0.5);

/** A wave from -1 to 1 with a crest at each whole number. */
export const wave = (value: number): number => 1 - 2 * ease(2 * Math.abs(offset(value)));
