import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

import type { PhotoFit } from "@/model/mockup";
import { facingAt } from "@/model/photoSurface";
import type { Box } from "@/model/seat";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { drawWhole } from "./draw";

const SIDE = 48;
const CELLS = Array.from({ length: SIDE * SIDE }, (_, index) => index);
const RGBA = { width: SIDE, height: SIDE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

type Rgb = [number, number, number];

/** The photo's colors on a coarse square grid. */
export type Tones = Rgb[];

const brightness = ([red, green, blue]: Rgb): number => 0.3 * red + 0.59 * green + 0.11 * blue;
const rank = (values: number[], part: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * part)]!;
const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export function tonesOf(photo: SkImage): Tones {
  const pixels = scoped((keep) =>
    keep(
      paintImageOnCpu(SIDE, SIDE, (canvas) => drawWhole(canvas, photo, Skia.XYWHRect(0, 0, SIDE, SIDE))),
    ).readPixels(0, 0, RGBA),
  )!;
  return CELLS.map((cell) => [
    pixels[cell * 4]! / 255,
    pixels[cell * 4 + 1]! / 255,
    pixels[cell * 4 + 2]! / 255,
  ]);
}

/** The room's light: how bright the photo's highlights are, and a little of their color. */
function roomLight(tones: Tones): Rgb {
  const bright = rank(tones.map(brightness), 0.9);
  const highlights = tones.filter((tone) => brightness(tone) >= bright);
  const mean = [0, 1, 2].map((channel) => highlights.reduce((sum, tone) => sum + tone[channel]!, 1e-3));
  const exposure = within(0.55 + 0.5 * bright, 0.7, 1);
  return mean.map((channel) => exposure * Math.max(0.9, Math.sqrt(channel / Math.max(...mean)))) as Rgb;
}

/**
 * Light for a patch that covers `under`, given as fractions of the photo. It is the plane that best fits the cloth's
 * brightness there, leaving out cells of another color, so a logo on the hat or the wall behind it does not show
 * through. The caller disposes of the image.
 */
export function photoLight(tones: Tones, fit: PhotoFit, under: Box, widthIn: number): SkImage {
  const across = (cell: number): number => (((cell % SIDE) + 0.5) / SIDE - under.x) / under.width - 0.5;
  const down = (cell: number): number =>
    ((Math.floor(cell / SIDE) + 0.5) / SIDE - under.y) / under.height - 0.5;
  const near = CELLS.filter((cell) => Math.abs(across(cell)) < 0.7 && Math.abs(down(cell)) < 0.7);
  const level = (cell: number): number => Math.log(brightness(tones[cell]!) + 0.08);
  const usual = near.length > 0 ? rank(near.map(level), 0.5) : 0;
  const cloth = near.filter((cell) => Math.abs(level(cell) - usual) < 0.45);
  const slope = (position: (cell: number) => number): number => {
    const middle = cloth.reduce((sum, cell) => sum + position(cell), 0) / (cloth.length || 1);
    const rise = cloth.reduce((sum, cell) => sum + (position(cell) - middle) * (level(cell) - usual), 0);
    return within(rise / cloth.reduce((sum, cell) => sum + (position(cell) - middle) ** 2, 0.5), -0.5, 0.5);
  };
  const [slopeX, slopeY] = [slope(across), slope(down)];
  const room = roomLight(tones);

  const pixels = new Uint8Array(SIDE * SIDE * 4);
  for (const cell of CELLS) {
    const [x, y] = [within(across(cell), -0.8, 0.8), within(down(cell), -0.8, 0.8)];
    const rounding = 0.72 + 0.28 * Math.cos(facingAt(fit, x * widthIn));
    const shade = Math.min(1, 0.94 * rounding * Math.exp(slopeX * x + slopeY * y));
    pixels.set([...room.map((channel) => Math.round(255 * channel * shade)), 255], cell * 4);
  }
  return scoped((keep) => Skia.Image.MakeImage(RGBA, keep(Skia.Data.fromBytes(pixels)), SIDE * 4)!);
}
