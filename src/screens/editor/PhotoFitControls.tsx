import type { ReactNode } from "react";

import type { PhotoFit } from "@/model/mockup";
import { editMockup, finishRun } from "@/store/editorSession";
import { Slider } from "@/ui/Slider";

const adjust = (key: keyof PhotoFit) => (value: number) =>
  editMockup(
    (mockup) => ({ ...mockup, photoFit: mockup.photoFit && { ...mockup.photoFit, [key]: value } }),
    `photo ${key}`,
  );

/** Tells the painter how the hat sits in a photo. */
export function PhotoFitControls({ fit }: { fit: PhotoFit }): ReactNode {
  return (
    <>
      <Slider
        label="Curve"
        min={0}
        max={1}
        step={0.05}
        value={fit.curve}
        valueText={`${Math.round(fit.curve * 100)}%`}
        onChange={adjust("curve")}
        onRelease={finishRun}
      />
      <Slider
        label="Turn"
        min={-60}
        max={60}
        step={1}
        value={fit.turn}
        valueText={`${fit.turn}°`}
        onChange={adjust("turn")}
        onRelease={finishRun}
      />
      <Slider
        label="Photo spans"
        min={4}
        max={60}
        step={0.25}
        value={fit.spanIn}
        valueText={`${fit.spanIn.toFixed(1)} in`}
        onChange={adjust("spanIn")}
        onRelease={finishRun}
      />
    </>
  );
}
