import { z } from "zod";

import type { Point } from "./fields";
import type { Units } from "./settings";
import { formatLength, parseLength } from "./units";

/** Room left along the sheet's edges, and between patches. */
const MARGIN_IN = 0.125;
const GAP_IN = 0.1;

export interface SizeIn {
  widthIn: number;
  heightIn: number;
}

export interface SheetPlan {
  /** Whether the patches lie on their sides, where more fit that way. */
  turned: boolean;
  /** The center of each place on a full sheet, in inches from its top left corner, row by row. */
  centers: Point[];
  fullSheets: number;
  /** How many go on one more sheet, after the full ones. */
  leftOver: number;
}

function grid(sheet: SizeIn, widthIn: number, heightIn: number): Point[] {
  const places = (room: number, side: number): number[] => {
    const count = Math.floor((room - 2 * MARGIN_IN + GAP_IN) / (side + GAP_IN) + 1e-9);
    return Array.from({ length: Math.max(0, count) }, (_, at) => MARGIN_IN + side / 2 + at * (side + GAP_IN));
  };
  const columns = places(sheet.widthIn, widthIn);
  return places(sheet.heightIn, heightIn).flatMap((y) => columns.map((x): Point => [x, y]));
}

/** Lays out a number of patches in rows. Null when not even one fits the sheet. */
export function planSheets(patch: SizeIn, sheet: SizeIn, quantity: number): SheetPlan | null {
  const upright = grid(sheet, patch.widthIn, patch.heightIn);
  const sideways = grid(sheet, patch.heightIn, patch.widthIn);
  const turned = Math.ceil(quantity / sideways.length) < Math.ceil(quantity / upright.length);
  const centers = turned ? sideways : upright;
  if (centers.length === 0) return null;
  return {
    turned,
    centers,
    fullSheets: Math.floor(quantity / centers.length),
    leftOver: quantity % centers.length,
  };
}

const MAX_SHEET_IN = 60;
const MAX_QUANTITY = 100_000;

/** The sheet form's fields as typed, read into a count and inches. */
export function sheetFormSchema(
  units: Units,
): z.ZodType<SizeIn & { quantity: number }, Record<"quantity" | keyof SizeIn, string>> {
  const sideError = `Enter a size up to ${formatLength(MAX_SHEET_IN, units)}`;
  const side = z
    .string()
    .transform((typed) => parseLength(typed, units) ?? 0)
    .pipe(z.number().positive(sideError).max(MAX_SHEET_IN, sideError));
  const countError = "Enter a whole number from 1 to 100,000";
  const quantity = z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}[,. ]\d{3})$/, countError)
    .transform((typed) => Number(typed.replace(/\D/g, "")))
    .pipe(z.number().min(1, countError).max(MAX_QUANTITY, countError));
  return z.object({ quantity, widthIn: side, heightIn: side });
}
