import { BlendMode, type SkCanvas } from "@shopify/react-native-skia";
import { polygonArea, polygonHull } from "d3-polygon";

import type { Point } from "@/model/fields";
import type { PatchDesign } from "@/model/patch";
import { turned } from "@/model/polygon";
import { boundsOf, simplified } from "@/model/sides";
import { type ArtLayer, drawArt, loadArt } from "@/render/patch/art";
import { ringsPath } from "@/render/patch/edges";
import { fillPaint, strokePaint } from "@/render/patch/paints";
import { pause } from "@/render/pause";
import { scoped } from "@/render/scope";

import { paintPixels } from "./raster";
import { traceShapes } from "./trace";

/** The finished shape's diagonal, in the pixels that it is worked out in. */
const SPAN_PX = 320;
/** Gaps and notches narrower than twice this are bridged. The next is tried while the shape is still in pieces. */
const BRIDGE_RADII_PX = [10, 28, 64];
const SPECK_PX = 3;

/** The outer rings of what `paint` draws about the origin. */
function outerRings(reachPx: number, paint: (canvas: SkCanvas) => void): Point[][] {
  const half = Math.ceil(reachPx) + 2;
  const pixels = paintPixels(2 * half, 2 * half, (canvas) => {
    canvas.translate(half, half);
    paint(canvas);
  });
  return traceShapes(pixels)
    .map(([outer]) => outer!)
    .filter((ring) => Math.abs(polygonArea(ring)) > SPECK_PX)
    .map((ring) => simplified(ring, 0.12).map(([x, y]): Point => [x - half, y - half]));
}

/** Grows rings by a distance, or shrinks them by a negative one, with round corners. */
function offset(rings: Point[][], byPx: number): Point[][] {
  const reach = rings.flat().reduce((most, [x, y]) => Math.max(most, Math.abs(x), Math.abs(y)), 0);
  return outerRings(reach + Math.max(0, byPx), (canvas) =>
    scoped((keep) => {
      const path = keep(ringsPath(rings));
      const pen = strokePaint(keep, [0, 0, 0], 2 * Math.abs(byPx));
      if (byPx < 0) pen.setBlendMode(BlendMode.Clear);
      canvas.drawPath(path, fillPaint(keep, [0, 0, 0]));
      canvas.drawPath(path, pen);
    }),
  );
}

const cornersOf = ({ box, center, rotation }: ArtLayer): Point[] =>
  [box.x, box.x + box.width]
    .flatMap((x) => [box.y, box.y + box.height].map((y) => turned(x, y, rotation)))
    .map(([x, y]) => [center[0] + x, center[1] + y]);

/**
 * One closed line that runs `marginIn` outside the logo and wording, in inches from the patch's center. Holes are
 * filled, and separate parts are joined into one piece.
 */
export async function logoContour(patch: PatchDesign, marginIn: number): Promise<Point[]> {
  const art = await loadArt({ ...patch, logo: patch.logo && { ...patch.logo, mode: "colorize" } });
  if (art.length === 0) throw new Error("Add a logo or wording first, then cut the patch to its shape.");
  const { left, top, width, height } = boundsOf(art.flatMap(cornersOf));
  const center: Point = [left + width / 2, top + height / 2];
  const diagonalIn = Math.hypot(width, height);
  const pxPerIn = SPAN_PX / (diagonalIn + 2 * marginIn);
  const parts = outerRings((diagonalIn * pxPerIn) / 2, (canvas) => {
    canvas.scale(pxPerIn, pxPerIn);
    canvas.translate(-center[0], -center[1]);
    drawArt(canvas, art);
  });
  if (parts.length === 0) throw new Error("This logo is too faint to cut around.");

  const inInches = (ring: Point[]): Point[] =>
    ring.map(([x, y]) => [center[0] + x / pxPerIn, center[1] + y / pxPerIn]);
  for (const bridge of BRIDGE_RADII_PX) {
    await pause();
    const grown = offset(parts, marginIn * pxPerIn + bridge);
    await pause();
    const rings = grown.length === 1 ? offset(grown, -bridge) : [];
    if (rings.length === 1) return inInches(rings[0]!);
  }
  return inInches(offset([polygonHull(parts.flat())!], marginIn * pxPerIn)[0]!);
}
