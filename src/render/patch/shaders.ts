import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkMatrix,
  type SkPaint,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import type { Keep } from "@/render/scope";

const effects = new Map<string, SkRuntimeEffect>();

/** A paint that runs a shader, compiled the first time. Uniforms and children come in the order declared. */
export function shaderPaint(keep: Keep, source: string, uniforms: number[], children: SkShader[]): SkPaint {
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error("A patch material could not be prepared for this device's graphics.");
  effects.set(source, effect);
  const paint = keep(Skia.Paint());
  paint.setShader(keep(effect.makeShaderWithChildren(uniforms, children)));
  return paint;
}

export const imageShader = (keep: Keep, image: SkImage, matrix?: SkMatrix): SkShader =>
  keep(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix));
