import { plainText, withNewText, withTextsFitted } from "./artEdits";
import { fittedLogo, logoAspect, type MeasureText, MIN_TEXT_IN, roomFor } from "./artFit";
import { invertsFor, logoFinish, type LogoTone } from "./finishes";
import { BLACK, CREAM, FOREST, GOLD, NAVY, RED, RUST, type Sheet, SHEETS, WHITE } from "./palettes";
import {
  type BorderStyle,
  LOGO_LAYER_ID,
  type Material,
  type PatchDesign,
  type StitchType,
  type TextLayer,
} from "./patch";
import { findShape, presetOutline, type Size } from "./shapes";

/** A line of a layout. Lengths are inches, and places are measured from the patch's center. */
type Line = Pick<TextLayer, "font" | "size"> &
  Partial<Pick<TextLayer, "x" | "y" | "rotation" | "arch" | "letterSpacing" | "color" | "outline">>;

export interface Layout {
  name: string;
  shapeId: string;
  size: Size;
  finish: Partial<PatchDesign>;
  ink: string;
  /** Stands in until the user has wording of their own. */
  sample: string[];
  /** The lines, the main one first, of a patch with no logo. */
  lines: Line[];
  logo: { x: number; y: number; box: Size; lines: Line[] };
}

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

export const LAYOUTS: Layout[] = [
  {
    name: "Classic",
    shapeId: "rounded-rectangle",
    size: [3, 2],
    ...leather(SHEETS.rawhide, "single"),
    sample: ["TIMBER", "SUPPLY COMPANY", "EST. 1987"],
    lines: [
      { font: "alfa-slab-one", size: 0.46, y: -0.02, letterSpacing: 0.04 },
      { font: "oswald", size: 0.2, y: 0.48, letterSpacing: 0.3 },
      { font: "oswald", size: 0.16, y: -0.5, letterSpacing: 0.5 },
    ],
    logo: {
      x: 0,
      y: -0.24,
      box: [2.2, 1],
      lines: [{ font: "alfa-slab-one", size: 0.27, y: 0.53, letterSpacing: 0.1 }],
    },
  },
  {
    name: "Round badge",
    shapeId: "circle",
    size: [2.25, 2.25],
    ...sewn("embroidered", NAVY, "merrow", GOLD, CREAM),
    sample: ["NORTH SHORE", "BOAT CLUB", "NS"],
    lines: [
      { font: "oswald", size: 0.26, y: -0.75, arch: 1 / 0.75, letterSpacing: 0.12 },
      { font: "oswald", size: 0.26, y: 0.75, arch: -1 / 0.75, letterSpacing: 0.2 },
      { font: "alfa-slab-one", size: 0.52, color: GOLD },
    ],
    logo: {
      x: 0,
      y: 0,
      box: [0.8, 0.8],
      lines: [
        { font: "oswald", size: 0.25, y: -0.76, arch: 1 / 0.76, letterSpacing: 0.12 },
        { font: "oswald", size: 0.25, y: 0.76, arch: -1 / 0.76, letterSpacing: 0.2 },
      ],
    },
  },
  {
    name: "Ranch",
    shapeId: "hexagon",
    size: [3.25, 2],
    ...leather(SHEETS.buckskin, "single"),
    sample: ["BAR SEVEN", "CATTLE CO.", "SINCE 1952"],
    lines: [
      { font: "rye", size: 0.42 },
      { font: "roboto-slab", size: 0.18, y: 0.48, letterSpacing: 0.25 },
      { font: "roboto-slab", size: 0.14, y: -0.48, letterSpacing: 0.35 },
    ],
    logo: {
      x: 0,
      y: -0.25,
      box: [1.9, 0.98],
      lines: [{ font: "rye", size: 0.28, y: 0.5, letterSpacing: 0.04 }],
    },
  },
  {
    name: "Garage",
    shapeId: "oval",
    size: [3.5, 2],
    ...sewn("embroidered", WHITE, "merrow", RED, NAVY),
    sample: ["Lucky's", "SPEED SHOP"],
    lines: [
      { font: "lobster", size: 0.66, y: -0.2, rotation: -6, color: RED },
      { font: "oswald", size: 0.25, y: 0.53, letterSpacing: 0.16 },
    ],
    logo: { x: 0, y: -0.33, box: [1.6, 0.78], lines: [{ font: "lobster", size: 0.38, y: 0.36, color: RED }] },
  },
  {
    name: "Park",
    shapeId: "shield",
    size: [2.1, 2.35],
    ...sewn("woven", FOREST, "satin", CREAM, CREAM),
    sample: ["PINE RIDGE", "TRAIL CREW", "84"],
    lines: [
      { font: "bebas-neue", size: 0.38, y: -0.66, letterSpacing: 0.05 },
      { font: "national-park", size: 0.14, y: -0.26, letterSpacing: 0.25 },
      { font: "alfa-slab-one", size: 0.52, y: 0.28, color: GOLD },
    ],
    logo: {
      x: 0,
      y: 0.13,
      box: [1.35, 1.05],
      lines: [{ font: "bebas-neue", size: 0.34, y: -0.71, letterSpacing: 0.06 }],
    },
  },
  {
    name: "Black label",
    shapeId: "ticket",
    size: [3.25, 1.6],
    ...leather(SHEETS.blackGold, "single"),
    sample: ["COPPER & OAK", "BARBER SHOP"],
    lines: [
      { font: "cinzel", size: 0.34, y: -0.14, letterSpacing: 0.04 },
      { font: "montserrat", size: 0.12, y: 0.26, letterSpacing: 0.6 },
    ],
    logo: {
      x: -0.86,
      y: 0,
      box: [0.86, 0.9],
      lines: [
        { font: "cinzel", size: 0.28, x: 0.52, y: -0.12 },
        { font: "montserrat", size: 0.1, x: 0.52, y: 0.2, letterSpacing: 0.45 },
      ],
    },
  },
  {
    name: "Varsity",
    shapeId: "arch",
    size: [2.75, 2.25],
    ...sewn("chenille", NAVY, "satin", GOLD, GOLD),
    sample: ["W", "WILDCATS"],
    lines: [
      { font: "alfa-slab-one", size: 1.02, y: -0.14 },
      {
        font: "graduate",
        size: 0.29,
        y: 0.7,
        color: WHITE,
        outline: { color: WHITE, width: 0.035 },
        letterSpacing: 0.05,
      },
    ],
    logo: {
      x: 0,
      y: -0.2,
      box: [1.6, 1.15],
      lines: [{ font: "graduate", size: 0.29, y: 0.68, outline: { color: GOLD, width: 0.035 } }],
    },
  },
  {
    name: "Tactical",
    shapeId: "octagon",
    size: [3, 1.9],
    ...sewn("pvc", BLACK, "none", BLACK, CREAM),
    sample: ["OVERLAND", "RECOVERY TEAM"],
    lines: [
      { font: "black-ops-one", size: 0.4, y: -0.16 },
      { font: "russo-one", size: 0.17, y: 0.3, letterSpacing: 0.15, color: RUST },
    ],
    logo: {
      x: 0,
      y: -0.22,
      box: [2, 0.95],
      lines: [{ font: "black-ops-one", size: 0.26, y: 0.52, letterSpacing: 0.08 }],
    },
  },
];

