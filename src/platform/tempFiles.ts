import type { TempFiles } from "./tempFiles.types";
import { leftovers, newTempFile } from "./tempFolders";
import { writeFile } from "./writeFile";

export const tempFiles: TempFiles = {
  async write(name, bytes) {
    const file = newTempFile(name);
    await writeFile(file, bytes);
    return file.uri;
  },
  async purge() {
    for (const entry of leftovers()) entry.delete();
  },
};
