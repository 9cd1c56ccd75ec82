import { withPhoto } from "@/model/edits";
import type { Mockup } from "@/model/mockup";
import { usualPhotoFit } from "@/model/photoSurface";
import { images } from "@/platform/images";
import { FULL_DETAIL } from "@/render/scene/loadScene";
import { saveErrorMessage } from "@/store/commit";
import { editMockup, setView } from "@/store/editorSession";

import { pickImage } from "./pickImage";

type PhotoSource = "camera" | "gallery";

/** Stores a new photo upright and without its metadata, and gives the edit that puts a patch on it. */
async function photoEdit(source: PhotoSource): Promise<((mockup: Mockup) => Mockup) | null> {
  const file = await pickImage(source);
  if (!file) return null;
  const { bytes, width, height } = await file
    .convert("jpg", FULL_DETAIL.sizePx)
    .finally(() => file.discard());
  const name = await images.put(bytes, "jpg").catch((error: unknown) => {
    throw new Error(saveErrorMessage(error), { cause: error });
  });
  return (mockup) =>
    withPhoto(mockup, name, usualPhotoFit(width / height), { x: 0, y: 0, scale: 1, rotation: 0 });
}

/** The mockup's patch on a new photo. Null when cancelled. */
export async function pickHatPhoto(mockup: Mockup, source: PhotoSource): Promise<Mockup | null> {
  return (await photoEdit(source))?.(mockup) ?? null;
}

/** Moves the editor's patch to a new photo, as one step that can be undone. */
export async function putOnPhoto(source: PhotoSource): Promise<void> {
  const edit = await photoEdit(source);
  if (!edit) return;
  editMockup(edit);
  setView({ panel: "hat" });
}
