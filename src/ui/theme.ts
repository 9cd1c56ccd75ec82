import { createContext, useContext } from "react";
import {
  type ImageStyle,
  Platform,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";

import { type Colors, palettes, type Scheme, WIDE_FROM } from "./tokens";

/** Provide "light" around whatever sits on the stage or on paper. */
export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Colors => palettes[useScheme()];
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Keeps a browser from scrolling, zooming or selecting under a gesture. */
export const DRAGGABLE = Platform.select({ web: { touchAction: "none", userSelect: "none" } as ViewStyle });
