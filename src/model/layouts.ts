import { BLACK, CREAM, FOREST, GOLD, KHAKI, NAVY, ORANGE, RED, type Sheet, SHEETS, WHITE } from "./palettes";
import type { BorderStyle, Material, PatchDesign, StitchType, TextLayer } from "./patch";
import type { Size } from "./shapes";

/** A line of a layout. Lengths are inches, and places are measured from the patch's center. */
export type Line = Pick<TextLayer, "font" | "size"> &
  Partial<Pick<TextLayer, "x" | "y" | "rotation" | "arch" | "letterSpacing" | "color" | "outline">> & {
    /** Stands here until the user has wording of their own. */
    sample?: string;
    /** What stands here when the user's wording runs out before this line. Without it the line is left out. */
    spare?: (wording: string) => string;
  };

export interface Layout {
  name: string;
  shapeId: string;
  size: Size;
  finish: Partial<PatchDesign>;
  ink: string;
  /** The lines of a patch with no logo, in the order that wording fills them. */
  lines: Line[];
  /** Takes the place of `lines` where those have no room for a whole name. */
  ownLines?: Line[];
  logo: { x: number; y: number; box: Size; lines: Line[] };
}

const initials = (most: number) => (wording: string) =>
  wording
    .split(" ")
    .flatMap((word) => /^[\p{L}\p{N}]/u.exec(word)?.[0].toUpperCase() ?? [])
    .slice(0, most)
    .join("");

const dots = (): string => "• • • • •";

const leather = (sheet: Sheet, stitchType: StitchType): Pick<Layout, "finish" | "ink"> => ({
  ink: sheet.engraveColor,
  finish: {
    material: "leather",
    fillColor: sheet.hex,
    engraveColor: sheet.engraveColor,
    borderStyle: "raw",
    borderColor: sheet.engraveColor,
    stitchType,
    stitchColor: sheet.stitchColor,
  },
});

const sewn = (
  material: Material,
  fillColor: string,
  borderStyle: BorderStyle,
  borderColor: string,
  ink: string,
): Pick<Layout, "finish" | "ink"> => ({
  ink,
  finish: { material, fillColor, borderStyle, borderColor, stitchType: "none", stitchColor: borderColor },
});

const ROUND_RING: Line[] = [
  { sample: "NORTH SHORE", font: "oswald", size: 0.26, y: -0.79, arch: 1 / 0.79, letterSpacing: 0.16 },
  {
    sample: "• BOAT CLUB •",
    spare: dots,
    font: "oswald",
    size: 0.26,
    y: 0.79,
    arch: -1 / 0.79,
    letterSpacing: 0.11,
  },
];

const LETTER: Line = {
  sample: "W",
  font: "alfa-slab-one",
  size: 1.05,
  y: 0.14,
  outline: { color: WHITE, width: 0.07 },
};

/** The trade's commonest patch, and the one that a new mockup opens with. */
export const CLASSIC: Layout = {
  name: "Classic",
  shapeId: "rounded-rectangle",
  size: [3, 2],
  ...leather(SHEETS.rawhide, "single"),
  lines: [
    { sample: "TIMBER", font: "alfa-slab-one", size: 0.38, y: 0.04, letterSpacing: 0.05 },
    { sample: "— SUPPLY CO. —", font: "oswald", size: 0.17, y: 0.5, letterSpacing: 0.33 },
    { sample: "HIGH COUNTRY", font: "oswald", size: 0.18, y: -0.55, arch: 0.4, letterSpacing: 0.33 },
  ],
  logo: {
    x: 0,
    y: -0.23,
    box: [2.2, 1],
    lines: [{ sample: "TIMBER", font: "alfa-slab-one", size: 0.26, y: 0.55, letterSpacing: 0.1 }],
  },
};

