import type { Point } from "./fields";
import { type Angle, ANGLES, type PatchSurface } from "./hat";
import { MAX_SCALE, MIN_SCALE, type Mockup, type Placement } from "./mockup";
import { edgeIn } from "./outline";
import type { PatchDesign } from "./patch";
import { clampInside, contains, turned, wrapDegrees } from "./polygon";

export function clampPlacement(placement: Placement, surface: PatchSurface): Placement {
  "worklet";
  const [x, y] = clampInside(surface.patchArea, placement.x, placement.y);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, placement.scale));
  return { x, y, scale, rotation: wrapDegrees(placement.rotation) };
}

/** Where a point of the patch, in inches from its center at scale 1, lies on the surface. */
export function placed(placement: Placement, xIn: number, yIn: number): Point {
  "worklet";
  const [x, y] = turned(xIn * placement.scale, yIn * placement.scale, placement.rotation);
  return [placement.x + x, placement.y + y];
}

const fits = (edge: Point[], placement: Placement, surface: PatchSurface): boolean =>
  edge.every(([x, y]) => contains(surface.fitArea, ...placed(placement, x, y)));

/** Whether any of the patch lies off the panel that can take it. */
export const overhangs = (patch: PatchDesign, placement: Placement, surface: PatchSurface): boolean =>
  !fits(edgeIn(patch), placement, surface);

/** The anchor, at scale 1 or the largest whole percent that fits. */
export function defaultPlacement(patch: PatchDesign, surface: PatchSurface): Placement {
  const edge = edgeIn(patch);
  const at = (percent: number): Placement => ({ x: 0, y: 0, scale: percent / 100, rotation: 0 });
  let percent = 100;
  while (percent > MIN_SCALE * 100 && !fits(edge, at(percent), surface)) percent--;
  return at(percent);
}

/** Null when the patch is left off this view. Angled follows front until it has been moved itself. */
export function placementOn(mockup: Mockup, angle: Angle, surface: PatchSurface): Placement | null {
  if (mockup.leftOff.includes(angle)) return null;
  const stored = mockup.placements[angle] ?? (angle === "angled" ? mockup.placements.front : undefined);
  return stored ? clampPlacement(stored, surface) : defaultPlacement(mockup.patch, surface);
}

/** The patches that get made: the front's, which angled shows too, and one for each other view that was placed. */
export const madeAngles = (mockup: Mockup): Angle[] =>
  ANGLES.filter(
    (angle) =>
      !mockup.leftOff.includes(angle) &&
      (angle === "front" || (angle !== "angled" && mockup.placements[angle] !== undefined)),
  );

/** The views whose own placement, or whose being left off, differs between two states of a mockup. */
export const placedAnew = (before: Mockup, after: Mockup): Angle[] =>
  ANGLES.filter(
    (angle) =>
      before.placements[angle] !== after.placements[angle] ||
      before.leftOff.includes(angle) !== after.leftOff.includes(angle),
  );
