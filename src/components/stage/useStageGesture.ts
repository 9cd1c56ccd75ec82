import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/model/fields";
import { type Hand, handOf } from "@/model/grip";
import type { Placement } from "@/model/mockup";
import { tick } from "@/platform/haptics";
import { draw } from "@/render/scene/draw";

import { inPicture, record } from "./camera";
import { type Drag, dragged, follow, handleAt, hold, restingPose } from "./drag";
import { drawMarks } from "./overlay";
import type { Rig } from "./rig";
import type { Staged } from "./staged";
import type { FingerHandlers } from "./useFingers";

/** What gestures act on. */
export interface Aim {
  onLayers: boolean;
  selectedId: string | null;
}

/** How a gesture ended: a tap on a layer or on nothing, or a move of a layer or of the whole patch. */
export interface Outcome {
  layerId: string | null;
  pose: Placement | null;
}

/** Worklets. */
export interface StageGesture extends FingerHandlers {
  show(this: void, staged: Staged | null): void;
  aimAt(this: void, aim: Aim): void;
  redraw(this: void): void;
}

/** A finger that stays within this many points has tapped. */
const TAP_SLOP = 6;

/** Runs the stage on the UI thread. React hears of a gesture once, when it ends, through `finish`. */
export function useStageGesture(rig: Rig, finish: (outcome: Outcome) => void): StageGesture {
  const staged = useSharedValue<Staged | null>(null);
  const aim = useSharedValue<Aim>({ onLayers: false, selectedId: null });
  // It outlives the touch, so that the picture holds still until the edit comes back as a new scene.
  const drag = useSharedValue<Drag | null>(null);
  const tapAt = useSharedValue<Point | null>(null);

  return useMemo(() => {
    const { camera, picture, touching } = rig;

    const redraw = (): void => {
      "worklet";
      const [now, held, view] = [staged.get(), drag.get(), camera.get()];
      if (!now || view.scale === 0) return;
      const scene = held ? dragged(now, held) : now.scene;
      const { onLayers, selectedId } = aim.get();
      const handle = onLayers ? (held?.handle ?? now.handles.find(({ id }) => id === selectedId)) : undefined;
      const selection = handle
        ? { box: handle.box, pose: held?.handle ? held.pose : restingPose(handle) }
        : null;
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
      const view = camera.get();
      return handOf(fingers.map((finger) => inPicture(view, finger)));
    };

    const onChange = (fingers: Point[]): void => {
      "worklet";
      const now = staged.get();
      if (!now?.scene.placement) return;
      const hand = handIn(fingers);
      const before = drag.get();
      const starting = !touching.get();
      tapAt.set(starting && fingers.length === 1 ? fingers[0]! : null);
      touching.set(true);
      if (!starting) return drag.set(before && hold(now.scene, before.handle, before.pose, hand));

      const { onLayers, selectedId } = aim.get();
      if (!onLayers)
        return drag.set(
          hold(now.scene, null, before && !before.handle ? before.pose : now.scene.placement, hand),
        );
      const handle = handleAt(now, hand.center) ?? now.handles.find(({ id }) => id === selectedId);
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
      if (!down && ((is.x && !was.x) || (is.y && !was.y) || (is.level && !was.level))) scheduleOnRN(tick);
      drag.set(after);
      redraw();
    };

    const onEnd = (): void => {
      "worklet";
      const [now, last, down] = [staged.get(), drag.get(), tapAt.get()];
      if (!touching.get()) return;
      touching.set(false);
      if (now && down) {
        drag.set(null);
        scheduleOnRN(finish, {
          layerId: handleAt(now, inPicture(camera.get(), down))?.id ?? null,
          pose: null,
        });
      } else if (last) {
        scheduleOnRN(finish, { layerId: last.handle?.id ?? null, pose: last.pose });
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
  }, [rig, finish, staged, aim, drag, tapAt]);
}
