import { dequal } from "dequal";

import type { Mockup } from "./mockup";

function designOf(mockup: Mockup): unknown {
  const { baseType, hatModelId, colorwayId, photoUri, photoFit, lineup, placements, leftOff, patch } = mockup;
  const texts = patch.texts.map((text) => ({ ...text, id: "" }));
  return {
    hats: { baseType, hatModelId, colorwayId, photoUri, photoFit, lineup },
    patch: { ...patch, texts, id: "", name: "", createdAt: "", updatedAt: "" },
    placements,
    leftOff: [...leftOff].sort(),
  };
}

/** Whether two mockups would be made alike. Titles, customers, ids and dates do not count. */
export function sameDesign(a: Mockup, b: Mockup): boolean {
  return dequal(designOf(a), designOf(b));
}

/** Names a design, for the pictures that are cached of it. */
export const designFingerprint = (mockup: Mockup): string => JSON.stringify(designOf(mockup));
