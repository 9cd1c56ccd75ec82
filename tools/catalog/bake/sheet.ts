import { Vector3 } from "three";

import type { HatPart } from "@/model/hat";

/** One point of a sheet as the camera sees it. The renderer fills the inputs and a `Finish` fills the rest. */
export class Texel {
  /** The sheet's own four coordinates at this point. */
  a = 0.5;
  b = 0.5;
  c = 0.5;
  d = 0.5;
  inside = false;
  /** 1 where the cloth faces the camera, and 0 where it is seen edge on. */
  facing = 0.5;

  part: HatPart = "front";
  /** Where the point lies on the flat cloth, in inches, which patterns follow. */
  clothX = 0.5;
  clothY = 0.5;
  heightIn = 0.5;
  /** How much of the part's color comes back: below 1 in crevices. */
  tone = 0.5;
  /** Gray that no dye changes, as on metal and lining. */
  undyed = 0.5;
  /** 0 in a hole. */
  cover = 0.5;
  /** The soft sheen of fibers, 1 for cotton twill. */
  sheen = 0.5;
  /** The tight highlight of plastic and metal. */
  polish = 0.5;
}

export type Finish = (texel: Texel) => void;

export interface SheetPoint {
  at: Vector3;
  coordinates: [number, number, number?, number?];
  /** The sheet is cut away where this is negative. */
  keep?: number;
}

export interface SheetStyle {
  name: string;
  finish: Finish;
  /** Light and sight pass through it. */
  porous?: boolean;
}

/** In inches: x to the wearer's left, y up, z forward. */
export interface Geometry {
  positions: Float32Array;
  normals: Float32Array;
  coordinates: Float32Array;
  keep: Float32Array;
  triangles: Uint32Array;
}

/** A piece of a hat. */
export type Sheet = SheetStyle & Geometry;

/** Samples `point` over the unit square. Seen from outside, u runs to the right and v runs up. */
export function makeSheet(
  style: SheetStyle,
  columns: number,
  rows: number,
  point: (u: number, v: number) => SheetPoint,
): Sheet {
  const count = columns * rows;
  const positions = new Float32Array(count * 3);
  const normals = new Float32Array(count * 3);
  const coordinates = new Float32Array(count * 4);
  const keep = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    const sample = point((i % columns) / (columns - 1), Math.floor(i / columns) / (rows - 1));
    const [a, b, c = 0, d = 0] = sample.coordinates;
    sample.at.toArray(positions, i * 3);
    coordinates.set([a, b, c, d], i * 4);
    keep[i] = sample.keep ?? 1;
  }

  const at = (column: number, row: number): Vector3 =>
    new Vector3().fromArray(
      positions,
      (Math.min(rows - 1, Math.max(0, row)) * columns + Math.min(columns - 1, Math.max(0, column))) * 3,
    );
  const triangles: number[] = [];
  for (let i = 0; i < count; i++) {
    const column = i % columns;
    // The first and last rows may shrink to a point, so they borrow their neighbors' normals.
    const row = Math.min(rows - 2, Math.max(1, Math.floor(i / columns)));
    const across = at(column + 1, row).sub(at(column - 1, row));
    const up = at(column, row + 1).sub(at(column, row - 1));
    across
      .cross(up)
      .normalize()
      .toArray(normals, i * 3);
    if (column < columns - 1 && i < count - columns) {
      triangles.push(i, i + 1, i + columns + 1, i, i + columns + 1, i + columns);
    }
  }
  return { ...style, positions, normals, coordinates, keep, triangles: Uint32Array.from(triangles) };
}

/** Many pieces as one. */
export function bundle(pieces: Geometry[]): Geometry {
  const join = (key: "positions" | "normals" | "coordinates" | "keep"): Float32Array => {
    const joined = new Float32Array(pieces.reduce((sum, piece) => sum + piece[key].length, 0));
    let filled = 0;
    for (const piece of pieces) {
      joined.set(piece[key], filled);
      filled += piece[key].length;
    }
    return joined;
  };
  let count = 0;
  const triangles = pieces.flatMap((piece) => {
    const first = count;
    count += piece.keep.length;
    return Array.from(piece.triangles, (vertex) => first + vertex);
  });
  return {
    positions: join("positions"),
    normals: join("normals"),
    coordinates: join("coordinates"),
    keep: join("keep"),
    triangles: Uint32Array.from(triangles),
  };
}
