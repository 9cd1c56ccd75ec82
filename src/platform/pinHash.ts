import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { getRandomBytes } from "expo-crypto";

/** As many as Hermes, which has no JIT, does in about half a second. Each hash records its own count. */
export const PIN_ROUNDS = 10_000;

export const newSalt = (): string => bytesToHex(getRandomBytes(16));

export async function hashPin(pin: string, salt: string, rounds: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds, dkLen: 32 }));
}
