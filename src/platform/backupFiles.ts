import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, type FileHandle } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { BackupFiles, LargeFile } from "./backupFiles.types";
import { newTempFile } from "./tempFolders";

async function withHandle<T>(
  file: File,
  mode: FileMode,
  task: (handle: FileHandle) => Promise<T>,
): Promise<T> {
  const handle = file.open(mode);
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}

function largeFile(file: File): LargeFile {
  return {
    sizeBytes: file.size,
    read: (offset, length) =>
      withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
  };
}

export const backupFiles: BackupFiles = {
  create(name) {
    const file = newTempFile(name);
    file.create();
    return {
      append: (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      contents: () => largeFile(file),
      async share() {
        await shareAsync(file.uri, {
          mimeType: "application/zip",
          UTI: "public.zip-archive",
          dialogTitle: name,
        });
        return "unknown";
      },
      discard() {
        if (file.exists) file.delete();
      },
    };
  },
  async pick() {
    // Any type, because mail and chat apps hand a zip back under all sorts. The bytes decide.
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    return picked ? largeFile(new File(picked.uri)) : null;
  },
};
