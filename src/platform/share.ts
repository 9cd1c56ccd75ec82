import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import NativeShare from "react-native-share";

import type { Share } from "./share.types";
import { tempFiles } from "./tempFiles";

export const share: Share = {
  verb: "Share",
  async file({ name, bytes, mimeType }) {
    // iOS goes by the name, and given a type it would send "proof.jpg" as "proof.jpg.jpeg".
    const type = Platform.select({ android: mimeType });
    await shareAsync(await tempFiles.write(name, bytes), { mimeType: type, dialogTitle: name });
  },
  // expo-sharing takes one file and no text.
  async files(files, message) {
    const urls = await Promise.all(files.map(({ name, bytes }) => tempFiles.write(name, bytes)));
    // iOS would send an empty message as an item of its own.
    await NativeShare.open({
      urls,
      message: message || undefined,
      type: files[0]?.mimeType,
      failOnCancel: false,
    });
  },
};
