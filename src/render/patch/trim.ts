import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import { hasThreadBorder, type PatchDesign } from "@/model/patch";
import { recent } from "@/render/recent";

import { borderWidthIn, stitchRows } from "./edges";
import { frayedEdge, merrowBorder, needleHoles, rowThreads, satinBorder } from "./edgeThreads";
import { SATIN_PITCH_IN } from "./needlework";
import { rgbOf } from "./paints";
import { disposeSewing, sew, type Sewing } from "./threads";

/** What is sewn along a patch's edge. It stays the same while the art is edited. */
export interface Trim {
  holes: Point[];
  sewings: Sewing[];
}

const MERROW_PITCH_IN = 0.022;

const trims = recent<Trim>(4, ({ sewings }) => sewings.forEach(disposeSewing));

function sewBorder(patch: PatchDesign, edge: Point[]): Sewing[] {
  const [widthIn, color] = [borderWidthIn(patch), rgbOf(patch.borderColor)];
  if (patch.borderStyle === "merrow") {
    const yarn = { widthIn: MERROW_PITCH_IN * 1.02, sheen: 0.85, twist: 0.6, shadow: 0.25 };
    return [sew(merrowBorder(edge, widthIn, MERROW_PITCH_IN, color), yarn)];
  }
  if (patch.borderStyle === "satin") {
    const yarn = { widthIn: SATIN_PITCH_IN * 1.12, sheen: 1, twist: 0.45, shadow: 0.14 };
    return [sew(satinBorder(edge, widthIn, SATIN_PITCH_IN, color), yarn)];
  }
  if (patch.borderStyle === "none" || patch.material === "leather" || patch.material === "pvc") return [];
  return [sew(frayedEdge(edge, rgbOf(patch.fillColor)), { widthIn: 0.006, sheen: 0.1, twist: 0, shadow: 0 })];
}

/** The result is cached, and is to be used before the next `await`. */
export function trimOf(patch: PatchDesign, scale: number): Trim {
  const edge = edgeIn(patch, scale);
  const { material, borderStyle, stitchType, stitchColor } = patch;
  const edgeColor = hasThreadBorder(patch) ? patch.borderColor : patch.fillColor;
  return trims([material, borderStyle, edgeColor, stitchType, stitchColor, edge].join(), () => {
    const rows = stitchRows(patch, scale).flat().map(needleHoles);
    const yarn = { widthIn: material === "leather" ? 0.026 : 0.02, sheen: 0.45, twist: 1, shadow: 0.6 };
    const stitches = sew(
      rows.flatMap((holes) => rowThreads(holes, rgbOf(stitchColor))),
      yarn,
    );
    return { holes: rows.flat(), sewings: [stitches, ...sewBorder(patch, edge)] };
  });
}
