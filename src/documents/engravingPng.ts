import { Skia } from "@shopify/react-native-skia";

import { inOneColor } from "@/model/engraved";
import type { PatchDesign } from "@/model/patch";
import { withResolution } from "@/model/png";
import { encodeImage } from "@/platform/encode";
import { drawArtInPatch } from "@/render/logo/oneColorArt";
import { loadArt } from "@/render/patch/art";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

/** Sends every gray to black or white, since a laser program would dither it. */
const HARD_EDGE = [1000, 0, 0, 0, -499.5];

/** A patch over 5 in takes half as many, to bound the memory. */
const engravingPxPerIn = (longestIn: number): number => (longestIn > 5 ? 300 : 600);

/** The art in black on white, over the patch's whole box, with its real size written in the file. */
export async function engravingPng(design: PatchDesign, scale: number): Promise<Uint8Array> {
  const patch = inOneColor(design);
  const art = await loadArt(patch);
  const pxPerIn = engravingPxPerIn(Math.max(patch.widthIn, patch.heightIn) * scale);
  const width = Math.round(patch.widthIn * scale * pxPerIn);
  const height = Math.round(patch.heightIn * scale * pxPerIn);
  const png = await scoped((keep) => {
    const paint = keep(Skia.Paint());
    paint.setColorFilter(
      keep(Skia.ColorFilter.MakeMatrix([...HARD_EDGE, ...HARD_EDGE, ...HARD_EDGE, 0, 0, 0, 1, 0])),
    );
    const image = paintImageOnCpu(width, height, (canvas) => {
      canvas.saveLayer(paint);
      canvas.drawColor(Skia.Color("white"));
      drawArtInPatch(canvas, patch, art, width, height);
      canvas.restore();
    });
    return encodeImage(keep(image), "png");
  });
  return withResolution(png, pxPerIn);
}
