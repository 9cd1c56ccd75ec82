import { download } from "./browserDownload";
import type { OutgoingFile, Share } from "./share.types";

const hasShareSheet = "canShare" in navigator && matchMedia("(pointer: coarse)").matches;

async function send(outgoing: OutgoingFile[], text?: string): Promise<void> {
  const files = outgoing.map(
    ({ name, bytes, mimeType }) => new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType }),
  );
  if (hasShareSheet && navigator.canShare({ files })) {
    try {
      return await navigator.share({ files, text });
    } catch (error) {
      // Browsers refuse some kinds of file, and any share that comes too long after the tap. Those are downloaded.
      if ((error as DOMException).name === "AbortError") return;
    }
  }
  files.forEach(download);
}

export const share: Share = {
  verb: hasShareSheet ? "Share" : "Download",
  file: (file) => send([file]),
  files: send,
};
