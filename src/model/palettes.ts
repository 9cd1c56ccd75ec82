import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import lab from "colord/plugins/lab";

import type { PatchDesign } from "./patch";

extend([a11y, lab]);

export interface NamedColor {
  name: string;
  hex: string;
}

/** A leatherette sheet. Its core decides the color that a laser leaves. */
export interface Sheet extends NamedColor {
  engraveColor: string;
  /** The thread that is usually sewn on it. */
  stitchColor: string;
}

export const BLACK = "#17161a";
export const WHITE = "#f8f7f3";
export const CREAM = "#f1e6cb";
export const NAVY = "#1b2a4a";
export const FOREST = "#1f4631";
export const GOLD = "#e2a72e";
export const RED = "#c8202f";
export const RUST = "#b24d22";
export const ORANGE = "#ee6a1f";
export const KHAKI = "#b39d73";

const BURNT = "#1c1512";
const FLAX = "#e3cfa6";
const SILVER_CORE = "#c4c7cb";
const GOLD_CORE = "#d2ac5c";

const sheet = (name: string, hex: string, engraveColor: string, stitchColor: string): Sheet => ({
  name,
  hex,
  engraveColor,
  stitchColor,
});

export const SHEETS = {
  rawhide: sheet("Rawhide", "#b9793f", BURNT, FLAX),
  buckskin: sheet("Buckskin", "#d0a468", BURNT, "#6b4424"),
  tan: sheet("Light tan", "#d9bf96", BURNT, "#6b4424"),
  chestnut: sheet("Chestnut", "#96502c", BURNT, FLAX),
  brown: sheet("Dark brown", "#74503a", BURNT, FLAX),
  natural: sheet("Real leather", "#c98f5a", "#46260f", FLAX),
  gray: sheet("Gray", "#8b8a87", BURNT, BLACK),
  white: sheet("White", "#eeebe4", BURNT, BLACK),
  blackSilver: sheet("Black and silver", "#1d1c1e", SILVER_CORE, SILVER_CORE),
  blackGold: sheet("Black and gold", "#1d1c1e", GOLD_CORE, GOLD_CORE),
  blackWhite: sheet("Black and white", "#1d1c1e", WHITE, WHITE),
  blackRed: sheet("Black and red", "#1d1c1e", "#d2303a", "#d2303a"),
  navy: sheet("Navy and white", "#1f2c47", WHITE, WHITE),
  rustic: sheet("Rustic and gold", "#4b3324", GOLD_CORE, GOLD_CORE),
};

const named = (colors: Record<string, string>): NamedColor[] =>
  Object.entries(colors).map(([name, hex]) => ({ name, hex }));

/** The stock colors of thread, twill, felt and PVC. */
export const THREADS = named({
  Black: BLACK,
  White: WHITE,
  Cream: CREAM,
  Red: RED,
  Navy: NAVY,
  Gold: GOLD,
  Forest: FOREST,
  Royal: "#1f4fb0",
  Orange: ORANGE,
  Rust: RUST,
  Maroon: "#6c1d2c",
  Brown: "#54361f",
  Flax: FLAX,
  Khaki: KHAKI,
  Olive: "#5c6238",
  Kelly: "#1e8a47",
  Teal: "#14777d",
  Columbia: "#7fb2dc",
  Purple: "#4f2a84",
  Pink: "#ee8fb1",
  Yellow: "#f7d63a",
  Silver: SILVER_CORE,
  Gray: "#85878a",
  Charcoal: "#3c3e42",
});

/** The colors offered for text and logos. On leather the first is engraving, and the rest are printed on. */
export const artPalette = ({ material, engraveColor }: PatchDesign): NamedColor[] =>
  material === "leather"
    ? [{ name: "Engraved", hex: engraveColor }, ...THREADS.filter(({ hex }) => !sameColor(hex, engraveColor))]
    : THREADS;

/** Below this ratio, art is hard to make out from across a room. */
const MIN_ART_CONTRAST = 2;

export const sameColor = (a: string | null, b: string | null): boolean =>
  a?.toLowerCase() === b?.toLowerCase();

export const showsOn = (color: string, ground: string): boolean =>
  colord(color).contrast(ground) >= MIN_ART_CONTRAST;

/** Whether two colors differ so little, in hue as well as lightness, that one seems part of the other. */
export const blendsInto = (color: string, ground: string): boolean => colord(color).delta(ground) < 0.13;

export const isLighter = (color: string, than: string): boolean =>
  colord(color).luminance() > colord(than).luminance();

/** Black or white, whichever stands out more. */
export const inkOn = (ground: string): string =>
  colord(BLACK).contrast(ground) >= colord(WHITE).contrast(ground) ? BLACK : WHITE;

/** Reads a hex color as people type or paste it: with or without the #, in three digits or six. */
export function parseHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex() : null;
}

/** The leatherette sheet that a patch is cut from, if it is a stock one. */
export const sheetOf = ({ material, fillColor, engraveColor }: PatchDesign): Sheet | undefined =>
  Object.values(SHEETS).find(
    (stock) =>
      material === "leather" &&
      sameColor(stock.hex, fillColor) &&
      sameColor(stock.engraveColor, engraveColor),
  );

/** A color for an outline that shows against both the letters and the ground. */
export const outlineFor = (letters: string, ground: string): string =>
  [WHITE, BLACK, GOLD, RED].find((color) => showsOn(color, letters) && showsOn(color, ground)) ??
  inkOn(letters);
