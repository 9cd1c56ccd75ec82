import {
  BlendMode,
  FillType,
  FilterMode,
  MipmapMode,
  PointMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPath,
} from "@shopify/react-native-skia";

import { edgeIn } from "@/model/outline";
import { hasThreadBorder, isEngraved, usesBorderColor, type PatchDesign } from "@/model/patch";
import type { Keep } from "@/render/scope";
import { paintTexture } from "@/render/surface";

import { atLayer, drawLayer, type Art, type ArtLayer } from "./art";
import { borderWidthIn, insetRings, ringsPath, stitchInsetIn, stitchLines } from "./edges";
import { flatLogo } from "./flatLogo";
import { SHEETS } from "./materials";
import { dimmed, fillPaint, rgbOf, strokePaint, type Rgb } from "./paints";
import { imageShader, shaderPaint } from "./shaders";
import type { Trim } from "./trim";

/** One bake of a patch. */
export interface Bake {
  patch: PatchDesign;
  scale: number;
  pxPerIn: number;
  width: number;
  height: number;
  /** The art that is part of the sheet itself: burnt, woven, molded or printed. */
  art: Art;
  /** Null when the art is drawn alone, with no patch under it. */
  trim: Trim | null;
  keep: Keep;
}

const SOFT_BLUR_IN = 0.02;
const CUT_EDGE_IN = 0.017;

// The relief's colors: red is height, green is a burn, and blue is inside the edge.
const FACE: Rgb = [0.5, 0, 1];
const level = (height: number): Rgb => [height, 0, 1];
const BURNT = "#5cffff";
const INKED = "#8400ff";
const WOVEN_IN = "#9000ff";
const MOLDED = "#e600ff";
const MOLDED_OUTLINE = "#b300ff";
/** Puts a molded logo's lighter colors on higher levels. */
const MOLDED_LOGO = [0.1, 0.2, 0.05, 0, 0.66, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 1, 0];

/** Moves the origin to the patch's center, and makes the unit an inch of the finished patch. */
export function toInches(canvas: SkCanvas, { width, height, pxPerIn }: Bake): void {
  canvas.translate(width / 2, height / 2);
  canvas.scale(pxPerIn, pxPerIn);
}

function drawSheetArt(
  canvas: SkCanvas,
  bake: Bake,
  logo: SkImage | null,
  logoPaint: SkPaint,
  art: Art,
): void {
  canvas.save();
  canvas.scale(bake.scale, bake.scale);
  for (const layer of art) {
    atLayer(canvas, layer, () => {
      if (!logo || "text" in layer) return drawLayer(canvas, layer);
      const whole = { x: 0, y: 0, width: logo.width(), height: logo.height() };
      canvas.drawImageRectOptions(logo, whole, layer.box, FilterMode.Linear, MipmapMode.None, logoPaint);
    });
  }
  canvas.restore();
}

function drawHoles(canvas: SkCanvas, { holes }: Trim, paint: SkPaint): void {
  const points = holes.map(([x, y]) => ({ x, y }));
  if (points.length > 0) canvas.drawPoints(PointMode.Points, points, paint);
}

function drawAlbedo(canvas: SkCanvas, bake: Bake, edge: SkPath, logo: SkImage | null): void {
  const { patch, trim, keep } = bake;
  const fill = rgbOf(patch.fillColor);
  if (trim) canvas.drawColor(Skia.Color(patch.fillColor));
  drawSheetArt(canvas, bake, logo, fillPaint(keep, fill), bake.art);
  if (!trim) return;
  if (borderWidthIn(patch) > 0) {
    const color = usesBorderColor(patch) ? rgbOf(patch.borderColor) : fill;
    const isUnderThread = hasThreadBorder(patch);
    const width = 2 * borderWidthIn(patch) - (isUnderThread ? 0.01 : 0);
    canvas.drawPath(edge, strokePaint(keep, dimmed(color, isUnderThread ? 0.6 : 1), width));
  } else if (patch.material === "leather" && patch.borderStyle === "raw") {
    canvas.drawPath(
      edge,
      strokePaint(keep, [fill[0] * 0.36, fill[1] * 0.28, fill[2] * 0.26], 2 * CUT_EDGE_IN),
    );
  }
  drawHoles(
    canvas,
    trim,
    strokePaint(keep, dimmed(fill, 0.18), patch.material === "leather" ? 0.027 : 0.016, 0.85),
  );
}

