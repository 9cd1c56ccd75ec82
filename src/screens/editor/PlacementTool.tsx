import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";

import { withLeftOff, withoutPlacement, withPlacement } from "@/model/edits";
import { type Angle, ANGLE_LABELS } from "@/model/hat";
import { MAX_SCALE, MIN_SCALE, type Mockup, type Placement } from "@/model/mockup";
import { clampPlacement, placementOn } from "@/model/placement";
import { surfaceOf } from "@/render/surfaces";
import { editMockup, finishRun } from "@/store/editorSession";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { Toggle } from "@/ui/Toggle";

import { CenterButtons, EditSlider, NudgeRow, percentText, RotationSlider, withDetent } from "./PoseControls";
import { Inset } from "./Tools";

const NUDGE_IN = 1 / 16;

export function PlacementTool({ mockup, angle }: { mockup: Mockup; angle: Angle }): ReactNode {
  const surface = surfaceOf(mockup, angle);
  const placement = placementOn(mockup, angle, surface);
  const placed = mockup.placements[angle] !== undefined;
  const leaveOff = mockup.baseType === "catalog" && (
    <Toggle
      label={`Leave off the ${ANGLE_LABELS[angle].toLowerCase()} view`}
      value={placement === null}
      onChange={(off) => editMockup((to) => withLeftOff(to, angle, off))}
      testID="placement-leave-off"
    />
  );

  function controls(now: Placement): ReactNode {
    const place = (change: Partial<Placement>, run?: string): void =>
      editMockup((to) => withPlacement(to, angle, clampPlacement({ ...now, ...change }, surface)), run);
    const percent = Math.round(now.scale * 100);
    return (
      <>
        <EditSlider
          label="Size"
          value={percent}
          valueText={percentText(now.scale)}
          min={MIN_SCALE * 100}
          max={MAX_SCALE * 100}
          step={1}
          onChange={(next) => place({ scale: withDetent(next, percent, 100) / 100 }, "size")}
        />
        <RotationSlider value={now.rotation} onChange={(rotation) => place({ rotation }, "rotation")} />
        <NudgeRow
          onNudge={([x, y], run) => place({ x: now.x + x * NUDGE_IN, y: now.y + y * NUDGE_IN }, run)}
          onRelease={finishRun}
        >
          <CenterButtons
            across={now.x === 0}
            upright={now.y === 0}
            onCenter={(axis) => place({ [axis]: 0 })}
          />
          <IconButton
            boxed
            icon={RotateCcw}
            label="Reset placement"
            disabled={!placed}
            onPress={() => editMockup((to) => withoutPlacement(to, angle))}
            testID="placement-reset"
          />
        </NudgeRow>
      </>
    );
  }

  // The switch keeps its place among the children, and so the keyboard's focus, when the controls come and go.
  return (
    <Inset>
      {placement && controls(placement)}
      {leaveOff}
      {placement && !placed && angle !== "front" && (
        <Text variant="caption" color="muted">
          {angle === "angled"
            ? "This view follows the front until you move the patch here."
            : "This is only a preview. Move or size the patch here to have a second one made."}
        </Text>
      )}
    </Inset>
  );
}
