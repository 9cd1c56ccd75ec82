import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import {
  type ImageSource,
  PermissionDeniedError,
  PHOTO_QUALITY,
  type Picker,
  unreadableImage,
  type UprightImage,
} from "./picker.types";

async function pickUri(source: ImageSource): Promise<string | undefined> {
  if (source === "files") return (await getDocumentAsync()).assets?.[0]?.uri;
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
    throw new PermissionDeniedError(source);
  try {
    // The defaults hand over the file as it is. Editing, base64 or a lower quality would drop a PNG's alpha.
    return (await (source === "camera" ? launchCameraAsync() : launchImageLibraryAsync())).assets?.[0]?.uri;
  } catch (error) {
    throw /PERMISSION/.test(String((error as { code?: string }).code))
      ? new PermissionDeniedError(source)
      : error;
  }
}

async function convert(uri: string, format: "png" | "jpg", maxSidePx: number): Promise<UprightImage> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: PHOTO_QUALITY })
      .finally(() => image.release());
    return { bytes: await new File(saved.uri).bytes(), width: saved.width, height: saved.height };
  } catch (error) {
    throw unreadableImage(error);
  } finally {
    context.release();
  }
}

export const picker: Picker = {
  async image(source) {
    const uri = await pickUri(source);
    if (uri === undefined) return null;
    const file = new File(uri);
    return {
      name: file.name,
      sizeBytes: file.size,
      read: () => file.bytes(),
      convert: (format, maxSidePx) => convert(uri, format, maxSidePx),
      discard() {
        if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
      },
    };
  },
};
