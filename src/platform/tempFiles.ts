import { Directory, Paths } from "expo-file-system";

import type { TempFiles } from "./tempFiles.types";
import { newTempFile, TEMP_FOLDERS } from "./tempFolders";

export const tempFiles: TempFiles = {
  async write(name, bytes) {
    const file = newTempFile(name);
    await file.write(bytes);
    return file.uri;
  },
  async purge() {
    for (const name of TEMP_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
