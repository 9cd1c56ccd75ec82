import type { Point } from "./fields";
import { roundCorners } from "./outline";
import { normalized } from "./sides";

/** Width and height in inches. */
export type Size = [number, number];

export interface ShapePreset {
  id: string;
  name: string;
  /** The sizes that shops order, the commonest first. */
  sizes: [Size, ...Size[]];
  equalSides?: true;
  /** The edge in inches at this size, clockwise. It is drawn anew for each size, so that corners stay round. */
  edge: (width: number, height: number) => Point[];
}

const sample = (steps: number, at: (t: number) => Point): Point[] =>
  Array.from({ length: steps + 1 }, (_, step) => at(step / steps));

const arc = (x: number, y: number, radiusX: number, radiusY: number, from: number, to: number): Point[] =>
  sample(Math.ceil(Math.abs(to - from) * 128), (t) => {
    const angle = (from + (to - from) * t) * 2 * Math.PI;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });

/** Reads `x, y, x, y…` as points. */
const pairs = (...values: number[]): Point[] =>
  values.flatMap((value, index): Point[] => (index % 2 ? [] : [[value, values[index + 1]!]]));

/** A cubic curve through four `x, y` pairs, without its first point. */
function curve(...values: number[]): Point[] {
  const [a, b, c, d] = pairs(...values) as [Point, Point, Point, Point];
  return sample(24, (t) => {
    const along = (axis: 0 | 1): number =>
      (1 - t) ** 3 * a[axis] + 3 * (1 - t) * t * ((1 - t) * b[axis] + t * c[axis]) + t ** 3 * d[axis];
    return [along(0), along(1)];
  }).slice(1);
}

/** Completes the right half of a shape, given from the top to the bottom with x measured from the middle. */
const mirrored = (half: Point[]): Point[] => [
  ...half,
  ...half
    .filter(([x]) => x > 1e-9)
    .map(([x, y]): Point => [-x, y])
    .reverse(),
];

/** A symmetric shape whose right half is given as fractions of the size. */
const symmetric =
  (half: Point[], radiusIn: number): ShapePreset["edge"] =>
  (width, height) =>
    roundCorners(
      mirrored(half).map(([x, y]) => [x * width, y * height]),
      Math.min(radiusIn, Math.min(width, height) * 0.15),
    );

const BOX = pairs(0.5, 0, 0.5, 1);
const oval: ShapePreset["edge"] = (width, height) => arc(0, 0, width / 2, height / 2, 0, 1).slice(1);

const WIDE = pairs(3, 2, 3.5, 2, 3.25, 2.25, 3, 1.5, 2.5, 1.5, 1.5, 1) as ShapePreset["sizes"];
const LONG = pairs(3.25, 1.5, 3.5, 1.75, 3, 1.25, 2.5, 1, 2, 0.8) as ShapePreset["sizes"];
const EVEN = pairs(2.25, 2.25, 2, 2, 2.5, 2.5, 1.5, 1.5, 1.25, 1.25) as ShapePreset["sizes"];
const TALL = pairs(2.1, 2.35, 2, 2.25, 1.75, 2, 1.2, 1.4) as ShapePreset["sizes"];
const POINTED = pairs(3.5, 2.25, 3.25, 2, 3, 1.75, 2.35, 2.35) as ShapePreset["sizes"];

