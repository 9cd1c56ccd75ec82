import { browserDatabase, writeDurably } from "./browserDatabase";
import { claimImageName, MissingImageError } from "./imageNames";
import type { Images } from "./images.types";

/** An object URL pins its bytes in memory, so only the most recently asked for stay alive. */
const MAX_URLS = 400;
const urls = new Map<string, string>();

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await (await browserDatabase()).get("images", name);
  if (!bytes) throw new MissingImageError();
  return bytes;
}

function release(name: string): void {
  const url = urls.get(name);
  if (url) URL.revokeObjectURL(url);
  urls.delete(name);
}

async function createUrl(name: string): Promise<string> {
  const blob = new Blob([await read(name)], { type: name.endsWith(".png") ? "image/png" : "image/jpeg" });
  return urls.get(name) ?? URL.createObjectURL(blob);
}

export const images: Images = {
  async put(bytes, extension) {
    // IndexedDB clones the whole buffer behind a view, which may be all of Skia's heap.
    const own = bytes.slice();
    const name = await claimImageName(own, extension);
    await writeDurably(["images"], (transaction) => [transaction.objectStore("images").put(own, name)]);
    return name;
  },
  read,
  async uri(name) {
    const url = urls.get(name) ?? (await createUrl(name));
    urls.delete(name);
    urls.set(name, url);
    const [oldest] = urls.keys();
    if (oldest && urls.size > MAX_URLS) release(oldest);
    return url;
  },
  list: async () => (await browserDatabase()).getAllKeys("images"),
  async remove(name) {
    release(name);
    await writeDurably(["images"], (transaction) => [transaction.objectStore("images").delete(name)]);
  },
};
