import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import FoldHorizontal from "lucide-react-native/icons/fold-horizontal";
import FoldVertical from "lucide-react-native/icons/fold-vertical";
import { memo, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type LayerMove, withLayerMoved, withLayerNudged } from "@/model/artEdits";
import type { Point } from "@/model/fields";
import { editPatch, finishRun } from "@/store/editorSession";
import { IconButton } from "@/ui/IconButton";
import { Slider } from "@/ui/Slider";
import type { SliderTrackProps } from "@/ui/SliderTrack.types";
import { space } from "@/ui/tokens";

const LAYER_NUDGE_IN = 1 / 32;
const REPEAT_MS = 90;
const HOLD_MS = 350;
const DETENT_STEPS = 2;

const ARROWS = [
  { way: "left", icon: ArrowLeft, by: [-1, 0] as Point },
  { way: "right", icon: ArrowRight, by: [1, 0] as Point },
  { way: "up", icon: ArrowUp, by: [0, -1] as Point },
  { way: "down", icon: ArrowDown, by: [0, 1] as Point },
];

export const percentText = (fraction: number): string => `${Math.round(fraction * 100)}%`;

/** A thumb cannot stop a slider on one step, so its resting value has some room. An arrow key still steps off it. */
export const withDetent = (next: number, from: number, rest: number): number =>
  Math.abs(next - rest) <= DETENT_STEPS && Math.abs(next - from) > 1 ? rest : next;

/** A slider whose whole drag is one undo step, when `onChange` names its run. */
export const EditSlider = (props: SliderTrackProps): ReactNode => <Slider onRelease={finishRun} {...props} />;

export function RotationSlider({ value, onChange }: Pick<SliderTrackProps, "value" | "onChange">): ReactNode {
  return (
    <EditSlider
      label="Rotation"
      value={Math.round(value)}
      valueText={`${Math.round(value)}°`}
      min={-180}
      max={179}
      step={1}
      onChange={(degrees) => onChange(withDetent(degrees, Math.round(value), 0))}
    />
  );
}

interface NudgeProps {
  disabled?: boolean;
  /** `run` is given while an arrow is held down, and `onRelease` ends it. */
  onNudge(this: void, by: Point, run?: string): void;
  onRelease(this: void): void;
  /** Buttons that follow the arrows. */
  children: ReactNode;
}

export function NudgeRow({ disabled, onNudge, onRelease, children }: NudgeProps): ReactNode {
  const [held, setHeld] = useState<Point | null>(null);
  const repeat = useEffectEvent((by: Point) => onNudge(by, "nudge"));
  const release = useEffectEvent(onRelease);
  useEffect(() => {
    if (!held) return undefined;
    repeat(held);
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => {
      clearInterval(timer);
      release();
    };
  }, [held]);
  return (
    <View style={styles.row}>
      <View style={styles.group}>
        {ARROWS.map(({ way, icon, by }) => (
          <IconButton
            key={way}
            boxed
            icon={icon}
            label={`Nudge ${way}`}
            disabled={disabled}
            delayLongPress={HOLD_MS}
            onPress={() => onNudge(by)}
            onLongPress={() => setHeld(by)}
            onPressOut={() => setHeld(null)}
          />
        ))}
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

interface CenterProps {
  /** Whether it is on each center line already. */
  across: boolean;
  upright: boolean;
  onCenter(this: void, axis: "x" | "y"): void;
}

export function CenterButtons({ across, upright, onCenter }: CenterProps): ReactNode {
  return (
    <>
      <IconButton
        boxed
        icon={FoldHorizontal}
        label="Center across"
        selected={across}
        onPress={() => onCenter("x")}
      />
      <IconButton
        boxed
        icon={FoldVertical}
        label="Center up and down"
        selected={upright}
        onPress={() => onCenter("y")}
      />
    </>
  );
}

interface PoseProps {
  id: string;
  x: number;
  y: number;
  rotation: number;
  /** One more button. */
  children?: ReactNode;
}

/** The controls for what a twist and a drag do to a text or logo layer. */
export const LayerPose = memo(function LayerPose({ id, x, y, rotation, children }: PoseProps) {
  const move = (to: LayerMove, run?: string): void =>
    editPatch((patch) => withLayerMoved(patch, id, to), run);
  return (
    <>
      <RotationSlider value={rotation} onChange={(degrees) => move({ rotation: degrees }, "rotation")} />
      <NudgeRow
        onNudge={([byX, byY], run) =>
          editPatch((patch) => withLayerNudged(patch, id, [byX * LAYER_NUDGE_IN, byY * LAYER_NUDGE_IN]), run)
        }
        onRelease={finishRun}
      >
        <CenterButtons across={x === 0.5} upright={y === 0.5} onCenter={(axis) => move({ [axis]: 0.5 })} />
        {children}
      </NudgeRow>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  group: { flexDirection: "row", gap: 2 },
});