export const LAYOUTS: Layout[] = [
  CLASSIC,
  {
    name: "Badge",
    shapeId: "circle",
    size: [2.35, 2.35],
    ...sewn("embroidered", NAVY, "merrow", GOLD, CREAM),
    lines: [
      ...ROUND_RING,
      { sample: "NS", spare: initials(2), font: "roboto-slab", size: 0.52, color: GOLD },
    ],
    logo: { x: 0, y: 0, box: [1.2, 1.2], lines: ROUND_RING },
  },
  {
    name: "Ranch",
    shapeId: "hexagon",
    size: [3.25, 2],
    ...leather(SHEETS.buckskin, "single"),
    lines: [
      { sample: "BAR SEVEN", font: "rye", size: 0.36 },
      { sample: "• CATTLE CO. •", font: "roboto-slab", size: 0.17, y: 0.47, letterSpacing: 0.22 },
      { sample: "SINCE 1952", font: "roboto-slab", size: 0.15, y: -0.46, letterSpacing: 0.45 },
    ],
    logo: {
      x: 0,
      y: -0.24,
      box: [1.9, 0.98],
      lines: [{ sample: "BAR SEVEN", font: "rye", size: 0.28, y: 0.52, letterSpacing: 0.04 }],
    },
  },
  {
    name: "Garage",
    shapeId: "oval",
    size: [3.5, 2.25],
    ...sewn("embroidered", WHITE, "merrow", RED, NAVY),
    lines: [
      { sample: "Lucky’s", font: "lobster", size: 0.66, y: -0.21, rotation: -5, color: RED },
      { sample: "SPEED SHOP", font: "oswald", size: 0.26, y: 0.68, arch: -0.4, letterSpacing: 0.1 },
    ],
    logo: {
      x: 0,
      y: -0.33,
      box: [1.7, 0.9],
      lines: [{ sample: "Lucky’s", font: "lobster", size: 0.4, y: 0.42, color: RED }],
    },
  },
  {
    name: "Park",
    shapeId: "shield",
    size: [2.1, 2.35],
    ...sewn("woven", FOREST, "satin", CREAM, CREAM),
    lines: [
      { sample: "PINE RIDGE", font: "bebas-neue", size: 0.31, y: -0.69, letterSpacing: 0.05 },
      {
        sample: "• TRAIL CREW •",
        spare: dots,
        font: "national-park",
        size: 0.13,
        y: -0.3,
        letterSpacing: 0.15,
      },
      { sample: "84", spare: initials(2), font: "alfa-slab-one", size: 0.58, y: 0.26, color: GOLD },
    ],
    logo: {
      x: 0,
      y: 0.15,
      box: [1.35, 1.05],
      lines: [{ sample: "PINE RIDGE", font: "bebas-neue", size: 0.34, y: -0.71, letterSpacing: 0.06 }],
    },
  },
  {
    name: "Black label",
    shapeId: "ticket",
    size: [3.25, 1.75],
    ...leather(SHEETS.blackGold, "single"),
    lines: [
      { sample: "Copper & Oak", font: "yellowtail", size: 0.38, y: -0.15, rotation: -4 },
      { sample: "— BARBER SHOP —", font: "montserrat", size: 0.12, y: 0.41, letterSpacing: 0.45 },
    ],
    logo: {
      x: -0.84,
      y: 0,
      box: [0.9, 1],
      lines: [
        { sample: "COPPER & OAK", font: "cinzel", size: 0.28, x: 0.52, y: -0.12 },
        { sample: "BARBER SHOP", font: "montserrat", size: 0.1, x: 0.52, y: 0.2, letterSpacing: 0.45 },
      ],
    },
  },
  {
    name: "Varsity",
    shapeId: "arch",
    size: [2.5, 2.25],
    ...sewn("chenille", NAVY, "satin", GOLD, GOLD),
    lines: [LETTER],
    ownLines: [
      { font: "russo-one", size: 0.28, y: 0.74, color: WHITE, letterSpacing: 0.05 },
      { font: "russo-one", size: 0.17, y: -0.8, arch: 1 / 0.93, color: WHITE, letterSpacing: 0.1 },
      { ...LETTER, spare: initials(1), size: 1, y: -0.03, outline: null },
    ],
    logo: {
      x: 0,
      y: -0.2,
      box: [1.6, 1.15],
      lines: [{ sample: "WILDCATS", font: "russo-one", size: 0.32, y: 0.68 }],
    },
  },
  {
    name: "Tactical",
    shapeId: "octagon",
    size: [3.25, 1.9],
    ...sewn("pvc", BLACK, "raw", KHAKI, CREAM),
    lines: [
      { sample: "OVERLAND", font: "black-ops-one", size: 0.38 },
      { sample: "RECOVERY TEAM", font: "russo-one", size: 0.16, y: 0.41, letterSpacing: 0.15, color: ORANGE },
      { sample: "/// 4X4 ///", font: "russo-one", size: 0.18, y: -0.41, letterSpacing: 0.15, color: ORANGE },
    ],
    logo: {
      x: 0,
      y: -0.19,
      box: [2, 0.85],
      lines: [{ sample: "OVERLAND", font: "black-ops-one", size: 0.24, y: 0.47, letterSpacing: 0.08 }],
    },
  },
];
