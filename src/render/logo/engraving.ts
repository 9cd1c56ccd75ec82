import {
  FillType,
  PathOp,
  Skia,
  StrokeJoin,
  type PathCommand,
  type SkCanvas,
  type SkPath,
} from "@shopify/react-native-skia";
import { polygonArea } from "d3-polygon";

import { INK, inOneColor } from "@/model/engraved";
import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import type { Pixels } from "@/model/pixels";
import { turned } from "@/model/polygon";
import { outlineWidthIn, textPath } from "@/render/lettering/text";
import { drawLayer, loadArt, type Art, type ArtLayer } from "@/render/patch/art";
import { ringsPath } from "@/render/patch/edges";
import { fillPaint } from "@/render/patch/paints";
import { mapCommands } from "@/render/pathCommands";
import { pause } from "@/render/pause";
import { scoped, type Keep } from "@/render/scope";

import { drawArtInPatch, drawAsMask } from "./oneColorArt";
import { paintPixels } from "./raster";
import { fitRing, traceShapes } from "./trace";

const TRACE_PX_PER_IN = 400;
const MAX_TRACE_PIXELS = 900_000;
/** Smaller than a laser's spot. */
const SPECK_PX = 2.5;
/** Skia's path operations have fixed tolerances, which suit coordinates in the hundreds. */
const UNITS_PER_IN = 200;
const PROOF_PX = 360;

const scaledBy = (commands: PathCommand[], factor: number): PathCommand[] =>
  mapCommands(commands, (x, y) => [x * factor, y * factor]);

/** Traces what `draw` puts in a box about the origin. The result is in the same inches. */
async function trace(
  widthIn: number,
  heightIn: number,
  scale: number,
  draw: (canvas: SkCanvas) => void,
): Promise<PathCommand[]> {
  const pxPerIn = Math.min(TRACE_PX_PER_IN * scale, Math.sqrt(MAX_TRACE_PIXELS / (widthIn * heightIn)));
  const [width, height] = [Math.ceil(widthIn * pxPerIn) + 4, Math.ceil(heightIn * pxPerIn) + 4];
  const pixels = paintPixels(width, height, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(pxPerIn, pxPerIn);
    draw(canvas);
  });
  await pause();
  const fitted: PathCommand[][] = [];
  for (const ring of traceShapes(pixels).flat()) {
    if (Math.abs(polygonArea(ring)) > SPECK_PX) fitted.push(await fitRing(ring));
  }
  return mapCommands(fitted.flat(), (x, y) => [(x - width / 2) / pxPerIn, (y - height / 2) / pxPerIn]);
}

async function traceLogo(layer: ArtLayer, scale: number): Promise<PathCommand[]> {
  const traced = await trace(layer.box.width, layer.box.height, scale, (canvas) => drawLayer(canvas, layer));
  return mapCommands(traced, (x, y) => {
    const [turnedX, turnedY] = turned(x, y, layer.rotation);
    return [layer.center[0] + turnedX, layer.center[1] + turnedY];
  });
}

function pathOf(keep: Keep, commands: PathCommand[], fill: FillType): SkPath {
  const plain = keep(Skia.Path.MakeFromCmds(scaledBy(commands, UNITS_PER_IN))!);
  return keep(keep(Skia.PathBuilder.Make()).addPath(plain).setFillType(fill).build());
}

/** Joins the layers from the bottom up and trims them to the edge. Null when Skia cannot. */
function weld(patch: PatchDesign, art: Art, logo: PathCommand[]): PathCommand[] | null {
  return scoped((keep) => {
    let welded: SkPath | null = pathOf(keep, logo, FillType.EvenOdd);
    const apply = (path: SkPath | null, operation: PathOp): void => {
      welded = welded && path && Skia.Path.MakeFromOp(welded, path, operation);
      if (welded) keep(welded);
    };
    const lay = (path: SkPath | null, color: string): void =>
      apply(path, color === INK ? PathOp.Union : PathOp.Difference);
    for (const layer of art) {
      if (!("text" in layer)) continue;
      const { text, font } = layer;
      const letters = pathOf(keep, keep(textPath(text, font, patch)).toCmds(), FillType.Winding);
      if (text.outline) {
        const pen = { width: 2 * outlineWidthIn(text) * UNITS_PER_IN, join: StrokeJoin.Round, precision: 4 };
        const stroked = Skia.Path.Stroke(letters, pen);
        lay(stroked && keep(stroked), text.outline.color);
      }
      lay(letters, text.color);
    }
    apply(
      keep(ringsPath([edgeIn(patch).map(([x, y]) => [x * UNITS_PER_IN, y * UNITS_PER_IN])])),
      PathOp.Intersect,
    );
    return welded && scaledBy(welded.toCmds(), 1 / UNITS_PER_IN);
  });
}

/** Whether any patch of pixels is solid in one mask and clear in the other, beyond the softness of an edge. */
function differ(one: Pixels, other: Pixels): boolean {
  let wrong = 0;
  for (let at = 3; at < one.data.length; at += 4)
    if (Math.abs(one.data[at]! - other.data[at]!) > 235) wrong++;
  return wrong > 3;
}

/**
 * What the laser burns, as closed shapes that never overlap, to be filled by the even-odd rule. It is in inches of
 * the finished patch from its center. Lettering keeps the font's own curves and the logo is traced.
 */
export async function engravingOf(design: PatchDesign, scale: number): Promise<PathCommand[]> {
  const patch = inOneColor(design);
  const art = await loadArt(patch);
  const logoLayer = art.find((layer) => "logo" in layer);
  const logo = logoLayer ? await traceLogo(logoLayer, scale) : [];
  await pause();
  const welded = weld(patch, art, logo);
  await pause();

  const { widthIn, heightIn } = patch;
  const drawPicture = (canvas: SkCanvas): void => {
    canvas.translate(-widthIn / 2, -heightIn / 2);
    drawAsMask(canvas, () => drawArtInPatch(canvas, patch, art, widthIn, heightIn));
  };
  const proof = (draw: (canvas: SkCanvas) => void): Pixels =>
    paintPixels(PROOF_PX, PROOF_PX, (canvas) => {
      canvas.translate(PROOF_PX / 2, PROOF_PX / 2);
      canvas.scale(PROOF_PX / widthIn, PROOF_PX / heightIn);
      draw(canvas);
    });
  const drawWelded = (canvas: SkCanvas): void => {
    canvas.scale(1 / UNITS_PER_IN, 1 / UNITS_PER_IN);
    scoped((keep) => canvas.drawPath(pathOf(keep, welded!, FillType.EvenOdd), fillPaint(keep, [0, 0, 0])));
  };
  // On curves that nearly coincide, path operations can fail or quietly drop a letter. A wrong file wastes a sheet,
  // so the result is held against the picture, and the picture itself is traced if they disagree.
  const sound = welded && !differ(proof(drawWelded), proof(drawPicture));
  return scaledBy(sound ? welded : await trace(widthIn, heightIn, scale, drawPicture), scale);
}
