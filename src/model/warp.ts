import type { Point } from "./fields";
import type { WarpGrid } from "./hat";

/** Where a point of the surface lands in the image. Past the grid's edge, the last cell carries on. */
export function project(warp: WarpGrid, xIn: number, yIn: number): Point {
  "worklet";
  const across = (xIn - warp.leftIn) / warp.stepIn;
  const down = (yIn - warp.topIn) / warp.stepIn;
  const column = Math.min(warp.columns - 2, Math.max(0, Math.floor(across)));
  const row = Math.min(warp.rows - 2, Math.max(0, Math.floor(down)));
  const right = across - column;
  const low = down - row;
  const above = (row * warp.columns + column) * 2;
  const below = above + warp.columns * 2;
  const { points } = warp;
  const blend = (axis: number): number =>
    (points[above + axis]! * (1 - right) + points[above + axis + 2]! * right) * (1 - low) +
    (points[below + axis]! * (1 - right) + points[below + axis + 2]! * right) * low;
  return [blend(0), blend(1)];
}

const PROBE_IN = 0.05;
const MAX_STEP_IN = 0.6;
const MAX_STEPS = 24;

/**
 * The surface point that lands nearest to a point of the image, found by walking from `near`. The steps are damped,
 * so a point beside the hat gives the place where the crown turns away, and not a leap to its far side.
 */
export function unproject(warp: WarpGrid, imageX: number, imageY: number, near: Point): Point {
  "worklet";
  let [x, y] = near;
  for (let count = 0; count < MAX_STEPS; count++) {
    const [hereX, hereY] = project(warp, x, y);
    const [rightX, rightY] = project(warp, x + PROBE_IN, y);
    const [lowX, lowY] = project(warp, x, y + PROBE_IN);
    const [ax, ay, bx, by] = [rightX - hereX, rightY - hereY, lowX - hereX, lowY - hereY];
    const damping = (ax * ax + ay * ay + bx * bx + by * by) * 0.01 + 1e-14;
    const [aa, ab, bb] = [ax * ax + ay * ay + damping, ax * bx + ay * by, bx * bx + by * by + damping];
    const alongA = ax * (imageX - hereX) + ay * (imageY - hereY);
    const alongB = bx * (imageX - hereX) + by * (imageY - hereY);
    const stepX = ((bb * alongA - ab * alongB) / (aa * bb - ab * ab)) * PROBE_IN;
    const stepY = ((aa * alongB - ab * alongA) / (aa * bb - ab * ab)) * PROBE_IN;
    const length = Math.hypot(stepX, stepY);
    const share = length > MAX_STEP_IN ? MAX_STEP_IN / length : 1;
    x += stepX * share;
    y += stepY * share;
    if (length < 1e-4) break;
  }
  return [x, y];
}
