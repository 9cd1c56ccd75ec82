import type { Point } from "./fields";
import type { WarpGrid } from "./hat";
import type { Placement } from "./mockup";
import type { Surface } from "./photoSurface";
import { placed } from "./placement";
import { project } from "./warp";

/** The grid that a placed patch lies on, its placement on that grid, and where the grid is in the picture. */
export interface Seat {
  warp: WarpGrid;
  placement: Placement;
  offset: Point;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function seatOf(surface: Surface, placement: Placement): Seat {
  "worklet";
  if (!surface.bend) return { warp: surface.warp, placement, offset: [0, 0] };
  const offset = project(surface.warp, placement.x, placement.y);
  return { warp: surface.bend, placement: { ...placement, x: 0, y: 0 }, offset };
}

/** Where a point of the patch, in inches from its center at scale 1, is in the picture. */
export function seen(seat: Seat, xIn: number, yIn: number): Point {
  "worklet";
  const [surfaceX, surfaceY] = placed(seat.placement, xIn, yIn);
  const [x, y] = project(seat.warp, surfaceX, surfaceY);
  return [x + seat.offset[0], y + seat.offset[1]];
}

const STOPS = [-0.5, -0.25, 0, 0.25, 0.5];

/** The part of the picture that holds a patch of this size. */
export function seenBounds(seat: Seat, widthIn: number, heightIn: number): Box {
  "worklet";
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const across of STOPS) {
    for (const down of STOPS) {
      if (Math.abs(across) < 0.5 && Math.abs(down) < 0.5) continue;
      const [x, y] = seen(seat, across * widthIn, down * heightIn);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
