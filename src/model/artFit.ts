import type { Point } from "./fields";
import { edgeIn } from "./outline";
import { hasThreadBorder, LOGO_LAYER_ID, type LogoLayer, type PatchDesign, type TextLayer } from "./patch";
import { turned } from "./polygon";
import { liesApart, liesInside, simplified } from "./sides";

/** The room that wording takes when set straight, in capital heights. `top` and `bottom` are from the capitals' middle. */
export type MeasureText = (layer: TextLayer) => { width: number; top: number; bottom: number };

export const MIN_TEXT_IN = 0.04;

const GAP_IN = 0.05;
/** Arched text stops short of a half circle, which leaves the other half to a second line. */
const MAX_SWEEP_RADIANS = 2.85;
const ARC_STEPS = 10;

/** Where art may go: inside the edge, clear of the border and stitching, and off other art. */
export interface Room {
  edge: Point[];
  marginIn: number;
  taken: Point[][];
}

/** Turns points about a layer's center and moves them to its place, in inches from the patch's center. */
function posed(points: Point[], layer: TextLayer | LogoLayer, patch: PatchDesign): Point[] {
  return points
    .map(([x, y]) => turned(x, y, layer.rotation))
    .map(([x, y]) => [(layer.x - 0.5) * patch.widthIn + x, (layer.y - 0.5) * patch.heightIn + y]);
}

export const logoAspect = ({ visible }: Pick<LogoLayer, "visible">): number => visible.width / visible.height;

/** The strip that a layer takes up, about its center and before it is turned. */
export interface Band {
  lengthIn: number;
  topIn: number;
  bottomIn: number;
  arch: number;
}

export function logoBand(logo: LogoLayer, patch: PatchDesign): Band {
  const lengthIn = logo.scale * patch.widthIn;
  const bottomIn = lengthIn / logoAspect(logo) / 2;
  return { lengthIn, topIn: -bottomIn, bottomIn, arch: 0 };
}

export function textBand(text: TextLayer, measure: MeasureText): Band {
  const { width, top, bottom } = measure(text);
  const rim = text.outline?.width ?? 0;
  const { size, arch } = text;
  return {
    lengthIn: (width + 2 * rim) * size,
    topIn: (top - rim) * size,
    bottomIn: (bottom + rim) * size,
    arch,
  };
}

/** Along the top from left to right, and back along the bottom. */
export function ringOf({ lengthIn, topIn, bottomIn, arch }: Band): Point[] {
  const steps = arch === 0 ? 1 : ARC_STEPS;
  const line = (offsetIn: number): Point[] =>
    Array.from({ length: steps + 1 }, (_, step) => {
      const along = (step / steps - 0.5) * lengthIn;
      if (arch === 0) return [along, offsetIn];
      const radius = 1 / arch - offsetIn;
      return [radius * Math.sin(along * arch), 1 / arch - radius * Math.cos(along * arch)];
    });
  return [...line(topIn), ...line(bottomIn).reverse()];
}

export const logoFootprint = (logo: LogoLayer, patch: PatchDesign): Point[] =>
  posed(ringOf(logoBand(logo, patch)), logo, patch);

export const textFootprint = (text: TextLayer, patch: PatchDesign, measure: MeasureText): Point[] =>
  posed(ringOf(textBand(text, measure)), text, patch);

/** How far in from the edge the border and stitching reach. */
export function trimIn(patch: PatchDesign): number {
  // PVC has a molded rim and a sewing groove, whatever its border.
  const borderIn = patch.material === "pvc" ? 0.16 : hasThreadBorder(patch) ? 0.12 : 0;
  const firstRowIn = Math.max(0.13, borderIn + 0.06);
  return { none: borderIn, single: firstRowIn, double: firstRowIn + 0.07 }[patch.stitchType];
}

/** The room left for one layer by the patch's edge and its other layers. */
export function roomFor(layerId: string, patch: PatchDesign, measure: MeasureText): Room {
  const texts = patch.texts.filter((text) => text.id !== layerId && text.content.trim() !== "");
  return {
    edge: simplified(edgeIn(patch), 0.015),
    marginIn: Math.min(0.1 + trimIn(patch), Math.min(patch.widthIn, patch.heightIn) * 0.2),
    taken: [
      ...texts.map((text) => textFootprint(text, patch, measure)),
      ...(patch.logo && layerId !== LOGO_LAYER_ID ? [logoFootprint(patch.logo, patch)] : []),
    ],
  };
}

