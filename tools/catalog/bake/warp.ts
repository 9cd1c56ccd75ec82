import { Vector3 } from "three";

import type { Point } from "@/model/fields";
import type { PatchSurface, WarpGrid } from "@/model/hat";

import type { Camera } from "./camera";

const STEP_IN = 0.25;
const SUBSTEPS = 4;
const NUDGE = 1e-3;
/** The cosine at which the cloth has turned too far from the camera to show a patch. */
const EDGE_ON = 0.03;

/** A smooth surface. Seen from outside, p runs to the right and q runs up. */
export type Surface = (p: number, q: number) => Vector3;

/** A place on a hat that takes a patch. */
export interface Panel extends Pick<PatchSurface, "patchArea" | "fitArea"> {
  surface: Surface;
  anchor: Point;
  /** How far the grid reaches from the anchor. */
  reachIn: { side: number; up: number; down: number };
  /** The sheets that a patch here may cover. */
  sheets: string[];
}

interface Spot {
  place: Point;
  at: Vector3;
  right: Vector3;
  up: Vector3;
  normal: Vector3;
}

function spotAt(surface: Surface, [p, q]: Point): Spot {
  const right = surface(p + NUDGE, q)
    .sub(surface(p - NUDGE, q))
    .divideScalar(2 * NUDGE);
  const up = surface(p, q + NUDGE)
    .sub(surface(p, q - NUDGE))
    .divideScalar(2 * NUDGE);
  return { place: [p, q], at: surface(p, q), right, up, normal: right.clone().cross(up).normalize() };
}

/** Walks as straight as the surface allows, as a strip of leather would lie, and returns a spot at each step. */
function walk(surface: Surface, start: Spot, heading: Vector3, steps: number): Spot[] {
  const spots: Spot[] = [];
  const stride = heading.clone();
  let spot = start;
  for (let i = 1; i <= steps * SUBSTEPS; i++) {
    const { place, right, up, normal } = spot;
    stride.projectOnPlane(normal).setLength(STEP_IN / SUBSTEPS);
    const skew = right.dot(up);
    const area = right.lengthSq() * up.lengthSq() - skew * skew;
    spot = spotAt(surface, [
      place[0] + (stride.dot(right) * up.lengthSq() - stride.dot(up) * skew) / area,
      place[1] + (stride.dot(up) * right.lengthSq() - stride.dot(right) * skew) / area,
    ]);
    if (i % SUBSTEPS === 0) spots.push(spot);
  }
  return spots;
}

function line(surface: Surface, middle: Spot, heading: Vector3, beforeIn: number, afterIn: number): Spot[] {
  return [
    ...walk(surface, middle, heading.clone().negate(), beforeIn / STEP_IN).reverse(),
    middle,
    ...walk(surface, middle, heading, afterIn / STEP_IN),
  ];
}

/** Moves the spots that face away from the camera onto the silhouette, so that the grid never folds over. */
function pinToSilhouette(spots: Spot[], camera: Camera): Vector3[] | null {
  const facing = spots.map(({ at, normal }) => camera.eye.clone().sub(at).normalize().dot(normal) - EDGE_ON);
  const best = facing.indexOf(Math.max(...facing));
  if (facing[best]! <= 0) return null;
  const points = spots.map(({ at }) => at);
  for (const step of [-1, 1]) {
    let edge: Vector3 | undefined;
    for (let i = best + step; i >= 0 && i < spots.length; i += step) {
      const last = facing[i - step]!;
      if (facing[i]! < 0) edge ??= points[i - step]!.clone().lerp(points[i]!, last / (last - facing[i]!));
      if (edge) points[i] = edge;
    }
  }
  return points;
}

export function warpGrid({ surface, anchor, reachIn }: Panel, camera: Camera): WarpGrid {
  const middle = spotAt(surface, anchor);
  const spine = line(surface, middle, middle.right.clone().cross(middle.normal), reachIn.up, reachIn.down);
  const rows = spine.map((spot, i) => {
    const down = (spine[i + 1] ?? spot).at.clone().sub((spine[i - 1] ?? spot).at);
    const row = line(surface, spot, spot.normal.clone().cross(down), reachIn.side, reachIn.side);
    return pinToSilhouette(row, camera);
  });
  // A row that is wholly out of sight lies on the nearest one that is not.
  const first = rows.findIndex(Boolean);
  const last = rows.findLastIndex(Boolean);
  return {
    columns: (2 * reachIn.side) / STEP_IN + 1,
    rows: rows.length,
    leftIn: -reachIn.side,
    topIn: -reachIn.up,
    stepIn: STEP_IN,
    points: rows
      .flatMap((row, i) => row ?? rows[i < first ? first : last]!)
      .flatMap((point) => camera.project(point).toArray().slice(0, 2)),
  };
}
