import type { Point } from "@/model/fields";
import { carried, type Grip, type Hand, snapped, type Snaps, takeGrip } from "@/model/grip";
import type { Placement } from "@/model/mockup";
import { clampPlacement, placed } from "@/model/placement";
import { clampInside, turned, wrapDegrees } from "@/model/polygon";
import { type Seat, seatOf, seen } from "@/model/seat";
import { unproject } from "@/model/warp";
import type { Scene } from "@/render/scene/draw";

import type { Handle } from "./handle";
import type { Staged } from "./staged";

/** A gesture on the patch or on one of its layers. Hands are in the picture's units. */
export interface Drag {
  /** Null when it is the whole patch that moves. */
  handle: Handle | null;
  grip: Grip;
  /** The patch's placement, or the layer's in inches from the patch's center with its size as 1. */
  pose: Placement;
  snaps: Snaps;
}

const NO_SNAPS: Snaps = { x: false, y: false, level: false };
const PATCH_SNAP_IN = 0.07;
const LAYER_SNAP_IN = 0.035;
const TOUCH_MARGIN_IN = 0.08;
const LAYER_SCALE = { least: 0.15, most: 6 };

function onSeat({ offset }: Seat, hand: Hand): Hand {
  "worklet";
  return { ...hand, center: [hand.center[0] - offset[0], hand.center[1] - offset[1]] };
}

/** The other way from `placed`. */
function inPatch(placement: Placement, xIn: number, yIn: number): Point {
  "worklet";
  return turned(
    (xIn - placement.x) / placement.scale,
    (yIn - placement.y) / placement.scale,
    -placement.rotation,
  );
}

/** The layer at or near a point of the picture. Of several, the smallest, since a large one can be reached elsewhere. */
export function handleAt({ scene, handles }: Staged, [x, y]: Point): Handle | null {
  "worklet";
  if (!scene.placement) return null;
  const { warp, placement, offset } = seatOf(scene.surface, scene.placement);
  const [surfaceX, surfaceY] = unproject(warp, x - offset[0], y - offset[1], [placement.x, placement.y]);
  const [xIn, yIn] = inPatch(placement, surfaceX, surfaceY);
  let [best, bestGapIn]: [Handle | null, number] = [null, TOUCH_MARGIN_IN];
  for (const handle of handles) {
    const [across, down] = turned(xIn - handle.center[0], yIn - handle.center[1], -handle.rotation);
    const [nearX, nearY] = clampInside(handle.ring, across, down);
    const gapIn = Math.hypot(nearX - across, nearY - down);
    if (gapIn < bestGapIn || (best && gapIn === bestGapIn && handle.area < best.area)) {
      best = handle;
      bestGapIn = gapIn;
    }
  }
  return best;
}

/** Where a point of a layer, given about its center, is in the picture. */
export function seenOnLayer(scene: Scene, pose: Placement, [x, y]: Point): Point {
  "worklet";
  const [xIn, yIn] = placed(pose, x, y);
  return seen(seatOf(scene.surface, scene.placement!), xIn, yIn);
}

export function restingPose({ center, rotation }: Handle): Placement {
  "worklet";
  return { x: center[0], y: center[1], scale: 1, rotation };
}

/** Takes hold of the patch or a layer as it now stands, at the start and whenever a finger comes or goes. */
export function hold(scene: Scene, handle: Handle | null, pose: Placement, hand: Hand): Drag {
  "worklet";
  if (!handle) {
    const reachIn = (Math.hypot(scene.patchSize.widthIn, scene.patchSize.heightIn) * pose.scale) / 2;
    return { handle, pose, snaps: NO_SNAPS, grip: takeGrip(scene.surface.warp, pose, hand, reachIn) };
  }
  const seat = seatOf(scene.surface, scene.placement!);
  const [x, y] = placed(seat.placement, pose.x, pose.y);
  return {
    handle,
    pose,
    snaps: NO_SNAPS,
    grip: takeGrip(seat.warp, { ...pose, x, y }, onSeat(seat, hand), 0),
  };
}

export function follow(scene: Scene, drag: Drag, hand: Hand): Drag {
  "worklet";
  const { surface, patchSize } = scene;
  const twisting = hand.spread > 0;
  if (!drag.handle) {
    // A photo has no center line to speak of.
    const { pose, snaps } = snapped(
      carried(surface.warp, drag.grip, hand),
      surface.bend ? 0 : PATCH_SNAP_IN,
      twisting,
    );
    return { ...drag, pose: clampPlacement(pose, surface), snaps };
  }
  const seat = seatOf(surface, scene.placement!);
  const moved = carried(seat.warp, drag.grip, onSeat(seat, hand));
  const [x, y] = inPatch(seat.placement, moved.x, moved.y);
  const [right, bottom] = [patchSize.widthIn / 2, patchSize.heightIn / 2];
  const inside = {
    x: Math.min(right, Math.max(-right, x)),
    y: Math.min(bottom, Math.max(-bottom, y)),
    scale: Math.min(LAYER_SCALE.most, Math.max(LAYER_SCALE.least, moved.scale)),
    rotation: moved.rotation,
  };
  return { ...drag, ...snapped(inside, LAYER_SNAP_IN, twisting) };
}

/** The scene with the drag in it. Nothing is baked: sprites are only placed anew. */
export function dragged({ scene, handles, pieces }: Staged, { handle, pose }: Drag): Scene {
  "worklet";
  if (!handle) return { ...scene, placement: scene.placement && pose };
  if (!pieces) return scene;
  const rotation = wrapDegrees(pose.rotation - handle.rotation);
  const [x, y] = turned(handle.center[0] * pose.scale, handle.center[1] * pose.scale, rotation);
  const shift = { x: pose.x - x, y: pose.y - y, scale: pose.scale, rotation };
  const posed = pieces.map((piece, index) =>
    handles[index - 1]?.id === handle.id ? { ...piece, shift } : piece,
  );
  return { ...scene, sprites: [scene.sprites[0]!, ...posed] };
}
