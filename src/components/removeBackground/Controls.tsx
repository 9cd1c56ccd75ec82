import type { ReactNode } from "react";

import { type CropEdge, edgesOf, withEdges } from "@/model/crop";
import { type CutoutSettings, MAX_TOLERANCE } from "@/model/cutout";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { Toggle } from "@/ui/Toggle";

interface Props {
  settings: CutoutSettings;
  /** `what` names the control, so that one drag of a slider is one step to undo. */
  onChange(this: void, change: Partial<CutoutSettings>, what?: string): void;
}

export function CleanUpControls({ settings, tolerance, onChange }: Props & { tolerance: number }): ReactNode {
  return (
    <>
      <Text variant="caption" color="muted">
        Tap any area in After to remove it or bring it back.
      </Text>
      <Slider
        label="Tolerance"
        value={tolerance}
        valueText={String(tolerance)}
        min={1}
        max={MAX_TOLERANCE}
        step={1}
        onChange={(value) => onChange({ tolerance: value }, "tolerance")}
        testID="cutout-tolerance"
      />
      <Toggle
        label="Keep enclosed areas"
        value={settings.keepEnclosed}
        onChange={(keepEnclosed) => onChange({ keepEnclosed })}
        testID="cutout-keep-enclosed"
      />
    </>
  );
}

const EDGE_LABELS: Record<CropEdge, string> = { left: "Left", right: "Right", top: "Top", bottom: "Bottom" };

/** Each slider is how much is trimmed off that side. */
export function CropControls({ settings: { crop }, onChange }: Props): ReactNode {
  return (Object.keys(EDGE_LABELS) as CropEdge[]).map((edge) => {
    const flip = (fraction: number): number =>
      edge === "right" || edge === "bottom" ? 1 - fraction : fraction;
    const percent = Math.round(flip(edgesOf(crop)[edge]) * 100);
    return (
      <Slider
        key={edge}
        label={EDGE_LABELS[edge]}
        value={percent}
        valueText={`${percent}%`}
        min={0}
        max={95}
        step={1}
        onChange={(value) => onChange({ crop: withEdges(crop, { [edge]: flip(value / 100) }) }, edge)}
      />
    );
  });
}
