import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export type ImageExtension = "png" | "jpg";

/** The images that this run of the app has stored or met in a record. The sweep leaves them alone. */
export const imagesInUse = new Set<string>();

async function hashOf(bytes: Uint8Array): Promise<string> {
  return bytesToHex(
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  );
}

/** Names an image that is about to be stored, and keeps the sweep off it until a record names it. */
export async function claimImageName(bytes: Uint8Array, extension: ImageExtension): Promise<string> {
  const name = `${await hashOf(bytes)}.${extension}`;
  imagesInUse.add(name);
  return name;
}

export async function matchesImageName(bytes: Uint8Array, name: string): Promise<boolean> {
  return name.startsWith(`${await hashOf(bytes)}.`);
}

export class MissingImageError extends Error {
  constructor() {
    super("An image is missing from this device. Import a backup, or add the image again.");
  }
}
