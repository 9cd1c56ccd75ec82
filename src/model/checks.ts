import { hasPrintedArt, inOneColor } from "./engraved";
import type { Point } from "./fields";
import type { Angle, HatStyle } from "./hat";
import { edgeIn } from "./outline";
import {
  LOGO_LAYER_ID,
  MATERIAL_LABELS,
  MAX_PATCH_IN,
  type Material,
  type PatchDesign,
  type TextLayer,
} from "./patch";
import type { Units } from "./settings";
import { formatLength, MM_PER_IN } from "./units";

/** Vendors disagree on these, so they only ever warn. `pxPerIn` is where a logo starts to look coarse. */
const LIMITS: Record<Material, { textMm: number; lineMm: number; colors: number; pxPerIn: number }> = {
  embroidered: { textMm: 6.4, lineMm: 1.3, colors: 9, pxPerIn: 70 },
  woven: { textMm: 2, lineMm: 0.3, colors: 8, pxPerIn: 120 },
  pvc: { textMm: 2, lineMm: 1, colors: 8, pxPerIn: 120 },
  leather: { textMm: 2, lineMm: 0.3, colors: Infinity, pxPerIn: 120 },
  chenille: { textMm: 25, lineMm: 5, colors: 3, pxPerIn: 30 },
  printed: { textMm: 1.5, lineMm: 0, colors: Infinity, pxPerIn: 120 },
};

const SHARP_PX_PER_IN = 254;
const MERROW_REACH_IN = 0.125;
const SHARP_CORNER_RADIANS = 0.6;

/** What the checks need to know of a layer's drawing. */
export interface LayerMeasure {
  id: string;
  /** The width of its finer strokes, in inches at scale 1. */
  strokeIn: number;
  /** 1 when it is clear of the edge, or else the factor that it must shrink by. Null when shrinking cannot help. */
  fit: number | null;
  widthIn: number;
  /** The colors of a logo that keeps its own. */
  colors: string[];
}

export interface CheckSubject {
  patch: PatchDesign;
  scale: number;
  angle: Angle;
  /** Null on a photo. */
  hatStyle: HatStyle | null;
  layers: LayerMeasure[];
  units: Units;
}

export interface Finding {
  id: string;
  title: string;
  detail: string;
  fix?: { label: string; patch?: PatchDesign; scale?: number };
}

const mm = (value: number): string => `${Math.floor(value * 10 + 1e-6) / 10} mm`;

const withText = (
  patch: PatchDesign,
  id: string,
  change: (text: TextLayer) => Partial<TextLayer>,
): PatchDesign => ({
  ...patch,
  texts: patch.texts.map((text) =>
    text.id === id ? { ...text, ...change(text), fitSize: undefined } : text,
  ),
});

/** Shrinks a layer toward the patch's center, which keeps arched text concentric with a round patch. */
function shrunk(patch: PatchDesign, id: string, factor: number): PatchDesign {
  const inward = ({ x, y }: { x: number; y: number }): { x: number; y: number } => ({
    x: 0.5 + (x - 0.5) * factor,
    y: 0.5 + (y - 0.5) * factor,
  });
  const { logo } = patch;
  if (logo && id === LOGO_LAYER_ID)
    return { ...patch, logo: { ...logo, ...inward(logo), scale: logo.scale * factor } };
  return withText(patch, id, (text) => ({
    ...inward(text),
    size: text.size * factor,
    arch: Math.max(-4, Math.min(4, text.arch / factor)),
  }));
}

function layerFindings(
  { patch, scale }: CheckSubject,
  { id, strokeIn, fit, widthIn }: LayerMeasure,
): Finding[] {
  const limits = LIMITS[patch.material];
  const needs = `${MATERIAL_LABELS[patch.material]} patches need`;
  const text = patch.texts.find((layer) => layer.id === id);
  const name = text ? `“${text.content.trim()}”` : "The logo";
  const heightMm = text ? text.size * scale * MM_PER_IN : Infinity;
  const strokeMm = strokeIn * scale * MM_PER_IN;
  const found: Finding[] = [];
  if (text && heightMm < limits.textMm - 0.01) {
    const size = (text.size * limits.textMm) / heightMm;
    const hasRoom =
      (widthIn * size) / text.size < patch.widthIn * 0.85 &&
      size < Math.min(MAX_PATCH_IN, patch.heightIn * 0.7);
    found.push({
      id: `small-${id}`,
      title: "Text is too small",
      detail: `${name} is ${mm(heightMm)} tall. ${needs} about ${mm(limits.textMm)}.${hasRoom ? "" : " Shorten it, or make the patch larger."}`,
      fix: hasRoom ? { label: "Enlarge the text", patch: withText(patch, id, () => ({ size })) } : undefined,
    });
  } else if (strokeMm < limits.lineMm * 0.85) {
    const remedy = text
      ? "Try a bolder font or a larger size."
      : "Make it larger, or ask for a simpler version.";
    const detail = `${name} has lines about ${mm(Math.max(0.1, strokeMm))} wide. ${needs} about ${mm(limits.lineMm)}. ${remedy}`;
    found.push({ id: `thin-${id}`, title: "Lines are too thin", detail });
  }
  if (fit !== 1) {
    found.push({
      id: `edge-${id}`,
      title: "Art is too near the edge",
      detail: `${name} runs into the stitching, the border or the last 1.5 mm of the patch.`,
      fix: fit === null ? undefined : { label: "Bring it inside", patch: shrunk(patch, id, fit) },
    });
  }
  const pixels = patch.logo?.visible.width ?? 0;
  if (!text && pixels / (widthIn * scale) < limits.pxPerIn) {
    const wanted = Math.ceil((widthIn * scale * SHARP_PX_PER_IN) / 50) * 50;
    const detail = `It is ${pixels} pixels wide, so its edges will look rough at this size. Ask the customer for one at least ${wanted} pixels wide.`;
    found.push({ id: "coarse", title: "The logo is too coarse", detail });
  }
  return found;
}

