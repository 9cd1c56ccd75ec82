export const COLOR_FAMILIES = [
  "black",
  "gray",
  "white",
  "tan",
  "brown",
  "navy",
  "blue",
  "green",
  "red",
  "orange",
  "yellow",
  "pink",
  "purple",
  "camo",
] as const;

export type ColorFamily = (typeof COLOR_FAMILIES)[number];
