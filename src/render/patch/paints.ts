import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from "@shopify/react-native-skia";

import type { Keep } from "@/render/scope";

/** Red, green and blue from 0 to 1. */
export type Rgb = [number, number, number];

export const rgbOf = (hex: string): Rgb => Array.from(Skia.Color(hex).slice(0, 3)) as Rgb;

export const dimmed = ([red, green, blue]: Rgb, factor: number): Rgb => [
  red * factor,
  green * factor,
  blue * factor,
];

export function fillPaint(keep: Keep, color: Rgb, alpha = 1): SkPaint {
  const paint = keep(Skia.Paint());
  paint.setColor(Float32Array.of(...color, alpha));
  return paint;
}

export function strokePaint(keep: Keep, color: Rgb, width: number, alpha = 1): SkPaint {
  const paint = fillPaint(keep, color, alpha);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}
