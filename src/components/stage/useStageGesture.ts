import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/model/fields";
import { type Hand, handOf } from "@/model/grip";
import type { Placement } from "@/model/mockup";
import { tick } from "@/platform/haptics";
import { draw } from "@/render/scene/draw";

import { inPicture, record } from "./camera";
import { type Drag, dragged, follow, handleAt, hold, restingPose, seenOnLayer } from "./drag";
import type { Handle } from "./handle";
import { drawMarks } from "./overlay";
import type { Rig } from "./rig";
import type { Staged } from "./staged";
import type { FingerHandlers } from "./useFingers";

/** What gestures act on. */
export interface Aim {
  onLayers: boolean;
  selectedId: string | null;
}

/** What React hears of a gesture. A null `layerId` is the whole patch in a move, and nothing in a tap. */
export type Report =
  | { kind: "start"; needsPieces: boolean }
  | { kind: "pinch"; scale: number }
  | { kind: "tap"; layerId: string | null }
  | { kind: "move"; layerId: string | null; pose: Placement };

/** Worklets. */
export interface StageGesture extends FingerHandlers {
  show(this: void, staged: Staged | null): void;
  aimAt(this: void, aim: Aim): void;
  redraw(this: void): void;
}

/** A finger that stays within this many points has tapped. */
const TAP_SLOP = 6;
const KNOB_REACH = 22;

/** Runs the stage on the UI thread. The mockup changes once for each gesture, when it ends. */
export function useStageGesture(rig: Rig, report: (report: Report) => void): StageGesture {
  const staged = useSharedValue<Staged | null>(null);
  const aim = useSharedValue<Aim>({ onLayers: false, selectedId: null });
  // It outlives the touch, so that the picture holds still until the edit comes back as a new scene.
  const drag = useSharedValue<Drag | null>(null);
  const tapAt = useSharedValue<Point | null>(null);
  /** The fingers have moved something. */
  const started = useSharedValue(false);
  /** The layer's center in the picture, while its knob is held. */
  const pivot = useSharedValue<Point | null>(null);

  return useMemo(() => {
    const { camera, picture, touching } = rig;

    const redraw = (): void => {
      "worklet";
      const [now, held, view] = [staged.get(), drag.get(), camera.get()];
      if (!now || view.scale === 0) return;
      const scene = held ? dragged(now, held) : now.scene;
      const { onLayers, selectedId } = aim.get();
      const handle = onLayers ? (held?.handle ?? now.handles.find(({ id }) => id === selectedId)) : undefined;
      const selection = handle ? { handle, pose: held?.handle ? held.pose : restingPose(handle) } : null;
      const snaps = held && touching.get() ? held.snaps : null;
      picture.set(
        record(view, (canvas) => {
          draw(canvas, scene);
          drawMarks(canvas, scene, { selection, snaps }, 1 / view.scale);
        }),
      );
    };

    const handIn = (fingers: Point[]): Hand => {
      "worklet";
      const [view, about] = [camera.get(), pivot.get()];
      const points = fingers.map((finger) => inPicture(view, finger));
      if (!about) return handOf(points);
      // A finger on the knob is a pinch with its own reflection in the layer's center.
      const [x, y] = points[0]!;
      return handOf([[2 * about[0] - x, 2 * about[1] - y], points[0]!]);
    };

    const onKnob = (now: Staged, handle: Handle, finger: Point): boolean => {
      "worklet";
      const view = camera.get();
      const [x, y] = inPicture(view, finger);
      const gapTo = (part: Point): number => {
        const [partX, partY] = seenOnLayer(now.scene, restingPose(handle), part);
        return Math.hypot(x - partX, y - partY) * view.scale;
      };
      // A tiny layer keeps its middle for moving.
      return gapTo(handle.knob) < Math.min(KNOB_REACH, gapTo([0, 0]));
    };

    const onChange = (fingers: Point[]): void => {
      "worklet";
      const now = staged.get();
      if (!now?.scene.placement) return;
      const before = drag.get();
      const starting = !touching.get();
      tapAt.set(starting && fingers.length === 1 ? fingers[0]! : null);
      touching.set(true);
      pivot.set(null);
      const hand = handIn(fingers);
      if (!starting) return drag.set(before && hold(now.scene, before.handle, before.pose, hand));

      started.set(false);
      const { onLayers, selectedId } = aim.get();
      if (!onLayers)
        return drag.set(
          hold(now.scene, null, before && !before.handle ? before.pose : now.scene.placement, hand),
        );
      const selected = now.handles.find(({ id }) => id === selectedId);
      if (selected && fingers.length === 1 && onKnob(now, selected, fingers[0]!)) {
        pivot.set(seenOnLayer(now.scene, restingPose(selected), [0, 0]));
        return drag.set(hold(now.scene, selected, restingPose(selected), handIn(fingers)));
      }
      const handle = handleAt(now, hand.center) ?? selected;
      drag.set(handle ? hold(now.scene, handle, restingPose(handle), hand) : null);
    };

    const onMove = (fingers: Point[]): void => {
      "worklet";
      const [now, before, down] = [staged.get(), drag.get(), tapAt.get()];
      if (!touching.get() || fingers.length === 0) return;
      if (down && Math.hypot(fingers[0]![0] - down[0], fingers[0]![1] - down[1]) < TAP_SLOP) return;
      if (down) tapAt.set(null);
      if (!now?.scene.placement || !before) return;
      const after = follow(now.scene, before, handIn(fingers));
      const [was, is] = [before.snaps, after.snaps];
      if (!started.get()) {
        started.set(true);
        scheduleOnRN(report, { kind: "start", needsPieces: before.handle !== null && !now.pieces });
      } else if ((is.x && !was.x) || (is.y && !was.y) || (is.level && !was.level)) scheduleOnRN(tick);
      const { scale } = after.pose;
      if (!after.handle && scale !== before.pose.scale) scheduleOnRN(report, { kind: "pinch", scale });
      drag.set(after);
      redraw();
    };

    const onEnd = (): void => {
      "worklet";
      const [now, last, down] = [staged.get(), drag.get(), tapAt.get()];
      if (!touching.get()) return;
      touching.set(false);
      if (last && started.get()) {
        scheduleOnRN(report, { kind: "move", layerId: last.handle?.id ?? null, pose: last.pose });
      } else {
        drag.set(null);
        const tapped = now && down && !pivot.get() && handleAt(now, inPicture(camera.get(), down));
        scheduleOnRN(report, { kind: "tap", layerId: tapped ? tapped.id : null });
      }
      redraw();
    };

    const show = (next: Staged | null): void => {
      "worklet";
      staged.set(next);
      if (!touching.get()) drag.set(null);
      redraw();
    };

    const aimAt = (next: Aim): void => {
      "worklet";
      aim.set(next);
      redraw();
    };

    return { onChange, onMove, onEnd, show, aimAt, redraw };
  }, [rig, report, staged, aim, drag, tapAt, started, pivot]);
}
