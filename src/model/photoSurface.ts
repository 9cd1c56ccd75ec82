import type { Point } from "./fields";
import type { PatchSurface, WarpGrid } from "./hat";
import type { PhotoFit } from "./mockup";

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
/** Hats are mostly shot from a little above, which makes a level row dip in the middle. */
const CAMERA_TILT_RADIANS = 0.2;

/** A first guess: a cap that faces the camera and fills most of the photo's shorter side. */
export function usualPhotoFit(aspect: number): PhotoFit {
  const spanIn = (CAP_WIDTH_IN / USUAL_SHARE_OF_PHOTO) * Math.max(aspect, 1 / aspect);
  return { aspect, spanIn: Math.min(60, spanIn), curve: 0.6, turn: 0 };
}

function grid(reachIn: number, stepIn: number, land: (xIn: number, yIn: number) => Point): WarpGrid {
  const count = Math.round((2 * reachIn) / stepIn) + 1;
  const points = Array.from({ length: count * count }, (_, index) =>
    land((index % count) * stepIn - reachIn, Math.floor(index / count) * stepIn - reachIn),
  ).flat();
  return { columns: count, rows: count, leftIn: -reachIn, topIn: -reachIn, stepIn, points };
}

/** Radians that the crown faces away from the camera at `xIn` from the patch's center, up to edge-on. */
export function facingAt({ curve, turn }: PhotoFit, xIn: number): number {
  const radians = (turn * Math.PI) / 180 + (xIn * Math.max(curve, 1e-3)) / TIGHTEST_RADIUS_IN;
  return Math.min(Math.PI / 2, Math.max(-Math.PI / 2, radians));
}

function bendOf(fit: PhotoFit): WarpGrid {
  const radius = TIGHTEST_RADIUS_IN / Math.max(fit.curve, 1e-3);
  const ahead = facingAt(fit, 0);
  return grid(BEND_REACH_IN, BEND_STEP_IN, (xIn, yIn) => {
    const facing = facingAt(fit, xIn);
    const depth = radius * (Math.cos(ahead) - Math.cos(facing));
    // A crown leans back as it rises, so seen from the side its top edge falls behind.
    const lean = yIn * 0.22 * fit.curve * Math.sin(facing);
    const x = radius * (Math.sin(facing) - Math.sin(ahead)) + lean;
    return [x / fit.spanIn, (yIn - depth * Math.sin(CAMERA_TILT_RADIANS)) / fit.spanIn];
  });
}

/** Surface inches run from the photo's center, and the patch may go anywhere on it. */
export function photoSurface(fit: PhotoFit): Surface {
  const frame = { width: Math.min(1, fit.aspect), height: Math.min(1, 1 / fit.aspect) };
  const [right, bottom] = [(frame.width * fit.spanIn) / 2, (frame.height * fit.spanIn) / 2];
  const area: Point[] = [
    [-right, -bottom],
    [right, -bottom],
    [right, bottom],
    [-right, bottom],
  ];
  const warp = grid(1, 2, (x, y) => [frame.width / 2 + x / fit.spanIn, frame.height / 2 + y / fit.spanIn]);
  return { frame, patchArea: area, fitArea: area, warp, bend: bendOf(fit) };
}
