import { withSheet } from "./finishes";
import { withSampleOf } from "./layoutEdits";
import { CLASSIC } from "./layouts";
import type { HatChoice, Mockup } from "./mockup";
import { blendsInto, SHEETS } from "./palettes";
import type { PatchDesign } from "./patch";
import { findShape, presetOutline } from "./shapes";

/** The id and time that a new record takes. */
export interface Stamp {
  id: string;
  now: string;
}

/** The trade's commonest patch: 3 x 2 in rawhide leatherette with one row of stitches. */
export function newPatch({ id, now }: Stamp): PatchDesign {
  const sheet = SHEETS.rawhide;
  return {
    id,
    name: "",
    shapeType: "preset",
    presetId: "rounded-rectangle",
    outline: presetOutline(findShape("rounded-rectangle")!, [3, 2]),
    cornerRadiusIn: 0,
    widthIn: 3,
    heightIn: 2,
    material: "leather",
    fillColor: sheet.hex,
    engraveColor: sheet.engraveColor,
    borderStyle: "raw",
    borderColor: sheet.engraveColor,
    stitchType: "single",
    stitchColor: sheet.stitchColor,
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

/** What a tap on a hat opens: a finished patch to show the customer, whose sample wording gives way to their own. */
export function starterMockup(stamp: Stamp, hat: HatChoice, hatColor?: string): Mockup {
  const patch = withSampleOf(newPatch(stamp), CLASSIC);
  const lost = hatColor !== undefined && blendsInto(patch.fillColor, hatColor);
  return newMockup(stamp, hat, lost ? withSheet(patch, SHEETS.blackGold, null) : patch);
}
