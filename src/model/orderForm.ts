import { dequal } from "dequal";
import { z } from "zod";

import { bareEmail } from "./contactLinks";
import { idSchema, timestampSchema } from "./fields";
import { hatChoiceSchema } from "./mockup";
import {
  centsText,
  orderTotals,
  parseCents,
  parsePercent,
  parseQuantity,
  percentText,
  subtotalCents,
  type MoneyFormat,
  type OrderTotals,
} from "./money";
import {
  DISCOUNT_RULE,
  discountFits,
  LINES_RULE,
  MAX_LINES,
  orderFieldsSchema,
  orderLineSchema,
  paymentSchema,
  quantitySchema,
  taxPercentSchema,
  unitPriceSchema,
  type Order,
  type OrderLine,
  type Payment,
} from "./order";

type Separator = MoneyFormat["decimalSeparator"];
type TypedNumber = z.ZodType<number, string>;

const lineValuesSchema = orderLineSchema.extend({
  description: z.string(),
  variant: z.string(),
  blank: hatChoiceSchema.extend({ size: z.string() }).nullable(),
  quantity: z.string(),
  unitPriceCents: z.string(),
});

/** An order as it is typed, right or wrong. The keys are the order's own, so that errors find their field. */
const orderValuesSchema = z.object({
  customerName: z.string(),
  phone: z.string(),
  email: z.string(),
  notes: z.string(),
  dueDate: z.string().nullable(),
  discountCents: z.string(),
  taxPercent: z.string(),
  lines: z.array(lineValuesSchema),
});

/** Typing that is not saved yet. Its id is the order's, which need not exist. */
export const orderDraftSchema = z.object({
  id: idSchema,
  values: orderValuesSchema,
  savedAt: timestampSchema,
});

export type LineValues = z.infer<typeof lineValuesSchema>;
export type OrderValues = z.infer<typeof orderValuesSchema>;
/** The part of an order that its form edits. */
export type OrderEdits = Pick<Order, keyof OrderValues>;
export type PaymentEdits = Omit<Payment, "id">;
export type PaymentValues = Record<keyof PaymentEdits, string>;

/** An empty amount is zero. */
const readCents = (text: string, separator: Separator): number | null =>
  text.trim() === "" ? 0 : parseCents(text, separator);

