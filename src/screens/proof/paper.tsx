import { Image } from "expo-image";
import { createContext, type ReactNode, useContext } from "react";
import { ActivityIndicator, type ImageStyle, type TextStyle } from "react-native";

import { Text } from "@/ui/Text";
import { type ColorName, palettes, typeScale, type TextVariant } from "@/ui/tokens";

/** The card is designed this many units wide, and laid out at any size by changing the unit. */
export const CARD_UNITS = 360;
export const MARGIN_UNITS = 18;

export interface Paper {
  /** Points in one unit. */
  unit: number;
  uris: Record<string, string>;
  onShown?(this: void, key: string): void;
  onFailed?(this: void, reason: string): void;
}

export const PaperContext = createContext<Paper>({ unit: 1, uris: {} });

export const useUnit = (): number => useContext(PaperContext).unit;

interface InkProps {
  /** In units. */
  size: number;
  variant?: TextVariant;
  color?: ColorName;
  style?: TextStyle;
  children: ReactNode;
}

/** Type on the card, which is a picture and so ignores the device's text size. It wraps and is never cut short. */
export function Ink({ size, variant = "body", color, style, children }: InkProps): ReactNode {
  const fontSize = size * useUnit();
  const face: TextStyle = typeScale[variant];
  const letterSpacing = face.letterSpacing && (face.letterSpacing * fontSize) / typeScale[variant].fontSize;
  return (
    <Text
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.28, letterSpacing }, style]}
    >
      {children}
    </Text>
  );
}

export function Print({ name, label, style }: { name: string; label: string; style: ImageStyle }): ReactNode {
  const { uris, onShown, onFailed } = useContext(PaperContext);
  const uri = uris[name];
  if (!uri) return <ActivityIndicator color={palettes.light.outline} aria-hidden style={style} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      loading="eager"
      onDisplay={() => onShown?.(name)}
      onError={({ error }) => onFailed?.(error)}
      style={style}
    />
  );
}
