import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Polygon } from "react-native-svg";

import { DrawnImage } from "@/components/pictures";
import { clamp } from "@/model/clamp";
import { MIN_OUTLINE_POINTS, sideNear } from "@/model/customOutline";
import type { Point } from "@/model/fields";
import { edgeIn, roundCorners, sharpCornersIn } from "@/model/outline";
import { MAX_PATCH_IN, type PatchDesign } from "@/model/patch";
import { sidesOf } from "@/model/sides";
import { encodeImage } from "@/platform/encode";
import { scoped } from "@/render/scope";
import { drawArt, loadArt } from "@/render/patch/art";
import { paintImageOnCpu } from "@/render/surface";
import { DragSurface } from "@/ui/DragSurface";
import { palettes, TOUCH_TARGET } from "@/ui/tokens";

/** Points land on sixteenths of an inch, which makes straight and symmetric outlines easy. */
export const OUTLINE_STEP_IN = 1 / 16;

const GRID_IN = 0.25;
const ART_PX = 768;
const SIDE_REACH = 12;
const TAP_SLOP = 5;
const colors = palettes.light;

/** The side of the board, which leaves room to draw beyond the present patch. */
export function boardSpanIn(patch: PatchDesign): number {
  const corners = patch.shapeType === "custom" ? sharpCornersIn(patch).flat() : [];
  const sideIn = Math.max(patch.widthIn, patch.heightIn, ...corners.map((at) => 2 * Math.abs(at)));
  return clamp(Math.ceil(sideIn * 2 + 1.5) / 2, 4, MAX_PATCH_IN);
}

async function drawBoardArt(patch: PatchDesign): Promise<Uint8Array> {
  const art = await loadArt(patch);
  const pxPerIn = ART_PX / boardSpanIn(patch);
  const picture = paintImageOnCpu(ART_PX, ART_PX, (canvas) => {
    canvas.translate(ART_PX / 2, ART_PX / 2);
    canvas.scale(pxPerIn, pxPerIn);
    drawArt(canvas, art);
  });
  return scoped((keep) => encodeImage(keep(picture), "png"));
}

interface Props {
  patch: PatchDesign;
  points: Point[];
  cornerRadiusIn: number;
  selected: number;
  faultySides: number[];
  onSelect(this: void, index: number): void;
  /** Adds a point after that one, and says whether there was room for it. */
  onInsert(this: void, after: number, point: Point): boolean;
  onMove(this: void, index: number, point: Point): void;
  onRelease(this: void): void;
}

/** The drawing board of a custom outline. Points are inches from the patch's center, as its art is. */
export function OutlineBoard(props: Props): ReactNode {
  const { patch, points, selected } = props;
  const [sidePx, setSidePx] = useState(0);
  const held = useRef<{ index: number; from: Point; down: Point; moved: boolean } | null>(null);
  const halfIn = boardSpanIn(patch) / 2;
  const pxIn = (2 * halfIn) / (sidePx || 1);
  const snapped = (inches: number): number =>
    clamp(Math.round(inches / OUTLINE_STEP_IN) * OUTLINE_STEP_IN, -halfIn, halfIn);

  function down(x: number, y: number): void {
    const at: Point = [x * pxIn - halfIn, y * pxIn - halfIn];
    const distances = points.map(([px, py]) => Math.hypot(px - at[0], py - at[1]));
    const nearest = Math.min(...distances);
    if (nearest <= (TOUCH_TARGET / 2) * pxIn) {
      const index = distances.indexOf(nearest);
      held.current = { index, from: points[index]!, down: [x, y], moved: false };
      return props.onSelect(index);
    }
    // From the last point a tap goes on drawing. Any other goes into the side that it is nearest to.
    const reachIn = selected === points.length - 1 ? SIDE_REACH * pxIn : Infinity;
    const after = (points.length >= MIN_OUTLINE_POINTS ? sideNear(points, at, reachIn) : null) ?? selected;
    const from: Point = [snapped(at[0]), snapped(at[1])];
    held.current = props.onInsert(after, from)
      ? { index: after + 1, from, down: [x, y], moved: false }
      : null;
  }

  function move(x: number, y: number): void {
    const drag = held.current;
    if (!drag) return;
    const [byX, byY] = [x - drag.down[0], y - drag.down[1]];
    drag.moved ||= Math.hypot(byX, byY) > TAP_SLOP;
    if (drag.moved)
      props.onMove(drag.index, [snapped(drag.from[0] + byX * pxIn), snapped(drag.from[1] + byY * pxIn)]);
  }

  const frame = {
    width: sidePx,
    height: sidePx,
    viewBox: `${-halfIn} ${-halfIn} ${2 * halfIn} ${2 * halfIn}`,
  };
  const grid = Array.from({ length: (2 * halfIn) / GRID_IN + 1 }, (_, line) => line * GRID_IN - halfIn);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setSidePx(Math.min(layout.width, layout.height) - 16)}
    >
      {sidePx > 0 && (
        <DragSurface
          aria-hidden
          style={{ width: sidePx, height: sidePx }}
          onDown={down}
          onMove={move}
          onUp={props.onRelease}
          testID="outline-board"
        >
          <View style={styles.layer}>
            <Svg {...frame}>
              {grid.map((at) => (
                <G
                  key={at}
                  stroke={colors.outline}
                  strokeOpacity={at === 0 ? 1 : at % 1 === 0 ? 0.5 : 0.2}
                  strokeWidth={pxIn}
                >
                  <Line x1={at} x2={at} y1={-halfIn} y2={halfIn} />
                  <Line y1={at} y2={at} x1={-halfIn} x2={halfIn} />
                </G>
              ))}
              <Polygon points={edgeIn(patch).join(" ")} fill={patch.fillColor} fillOpacity={0.25} />
              {points.length >= MIN_OUTLINE_POINTS && (
                <Polygon
                  points={roundCorners(points, props.cornerRadiusIn).join(" ")}
                  fill={patch.fillColor}
                  fillOpacity={0.9}
                />
              )}
            </Svg>
          </View>
          <View style={styles.layer}>
            <DrawnImage
              cacheKey={`board|${JSON.stringify(patch)}`}
              draw={() => drawBoardArt(patch)}
              style={styles.art}
            />
          </View>
          <View style={styles.layer}>
            <Svg {...frame}>
              {sidesOf(points).map(([[x1, y1], [x2, y2]], index) => {
                const faulty = props.faultySides.includes(index);
                const pen = {
                  stroke: faulty ? colors.danger : colors.text,
                  strokeWidth: (faulty ? 4 : 1.5) * pxIn,
                };
                return <Line key={index} {...{ x1, y1, x2, y2 }} {...pen} />;
              })}
              {points.map(([cx, cy], index) => (
                <Circle
                  key={index}
                  {...{ cx, cy }}
                  r={(index === selected ? 9 : 6) * pxIn}
                  fill={index === selected ? colors.accent : colors.surface}
                  stroke={index === selected ? colors.surface : colors.text}
                  strokeWidth={2 * pxIn}
                />
              ))}
            </Svg>
          </View>
        </DragSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.stage,
  },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  art: { flex: 1 },
});