export function centsField(separator: Separator, rules: z.ZodNumber): TypedNumber {
  return z
    .string()
    .refine((text) => !/^\D*[-−(]/.test(text), "An amount can't be negative")
    .refine((text) => !text.includes("%"), "Enter an amount, not a percentage")
    .transform((text) => readCents(text, separator))
    .pipe(z.custom<number>((cents) => cents !== null, `Enter an amount like 8${separator}50`))
    .pipe(rules);
}

// Text that is no number becomes one that the rules refuse, so that both mistakes get the rule's own message.
export const quantityField: TypedNumber = z
  .string()
  .transform((text) => parseQuantity(text) ?? -1)
  .pipe(quantitySchema);

export const taxField: TypedNumber = z
  .string()
  .transform((text) => (text.trim() === "" ? 0 : (parsePercent(text) ?? -1)))
  .pipe(taxPercentSchema);

const trimmed = z.string().trim();
const orNull = trimmed.transform((text) => text || null);

/** A browser's date field takes 2/21/27 for the year 27. */
const yearInFull = z.refine<string | null>((date) => !date?.startsWith("0"), "Enter the year in full");

/** The form is checked at each keystroke, which changes one line of up to 500, so each line's verdict is kept. */
function checkedOnce(schema: z.ZodType<OrderLine, LineValues>): z.ZodType<OrderLine, LineValues> {
  const verdicts = new Map<string, { typed: string; result: z.ZodSafeParseResult<OrderLine> }>();
  return z.transform((line: LineValues, context) => {
    const typed = JSON.stringify(line);
    const known = verdicts.get(line.id);
    const result = known?.typed === typed ? known.result : schema.safeParse(line);
    verdicts.set(line.id, { typed, result });
    for (const { path, message } of result.error?.issues ?? [])
      context.issues.push({ code: "custom", path: [...path], message, input: line });
    return result.data ?? z.NEVER;
  });
}

export function orderFormSchema(separator: Separator): z.ZodType<OrderEdits, OrderValues> {
  const order = orderFieldsSchema.shape;
  const line = orderLineSchema.shape;
  const typedLine = orderLineSchema.extend({
    description: trimmed.pipe(line.description),
    variant: trimmed.pipe(line.variant),
    quantity: quantityField,
    unitPriceCents: centsField(separator, unitPriceSchema),
  });
  return z
    .object({
      customerName: trimmed.pipe(order.customerName),
      phone: orNull.pipe(order.phone),
      email: z.string().transform(bareEmail).pipe(orNull).pipe(order.email),
      notes: trimmed.pipe(order.notes),
      dueDate: order.dueDate.check(yearInFull),
      discountCents: centsField(separator, order.discountCents),
      taxPercent: taxField,
      lines: z.array(checkedOnce(typedLine)).max(MAX_LINES, LINES_RULE),
    })
    .refine(discountFits, {
      path: ["discountCents"],
      error: DISCOUNT_RULE,
      // A missing name does not hide this error; only amounts that did not read do.
      when: ({ issues }) =>
        !issues.some(({ path }) => path?.[0] === "lines" || path?.[0] === "discountCents"),
    });
}

export function paymentFormSchema(separator: Separator): z.ZodType<PaymentEdits, PaymentValues> {
  const { amountCents, date, note } = paymentSchema.shape;
  return z.object({
    amountCents: centsField(separator, amountCents),
    date: date.check(yearInFull),
    note: trimmed.pipe(note),
  });
}

export function orderValues(order: OrderEdits, separator: Separator): OrderValues {
  return {
    customerName: order.customerName,
    phone: order.phone ?? "",
    email: order.email ?? "",
    notes: order.notes,
    dueDate: order.dueDate,
    discountCents: order.discountCents === 0 ? "" : centsText(order.discountCents, separator),
    taxPercent: order.taxPercent === 0 ? "" : percentText(order.taxPercent, separator),
    lines: order.lines.map((line) => ({
      ...line,
      quantity: String(line.quantity),
      unitPriceCents: centsText(line.unitPriceCents, separator),
    })),
  };
}

/** `stored` with whatever has been typed since the form held `since`, so that a save from another tab undoes nothing. */
export function mergeTyping(since: OrderValues, typed: OrderValues, stored: OrderValues): OrderValues {
  const keys = orderValuesSchema.keyof().options;
  return Object.fromEntries(
    keys.map((key) => [key, dequal(typed[key], since[key]) ? stored[key] : typed[key]]),
  ) as OrderValues;
}

export function newLineValues(id: string, kind: OrderLine["kind"]): LineValues {
  const links = { mockupId: null, approvedDesignId: null, blank: null };
  return { id, kind, description: "", variant: "", quantity: "1", unitPriceCents: "", ...links };
}

/** A line's numbers so far, or null while either is wrong. */
export function typedPrice(
  line: Pick<LineValues, "quantity" | "unitPriceCents">,
  separator: Separator,
): Pick<OrderLine, "quantity" | "unitPriceCents"> | null {
  const quantity = quantitySchema.safeParse(parseQuantity(line.quantity)).data;
  const unitPriceCents = unitPriceSchema.safeParse(readCents(line.unitPriceCents, separator)).data;
  return quantity === undefined || unitPriceCents === undefined ? null : { quantity, unitPriceCents };
}

/** The totals of what is typed so far. One that rests on a wrong field is left out rather than guessed. */
export function typedTotals(
  values: Pick<OrderValues, "lines" | "discountCents" | "taxPercent">,
  payments: readonly Payment[],
  separator: Separator,
): Partial<OrderTotals> {
  const lines = values.lines.map((line) => typedPrice(line, separator));
  if (!lines.every((line) => line !== null)) return {};
  const discountCents = readCents(values.discountCents, separator);
  const taxPercent = taxField.safeParse(values.taxPercent).data;
  return discountCents === null || taxPercent === undefined || !discountFits({ lines, discountCents })
    ? { subtotalCents: subtotalCents(lines) }
    : orderTotals({ lines, discountCents, taxPercent, payments });
}

/** An amount as it was read, so that `1,250` shows which way it went. Text that does not read is left alone. */
export function tidyAmount(text: string, separator: Separator): string {
  const cents = parseCents(text, separator);
  return cents !== null && Number.isSafeInteger(cents) ? centsText(cents, separator) : text;
}
