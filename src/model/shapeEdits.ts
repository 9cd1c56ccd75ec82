import { polygonCentroid } from "d3-polygon";

import { withLogo, withTextsFitted } from "./artEdits";
import { fittedLogo, largest, logoFootprint, type MeasureText, MIN_TEXT_IN, roomFor } from "./artFit";
import { clamp } from "./clamp";
import { MAX_OUTLINE_POINTS, type OutlineProblem, outlineProblem, withFewerPoints } from "./customOutline";
import type { Point } from "./fields";
import { edgeIn, roundCorners, sharpCornersIn } from "./outline";
import { LOGO_LAYER_ID, MAX_PATCH_IN, MIN_PATCH_IN, type PatchDesign } from "./patch";
import { boundsOf, liesInside, normalized, simplified } from "./sides";
import { findShape, presetOutline, type ShapePreset, type Size } from "./shapes";

/** The least that the art as a whole is shrunk to, for a preset and for a drawn outline. */
const LEAST_AS_ONE = 0.72;
const LEAST_IN_DRAWN = 0.25;
/** A traced line ends where it began, and a corner that adds less than this is such a repeat. */
const SLIVER_SQUARE_IN = 0.0004;

// The user drew no points here, so the advice is about what they can change.
const CONTOUR_PROBLEMS: Partial<Record<OutlineProblem["kind"], string>> = {
  narrow: "The art is too small to cut around. Make it larger, or widen the margin.",
  large: "That would be too large for a hat. Make the art smaller, or narrow the margin.",
};
const CONTOUR_TOO_INTRICATE = "The art's edge is too intricate to cut along. Widen the margin.";

const allowedSize = ([widthIn, heightIn]: Size): Size => [
  clamp(widthIn, MIN_PATCH_IN, MAX_PATCH_IN),
  clamp(heightIn, MIN_PATCH_IN, MAX_PATCH_IN),
];

/** Puts the art in a frame of another size: scaled by `factor` about `center`, which is in the old frame's inches. */
function reframed(patch: PatchDesign, [widthIn, heightIn]: Size, factor: number, center: Point): PatchDesign {
  const moved = ({ x, y }: { x: number; y: number }): { x: number; y: number } => ({
    x: 0.5 + (((x - 0.5) * patch.widthIn - center[0]) * factor) / widthIn,
    y: 0.5 + (((y - 0.5) * patch.heightIn - center[1]) * factor) / heightIn,
  });
  const scaled = (sizeIn: number): number => clamp(sizeIn * factor, MIN_TEXT_IN, MAX_PATCH_IN);
  const { logo } = patch;
  return {
    ...patch,
    widthIn,
    heightIn,
    logo: logo && {
      ...logo,
      ...moved(logo),
      scale: Math.min(4, (logo.scale * patch.widthIn * factor) / widthIn),
    },
    texts: patch.texts.map((text) => ({
      ...text,
      ...moved(text),
      size: scaled(text.size),
      fitSize: text.fitSize && scaled(text.fitSize),
      arch: clamp(text.arch / factor, -4, 4),
    })),
  };
}

/** Where a shape's weight is, from its center: low in a triangle, and high in a shield. */
const middleOf = (patch: PatchDesign): Point => polygonCentroid(edgeIn(patch));

/** Whether all of the art is inside the border and stitching. */
function holdsItsArt(patch: PatchDesign, measure: MeasureText): boolean {
  const { edge, marginIn, taken } = roomFor("", patch, measure);
  return taken.every((footprint) => liesInside(footprint, edge, marginIn * 0.9));
}

/**
 * The art keeps its proportions. It follows the patch's size and shrinks a little as one piece where the new edge is
 * in its way, and only then does each layer give way by itself.
 */
