import type { PatchDesign } from "@/model/patch";
import { images } from "@/platform/images";
import { bakePatch } from "@/render/patch/bakePatch";
import { scoped } from "@/render/scope";

export const storeLogo = (png: Uint8Array): Promise<string> => images.put(png, "png");

export async function flatPatch(patch: PatchDesign, pxPerIn: number): Promise<Uint8Array> {
  const { image } = await bakePatch(patch, { scale: 1, pxPerIn });
  return scoped((keep) => keep(image).encodeToBytes());
}
