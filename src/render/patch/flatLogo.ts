import type { SkImage } from "@shopify/react-native-skia";

import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";
import { MAX_PAINT_PX, paintImage } from "@/render/surface";

import { type ArtLayer } from "./art";
import { drawLogo, logoShapeKey, logoTint, type Logo } from "./logo";
import { MAX_COLORS, paletteOf } from "./palette";
import { imageShader, shaderPaint } from "./shaders";

const SOLID_SHADER = `
uniform float3 palette[${MAX_COLORS}];
uniform shader logo;

half4 main(float2 p) {
  half4 seen = logo.eval(p);
  float3 color = seen.rgb / max(seen.a, 0.004);
  float3 nearest = palette[0];
  for (int index = 1; index < ${MAX_COLORS}; index++) {
    if (distance(palette[index], color) < distance(nearest, color)) nearest = palette[index];
  }
  return half4(nearest, 1.0) * smoothstep(0.42, 0.52, seen.a);
}`;

const flats = recent<SkImage>(6, (image) => image.dispose());

/**
 * The logo at twice the size it is drawn, so that the hard edges left by a threshold, or by `solid`
 * colors, come out smooth. It is cached, and is to be used before the next `await`.
 */
export function flatLogo(layer: ArtLayer & { logo: Logo }, pxPerIn: number, solid: boolean): SkImage {
  const { box } = layer;
  const density = Math.min(2 * pxPerIn, (MAX_PAINT_PX - 1) / Math.max(box.width, box.height));
  const [width, height] = [Math.ceil(box.width * density), Math.ceil(box.height * density)];
  return flats(
    [width, height, solid, logoTint(layer.logo.layer), logoShapeKey(layer.logo.layer)].join(),
    () => {
      const smooth = paintImage(width, height, (canvas) =>
        drawLogo(canvas, layer.logo, { x: 0, y: 0, width, height }),
      );
      if (!solid) return smooth;
      const colors = paletteOf(layer);
      const palette = Array.from({ length: MAX_COLORS }, (_, index) => colors[index] ?? colors[0]!).flat();
      return scoped((keep) => {
        const paint = shaderPaint(keep, SOLID_SHADER, palette, [imageShader(keep, keep(smooth))]);
        return paintImage(width, height, (canvas) => canvas.drawPaint(paint));
      });
    },
  );
}
