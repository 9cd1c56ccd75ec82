import { plainText } from "./artEdits";
import type { PatchDesign } from "./patch";
import { findShape, presetOutline, type ShapePreset, type Size } from "./shapes";

/** A blank patch in the same finish. It holds nothing else of the design, so that equal finishes share a picture. */
export function swatchOf(patch: PatchDesign, shape: ShapePreset, size: Size): PatchDesign {
  const never = "1970-01-01T00:00:00.000Z";
  return {
    ...patch,
    id: "swatch",
    name: "",
    shapeType: "preset",
    presetId: shape.id,
    outline: presetOutline(shape, size),
    cornerRadiusIn: 0,
    widthIn: size[0],
    heightIn: size[1],
    texts: [],
    logo: null,
    createdAt: never,
    updatedAt: never,
  };
}

/** So small that its grain, threads and border show in a tile. */
export const closeUpOf = (patch: PatchDesign): PatchDesign =>
  swatchOf(patch, findShape("square")!, [1.2, 1.2]);

export function letteredCloseUpOf(patch: PatchDesign): PatchDesign {
  const swatch = swatchOf(patch, findShape("rounded-rectangle")!, [1.55, 1.02]);
  return { ...swatch, texts: [{ ...plainText(swatch, "letters", "Aa"), size: 0.46 }] };
}
