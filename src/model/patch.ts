import { z } from "zod";

import { hexSchema, idSchema, imageNameSchema, pointSchema, timestampSchema } from "./fields";

export const MATERIALS = ["embroidered", "woven", "leather", "pvc", "chenille", "printed"] as const;
export const BORDER_STYLES = ["none", "merrow", "satin", "raw"] as const;
export const STITCH_TYPES = ["none", "single", "double"] as const;
export const LOGO_MODES = ["original", "colorize", "oneColor"] as const;

export const MAX_TEXT_LENGTH = 40;
export const MAX_TEXT_LAYERS = 12;
export const MIN_PATCH_IN = 0.5;
export const MAX_PATCH_IN = 6;
/** Smaller lettering on a chenille patch is embroidered, as makers do it. */
export const SMALLEST_CHENILLE_TEXT_IN = 0.3;

/** The layer's center as fractions of the patch's width and height, and its turn in degrees, clockwise. */
const layerPose = { x: z.number(), y: z.number(), rotation: z.number() };

export const textLayerSchema = z.object({
  id: idSchema,
  content: z.string().refine((text) => Array.from(text).length <= MAX_TEXT_LENGTH),
  font: idSchema,
  color: hexSchema,
  /** Height of a capital letter in inches, with the patch at scale 1. */
  size: z.number().positive().max(MAX_PATCH_IN),
  /** While set, the editor picks `size` so that the wording fits, up to this. */
  fitSize: z.number().positive().max(MAX_PATCH_IN).optional(),
  ...layerPose,
  /**
   * Curvature of the line through the middle of the capitals, as 1 / radius in inches. Above 0 it arches over the
   * top and below 0 under the bottom. The middle of the text stays at x, y.
   */
  arch: z.number().min(-4).max(4),
  /** Extra room between letters, as a fraction of `size`. */
  letterSpacing: z.number().min(-0.2).max(1),
  /** `width` is how far it reaches outside the letters, as a fraction of `size`. */
  outline: z.object({ color: hexSchema, width: z.number().positive().max(0.3) }).nullable(),
});

const pixels = z.number().int().nonnegative();

export const logoLayerSchema = z.object({
  fileUri: imageNameSchema,
  /** The visible part of the file, in its pixels. Position, scale and turn all apply to this part. */
  visible: z.object({ x: pixels, y: pixels, width: pixels.min(1), height: pixels.min(1) }),
  mode: z.enum(LOGO_MODES),
  tint: hexSchema.nullable(),
  /** In one-color mode, pixels darker than this (or lighter, when inverted) take the tint and the rest are clear. */
  threshold: z.number().min(0).max(1),
  invert: z.boolean(),
  /** Width of the visible part as a fraction of the patch's width. */
  scale: z.number().positive().max(4),
  ...layerPose,
});

const sideIn = z.number().min(MIN_PATCH_IN).max(MAX_PATCH_IN);

export const patchDesignSchema = z.object({
  id: idSchema,
  name: z.string().max(120),
  shapeType: z.enum(["preset", "custom"]),
  presetId: idSchema.nullable(),
  /** Fractions of the width and height. A preset stores its finished curve, a custom shape its 3-40 corners. */
  outline: z.array(pointSchema).min(3).max(2000),
  /** Rounds the corners of a custom shape. */
  cornerRadiusIn: z.number().min(0).max(MAX_PATCH_IN),
  widthIn: sideIn,
  heightIn: sideIn,
  material: z.enum(MATERIALS),
  fillColor: hexSchema,
  /** What a laser leaves on this sheet. On leather, art of this color is engraved and any other is printed. */
  engraveColor: hexSchema,
  borderStyle: z.enum(BORDER_STYLES),
  borderColor: hexSchema,
  stitchType: z.enum(STITCH_TYPES),
  stitchColor: hexSchema,
  texts: z.array(textLayerSchema).max(MAX_TEXT_LAYERS),
  logo: logoLayerSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type TextLayer = z.infer<typeof textLayerSchema>;
export type LogoLayer = z.infer<typeof logoLayerSchema>;
export type PatchDesign = z.infer<typeof patchDesignSchema>;
export type Material = PatchDesign["material"];
export type BorderStyle = PatchDesign["borderStyle"];
export type StitchType = PatchDesign["stitchType"];

/** The id by which the logo is named among a patch's layers. */
export const LOGO_LAYER_ID = "logo";

export const hasThreadBorder = ({ borderStyle }: Pick<PatchDesign, "borderStyle">): boolean =>
  borderStyle === "merrow" || borderStyle === "satin";

/** A raw edge is the material's own, and only PVC, whose edge is a molded rim, can have it in another color. */
export const usesBorderColor = (patch: Pick<PatchDesign, "borderStyle" | "material">): boolean =>
  hasThreadBorder(patch) || (patch.material === "pvc" && patch.borderStyle === "raw");

export const isEngraved = (patch: Pick<PatchDesign, "material" | "engraveColor">, color: string): boolean =>
  patch.material === "leather" && color.toLowerCase() === patch.engraveColor.toLowerCase();

export const MATERIAL_LABELS: Record<Material, string> = {
  embroidered: "Embroidered",
  woven: "Woven",
  leather: "Leather",
  pvc: "PVC",
  chenille: "Chenille",
  printed: "Printed",
};

export const BORDER_LABELS: Record<BorderStyle, string> = {
  none: "None",
  merrow: "Merrow",
  satin: "Satin",
  raw: "Raw",
};

export const STITCH_LABELS: Record<StitchType, string> = { none: "None", single: "Single", double: "Double" };
