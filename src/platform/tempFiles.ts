import type { TempFiles } from "./tempFiles.types";
import { leftovers, newTempFile } from "./tempFolders";

export const tempFiles: TempFiles = {
  async write(name, bytes) {
    const file = newTempFile(name);
    await file.write(bytes);
    return file.uri;
  },
  async purge() {
    for (const entry of leftovers()) entry.delete();
  },
};
