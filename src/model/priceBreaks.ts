import { z } from "zod";

import { centsText, parseQuantity, type MoneyFormat } from "./money";
import { unitPriceSchema } from "./order";
import { centsField, quantityField } from "./orderForm";
import type { PriceBreak } from "./settings";

type Separator = MoneyFormat["decimalSeparator"];
type BreakValues = { breaks: Record<keyof PriceBreak, string>[] };

const USUAL_QUANTITIES = [1, 6, 12, 24, 48, 100, 500];

/** The highest break that this many hats reach. Breaks may come in any order. */
export function breakFor(breaks: readonly PriceBreak[], hats: number): PriceBreak | undefined {
  return breaks.filter((step) => step.minQuantity <= hats).sort((a, b) => b.minQuantity - a.minQuantity)[0];
}

/** The next break up, for "6 more hats and they are 20.00 each". */
export function nextBreak(breaks: readonly PriceBreak[], hats: number): PriceBreak | undefined {
  return breaks.filter((step) => step.minQuantity > hats).sort((a, b) => a.minQuantity - b.minQuantity)[0];
}

export function usualNextQuantity(lastTyped = ""): string {
  const last = parseQuantity(lastTyped) ?? 0;
  return String(USUAL_QUANTITIES.find((quantity) => quantity > last) ?? "");
}

export function priceBreaksFormSchema(
  separator: Separator,
): z.ZodType<{ breaks: PriceBreak[] }, BreakValues> {
  const price = centsField(separator, unitPriceSchema.positive("Enter a price"));
  const breaks = z
    .array(z.object({ minQuantity: quantityField, unitPriceCents: price }))
    .superRefine((steps, context) =>
      steps.forEach(({ minQuantity }, index) => {
        if (steps.findIndex((step) => step.minQuantity === minQuantity) === index) return;
        context.addIssue({
          code: "custom",
          path: [index, "minQuantity"],
          message: "Another break starts here",
        });
      }),
    )
    .transform((steps) => steps.sort((a, b) => a.minQuantity - b.minQuantity));
  return z.object({ breaks });
}

export function priceBreakValues(breaks: readonly PriceBreak[], separator: Separator): BreakValues {
  return {
    breaks: breaks.map((step) => ({
      minQuantity: String(step.minQuantity),
      unitPriceCents: centsText(step.unitPriceCents, separator),
    })),
  };
}
