import type { TextStyle } from "react-native";

const light = {
  background: "#f3efe6",
  surface: "#fcfaf5",
  sunken: "#e8e2d5",
  text: "#221d17",
  muted: "#625949",
  rule: "#d9d1c1",
  outline: "#8b8170",
  accent: "#b23a06",
  onAccent: "#ffffff",
  accentWash: "#fbe6d6",
  danger: "#a81c26",
  dangerWash: "#fbe3e1",
  warning: "#755100",
  warningWash: "#f9ecc6",
  success: "#2a6234",
  successWash: "#e0edd9",
  scrim: "rgba(24, 19, 13, 0.5)",
  /** Behind hats, the same in both themes. What sits on it takes `onStage`. */
  stage: "#e9e7e3",
  onStage: "#221d17",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = "light" | "dark";

const dark: Colors = {
  ...light,
  background: "#181512",
  surface: "#231f1a",
  sunken: "#322c25",
  text: "#f3ede2",
  muted: "#b6ab9a",
  rule: "#3d362e",
  outline: "#847a6b",
  accent: "#ff8c42",
  onAccent: "#1f1206",
  accentWash: "#3f2614",
  danger: "#ff9a94",
  dangerWash: "#421d1c",
  warning: "#f0c35c",
  warningWash: "#3a2e10",
  success: "#8fd19a",
  successWash: "#1d3220",
  scrim: "rgba(0, 0, 0, 0.62)",
};

export const palettes: Record<Scheme, Colors> = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 4, sheet: 8, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const ICON_SIZE = 22;
/** From this window width, panels sit beside the stage. */
export const WIDE_FROM = 900;
/** Forms and lists stop growing here. */
export const COLUMN_WIDTH = 720;
/** Tables and two-column pages stop growing here. */
export const WIDE_COLUMN_WIDTH = 1120;
export const MAX_TEXT_SCALE = 1.5;
export const LIFTED = "0 4px 16px rgba(24, 19, 13, 0.28)";

const capitals = { textTransform: "uppercase" } as const;

export const typeScale = {
  display: {
    fontFamily: "BarlowCondensed-Bold",
    fontSize: 32,
    lineHeight: 36,
    letterSpacing: 0.4,
    ...capitals,
  },
  title: {
    fontFamily: "BarlowCondensed-SemiBold",
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: 0.5,
    ...capitals,
  },
  label: {
    fontFamily: "BarlowCondensed-SemiBold",
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.9,
    ...capitals,
  },
  strong: { fontFamily: "Barlow-SemiBold", fontSize: 16, lineHeight: 22 },
  body: { fontFamily: "Barlow-Regular", fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: "Barlow-Medium", fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
