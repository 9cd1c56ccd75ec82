import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";
import { hatChoiceSchema } from "./mockup";
import { subtotalCents, TAX_DECIMALS, type PricedOrder } from "./money";

export const ORDER_STATUSES = [
  "pending",
  "approved",
  "in_production",
  "ready",
  "completed",
  "cancelled",
] as const;

export const MAX_QUANTITY = 100_000;
export const MAX_UNIT_PRICE_CENTS = 100_000_000;
export const MAX_LINES = 500;

const QUANTITY_RULE = "Enter a whole number from 1 to 100,000";
const TAX_RULE = "Enter a tax from 0 to 100, with at most three decimals";
export const LINES_RULE = `An order holds at most ${MAX_LINES} lines`;
export const DISCOUNT_RULE = "The discount can't be more than the subtotal";

const text = (maxLength: number): z.ZodString =>
  z.string().max(maxLength, `Use at most ${maxLength.toLocaleString("en-US")} characters`);

/** Names and domains may have accents, which zod's own pattern refuses. */
const EMAIL =
  /^[^\s@.,;:<>()"]+(?:\.[^\s@.,;:<>()"]+)*@(?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+[\p{L}][\p{L}\p{N}-]+$/u;

export const quantitySchema = z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_QUANTITY, QUANTITY_RULE);
export const unitPriceSchema = z
  .number()
  .max(MAX_UNIT_PRICE_CENTS, { error: "A unit price can be at most 1,000,000", abort: true })
  .int()
  .nonnegative();
export const taxPercentSchema = z
  .number()
  .min(0, TAX_RULE)
  .max(100, TAX_RULE)
  .refine((percent) => Number(percent.toFixed(TAX_DECIMALS)) === percent, TAX_RULE);

export const orderLineSchema = z.object({
  id: idSchema,
  kind: z.enum(["hat", "logo"]),
  description: text(500),
  mockupId: idSchema.nullable(),
  /** The design that was frozen for this line at approval, or that a reorder carried over. */
  approvedDesignId: idSchema.nullable(),
  variant: text(200),
  /** The blank to buy, where a hat line names one. */
  blank: hatChoiceSchema.extend({ size: text(40) }).nullable(),
  quantity: quantitySchema,
  unitPriceCents: unitPriceSchema,
});

export const paymentSchema = z.object({
  id: idSchema,
  amountCents: z.int("That amount is too large").positive("Enter an amount above zero"),
  date: z.iso.date("Choose the day it was paid"),
  note: text(200),
});

export const orderFieldsSchema = z.object({
  id: idSchema,
  number: z.int().positive(),
  customerName: text(200).min(1, "Enter the customer's name"),
  phone: text(60).nullable(),
  email: text(254).pipe(z.string().regex(EMAIL, "Enter an email like name@example.com")).nullable(),
  notes: text(10_000),
  status: z.enum(ORDER_STATUSES),
  /** A calendar date with no time zone. */
  dueDate: z.iso.date("Choose a date from the calendar").nullable(),
  discountCents: z.int(DISCOUNT_RULE).nonnegative(),
  taxPercent: taxPercentSchema,
  lines: z.array(orderLineSchema).max(MAX_LINES, LINES_RULE),
  payments: z.array(paymentSchema),
  approvedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export function discountFits(order: Pick<PricedOrder, "lines" | "discountCents">): boolean {
  return order.discountCents <= subtotalCents(order.lines);
}

export const orderSchema = orderFieldsSchema.refine(discountFits, {
  path: ["discountCents"],
  error: DISCOUNT_RULE,
  when: ({ issues }) => issues.length === 0,
});

export type OrderLine = z.infer<typeof orderLineSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order["status"];

/** Hats of every style and color count together, for price breaks and in the list. */
export function hatCount(lines: readonly Pick<OrderLine, "kind" | "quantity">[]): number {
  return lines.reduce((count, line) => count + (line.kind === "hat" ? line.quantity : 0), 0);
}

export const LINE_KIND_LABELS: Record<OrderLine["kind"], string> = { hat: "Hat", logo: "Logo" };

export function lineLabel(line: Pick<OrderLine, "kind" | "description">): string {
  return line.description || LINE_KIND_LABELS[line.kind];
}

export const hatsText = (count: number): string =>
  `${count.toLocaleString("en-US")} ${count === 1 ? "hat" : "hats"}`;
