import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { hatLabel } from "@/catalog/hats";
import { type Size, wholeCamera } from "@/components/stage/camera";
import { useRig } from "@/components/stage/rig";
import { StageFrame } from "@/components/stage/StageFrame";
import { useFingers } from "@/components/stage/useFingers";
import { useLoadedScene } from "@/components/stage/useLoadedScene";
import type { Point } from "@/model/fields";
import { type Angle, ANGLE_LABELS } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { placementOn } from "@/model/placement";
import { seatOf, seen } from "@/model/seat";
import { type Detail, FULL_DETAIL, loadScene, QUICK_DETAIL } from "@/render/scene/loadScene";
import { surfaceOf } from "@/render/surfaces";

import { DOUBLE_TAP_MS, usePreviewGesture } from "./usePreviewGesture";

export interface PreviewControls {
  /** Zooms toward the patch, or away from it. */
  zoomBy(this: void, factor: number): void;
}

interface Props {
  mockup: Mockup;
  angle: Angle;
  zoomed: boolean;
  /** The listeners must keep their identity from one render to the next. */
  onZoom(this: void, zoomed: boolean): void;
  onSwipe: ((step: 1 | -1) => void) | null;
  onTap(this: void): void;
  ref: Ref<PreviewControls>;
}

/** Zoomed in, the patch is baked again with its threads and grain drawn at this many times an export's detail. */
const CLOSE_UP = 2.2;
/** Of the height, above and below. It tells only on a screen that is wider than the picture. */
const MARGIN_SHARE = 0.08;
const WHEEL_PX_PER_DOUBLING = 300;

/** The hat at the size of its parent, to be looked at and not edited. */
export function PreviewStage({ mockup, angle, zoomed, onZoom, onSwipe, onTap, ref }: Props): ReactNode {
  const rig = useRig();
  const [view, setView] = useState<Size>();

  const singleTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(singleTap.current), []);
  const tapped = useCallback(
    (again: boolean) => {
      clearTimeout(singleTap.current);
      if (!again) singleTap.current = setTimeout(onTap, DOUBLE_TAP_MS);
    },
    [onTap],
  );

  const { show, redraw, fitTo, zoom, ...fingers } = usePreviewGesture(rig, {
    onSwipe,
    onTap: tapped,
    onZoom,
  });
  const gesture = useFingers(fingers, "preview-canvas-touch");

  const steps = useMemo(() => {
    const sharp: Detail = { ...FULL_DETAIL, pxPerIn: FULL_DETAIL.pxPerIn * (zoomed ? CLOSE_UP : 1) };
    return [QUICK_DETAIL, sharp].map((detail) => () => loadScene(mockup, angle, detail));
  }, [mockup, angle, zoomed]);
  const state = useLoadedScene({ steps, show, rig });

  const surface = surfaceOf(mockup, angle);
  useEffect(() => {
    if (!view) return;
    const margin = view.height * MARGIN_SHARE;
    const whole = wholeCamera(surface, { ...view, height: view.height - 2 * margin });
    scheduleOnUI(fitTo, { home: { ...whole, y: whole.y + margin }, view, frame: surface.frame });
  }, [fitTo, surface, view]);
  const { camera } = rig;
  useAnimatedReaction(
    () => camera.get(),
    () => redraw(),
  );

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      const placement = placementOn(mockup, angle, surface);
      const [x, y] = placement ? seen(seatOf(surface, placement), 0, 0) : [0.5, 0.5];
      const now = camera.get();
      scheduleOnUI(zoom, factor, [now.x + x * now.scale, now.y + y * now.scale] satisfies Point, true);
    },
  }));

  // A mouse has a wheel in place of a pinch. Only the web's views know the event.
  const wheel = {
    onWheel: ({ deltaY, clientX, clientY }: WheelEvent) =>
      scheduleOnUI(zoom, 2 ** (-deltaY / WHEEL_PX_PER_DOUBLING), [clientX, clientY] satisfies Point, false),
  };

  return (
    <View style={StyleSheet.absoluteFill} {...wheel}>
      <StageFrame
        {...state}
        label={`${hatLabel(mockup)} with the patch, ${ANGLE_LABELS[angle].toLowerCase()} view`}
        picture={rig.picture}
        gesture={gesture}
        onSize={setView}
        testID="preview-canvas"
      />
    </View>
  );
}
