import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkPaint,
  type SkShader,
} from "@shopify/react-native-skia";

import { clamp } from "@/model/clamp";
import type { Keep } from "@/render/scope";

import { SHEETS } from "./materials";
import { rgbOf } from "./paints";
import { imageShader, shaderPaint } from "./shaders";
import { sheetMaps, type Bake, type SheetMap } from "./sheetMaps";

/** The patch's sheet with its flat art, lit, as a paint in inches of the finished patch. */
export function sheetPaint(bake: Bake, tile: SkImage): SkPaint {
  const { patch, pxPerIn, trim, keep } = bake;
  const { shader, tileIn, grain, yarnsPerIn, shadowIn } = SHEETS[patch.material];
  const maps = sheetMaps(bake);
  const grainShader = tile.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.Linear,
    keep(Skia.Matrix()).scale(tileIn / tile.width(), tileIn / tile.width()),
  );
  // Averaging into fewer pixels flattens the grain, and a camera's sharpening brings some of it back.
  const sharpening = clamp(Math.sqrt(300 / pxPerIn), 1, 1.7);
  // A weave with under two pixels to a yarn would beat against them as a plaid.
  const gain = grain * sharpening * (yarnsPerIn ? clamp(pxPerIn / yarnsPerIn - 1, 0.2, 1) : 1);
  const scorches = rgbOf(patch.engraveColor)[1] < rgbOf(patch.fillColor)[1];
  return shaderPaint(
    keep,
    shader,
    [pxPerIn, gain, shadowIn, Number(scorches), Number(!trim)],
    [...[maps.albedo, maps.fine, maps.soft].map((map) => mapShader(keep, map)), keep(grainShader)],
  );
}

function mapShader(keep: Keep, { image, pxPerIn }: SheetMap): SkShader {
  const toInches = keep(Skia.Matrix())
    .scale(1 / pxPerIn, 1 / pxPerIn)
    .translate(-image.width() / 2, -image.height() / 2);
  return imageShader(keep, image, toInches);
}
