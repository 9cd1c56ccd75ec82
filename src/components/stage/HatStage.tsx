import { type ReactNode, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { hatLabel } from "@/catalog/hats";
import { holdDrawn } from "@/components/drawnImages";
import type { LayerMove } from "@/model/artEdits";
import { type Angle, ANGLE_LABELS } from "@/model/hat";
import type { Mockup, Placement } from "@/model/mockup";
import { placementOn } from "@/model/placement";
import { seatOf, seenBounds } from "@/model/seat";
import { FULL_DETAIL, QUICK_DETAIL } from "@/render/scene/loadScene";
import { surfaceOf } from "@/render/surfaces";

import { type Camera, cameraOn, type Size, wholeCamera } from "./camera";
import { glide, useRig } from "./rig";
import { loadStaged } from "./staged";
import { StageFrame } from "./StageFrame";
import { useFingers } from "./useFingers";
import { useLoadedScene } from "./useLoadedScene";
import { type Report, useStageGesture } from "./useStageGesture";

interface Props {
  mockup: Mockup;
  angle: Angle;
  /** On "hat" gestures move the patch. On "patch" the stage zooms in, and they move its text and logo. */
  focus: "hat" | "patch";
  selectedLayerId: string | null;
  /** A layer was tapped or dragged. */
  onSelectLayer(this: void, id: string): void;
  /** The patch's scale on the way, before `onPlace` has the last. */
  onPinch(this: void, scale: number): void;
  onPlace(this: void, placement: Placement): void;
  onMoveLayer(this: void, id: string, move: LayerMove): void;
  testID: string;
}

/** How much room the zoomed stage leaves round the patch. */
const PATCH_FRAMING = 1.22;
/** Kept clear above and below the picture, for the controls that stand over the stage. */
const CONTROLS_INSET = 32;

function cameraFor(mockup: Mockup, angle: Angle, onPatch: boolean, size: Size): Camera {
  const surface = surfaceOf(mockup, angle);
  const placement = onPatch && placementOn(mockup, angle, surface);
  if (!placement && surface.bend) return wholeCamera(surface, size);
  const inset = Math.min(CONTROLS_INSET, size.height / 10);
  const clear = { width: size.width, height: size.height - 2 * inset };
  const { widthIn, heightIn } = mockup.patch;
  const camera = placement
    ? cameraOn(
        seenBounds(seatOf(surface, placement), widthIn * PATCH_FRAMING, heightIn * PATCH_FRAMING),
        clear,
      )
    : wholeCamera(surface, clear);
  return { ...camera, y: camera.y + inset };
}

/** The live hat. It fills its parent, and calls back once when a gesture ends. */
export function HatStage(props: Props): ReactNode {
  const { mockup, angle, focus, selectedLayerId, testID } = props;
  const onLayers = focus === "patch";
  const rig = useRig();
  const [size, setSize] = useState<Size>();
  // Counted so that a gesture which changes nothing still puts the stage back as the mockup has it.
  const [gestures, setGestures] = useState(0);
  const [moving, setMoving] = useState<{ needsPieces: boolean } | null>(null);

  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const hear = useCallback((report: Report) => {
    const {
      mockup: { patch },
      onPinch,
      onPlace,
      onMoveLayer,
      onSelectLayer,
    } = latest.current;
    if (report.kind === "start") return setMoving(report);
    if (report.kind === "pinch") return onPinch(report.scale);
    const { layerId } = report;
    if (layerId !== null) onSelectLayer(layerId);
    if (report.kind === "tap") return;
    const { pose } = report;
    setMoving(null);
    setGestures((count) => count + 1);
    if (layerId === null) return onPlace(pose);
    const [x, y] = [0.5 + pose.x / patch.widthIn, 0.5 + pose.y / patch.heightIn];
    onMoveLayer(layerId, { x, y, rotation: pose.rotation, sizeFactor: pose.scale });
  }, []);

  const { show, aimAt, redraw, ...fingers } = useStageGesture(rig, hear);
  const gesture = useFingers(fingers, `${testID}-touch`);

  // A layer that is dragged before the stage has come to rest gets its pieces at once.
  const needsPieces = moving?.needsPieces ?? false;
  // oxlint-disable react/exhaustive-deps -- each finished gesture starts the steps again
  const steps = useMemo(() => {
    const quick = (): ReturnType<typeof loadStaged> => loadStaged(mockup, angle, QUICK_DETAIL, needsPieces);
    const sharp = (): ReturnType<typeof loadStaged> => loadStaged(mockup, angle, FULL_DETAIL);
    return onLayers ? [quick, sharp, () => loadStaged(mockup, angle, FULL_DETAIL, true)] : [quick, sharp];
  }, [mockup, angle, onLayers, needsPieces, gestures]);
  // oxlint-enable react/exhaustive-deps
  const state = useLoadedScene({ steps, show, rig });

  const busy = moving !== null || !state.settled;
  useEffect(() => (busy ? holdDrawn() : undefined), [busy]);
  useEffect(
    () => scheduleOnUI(aimAt, { onLayers, selectedId: selectedLayerId }),
    [aimAt, onLayers, selectedLayerId],
  );
  useEffect(() => {
    if (size) scheduleOnUI(glide, rig, cameraFor(mockup, angle, onLayers, size));
  }, [rig, mockup, angle, onLayers, size]);
  const { camera } = rig;
  useAnimatedReaction(
    () => camera.get(),
    () => redraw(),
  );

  const label = `${hatLabel(mockup)} with the patch, ${ANGLE_LABELS[angle].toLowerCase()} view`;
  return (
    <StageFrame
      {...state}
      label={label}
      picture={rig.picture}
      gesture={gesture}
      onSize={setSize}
      testID={testID}
    />
  );
}
