import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { newId } from "./ids";

const OWN_FOLDER = "outgoing";

/** This app's folder, those of the Expo modules that it uses, and view-shot's captures on Android. */
const IN_CACHE = new RegExp(
  `^(${OWN_FOLDER}|DocumentPicker|ImagePicker|ImageManipulator|ReactNative-snapshot-image.*)$`,
);
/** Where iOS first copies a picked file, a whole backup included, and where view-shot captures to. */
const IN_IOS_TMP = /-Inbox$|^ReactNative$/;

const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

/** Every copy of a user's file that the app and its libraries leave on the phone. */
export function leftovers(): (File | Directory)[] {
  const iosTmp = Platform.OS === "ios" ? entriesOf(new Directory(Paths.document.parentDirectory, "tmp")) : [];
  return [
    ...entriesOf(Paths.cache).filter(({ name }) => IN_CACHE.test(name)),
    // These folders are emptied and kept, since their owners make them only once.
    ...iosTmp.flatMap((entry) =>
      entry instanceof Directory && IN_IOS_TMP.test(entry.name) ? entry.list() : [],
    ),
  ];
}

/** Each file has a folder to itself, so one that another app is still reading is never overwritten. */
export function newTempFile(name: string): File {
  const folder = new Directory(Paths.cache, OWN_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}
