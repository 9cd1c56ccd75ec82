import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { claimImageName, imagesInUse, matchesImageName, MissingImageError } from "./imageNames";
import type { Images } from "./images.types";
import { createQueue } from "./queue";
import { storeNames } from "./storeFiles";
import { writeFile } from "./writeFile";

const folder = (): Directory => new Directory(Paths.document, storeNames().used.images);
const fileNamed = (name: string): File => new File(folder(), name);

const inTurn = createQueue();

/** Files are written in place, so the bytes go under another name first and are renamed once whole. */
async function writeWhole(name: string, bytes: Uint8Array): Promise<void> {
  const stored = fileNamed(name);
  if (stored.exists && (await matchesImageName(await stored.bytes(), name))) return;

  const partName = `${name}.part`;
  imagesInUse.add(partName);
  folder().create({ idempotent: true, intermediates: true });
  try {
    await writeFile(fileNamed(partName), bytes);
    await fileNamed(partName).move(stored, { overwrite: true });
  } finally {
    await images.remove(partName);
  }
}

export const images: Images = {
  async put(bytes, extension) {
    const name = await claimImageName(bytes, extension);
    await inTurn(() => writeWhole(name, bytes));
    return name;
  },
  async read(name) {
    const file = fileNamed(name);
    if (!file.exists) throw new MissingImageError();
    return file.bytes();
  },
  uri: async (name) => fileNamed(name).uri,
  // Directory.list() holds the thread while it builds a native object for each of thousands of images.
  list: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
