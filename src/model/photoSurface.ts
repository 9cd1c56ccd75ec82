import { clamp } from "./clamp";
import type { Point } from "./fields";
import type { PatchSurface, WarpGrid } from "./hat";
import type { Mockup, PhotoFit } from "./mockup";
import { turned } from "./polygon";

/** A surface as it is drawn. */
export interface Surface extends PatchSurface {
  /** The picture's size, with its longer side as 1. */
  frame: { width: number; height: number };
  /**
   * A photo does not say where its crown is, so its `warp` is flat and this curve travels with the patch. Its
   * points are offsets from the patch's center.
   */
  bend: WarpGrid | null;
}

const CAP_WIDTH_IN = 7.5;
const USUAL_SHARE_OF_PHOTO = 0.7;
const TIGHTEST_RADIUS_IN = 2.6;
const BEND_REACH_IN = 9;
const BEND_STEP_IN = 0.375;
/** How far the tightest crown leans back where the patch is. */
const MOST_LEAN_RADIANS = 0.45;
/** A crown is this many times flatter from top to bottom than from side to side. */
const UPRIGHT_FLATNESS = 2.2;

const radiansOf = (degrees: number): number => (degrees * Math.PI) / 180;
const radiusOf = ({ curve }: PhotoFit): number => TIGHTEST_RADIUS_IN / Math.max(curve, 1e-3);
const facingCamera = (radians: number): number => clamp(radians, -Math.PI / 2, Math.PI / 2);

/** A first guess: a cap that faces the camera and fills most of the photo's shorter side. */
export function usualPhotoFit(aspect: number): PhotoFit {
  const spanIn = (CAP_WIDTH_IN / USUAL_SHARE_OF_PHOTO) * Math.max(aspect, 1 / aspect);
  return { aspect, spanIn: Math.min(60, spanIn), curve: 0.6, turn: 0, tilt: 20, light: 0 };
}

function grid(reachIn: number, stepIn: number, land: (xIn: number, yIn: number) => Point): WarpGrid {
  const count = Math.round((2 * reachIn) / stepIn) + 1;
  const points = Array.from({ length: count * count }, (_, index) =>
    land((index % count) * stepIn - reachIn, Math.floor(index / count) * stepIn - reachIn),
  ).flat();
  return { columns: count, rows: count, leftIn: -reachIn, topIn: -reachIn, stepIn, points };
}

/** Radians that the crown faces away from the camera at `xIn` from the patch's center, up to edge-on. */
export const facingAt = (fit: PhotoFit, xIn: number): number =>
  facingCamera(radiansOf(fit.turn) + xIn / radiusOf(fit));

/** Where a point of a crown is seen, in inches from the patch's center. The crown is a dome that leans back. */
function onCrown(fit: PhotoFit, xIn: number, yIn: number): Point {
  const [radius, tilt, lean] = [radiusOf(fit), radiansOf(fit.tilt), MOST_LEAN_RADIANS * fit.curve];
  const upright = radius * UPRIGHT_FLATNESS;
  const leanHere = tilt + facingCamera(lean - yIn / upright - tilt);
  const drop = upright * (Math.sin(lean) - Math.sin(leanHere));
  const radiusHere = Math.max(0, radius + upright * (Math.cos(leanHere) - Math.cos(lean)));
  const [ahead, facing] = [facingAt(fit, 0), facingAt(fit, xIn)];
  const nearer = radiusHere * Math.cos(facing) - radius * Math.cos(ahead);
  return [
    radiusHere * Math.sin(facing) - radius * Math.sin(ahead),
    drop * Math.cos(tilt) + nearer * Math.sin(tilt),
  ];
}

/** A patch is twisted to level it with a hat that lies askew, so the crown is twisted with it. */
const bendOf = (fit: PhotoFit, rotation: number): WarpGrid =>
  grid(BEND_REACH_IN, BEND_STEP_IN, (xIn, yIn) => {
    const [x, y] = turned(...onCrown(fit, ...turned(xIn, yIn, -rotation)), rotation);
    return [x / fit.spanIn, y / fit.spanIn];
  });

/** Surface inches run from the photo's center, and the patch may go anywhere on it. */
export function photoSurface(fit: PhotoFit, rotation: number): Surface {
  const frame = { width: Math.min(1, fit.aspect), height: Math.min(1, 1 / fit.aspect) };
  const [right, bottom] = [(frame.width * fit.spanIn) / 2, (frame.height * fit.spanIn) / 2];
  const area: Point[] = [
    [-right, -bottom],
    [right, -bottom],
    [right, bottom],
    [-right, bottom],
  ];
  const warp = grid(1, 2, (x, y) => [frame.width / 2 + x / fit.spanIn, frame.height / 2 + y / fit.spanIn]);
  return { frame, patchArea: area, fitArea: area, warp, bend: bendOf(fit, rotation) };
}

/** Placements are in inches, so a new span moves them to keep the patch on the same spot of the photo. */
export function withPhotoFit(mockup: Mockup, change: Partial<PhotoFit>): Mockup {
  const { photoFit, placements } = mockup;
  if (!photoFit) return mockup;
  const fit = { ...photoFit, ...change };
  const { front } = placements;
  const stretch = fit.spanIn / photoFit.spanIn;
  return {
    ...mockup,
    photoFit: fit,
    placements: front ? { front: { ...front, x: front.x * stretch, y: front.y * stretch } } : placements,
  };
}
