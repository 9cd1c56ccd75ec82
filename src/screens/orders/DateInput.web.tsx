import type { ReactNode } from "react";

import { useColors, useScheme } from "@/ui/theme";
import { space, TOUCH_TARGET, typeScale } from "@/ui/tokens";

import type { DateInputProps } from "./DateInput.types";

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useScheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ""}
      max="9999-12-31"
      onChange={(event) => onChange(event.currentTarget.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH_TARGET,
        padding: `0 ${space.md}px`,
        border: 0,
        background: "none",
        color: value === null ? colors.muted : colors.text,
        outlineColor: colors.accent,
        colorScheme,
        fontFamily: typeScale.body.fontFamily,
        fontSize: typeScale.body.fontSize,
      }}
      data-testid={testID}
    />
  );
}
