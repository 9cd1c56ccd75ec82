import type { File } from "expo-file-system";

/** On Android a write that runs out of room part way resolves all the same, and leaves the file cut short. */
export async function writeFile(file: File, bytes: Uint8Array): Promise<void> {
  await file.write(bytes);
  if (file.size !== bytes.length) throw new Error("There is no space left on this device.");
}
