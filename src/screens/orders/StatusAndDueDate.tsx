import Ban from "lucide-react-native/icons/ban";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Clock from "lucide-react-native/icons/clock";
import Package from "lucide-react-native/icons/package";
import Scissors from "lucide-react-native/icons/scissors";
import { memo, type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import { ORDER_STATUSES, type OrderStatus } from "@/model/order";
import { isOverdue, NEXT_STATUSES, STATUS_LABELS } from "@/model/status";
import { nowIso } from "@/platform/ids";
import { moveOrder } from "@/store/orders";
import { confirm } from "@/ui/dialogs";
import { type Glyph, Icon } from "@/ui/Icon";
import { Menu } from "@/ui/Menu";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { space } from "@/ui/tokens";

import { DateInput } from "./DateInput";
import { FieldBox, FILLS_BOX } from "./FieldBox";
import { StatusTag } from "./StatusTag";
import type { OrderEditor } from "./useOrderEditor";

const MOVES: Record<OrderStatus, { icon: Glyph; detail: string }> = {
  pending: { icon: Clock, detail: "Waiting for the customer" },
  approved: { icon: BadgeCheck, detail: "The customer said yes. Freezes the designs as they are now." },
  in_production: { icon: Scissors, detail: "Being made" },
  ready: { icon: Package, detail: "Waiting to be picked up or shipped" },
  completed: { icon: Check, detail: "With the customer" },
  cancelled: { icon: Ban, detail: "Closes the order for good" },
};

const confirmCancelling = (): Promise<boolean> =>
  confirm({
    title: "Cancel this order?",
    message: "A cancelled order stays in the list and can be duplicated, but it can't be reopened.",
    confirmLabel: "Cancel the order",
    cancelLabel: "Keep it",
    danger: true,
  });

const STEPS = ORDER_STATUSES.filter((status) => status !== "cancelled");

/** How far along the order is, at a glance. The status field says it in words. */
function Track({ status }: { status: (typeof STEPS)[number] }): ReactNode {
  const { accent, rule } = useColors();
  const reached = STEPS.indexOf(status);
  return (
    <View style={styles.track} aria-hidden>
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.step, { backgroundColor: index <= reached ? accent : rule }]} />
      ))}
    </View>
  );
}

export const StatusAndDueDate = memo(function StatusAndDueDate({
  editor: { form, order, save },
}: {
  editor: OrderEditor;
}): ReactNode {
  const { day } = useMoney();
  const [picking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: "dueDate" });
  const status = order?.status ?? "pending";
  const moves = NEXT_STATUSES[status];
  const overdue = isOverdue({ status, dueDate: field.value }, calendarDate(nowIso()));

  async function move(next: OrderStatus): Promise<void> {
    if (next !== "cancelled" || (await confirmCancelling())) await save((id) => moveOrder(id, next));
  }

  return (
    <View style={styles.row}>
      <FieldBox label="Status">
        {moves.length > 0 ? (
          <Tappable
            label={`Status, ${STATUS_LABELS[status]}`}
            onPress={() => setPicking(true)}
            style={FILLS_BOX}
            testID="order-status"
          >
            <StatusTag status={status} />
            <Icon glyph={ChevronDown} color="muted" size={20} />
          </Tappable>
        ) : (
          <View style={FILLS_BOX} testID="order-status">
            <StatusTag status={status} />
          </View>
        )}
        <Menu
          visible={picking}
          title={status === "completed" ? "Reopen as" : "Move to"}
          onClose={() => setPicking(false)}
          items={moves.map((next) => ({
            ...MOVES[next],
            title: STATUS_LABELS[next],
            danger: next === "cancelled",
            testID: `status-${next}`,
            onPress: () => move(next),
          }))}
        />
      </FieldBox>
      <FieldBox label="Due date" error={fieldState.error?.message ?? (overdue ? "Overdue" : undefined)}>
        <DateInput label="Due date" value={field.value} onChange={field.onChange} testID="order-due" />
      </FieldBox>
      {order && status !== "cancelled" && <Track status={status} />}
      {order && (
        <Text variant="caption" color="muted" style={styles.history} testID="order-history">
          Taken {day(calendarDate(order.createdAt))}
          {order.approvedAt && ` · Approved ${day(calendarDate(order.approvedAt))}`}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  track: { width: "100%", flexDirection: "row", gap: space.xs, marginTop: space.xs },
  step: { flex: 1, height: 4 },
  history: { width: "100%" },
});
