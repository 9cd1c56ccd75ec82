import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/components/useMoney";
import { hatsText } from "@/model/order";
import { isOwed } from "@/model/orderList";
import { isOverdue, STATUS_LABELS } from "@/model/status";
import type { RowOf } from "@/store/tables";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

import { StatusTag } from "./StatusTag";

interface Props {
  row: RowOf<"orders">;
  today: string;
  onOpen(this: void, orderId: string): void;
}

export const OrderRow = memo(function OrderRow({ row, today, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { amount, day } = useMoney();
  const [totalCents, balanceCents] = [BigInt(row.totalCents), BigInt(row.balanceCents)];
  const overdue = isOverdue(row, today);
  const due =
    row.dueDate &&
    `${overdue ? "Overdue since" : "Due"} ${row.dueDate === today ? "today" : day(row.dueDate)}`;
  const hasPayments = balanceCents !== totalCents && row.status !== "cancelled";
  const paid = balanceCents < 0 ? `${amount(-balanceCents)} overpaid` : "Paid";
  const balance = (isOwed(row) || hasPayments) && (balanceCents > 0 ? `${amount(balanceCents)} due` : paid);
  const facts = [`#${row.number}`, row.hats > 0 && hatsText(row.hats)].filter(Boolean).join(" · ");
  const spoken = [row.customerName, facts, amount(totalCents), STATUS_LABELS[row.status], due, balance];
  return (
    <Tappable
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => onOpen(row.id)}
      style={styles.row}
      testID="order-row"
    >
      <View style={styles.line}>
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {row.customerName}
        </Text>
        <Text variant="strong" figures>
          {amount(totalCents)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
          {facts}
        </Text>
        <Text variant="caption" color={balanceCents > 0 ? "muted" : "success"} figures>
          {balance}
        </Text>
      </View>
      <View style={[styles.line, styles.last]}>
        <StatusTag status={row.status} />
        <Text variant="caption" color={overdue ? "danger" : "muted"} style={styles.fill}>
          {due}
        </Text>
      </View>
    </Tappable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  last: { marginTop: 6 },
  fill: { flex: 1 },
}));
