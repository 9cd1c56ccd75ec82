import { mainColors, scanStrokes } from "@/model/artMeasures";
import type { LayerMeasure } from "@/model/checks";
import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import type { Pixels } from "@/model/pixels";
import { turned } from "@/model/polygon";
import { MM_PER_IN } from "@/model/units";
import { wordingKey } from "@/render/lettering/text";
import { drawLayer, loadArt, type ArtLayer } from "@/render/patch/art";
import { borderWidthIn, insetRings, ringsPath, stitchInsetIn, stitchRows } from "@/render/patch/edges";
import { pause } from "@/render/pause";
import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

import { paintPixels } from "./raster";

const MASK_PIXELS = 200_000;
const PALETTE_PIXELS = 12_000;
const RIM_POINTS = 600;
const EDGE_MARGIN_IN = 1.5 / MM_PER_IN;

/** In fractions of the layer's width, so that moving, turning or resizing a logo measures nothing again. */
const drawings = recent<{ stroke: number; rim: Point[]; colors: string[] }>(32);

function pixelsOfLayer(layer: ArtLayer, count: number): Pixels {
  const { box } = layer;
  const width = Math.ceil(Math.sqrt((count * box.width) / box.height));
  return paintPixels(width, Math.ceil((width * box.height) / box.width), (canvas) => {
    canvas.scale(width / box.width, width / box.width);
    canvas.translate(-box.x, -box.y);
    drawLayer(canvas, layer);
  });
}

function drawingKey(layer: ArtLayer): string {
  if ("text" in layer) return `${wordingKey(layer.text, layer.font)}|${layer.text.outline?.width}`;
  const { fileUri, mode, threshold, invert } = layer.logo.layer;
  return [fileUri, mode, threshold, invert].join();
}

const drawingOf = (layer: ArtLayer): ReturnType<typeof drawings> =>
  drawings(drawingKey(layer), () => {
    const mask = pixelsOfLayer(layer, MASK_PIXELS);
    const { strokePx, rim } = scanStrokes(mask);
    const every = Math.ceil(rim.length / RIM_POINTS);
    const keepsColors = "logo" in layer && layer.logo.layer.mode === "original";
    return {
      stroke: strokePx / mask.width,
      rim: rim
        .filter((_, index) => (index >> 1) % every === 0)
        .map(([x, y]) => [x / mask.width, y / mask.width]),
      colors: keepsColors ? mainColors(pixelsOfLayer(layer, PALETTE_PIXELS)) : [],
    };
  });

/** Measures each layer of a patch that is made at `scale`, a layer at a time so that typing is never held up. */
export async function measureArt(patch: PatchDesign, scale: number): Promise<LayerMeasure[]> {
  const rows = stitchRows(patch, scale).length;
  const marginIn = Math.max(
    EDGE_MARGIN_IN,
    borderWidthIn(patch),
    rows > 0 ? stitchInsetIn(patch, rows - 1) : 0,
  );
  const room = insetRings(edgeIn(patch, scale), marginIn);
  const measures: LayerMeasure[] = [];
  for (const layer of await loadArt(patch)) {
    await pause();
    const { box, center, rotation } = layer;
    const { stroke, rim, colors } = drawingOf(layer);
    const points = rim.map(([across, down]): Point => {
      const [x, y] = turned(box.x + across * box.width, box.y + down * box.width, rotation);
      return [(center[0] + x) * scale, (center[1] + y) * scale];
    });
    const fit = scoped((keep) => {
      const inside = keep(ringsPath(room));
      for (let percent = 100; percent >= 30; percent -= 2) {
        if (points.some(([x, y]) => !inside.contains((x * percent) / 100, (y * percent) / 100))) continue;
        // A fix goes a little further than it must, so that the art does not touch the line.
        return percent === 100 ? 1 : (percent - 4) / 100;
      }
      return null;
    });
    measures.push({ id: layer.id, strokeIn: stroke * box.width, fit, widthIn: box.width, colors });
  }
  return measures;
}
