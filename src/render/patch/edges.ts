import { PathOp, PathVerb, Skia, StrokeJoin, type SkPath } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import { hasThreadBorder, type PatchDesign } from "@/model/patch";
import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

const MERROW_IN = 0.125;
const SATIN_IN = 0.1;
const PVC_RIM_IN = 0.07;
const STITCH_INSET_IN = 0.125;
const STITCH_CLEARANCE_IN = 0.055;
const ROW_GAP_IN = 0.07;
const ROW_COUNTS = { none: 0, single: 1, double: 2 };
/** Skia's path operations have fixed tolerances, which suit coordinates in the hundreds. */
const OPS_UNITS_PER_IN = 200;

const insets = recent<Point[][]>(12);

/** How much of the patch its border covers, whatever the patch's scale. */
export function borderWidthIn(patch: Pick<PatchDesign, "borderStyle" | "material">): number {
  if (hasThreadBorder(patch)) return patch.borderStyle === "merrow" ? MERROW_IN : SATIN_IN;
  return patch.material === "pvc" ? PVC_RIM_IN : 0;
}

/** The caller disposes of the path. */
export function ringsPath(rings: Point[][]): SkPath {
  const commands = rings.flatMap((ring) => [
    ...ring.map(([x, y], index) => [index === 0 ? PathVerb.Move : PathVerb.Line, x, y]),
    [PathVerb.Close],
  ]);
  return Skia.Path.MakeFromCmds(commands)!;
}

/** The closed lines that run `insetIn` inside an edge: none on a tiny patch, and several past a narrow waist. */
export function insetRings(edge: Point[], insetIn: number): Point[][] {
  return insets(`${insetIn}|${edge.join()}`, () =>
    scoped((keep) => {
      const shape = keep(ringsPath([edge.map(([x, y]) => [x * OPS_UNITS_PER_IN, y * OPS_UNITS_PER_IN])]));
      const pen = { width: 2 * insetIn * OPS_UNITS_PER_IN, join: StrokeJoin.Miter, miter_limit: 2 };
      const inside = Skia.Path.MakeFromOp(shape, keep(Skia.Path.Stroke(shape, pen)!), PathOp.Difference);
      const rings: Point[][] = [];
      for (const [verb, x, y] of inside ? keep(inside).toCmds() : []) {
        if (verb === PathVerb.Move) rings.push([]);
        if (verb !== PathVerb.Close) rings.at(-1)!.push([x! / OPS_UNITS_PER_IN, y! / OPS_UNITS_PER_IN]);
      }
      return rings;
    }),
  );
}

/** How far inside the edge a row of stitches runs. Row 0 is the outer one. */
export const stitchInsetIn = (patch: PatchDesign, row: number): number =>
  Math.max(STITCH_INSET_IN, borderWidthIn(patch) + STITCH_CLEARANCE_IN) + row * ROW_GAP_IN;

/** The closed lines of each row of stitches, in inches of the finished patch from its center. */
export const stitchRows = (patch: PatchDesign, scale: number): Point[][][] =>
  Array.from({ length: ROW_COUNTS[patch.stitchType] }, (_, row) =>
    insetRings(edgeIn(patch, scale), stitchInsetIn(patch, row)),
  ).filter((rings) => rings.length > 0);

/** One path for each of `stitchRows`. The caller disposes of them. */
export const stitchLines = (patch: PatchDesign, scale: number): SkPath[] =>
  stitchRows(patch, scale).map(ringsPath);
