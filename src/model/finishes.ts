import { BLACK, CREAM, inkOn, isLighter, NAVY, sameColor, type Sheet, SHEETS, showsOn } from "./palettes";
import {
  type BorderStyle,
  type LogoLayer,
  type Material,
  type PatchDesign,
  type StitchType,
  usesBorderColor,
} from "./patch";

/** What a logo's visible pixels are like, on the 0-1 brightness scale of the one-color threshold. */
export interface LogoTone {
  /** Its darkest and lightest colors that cover enough of it to count. */
  shades: [dark: string, light: string];
  /** The one-color settings that keep the most of the design. */
  threshold: number;
  invert: boolean;
  /** How much of it is lighter than the threshold. */
  lightShare: number;
}

/** A part smaller than this is detail, and cannot stand for the logo by itself. */
export const MIN_PART_SHARE = 0.15;

const USUAL_EDGES: Record<Material, { borderStyle: BorderStyle; stitchType: StitchType }> = {
  leather: { borderStyle: "raw", stitchType: "single" },
  embroidered: { borderStyle: "merrow", stitchType: "none" },
  woven: { borderStyle: "satin", stitchType: "none" },
  pvc: { borderStyle: "raw", stitchType: "none" },
  chenille: { borderStyle: "raw", stitchType: "none" },
  printed: { borderStyle: "merrow", stitchType: "none" },
};

const hasTwoTones = ({ lightShare }: LogoTone): boolean =>
  Math.min(lightShare, 1 - lightShare) >= MIN_PART_SHARE;

export const isLostOn = ({ shades }: LogoTone, ground: string): boolean =>
  !shades.some((shade) => showsOn(shade, ground));

/** Light ink stands for the logo's light part, unless it has none to speak of. */
export const invertsFor = (tone: LogoTone, ink: string, ground: string): boolean =>
  tone.invert || (hasTwoTones(tone) && isLighter(ink, ground) && !isLostOn(tone, ground));

/** The color that new art takes. */
export function inkOf(patch: PatchDesign): string {
  if (patch.material === "leather") return patch.engraveColor;
  const inUse = [...patch.texts.map((text) => text.color), patch.borderColor];
  return inUse.find((color) => showsOn(color, patch.fillColor)) ?? inkOn(patch.fillColor);
}

/** How a logo starts on this patch: engraved on leather, else in its own colors unless those would be lost. */
export function logoFinish(
  patch: PatchDesign,
  tone: LogoTone,
): Pick<LogoLayer, "mode" | "tint" | "threshold" | "invert"> {
  const tint = inkOf(patch);
  const lost = isLostOn(tone, patch.fillColor);
  return {
    mode: patch.material === "leather" || lost ? "oneColor" : "original",
    tint,
    threshold: tone.threshold,
    invert: invertsFor(tone, tint, patch.fillColor),
  };
}

/** Moves the art from `before`'s ground to `after`'s: engraving follows the sheet, and nothing gets lost in the fill. */
function regrounded(before: PatchDesign, after: PatchDesign, tone: LogoTone | null): PatchDesign {
  const leather = after.material === "leather";
  const kept = (color: string): string => {
    if (leather && sameColor(color, before.engraveColor)) return after.engraveColor;
    if (showsOn(color, after.fillColor)) return color;
    return leather ? after.engraveColor : inkOn(after.fillColor);
  };
  const texts = after.texts.map((text) =>
    // An outline that shows carries the letters, whatever their own color.
    text.outline && showsOn(text.outline.color, after.fillColor) && !leather
      ? text
      : { ...text, color: kept(text.color) },
  );
  const { logo } = after;
  if (!logo?.tint || logo.mode === "original") return { ...after, texts };
  const tint = kept(logo.tint);
  const flipped = isLighter(tint, after.fillColor) !== isLighter(logo.tint, before.fillColor);
  const invert = flipped && tone ? invertsFor(tone, tint, after.fillColor) : logo.invert;
  return { ...after, texts, logo: { ...logo, tint, invert } };
}

export function withSheet(patch: PatchDesign, sheet: Sheet, tone: LogoTone | null): PatchDesign {
  const { hex, engraveColor } = sheet;
  const stockThread = Object.values(SHEETS).some((other) => sameColor(other.stitchColor, patch.stitchColor));
  const stitchColor = stockThread ? sheet.stitchColor : patch.stitchColor;
  const borderColor = sameColor(patch.borderColor, patch.engraveColor) ? engraveColor : patch.borderColor;
  return regrounded(patch, { ...patch, fillColor: hex, engraveColor, stitchColor, borderColor }, tone);
}

export function withFill(patch: PatchDesign, fillColor: string, tone: LogoTone | null): PatchDesign {
  const engraveColor = showsOn(patch.engraveColor, fillColor) ? patch.engraveColor : inkOn(fillColor);
  return regrounded(patch, { ...patch, fillColor, engraveColor }, tone);
}

/** Brings the material's usual border and stitching, and keeps the colors unless leather comes or goes. */
export function withMaterial(patch: PatchDesign, material: Material, tone: LogoTone | null): PatchDesign {
  if (material === patch.material) return patch;
  const next = { ...patch, material, ...USUAL_EDGES[material] };
  if (material !== "leather" && patch.material !== "leather") return next;

  const { hex, engraveColor, stitchColor } = SHEETS.rawhide;
  const ink = material === "leather" ? engraveColor : NAVY;
  const colors =
    material === "leather"
      ? { fillColor: hex, engraveColor, stitchColor, borderColor: ink }
      : { fillColor: CREAM, stitchColor: BLACK, borderColor: ink };
  const texts = patch.texts.map((text) => {
    const printed = material !== "leather" && !sameColor(text.color, patch.engraveColor);
    if (printed && showsOn(text.color, colors.fillColor)) return text;
    // A laser has one color, so an outline would only thicken the letters.
    return { ...text, color: ink, outline: material === "leather" ? null : text.outline };
  });
  const moved = { ...next, ...colors, texts };
  const { logo } = patch;
  if (!logo || !tone) return moved;
  const ownColor =
    logo.mode === "colorize" && logo.tint !== null && !sameColor(logo.tint, patch.engraveColor);
  if (ownColor && showsOn(logo.tint!, colors.fillColor)) return moved;
  return { ...moved, logo: { ...logo, ...logoFinish(moved, tone) } };
}

/** Thread that was out of use may have been left in the fill's own color, where choosing it would seem to do nothing. */
const showing = (color: string, patch: PatchDesign): string =>
  sameColor(color, patch.fillColor) ? inkOf(patch) : color;

export function withBorder(patch: PatchDesign, borderStyle: BorderStyle): PatchDesign {
  const borderColor = usesBorderColor(patch) ? patch.borderColor : showing(patch.borderColor, patch);
  return { ...patch, borderStyle, borderColor };
}

export function withStitching(patch: PatchDesign, stitchType: StitchType): PatchDesign {
  const stitchColor = patch.stitchType === "none" ? showing(patch.stitchColor, patch) : patch.stitchColor;
  return { ...patch, stitchType, stitchColor };
}
