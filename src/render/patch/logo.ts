import {
  BlendMode,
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
import { recent } from "@/render/recent";
import { scoped, type Keep } from "@/render/scope";
import { MAX_PAINT_PX, paintImageOnCpu } from "@/render/surface";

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

function drawSmooth(
  canvas: SkCanvas,
  image: SkImage,
  from: SkRect,
  to: SkRect,
  filter: SkColorFilter | null,
): void {
  const paint = Skia.Paint();
  paint.setColorFilter(filter);
  canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.Linear, paint);
  paint.dispose();
}

/** The visible part, premultiplied so that the color of clear pixels never bleeds into an edge. */
function visiblePart({ layer: { fileUri, visible }, bytes }: Logo): SkImage {
  return decoded(JSON.stringify([fileUri, visible]), () =>
    scoped((keep) => {
      const shrink = Math.min(1, MAX_PAINT_PX / Math.max(visible.width, visible.height));
      const [width, height] = [Math.ceil(visible.width * shrink), Math.ceil(visible.height * shrink)];
      return paintImageOnCpu(width, height, (canvas) =>
        drawSmooth(canvas, keep(decodeImage(bytes)), visible, { x: 0, y: 0, width, height }, null),
      );
    }),
  );
}

/** The single color of a colorized or one-color logo, and null when it keeps its own. */
export const logoTint = ({ mode, tint }: LogoLayer): string | null =>
  mode === "original" ? null : (tint ?? "#000000");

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
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  scoped((keep) => drawSmooth(canvas, image, whole, box, modeFilter(keep, logo.layer)));
}
