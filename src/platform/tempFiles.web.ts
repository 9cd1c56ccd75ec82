import type { TempFiles } from "./tempFiles.types";

const urls: string[] = [];

export const tempFiles: TempFiles = {
  async write(name, bytes) {
    const url = URL.createObjectURL(new File([bytes as Uint8Array<ArrayBuffer>], name));
    urls.push(url);
    return url;
  },
  async purge() {
    for (const url of urls.splice(0)) URL.revokeObjectURL(url);
  },
};
