import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import type { CutoutPlan } from "@/model/cutout";
import { paintImage } from "@/render/surface";

import { imageOf } from "./raster";

// A pixel on an edge is a mix of the background and the ink beside it. The shader looks around for that ink, works
// out the share of each, and keeps only the ink: so no rim of the old background is left to show on a dark patch.
const MATTE = `
uniform shader picture;
uniform shader key;
uniform shader zones;
uniform float2 toPlan;
uniform float tolerance;
uniform float reach;

float away(float3 difference) { return length(difference) * 0.57735; }

float3 over(float4 color, float3 ground) { return color.rgb + ground * (1.0 - color.a); }

half4 main(float2 at) {
  float4 original = picture.eval(at);
  float2 zone = zones.eval(at * toPlan).rg;
  if (zone.g > 0.5) return half4(0);
  if (zone.r < 0.5) return half4(original);

  float3 ground = key.eval(at * toPlan).rgb;
  float3 own = over(original, ground) - ground;
  float3 ink = own;
  float nearest = away(own);
  for (int ring = 1; ring <= 3; ring++) {
    for (int spoke = 0; spoke < 8; spoke++) {
      float angle = float(spoke) * 0.7854;
      float2 offset = floor(float2(cos(angle), sin(angle)) * reach * float(ring) / 3.0 + 0.5);
      float3 there = key.eval((at + offset) * toPlan).rgb;
      float3 other = over(picture.eval(at + offset), there) - there;
      if (away(other) > away(ink)) ink = other;
      nearest = min(nearest, away(other));
    }
  }
  if (nearest > tolerance) return half4(original);
  if (away(ink) <= tolerance || away(own) <= tolerance * 0.75) return half4(0);

  float share = dot(own, ink) / dot(ink, ink);
  // A color that no mix of the two explains is an ink of its own, such as yellow beside black.
  float distinct = smoothstep(0.14, 0.26, away(own - ink * share));
  float alpha = clamp((share - 0.12) / 0.76, 0.0, 1.0);
  float3 color = ground + mix(ink, own, max(distinct, smoothstep(0.85, 1.0, share)));
  alpha = max(alpha, distinct) * smoothstep(tolerance, tolerance * 1.25, away(ink));
  return half4(half3(color), 1) * half(min(alpha, original.a));
}`;

let effect: SkRuntimeEffect | null = null;

/** Takes the background out of a picture of at most 2048 px. The caller disposes of the result. */
export function applyMatte(picture: SkImage, plan: CutoutPlan): SkImage {
  effect ??= Skia.RuntimeEffect.Make(MATTE);
  if (!effect) throw new Error("The background remover could not start on this device.");
  const [width, height] = [picture.width(), picture.height()];
  const planImages = [imageOf(plan.key), imageOf(plan.zones)];
  const inputs = [picture, ...planImages].map((image): SkShader =>
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
  );
  // Edges in a large picture, and above all in a photo, are soft over more pixels.
  const reach = Math.max(3, Math.max(width, height) / 240);
  const uniforms = [plan.key.width / width, plan.key.height / height, (plan.tolerance + 0.5) / 255, reach];
  const shader = effect.makeShaderWithChildren(uniforms, inputs);
  const paint = Skia.Paint();
  paint.setShader(shader);
  try {
    return paintImage(width, height, (canvas) => canvas.drawPaint(paint));
  } finally {
    for (const held of [paint, shader, ...inputs, ...planImages]) held.dispose();
  }
}
