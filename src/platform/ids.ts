import { randomUUID } from "expo-crypto";

/** The model has no clock and no randomness: its callers pass these in. */
export const newId = (): string => randomUUID();
export const nowIso = (): string => new Date().toISOString();
