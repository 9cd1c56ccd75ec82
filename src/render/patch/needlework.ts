import type { BlendMode, SkCanvas } from "@shopify/react-native-skia";

import { clamp } from "@/model/clamp";
import type { Point } from "@/model/fields";
import { SMALLEST_CHENILLE_TEXT_IN, type TextLayer } from "@/model/patch";
import type { Font } from "@/render/lettering/font";
import { extentOf, type Contour } from "@/render/lettering/letters";
import { contoursPath, setLetters } from "@/render/lettering/text";
import { pause } from "@/render/pause";
import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

import { atLayer, drawLetters, type ArtLayer } from "./art";
import { wideAreas } from "./brickFill";
import { embroider, SATIN_PITCH_IN, type Gauge, type Stitching } from "./embroidery";
import { drawLogo, logoShapeKey, type Logo } from "./logo";
import { rgbOf } from "./paints";
import { paletteOf } from "./palette";
import { regionsOf, type Figure } from "./regions";
import { drawSewing } from "./threads";

/** A letter or a logo, sewn about its own middle. */
interface Piece {
  stitching: Stitching;
  /** In inches of the finished patch from the layer's center. */
  center: Point;
  turn: number;
}

/**
 * A layer in thread or yarn. Stitches are planned for each letter alone, in no color and at the nearest of a few
 * sizes, so that typing, recoloring and resizing seldom have anything to plan.
 */
export interface Needlework {
  layer: ArtLayer;
  pieces: Piece[];
  /** The layer's size over the size that was planned. */
  stretch: number;
}

interface Order {
  scale: number;
  pxPerIn: number;
  chenille: boolean;
}

const SIZE_STEP = 1.1;
const WIDEST_LOGO_SATIN_IN = 0.2;
const WIDEST_LETTER_SATIN_IN = 0.3;
/** Small lettering is sewn in finer thread, down to this. */
const FINEST_PITCH_IN = 0.0065;
const PITCHES_PER_CAPITAL = 26;
const LOOPS_PER_CAPITAL = 22;
const LOOP_PITCHES_IN = [0.021, 0.03] as const;
/** Details too fine for loops are embroidered over the pile. */
const CHENILLE_LOGO = { widestSatinIn: 0.08, loopPitchIn: 0.025 };
const LETTER_CELLS = 40_000;
/** Planning is JavaScript, so a picture too small to show single threads has its logo planned on a coarse grid. */
const LOGO_CELLS = { coarse: 24_000, fine: 130_000 };
const SINGLE_THREADS_PX_PER_IN = 150;

const letterPlans = recent<Promise<Stitching>>(160);
const logoPlans = recent<Promise<Stitching>>(6);
const wideFonts = recent<Promise<boolean>>(40);

const plannedSize = (sizeIn: number): number =>
  SIZE_STEP ** Math.round(Math.log(sizeIn) / Math.log(SIZE_STEP));

function letterFigure(contours: Contour[], sizeIn: number, outlineWidth: number): Figure {
  const { left, top, right, bottom } = extentOf(contours);
  const outline = outlineWidth > 0 ? { color: "#000000", width: outlineWidth } : null;
  const color = "#ffffff";
  return {
    boxIn: {
      x: (left - outlineWidth) * sizeIn,
      y: (top - outlineWidth) * sizeIn,
      width: (right - left + 2 * outlineWidth) * sizeIn,
      height: (bottom - top + 2 * outlineWidth) * sizeIn,
    },
    palette: (outline ? [outline.color, color] : [color]).map(rgbOf),
    draw(canvas) {
      canvas.scale(sizeIn, sizeIn);
      scoped((keep) => drawLetters(canvas, keep(contoursPath(contours)), { color, outline, size: 1 }));
    },
  };
}

/** The letters of a word must match, so the font's H decides for all of them. */
async function isTooWideForSatin(font: Font, sizeIn: number): Promise<boolean> {
  if (sizeIn < 2 * WIDEST_LETTER_SATIN_IN) return false;
  return wideFonts(`${font.id}|${sizeIn}`, async () => {
    const [letter] = setLetters({ content: "H", size: 1, arch: 0, letterSpacing: 0 }, font);
    const regions = await regionsOf(letterFigure(letter!.contours, sizeIn, 0), 60 / sizeIn, LETTER_CELLS);
    return (await wideAreas(regions, WIDEST_LETTER_SATIN_IN * regions.cellsPerIn)).includes(1);
  });
}

