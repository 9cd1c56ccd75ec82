import {
  BlendMode,
  ClipOp,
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
import { wholeOf } from "@/render/logo/raster";
import type { Keep } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { atLayer, drawLayer, type Art, type ArtLayer } from "./art";
import { borderWidthIn, insetRings, ringsPath, stitchInsetIn, stitchLines } from "./edges";
import { flatLogo } from "./flatLogo";
import { logoTint } from "./logo";
import { SHEETS } from "./materials";
import { dimmed, fillPaint, rgbOf, strokePaint, type Rgb } from "./paints";
import type { Trim } from "./trim";

/** One bake of a patch. */
export interface Bake {
  patch: PatchDesign;
  scale: number;
  pxPerIn: number;
  width: number;
  height: number;
  art: Art;
  /** Null when the art is drawn alone, with no patch under it. */
  trim: Trim | null;
  keep: Keep;
}

/** A picture of the sheet, centered on the patch. */
export interface SheetMap {
  image: SkImage;
  pxPerIn: number;
}

/** A blurred map needs no more pixels than this many to one standard deviation of its blur. */
const PX_PER_SIGMA = 1.15;
/** No step in a real surface is sharper than this shows. */
const RELIEF_PX_PER_IN = 320;
const CUT_EDGE_IN = 0.017;

// The relief's colors: red is height, green is a burn or the ground under needlework, and blue is inside the edge.
const FACE: Rgb = [0.5, 0, 1];
const level = (height: number): Rgb => [height, 0, 1];
const BURNT = "#5cffff";
const INKED = "#8400ff";
const WOVEN_IN = "#9000ff";
const UNDER_THREAD = "#d0ffff";
const UNDER_LOOPS = "#f0ffff";
const MOLDED = "#e600ff";
const MOLDED_OUTLINE = "#b300ff";
/** Puts a molded logo's lighter colors on higher levels. */
const MOLDED_LOGO = [0.1, 0.2, 0.05, 0, 0.66, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 1, 0];

/** Moves the origin to the patch's center, and makes the unit an inch of the finished patch. */
export function toInches(
  canvas: SkCanvas,
  { width, height, pxPerIn }: Pick<Bake, "width" | "height" | "pxPerIn">,
): void {
  canvas.translate(width / 2, height / 2);
  canvas.scale(pxPerIn, pxPerIn);
}

const isLogoEngraved = (patch: PatchDesign): boolean =>
  patch.logo?.mode === "oneColor" && isEngraved(patch, logoTint(patch.logo)!);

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
      const whole = wholeOf(logo);
      canvas.drawImageRectOptions(logo, whole, layer.box, FilterMode.Linear, MipmapMode.None, logoPaint);
    });
  }
  canvas.restore();
}

/** A needle leaves its hole in leather, and cloth or rubber closes round the thread. */
const holeOf = ({ material }: PatchDesign): { widthIn: number; darkness: number; height: number } =>
  material === "leather"
    ? { widthIn: 0.022, darkness: 0.75, height: 0.2 }
    : { widthIn: 0.013, darkness: 0.35, height: 0.33 };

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
    canvas.drawPath(edge, strokePaint(keep, dimmed(color, isUnderThread ? 0.75 : 1), width));
  } else if (patch.material === "leather" && patch.borderStyle === "raw") {
    canvas.drawPath(
      edge,
      strokePaint(keep, [fill[0] * 0.36, fill[1] * 0.28, fill[2] * 0.26], 2 * CUT_EDGE_IN),
    );
  }
  drawHoles(
    canvas,
    trim,
    strokePaint(keep, dimmed(fill, 0.2), holeOf(patch).widthIn, holeOf(patch).darkness),
  );
}

