import { hasPrintedArt, inOneColor } from "./engraved";
import type { Point } from "./fields";
import type { Angle, HatStyle } from "./hat";
import { edgeIn } from "./outline";
import {
  hasThreadBorder,
  LOGO_LAYER_ID,
  MATERIAL_LABELS,
  MAX_PATCH_IN,
  type Material,
  type PatchDesign,
  SMALLEST_CHENILLE_TEXT_IN,
  type TextLayer,
} from "./patch";
import type { Units } from "./settings";
import { formatLength, MM_PER_IN } from "./units";

interface Limits {
  /** What most makers ask for, and the lower height that some manage. Only text under the second is flagged. */
  textMm: [usual: number, least: number];
  lineMm: number;
  colors: number;
  /** Where a logo starts to look coarse. */
  pxPerIn: number;
}

/** Vendors disagree on these, so they only ever warn. */
const LIMITS: Record<Material, Limits> = {
  embroidered: { textMm: [6.4, 5], lineMm: 1.3, colors: 9, pxPerIn: 70 },
  woven: { textMm: [2, 2], lineMm: 0.3, colors: 8, pxPerIn: 120 },
  pvc: { textMm: [2, 2], lineMm: 1, colors: 8, pxPerIn: 120 },
  leather: { textMm: [2, 2], lineMm: 0.3, colors: Infinity, pxPerIn: 120 },
  chenille: { textMm: [25, 20], lineMm: 5, colors: 3, pxPerIn: 30 },
  printed: { textMm: [1.5, 1.5], lineMm: 0, colors: Infinity, pxPerIn: 120 },
};

/** What a maker suggests when the detail is too fine for a material, nearest first. */
const FINER: Partial<Record<Material, Material[]>> = {
  chenille: ["embroidered", "woven", "printed"],
  embroidered: ["woven", "printed"],
  pvc: ["woven", "printed"],
  woven: ["printed"],
};

/** A stroke's width is measured from a sample, so it has to be clearly under the limit. */
const LINE_SLACK = 0.85;
/** Shrinking a coarse logo is offered only while this much of its width is left. */
const LEAST_SHRINK = 0.6;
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

const mm = (value: number): string => `${Math.floor(value * 10 + 1e-6) / 10}\u00a0mm`;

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

const inMaterial = (patch: PatchDesign, material: Material): Finding["fix"] => ({
  label: `Change to ${MATERIAL_LABELS[material].toLowerCase()}`,
  patch: { ...patch, material },
});

const nameOf = (text: TextLayer | undefined): string => (text ? `“${text.content.trim()}”` : "The logo");

/** Text that is too small, or else lines that are too thin. */
function detailFindings({ patch, scale }: CheckSubject, { id, strokeIn, widthIn }: LayerMeasure): Finding[] {
  const text = patch.texts.find((layer) => layer.id === id);
  const heightMm = text ? text.size * scale * MM_PER_IN : Infinity;
  const strokeMm = strokeIn * scale * MM_PER_IN;
  const tallEnough = (material: Material): boolean => heightMm >= LIMITS[material].textMm[1] - 0.01;
  const holds = (material: Material): boolean =>
    tallEnough(material) && strokeMm >= LIMITS[material].lineMm * LINE_SLACK;
  const sewnFlat = patch.material === "chenille" && heightMm < SMALLEST_CHENILLE_TEXT_IN * MM_PER_IN;
  const material = sewnFlat ? "embroidered" : patch.material;
  if (holds(material)) return [];

  const {
    textMm: [usualMm],
    lineMm,
  } = LIMITS[material];
  const needs = sewnFlat
    ? "It is embroidered on the felt, and needs"
    : `${MATERIAL_LABELS[material]} patches need`;
  const finer = FINER[material]?.find(holds);
  const change = finer && inMaterial(patch, finer);
  if (!text || tallEnough(material)) {
    const remedy = text
      ? "Try a bolder font or a larger size."
      : "Make it larger, or ask for a simpler version.";
    const detail = `${nameOf(text)} has lines about ${mm(Math.max(0.1, strokeMm))} wide. ${needs} about ${mm(lineMm)}. ${remedy}`;
    return [{ id: `thin-${id}`, title: "Lines are too thin", detail, fix: change }];
  }
  const size = (text.size * usualMm) / heightMm;
  const hasRoom =
    (widthIn * size) / text.size < patch.widthIn * 0.85 &&
    size < Math.min(MAX_PATCH_IN, patch.heightIn * 0.7);
  return [
    {
      id: `small-${id}`,
      title: "Text is too small",
      detail: `${nameOf(text)} is ${mm(heightMm)} tall. ${needs} about ${mm(usualMm)}.${hasRoom ? "" : " Shorten it, or make the patch larger."}`,
      fix: hasRoom ? { label: "Enlarge the text", patch: withText(patch, id, () => ({ size })) } : change,
    },
  ];
}

function edgeFindings({ patch }: CheckSubject, { id, fit }: LayerMeasure): Finding[] {
  if (fit === 1) return [];
  const limit =
    patch.stitchType !== "none"
      ? "runs into the stitching"
      : hasThreadBorder(patch)
        ? "runs into the border"
        : "is within 1.5 mm of the edge";
  return [
    {
      id: `edge-${id}`,
      title: "Art is too near the edge",
      detail: `${nameOf(patch.texts.find((layer) => layer.id === id))} ${limit}.`,
      fix: fit === null ? undefined : { label: "Bring it inside", patch: shrunk(patch, id, fit) },
    },
  ];
}

function coarseFindings({ patch, scale }: CheckSubject, { id, widthIn }: LayerMeasure): Finding[] {
  const { logo } = patch;
  if (!logo || id !== LOGO_LAYER_ID) return [];
  const pixels = logo.visible.width;
  const factor = pixels / (widthIn * scale) / LIMITS[patch.material].pxPerIn;
  if (factor >= 1) return [];
  const wanted = Math.ceil((widthIn * scale * SHARP_PX_PER_IN) / 50) * 50;
  const smaller = { ...patch, logo: { ...logo, scale: logo.scale * factor * 0.99 } };
  return [
    {
      id: "coarse",
      title: "The logo is too coarse",
      detail: `It is ${pixels} pixels wide, so its edges will look rough at this size. Ask the customer for one at least ${wanted} pixels wide.`,
      fix: factor < LEAST_SHRINK ? undefined : { label: "Shrink the logo", patch: smaller },
    },
  ];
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
  return [{ id: "colors", title: "Too many colors", detail, fix: inMaterial(patch, "printed") }];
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
  const found = [
    ...layers.flatMap((layer) =>
      [detailFindings, edgeFindings, coarseFindings].flatMap((check) => check(subject, layer)),
    ),
    ...colorFindings(subject),
  ];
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
