import type { Point } from "./fields";
import { MAX_PATCH_IN, MIN_PATCH_IN } from "./patch";
import { areaOf, boundsOf, distanceToSide, sidesMeet, sidesOf } from "./sides";

export const MIN_OUTLINE_POINTS = 3;
export const MAX_OUTLINE_POINTS = 40;

const TOUCHING_IN = 0.002;
const MIN_AREA_SQUARE_IN = 0.05;

export const TOO_MANY_POINTS = `An outline can have at most ${MAX_OUTLINE_POINTS} points.`;

export interface OutlineProblem {
  kind: "count" | "crossing" | "narrow" | "large";
  message: string;
  /** The sides at fault. Side n runs from point n to the next. */
  sides: number[];
}

function crossingSides(points: Point[]): number[] {
  const sides = sidesOf(points);
  for (const [index, side] of sides.entries()) {
    for (let later = index + 1; later < sides.length; later++) {
      const other = sides[later]!;
      const follows = later === index + 1;
      const closes = index === 0 && later === sides.length - 1;
      // Neighbors always share a corner, so they are at fault only when one doubles back along the other.
      const [first, second] = follows ? [side, other] : [other, side];
      const meet =
        follows || closes
          ? Math.min(distanceToSide(first[0], second), distanceToSide(second[1], first)) <= TOUCHING_IN
          : sidesMeet(side, other, TOUCHING_IN);
      if (meet) return [index, later];
    }
  }
  return [];
}

/** Why these corners, in inches, cannot be a patch's outline. Null when they can. */
export function outlineProblem(points: Point[]): OutlineProblem | null {
  const problem = (kind: OutlineProblem["kind"], message: string, sides: number[] = []): OutlineProblem => ({
    kind,
    message,
    sides,
  });
  if (points.length < MIN_OUTLINE_POINTS)
    return problem("count", `An outline needs at least ${MIN_OUTLINE_POINTS} points.`);
  if (points.length > MAX_OUTLINE_POINTS) return problem("count", TOO_MANY_POINTS);
  const crossing = crossingSides(points);
  if (crossing.length > 0)
    return problem(
      "crossing",
      "The outline crosses itself, so it can't be cut. Move or remove a point.",
      crossing,
    );
  const { width, height } = boundsOf(points);
  if (Math.min(width, height) < MIN_PATCH_IN || areaOf(points) < MIN_AREA_SQUARE_IN)
    return problem("narrow", "The outline is too narrow to cut. Spread its points out.");
  if (Math.max(width, height) > MAX_PATCH_IN) return problem("large", "The outline is too large for a hat.");
  return null;
}

export const withPointAfter = (points: Point[], index: number, point: Point): Point[] => [
  ...points.slice(0, index + 1),
  point,
  ...points.slice(index + 1),
];

const FIRST_POINTS: Point[] = [
  [0, -1],
  [1, 1],
  [-1, 1],
];

/** Where a point goes that is added with no tap: at a corner of a first triangle, and then halfway along a side. */
export function pointAfter(points: Point[], index: number): Point {
  if (points.length < MIN_OUTLINE_POINTS) return FIRST_POINTS[points.length]!;
  const [[fromX, fromY], [toX, toY]] = sidesOf(points)[index]!;
  return [(fromX + toX) / 2, (fromY + toY) / 2];
}

/** The side that passes nearest to a point, if any passes within `reach`. */
export function sideNear(points: Point[], point: Point, reach: number): number | null {
  const distances = sidesOf(points).map((side) => distanceToSide(point, side));
  const nearest = Math.min(...distances);
  return nearest <= reach ? distances.indexOf(nearest) : null;
}

/** Drops the corners that matter least, one at a time, and never one whose loss would make the outline cross. */
export function withFewerPoints(outline: Point[], count: number, smallestSquareIn = 0): Point[] {
  let points = outline;
  while (points.length > MIN_OUTLINE_POINTS) {
    const current = points;
    const sides = sidesOf(current);
    const around = (index: number): [Point, Point] => [current.at(index - 1)!, sides[index]![1]];
    const least = current
      .map((point, index) => ({ index, area: areaOf([point, ...around(index)]) }))
      .sort((a, b) => a.area - b.area)
      .find(({ index }) =>
        sides.every(
          (side, other) =>
            (other - index + 2 + sides.length) % sides.length < 4 ||
            !sidesMeet(around(index), side, TOUCHING_IN),
        ),
      );
    if (!least || (current.length <= count && least.area >= smallestSquareIn)) break;
    points = current.filter((_, index) => index !== least.index);
  }
  return points;
}