function resized(
  patch: PatchDesign,
  size: Size,
  shape: Partial<PatchDesign>,
  measure: MeasureText,
): PatchDesign {
  const [widthIn, heightIn] = size;
  const free = patch.texts.every((text) => text.fitSize !== undefined && text.arch === 0 && text.x === 0.5);
  const byHeight = heightIn / patch.heightIn;
  // A centered column can refit itself to any width. Other arrangements scale as one piece.
  const full =
    free && (patch.logo?.x ?? 0.5) === 0.5 ? byHeight : Math.min(widthIn / patch.widthIn, byHeight);
  const [from, to] = [middleOf(patch)[1], middleOf({ ...patch, widthIn, heightIn, ...shape })[1]];
  // Rounded, so that art on the center line of a symmetric shape stays exactly on it.
  const scaledBy = (factor: number): PatchDesign => ({
    ...reframed(patch, size, factor, [0, Math.round((from - to / factor) * 1000) / 1000]),
    ...shape,
  });
  const reshaped = shape.presetId !== undefined && shape.presetId !== patch.presetId;
  let next = scaledBy(
    reshaped ? largest(full * LEAST_AS_ONE, full, (factor) => holdsItsArt(scaledBy(factor), measure)) : full,
  );
  if (patch.logo && next.logo && liesInside(logoFootprint(patch.logo, patch), edgeIn(patch), 0))
    next = withLogo(
      next,
      fittedLogo(next.logo, next, { ...roomFor(LOGO_LAYER_ID, next, measure), taken: [] }),
    );
  return withTextsFitted(next, measure);
}

export function withPreset(
  patch: PatchDesign,
  shape: ShapePreset,
  size: Size,
  measure: MeasureText,
): PatchDesign {
  const outline = presetOutline(shape, size);
  return resized(
    patch,
    size,
    { shapeType: "preset", presetId: shape.id, outline, cornerRadiusIn: 0 },
    measure,
  );
}

/** Keeps the shape, which is drawn anew if it is a preset. */
export function withSize(patch: PatchDesign, wanted: Size, measure: MeasureText): PatchDesign {
  const shape = findShape(patch.presetId);
  const size = allowedSize(wanted);
  return shape ? withPreset(patch, shape, size, measure) : resized(patch, size, {}, measure);
}

/** The corners of the present shape in inches from its center, few enough to be edited. */
export const cornersOf = (patch: PatchDesign): Point[] =>
  patch.shapeType === "custom"
    ? sharpCornersIn(patch)
    : withFewerPoints(simplified(edgeIn(patch), 0.02), 12, patch.widthIn * patch.heightIn * 0.01);

/**
 * Cuts the patch to these corners, in inches from its present center. The art stays where it is against them.
 * Throws with the reason if they are not an outline.
 */
export function withCorners(patch: PatchDesign, corners: Point[], cornerRadiusIn: number): PatchDesign {
  const problem = outlineProblem(corners);
  if (problem) throw new Error(problem.message);
  const { left, top, width, height } = boundsOf(roundCorners(corners, cornerRadiusIn));
  const size: Size = allowedSize([width, height]);
  return {
    ...reframed(patch, size, 1, [left + width / 2, top + height / 2]),
    shapeType: "custom",
    presetId: null,
    outline: normalized(corners),
    cornerRadiusIn,
  };
}

/** Takes a drawn outline. Art that the new edge would cut into is brought inside it. */
export function withDrawnOutline(
  patch: PatchDesign,
  corners: Point[],
  cornerRadiusIn: number,
  measure: MeasureText,
): PatchDesign {
  const cut = withCorners(patch, corners, cornerRadiusIn);
  if (holdsItsArt(cut, measure)) return cut;
  const [middleX, middleY] = middleOf(cut);
  const size: Size = [cut.widthIn, cut.heightIn];
  // The old frame's middle goes to the new shape's, since the art was arranged about that.
  const scaledBy = (factor: number): PatchDesign => {
    const { logo, texts } = reframed(patch, size, factor, [
      -middleX / factor,
      middleOf(patch)[1] - middleY / factor,
    ]);
    return { ...cut, logo, texts };
  };
  const fits = (factor: number): boolean => holdsItsArt(scaledBy(factor), measure);
  // Art that bleeds off the edge on purpose, or a hollow shape with no room in its middle, is left as it was drawn.
  const inside = holdsItsArt(patch, measure) && fits(LEAST_IN_DRAWN);
  return withTextsFitted(inside ? scaledBy(largest(LEAST_IN_DRAWN, 1, fits)) : cut, measure);
}

/** Cuts the patch along a traced contour, whose corners are rounded as far as the margin allows. */
export function withContour(patch: PatchDesign, contour: Point[], marginIn: number): PatchDesign {
  const corners = withFewerPoints(simplified(contour, 0.01), MAX_OUTLINE_POINTS, SLIVER_SQUARE_IN);
  const problem = outlineProblem(corners);
  if (problem) throw new Error(CONTOUR_PROBLEMS[problem.kind] ?? CONTOUR_TOO_INTRICATE);
  return withCorners(patch, corners, marginIn);
}
