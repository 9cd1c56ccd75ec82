import { z } from "zod";

import { imageNameSchema, timestampSchema } from "@/model/fields";
import { SHOP_TABLES, type TableName } from "@/store/tables";

export const MANIFEST_PATH = "backup.json";
export const UNREADABLE_PATH = "unreadable.json";
export const partPath = (table: TableName, part: number): string => `records/${table}-${part}.json`;
export const imagePath = (name: string): string => `images/${name}`;

export const MAX_FILES = 250_000;
export const MAX_JSON_MB = 32;
export const MAX_IMAGE_MB = 80;
export const MAX_TOTAL_GB = 20;

export const APP_ID = "hat-mockup";

/** What every format has, so that a newer file can be refused for the right reason. */
export const identitySchema = z.object({ app: z.literal(APP_ID), format: z.number().int().positive() });

const count = z.number().int().nonnegative();

export const manifestSchema = identitySchema.extend({
  createdAt: timestampSchema,
  tables: z.partialRecord(z.enum(SHOP_TABLES), z.object({ records: count, parts: count.max(MAX_FILES) })),
  /** How many damaged records are set apart in their own file. */
  unreadableRecords: count,
  /** Images that records name but the device had already lost. */
  missingImages: z.array(imageNameSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Hears how far a long job is, from 0 to 1. It stops the job, with nothing changed, by throwing. */
export type Report = (fraction: number) => void;

/** Reports a step of a job as the stretch from `start` to `end` of the whole. */
export function stretch(report: Report, start: number, end: number): Report {
  return (fraction) => report(start + (end - start) * fraction);
}

/** A file that cannot be imported. The message says why, for the user. */
export class BackupRefusal extends Error {}

export const NOT_A_BACKUP =
  "This file is not a Hat Mockup backup. Choose the zip file that Export backup made.";

export function damaged(what: string): BackupRefusal {
  return new BackupRefusal(
    `This backup is damaged: ${what} does not read as it was written. Try another copy.`,
  );
}

export function pastLimit(how: string): BackupRefusal {
  return new BackupRefusal(`This file is too large for a backup: ${how}.`);
}
