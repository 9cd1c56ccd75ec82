import type { Point } from "./fields";
import type { WarpGrid } from "./hat";
import type { Placement } from "./mockup";
import { wrapDegrees } from "./polygon";
import { project, unproject } from "./warp";

/** One or two fingers as a place, a spread and a direction. */
export interface Hand {
  center: Point;
  /** 0 for one finger. */
  spread: number;
  degrees: number;
}

/** How fingers took hold of something. Every frame of a gesture is worked out from this, so no error builds up. */
export interface Grip {
  start: Placement;
  hand: Hand;
  /** The surface point that stays under the hand. */
  held: Point;
}

/** Which guides something has snapped to. */
export interface Snaps {
  x: boolean;
  y: boolean;
  level: boolean;
}

const SNAP_DEGREES = 4;

export function handOf(fingers: Point[]): Hand {
  "worklet";
  const [ax, ay] = fingers[0]!;
  const [bx, by] = fingers[1] ?? fingers[0]!;
  return {
    center: [(ax + bx) / 2, (ay + by) / 2],
    spread: Math.hypot(bx - ax, by - ay),
    degrees: (Math.atan2(by - ay, bx - ax) * 180) / Math.PI,
  };
}

/** A finger within `reachIn` of the center holds the point under it. Any other hand moves the center. */
export function takeGrip(warp: WarpGrid, start: Placement, hand: Hand, reachIn: number): Grip {
  "worklet";
  const center: Point = [start.x, start.y];
  const under = unproject(warp, hand.center[0], hand.center[1], center);
  const onIt = hand.spread === 0 && Math.hypot(under[0] - start.x, under[1] - start.y) <= reachIn;
  return { start, hand, held: onIt ? under : center };
}

/** Where the hand has taken it: moved, spread and twisted together, and not yet clamped. */
export function carried(warp: WarpGrid, { start, hand: first, held }: Grip, hand: Hand): Placement {
  "worklet";
  const [heldX, heldY] = project(warp, held[0], held[1]);
  const toX = heldX + hand.center[0] - first.center[0];
  const toY = heldY + hand.center[1] - first.center[1];
  const [x, nearestY] = unproject(warp, toX, toY, held);
  // Beside the hat the nearest point is on its wide base. The height should follow the finger all the same.
  const [, atY] = project(warp, x, nearestY);
  const y = nearestY + (toY - atY) / Math.max(project(warp, x, nearestY + 1)[1] - atY, 0.01);
  const pinching = first.spread > 0 && hand.spread > 0;
  return {
    x: start.x + x - held[0],
    y: start.y + y - held[1],
    scale: pinching ? (start.scale * hand.spread) / first.spread : start.scale,
    rotation: pinching ? wrapDegrees(start.rotation + hand.degrees - first.degrees) : start.rotation,
  };
}

/** Draws a pose to the center lines when it is within `withinIn` of them and, while it is twisted, to level. */
export function snapped(
  pose: Placement,
  withinIn: number,
  twisting: boolean,
): { pose: Placement; snaps: Snaps } {
  "worklet";
  const square = Math.round(pose.rotation / 90) * 90 + 0;
  const snaps = {
    x: Math.abs(pose.x) < withinIn,
    y: Math.abs(pose.y) < withinIn,
    level: twisting && Math.abs(pose.rotation - square) < SNAP_DEGREES,
  };
  const rotation = snaps.level ? square : pose.rotation;
  return { pose: { x: snaps.x ? 0 : pose.x, y: snaps.y ? 0 : pose.y, scale: pose.scale, rotation }, snaps };
}
