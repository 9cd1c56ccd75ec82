import { getDocumentAsync } from "expo-document-picker";

import type { BackupFiles, LargeFile } from "./backupFiles.types";
import { download } from "./browserDownload";

function largeFile(blob: Blob): LargeFile {
  return {
    sizeBytes: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export const backupFiles: BackupFiles = {
  create(name) {
    // The browser keeps a Blob outside the page, and on disk when it is short of memory.
    const pieces: Blob[] = [];
    return {
      async append(bytes) {
        const piece = new Blob([bytes as Uint8Array<ArrayBuffer>]);
        // A read waits until the browser has taken the bytes over, and fails if it has no room for them.
        await piece.slice(0, 1).arrayBuffer();
        pieces.push(piece);
      },
      contents: () => largeFile(new Blob(pieces)),
      // Browsers' share sheets refuse zip files.
      async share() {
        download(new File(pieces.splice(0), name, { type: "application/zip" }));
        return "saved";
      },
      discard() {
        pieces.length = 0;
      },
    };
  },
  async pick() {
    const { file, uri } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
    if (!file || !uri) return null;
    URL.revokeObjectURL(uri);
    return largeFile(file);
  },
};
