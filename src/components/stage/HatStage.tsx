import { type ReactNode, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { hatLabel } from "@/catalog/hats";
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
import { type Outcome, useStageGesture } from "./useStageGesture";

/** Where a gesture left a layer: its new `x`, `y` and `rotation`, and how much larger it has become. */
export interface LayerMove {
  x: number;
  y: number;
  rotation: number;
  sizeFactor: number;
}

interface Props {
  mockup: Mockup;
  angle: Angle;
  /** On "hat" gestures move the patch. On "patch" the stage zooms in, and they move its text and logo. */
  focus?: "hat" | "patch";
  selectedLayerId?: string | null;
  /** A tap, on a layer or on nothing. A layer that is dragged is selected too. */
  onSelectLayer?(this: void, id: string | null): void;
  onPlace(this: void, placement: Placement): void;
  onMoveLayer?(this: void, id: string, move: LayerMove): void;
  testID?: string;
}

/** How much room the zoomed stage leaves round the patch. */
const PATCH_FRAMING = 1.3;

function cameraFor(mockup: Mockup, angle: Angle, onPatch: boolean, size: Size): Camera {
  const surface = surfaceOf(mockup, angle);
  const placement = onPatch && placementOn(mockup, angle, surface);
  if (!placement) return wholeCamera(surface, size);
  const { widthIn, heightIn } = mockup.patch;
  return cameraOn(
    seenBounds(seatOf(surface, placement), widthIn * PATCH_FRAMING, heightIn * PATCH_FRAMING),
    size,
  );
}

/** The live hat. It fills its parent, and calls back once when a gesture ends. */
export function HatStage(props: Props): ReactNode {
  const { mockup, angle, focus = "hat", selectedLayerId = null, testID = "stage" } = props;
  const onLayers = focus === "patch";
  const rig = useRig();
  const [size, setSize] = useState<Size>();
  // Counted so that a gesture which changes nothing still puts the stage back as the mockup has it.
  const [gestures, setGestures] = useState(0);

  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const finish = useCallback(({ layerId, pose }: Outcome) => {
    const {
      mockup: { patch },
      onPlace,
      onMoveLayer,
      onSelectLayer,
    } = latest.current;
    if (!pose || layerId !== null) onSelectLayer?.(layerId);
    if (!pose) return;
    setGestures((count) => count + 1);
    if (layerId === null) return onPlace(pose);
    const [x, y] = [0.5 + pose.x / patch.widthIn, 0.5 + pose.y / patch.heightIn];
    onMoveLayer?.(layerId, { x, y, rotation: pose.rotation, sizeFactor: pose.scale });
  }, []);

  const { show, aimAt, redraw, ...fingers } = useStageGesture(rig, finish);
  const gesture = useFingers(fingers, `${testID}-touch`);

  // oxlint-disable react/exhaustive-deps -- each finished gesture starts the steps again
  const steps = useMemo(() => {
    const quick = (): ReturnType<typeof loadStaged> => loadStaged(mockup, angle, QUICK_DETAIL);
    const sharp = (): ReturnType<typeof loadStaged> => loadStaged(mockup, angle, FULL_DETAIL);
    return onLayers ? [quick, sharp, () => loadStaged(mockup, angle, FULL_DETAIL, true)] : [quick, sharp];
  }, [mockup, angle, onLayers, gestures]);
  // oxlint-enable react/exhaustive-deps
  const state = useLoadedScene({ steps, show, rig });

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
