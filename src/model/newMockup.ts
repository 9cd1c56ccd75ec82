import type { Point } from "./fields";
import type { HatChoice, Mockup } from "./mockup";
import { roundCorners } from "./outline";
import type { PatchDesign } from "./patch";

/** The id and time that a new record takes. */
export interface Stamp {
  id: string;
  now: string;
}

/** The trade's commonest patch: 3 x 2 in rawhide leatherette with one row of stitches. */
export function newPatch({ id, now }: Stamp): PatchDesign {
  const corners: Point[] = [
    [0, 0],
    [3, 0],
    [3, 2],
    [0, 2],
  ];
  return {
    id,
    name: "",
    shapeType: "preset",
    presetId: "rounded-rectangle",
    outline: roundCorners(corners, 0.3).map(([x, y]) => [x / 3, y / 2]),
    cornerRadiusIn: 0,
    widthIn: 3,
    heightIn: 2,
    material: "leather",
    fillColor: "#b9793f",
    engraveColor: "#1c1512",
    borderStyle: "raw",
    borderColor: "#1c1512",
    stitchType: "single",
    stitchColor: "#e3cfa6",
    texts: [],
    logo: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function newMockup(stamp: Stamp, hat: HatChoice, patch: PatchDesign = newPatch(stamp)): Mockup {
  return {
    id: stamp.id,
    title: "",
    customerName: null,
    baseType: "catalog",
    hatModelId: hat.hatModelId,
    colorwayId: hat.colorwayId,
    photoUri: null,
    photoFit: null,
    lineup: [],
    patch,
    placements: {},
    leftOff: [],
    version: 0,
    thumbnailUri: null,
    createdAt: stamp.now,
    updatedAt: stamp.now,
  };
}
