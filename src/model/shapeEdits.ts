import { withLogo, withTextsFitted } from "./artEdits";
import { fittedLogo, logoFootprint, type MeasureText, MIN_TEXT_IN, roomFor } from "./artFit";
import { clamp } from "./clamp";
import { MAX_OUTLINE_POINTS, outlineProblem, withFewerPoints } from "./customOutline";
import type { Point } from "./fields";
import { edgeIn } from "./outline";
import { LOGO_LAYER_ID, MAX_PATCH_IN, MIN_PATCH_IN, type PatchDesign } from "./patch";
import { boundsOf, liesInside, normalized, simplified } from "./sides";
import { findShape, presetOutline, type ShapePreset, type Size } from "./shapes";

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

/** The art keeps its proportions: it follows the patch's height, and then gives way where the new edge is in its way. */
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
  const factor =
    free && (patch.logo?.x ?? 0.5) === 0.5 ? byHeight : Math.min(widthIn / patch.widthIn, byHeight);
  let next = { ...reframed(patch, size, factor, [0, 0]), ...shape };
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

/** Sets one side. A circle or a square takes it for both. */
export function withSide(
  patch: PatchDesign,
  side: "widthIn" | "heightIn",
  inches: number,
  measure: MeasureText,
): PatchDesign {
  const length = clamp(inches, MIN_PATCH_IN, MAX_PATCH_IN);
  const shape = findShape(patch.presetId);
  const typed: Size = side === "widthIn" ? [length, patch.heightIn] : [patch.widthIn, length];
  const size: Size = shape?.equalSides ? [length, length] : typed;
  return shape ? withPreset(patch, shape, size, measure) : resized(patch, size, {}, measure);
}

/** The corners of the present shape in inches from its center, few enough to be edited. */
export const cornersOf = (patch: PatchDesign): Point[] =>
  patch.shapeType === "custom"
    ? edgeIn({ ...patch, cornerRadiusIn: 0 })
    : withFewerPoints(simplified(edgeIn(patch), 0.02), 12, patch.widthIn * patch.heightIn * 0.01);

/**
 * Cuts the patch to these corners, in inches from its present center. The art stays where it is against them.
 * Throws with the reason if they are not an outline.
 */
export function withCorners(patch: PatchDesign, corners: Point[], cornerRadiusIn: number): PatchDesign {
  const problem = outlineProblem(corners);
  if (problem) throw new Error(problem.message);
  const { left, top, width, height } = boundsOf(corners);
  return {
    ...reframed(patch, [width, height], 1, [left + width / 2, top + height / 2]),
    shapeType: "custom",
    presetId: null,
    outline: normalized(corners),
    cornerRadiusIn,
  };
}

/** Cuts the patch along a traced contour, whose corners are rounded as far as the margin allows. */
export const withContour = (patch: PatchDesign, contour: Point[], marginIn: number): PatchDesign =>
  withCorners(patch, withFewerPoints(simplified(contour, 0.01), MAX_OUTLINE_POINTS), marginIn);
