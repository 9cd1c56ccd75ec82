import { getDocumentAsync } from "expo-document-picker";

import type { BackupFiles, LargeFile } from "./backupFiles.types";
import { download } from "./browserDownload";
import { newId } from "./ids";

function largeFile(blob: Blob): LargeFile {
  return {
    sizeBytes: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Chromium may allow as little as 500 MB of blobs. A backup under this size needs no room on the disk. */
const IN_MEMORY_BYTES = 100e6;

async function inMemory(bytes: Uint8Array<ArrayBuffer>): Promise<Blob> {
  const blob = new Blob([bytes]);
  // A read waits until the browser has taken the bytes over, and fails if it has no room for them.
  await blob.slice(0, 1).arrayBuffer();
  return blob;
}

/** The blob outlives its entry in the cache, so nothing is left there to purge. */
async function onDisk(bytes: Uint8Array<ArrayBuffer>): Promise<Blob> {
  const [cache, key] = [await caches.open("outgoing"), newId()];
  try {
    await cache.put(key, new Response(bytes));
    return await (await cache.match(key))!.blob();
  } finally {
    await cache.delete(key);
  }
}

export const backupFiles: BackupFiles = {
  create(name) {
    const pieces: Blob[] = [];
    let sizeBytes = 0;
    return {
      async append(bytes) {
        sizeBytes += bytes.length;
        const keep = sizeBytes > IN_MEMORY_BYTES ? onDisk : inMemory;
        pieces.push(await keep(bytes as Uint8Array<ArrayBuffer>));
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
