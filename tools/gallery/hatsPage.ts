import { allHats, choiceOf } from "@/catalog/hats";
import type { Angle, Colorway } from "@/model/hat";
import { newMockup } from "@/model/newMockup";
import type { PatchDesign } from "@/model/patch";
import { encodeImage } from "@/platform/encode";
import { loadHatLayer } from "@/render/hat/hatLayer";
import { paintScene } from "@/render/pictures";
import { loadScene } from "@/render/scene/loadScene";
import { scoped } from "@/render/scope";
import { paintImage } from "@/render/surface";

export interface Tile {
  construction: string;
  angle: Angle;
  fabrics: Colorway["parts"];
  patch: PatchDesign;
  bare: boolean;
  sizePx: number;
}

/** A JPEG of a construction in any fabrics, whether or not a model comes in them. */
export async function hatTile({
  construction,
  angle,
  fabrics,
  patch,
  bare,
  sizePx,
}: Tile): Promise<Uint8Array> {
  const hat = allHats().find((model) => model.construction === construction);
  if (!hat) throw new Error(`No model is a "${construction}".`);
  const mockup = newMockup(
    { id: construction, now: patch.createdAt },
    choiceOf({ hat, colorway: hat.cover }),
    patch,
  );
  // The scene's own hat is replaced, so it is loaded as small as can be.
  const scene = await loadScene(mockup, angle, { sizePx: 8, pxPerIn: Math.ceil(sizePx / 7) });
  const layer = await loadHatLayer({ ...hat.cover, parts: fabrics }, angle, sizePx);
  const worn = { ...scene.value, ...layer, placement: bare ? null : scene.value.placement };
  const picture = paintScene(paintImage, worn, { sizePx, background: "studio", format: "jpg" });
  scene.release();
  return scoped((keep) => {
    keep(layer.image);
    keep(layer.light);
    return encodeImage(keep(picture), "jpg");
  });
}
