import { Directory, File, Paths } from "expo-file-system";

import { newId } from "./ids";

const OWN_FOLDER = "outgoing";

/** Where this app and the Expo modules that it uses leave users' files, inside the phone's cache. */
export const TEMP_FOLDERS = [OWN_FOLDER, "DocumentPicker", "ImagePicker", "ImageManipulator"];

/** Each file has a folder to itself, so one that another app is still reading is never overwritten. */
export function newTempFile(name: string): File {
  const folder = new Directory(Paths.cache, OWN_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}