function drawArtRelief(canvas: SkCanvas, bake: Bake, logo: SkImage | null): void {
  const { patch, keep } = bake;
  if (patch.material === "printed") return;
  const reliefOf = (isBurnt: boolean, isOutline = false): string => {
    if (patch.material === "pvc") return isOutline ? MOLDED_OUTLINE : MOLDED;
    if (patch.material === "woven") return WOVEN_IN;
    if (patch.material === "embroidered") return UNDER_THREAD;
    if (patch.material === "chenille") return UNDER_LOOPS;
    return isBurnt ? BURNT : INKED;
  };
  const art = bake.art.map((layer): ArtLayer => {
    if ("logo" in layer) return layer;
    const { color, outline } = layer.text;
    const raisedOutline = outline && { ...outline, color: reliefOf(isEngraved(patch, outline.color), true) };
    return {
      ...layer,
      text: { ...layer.text, color: reliefOf(isEngraved(patch, color)), outline: raisedOutline },
    };
  });
  const logoRelief = Skia.Color(reliefOf(isLogoEngraved(patch)));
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
  if (trim && patch.material === "pvc") {
    const groove = keep(ringsPath(insetRings(edgeIn(patch, scale), stitchInsetIn(patch, 0))));
    canvas.drawPath(groove, strokePaint(keep, level(0.27), 0.04));
  }
  drawArtRelief(canvas, bake, logo);
  if (!trim) return;
  for (const line of stitchLines(patch, scale))
    canvas.drawPath(keep(line), strokePaint(keep, level(holeOf(patch).height + 0.1), 0.03));
  drawHoles(canvas, trim, strokePaint(keep, level(holeOf(patch).height), 1.8 * holeOf(patch).widthIn));
  if (borderWidthIn(patch) > 0) {
    const rim = level(patch.borderStyle === "satin" ? 0.8 : 0.92);
    canvas.drawPath(edge, strokePaint(keep, rim, 2 * borderWidthIn(patch)));
  }
}

/**
 * What a sheet is lit from: its flat color, and its relief, sharp and soft. They are paths and little else, which
 * the CPU fills sooner than the GPU can start a pass.
 */
export function sheetMaps(bake: Bake): Record<"albedo" | "fine" | "soft", SheetMap> {
  const { patch, scale, trim, keep } = bake;
  const { bevelIn, shadowIn, solidColors } = SHEETS[patch.material];
  const logoLayer = bake.art.find((layer) => "logo" in layer);
  // A laser burns or does not, so a logo's soft shadow is no more engraved than it is sewn.
  const isSolid = solidColors || isLogoEngraved(patch);
  const logo = logoLayer ? flatLogo(logoLayer, bake.pxPerIn * scale, isSolid) : null;
  const [widthIn, heightIn] = [bake.width / bake.pxPerIn, bake.height / bake.pxPerIn];
  const edge = keep(ringsPath([edgeIn(patch, scale)]));

  function map(draw: typeof drawAlbedo, outside: BlendMode, finestPxPerIn: number, blurIn: number): SheetMap {
    const pxPerIn = Math.min(bake.pxPerIn, finestPxPerIn, PX_PER_SIGMA / blurIn);
    const width = 2 * Math.round((widthIn * pxPerIn) / 2);
    const height = 2 * Math.round((heightIn * pxPerIn) / 2);
    const sigma = blurIn * pxPerIn;
    const image = paintImageOnCpu(width, height, (canvas) => {
      // Smoothed edges and the shader's own sampling blur by about a pixel already.
      if (sigma > 1) {
        const blur = keep(Skia.Paint());
        blur.setImageFilter(keep(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
        canvas.saveLayer(blur);
      }
      toInches(canvas, { width, height, pxPerIn });
      draw(canvas, bake, edge, logo);
      if (!trim) return;
      canvas.clipPath(edge, ClipOp.Difference, true);
      canvas.drawColor(Skia.Color("black"), outside);
    });
    return { image: keep(image), pxPerIn };
  }
  return {
    albedo: map(drawAlbedo, BlendMode.Clear, Infinity, 0),
    fine: map(drawRelief, BlendMode.SrcOver, RELIEF_PX_PER_IN, bevelIn),
    soft: map(drawRelief, BlendMode.SrcOver, RELIEF_PX_PER_IN, shadowIn),
  };
}
