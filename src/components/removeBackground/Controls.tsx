import type { ReactNode } from "react";

import { type CropEdge, edgesOf, withEdges } from "@/model/crop";
import { type CutoutSettings, MAX_TOLERANCE } from "@/model/cutout";
import { Segmented } from "@/ui/Segmented";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";

interface Props {
  settings: CutoutSettings;
  /** `what` names the control, so that one drag of a slider is one step to undo. */
  onChange(this: void, change: Partial<CutoutSettings>, what?: string): void;
}

const REMOVALS = [
  { value: "everywhere", label: "Everywhere" },
  { value: "outside", label: "Outside only", testID: "cutout-outside" },
  { value: "tapped", label: "Where I tap", testID: "cutout-tapped" },
] as const;

const HINTS: Record<CutoutSettings["remove"], string> = {
  everywhere: "Tap any area in After to bring it back, or to remove it.",
  outside: "Enclosed areas stay. Tap one in After to remove it.",
  tapped: "The whole picture stays. Tap in After to remove an area.",
};

export function CleanUpControls({ settings, tolerance, onChange }: Props & { tolerance: number }): ReactNode {
  return (
    <>
      <Segmented
        label="Remove the background"
        options={REMOVALS}
        value={settings.remove}
        onChange={(remove) => onChange({ remove, taps: [] })}
      />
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
      <Text variant="caption" color="muted" aria-live="polite">
        {HINTS[settings.remove]}
      </Text>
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
