import { Linking } from "react-native";

import { picker } from "@/platform/picker";
import { type ImageSource, PermissionDeniedError, type PickedImage } from "@/platform/picker.types";
import { keepDraft } from "@/store/editorDraft";
import { confirm } from "@/ui/dialogs";

/** Opens the picker. A denied permission is explained, with a way to the system's settings, and gives null. */
export async function pickImage(source: ImageSource): Promise<PickedImage | null> {
  // Android may end the app while another one is in front. A full disk must not keep the picker shut.
  await keepDraft().catch(() => {});
  try {
    return await picker.image(source);
  } catch (error) {
    if (!(error instanceof PermissionDeniedError)) throw error;
    const wanted = await confirm({
      title: source === "camera" ? "The camera is turned off" : "Photos are turned off",
      message: `${error.message} Allow it in your phone's settings, then try again. Your pictures stay on this device.`,
      confirmLabel: "Open settings",
      cancelLabel: "Not now",
    });
    if (wanted) await Linking.openSettings();
    return null;
  }
}
