import { findColorway } from "@/catalog/hats";
import { type Angle, ANGLES, type Colorway } from "@/model/hat";
import type { Mockup, Placement } from "@/model/mockup";
import { photoSurface, type Surface } from "@/model/photoSurface";
import { madeAngles, placementOn } from "@/model/placement";

import { recent } from "./recent";

export interface MadePatch {
  angle: Angle;
  placement: Placement;
  widthIn: number;
  heightIn: number;
}

const SQUARE = { width: 1, height: 1 };
const surfaces = recent<Surface>(16);

export function colorwayOf(mockup: Pick<Mockup, "hatModelId" | "colorwayId">): Colorway {
  const blank = findColorway(mockup);
  if (!blank) throw new Error("This mockup's hat is not in the catalog. Update the app to open it.");
  return blank.colorway;
}

/** The angles that this mockup's hat can be seen from. A photo has one. */
export const anglesOf = (mockup: Mockup): Angle[] =>
  mockup.photoFit ? ["front"] : ANGLES.filter((angle) => colorwayOf(mockup).views[angle]);

/** The angle itself where the hat has it, and otherwise the front. */
export const availableAngle = (mockup: Mockup, angle: Angle): Angle =>
  anglesOf(mockup).includes(angle) ? angle : "front";

export function surfaceOf(mockup: Mockup, angle: Angle): Surface {
  const { photoFit } = mockup;
  if (photoFit) {
    const rotation = mockup.placements.front?.rotation ?? 0;
    return surfaces(JSON.stringify([photoFit, rotation]), () => photoSurface(photoFit, rotation));
  }
  const { views } = colorwayOf(mockup);
  const { image, patchArea, fitArea, warp } = views[angle] ?? views.front;
  return surfaces(image, () => ({ patchArea, fitArea, warp, frame: SQUARE, bend: null }));
}

/** Each patch that gets made for this hat, at its finished size. */
export function madePatches(mockup: Mockup): MadePatch[] {
  const { widthIn, heightIn } = mockup.patch;
  const available = anglesOf(mockup);
  return madeAngles(mockup).flatMap((angle) => {
    const placement = available.includes(angle) && placementOn(mockup, angle, surfaceOf(mockup, angle));
    if (!placement) return [];
    return { angle, placement, widthIn: widthIn * placement.scale, heightIn: heightIn * placement.scale };
  });
}
