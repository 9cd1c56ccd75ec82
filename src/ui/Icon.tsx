import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";

import { useColors } from "./theme";
import { type ColorName, ICON_SIZE } from "./tokens";

/** Import each one by itself, from `lucide-react-native/icons/<name>`, so that the rest stay out of the bundle. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({ glyph: Drawing, color = "text", size = ICON_SIZE, filled }: Props) {
  const ink = useColors()[color];
  return <Drawing color={ink} fill={filled ? ink : "none"} size={size} strokeWidth={1.9} aria-hidden />;
});
