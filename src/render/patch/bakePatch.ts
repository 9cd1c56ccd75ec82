import { ClipOp } from "@shopify/react-native-skia";

import { edgeIn } from "@/model/outline";
import type { Material, PatchDesign } from "@/model/patch";
import type { PatchLayer } from "@/render/layers";
import { scoped } from "@/render/scope";
import { MAX_PAINT_PX, paintImage } from "@/render/surface";

import { drawArt, loadArt } from "./art";
import { borderWidthIn, ringsPath, stitchLines } from "./edges";
import { fillPaint, rgbOf, strokePaint } from "./paints";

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

const MARGIN_IN = 0.04;
const THICKNESS_IN: Record<Material, number> = {
  embroidered: 0.06,
  woven: 0.035,
  leather: 0.06,
  pvc: 0.1,
  chenille: 0.09,
  printed: 0.03,
};

/** The patch lying flat, lit from the upper left. The caller disposes of its image. */
export async function bakePatch(patch: PatchDesign, options: BakeOptions): Promise<PatchLayer> {
  const { scale, only, without } = options;
  const art = (await loadArt(patch)).filter(({ id }) => (only ? id === only : id !== without));
  const [widthIn, heightIn] = [patch.widthIn * scale + 2 * MARGIN_IN, patch.heightIn * scale + 2 * MARGIN_IN];
  const pxPerIn = Math.min(options.pxPerIn, (MAX_PAINT_PX - 1) / Math.max(widthIn, heightIn));
  const [width, height] = [Math.ceil(widthIn * pxPerIn), Math.ceil(heightIn * pxPerIn)];
  const image = scoped((keep) =>
    paintImage(width, height, (canvas) => {
      canvas.translate(width / 2, height / 2);
      canvas.scale(pxPerIn, pxPerIn);
      if (!only) {
        const edge = keep(ringsPath([edgeIn(patch, scale)]));
        canvas.clipPath(edge, ClipOp.Intersect, true);
        canvas.drawPaint(fillPaint(keep, rgbOf(patch.fillColor)));
        canvas.drawPath(edge, strokePaint(keep, rgbOf(patch.borderColor), 2 * borderWidthIn(patch) + 0.03));
        for (const line of stitchLines(patch, scale))
          canvas.drawPath(keep(line), strokePaint(keep, rgbOf(patch.stitchColor), 0.02));
      }
      canvas.scale(scale, scale);
      drawArt(canvas, art);
    }),
  );
  return { image, pxPerIn, thicknessIn: THICKNESS_IN[patch.material] };
}
