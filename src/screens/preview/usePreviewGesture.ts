import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Camera, record } from "@/components/stage/camera";
import { glide, type Rig } from "@/components/stage/rig";
import type { FingerHandlers } from "@/components/stage/useFingers";
import type { Point } from "@/model/fields";
import { type Hand, handOf } from "@/model/grip";
import { draw, type Scene } from "@/render/scene/draw";

import { isZoomed, keptInView, type Limits, pinched, zoomedBy } from "./zoom";

/** What React hears of. Each must keep its identity from one render to the next. */
interface Listeners {
  /** Null for a picture that has no other angle. */
  onSwipe: ((step: 1 | -1) => void) | null;
  /** `again` marks the second tap of a double tap. */
  onTap(this: void, again: boolean): void;
  onZoom(this: void, zoomed: boolean): void;
}

/** Worklets. */
interface PreviewGesture extends FingerHandlers {
  show(this: void, scene: Scene | null): void;
  redraw(this: void): void;
  fitTo(this: void, limits: Limits): void;
  zoom(this: void, factor: number, at: Point, smooth: boolean): void;
}

interface Touch {
  start: Camera;
  first: Hand;
  last: Hand;
  /** Only ever a tap, a swipe, or a move of the camera, in that order. */
  kind: "tap" | "swipe" | "move";
}

export const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_ZOOM = 3;
const DOUBLE_TAP_SLOP = 40;
const TAP_SLOP = 8;
const SWIPE_FROM = 56;

/** Pinch, pan, swipe and taps for the Large Preview, on the UI thread. */
export function usePreviewGesture(rig: Rig, { onSwipe, onTap, onZoom }: Listeners): PreviewGesture {
  const scene = useSharedValue<Scene | null>(null);
  const limits = useSharedValue<Limits | null>(null);
  const touch = useSharedValue<Touch | null>(null);
  const lastTap = useSharedValue({ at: [0, 0] as Point, timeMs: 0 });
  /** The side that the next angle slides in from, or 0 when none is awaited. */
  const arriving = useSharedValue(0);

  return useMemo(() => {
    const { camera, picture, touching } = rig;

    const redraw = (): void => {
      "worklet";
      const [shown, view] = [scene.get(), camera.get()];
      if (shown && view.scale > 0) picture.set(record(view, (canvas) => draw(canvas, shown)));
    };

    const zoom = (factor: number, at: Point, smooth: boolean): void => {
      "worklet";
      const bounds = limits.get();
      if (!bounds) return;
      const to = zoomedBy(camera.get(), factor, at, bounds);
      if (smooth) glide(rig, to);
      else camera.set(to);
      scheduleOnRN(onZoom, isZoomed(to, bounds));
    };

    const fitTo = (next: Limits): void => {
      "worklet";
      limits.set(next);
      if (arriving.get() === 0) glide(rig, next.home);
      scheduleOnRN(onZoom, false);
    };

    const show = (next: Scene | null): void => {
      "worklet";
      const [bounds, side] = [limits.get(), arriving.get()];
      scene.set(next);
      if (next && bounds && side !== 0) {
        arriving.set(0);
        camera.set({ ...bounds.home, x: bounds.home.x + side * bounds.view.width });
        glide(rig, bounds.home);
      }
      redraw();
    };

    const onChange = (fingers: Point[]): void => {
      "worklet";
      if (arriving.get() !== 0) return;
      const hand = handOf(fingers);
      const kind = touch.get() || fingers.length > 1 ? "move" : "tap";
      touch.set({ start: camera.get(), first: hand, last: hand, kind });
      touching.set(true);
    };

    const onMove = (fingers: Point[]): void => {
      "worklet";
      const [held, bounds] = [touch.get(), limits.get()];
      if (!held || !bounds || fingers.length === 0) return;
      const { start, first } = held;
      const hand = handOf(fingers);
      const [right, down] = [hand.center[0] - first.center[0], hand.center[1] - first.center[1]];
      if (held.kind === "tap" && Math.hypot(right, down) < TAP_SLOP) return;
      const kind = held.kind !== "tap" ? held.kind : isZoomed(start, bounds) ? "move" : "swipe";
      touch.set({ ...held, last: hand, kind });
      if (first.spread > 0 && hand.spread > 0) camera.set(pinched(start, first, hand, bounds));
      else if (kind === "move")
        camera.set(keptInView({ ...start, x: start.x + right, y: start.y + down }, bounds));
      else if (onSwipe) camera.set({ ...start, x: start.x + right });
    };

    const tapped = (at: Point, bounds: Limits): void => {
      "worklet";
      const [before, timeMs] = [lastTap.get(), Date.now()];
      const again =
        timeMs - before.timeMs < DOUBLE_TAP_MS &&
        Math.hypot(at[0] - before.at[0], at[1] - before.at[1]) < DOUBLE_TAP_SLOP;
      lastTap.set({ at, timeMs: again ? 0 : timeMs });
      scheduleOnRN(onTap, again);
      if (again) zoom(isZoomed(camera.get(), bounds) ? 0 : DOUBLE_TAP_ZOOM, at, true);
    };

    const onEnd = (): void => {
      "worklet";
      const [held, bounds] = [touch.get(), limits.get()];
      touch.set(null);
      touching.set(false);
      if (!held || !bounds) return;
      if (held.kind === "tap") return tapped(held.first.center, bounds);
      const right = held.last.center[0] - held.first.center[0];
      if (held.kind === "move" || !onSwipe || Math.abs(right) < SWIPE_FROM)
        return zoom(1, held.last.center, true);
      const step = right < 0 ? 1 : -1;
      arriving.set(step);
      glide(rig, { ...bounds.home, x: bounds.home.x - step * bounds.view.width });
      scheduleOnRN(onSwipe, step);
    };

    return { onChange, onMove, onEnd, show, redraw, fitTo, zoom };
  }, [rig, onSwipe, onTap, onZoom, scene, limits, touch, lastTap, arriving]);
}
