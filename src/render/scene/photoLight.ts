import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  TileMode,
} from "@shopify/react-native-skia";

import type { PhotoFit } from "@/model/mockup";
import { LIGHT_STOPS, lightOver, TONE_GRID, type Tones } from "@/model/photoShading";
import type { Box } from "@/model/seat";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { drawWhole } from "./draw";

const LIGHT_PX = 128;

const rgba = (side: number): Parameters<typeof Skia.Image.MakeImage>[0] => ({
  width: side,
  height: side,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

export function tonesOf(photo: SkImage): Tones {
  const whole = Skia.XYWHRect(0, 0, TONE_GRID, TONE_GRID);
  const pixels = scoped((keep) =>
    keep(paintImageOnCpu(TONE_GRID, TONE_GRID, (canvas) => drawWhole(canvas, photo, whole))).readPixels(
      0,
      0,
      rgba(TONE_GRID),
    ),
  )!;
  return Array.from({ length: TONE_GRID ** 2 }, (_, cell) => [
    pixels[cell * 4]! / 255,
    pixels[cell * 4 + 1]! / 255,
    pixels[cell * 4 + 2]! / 255,
  ]);
}

/**
 * Light for a patch that covers `under`, given as fractions of the photo. The image covers the whole photo, with the
 * light at the patch's edges carried outward for a drag to use. The caller disposes of it.
 */
export function photoLight(tones: Tones, fit: PhotoFit, under: Box, widthIn: number): SkImage {
  const stops = lightOver(tones, fit, under, widthIn).flatMap((light) => [...light, 1]);
  const pixels = Uint8Array.from(stops, (share) => Math.round(255 * share));
  return scoped((keep) => {
    const lattice = keep(
      Skia.Image.MakeImage(rgba(LIGHT_STOPS), keep(Skia.Data.fromBytes(pixels)), LIGHT_STOPS * 4)!,
    );
    const paint = keep(Skia.Paint());
    paint.setShader(
      keep(lattice.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)),
    );
    return paintImageOnCpu(LIGHT_PX, LIGHT_PX, (canvas) => {
      canvas.scale(LIGHT_PX, LIGHT_PX);
      canvas.translate(under.x, under.y);
      canvas.scale(under.width / (LIGHT_STOPS - 1), under.height / (LIGHT_STOPS - 1));
      canvas.translate(-0.5, -0.5);
      canvas.drawPaint(paint);
    });
  });
}
