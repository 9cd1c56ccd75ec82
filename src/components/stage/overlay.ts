import {
  PaintStyle,
  PointMode,
  type SkCanvas,
  Skia,
  type SkPoint,
  StrokeCap,
} from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import type { Snaps } from "@/model/grip";
import type { Placement } from "@/model/mockup";
import { placed } from "@/model/placement";
import { type Seat, seatOf, seen } from "@/model/seat";
import type { Scene } from "@/render/scene/draw";
import { palettes } from "@/ui/tokens";

import { seenOnLayer } from "./drag";
import type { Handle } from "./handle";

/** What is drawn over the picture and never exported. */
export interface Marks {
  selection: { handle: Handle; pose: Placement } | null;
  snaps: Snaps | null;
}

/** Colors and widths in points, from the bottom up. A pale line and a dark one together read on any color of patch. */
type Pen = [color: string, width: number][];

const STEP_IN = 0.3;
const GUIDE_OVERRUN_IN = 0.35;
const SHADE = "#00000099";
const GUIDE_PEN: Pen = [
  [SHADE, 3],
  [palettes.dark.accent, 2],
];
const RING_PEN: Pen = [
  [SHADE, 3.5],
  ["#ffffff", 1.5],
];
const KNOB_PEN: Pen = [
  [SHADE, 19],
  ["#ffffff", 17],
  [palettes.light.accent, 9],
];
const { Stroke } = PaintStyle;
const { Round, Square } = StrokeCap;
const { Points, Polygon } = PointMode;

/** A run of straight lines on the patch, as the curve that it is on the hat. */
function curve(seat: Seat, corners: Point[]): SkPoint[] {
  "worklet";
  const points: SkPoint[] = [];
  for (let corner = 1; corner < corners.length; corner++) {
    const [fromX, fromY] = corners[corner - 1]!;
    const [toX, toY] = corners[corner]!;
    const steps = Math.max(1, Math.ceil(Math.hypot(toX - fromX, toY - fromY) / STEP_IN));
    for (let step = corner === 1 ? 0 : 1; step <= steps; step++) {
      const along = step / steps;
      const [x, y] = seen(seat, fromX + (toX - fromX) * along, fromY + (toY - fromY) * along);
      points.push({ x, y });
    }
  }
  return points;
}

function trace(canvas: SkCanvas, mode: PointMode, points: SkPoint[], pen: Pen, point: number): void {
  "worklet";
  const paint = Skia.Paint();
  paint.setStyle(Stroke);
  // Skia draws a line with round ends in a multisampled pass of its own, and a square one as a plain quad.
  paint.setStrokeCap(mode === Points ? Round : Square);
  for (const [color, width] of pen) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * point);
    canvas.drawPoints(mode, points, paint);
  }
  paint.dispose();
}

function guidesOf({ patchSize }: Scene, snaps: Snaps, level: number): Point[][] {
  "worklet";
  const right = patchSize.widthIn / 2 + GUIDE_OVERRUN_IN;
  const bottom = patchSize.heightIn / 2 + GUIDE_OVERRUN_IN;
  const upright: Point[] = [
    [0, -bottom],
    [0, bottom],
  ];
  const across: Point[] = [
    [-right, level],
    [right, level],
  ];
  return [...(snaps.x ? [upright] : []), ...(snaps.y || snaps.level ? [across] : [])];
}

/** `point` is the size of one screen point in the picture's units. */
export function drawMarks(canvas: SkCanvas, scene: Scene, { selection, snaps }: Marks, point: number): void {
  "worklet";
  if (!scene.placement || (!selection && !snaps)) return;
  // The hat's own center lines stay upright however the patch is turned.
  const seat = seatOf(scene.surface, selection ? scene.placement : { ...scene.placement, rotation: 0 });
  for (const guide of snaps ? guidesOf(scene, snaps, selection?.pose.y ?? 0) : [])
    trace(canvas, Polygon, curve(seat, guide), GUIDE_PEN, point);
  if (!selection) return;
  const { handle, pose } = selection;
  const ring = [...handle.ring, handle.ring[0]!].map(([x, y]) => placed(pose, x, y));
  trace(canvas, Polygon, curve(seat, ring), RING_PEN, point);
  const [x, y] = seenOnLayer(scene, pose, handle.knob);
  trace(canvas, Points, [{ x, y }], KNOB_PEN, point);
}
