import type { ReactNode } from "react";

import { useMoney } from "@/components/useMoney";
import { centsText } from "@/model/money";
import { hatsText } from "@/model/order";
import type { LineValues } from "@/model/orderForm";
import { breakFor, nextBreak } from "@/model/priceBreaks";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

import type { OrderForm } from "./useOrderEditor";

/** Says which price break the order's hats reach, and fills it in only where no price is typed. */
export function PriceSuggestion({
  form,
  lines,
  hats,
}: {
  form: OrderForm;
  lines: LineValues[];
  hats: number;
}): ReactNode {
  const { amount, decimalSeparator } = useMoney();
  const breaks = useSetting("priceBreaks");
  const [reached, next] = [breakFor(breaks, hats), nextBreak(breaks, hats)];
  if (hats === 0 || breaks.length === 0) return null;

  const unpriced = lines.flatMap((line, index) =>
    line.kind === "hat" && line.unitPriceCents.trim() === "" ? index : [],
  );
  const message = [
    reached && `Your price for ${hatsText(hats)} is ${amount(reached.unitPriceCents)} each.`,
    next && `At ${hatsText(next.minQuantity)} it is ${amount(next.unitPriceCents)}.`,
  ];
  function fill(cents: number): void {
    for (const index of unpriced)
      form.setValue(`lines.${index}.unitPriceCents`, centsText(cents, decimalSeparator));
  }
  return (
    <Notice message={message.filter(Boolean).join(" ")} testID="price-break">
      {reached && unpriced.length > 1 && (
        <Button
          label={`Use it on ${unpriced.length} unpriced lines`}
          onPress={() => fill(reached.unitPriceCents)}
          testID="price-break-use"
        />
      )}
    </Notice>
  );
}
