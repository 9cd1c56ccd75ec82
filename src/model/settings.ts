import { z } from "zod";

import { hexSchema, idSchema, imageNameSchema, timestampSchema } from "./fields";
import { hatChoiceSchema } from "./mockup";

const APPEARANCES = ["system", "light", "dark"] as const;
export const UNITS = ["in", "mm"] as const;

export const priceBreakSchema = z.object({
  minQuantity: z.number().int().min(1),
  unitPriceCents: z.number().int().nonnegative(),
});

/** What belongs to the shop, and so travels in a backup. */
export const shopSettingsSchema = z.object({
  appearance: z.enum(APPEARANCES),
  lockTimeoutMin: z.number().int().min(0).max(1440),
  units: z.enum(UNITS),
  /** An ISO 4217 code, or null to follow the device. */
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  shopName: z.string(),
  shopContact: z.string(),
  shopLogoUri: imageNameSchema.nullable(),
  defaultTaxPercent: z.number().min(0).max(100),
  terms: z.string(),
  priceBreaks: z.array(priceBreakSchema),
  /** Only ever rises, so that a deleted order's number is not given out again. */
  nextOrderNumber: z.number().int().positive(),
  favoriteHatIds: z.array(idSchema),
  recentHats: z.array(hatChoiceSchema),
  recentColors: z.array(hexSchema),
  laserSheet: z.object({ widthIn: z.number().positive(), heightIn: z.number().positive() }),
});

/** What belongs to this device, and never enters or leaves by a backup. */
export const deviceSettingsSchema = z.object({
  tourDone: z.boolean(),
  pinSet: z.boolean(),
  crashReports: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  backupPutOffAt: timestampSchema.nullable(),
});

export const settingsSchema = shopSettingsSchema.extend(deviceSettingsSchema.shape);

export type PriceBreak = z.infer<typeof priceBreakSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings["units"];

export const DEFAULT_SETTINGS: Settings = {
  appearance: "system",
  lockTimeoutMin: 5,
  units: "in",
  currency: null,
  shopName: "",
  shopContact: "",
  shopLogoUri: null,
  defaultTaxPercent: 0,
  terms: "",
  priceBreaks: [],
  nextOrderNumber: 1001,
  favoriteHatIds: [],
  recentHats: [],
  recentColors: [],
  laserSheet: { widthIn: 24, heightIn: 12 },
  tourDone: false,
  pinSet: false,
  crashReports: false,
  lastBackupAt: null,
  backupPutOffAt: null,
};
