import { clamp } from "./clamp";
import type { Point } from "./fields";
import type { PhotoFit } from "./mockup";
import { facingAt } from "./photoSurface";
import type { Box } from "./seat";

/** From 0 to 1. */
type Rgb = [number, number, number];

export const TONE_GRID = 64;
/** A photo's colors on a coarse square grid, row by row. */
export type Tones = Rgb[];

export const LIGHT_STOPS = 7;

/** A cell of the photo near the patch. `x` and `y` run from -0.5 to 0.5 across the patch. */
interface Sample {
  x: number;
  y: number;
  /** The logarithm of its brightness, in which shade is a step of the same size on any color of cloth. */
  level: number;
  hue: [number, number];
}

/** How far around the patch the cloth is read, as a share of the patch's size from its center. */
const REACH = 0.75;
/** Wide enough that seams and creases vanish, and narrow enough that a shadow across the crown does not. */
const SMOOTHING = 0.2;
const SAME_CLOTH = { level: 0.6, hue: 0.07 };
/** Keeps the noise in black cloth from reading as light. */
const BLACK_FLOOR = 0.12;
const DEEPEST_SHADE = 0.55;
/** The radius, in patch sizes, within which highlights say how well the hat itself is lit. */
const SURROUNDINGS = 1.8;
const DIMMEST_ROOM = 0.72;
/** Smoothing and the black floor both flatten the cloth's shading, and this gives it back. */
const SHADE_GAIN = 1.6;

const brightness = ([red, green, blue]: Rgb): number => 0.3 * red + 0.59 * green + 0.11 * blue;

const rank = (values: number[], part: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * part)]!;

/** Where a cell is, with the patch running from -0.5 to 0.5 both ways. */
const placeOf = (cell: number, under: Box): Point => [
  (((cell % TONE_GRID) + 0.5) / TONE_GRID - under.x) / under.width - 0.5,
  ((Math.floor(cell / TONE_GRID) + 0.5) / TONE_GRID - under.y) / under.height - 0.5,
];

/** The light that falls on the hat, from how bright and how warm the highlights are, near it and overall. */
function roomLight(tones: Tones, under: Box, correction: number): Rgb {
  // Strong colors are dark in gray, though the light on them is not.
  const levels = tones.map((tone) => (brightness(tone) + Math.max(...tone)) / 2);
  const bright = rank(levels, 0.9);
  const near = levels.filter((_, cell) => Math.hypot(...placeOf(cell, under)) < SURROUNDINGS);
  const read = clamp(0.28 + 0.4 * (bright + (near.length > 0 ? rank(near, 0.95) : bright)), DIMMEST_ROOM, 1);
  const exposure = read * 2 ** correction;

  const total = (channel: 0 | 2): number =>
    tones.reduce((sum, tone, cell) => sum + (levels[cell]! >= bright ? tone[channel] : 0), 1e-3);
  // Lamps differ from warm to cool. Any other tint in the highlights is the color of the hat or the table.
  const warmth = clamp(0.5 * Math.log(total(0) / total(2)), -0.04, 0.2);
  return [
    exposure * Math.min(1, 1 + warmth),
    exposure * (1 - 0.5 * Math.abs(warmth)),
    exposure * Math.min(1, 1 - warmth),
  ];
}

/** The cells around the patch that are the hat's cloth, and not a logo on it or the wall behind it. */
function clothAround(tones: Tones, under: Box): Sample[] {
  const near: Sample[] = [];
  tones.forEach((tone, cell) => {
    const [x, y] = placeOf(cell, under);
    if (Math.max(Math.abs(x), Math.abs(y)) > REACH) return;
    const sum = tone[0] + tone[1] + tone[2] + 3 * BLACK_FLOOR;
    const hue: Sample["hue"] = [(tone[0] + BLACK_FLOOR) / sum, (tone[2] + BLACK_FLOOR) / sum];
    near.push({ x, y, level: Math.log(brightness(tone) + BLACK_FLOOR), hue });
  });
  if (near.length === 0) return [];
  const usual = (value: (sample: Sample) => number): number => rank(near.map(value), 0.5);
  const [level, red, blue] = [usual((at) => at.level), usual((at) => at.hue[0]), usual((at) => at.hue[1])];
  return near
    .filter(
      (at) =>
        Math.abs(at.level - level) < SAME_CLOTH.level &&
        Math.hypot(at.hue[0] - red, at.hue[1] - blue) < SAME_CLOTH.hue,
    )
    .map((at) => ({ ...at, level: at.level - level }));
}

/** Where there is no cloth to read, this falls back to the cloth's usual level, 0. */
function levelAt(cloth: Sample[], x: number, y: number): number {
  let [sum, weights] = [0, 0.01 * cloth.length + 1e-6];
  for (const at of cloth) {
    const weight = Math.exp(-((at.x - x) ** 2 + (at.y - y) ** 2) / (2 * SMOOTHING ** 2));
    sum += weight * at.level;
    weights += weight;
  }
  return sum / weights;
}

/**
 * What to multiply a patch by so that it is lit like the cloth that it covers, on a square lattice from its top left
 * corner to its bottom right. `under` is in fractions of the photo.
 */
export function lightOver(tones: Tones, fit: PhotoFit, under: Box, widthIn: number): Rgb[] {
  const cloth = clothAround(tones, under);
  const levels = Array.from({ length: LIGHT_STOPS ** 2 }, (_, stop) => {
    const x = (stop % LIGHT_STOPS) / (LIGHT_STOPS - 1) - 0.5;
    const y = Math.floor(stop / LIGHT_STOPS) / (LIGHT_STOPS - 1) - 0.5;
    // A black hat shows no shading, so some comes from the curve as well.
    const rounding = 0.8 + 0.2 * Math.cos(facingAt(fit, x * widthIn));
    return SHADE_GAIN * levelAt(cloth, x, y) + Math.log(rounding);
  });
  // The lighter part of the patch is in the room's full light, whatever the color of the hat.
  const lit = rank(levels, 0.75);
  const room = roomLight(tones, under, fit.light);
  return levels.map((level) => {
    const shade = Math.max(DEEPEST_SHADE, Math.exp(level - lit));
    const over = Math.max(1, shade * Math.max(...room));
    return room.map((channel) => (channel * shade) / over) as Rgb;
  });
}