export const SHAPES: ShapePreset[] = [
  { id: "rounded-rectangle", name: "Rounded", sizes: WIDE, edge: symmetric(BOX, 0.3) },
  { id: "rectangle", name: "Rectangle", sizes: WIDE, edge: symmetric(BOX, 0.04) },
  { id: "circle", name: "Circle", sizes: EVEN, equalSides: true, edge: oval },
  { id: "oval", name: "Oval", sizes: WIDE, edge: oval },
  {
    id: "hexagon",
    name: "Hexagon",
    sizes: WIDE,
    edge: (width, height) => {
      const shoulder = width / 2 - Math.min(height * 0.289, width / 4);
      return roundCorners(mirrored(pairs(shoulder, 0, width / 2, height / 2, shoulder, height)), 0.12);
    },
  },
  {
    id: "shield",
    name: "Shield",
    sizes: TALL,
    edge: symmetric([...pairs(0.5, 0, 0.5, 0.48), ...curve(0.5, 0.48, 0.5, 0.76, 0.28, 0.91, 0, 1)], 0.1),
  },
  { id: "square", name: "Square", sizes: EVEN, equalSides: true, edge: symmetric(BOX, 0.14) },
  {
    id: "pill",
    name: "Pill",
    sizes: LONG,
    edge: (width, height) => roundCorners(mirrored(pairs(width / 2, 0, width / 2, height)), width + height),
  },
  {
    id: "honeycomb",
    name: "Tall hex",
    sizes: TALL,
    edge: symmetric(pairs(0, 0, 0.5, 0.25, 0.5, 0.75, 0, 1), 0.14),
  },
  {
    id: "crest",
    name: "Crest",
    sizes: TALL,
    edge: symmetric(
      [
        ...pairs(0, 0),
        ...curve(0, 0, 0.14, 0.08, 0.3, 0.12, 0.5, 0.11),
        ...curve(0.5, 0.11, 0.53, 0.6, 0.44, 0.84, 0, 1),
      ],
      0.1,
    ),
  },
  { id: "diamond", name: "Diamond", sizes: POINTED, edge: symmetric(pairs(0, 0, 0.5, 0.5, 0, 1), 0.14) },
  {
    id: "arch",
    name: "Arch",
    sizes: pairs(2.5, 2.25, 3, 2, 2, 2.25, 1.4, 1.25) as ShapePreset["sizes"],
    edge: (width, height) => {
      const rise = Math.min(width / 2, height * 0.62);
      const half = [...arc(0, rise, width / 2, rise, -0.25, 0), ...pairs(width / 2, height)];
      return roundCorners(mirrored(half), 0.14);
    },
  },
  {
    id: "barrel",
    name: "Barrel",
    sizes: WIDE,
    edge: symmetric(
      [
        ...pairs(0, 0),
        ...curve(0, 0, 0.18, 0, 0.35, 0.05, 0.5, 0.15),
        ...pairs(0.5, 0.85),
        ...curve(0.5, 0.85, 0.35, 0.95, 0.18, 1, 0, 1),
      ],
      0.1,
    ),
  },
  {
    id: "octagon",
    name: "Octagon",
    sizes: WIDE,
    edge: (width, height) => {
      const cut = Math.min(width, height) * 0.22;
      const side = width / 2;
      const half = pairs(side - cut, 0, side, cut, side, height - cut, side - cut, height);
      return roundCorners(mirrored(half), 0.06);
    },
  },
  {
    id: "ticket",
    name: "Ticket",
    sizes: WIDE,
    edge: (width, height) => {
      const notch = Math.min(width, height) * 0.15;
      return mirrored([
        ...arc(width / 2, 0, notch, notch, 0.5, 0.25),
        ...arc(width / 2, height, notch, notch, 0.75, 0.5),
      ]);
    },
  },
  {
    id: "banner",
    name: "Banner",
    sizes: LONG,
    edge: (width, height) => {
      const notch = Math.min(height * 0.22, width * 0.15);
      const half = pairs(width / 2, 0, width / 2 - notch, height / 2, width / 2, height);
      return roundCorners(mirrored(half), 0.05);
    },
  },
  {
    id: "keystone",
    name: "Keystone",
    sizes: WIDE,
    edge: symmetric(pairs(0.5, 0, 0.39, 1), 0.22),
  },
  {
    id: "seal",
    name: "Seal",
    sizes: EVEN,
    equalSides: true,
    edge: () =>
      sample(216, (t) => {
        const radius = 1 + 0.035 * Math.cos(t * 24 * 2 * Math.PI);
        return [radius * Math.cos(t * 2 * Math.PI), radius * Math.sin(t * 2 * Math.PI)];
      }).slice(1),
  },
  {
    id: "arrowhead",
    name: "Arrowhead",
    sizes: TALL,
    edge: symmetric(
      [...pairs(0.3, 0, 0.33, 0.13, 0.5, 0.17), ...curve(0.5, 0.17, 0.52, 0.55, 0.32, 0.84, 0, 1)],
      0.1,
    ),
  },
  {
    id: "triangle",
    name: "Triangle",
    sizes: pairs(2.75, 2.35, 2.5, 2.15, 1.5, 1.3) as ShapePreset["sizes"],
    edge: symmetric(pairs(0, 0, 0.5, 1), 0.26),
  },
];

export const findShape = (id: string | null): ShapePreset | undefined =>
  SHAPES.find((shape) => shape.id === id);

export const presetOutline = (shape: ShapePreset, [width, height]: Size): Point[] =>
  normalized(shape.edge(width, height));