async function sewText(text: TextLayer, font: Font, order: Order): Promise<Omit<Needlework, "layer">> {
  const size = text.size * order.scale;
  const sizeIn = plannedSize(size);
  const looped = order.chenille && size >= SMALLEST_CHENILLE_TEXT_IN;
  const outlineWidth = text.outline?.width ?? 0;
  const gauge: Gauge = {
    pitchIn: clamp(sizeIn / PITCHES_PER_CAPITAL, FINEST_PITCH_IN, SATIN_PITCH_IN),
    mostCells: LETTER_CELLS,
    ...(looped
      ? { widestSatinIn: 0, loopPitchIn: clamp(sizeIn / LOOPS_PER_CAPITAL, ...LOOP_PITCHES_IN) }
      : { widestSatinIn: 1.25 * WIDEST_LETTER_SATIN_IN, filled: await isTooWideForSatin(font, sizeIn) }),
  };
  const pieces: Piece[] = [];
  for (const { character, contours, center, turn } of setLetters(text, font)) {
    await pause();
    const stitching = await letterPlans([font.id, sizeIn, outlineWidth, looped, character].join(), () =>
      embroider(letterFigure(contours, sizeIn, outlineWidth), gauge),
    );
    pieces.push({ stitching, center: [center[0] * order.scale, center[1] * order.scale], turn });
  }
  return { pieces, stretch: size / sizeIn };
}

async function sewLogo(layer: ArtLayer & { logo: Logo }, order: Order): Promise<Omit<Needlework, "layer">> {
  const size = layer.box.width * order.scale;
  const width = plannedSize(size);
  const height = (width * layer.box.height) / layer.box.width;
  const boxIn = { x: -width / 2, y: -height / 2, width, height };
  const figure: Figure = {
    boxIn,
    palette: paletteOf(layer),
    draw: (canvas) => drawLogo(canvas, layer.logo, boxIn),
  };
  const mostCells = order.pxPerIn < SINGLE_THREADS_PX_PER_IN ? LOGO_CELLS.coarse : LOGO_CELLS.fine;
  const gauge: Gauge = {
    pitchIn: SATIN_PITCH_IN,
    mostCells,
    ...(order.chenille ? CHENILLE_LOGO : { widestSatinIn: WIDEST_LOGO_SATIN_IN }),
  };
  await pause();
  const key = [width, mostCells, order.chenille, logoShapeKey(layer.logo.layer)].join();
  const stitching = await logoPlans(key, () => embroider(figure, gauge));
  return { pieces: [{ stitching, center: [0, 0], turn: 0 }], stretch: size / width };
}

export async function planNeedlework(layer: ArtLayer, order: Order): Promise<Needlework> {
  return {
    layer,
    ...(await ("text" in layer ? sewText(layer.text, layer.font, order) : sewLogo(layer, order))),
  };
}

/** Sews a layer in its place, on a canvas in inches of the finished patch. */
export function drawNeedlework(
  canvas: SkCanvas,
  { layer, pieces, stretch }: Needlework,
  { scale, pxPerIn, blend }: { scale: number; pxPerIn: number; blend: BlendMode },
): void {
  const sewAll = (part: keyof Stitching): void =>
    // A color at a time, so that no letter's outline lies over its neighbor.
    paletteOf(layer).forEach((color, index) => {
      for (const { stitching, center, turn } of pieces) {
        canvas.save();
        canvas.translate(...center);
        canvas.rotate((turn * 180) / Math.PI, 0, 0);
        canvas.scale(stretch, stretch);
        const allTurn = turn + (layer.rotation * Math.PI) / 180;
        drawSewing(canvas, stitching[part][index]!, {
          color,
          pxPerIn: pxPerIn * stretch,
          turn: allTurn,
          blend,
        });
        canvas.restore();
      }
    });
  atLayer(canvas, { ...layer, center: [layer.center[0] * scale, layer.center[1] * scale] }, () => {
    sewAll("areas");
    sewAll("columns");
  });
}