const SAMPLES = new Set(LAYOUTS.flatMap((layout) => layout.sample));

export const ownWording = (patch: PatchDesign): string[] =>
  patch.texts.map((text) => text.content).filter((content) => content.trim() && !SAMPLES.has(content));

export const fontsOf = (layout: Layout): string[] =>
  [...layout.lines, ...layout.logo.lines].map((line) => line.font);

/** The lines that the user's wording fills, moved up or down together so that fewer of them still sit in the middle. */
function linesFor(layout: Layout, hasLogo: boolean, count: number): Line[] {
  const all = hasLogo ? layout.logo.lines : layout.lines;
  const lines = all.slice(0, count);
  if (lines.length === all.length || (hasLogo && lines[0]?.arch)) return lines;
  if (lines.length === 1) return [{ ...lines[0]!, y: 0, arch: 0 }];
  if (lines.some((line) => line.arch)) return lines;
  const middle = lines.reduce((sum, { y = 0 }) => sum + y, 0) / lines.length;
  return lines.map((line) => ({ ...line, y: (line.y ?? 0) - middle * 0.8 }));
}

/** Sets the user's logo and wording in a layout. Sample wording appears only when they have none. */
export function withLayout(
  patch: PatchDesign,
  layout: Layout,
  tone: LogoTone | null,
  measure: MeasureText,
): PatchDesign {
  const [widthIn, heightIn] = layout.size;
  const place = ({ x = 0, y = 0 }: { x?: number; y?: number }): { x: number; y: number } => ({
    x: 0.5 + x / widthIn,
    y: 0.5 + y / heightIn,
  });
  const own = ownWording(patch);
  const sample = patch.logo ? layout.sample.filter((content) => content.length > 2) : layout.sample;
  const lines = linesFor(layout, patch.logo !== null, own.length || sample.length);
  const wording = own.length > 0 ? own : sample.slice(0, lines.length);

  let next: PatchDesign = {
    ...patch,
    ...layout.finish,
    shapeType: "preset",
    presetId: layout.shapeId,
    outline: presetOutline(findShape(layout.shapeId)!, layout.size),
    cornerRadiusIn: 0,
    widthIn,
    heightIn,
    texts: [],
  };
  const texts = wording.map((content, index) => ({
    ...plainText(next, `line-${index + 1}`, content),
    font: lines.at(-1)!.font,
    color: layout.ink,
  }));
  next.texts = lines.map((line, index) => ({
    ...texts[index]!,
    ...line,
    ...place(line),
    size: MIN_TEXT_IN,
    fitSize: line.size,
  }));

  if (patch.logo && tone) {
    const [boxWidth, boxHeight] = layout.logo.box;
    const scale = Math.min(boxWidth, boxHeight * logoAspect(patch.logo)) / widthIn;
    const color = { tint: layout.ink, invert: invertsFor(tone, layout.ink, next.fillColor) };
    const logo = {
      ...patch.logo,
      ...logoFinish(next, tone),
      ...color,
      ...place(layout.logo),
      rotation: 0,
      scale,
    };
    next.logo = fittedLogo(logo, next, roomFor(LOGO_LAYER_ID, next, measure));
  }
  next = withTextsFitted(next, measure);
  return texts.slice(lines.length).reduce((fuller, text) => withNewText(fuller, text, measure), next);
}
