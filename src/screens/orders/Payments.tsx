import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import type { OrderTotals } from "@/model/money";
import type { Order, Payment } from "@/model/order";
import { nowIso } from "@/platform/ids";
import { removePayment } from "@/store/orders";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

import { AmountRow, Part } from "./Part";
import { PaymentSheet } from "./PaymentSheet";
import type { OrderEditor } from "./useOrderEditor";

export function Payments({
  editor,
  order,
  totals,
}: {
  editor: OrderEditor;
  order: Order;
  totals: Partial<OrderTotals>;
}): ReactNode {
  const { amount, day } = useMoney();
  const { paymentForm, save } = editor;
  const [paying, setPaying] = useState(false);
  const { balanceCents } = totals;
  const overpaid = balanceCents !== undefined && balanceCents < 0;

  // The order is saved first, so that a mistake in it shows on the form and not behind the sheet.
  async function open(): Promise<void> {
    if (!(await save())) return;
    if (paymentForm.getValues("date") === "") paymentForm.setValue("date", calendarDate(nowIso()));
    setPaying(true);
  }

  async function remove(payment: Payment): Promise<void> {
    const title = `Remove the payment of ${amount(payment.amountCents)}?`;
    if (await confirm({ title, confirmLabel: "Remove", danger: true }))
      await save((id) => removePayment(id, payment.id));
  }

  return (
    <Part title="Payments">
      {order.payments.map((payment) => (
        <View key={payment.id} style={styles.payment} testID="payment">
          <View style={styles.words}>
            <Text>{payment.note || "Payment"}</Text>
            <Text variant="caption" color="muted">
              {day(payment.date)}
            </Text>
          </View>
          <Text figures>{amount(payment.amountCents)}</Text>
          <IconButton
            icon={Trash}
            color="muted"
            label={`Remove the payment of ${amount(payment.amountCents)}`}
            onPress={() => void remove(payment)}
          />
        </View>
      ))}
      {order.payments.length > 0 && order.status !== "cancelled" && (
        <AmountRow
          label={overpaid ? "Overpaid" : "Balance due"}
          amount={amount(overpaid ? -balanceCents : balanceCents)}
          strong
          testID="order-balance"
        />
      )}
      <Button icon={Plus} label="Record a payment" onPress={() => void open()} testID="payment-add" />
      {paying && <PaymentSheet editor={editor} order={order} onClose={() => setPaying(false)} />}
    </Part>
  );
}

const styles = StyleSheet.create({
  payment: { flexDirection: "row", alignItems: "center", gap: space.xs, marginRight: -space.md },
  words: { flex: 1 },
});
