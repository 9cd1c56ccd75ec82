import { findColorway } from "@/catalog/hats";
import { withHat } from "@/model/edits";
import { type Angle, ANGLES } from "@/model/hat";
import { furtherHats } from "@/model/lineup";
import type { HatChoice, Mockup } from "@/model/mockup";
import { overhangs } from "@/model/placement";

import { anglesOf, type MadePatch, madePatches, surfaceOf } from "./surfaces";

/** Whether this version of the app has the mockup's hat. */
export const isDrawable = (mockup: Mockup): boolean =>
  mockup.baseType === "photo" || findColorway(mockup) !== undefined;

/** The patches that get made. Their sizes can depend on the hat, so an unknown hat has none. */
export const patchesOf = (mockup: Mockup): MadePatch[] => (isDrawable(mockup) ? madePatches(mockup) : []);

export const firstMadeAngle = (mockup: Mockup): Angle => patchesOf(mockup)[0]?.angle ?? "front";

/**
 * The design with just the patches that get made, each at its finished size. A patch that was never placed would
 * otherwise shrink to fit each hat, though one size is cut for them all.
 */
export function asMade(mockup: Mockup): Mockup {
  if (!isDrawable(mockup)) return mockup;
  const placements = Object.fromEntries(
    madePatches(mockup).map(({ angle, placement }) => [angle, placement]),
  );
  const leftOff = ANGLES.filter((angle) => !placements[angle === "angled" ? "front" : angle]);
  return { ...mockup, placements, leftOff };
}

/** The design as it gets made, on another hat. Of a placement on a photo only the size carries over. */
export function wornOn(mockup: Mockup, hat: HatChoice): Mockup {
  const made = asMade(mockup);
  const { front } = made.placements;
  const worn = { ...withHat(made, hat), lineup: [] };
  if (mockup.baseType !== "photo" || !front) return worn;
  return { ...worn, placements: { front: { x: 0, y: 0, rotation: 0, scale: front.scale } } };
}

/** The design on its own hat, and then on each hat of its lineup. */
export const lineupOf = (mockup: Mockup): Mockup[] => [
  { ...asMade(mockup), lineup: [] },
  ...furtherHats(mockup).map((hat) => wornOn(mockup, hat)),
];

/** The view that shows most of both the hat and its first patch. */
export function showcaseAngle(mockup: Mockup): Angle {
  const angle = firstMadeAngle(mockup);
  return angle === "front" && anglesOf(mockup).includes("angled") ? "angled" : angle;
}

/** Whether any patch is too large for its place on this hat. */
export const overhangsHat = (mockup: Mockup): boolean =>
  madePatches(mockup).some(({ angle, placement }) =>
    overhangs(mockup.patch, placement, surfaceOf(mockup, angle)),
  );
