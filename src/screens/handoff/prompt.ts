import { colord, extend } from "colord";
import lab from "colord/plugins/lab";

import { type CatalogColorway, findColorway, modelLabel } from "@/catalog/hats";
import { findFont } from "@/model/fonts";
import type { Angle, HatPart } from "@/model/hat";
import type { Mockup, Placement } from "@/model/mockup";
import { type NamedColor, SHEETS, THREADS } from "@/model/palettes";
import { isEngraved, type Material, type PatchDesign, type TextLayer, usesBorderColor } from "@/model/patch";
import { placementOn } from "@/model/placement";
import type { Units } from "@/model/settings";
import { findShape } from "@/model/shapes";
import { formatLength, formatSize } from "@/model/units";
import { surfaceOf } from "@/render/surfaces";

extend([lab]);

const MATERIAL_WORDS: Record<Material, { name: string; look: string; art: string }> = {
  leather: { name: "leather", look: "a fine pebble grain and visible thickness", art: "printed" },
  embroidered: {
    name: "embroidered",
    look: "a twill ground and raised, glossy satin threads",
    art: "embroidered",
  },
  woven: { name: "woven", look: "a flat, matte face of very fine threads", art: "woven" },
  pvc: {
    name: "PVC rubber",
    look: "smooth satin rubber on stepped levels with rounded bevels",
    art: "molded",
  },
  chenille: { name: "chenille", look: "deep, fuzzy yarn loops standing on flat felt", art: "looped" },
  printed: { name: "printed fabric", look: "a flat face with the weave showing faintly", art: "printed" },
};

const VIEW_WORDS: Record<Angle, { seen: string; panel: string }> = {
  front: { seen: "straight from the front", panel: "front" },
  angled: { seen: "from a three-quarter angle", panel: "front" },
  side: { seen: "from the side", panel: "side" },
  back: { seen: "from the back", panel: "back" },
  top: { seen: "from above", panel: "top" },
};

const LEATHERS = Object.values(SHEETS).map(({ name, hex }) => ({ name: name.split(" and ")[0]!, hex }));
/** A smaller offset than this cannot be seen on a hat. */
const CENTERED_WITHIN_IN = 0.1;

/** The nearest trade name, which an image model understands, and the exact value beside it. */
function colorWords(hex: string, palette: NamedColor[] = THREADS): string {
  const distance = (named: NamedColor): number => colord(hex).delta(named.hex);
  const nearest = palette.reduce((best, named) => (distance(named) < distance(best) ? named : best));
  return `${nearest.name.toLowerCase()} (${hex})`;
}

function fabricWords({ parts }: CatalogColorway, hasBill: boolean): string {
  const fabric = (part: HatPart): string => `${parts[part].name.toLowerCase()} (${parts[part].hex})`;
  const [front, back, bill] = [fabric("front"), fabric("back"), fabric("bill")];
  if (!hasBill || (front === back && front === bill)) return front;
  return `${front} front, ${back} back and ${bill} bill`;
}

function hatWords(mockup: Mockup, angle: Angle): string {
  const blank = findColorway(mockup);
  if (!blank) return "the hat in image 1. Keep its shape, its colors and the camera angle.";
  const { hat, colorway } = blank;
  const fabrics = fabricWords(colorway, hat.style !== "beanie" && hat.style !== "bucket");
  return `${modelLabel(hat)} ${hat.name} in ${colorway.name}: ${fabrics}. Seen ${VIEW_WORDS[angle].seen}.`;
}

function patchWords(patch: PatchDesign, { scale }: Placement, units: Units): string {
  const { name, look } = MATERIAL_WORDS[patch.material];
  const shape = (patch.presetId && findShape(patch.presetId)?.id.replace(/-/g, " ")) || "custom-cut";
  const color = colorWords(
    patch.fillColor,
    patch.material === "leather" ? [...LEATHERS, ...THREADS] : THREADS,
  );
  const size = formatSize(patch.widthIn * scale, patch.heightIn * scale, units);
  return `${name}, ${shape} shape, ${size}, in ${color}, with ${look}.`;
}