function drawArtRelief(canvas: SkCanvas, bake: Bake, logo: SkImage | null): void {
  const { patch, keep } = bake;
  if (patch.material === "printed") return;
  const reliefOf = (color: string | null, isOutline = false): string => {
    if (patch.material === "pvc") return isOutline ? MOLDED_OUTLINE : MOLDED;
    if (patch.material === "woven") return WOVEN_IN;
    return color !== null && isEngraved(patch, color) ? BURNT : INKED;
  };
  const art = bake.art.map((layer): ArtLayer => {
    if ("logo" in layer) return layer;
    const { color, outline } = layer.text;
    const raisedOutline = outline && { ...outline, color: reliefOf(outline.color, true) };
    return { ...layer, text: { ...layer.text, color: reliefOf(color), outline: raisedOutline } };
  });
  const logoRelief = Skia.Color(reliefOf(patch.logo?.mode === "oneColor" ? patch.logo.tint : null));
  const paint = keep(Skia.Paint());
  paint.setColorFilter(
    keep(
      patch.material === "pvc"
        ? Skia.ColorFilter.MakeMatrix(MOLDED_LOGO)
        : Skia.ColorFilter.MakeBlend(logoRelief, BlendMode.SrcIn),
    ),
  );
  drawSheetArt(canvas, bake, logo, paint, art);
}

function drawRelief(canvas: SkCanvas, bake: Bake, edge: SkPath, logo: SkImage | null): void {
  const { patch, scale, trim, keep } = bake;
  canvas.drawColor(Float32Array.of(...FACE, 1));
  drawArtRelief(canvas, bake, logo);
  if (!trim) return;
  if (patch.material === "pvc") {
    const groove = keep(ringsPath(insetRings(edgeIn(patch, scale), stitchInsetIn(patch, 0))));
    canvas.drawPath(groove, strokePaint(keep, level(0.27), 0.04));
  }
  for (const line of stitchLines(patch, scale))
    canvas.drawPath(keep(line), strokePaint(keep, level(0.33), 0.03));
  drawHoles(canvas, trim, strokePaint(keep, level(0.2), 0.04));
  if (borderWidthIn(patch) > 0) {
    const rim = level(patch.borderStyle === "satin" ? 0.8 : 0.92);
    canvas.drawPath(edge, strokePaint(keep, rim, 2 * borderWidthIn(patch)));
  }
}

/** The patch's sheet with its flat art, lit, as a paint in pixels. */
export function sheetPaint(bake: Bake, edge: SkPath, tile: SkImage): SkPaint {
  const { patch, scale, pxPerIn, width, height, trim, keep } = bake;
  const sheet = SHEETS[patch.material];
  const logoLayer = bake.art.find((layer) => "logo" in layer);
  const isSolid = patch.material === "pvc" || patch.material === "woven";
  const logo = logoLayer ? flatLogo(logoLayer, pxPerIn * scale, isSolid) : null;

  const everything = {
    x: -width / pxPerIn,
    y: -height / pxPerIn,
    width: (2 * width) / pxPerIn,
    height: (2 * height) / pxPerIn,
  };
  const beyond = keep(
    keep(Skia.PathBuilder.MakeFromPath(edge)).addRect(everything).setFillType(FillType.EvenOdd).build(),
  );
  const pass = (draw: typeof drawAlbedo, outside: BlendMode): SkImage =>
    keep(
      paintTexture(width, height, (canvas) => {
        toInches(canvas, bake);
        draw(canvas, bake, edge, logo);
        if (!trim) return;
        const cut = fillPaint(keep, [0, 0, 0]);
        cut.setBlendMode(outside);
        canvas.drawPath(beyond, cut);
      }),
    );
  const albedo = pass(drawAlbedo, BlendMode.DstOut);
  const relief = pass(drawRelief, BlendMode.SrcOver);
  const blurred = (sigmaIn: number): SkImage => {
    const sigma = sigmaIn * pxPerIn;
    if (sigma < 0.5) return relief;
    const paint = keep(Skia.Paint());
    paint.setImageFilter(keep(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
    return keep(paintTexture(width, height, (canvas) => canvas.drawImage(relief, 0, 0, paint)));
  };

  const tileScale = sheet.tileIn / tile.width();
  const toTile = keep(Skia.Matrix()).scale(tileScale, tileScale);
  const grain = tile.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.Linear,
    toTile,
  );
  // Averaging into fewer pixels flattens the grain, and a camera's sharpening brings some of it back.
  const gain = sheet.grain * Math.min(1.7, Math.max(1, Math.sqrt(300 / pxPerIn)));
  const scorches = rgbOf(patch.engraveColor)[1] < rgbOf(patch.fillColor)[1];
  const pictures = [albedo, blurred(sheet.bevelIn), blurred(SOFT_BLUR_IN)].map((image) =>
    imageShader(keep, image),
  );
  return shaderPaint(
    keep,
    sheet.shader,
    [width / 2, height / 2, pxPerIn, gain, Number(scorches)],
    [...pictures, keep(grain)],
  );
}
