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
import { type Box, type Seat, seatOf, seen } from "@/model/seat";
import type { Scene } from "@/render/scene/draw";
import { palettes } from "@/ui/tokens";

/** What is drawn over the picture and never exported. */
export interface Marks {
  selection: { box: Box; pose: Placement } | null;
  snaps: Snaps | null;
}

const STEPS = 8;
const BOX_MARGIN_IN = 0.04;
const GUIDE_OVERRUN_IN = 0.35;
const ACCENT = palettes.dark.accent;
const { Stroke } = PaintStyle;
const { Round } = StrokeCap;
const { Polygon } = PointMode;

/** A run of straight lines on the patch, as the curve that it is on the hat. */
function curve(seat: Seat, corners: Point[]): SkPoint[] {
  "worklet";
  const points: SkPoint[] = [];
  for (let corner = 1; corner < corners.length; corner++) {
    const [fromX, fromY] = corners[corner - 1]!;
    const [toX, toY] = corners[corner]!;
    for (let step = 0; step <= STEPS; step++) {
      const [x, y] = seen(
        seat,
        fromX + ((toX - fromX) * step) / STEPS,
        fromY + ((toY - fromY) * step) / STEPS,
      );
      points.push({ x, y });
    }
  }
  return points;
}

function linesOf({ patchSize }: Scene, { selection, snaps }: Marks): Point[][] {
  "worklet";
  const lines: Point[][] = [];
  const right = patchSize.widthIn / 2 + GUIDE_OVERRUN_IN;
  const bottom = patchSize.heightIn / 2 + GUIDE_OVERRUN_IN;
  const level = selection?.pose.y ?? 0;
  if (snaps?.x)
    lines.push([
      [0, -bottom],
      [0, bottom],
    ]);
  if (snaps?.y || snaps?.level)
    lines.push([
      [-right, level],
      [right, level],
    ]);
  if (selection) {
    const { box, pose } = selection;
    const margin = BOX_MARGIN_IN / pose.scale;
    const [left, top] = [box.x - margin, box.y - margin];
    const [end, foot] = [box.x + box.width + margin, box.y + box.height + margin];
    const corners: Point[] = [
      [left, top],
      [end, top],
      [end, foot],
      [left, foot],
      [left, top],
    ];
    lines.push(corners.map(([x, y]) => placed(pose, x, y)));
  }
  return lines;
}

/** `point` is the size of one screen point in the picture's units. */
export function drawMarks(canvas: SkCanvas, scene: Scene, marks: Marks, point: number): void {
  "worklet";
  const lines = linesOf(scene, marks);
  if (!scene.placement || lines.length === 0) return;
  // The hat's own center lines stay upright however the patch is turned.
  const seat = seatOf(scene.surface, marks.selection ? scene.placement : { ...scene.placement, rotation: 0 });
  const curves = lines.map((line) => curve(seat, line));
  const paint = Skia.Paint();
  paint.setStyle(Stroke);
  paint.setStrokeCap(Round);
  // A pale line under a bright one reads on any color of patch.
  for (const [color, width] of [
    ["#ffffff", 2.5],
    [ACCENT, 1.25],
  ] as const) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * point);
    for (const points of curves) canvas.drawPoints(Polygon, points, paint);
  }
  paint.dispose();
}
