import type { SkCanvas, SkPath, SkRect } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import {
  LOGO_LAYER_ID,
  MAX_TEXT_LAYERS,
  type LogoLayer,
  type PatchDesign,
  type TextLayer,
} from "@/model/patch";
import { loadFont, type Font } from "@/render/lettering/font";
import { outlineWidthIn, textBox, wordingKey, wordingPath } from "@/render/lettering/text";
import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

import { drawLogo, loadLogo, type Logo } from "./logo";
import { fillPaint, rgbOf, strokePaint } from "./paints";

interface Placed {
  id: string;
  /** Inches from the patch's center at scale 1, y down. */
  center: Point;
  rotation: number;
  /** The extent about `center`, before it is turned. */
  box: SkRect;
}

export type ArtLayer = Placed & ({ text: TextLayer; font: Font } | { logo: Logo });

/** A patch's logo and lettering from the bottom up, ready to draw. It holds nothing to dispose of. */
export type Art = ArtLayer[];

const paths = recent<SkPath>(2 * MAX_TEXT_LAYERS, (path) => path.dispose());

const poseOf = (layer: TextLayer | LogoLayer, patch: PatchDesign): Pick<Placed, "center" | "rotation"> => ({
  center: [(layer.x - 0.5) * patch.widthIn, (layer.y - 0.5) * patch.heightIn],
  rotation: layer.rotation,
});

async function logoArt(layer: LogoLayer, patch: PatchDesign): Promise<ArtLayer> {
  const width = layer.scale * patch.widthIn;
  const height = (width * layer.visible.height) / layer.visible.width;
  const box = { x: -width / 2, y: -height / 2, width, height };
  return { id: LOGO_LAYER_ID, ...poseOf(layer, patch), box, logo: await loadLogo(layer) };
}

async function textArt(text: TextLayer, patch: PatchDesign): Promise<ArtLayer> {
  const font = await loadFont(text.font);
  return { id: text.id, ...poseOf(text, patch), box: textBox(text, font), text, font };
}

/** Text with nothing to draw is left out. */
export async function loadArt(patch: PatchDesign): Promise<Art> {
  const logo = patch.logo ? [logoArt(patch.logo, patch)] : [];
  const layers = await Promise.all([...logo, ...patch.texts.map((text) => textArt(text, patch))]);
  return layers.filter((layer) => layer.box.width > 0);
}

/** Fills letters, over an outline that reaches `width` times `size` outside them. */
export function drawLetters(
  canvas: SkCanvas,
  letters: SkPath,
  { color, outline, size }: Pick<TextLayer, "color" | "outline" | "size">,
): void {
  scoped((keep) => {
    const pen = 2 * outlineWidthIn({ outline, size });
    if (outline) canvas.drawPath(letters, strokePaint(keep, rgbOf(outline.color), pen));
    canvas.drawPath(letters, fillPaint(keep, rgbOf(color)));
  });
}

/** Draws one layer about the origin, unturned. */
export function drawLayer(canvas: SkCanvas, layer: ArtLayer): void {
  if ("logo" in layer) return drawLogo(canvas, layer.logo, layer.box);
  const { text, font } = layer;
  drawLetters(
    canvas,
    paths(wordingKey(text, font), () => wordingPath(text, font)),
    text,
  );
}

/** Runs `draw` with the origin at the layer's center and the axes turned with it. */
export function atLayer(canvas: SkCanvas, layer: ArtLayer, draw: () => void): void {
  canvas.save();
  canvas.translate(...layer.center);
  canvas.rotate(layer.rotation, 0, 0);
  draw();
  canvas.restore();
}

/** Draws the art in flat colors, in inches from the patch's center at scale 1. It is not cut to the edge. */
export function drawArt(canvas: SkCanvas, art: Art): void {
  for (const layer of art) atLayer(canvas, layer, () => drawLayer(canvas, layer));
}
