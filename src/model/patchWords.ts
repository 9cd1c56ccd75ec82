import { ANGLE_LABELS, type Angle } from "./hat";
import type { Mockup, Placement } from "./mockup";
import { sameColor, SHEETS, THREADS, type NamedColor } from "./palettes";
import { BORDER_LABELS, MATERIAL_LABELS, STITCH_LABELS, usesBorderColor, type PatchDesign } from "./patch";
import type { Units } from "./settings";
import { formatLength } from "./units";

export function placementText(
  { baseType }: Pick<Mockup, "baseType">,
  angle: Angle,
  { x, y, rotation }: Placement,
  units: Units,
): string {
  // Where a patch lies in a photo says nothing about the middle of the hat.
  if (baseType === "photo") return "As in the photo";
  const shift = (inches: number, before: string, after: string): string[] =>
    Math.abs(inches) < 0.03
      ? []
      : [`${formatLength(Math.abs(inches), units)} ${inches < 0 ? before : after}`];
  const moves = [...shift(x, "left", "right"), ...shift(y, "up", "down")];
  const turn =
    Math.round(rotation) === 0
      ? ""
      : `, turned ${Math.abs(Math.round(rotation))}° ${rotation > 0 ? "clockwise" : "counterclockwise"}`;
  return `${ANGLE_LABELS[angle]}, ${moves.length > 0 ? `${moves.join(" and ")} from the usual spot` : "centered"}${turn}`;
}

/** "Merrow, navy", or the first part alone for a color that has no trade name. */
function inColor(what: string, color: NamedColor | undefined): string {
  return color ? `${what}, ${color.name.toLowerCase()}` : what;
}

const thread = (hex: string): NamedColor | undefined => THREADS.find((color) => sameColor(color.hex, hex));

export function materialText({ material, fillColor, engraveColor }: PatchDesign): string {
  // The black sheets differ only in what they engrave.
  const sheet = Object.values(SHEETS).find(
    (stock) => sameColor(stock.hex, fillColor) && sameColor(stock.engraveColor, engraveColor),
  );
  if (material === "leather" && sheet === SHEETS.natural) return sheet.name;
  return inColor(MATERIAL_LABELS[material], material === "leather" ? sheet : thread(fillColor));
}

export const borderText = (patch: PatchDesign): string =>
  inColor(BORDER_LABELS[patch.borderStyle], usesBorderColor(patch) ? thread(patch.borderColor) : undefined);

export const stitchText = ({ stitchType, stitchColor }: PatchDesign): string =>
  inColor(STITCH_LABELS[stitchType], stitchType === "none" ? undefined : thread(stitchColor));

/** Each line of lettering, exactly as typed, from the top down. */
export const wordingOf = (patch: PatchDesign): string[] =>
  [...patch.texts]
    .sort((a, b) => a.y - b.y)
    .map(({ content }) => content)
    .filter((content) => content.trim() !== "");
