import type { SkCanvas } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import { hasThreadBorder, type PatchDesign } from "@/model/patch";
import { recent } from "@/render/recent";

import { borderWidthIn, stitchRows } from "./edges";
import { frayedEdge, merrowBorder, needleHoles, rowThreads, satinBorder } from "./edgeThreads";
import { SATIN_PITCH_IN, satinYarn } from "./embroidery";
import { rgbOf } from "./paints";
import { drawSewing, sew, type Sewing } from "./threads";

/** What is sewn along a patch's edge, in no color. It stays the same while the art is edited. */
export interface Trim {
  holes: Point[];
  stitches: Sewing;
  border: Sewing | null;
}

type Binding = "merrow" | "satin" | "fray";

const MERROW_PITCH_IN = 0.019;

const borders = recent<Promise<Sewing>>(6);
const rows = recent<Promise<Omit<Trim, "border">>>(6);

function bindingOf(patch: PatchDesign): Binding | null {
  const { borderStyle, material } = patch;
  if (borderStyle !== "raw") return borderStyle === "none" ? null : borderStyle;
  return material === "leather" || material === "pvc" ? null : "fray";
}

async function sewBorder(binding: Binding, edge: Point[], widthIn: number): Promise<Sewing> {
  if (binding === "satin")
    return sew(await satinBorder(edge, widthIn, SATIN_PITCH_IN), satinYarn(SATIN_PITCH_IN));
  if (binding === "fray")
    return sew(await frayedEdge(edge), { widthIn: 0.004, sheen: 0.1, twist: 0, shadow: 0 });
  const yarn = { widthIn: MERROW_PITCH_IN * 1.08, sheen: 0.75, twist: 0.6, shadow: 0.18 };
  return sew(await merrowBorder(edge, widthIn, MERROW_PITCH_IN), yarn);
}

async function sewRows(patch: PatchDesign, scale: number): Promise<Omit<Trim, "border">> {
  const holes = stitchRows(patch, scale).flat().map(needleHoles);
  const yarn = { widthIn: patch.material === "leather" ? 0.025 : 0.018, sheen: 0.4, twist: 1, shadow: 0.5 };
  return { holes: holes.flat(), stitches: await sew(holes.flatMap(rowThreads), yarn) };
}

export async function planTrim(patch: PatchDesign, scale: number): Promise<Trim> {
  const edge = edgeIn(patch, scale);
  const [shape, widthIn, binding] = [edge.join(), borderWidthIn(patch), bindingOf(patch)];
  const border = binding && (await borders(`${binding}|${shape}`, () => sewBorder(binding, edge, widthIn)));
  const key = [patch.stitchType, patch.material === "leather", widthIn, shape].join("|");
  return { ...(await rows(key, () => sewRows(patch, scale))), border };
}

/** Draws on a canvas in inches of the finished patch. */
export function drawTrim(
  canvas: SkCanvas,
  { stitches, border }: Trim,
  patch: PatchDesign,
  pxPerIn: number,
): void {
  drawSewing(canvas, stitches, { color: rgbOf(patch.stitchColor), pxPerIn });
  const color = rgbOf(hasThreadBorder(patch) ? patch.borderColor : patch.fillColor);
  if (border) drawSewing(canvas, border, { color, pxPerIn });
}
