import { withPhoto } from "@/model/edits";
import type { Mockup } from "@/model/mockup";
import { usualPhotoFit } from "@/model/photoSurface";
import { images } from "@/platform/images";
import { FULL_DETAIL } from "@/render/scene/loadScene";

import { pickImage } from "./pickImage";

/** The mockup's patch on a new photo, which is stored upright and without its metadata. Null when cancelled. */
export async function pickHatPhoto(mockup: Mockup, source: "camera" | "gallery"): Promise<Mockup | null> {
  const file = await pickImage(source);
  if (!file) return null;
  const { bytes, width, height } = await file.convert("jpg", FULL_DETAIL.sizePx);
  return withPhoto(mockup, await images.put(bytes, "jpg"), usualPhotoFit(width / height), {
    x: 0,
    y: 0,
    scale: 1,
    rotation: 0,
  });
}
