import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DECIMAL_FIELD, FormField } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import { useMoney } from "@/components/useMoney";
import { centsText, depositCents, orderTotals, parseCents } from "@/model/money";
import type { Order } from "@/model/order";
import { tidyAmount } from "@/model/orderForm";
import { addPayment } from "@/store/orders";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Sheet } from "@/ui/Sheet";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { DateInput } from "./DateInput";
import { FieldBox } from "./FieldBox";
import type { OrderEditor } from "./useOrderEditor";

/** Closing it keeps what is typed, for the next time it opens. */
export function PaymentSheet({
  editor,
  order,
  onClose,
}: {
  editor: OrderEditor;
  order: Order;
  onClose(this: void): void;
}): ReactNode {
  const { amount, currency, decimalSeparator } = useMoney();
  const { control, getValues, handleSubmit, reset, setValue } = editor.paymentForm;
  const { field: date, fieldState } = useController({ control, name: "date" });
  const typedCents = parseCents(useWatch({ control, name: "amountCents" }), decimalSeparator) ?? 0;
  const { busy, run } = useTask();
  const { totalCents, balanceCents } = orderTotals(order);
  const offers = [
    {
      label: "Half down",
      note: "Deposit",
      cents: order.payments.length === 0 ? depositCents(totalCents) : 0n,
    },
    { label: "Balance", note: "", cents: balanceCents },
  ].filter(({ cents }) => cents > 0);

  function take({ cents, note }: (typeof offers)[number]): void {
    setValue("amountCents", centsText(cents, decimalSeparator), { shouldValidate: true });
    if (offers.some((offer) => offer.note === getValues("note"))) setValue("note", note);
  }

  const record = handleSubmit(async (payment) => {
    if (!(await editor.save((id) => addPayment(id, payment)))) return;
    onClose();
    reset();
    toast("Payment recorded");
  });

  return (
    <Sheet
      visible
      title="Record a payment"
      onClose={onClose}
      actions={<HelpButton article="payments" />}
      footer={
        <Button
          kind="primary"
          label="Record payment"
          busy={busy}
          onPress={() => run(record)}
          testID="payment-save"
        />
      }
    >
      <View>
        <FormField
          {...DECIMAL_FIELD}
          control={control}
          name="amountCents"
          label="Amount"
          trailing={currency}
          hint={typedCents > balanceCents && typedCents > 0 ? "That is more than the balance." : undefined}
          tidy={(text) => tidyAmount(text, decimalSeparator)}
          testID="payment-amount"
        />
        <View style={styles.row}>
          {offers.map((offer) => (
            <Chip
              key={offer.label}
              label={`${offer.label} · ${amount(offer.cents)}`}
              onPress={() => take(offer)}
            />
          ))}
        </View>
      </View>
      <View style={styles.row}>
        <FieldBox label="Paid on" error={fieldState.error?.message}>
          <DateInput
            label="Paid on"
            value={date.value || null}
            onChange={(day) => date.onChange(day ?? "")}
          />
        </FieldBox>
      </View>
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Cash, card, check number"
        testID="payment-note"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
