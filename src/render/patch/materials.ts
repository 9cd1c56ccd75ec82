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
  /** How rounded a step in the surface is. */
  bevelIn: number;
  thicknessIn: number;
}

export const SHEETS: Record<Material, Sheet> = {
  embroidered: {
    shader: CLOTH_SHADER,
    tile: twill,
    tileIn: 0.8,
    grain: 0.75,
    bevelIn: 0.005,
    thicknessIn: 0.06,
  },
  woven: { shader: WOVEN_SHADER, tile: damask, tileIn: 0.64, grain: 0.7, bevelIn: 0.004, thicknessIn: 0.035 },
  leather: {
    shader: LEATHER_SHADER,
    tile: leather,
    tileIn: 1.7,
    grain: 1,
    bevelIn: 0.003,
    thicknessIn: 0.06,
  },
  pvc: { shader: PVC_SHADER, tile: felt, tileIn: 0.9, grain: 0.07, bevelIn: 0.0075, thicknessIn: 0.1 },
  chenille: { shader: CLOTH_SHADER, tile: felt, tileIn: 1.9, grain: 0.55, bevelIn: 0.008, thicknessIn: 0.09 },
  printed: {
    shader: CLOTH_SHADER,
    tile: plainWeave,
    tileIn: 0.7,
    grain: 0.33,
    bevelIn: 0.004,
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
