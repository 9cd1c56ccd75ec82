import type { ReactNode } from "react";

import type { SliderTrackProps } from "./SliderTrack.types";
import { useColors, useScheme } from "./theme";
import { TOUCH_TARGET } from "./tokens";

export function SliderTrack(props: SliderTrackProps): ReactNode {
  const accentColor = useColors().accent;
  const colorScheme = useScheme();
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      value={props.value}
      min={props.min}
      max={props.max}
      step={props.step}
      onChange={(event) => props.onChange(event.currentTarget.valueAsNumber)}
      onPointerUp={(event) => props.onRelease?.(event.currentTarget.valueAsNumber)}
      onKeyUp={(event) => props.onRelease?.(event.currentTarget.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TOUCH_TARGET, margin: 0, accentColor, colorScheme }}
      data-testid={props.testID}
    />
  );
}
