import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { withLayerMoved } from "@/model/artEdits";
import type { LogoLayer, TextLayer } from "@/model/patch";
import { editPatch, finishRun } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Slider } from "@/ui/Slider";
import type { SliderTrackProps } from "@/ui/SliderTrack.types";
import { space } from "@/ui/tokens";

const LAYER_NUDGE_IN = 1 / 32;
/** A thumb cannot stop a slider on one degree, so level has some room. */
const LEVEL_DEGREES = 2;

const ARROWS = [
  { way: "left", icon: ArrowLeft, x: -1, y: 0 },
  { way: "right", icon: ArrowRight, x: 1, y: 0 },
  { way: "up", icon: ArrowUp, x: 0, y: -1 },
  { way: "down", icon: ArrowDown, x: 0, y: 1 },
];

export const percentText = (fraction: number): string => `${Math.round(fraction * 100)}%`;

/** A slider whose whole drag is one undo step, when `onChange` names its run. */
export const EditSlider = (props: SliderTrackProps): ReactNode => <Slider onRelease={finishRun} {...props} />;

export function RotationSlider({ value, onChange }: Pick<SliderTrackProps, "value" | "onChange">): ReactNode {
  const snapped = (degrees: number): number =>
    Math.abs(degrees) <= LEVEL_DEGREES && Math.abs(degrees - value) > 1 ? 0 : Math.min(179, degrees);
  return (
    <EditSlider
      label="Rotation"
      value={value}
      valueText={`${Math.round(value)}°`}
      min={-180}
      max={180}
      step={1}
      onChange={(degrees) => onChange(snapped(degrees))}
    />
  );
}

interface NudgeProps {
  disabled?: boolean;
  onNudge(this: void, x: number, y: number): void;
  /** Buttons that follow the arrows. */
  children: ReactNode;
}

export function NudgeRow({ disabled, onNudge, children }: NudgeProps): ReactNode {
  return (
    <View style={styles.row}>
      {ARROWS.map(({ way, icon, x, y }) => (
        <IconButton
          key={way}
          boxed
          icon={icon}
          label={`Nudge ${way}`}
          disabled={disabled}
          onPress={() => onNudge(x, y)}
        />
      ))}
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

/** The controls for what a twist and a drag do to a text or logo layer. */
export function LayerPose({ id, layer }: { id: string; layer: TextLayer | LogoLayer }): ReactNode {
  const nudge = (x: number, y: number): void =>
    editPatch((patch) =>
      withLayerMoved(patch, id, {
        x: layer.x + (x * LAYER_NUDGE_IN) / patch.widthIn,
        y: layer.y + (y * LAYER_NUDGE_IN) / patch.heightIn,
      }),
    );
  // The first press centers it from side to side, which is all that most lines want.
  const center = layer.x === 0.5 ? { y: 0.5 } : { x: 0.5 };
  return (
    <>
      <RotationSlider
        value={layer.rotation}
        onChange={(rotation) => editPatch((patch) => withLayerMoved(patch, id, { rotation }), "rotation")}
      />
      <NudgeRow onNudge={nudge}>
        <Button
          label="Center"
          disabled={layer.x === 0.5 && layer.y === 0.5}
          onPress={() => editPatch((patch) => withLayerMoved(patch, id, center))}
        />
      </NudgeRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xs },
  rest: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-end", gap: space.xs },
});
