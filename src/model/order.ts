import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";
import { hatChoiceSchema } from "./mockup";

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

const cents = z.number().int().nonnegative();

export const orderLineSchema = z.object({
  id: idSchema,
  kind: z.enum(["hat", "logo"]),
  description: z.string(),
  mockupId: idSchema.nullable(),
  /** The design that was frozen for this line at approval. */
  approvedDesignId: idSchema.nullable(),
  variant: z.string(),
  /** The blank to buy, where a hat line names one. */
  blank: hatChoiceSchema.extend({ size: z.string() }).nullable(),
  quantity: z.number().int().min(1).max(MAX_QUANTITY),
  unitPriceCents: cents.max(MAX_UNIT_PRICE_CENTS),
});

export const paymentSchema = z.object({
  id: idSchema,
  amountCents: cents,
  date: z.iso.date(),
  note: z.string(),
});

export const orderSchema = z.object({
  id: idSchema,
  number: z.number().int().positive(),
  customerName: z.string().min(1),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string(),
  status: z.enum(ORDER_STATUSES),
  /** A calendar date with no time zone. */
  dueDate: z.iso.date().nullable(),
  discountCents: cents,
  taxPercent: z.number().min(0).max(100),
  lines: z.array(orderLineSchema).max(MAX_LINES),
  payments: z.array(paymentSchema),
  approvedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type OrderLine = z.infer<typeof orderLineSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order["status"];
