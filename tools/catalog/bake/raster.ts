import { Box3, Sphere } from "three";

import { bundle, type Geometry, type Sheet } from "./sheet";

/** All the sheets of a hat as one list of vertices and triangles. */
export interface Model extends Geometry {
  sheets: Sheet[];
  /** The sheet of each triangle. */
  owners: Uint8Array;
  bounds: Sphere;
}

export function joinSheets(sheets: Sheet[]): Model {
  const geometry = bundle(sheets);
  const owners = sheets.flatMap((sheet, index) => Array<number>(sheet.triangles.length / 3).fill(index));
  const bounds = new Box3().setFromArray(geometry.positions).getBoundingSphere(new Sphere());
  return { ...geometry, sheets, owners: Uint8Array.from(owners), bounds };
}

export interface Target {
  side: number;
  depths: Float32Array;
  /** The nearest triangle at each pixel, or -1. */
  hits: Int32Array;
}

export const makeTarget = (side: number): Target => ({
  side,
  depths: new Float32Array(side * side),
  hits: new Int32Array(side * side),
});

/**
 * Draws the solid or the porous sheets over the depths already in `target`. `screen` holds each vertex's x and y in
 * pixels and its depth. `facing` keeps only outsides (1) or insides (-1).
 */
export function rasterize(
  model: Model,
  screen: Float32Array,
  target: Target,
  porous: boolean,
  facing = 0,
): void {
  const { triangles, owners, keep } = model;
  const { side, depths, hits } = target;
  const wanted = model.sheets.map((sheet) => (sheet.porous ?? false) === porous);
  hits.fill(-1);
  for (let triangle = 0; triangle < owners.length; triangle++) {
    if (!wanted[owners[triangle]!]) continue;
    const i = triangles[triangle * 3]!;
    const j = triangles[triangle * 3 + 1]!;
    const k = triangles[triangle * 3 + 2]!;
    const x0 = screen[i * 3]!;
    const x1 = screen[j * 3]!;
    const x2 = screen[k * 3]!;
    const left = Math.max(0, Math.ceil(Math.min(x0, x1, x2)));
    const right = Math.min(side - 1, Math.floor(Math.max(x0, x1, x2)));
    if (left > right) continue;
    const y0 = screen[i * 3 + 1]!;
    const y1 = screen[j * 3 + 1]!;
    const y2 = screen[k * 3 + 1]!;
    const top = Math.max(0, Math.ceil(Math.min(y0, y1, y2)));
    const bottom = Math.min(side - 1, Math.floor(Math.max(y0, y1, y2)));
    const area = (x1 - x0) * (y2 - y0) - (x2 - x0) * (y1 - y0);
    if (area === 0 || area * facing > 0) continue;
    const scale = 1 / area;
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const w1 = ((x - x0) * (y2 - y0) - (x2 - x0) * (y - y0)) * scale;
        const w2 = ((x1 - x0) * (y - y0) - (x - x0) * (y1 - y0)) * scale;
        const w0 = 1 - w1 - w2;
        if (w0 < -1e-4 || w1 < -1e-4 || w2 < -1e-4) continue;
        const depth = w0 * screen[i * 3 + 2]! + w1 * screen[j * 3 + 2]! + w2 * screen[k * 3 + 2]!;
        const pixel = y * side + x;
        if (depth >= depths[pixel]! || w0 * keep[i]! + w1 * keep[j]! + w2 * keep[k]! < 0) continue;
        depths[pixel] = depth;
        hits[pixel] = triangle;
      }
    }
  }
}
