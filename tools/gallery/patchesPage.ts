import { DEFAULT_HAT } from "@/catalog/hats";
import type { Angle } from "@/model/hat";
import { newMockup } from "@/model/newMockup";
import type { PatchDesign } from "@/model/patch";
import { encodeImage } from "@/platform/encode";
import { images } from "@/platform/images";
import { bakePatch } from "@/render/patch/bakePatch";
import { mockupPicture } from "@/render/pictures";
import { scoped } from "@/render/scope";

export const storeLogo = (png: Uint8Array): Promise<string> => images.put(png, "png");

/** A PNG of the patch on clear. */
export async function flatPatch(patch: PatchDesign, pxPerIn: number): Promise<Uint8Array> {
  const { image } = await bakePatch(patch, { scale: 1, pxPerIn });
  return scoped((keep) => encodeImage(keep(image), "png"));
}

/** A PNG of the patch on the default hat, as it is exported. */
export function wornPatch(patch: PatchDesign, angle: Angle, sizePx: number): Promise<Uint8Array> {
  const mockup = newMockup({ id: patch.id, now: patch.createdAt }, DEFAULT_HAT, patch);
  return mockupPicture(mockup, angle, { sizePx, background: "studio", format: "png" });
}
