import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync } from "expo-image-picker";

import { canvasBytes } from "./browserCanvas";
import { PHOTO_QUALITY, type Picker, unreadableImage, type UprightImage } from "./picker.types";

async function convert(file: File, format: "png" | "jpg", maxSidePx: number): Promise<UprightImage> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) =>
    Promise.reject(unreadableImage(error)),
  );
  const shrink = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * shrink));
  const height = Math.max(1, Math.round(bitmap.height * shrink));
  const bytes = await canvasBytes({ width, height, format, quality: PHOTO_QUALITY }, (context) => {
    if (format === "jpg") {
      context.fillStyle = "#ffffff";
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
  });
  return { bytes, width, height };
}

export const picker: Picker = {
  async image(source) {
    const { assets } = await (source === "camera"
      ? launchCameraAsync()
      : getDocumentAsync({ type: source === "gallery" ? "image/*" : "*/*" }));
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    URL.revokeObjectURL(uri);
    return {
      name: file.name,
      sizeBytes: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      convert: (format, maxSidePx) => convert(file, format, maxSidePx),
      // A browser makes no copy.
      discard() {},
    };
  },
};
