import { VIEW_IMAGES } from "@assets/catalog/viewImages";

import type { Angle, Colorway } from "@/model/hat";
import { loadBundledImage } from "@/render/decode";
import type { HatLayer } from "@/render/layers";
import { paintImage } from "@/render/surface";

import { SMALL_PX } from "./tiles";
import { drawTinted } from "./tint";

/** A colorway from one angle, or from the front if it lacks that angle. The caller disposes of both images. */
export async function loadHatLayer(colorway: Colorway, angle: Angle, sizePx: number): Promise<HatLayer> {
  const { image } = colorway.views[angle] ?? colorway.views.front;
  const files = VIEW_IMAGES[image];
  if (!files) throw new Error(`The catalog has no picture named "${image}".`);
  const small = sizePx <= SMALL_PX;
  const [tones, parts, shadow, light] = await Promise.all([
    loadBundledImage(small ? files.smallTones : files.tones),
    loadBundledImage(small ? files.smallParts : files.parts),
    loadBundledImage(files.shadow),
    loadBundledImage(files.light),
  ]);
  try {
    const paint = paintImage(sizePx, sizePx, (canvas) =>
      drawTinted(canvas, { tones, parts, shadow }, colorway.parts, sizePx),
    );
    return { image: paint, light };
  } catch (error) {
    light.dispose();
    throw error;
  } finally {
    tones.dispose();
    parts.dispose();
    shadow.dispose();
  }
}
