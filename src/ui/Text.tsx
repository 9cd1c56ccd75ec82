import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { useColors } from "./theme";
import { type ColorName, MAX_TEXT_SCALE, type TextVariant, typeScale } from "./tokens";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives every digit the same width, for money and counts. */
  figures?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  figures,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        typeScale[variant],
        { color: colors[color] },
        centered && { textAlign: "center" },
        figures && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...rest}
    />
  );
}
