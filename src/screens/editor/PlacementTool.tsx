import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";

import { withLeftOff, withoutPlacement, withPlacement } from "@/model/edits";
import { type Angle, ANGLE_LABELS } from "@/model/hat";
import { MAX_SCALE, MIN_SCALE, type Mockup, type Placement } from "@/model/mockup";
import { clampPlacement, placementOn } from "@/model/placement";
import { surfaceOf } from "@/render/surfaces";
import { editMockup } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { Toggle } from "@/ui/Toggle";

import { EditSlider, NudgeRow, percentText, RotationSlider } from "./PoseControls";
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
  if (!placement) return <Inset>{leaveOff}</Inset>;

  const place = (change: Partial<Placement>, run?: string): void =>
    editMockup((to) => withPlacement(to, angle, clampPlacement({ ...placement, ...change }, surface)), run);
  return (
    <Inset>
      <EditSlider
        label="Size"
        value={Math.round(placement.scale * 100)}
        valueText={percentText(placement.scale)}
        min={MIN_SCALE * 100}
        max={MAX_SCALE * 100}
        step={1}
        onChange={(percent) => place({ scale: percent / 100 }, "size")}
      />
      <RotationSlider value={placement.rotation} onChange={(rotation) => place({ rotation }, "rotation")} />
      <NudgeRow onNudge={(x, y) => place({ x: placement.x + x * NUDGE_IN, y: placement.y + y * NUDGE_IN })}>
        <Button
          label="Center"
          disabled={placement.x === 0 && placement.y === 0}
          onPress={() => place(placement.x === 0 ? { y: 0 } : { x: 0 })}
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
      {leaveOff}
      {!placed && angle !== "front" && (
        <Text variant="caption" color="muted">
          {angle === "angled"
            ? "This view follows the front until you move the patch here."
            : "This is only a preview. Move or size the patch here to have a second one made."}
        </Text>
      )}
    </Inset>
  );
}
