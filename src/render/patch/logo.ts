import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkColorFilter,
  type SkImage,
  type SkRect,
} from "@shopify/react-native-skia";

import type { LogoLayer } from "@/model/patch";
import { LUMA } from "@/model/pixels";
import { images } from "@/platform/images";
import { decodeImage } from "@/render/decode";
import { imageOf, rasterCopy, shrink } from "@/render/logo/raster";
import { recent } from "@/render/recent";
import { scoped, type Keep } from "@/render/scope";
import { MAX_PAINT_PX } from "@/render/surface";

/** A logo layer with its file's bytes. It holds nothing to dispose of. */
export interface Logo {
  layer: LogoLayer;
  bytes: Uint8Array;
}

/** One-color art goes from clear to solid over a sixteenth of the brightness range, which keeps its edges smooth. */
const THRESHOLD_SLOPE = 16;

const files = recent<{ bytes?: Uint8Array }>(4);
const decoded = recent<SkImage>(3, (image) => image.dispose());

export async function loadLogo(layer: LogoLayer): Promise<Logo> {
  const file = files(layer.fileUri, () => ({}));
  file.bytes ??= await images.read(layer.fileUri);
  return { layer, bytes: file.bytes };
}

/**
 * The visible part, no larger than can be painted, and premultiplied so that the color of clear pixels never
 * bleeds into an edge. It is cached, and is to be used before the next `await`.
 */
export const visiblePart = ({ layer: { fileUri, visible }, bytes }: Logo): SkImage =>
  decoded(JSON.stringify([fileUri, visible]), () =>
    scoped((keep) => {
      const file = keep(decodeImage(bytes));
      if (Math.max(visible.width, visible.height) > MAX_PAINT_PX)
        return rasterCopy(keep(shrink(keep(rasterCopy(file)), visible, MAX_PAINT_PX)));
      const { x, y, width, height } = visible;
      const wanted = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
      const data = file.readPixels(x, y, wanted) as Uint8Array | null;
      if (!data) throw new Error("The logo's pixels could not be read.");
      return imageOf({ width, height, data }, AlphaType.Premul);
    }),
  );

/** The single color of a colorized or one-color logo, and null when it keeps its own. */
export const logoTint = ({ mode, tint }: LogoLayer): string | null =>
  mode === "original" ? null : (tint ?? "#000000");

/** Names all that decides which pixels of a logo are drawn and how they group, whatever its tint. */
export const logoShapeKey = ({ fileUri, visible, mode, threshold, invert }: LogoLayer): string =>
  JSON.stringify([fileUri, visible, mode, mode === "oneColor" && [threshold, invert]]);

function modeFilter(keep: Keep, layer: LogoLayer): SkColorFilter | null {
  const tint = logoTint(layer);
  if (tint === null) return null;
  const colorize = keep(Skia.ColorFilter.MakeBlend(Skia.Color(tint), BlendMode.SrcIn));
  if (layer.mode === "colorize") return colorize;
  // Pixels that take the tint turn white and the rest black; luma then moves that into alpha.
  const slope = layer.invert ? THRESHOLD_SLOPE : -THRESHOLD_SLOPE;
  const row = [...LUMA.map((weight) => weight * slope), 0, 0.5 - layer.threshold * slope];
  const split = keep(Skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]));
  const mask = keep(Skia.ColorFilter.MakeCompose(keep(Skia.ColorFilter.MakeLumaColorFilter()), split));
  return keep(Skia.ColorFilter.MakeCompose(colorize, mask));
}

/** Fills `box` with the logo's visible part: in its own colors, colorized, or as one color by brightness. */
export function drawLogo(canvas: SkCanvas, logo: Logo, box: SkRect): void {
  const image = visiblePart(logo);
  scoped((keep) => {
    const paint = keep(Skia.Paint());
    paint.setColorFilter(modeFilter(keep, logo.layer));
    // Skia turns mipmaps off for a source rectangle, and fine lines would break up, so the canvas does the scaling.
    canvas.save();
    canvas.translate(box.x, box.y);
    canvas.scale(box.width / image.width(), box.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
    canvas.restore();
  });
}