/** Every color that the art is made in. */
export function artColors({ texts, logo }: PatchDesign, layers: LayerMeasure[]): string[] {
  const lettering = texts.flatMap(({ content, color, outline }) =>
    content.trim() ? [color, outline?.color ?? color] : [],
  );
  const tint = logo && logo.mode !== "original" ? [logo.tint ?? "#000000"] : [];
  return [
    ...new Set(
      [...lettering, ...tint, ...layers.flatMap(({ colors }) => colors)].map((hex) => hex.toLowerCase()),
    ),
  ];
}

function colorFindings({ patch, layers }: CheckSubject): Finding[] {
  if (patch.material === "leather" && hasPrintedArt(patch)) {
    const detail = "A laser leaves one color. Art in any other has to be printed on the leather.";
    const fix = { label: "Engrave it all", patch: inOneColor(patch, patch.engraveColor, patch.fillColor) };
    return [{ id: "colors", title: "Too many colors to engrave", detail, fix }];
  }
  const count = artColors(patch, layers).length;
  const limit = LIMITS[patch.material].colors;
  if (count <= limit) return [];
  const detail = `The art has about ${count} colors. ${MATERIAL_LABELS[patch.material]} patches usually take up to ${limit}.`;
  return [
    {
      id: "colors",
      title: "Too many colors",
      detail,
      fix: { label: "Make it a printed patch", patch: { ...patch, material: "printed" } },
    },
  ];
}

/** Whether the edge turns inward sharply within the width of a merrowed border. */
function hasSharpInsideCorner(edge: Point[]): boolean {
  const sides = edge
    .map(([x, y], index) => {
      const [nextX, nextY] = edge[(index + 1) % edge.length]!;
      return { length: Math.hypot(nextX - x, nextY - y), heading: Math.atan2(nextY - y, nextX - x) };
    })
    .filter(({ length }) => length > 1e-6);
  const turns = sides.map(({ heading }, index) => {
    const change = heading - sides.at(index - 1)!.heading;
    return Math.atan2(Math.sin(change), Math.cos(change));
  });
  const outward = Math.sign(turns.reduce((sum, turn) => sum + turn, 0));
  return sides.some((_, start) => {
    let inward = 0;
    for (let step = 0, along = 0; along < MERROW_REACH_IN && step < sides.length; step++) {
      inward -= outward * turns[(start + step) % sides.length]!;
      along += sides[(start + step) % sides.length]!.length;
    }
    return inward > SHARP_CORNER_RADIANS;
  });
}

function tallestIn(angle: Angle, hatStyle: HatStyle): number {
  if (hatStyle === "beanie") return 2;
  return angle === "front" || angle === "top" ? 2.35 : 1.4;
}

/** What may stop one finished patch from being made well. */
export function checkPatch(subject: CheckSubject): Finding[] {
  const { patch, scale, angle, hatStyle, layers, units } = subject;
  const found = [...layers.flatMap((layer) => layerFindings(subject, layer)), ...colorFindings(subject)];
  if (patch.borderStyle === "merrow" && hasSharpInsideCorner(edgeIn(patch, scale))) {
    found.push({
      id: "merrow",
      title: "Merrow can't follow this shape",
      detail: "A merrowed border can't turn a sharp inside corner. A satin border can.",
      fix: { label: "Use a satin border", patch: { ...patch, borderStyle: "satin" } },
    });
  }
  const limitIn = hatStyle ? tallestIn(angle, hatStyle) : Infinity;
  if (patch.heightIn * scale > limitIn + 0.005) {
    found.push({
      id: "tall",
      title: "Too tall for this hat",
      detail: `The patch is ${formatLength(patch.heightIn * scale, units)} tall. Over about ${formatLength(limitIn, units)}, it may ripple here.`,
      fix: { label: "Shrink to fit", scale: Math.floor((limitIn / patch.heightIn) * 100) / 100 },
    });
  }
  return found;
}
