import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DECIMAL_FIELD, FormField } from "@/components/FormField";
import { useMoney } from "@/components/useMoney";
import { centsText, type OrderTotals } from "@/model/money";
import { tidyAmount } from "@/model/orderForm";
import { space } from "@/ui/tokens";

import { AmountRow, Part } from "./Part";
import type { OrderControl } from "./useOrderEditor";

export function Totals({
  control,
  totals,
}: {
  control: OrderControl;
  totals: Partial<OrderTotals>;
}): ReactNode {
  const { amount, currency, decimalSeparator } = useMoney();
  const { subtotalCents, discountCents, taxCents, totalCents } = totals;
  return (
    <Part title="Totals">
      <View style={styles.row}>
        <FormField
          {...DECIMAL_FIELD}
          control={control}
          name="discountCents"
          label="Discount"
          placeholder={centsText(0, decimalSeparator)}
          trailing={currency}
          tidy={(text) => tidyAmount(text, decimalSeparator)}
          containerStyle={styles.field}
          testID="order-discount"
        />
        <FormField
          {...DECIMAL_FIELD}
          control={control}
          name="taxPercent"
          label="Tax"
          placeholder="0"
          trailing="%"
          containerStyle={styles.field}
          testID="order-tax"
        />
      </View>
      <View style={styles.sums}>
        <AmountRow label="Subtotal" amount={amount(subtotalCents)} />
        {discountCents !== undefined && discountCents > 0 && (
          <AmountRow label="Discount" amount={amount(-discountCents)} />
        )}
        <AmountRow label="Tax" amount={amount(taxCents)} />
        <AmountRow label="Total" amount={amount(totalCents)} strong />
      </View>
    </Part>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  field: { flex: 1 },
  sums: { gap: space.xs },
});
