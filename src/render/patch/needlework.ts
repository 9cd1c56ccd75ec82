import { SMALLEST_CHENILLE_TEXT_IN } from "@/model/patch";
import {
  FilterMode,
  MipmapMode,
  Skia,
  type BlendMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
} from "@shopify/react-native-skia";

import { recent } from "@/render/recent";
import { scoped } from "@/render/scope";

import { lookKey, type ArtLayer } from "./art";
import { brickStitches, wideAreas } from "./brickFill";
import { dimmed, fillPaint } from "./paints";
import { seededRandom } from "./random";
import { cellToInches, regionsImage, regionsOf, type Regions } from "./regions";
import { satinStitches, type Chord } from "./satin";
import { disposeSewing, drawSewing, sew, type Sewing, type Thread } from "./threads";

/** A layer sewn in thread or yarn, about its own center, so that moving or turning it plans nothing again. */
interface Needlework {
  sewing: Sewing;
  /** Shows between the threads, and casts the layer's shadow. */
  underlay: SkImage;
  boxIn: SkRect;
  heightIn: number;
}

/** Machines lay satin 0.4 mm apart. */
export const SATIN_PITCH_IN = 0.016;
const LONGEST_SATIN_IN = 0.42;
const WIDEST_LOGO_SATIN_IN = 0.22;
const WIDEST_LETTER_SATIN_IN = 0.34;
const FILL_STITCH_IN = 0.15;
/** Thread pulls in as it is sewn, so each stitch is made this much longer at both ends. */
const PULL_IN = 0.005;
const LOOP_PITCH_IN = 0.031;
const LOOP_WIDTH_IN = 0.05;

const sewn = recent<Needlework>(16, ({ sewing, underlay }) => {
  disposeSewing(sewing);
  underlay.dispose();
});

function embroider(regions: Regions, isText: boolean): Needlework {
  const { cellsPerIn, palette, boxIn } = regions;
  const pitch = Math.max(SATIN_PITCH_IN * cellsPerIn, 1.3);
  const wide = wideAreas(
    regions,
    (isText ? WIDEST_LETTER_SATIN_IN : WIDEST_LOGO_SATIN_IN) * cellsPerIn,
    isText,
  );
  const random = seededRandom(1);
  const toThread = ({ x, y, dx, dy, ahead, behind, label }: Chord, arch: number): Thread => {
    const back = behind + PULL_IN * cellsPerIn * (0.6 + 0.8 * random());
    const on = ahead + PULL_IN * cellsPerIn * (0.6 + 0.8 * random());
    return {
      from: cellToInches(regions, x - dx * back, y - dy * back),
      to: cellToInches(regions, x + dx * on, y + dy * on),
      color: palette[label - 1]!,
      arch,
    };
  };
  const fill = brickStitches(regions, wide, pitch, FILL_STITCH_IN * cellsPerIn);
  const satin = satinStitches(regions, wide, pitch, LONGEST_SATIN_IN * cellsPerIn).sort(
    (a, b) => a.label - b.label,
  );
  const threads = [
    ...fill.map((chord) => toThread(chord, 0.2)),
    ...satin.map((chord) => toThread(chord, 0.62)),
  ];
  const yarn = { widthIn: (pitch / cellsPerIn) * 1.12, sheen: 1, twist: 0.45, shadow: 0.14 };
  return { sewing: sew(threads, yarn), underlay: regionsImage(regions, 0.62), boxIn, heightIn: 0.016 };
}

function tuft(regions: Regions): Needlework {
  const { cellsPerIn, labels, palette, width, height, boxIn } = regions;
  const pitch = Math.max(LOOP_PITCH_IN * cellsPerIn, 1.6);
  const gauge = pitch / cellsPerIn / LOOP_PITCH_IN;
  const random = seededRandom(2);
  const labelAt = (x: number, y: number): number => labels[(y | 0) * width + (x | 0)] ?? 0;
  const loops: (Thread & { rank: number })[] = [];
  for (let row = pitch; row < height - pitch; row += pitch * 0.8) {
    for (let column = pitch * random(); column < width - pitch; column += pitch * 0.85) {
      const x = column + (random() - 0.5) * pitch * 0.7;
      const y = row + (random() - 0.5) * pitch * 0.7;
      const label = labelAt(x, y);
      const [heading, depth] = [random() * 2 * Math.PI, random()];
      const reach = (LOOP_WIDTH_IN / 2) * gauge * cellsPerIn * (0.85 + 0.3 * random());
      if (label === 0) continue;
      // The pile is a cushion: it rolls down at its edge, into the light on one side and out of it on the other.
      let roll = 0;
      for (const far of [pitch * 0.7, pitch * 1.5]) {
        if (labelAt(x - far * 0.55, y - far * 0.83) !== label) roll += 0.03;
        if (labelAt(x + far * 0.55, y + far * 0.83) !== label) roll -= 0.09;
      }
      const [dx, dy] = [Math.cos(heading) * reach, Math.sin(heading) * reach];
      loops.push({
        from: cellToInches(regions, x - dx, y - dy),
        to: cellToInches(regions, x + dx, y + dy),
        color: dimmed(palette[label - 1]!, 0.88 + 0.16 * depth + roll),
        arch: 0,
        rank: depth + roll + label * 0.3,
      });
    }
  }
  loops.sort((a, b) => a.rank - b.rank);
  const yarn = { widthIn: LOOP_WIDTH_IN * gauge, sheen: 0.22, twist: 1, shadow: 0.3, looped: true };
  return { sewing: sew(loops, yarn), underlay: regionsImage(regions, 0.6), boxIn, heightIn: 0.04 };
}

/** Sews a layer about the origin, on a canvas in inches of the finished patch that is turned with the layer. */
export function drawNeedlework(
  canvas: SkCanvas,
  layer: ArtLayer,
  {
    scale,
    pxPerIn,
    chenille,
    blend,
  }: { scale: number; pxPerIn: number; chenille: boolean; blend: BlendMode },
): void {
  const looped = chenille && !("text" in layer && layer.text.size * scale < SMALLEST_CHENILLE_TEXT_IN);
  const { sewing, underlay, boxIn, heightIn } = sewn(`${looped}|${scale}|${lookKey(layer)}`, () =>
    looped ? tuft(regionsOf(layer, scale, 90)) : embroider(regionsOf(layer, scale, 170), "text" in layer),
  );
  const awayFromLight = Math.atan2(0.83, 0.55) - (layer.rotation * Math.PI) / 180;
  const [dx, dy] = [Math.cos(awayFromLight) * heightIn, Math.sin(awayFromLight) * heightIn];
  const blur = heightIn * 0.7;
  scoped((keep) => {
    const whole = { x: 0, y: 0, width: underlay.width(), height: underlay.height() };
    const shadow = fillPaint(keep, [0, 0, 0]);
    shadow.setImageFilter(
      keep(Skia.ImageFilter.MakeDropShadowOnly(dx, dy, blur, blur, Float32Array.of(0, 0, 0, 0.72))),
    );
    for (const paint of [shadow, fillPaint(keep, [0, 0, 0])]) {
      paint.setBlendMode(blend);
      canvas.drawImageRectOptions(underlay, whole, boxIn, FilterMode.Linear, MipmapMode.None, paint);
    }
  });
  drawSewing(canvas, sewing, pxPerIn, layer.rotation, blend);
}
