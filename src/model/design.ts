import { dequal } from "dequal";

import { furtherHats } from "./lineup";
import type { Mockup } from "./mockup";

/** All that decides how a mockup is made, under the names that a shop would give its parts. */
function designOf(mockup: Mockup): Record<string, unknown> {
  const { hatModelId, colorwayId, photoUri, photoFit, placements, leftOff } = mockup;
  const { id: _id, name: _name, createdAt: _createdAt, updatedAt: _updatedAt, ...patch } = mockup.patch;
  const { widthIn, heightIn, material, fillColor, engraveColor, texts, logo, ...edge } = patch;
  const { borderStyle, borderColor, stitchType, stitchColor, ...shape } = edge;
  return {
    hat: { hatModelId, colorwayId, photoUri, photoFit },
    lineup: furtherHats(mockup),
    shape,
    size: { widthIn, heightIn },
    material: { material, fillColor, engraveColor },
    border: { borderStyle, borderColor },
    stitching: { stitchType, stitchColor },
    text: texts.map((text) => ({ ...text, id: "" })),
    logo,
    placement: { placements, leftOff: [...leftOff].sort() },
  };
}

/** The parts that differ, such as "text" and "placement". Titles, customers, ids and dates do not count. */
export function designChanges(a: Mockup, b: Mockup): string[] {
  const [before, after] = [designOf(a), designOf(b)];
  return Object.keys(before).filter((part) => !dequal(before[part], after[part]));
}

export const sameDesign = (a: Mockup, b: Mockup): boolean => designChanges(a, b).length === 0;

/** Names a design, for the pictures that are cached of it. */
export const designFingerprint = (mockup: Mockup): string => JSON.stringify(designOf(mockup));
