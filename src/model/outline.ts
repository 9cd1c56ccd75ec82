import type { Point } from "./fields";
import type { PatchDesign } from "./patch";
import { boundsOf } from "./sides";

type Shape = Pick<PatchDesign, "shapeType" | "outline" | "cornerRadiusIn" | "widthIn" | "heightIn">;

const ARC_STEP_RADIANS = Math.PI / 32;

/** Replaces each corner with an arc, made smaller where the sides are too short for the radius. */
export function roundCorners(corners: Point[], radius: number): Point[] {
  if (radius <= 0) return corners;
  return corners.flatMap(([x, y], index): Point[] => {
    const [beforeX, beforeY] = corners.at(index - 1)!;
    const [afterX, afterY] = corners[(index + 1) % corners.length]!;
    const heading = Math.atan2(y - beforeY, x - beforeX);
    const change = Math.atan2(afterY - y, afterX - x) - heading;
    const turn = Math.atan2(Math.sin(change), Math.cos(change));
    const slope = Math.tan(Math.abs(turn) / 2);
    if (slope < 1e-4) return [[x, y]];
    const room = Math.min(Math.hypot(x - beforeX, y - beforeY), Math.hypot(afterX - x, afterY - y));
    const cut = Math.min(radius * slope, room * 0.4999);
    const signedRadius = (cut / slope) * Math.sign(turn);
    const centerX = x - cut * Math.cos(heading) - signedRadius * Math.sin(heading);
    const centerY = y - cut * Math.sin(heading) + signedRadius * Math.cos(heading);
    const steps = Math.ceil(Math.abs(turn) / ARC_STEP_RADIANS);
    return Array.from({ length: steps + 1 }, (_, step): Point => {
      const angle = heading + (turn * step) / steps;
      return [centerX + signedRadius * Math.sin(angle), centerY - signedRadius * Math.cos(angle)];
    });
  });
}

const pointsIn = ({ outline, widthIn, heightIn }: Shape, scale: number): Point[] =>
  outline.map(([x, y]) => [(x - 0.5) * widthIn * scale, (y - 0.5) * heightIn * scale]);

/** Rounding takes the tips off a shape. This stretches what is left back out, so that its stated size is its true one. */
function stretchOf(rounded: Point[], widthIn: number, heightIn: number): (point: Point) => Point {
  const { left, top, width, height } = boundsOf(rounded);
  return ([x, y]) => [((x - left) / width - 0.5) * widthIn, ((y - top) / height - 0.5) * heightIn];
}

/** The patch's finished edge in inches from its center, y down. Pictures, checks and cut files all use it. */
export function edgeIn(shape: Shape, scale = 1): Point[] {
  const points = pointsIn(shape, scale);
  if (shape.shapeType !== "custom" || shape.cornerRadiusIn === 0) return points;
  const rounded = roundCorners(points, shape.cornerRadiusIn * scale);
  return rounded.map(stretchOf(rounded, shape.widthIn * scale, shape.heightIn * scale));
}

/** The corners that a custom shape's edge is rounded from, in the same inches as that edge. */
export function sharpCornersIn(shape: Shape): Point[] {
  const points = pointsIn(shape, 1);
  return points.map(stretchOf(roundCorners(points, shape.cornerRadiusIn), shape.widthIn, shape.heightIn));
}