function borderWords(patch: PatchDesign): string {
  const edge = {
    none: "none",
    raw: patch.material === "pvc" ? "a raised molded rim" : "the material's own cut edge",
    merrow: "a rounded merrow border of thread wrapped over the edge",
    satin: "a flat satin-stitch border",
  }[patch.borderStyle];
  return usesBorderColor(patch) ? `${edge}, in ${colorWords(patch.borderColor)}.` : `${edge}.`;
}

function stitchWords({ stitchType, stitchColor }: PatchDesign): string {
  if (stitchType === "none") return "none.";
  const rows = stitchType === "single" ? "one row" : "two rows";
  return `${rows} of ${colorWords(stitchColor)} running stitches just inside the edge.`;
}

const inkWords = (patch: PatchDesign, color: string): string =>
  `${isEngraved(patch, color) ? "laser-engraved" : MATERIAL_WORDS[patch.material].art} in ${colorWords(color)}`;

function textWords(patch: PatchDesign, text: TextLayer): string {
  const font = findFont(text.font);
  return [
    `exactly "${text.content.trim()}"`,
    `in a ${font.category.toLowerCase()} typeface (${font.name})`,
    inkWords(patch, text.color),
    text.outline && `outlined in ${colorWords(text.outline.color)}`,
    text.arch !== 0 && (text.arch > 0 ? "arched over the top" : "curved under the bottom"),
  ]
    .filter(Boolean)
    .join(", ");
}

function logoWords(patch: PatchDesign): string | null {
  if (!patch.logo) return null;
  const { mode, tint } = patch.logo;
  const finish =
    mode === "original" || !tint
      ? `${MATERIAL_WORDS[patch.material].art} in its own colors`
      : inkWords(patch, tint);
  return `the artwork in image 3, ${finish}. Do not redraw or simplify it.`;
}

function placementWords(mockup: Mockup, angle: Angle, { x, y, rotation }: Placement, units: Units): string {
  const offset = (inches: number, less: string, more: string): string[] =>
    Math.abs(inches) < CENTERED_WITHIN_IN
      ? []
      : [`${formatLength(Math.abs(inches), units)} ${inches < 0 ? less : more}`];
  const offsets = [...offset(x, "to the viewer's left", "to the viewer's right"), ...offset(y, "up", "down")];
  const { panel } = VIEW_WORDS[angle];
  const where = mockup.photoFit
    ? "exactly where image 1 shows it"
    : offsets.length === 0
      ? `centered on the ${panel} of the hat`
      : `on the ${panel} of the hat, ${offsets.join(" and ")} from the center`;
  const degrees = Math.round(Math.abs(rotation));
  const turn = degrees === 0 ? "level" : `turned ${degrees}° ${rotation > 0 ? "" : "counter"}clockwise`;
  return `${where}, ${turn}. It is fixed flat to the cloth and follows the curve of the crown.`;
}

/** Describes one view for an image model. The title and the customer's name are never part of it. */
export function promptFor(mockup: Mockup, angle: Angle, units: Units): string {
  const { patch } = mockup;
  const placement = placementOn(mockup, angle, surfaceOf(mockup, angle));
  if (!placement) throw new Error("The patch is left off this view.");
  const texts = patch.texts.filter(({ content }) => content.trim() !== "").sort((a, b) => a.y - b.y);
  const facts: [string, string | null][] = [
    ["Hat", hatWords(mockup, angle)],
    ["Patch", patchWords(patch, placement, units)],
    ["Border", borderWords(patch)],
    ["Stitching", stitchWords(patch)],
    ...texts.map((text): [string, string] => ["Lettering", `${textWords(patch, text)}.`]),
    ["Logo", logoWords(patch)],
    ["Placement", placementWords(mockup, angle, placement, units)],
  ];
  return [
    "Make a photorealistic product photo of this hat with its patch.",
    `Image 1 is a mockup of the hat with the patch in place. Image 2 is the patch alone.${patch.logo ? " Image 3 is the logo alone." : ""}`,
    facts.flatMap(([name, words]) => (words === null ? [] : `${name}: ${words}`)).join("\n"),
    "Match the images for shape, size, position and color. Keep every letter as written, and add no other text, logos or tags. Use soft studio light and a plain background, with the real texture of the cloth and the patch in sharp focus.",
  ].join("\n\n");
}
