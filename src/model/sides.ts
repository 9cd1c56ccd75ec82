import simplify from "simplify-js";

import { clamp } from "./clamp";
import type { Point } from "./fields";
import { contains } from "./polygon";

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type Side = [Point, Point];

export const sidesOf = (polygon: Point[]): Side[] =>
  polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]!]);

export function boundsOf(points: Point[]): Bounds {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** The points as fractions of their own bounds, to five places so that records stay small. */
export function normalized(points: Point[]): Point[] {
  const { left, top, width, height } = boundsOf(points);
  const fraction = (length: number, whole: number): number => Math.round((length / whole) * 1e5) / 1e5;
  return points.map(([x, y]) => [fraction(x - left, width), fraction(y - top, height)]);
}

/** Drops the points that lie within `tolerance` of the line that is left. */
export const simplified = (points: Point[], tolerance: number): Point[] =>
  simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [x, y]);

// Fitting art calls what follows tens of thousands of times with no JIT, so it neither destructures nor allocates.

export function distanceToSide(point: Point, side: Side): number {
  const runX = side[1][0] - side[0][0];
  const runY = side[1][1] - side[0][1];
  const x = point[0] - side[0][0];
  const y = point[1] - side[0][1];
  const along = clamp((x * runX + y * runY) / (runX * runX + runY * runY || 1), 0, 1);
  return Math.sqrt((x - along * runX) ** 2 + (y - along * runY) ** 2);
}

const turn = (side: Side, point: Point): number =>
  (side[1][0] - side[0][0]) * (point[1] - side[0][1]) - (side[1][1] - side[0][1]) * (point[0] - side[0][0]);

function isBeyond(a: Side, b: Side, axis: 0 | 1, gap: number): boolean {
  const near = (a[0][axis] < a[1][axis] ? a[0][axis] : a[1][axis]) - gap;
  return b[0][axis] < near && b[1][axis] < near;
}

const boxesApart = (a: Side, b: Side, gap: number): boolean =>
  isBeyond(a, b, 1, gap) || isBeyond(b, a, 1, gap) || isBeyond(a, b, 0, gap) || isBeyond(b, a, 0, gap);

/** Whether two sides cross or come within `gap` of each other. */
export function sidesMeet(a: Side, b: Side, gap: number): boolean {
  if (boxesApart(a, b, gap)) return false;
  if (turn(a, b[0]) * turn(a, b[1]) < 0 && turn(b, a[0]) * turn(b, a[1]) < 0) return true;
  return (
    Math.min(
      distanceToSide(a[0], b),
      distanceToSide(a[1], b),
      distanceToSide(b[0], a),
      distanceToSide(b[1], a),
    ) <= gap
  );
}

/** Whether a shape comes within `gap` of any of these sides. */
function touches(shape: Point[], sides: Side[], gap: number): boolean {
  const box = boundsOf(shape);
  const diagonal: Side = [
    [box.left, box.top],
    [box.left + box.width, box.top + box.height],
  ];
  const own = sidesOf(shape);
  return sides.some(
    (side) => !boxesApart(diagonal, side, gap) && own.some((other) => sidesMeet(side, other, gap)),
  );
}

const holds = (outer: Point[], inner: Point[]): boolean => contains(outer, inner[0]![0], inner[0]![1]);

export const liesInside = (inner: Point[], outer: Point[], gap: number): boolean =>
  !touches(inner, sidesOf(outer), gap) && holds(outer, inner);

export const liesApart = (a: Point[], b: Point[], gap: number): boolean =>
  !touches(a, sidesOf(b), gap) && !holds(a, b) && !holds(b, a);

export const areaOf = (polygon: Point[]): number =>
  Math.abs(sidesOf(polygon).reduce((sum, side) => sum + turn(side, [0, 0]), 0)) / 2;
