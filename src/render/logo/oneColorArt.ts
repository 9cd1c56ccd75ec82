import { ClipOp, Skia, type SkCanvas } from "@shopify/react-native-skia";

import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import { drawArt, type Art } from "@/render/patch/art";
import { ringsPath } from "@/render/patch/edges";
import { scoped } from "@/render/scope";

/** Draws art cut to the patch's edge, with the patch's box filling a picture of this size. */
export function drawArtInPatch(
  canvas: SkCanvas,
  patch: PatchDesign,
  art: Art,
  width: number,
  height: number,
): void {
  canvas.save();
  canvas.translate(width / 2, height / 2);
  canvas.scale(width / patch.widthIn, height / patch.heightIn);
  scoped((keep) => canvas.clipPath(keep(ringsPath([edgeIn(patch)])), ClipOp.Intersect, true));
  drawArt(canvas, art);
  canvas.restore();
}

/** Draws black and white art as a mask: solid where it is black, and clear where it is white or absent. */
export function drawAsMask(canvas: SkCanvas, draw: () => void): void {
  scoped((keep) => {
    const paint = keep(Skia.Paint());
    const black = Array.from({ length: 15 }, () => 0);
    paint.setColorFilter(keep(Skia.ColorFilter.MakeMatrix([...black, -1, 0, 0, 0, 1])));
    canvas.saveLayer(paint);
    canvas.drawColor(Skia.Color("white"));
    draw();
    canvas.restore();
  });
}
