import type { Font as Face } from "opentype.js";

import { findFont, type FontId, type FontInfo } from "@/model/fonts";
import { assets } from "@/platform/assets";
import { pause } from "@/render/pause";

import { FONT_FILES } from "./fontFiles";

export interface Font {
  id: FontId;
  /** The font itself, then the ones that lend it the characters it lacks. */
  faces: [Face, ...Face[]];
}

// Roboto Slab has the widest alphabet: Latin with every accent, Greek and Cyrillic.
const LENDERS: Record<FontInfo["category"], FontId[]> = {
  Slab: ["roboto-slab"],
  Western: ["roboto-slab"],
  Varsity: ["roboto-slab"],
  Script: ["roboto-slab"],
  Display: ["roboto-slab"],
  Condensed: ["oswald", "roboto-slab"],
  Stencil: ["barlow", "roboto-slab"],
  Plain: ["barlow", "roboto-slab"],
};

const faces = new Map<FontId, Promise<Face>>();

async function readFace(id: FontId): Promise<Face> {
  try {
    const [{ parse }, bytes] = await Promise.all([import("./fontParser"), assets.read(FONT_FILES[id])]);
    await pause();
    return parse(new Uint8Array(bytes).buffer, { lowMemory: true });
  } catch (error) {
    faces.delete(id);
    throw error;
  }
}

function loadFace(id: FontId): Promise<Face> {
  if (!faces.has(id)) faces.set(id, readFace(id));
  return faces.get(id)!;
}

/** Each file is read the first time it is needed, and kept. */
export async function loadFont(fontId: string): Promise<Font> {
  const { id, category } = findFont(fontId);
  return { id, faces: await Promise.all([loadFace(id), ...LENDERS[category].map(loadFace)]) };
}