export const fitsIn = (room: Room, footprint: Point[]): boolean =>
  liesInside(footprint, room.edge, room.marginIn) &&
  room.taken.every((other) => liesApart(footprint, other, GAP_IN));

/** The largest size up to `most` that fits, given that `least` does. */
export function largest(least: number, most: number, fits: (size: number) => boolean): number {
  if (fits(most)) return most;
  let [low, high] = [least, most];
  for (let step = 0; step < 9; step++) {
    const middle = (low + high) / 2;
    if (fits(middle)) low = middle;
    else high = middle;
  }
  return low;
}

function textFits(text: TextLayer, patch: PatchDesign, room: Room, measure: MeasureText): boolean {
  const sweep = measure(text).width * text.size * Math.abs(text.arch);
  return sweep <= MAX_SWEEP_RADIANS && fitsIn(room, textFootprint(text, patch, measure));
}

/** Sizes text that follows its wording. Text that the user has put over other art, or on the border, is left to overlap it. */
export function fittedText(text: TextLayer, patch: PatchDesign, measure: MeasureText): TextLayer {
  if (text.fitSize === undefined || text.content.trim() === "") return text;
  const { edge, marginIn, taken } = roomFor(text.id, patch, measure);
  const smallest = textFootprint({ ...text, size: MIN_TEXT_IN }, patch, measure);
  const margin = [marginIn, 0].find((inset) => liesInside(smallest, edge, inset));
  if (margin === undefined) return text;
  const room = { edge, marginIn: margin, taken: taken.filter((other) => liesApart(smallest, other, GAP_IN)) };
  const size = largest(MIN_TEXT_IN, text.fitSize, (size) =>
    textFits({ ...text, size }, patch, room, measure),
  );
  return { ...text, size };
}

/** Shrinks the logo where it stands, until it is inside the room. */
export function fittedLogo(logo: LogoLayer, patch: PatchDesign, room: Room): LogoLayer {
  const fits = (scale: number): boolean => fitsIn(room, logoFootprint({ ...logo, scale }, patch));
  const least = logo.scale / 20;
  return fits(least) ? { ...logo, scale: largest(least, logo.scale, fits) } : logo;
}

export interface Spot {
  x: number;
  y: number;
  size: number;
}

const STEPS_OUT = Array.from(
  { length: 17 },
  (_, index) => (Math.ceil(index / 2) * (index % 2 ? 1 : -1)) / 20,
);

/** Tries the center first and works outward. A spot off the center has to be clearly roomier to win. */
function roomiest(least: number, most: number, fits: (spot: Spot) => boolean): Spot | null {
  let best: Spot | null = null;
  for (const x of [0.5, 0.35, 0.65, 0.2, 0.8])
    for (const y of STEPS_OUT.map((step) => 0.5 + step)) {
      const toWin: number = best ? best.size * (x === best.x ? 1.06 : 1.3) : least;
      if (toWin <= most && fits({ x, y, size: toWin }))
        best = { x, y, size: largest(toWin, most, (size) => fits({ x, y, size })) };
    }
  return best;
}

/** Where the logo can be largest; the spot's size is the logo's scale. */
export const spotForLogo = (logo: LogoLayer, patch: PatchDesign, room: Room): Spot | null =>
  roomiest(Math.min(0.04, 0.04 * logoAspect(logo)), 1, ({ x, y, size }) =>
    fitsIn(room, logoFootprint({ ...logo, x, y, scale: size }, patch)),
  );

export function spotForText(text: TextLayer, patch: PatchDesign, measure: MeasureText): Spot | null {
  const room = roomFor(text.id, patch, measure);
  return roomiest(MIN_TEXT_IN, text.fitSize ?? text.size, (spot) =>
    textFits({ ...text, ...spot }, patch, room, measure),
  );
}
