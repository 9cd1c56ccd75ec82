import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import { HAT_PARTS, type Colorway, type Fabric } from "@/model/hat";

import { BRIGHTEST, TILES } from "./tiles";

// Colors are squared on the way in and rooted on the way out, which is near enough to linear light.
const SOURCE = `
uniform shader parts;
uniform shader shadow;
${Object.keys(TILES)
  .map((name) => `uniform shader ${name};`)
  .join("\n")}
// Each is a color and a pattern: 1 for heather, -1 for camo.
${HAT_PARTS.map((part) => `uniform float4 ${part};`).join("\n")}
uniform float sizePx;

float hash(float2 cell) {
  float3 p = fract(cell.xyx * 0.1031);
  p += dot(p, p.yzx + 33.33);
  return fract((p.x + p.y) * p.z) - 0.5;
}

float yarn(float2 p) {
  float row = floor(p.y);
  float x = p.x + 7.0 * hash(float2(row, 3.0));
  return mix(hash(float2(floor(x), row)), hash(float2(floor(x) + 1.0, row)), fract(x));
}

// Flecks that run at one of twelve fixed angles, so that neighboring pixels agree on where each fleck lies.
float flecks(float2 p, float turn) {
  float2 along = float2(cos(turn * 0.2618), sin(turn * 0.2618));
  float2 q = float2(dot(p, along), p.y * along.x - p.x * along.y) + 2000.0;
  return yarn(q * float2(0.24, 1.0)) + 0.32 * yarn(q * float2(0.07, 0.55));
}

float heather(float2 p) {
  float slope = 2.0 * grain.eval(p).r - 1.0;
  float turn = atan(slope, 1.0 - abs(slope)) / 0.2618;
  float2 q = p * min(1.0, 1300.0 / sizePx);
  float blend = smoothstep(0.4, 0.6, fract(turn));
  float weft = mix(flecks(q, floor(turn)), flecks(q, floor(turn) + 1.0), blend);
  // Several fibers share a pixel of a small picture, and even each other out.
  return (0.8 * weft + 0.5 * hash(floor(p) + 77.0)) * min(1.0, 0.3 + sizePx / 2000.0);
}

float3 camoInk(float3 ground, float ink) {
  float3 mid = mix(ground, float3(dot(ground, float3(0.33))) * float3(1.3, 0.9, 0.62), 0.55 * saturate(12.0 * (ground.g - ground.b) / (ground.g + 0.2)));
  float3 color = mix(ground * 0.16, mid * 0.48, saturate(ink));
  color = mix(color, ground, saturate(ink - 1.0));
  return mix(color, min(mix(ground, mid, 0.6) * 1.9 + 0.02, 0.9), saturate(ink - 2.0));
}

half4 main(float2 p) {
  float4 mask = parts.eval(p);
  float shade = shadow.eval(p).r;
  if (mask.a == 0.0) return half4(0.0, 0.0, 0.0, shade);

  float3 share = mask.rgb / mask.a;
  float trimShare = min(share.r, min(share.g, share.b));
  share -= trimShare;
  float4 fabric = max(0.0, 1.0 - trimShare - share.r - share.g - share.b) * front
    + share.r * back + share.g * bill + share.b * thread + trimShare * trim;
  float3 dye = fabric.rgb * fabric.rgb;
  if (fabric.a > 0.02) {
    float3 flecked = fabric.rgb + fabric.a * heather(p) * (0.06 + 0.62 * fabric.rgb * (1.0 - fabric.rgb));
    dye = flecked * flecked;
  } else if (fabric.a < -0.02) {
    dye = mix(dye, camoInk(dye, 3.0 * camo.eval(p).r), -fabric.a);
  }
  // No cloth is as dark as ink or as bright as the backdrop.
  dye = clamp(dye - 0.004, 0.004, 0.92);

  float light = dyed.eval(p).r;
  // The grain of single fibers, which compression smooths out of the baked picture.
  float nap = 1.0 + hash(floor(p)) * min(0.13, sizePx / 12000.0);
  light *= light * nap * ${BRIGHTEST};
  float sheen = undyed.eval(p).r;
  sheen *= sheen;
  // Black has only its sheen to show its form, and is photographed with more light.
  sheen += min(sheen, 0.03) * 0.55 * saturate(1.0 - 14.0 * max(dye.r, max(dye.g, dye.b)));
  // Pale cloth passes light around its own folds, which opens its shadows and holds its highlights.
  float3 color = dye * light / (1.0 - 0.36 * dye * (1.0 - light)) + sheen * nap * nap;
  color -= 0.62 * max(color - 0.76, 0.0);
  return half4(sqrt(saturate(color)) * mask.a, mask.a + shade * (1.0 - mask.a));
}`;

const PATTERN_CODES: Record<Fabric["pattern"], number> = { solid: 0, heather: 1, camo: -1 };

let effect: SkRuntimeEffect | null = null;

/** The baked images of a view, which hold no color. */
export interface BakedView {
  tones: SkImage;
  parts: SkImage;
  shadow: SkImage;
}

/** Draws a view in a colorway's fabrics over the square from the origin to `sizePx`. */
export function drawTinted(
  canvas: SkCanvas,
  view: BakedView,
  fabrics: Colorway["parts"],
  sizePx: number,
): void {
  effect ??= Skia.RuntimeEffect.Make(SOURCE);
  if (!effect) throw new Error("The hat's shader did not compile.");

  const stretch = (image: SkImage, { left, top, side }: typeof TILES.dyed): SkShader => {
    const scale = sizePx / (image.width() * side);
    const matrix = Skia.Matrix()
      .translate((-left * sizePx) / side, (-top * sizePx) / side)
      .scale(scale, scale);
    const mipmaps = scale < 0.7 ? MipmapMode.Linear : MipmapMode.None;
    return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmaps, matrix);
  };
  const inputs = [
    ...[view.parts, view.shadow].map((image) => stretch(image, { left: 0, top: 0, side: 1 })),
    ...Object.values(TILES).map((tile) => stretch(view.tones, tile)),
  ];
  const uniforms = HAT_PARTS.flatMap((part) => [
    ...Skia.Color(fabrics[part].hex).slice(0, 3),
    PATTERN_CODES[fabrics[part].pattern],
  ]);
  const shader = effect.makeShaderWithChildren([...uniforms, sizePx], inputs);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(Skia.XYWHRect(0, 0, sizePx, sizePx), paint);
  for (const used of [paint, shader, ...inputs]) used.dispose();
}
