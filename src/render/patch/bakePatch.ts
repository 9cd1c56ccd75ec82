import { BlendMode } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import type { PatchLayer } from "@/render/layers";
import { scoped } from "@/render/scope";
import { MAX_PAINT_PX, paintImage } from "@/render/surface";

import { atLayer, loadArt, type Art } from "./art";
import { ringsPath } from "./edges";
import { loadTile, SHEETS } from "./materials";
import { drawNeedlework } from "./needlework";
import { sheetPaint, toInches, type Bake } from "./sheet";
import { drawSewing } from "./threads";
import { trimOf } from "./trim";

export interface BakeOptions {
  /** The placement's scale. Threads and grain keep their size, so a larger patch has more of them. */
  scale: number;
  /** Lowered when the patch would not fit the drawing surface. */
  pxPerIn: number;
  /** Draws this layer alone, on clear. */
  only?: string;
  /** Leaves this layer out. */
  without?: string;
}

/** Room for thread that wraps over the edge, and for the shadow of a layer drawn alone. */
const MARGIN_IN = 0.05;

/** Half the width and height, at scale 1, of a picture about the patch's center that holds `loose` art too. */
function reachIn(patch: PatchDesign, loose: Art): [number, number] {
  let [across, down] = [patch.widthIn / 2, patch.heightIn / 2];
  for (const { center, rotation, box } of loose) {
    const [sin, cos] = [Math.sin((rotation * Math.PI) / 180), Math.cos((rotation * Math.PI) / 180)];
    for (const x of [box.x, box.x + box.width]) {
      for (const y of [box.y, box.y + box.height]) {
        across = Math.max(across, Math.abs(center[0] + x * cos - y * sin));
        down = Math.max(down, Math.abs(center[1] + x * sin + y * cos));
      }
    }
  }
  return [across, down];
}

/** The patch lying flat, lit from the upper left. The caller disposes of its image. */
export async function bakePatch(patch: PatchDesign, options: BakeOptions): Promise<PatchLayer> {
  const { scale, only, without } = options;
  const [layers, tile] = await Promise.all([loadArt(patch), loadTile(patch.material)]);
  const art = layers.filter(({ id }) => (only ? id === only : id !== without));
  const sidesIn = reachIn(patch, only ? art : []).map((reach) => 2 * (reach * scale + MARGIN_IN));
  const pxPerIn = Math.min(options.pxPerIn, (MAX_PAINT_PX - 2) / Math.max(...sidesIn));
  // Even sides put the center on the same pixel corner in every picture of the patch.
  const [width, height] = sidesIn.map((side) => 2 * Math.ceil((side * pxPerIn) / 2)) as [number, number];
  const chenille = patch.material === "chenille";
  const isSewn = chenille || patch.material === "embroidered";

  const image = scoped((keep) => {
    const trim = only ? null : trimOf(patch, scale);
    const bake: Bake = { patch, scale, pxPerIn, width, height, art: isSewn ? [] : art, trim, keep };
    const edge = keep(ringsPath([edgeIn(patch, scale)]));
    const sheet = only && isSewn ? null : sheetPaint(bake, edge, tile);
    return paintImage(width, height, (canvas) => {
      if (sheet) canvas.drawPaint(sheet);
      toInches(canvas, bake);
      // Blending atop the sheet cuts the art off at the edge.
      const blend = only ? BlendMode.SrcOver : BlendMode.SrcATop;
      for (const layer of isSewn ? art : []) {
        const placed = {
          ...layer,
          center: [layer.center[0] * scale, layer.center[1] * scale] satisfies Point,
        };
        atLayer(canvas, placed, () => drawNeedlework(canvas, layer, { scale, pxPerIn, chenille, blend }));
      }
      for (const sewing of trim?.sewings ?? []) drawSewing(canvas, sewing, pxPerIn);
    });
  });
  return { image, pxPerIn, thicknessIn: SHEETS[patch.material].thicknessIn };
}
