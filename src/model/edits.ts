import type { Angle } from "./hat";
import type { HatChoice, Mockup, PhotoFit, Placement } from "./mockup";
import type { PatchDesign } from "./patch";

/** Puts a copy of a patch on the hat, at the default placement. */
export const withPatch = (mockup: Mockup, patch: PatchDesign): Mockup => ({
  ...mockup,
  patch: { ...patch },
  placements: {},
  leftOff: [],
});

/** Keeps the design. Placements carry over between catalog hats, but one made on a photo means nothing here. */
export const withHat = (mockup: Mockup, { hatModelId, colorwayId }: HatChoice): Mockup => ({
  ...mockup,
  baseType: "catalog",
  hatModelId,
  colorwayId,
  photoUri: null,
  photoFit: null,
  placements: mockup.baseType === "photo" ? {} : mockup.placements,
});

export const withPhoto = (
  mockup: Mockup,
  photoUri: string,
  photoFit: PhotoFit,
  placement: Placement,
): Mockup => ({
  ...mockup,
  baseType: "photo",
  hatModelId: null,
  colorwayId: null,
  photoUri,
  photoFit,
  placements: { front: placement },
  leftOff: [],
});

export const withPlacement = (mockup: Mockup, angle: Angle, placement: Placement): Mockup => ({
  ...mockup,
  placements: { ...mockup.placements, [angle]: placement },
});

/** Shows the patch at exactly its own size on the front, whose size is the one that gets made. */
export function withFullSize(mockup: Mockup): Mockup {
  const { front = { x: 0, y: 0, rotation: 0 }, angled } = mockup.placements;
  const sized = withPlacement(mockup, "front", { ...front, scale: 1 });
  return angled ? withPlacement(sized, "angled", { ...angled, scale: 1 }) : sized;
}

export function withoutPlacement(mockup: Mockup, angle: Angle): Mockup {
  const { [angle]: _removed, ...placements } = mockup.placements;
  return { ...mockup, placements };
}

/** The placement is kept, so that switching the patch back on finds it where it was. */
export function withLeftOff(mockup: Mockup, angle: Angle, leftOff: boolean): Mockup {
  const others = mockup.leftOff.filter((other) => other !== angle);
  return { ...mockup, leftOff: leftOff ? [...others, angle] : others };
}

/** Takes the design of an earlier version, and keeps this mockup's names and its place in the store. */
export function withDesignOf(mockup: Mockup, earlier: Mockup): Mockup {
  const { id, title, customerName, createdAt } = mockup;
  return withSaveOf({ ...earlier, id, title, customerName, createdAt }, mockup);
}

/** Takes the fields that saving writes. */
export const withSaveOf = (mockup: Mockup, { version, thumbnailUri, updatedAt }: Mockup): Mockup => ({
  ...mockup,
  version,
  thumbnailUri,
  updatedAt,
});
