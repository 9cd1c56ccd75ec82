import { z } from "zod";

import { idSchema, imageNameSchema, timestampSchema } from "./fields";
import { ANGLES } from "./hat";
import { patchDesignSchema } from "./patch";

export const MIN_SCALE = 0.2;
export const MAX_SCALE = 2;
export const MAX_LINEUP = 11;
export const MAX_TITLE_LENGTH = 120;

/** `x` and `y` are inches on the surface from the view's anchor, y down. `rotation` is degrees, clockwise. */
export const placementSchema = z.object({
  x: z.number(),
  y: z.number(),
  scale: z.number().min(MIN_SCALE).max(MAX_SCALE),
  rotation: z.number(),
});

export const hatChoiceSchema = z.object({ hatModelId: idSchema, colorwayId: idSchema });

/** How the hat sits in a photo, which has no baked surface. */
export const photoFitSchema = z.object({
  /** The photo's width over its height. */
  aspect: z.number().positive(),
  /** Inches of hat that the photo's longer side spans. */
  spanIn: z.number().min(4).max(60),
  /** 0 is flat and 1 is a tight crown. */
  curve: z.number().min(0).max(1),
  /** Degrees that the panel faces away to the right. */
  turn: z.number().min(-60).max(60),
  /** Degrees that the camera looks down on the hat. */
  tilt: z.number().min(-20).max(70),
  /** Corrects the light that is read from the photo, from -1 (deep shade) to 1 (full light). */
  light: z.number().min(-1).max(1),
});

export const mockupSchema = z
  .object({
    id: idSchema,
    title: z.string().max(MAX_TITLE_LENGTH),
    customerName: z.string().max(MAX_TITLE_LENGTH).nullable(),
    baseType: z.enum(["catalog", "photo"]),
    hatModelId: idSchema.nullable(),
    colorwayId: idSchema.nullable(),
    photoUri: imageNameSchema.nullable(),
    photoFit: photoFitSchema.nullable(),
    /** Further hats that wear the same design. */
    lineup: z.array(hatChoiceSchema).max(MAX_LINEUP),
    patch: patchDesignSchema,
    /** Only the angles that the user has placed. */
    placements: z.partialRecord(z.enum(ANGLES), placementSchema),
    /** The angles that the patch is left off. */
    leftOff: z.array(z.enum(ANGLES)),
    /** Counts the saves that changed the design; 0 until the first. */
    version: z.number().int().nonnegative(),
    /** Null until the first save. */
    thumbnailUri: imageNameSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    (mockup) =>
      mockup.baseType === "photo"
        ? mockup.photoUri !== null && mockup.photoFit !== null
        : mockup.hatModelId !== null && mockup.colorwayId !== null,
    "A mockup needs a hat or a photo",
  );

export type Placement = z.infer<typeof placementSchema>;
export type HatChoice = z.infer<typeof hatChoiceSchema>;
export type PhotoFit = z.infer<typeof photoFitSchema>;
export type Mockup = z.infer<typeof mockupSchema>;
