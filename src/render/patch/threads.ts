import {
  BlendMode,
  FilterMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkImage,
  type SkPoint,
  type SkVertices,
} from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { imageOf } from "@/render/logo/raster";
import { scoped } from "@/render/scope";

import type { Rgb } from "./paints";
import { imageShader, shaderPaint } from "./shaders";
import { LOOP_SHADER, MAX_THREAD_IN, THREAD_SHADER } from "./threadShaders";

/** One stitch between two needle holes, in inches of the finished patch. */
export interface Thread {
  from: Point;
  to: Point;
  color: Rgb;
  /** From 0 for a stitch that lies flat to 1 for one that wraps a cord. */
  arch: number;
}

export interface Yarn {
  widthIn: number;
  /** How strongly it glints, from 0 to 1. */
  sheen: number;
  /** How plainly its plies show, from 0 to 1. */
  twist: number;
  /** How dark a shadow it casts on what lies under it, from 0 to 1. */
  shadow: number;
  /** Each stitch stands up as a fuzzy loop. */
  looped?: boolean;
}

/**
 * Threads as quads, drawn in one call. Each quad's texture coordinates point at its own two pixels of `table`,
 * which hold its color, angle, length and arch. Vertex colors would take quadratic time on the web.
 */
export interface Sewing {
  yarn: Yarn;
  meshes: SkVertices[];
  table: SkImage;
}

const TABLE_COLUMNS = 128;
/** Indices are 16 bits wide. */
const THREADS_PER_MESH = 16_000;
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** The room around a thread for its soft edge and its shadow. */
const paddingIn = (yarn: Yarn): number => 0.006 + 0.016 * yarn.shadow;

/** Later threads lie on top. The caller passes the result to `disposeSewing`. */
export function sew(threads: Thread[], yarn: Yarn): Sewing {
  const rows = Math.floor(threads.length / TABLE_COLUMNS) + 1;
  const table = new Uint8ClampedArray(rows * TABLE_COLUMNS * 8);
  const across = yarn.widthIn / 2 + paddingIn(yarn);
  const meshes: SkVertices[] = [];
  for (let first = 0; first < threads.length; first += THREADS_PER_MESH) {
    const positions: SkPoint[] = [];
    const places: SkPoint[] = [];
    const indices: number[] = [];
    threads.slice(first, first + THREADS_PER_MESH).forEach(({ from, to, color, arch }, offset) => {
      const index = first + offset;
      const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
      const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
      const along = length / 2 + paddingIn(yarn);
      const cos = Math.cos(angle);
      const sin = Math.sin(angle);
      for (const corner of CORNERS) {
        positions.push({
          x: (from[0] + to[0]) / 2 + cos * along * corner[0] - sin * across * corner[1],
          y: (from[1] + to[1]) / 2 + sin * along * corner[0] + cos * across * corner[1],
        });
        places.push({
          x: (index % TABLE_COLUMNS) * 2 + 1 + 0.8 * corner[0],
          y: Math.floor(index / TABLE_COLUMNS) + 0.5 + 0.4 * corner[1],
        });
      }
      const vertex = offset * 4;
      indices.push(vertex, vertex + 1, vertex + 2, vertex, vertex + 2, vertex + 3);
      const shape = [angle / (2 * Math.PI) + 0.5, Math.sqrt(length / MAX_THREAD_IN), arch];
      for (let channel = 0; channel < 3; channel++) {
        table[index * 8 + channel] = color[channel]! * 255;
        table[index * 8 + 4 + channel] = shape[channel]! * 255;
      }
      table[index * 8 + 3] = table[index * 8 + 7] = 255;
    });
    meshes.push(Skia.MakeVertices(VertexMode.Triangles, positions, places, undefined, indices));
  }
  return {
    yarn,
    meshes,
    table: imageOf({ width: TABLE_COLUMNS * 2, height: rows, data: new Uint8Array(table.buffer) }),
  };
}

export function disposeSewing({ meshes, table }: Sewing): void {
  for (const object of [...meshes, table]) object.dispose();
}

/** `rotation` is how far the canvas is turned, in degrees, so that the light stays at the upper left. */
export function drawSewing(
  canvas: SkCanvas,
  sewing: Sewing,
  pxPerIn: number,
  rotation = 0,
  blend = BlendMode.SrcOver,
): void {
  const { yarn, meshes, table } = sewing;
  const size = [yarn.widthIn / 2, paddingIn(yarn), 1 / pxPerIn, (rotation * Math.PI) / 180];
  scoped((keep) => {
    const paint = shaderPaint(
      keep,
      yarn.looped ? LOOP_SHADER : THREAD_SHADER,
      [...size, yarn.sheen, yarn.twist, yarn.shadow],
      [imageShader(keep, table, FilterMode.Nearest)],
    );
    paint.setBlendMode(blend);
    for (const mesh of meshes) canvas.drawVertices(mesh, BlendMode.Modulate, paint);
  });
}
