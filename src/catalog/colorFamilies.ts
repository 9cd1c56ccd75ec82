/** Each family, with the dot that stands for it in the Color filter. */
export const FAMILY_SWATCHES = {
  black: "#1b1b1b",
  gray: "#8d8d8d",
  white: "#f7f7f4",
  tan: "#c9b28a",
  brown: "#6b4a30",
  navy: "#1f2a48",
  blue: "#2f6cc0",
  green: "#3f6b3f",
  red: "#b3222b",
  orange: "#ec6a1c",
  yellow: "#e8c232",
  pink: "#e98db0",
  purple: "#59358c",
  camo: "#6a6b45",
};

export type ColorFamily = keyof typeof FAMILY_SWATCHES;
