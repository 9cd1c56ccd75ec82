import { PathVerb, Skia, type SkPath, type SkRect } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import type { PatchDesign, TextLayer } from "@/model/patch";
import { recent } from "@/render/recent";

import type { Font } from "./font";
import { extentOf, kerning, lettersOf, mapContours, type Contour } from "./letters";

type Wording = Pick<TextLayer, "content" | "size" | "arch" | "letterSpacing">;

/** One letter of a line. Its contours are in cap heights about its own middle, and its center is in inches. */
export interface SetLetter {
  character: string;
  contours: Contour[];
  center: Point;
  /** In radians, clockwise. */
  turn: number;
}

const CURVES = [PathVerb.Line, PathVerb.Quad, PathVerb.Cubic];
const layouts = recent<Contour[]>(48);

/** Where each letter that has ink stands, about the layer's own center. */
export function setLetters({ content, size, arch, letterSpacing }: Wording, font: Font): SetLetter[] {
  let pen = 0;
  const inked = lettersOf(content, font)
    .map((letter, index, letters) => {
      if (index > 0) pen += kerning(letters[index - 1]!, letter) + letterSpacing;
      const start = pen;
      pen += letter.advance;
      return { ...letter, start };
    })
    .filter((letter) => letter.contours.length > 0);
  const [first, last] = [inked[0], inked.at(-1)];
  if (!first || !last) return [];
  const left = first.start + extentOf(first.contours).left;
  const right = last.start + extentOf(last.contours).right;
  // Text too long for its circle takes a wider one, so that its ends never overlap.
  const curvature = Math.sign(arch) * Math.min(Math.abs(arch) * size, (2 * Math.PI) / (right - left + 0.6));

  return inked.map(({ character, contours, start, advance }) => {
    const along = start + advance / 2 - (left + right) / 2;
    const turn = along * curvature;
    const [x, y] =
      curvature === 0 ? [along, 0] : [Math.sin(turn) / curvature, (1 - Math.cos(turn)) / curvature];
    return {
      character,
      contours: mapContours(contours, (point) => [point[0] - advance / 2, point[1] + 0.5]),
      center: [x * size, y * size],
      turn,
    };
  });
}

/** Scales contours, turns them by so many radians, and moves their origin to `center`. */
function posed(contours: Contour[], [centerX, centerY]: Point, turn: number, scale: number): Contour[] {
  const [sin, cos] = [Math.sin(turn) * scale, Math.cos(turn) * scale];
  return mapContours(contours, (point) => [
    centerX + point[0] * cos - point[1] * sin,
    centerY + point[0] * sin + point[1] * cos,
  ]);
}

/** Names everything that decides the shape of a layer's letters. */
export const wordingKey = (wording: Wording, font: Font): string =>
  [font.id, wording.size, wording.arch, wording.letterSpacing, wording.content].join("|");

const contoursOf = (wording: Wording, font: Font): Contour[] =>
  layouts(wordingKey(wording, font), () =>
    setLetters(wording, font).flatMap(({ contours, center, turn }) =>
      posed(contours, center, turn, wording.size),
    ),
  );

/** The caller disposes of the path. */
export function contoursPath(contours: Contour[]): SkPath {
  const commands: number[][] = [];
  for (const contour of contours) {
    contour.forEach((points, index) =>
      commands.push([index === 0 ? PathVerb.Move : CURVES[points.length - 1]!, ...points.flat()]),
    );
    commands.push([PathVerb.Close]);
  }
  return Skia.Path.MakeFromCmds(commands)!;
}

/** The letters about the layer's own center, unturned, in inches. The caller disposes of the path. */
export const wordingPath = (wording: Wording, font: Font): SkPath => contoursPath(contoursOf(wording, font));

/**
 * The letters, without their outline, in inches from the patch's center at scale 1, y down. Joined letters overlap.
 * The caller disposes of the path.
 */
export function textPath(
  layer: TextLayer,
  font: Font,
  patch: Pick<PatchDesign, "widthIn" | "heightIn">,
): SkPath {
  const center: Point = [(layer.x - 0.5) * patch.widthIn, (layer.y - 0.5) * patch.heightIn];
  return contoursPath(posed(contoursOf(layer, font), center, (layer.rotation * Math.PI) / 180, 1));
}

/** How far the outline reaches outside the letters. */
export const outlineWidthIn = (layer: Pick<TextLayer, "outline" | "size">): number =>
  (layer.outline?.width ?? 0) * layer.size;

/** The extent of the ink, outline included, in inches about the layer's x and y, before it is turned. */
export function textBox(layer: Wording & Pick<TextLayer, "outline">, font: Font): SkRect {
  const contours = contoursOf(layer, font);
  const { left, top, right, bottom } = extentOf(contours);
  const margin = contours.length > 0 ? outlineWidthIn(layer) : 0;
  return {
    x: left - margin,
    y: top - margin,
    width: right - left + 2 * margin,
    height: bottom - top + 2 * margin,
  };
}
