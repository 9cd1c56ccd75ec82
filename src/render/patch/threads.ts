import {
  BlendMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPoint,
  type SkVertices,
} from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { pause } from "@/render/pause";
import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

import type { Rgb } from "./paints";
import { seededRandom } from "./random";
import { shaderPaint } from "./shaders";
import { COARSE_STEPS, FINE_STEPS, LOOP_SHADER, MAX_THREAD_IN, THREAD_SHADER } from "./threadShaders";

/** One stitch between two needle holes, in inches of the finished patch. */
export interface Thread {
  from: Point;
  to: Point;
  /** From 0 for a stitch that lies flat, or a loop lost in the pile, to 1 for one that wraps a cord or tops the pile. */
  rise: number;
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
 * Threads as quads. The whole part of a quad's texture coordinates holds its thread's angle, length and rise, and
 * the fraction runs across the quad. Vertex colors would take quadratic time on the web.
 */
interface Batch {
  id: string;
  corners: SkPoint[];
  codes: SkPoint[];
  indices: number[];
}

/** Threads of any one color. It is plain data, and is drawn in whatever color is asked for. */
export interface Sewing {
  yarn: Yarn;
  batches: Batch[];
}

export interface SewingLook {
  color: Rgb;
  pxPerIn: number;
  /** How far the canvas is turned, in radians, so that the light stays at the upper left. */
  turn?: number;
  blend?: BlendMode;
}

/** Few enough to be laid out between two frames. */
const THREADS_PER_BATCH = 1500;
const ALONG = [-1, 1, 1, -1];
const ACROSS = [-1, -1, 1, 1];

const meshes = recent<SkVertices>(160, (mesh) => mesh.dispose());
let batchCount = 0;

/** The room around a thread for its soft edge and its shadow. */
const paddingIn = (yarn: Yarn): number => 0.003 + 0.02 * yarn.shadow;

const stepOf = (share: number, steps: number): number =>
  Math.round(Math.max(0, Math.min(1, share)) * (steps - 1));

function batchOf(threads: Thread[], yarn: Yarn): Batch {
  const batch: Batch = { id: String(batchCount++), corners: [], codes: [], indices: [] };
  const random = seededRandom(threads.length);
  const padding = paddingIn(yarn);
  const across = yarn.widthIn / 2 + padding;
  for (const { from, to, rise } of threads) {
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const along = length / 2 + padding;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const codeX =
      stepOf(angle / (2 * Math.PI) + 0.5, FINE_STEPS) * COARSE_STEPS + stepOf(random(), COARSE_STEPS);
    const codeY =
      stepOf(Math.sqrt(length / MAX_THREAD_IN), FINE_STEPS) * COARSE_STEPS + stepOf(rise, COARSE_STEPS);
    const first = batch.corners.length;
    for (let corner = 0; corner < 4; corner++) {
      const x = ALONG[corner]!;
      const y = ACROSS[corner]!;
      batch.corners.push({
        x: (from[0] + to[0]) / 2 + cos * along * x - sin * across * y,
        y: (from[1] + to[1]) / 2 + sin * along * x + cos * across * y,
      });
      batch.codes.push({ x: codeX + 0.5 + 0.4 * x, y: codeY + 0.5 + 0.4 * y });
    }
    batch.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }
  return batch;
}

/** Later threads lie on top. */
export async function sew(threads: Thread[], yarn: Yarn): Promise<Sewing> {
  const batches: Batch[] = [];
  for (let first = 0; first < threads.length; first += THREADS_PER_BATCH) {
    await pause();
    batches.push(batchOf(threads.slice(first, first + THREADS_PER_BATCH), yarn));
  }
  return { yarn, batches };
}

export function drawSewing(canvas: SkCanvas, { yarn, batches }: Sewing, look: SewingLook): void {
  if (batches.length === 0) return;
  const { color, pxPerIn, turn = 0, blend = BlendMode.SrcOver } = look;
  const { widthIn, sheen, twist, shadow } = yarn;
  scoped((keep) => {
    const uniforms = [...color, widthIn / 2, paddingIn(yarn), 1 / pxPerIn, turn, sheen, twist, shadow];
    const paint = shaderPaint(keep, yarn.looped ? LOOP_SHADER : THREAD_SHADER, uniforms, []);
    paint.setBlendMode(blend);
    for (const { id, corners, codes, indices } of batches) {
      const mesh = meshes(id, () =>
        Skia.MakeVertices(VertexMode.Triangles, corners, codes, undefined, indices),
      );
      canvas.drawVertices(mesh, BlendMode.Modulate, paint);
    }
  });
}
