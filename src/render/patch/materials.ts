import damask from "@assets/textures/damask.webp";
import felt from "@assets/textures/felt.webp";
import leather from "@assets/textures/leather.webp";
import plainWeave from "@assets/textures/plain-weave.webp";
import twill from "@assets/textures/twill.webp";
import type { SkImage } from "@shopify/react-native-skia";

import type { Material } from "@/model/patch";
import { loadBundledImage } from "@/render/decode";

import { CLOTH_SHADER, LEATHER_SHADER, PVC_SHADER, WOVEN_SHADER } from "./sheetShaders";

interface Sheet {
  shader: string;
  tile: BundledAsset;
  /** The real width of the tile. */
  tileIn: number;
  grain: number;
  /** For a grain that is all fine weave, which shows only where there are pixels enough for it. */
  yarnsPerIn?: number;
  /** How far a step in the surface is rounded over, where it is molded. */
  bevelIn: number;
  /** How far a step's shadow reaches, and how soft it is. */
  shadowIn: number;
  thicknessIn: number;
  /** A logo is reduced to a few colors of thread or rubber. */
  solidColors: boolean;
  /** The art is needlework that stands on the sheet. */
  sewn: boolean;
}

const FLAT = { bevelIn: 0, shadowIn: 0.02, solidColors: false, sewn: false };
const SOLID = { ...FLAT, solidColors: true };
const SEWN = { ...SOLID, shader: CLOTH_SHADER, sewn: true };

export const SHEETS: Record<Material, Sheet> = {
  embroidered: { ...SEWN, tile: twill, tileIn: 0.8, grain: 0.75, thicknessIn: 0.06 },
  woven: {
    ...SOLID,
    shader: WOVEN_SHADER,
    tile: damask,
    tileIn: 0.64,
    grain: 0.7,
    yarnsPerIn: 100,
    thicknessIn: 0.035,
  },
  leather: { ...FLAT, shader: LEATHER_SHADER, tile: leather, tileIn: 1.7, grain: 1, thicknessIn: 0.06 },
  pvc: {
    ...SOLID,
    shader: PVC_SHADER,
    tile: felt,
    tileIn: 0.9,
    grain: 0.07,
    bevelIn: 0.007,
    thicknessIn: 0.1,
  },
  chenille: { ...SEWN, tile: felt, tileIn: 1.5, grain: 0.45, shadowIn: 0.03, thicknessIn: 0.09 },
  printed: {
    ...FLAT,
    shader: CLOTH_SHADER,
    tile: plainWeave,
    tileIn: 0.7,
    grain: 0.33,
    yarnsPerIn: 91,
    thicknessIn: 0.03,
  },
};

const tiles = new Map<BundledAsset, SkImage>();

/** The material's grain, which is kept once it has loaded. */
export async function loadTile(material: Material): Promise<SkImage> {
  const { tile } = SHEETS[material];
  if (!tiles.has(tile)) {
    const image = await loadBundledImage(tile);
    if (tiles.has(tile)) image.dispose();
    else tiles.set(tile, image);
  }
  return tiles.get(tile)!;
}
