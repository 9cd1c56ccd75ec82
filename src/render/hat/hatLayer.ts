import { VIEW_IMAGES } from "@assets/catalog/viewImages";
import { Skia, type SkImage } from "@shopify/react-native-skia";

import type { Angle, Colorway } from "@/model/hat";
import { loadBundledImage } from "@/render/decode";
import type { HatLayer } from "@/render/layers";
import { scoped } from "@/render/scope";
import { paintImage } from "@/render/surface";

import { SMALL_PX } from "./tiles";
import { drawTinted } from "./tint";

function filesOf(colorway: Colorway, angle: Angle): (typeof VIEW_IMAGES)[string] {
  const { image } = colorway.views[angle] ?? colorway.views.front;
  const files = VIEW_IMAGES[image];
  if (!files) throw new Error(`The catalog has no picture named "${image}".`);
  return files;
}

/** A colorway from one angle, or from the front if it lacks that angle. The caller disposes of it. */
export async function loadHatImage(
  colorway: Colorway,
  angle: Angle,
  sizePx: number,
  ground = "transparent",
): Promise<SkImage> {
  const files = filesOf(colorway, angle);
  const small = sizePx <= SMALL_PX;
  const [tones, parts, shadow] = await Promise.all([
    loadBundledImage(small ? files.smallTones : files.tones),
    loadBundledImage(small ? files.smallParts : files.parts),
    loadBundledImage(files.shadow),
  ]);
  return paintImage(sizePx, sizePx, (canvas) => {
    canvas.clear(Skia.Color(ground));
    // These are twice the size of the result, so they go before it is read back.
    scoped((keep) =>
      drawTinted(
        canvas,
        { tones: keep(tones), parts: keep(parts), shadow: keep(shadow) },
        colorway.parts,
        sizePx,
      ),
    );
  });
}

/** The hat and the light that falls on its patch. The caller disposes of both images. */
export async function loadHatLayer(colorway: Colorway, angle: Angle, sizePx: number): Promise<HatLayer> {
  const [light, image] = await Promise.all([
    loadBundledImage(filesOf(colorway, angle).light),
    loadHatImage(colorway, angle, sizePx),
  ]);
  return { image, light };
}
