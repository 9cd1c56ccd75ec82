import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { StoredImage } from "@/components/pictures";
import { useMoney } from "@/components/useMoney";
import { hatsText } from "@/model/order";
import { isOwed } from "@/model/orderList";
import { isOverdue, STATUS_LABELS } from "@/model/status";
import { useRow } from "@/store/records";
import type { RowOf } from "@/store/tables";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { StatusTag } from "./StatusTag";

interface Props {
  row: RowOf<"orders">;
  today: string;
  /** Sets the row out as columns. */
  wide: boolean;
  onOpen(this: void, orderId: string): void;
}

const THUMBNAIL_SIZE = 56;

function Thumbnail({ mockupId }: { mockupId: string | null }): ReactNode {
  const styles = useStyles();
  const name = useRow("mockups", mockupId)?.thumbnailUri;
  return (
    <View style={styles.thumbnail}>
      {name ? (
        <StoredImage name={name} style={styles.picture} />
      ) : (
        <Icon glyph={ClipboardList} color="outline" />
      )}
    </View>
  );
}

export const OrderRow = memo(function OrderRow({ row, today, wide, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { amount, day } = useMoney();
  const [totalCents, balanceCents] = [BigInt(row.totalCents), BigInt(row.balanceCents)];
  const overdue = isOverdue(row, today);
  const due =
    row.dueDate && `${overdue ? "Overdue ·" : "Due"} ${row.dueDate === today ? "today" : day(row.dueDate)}`;
  const hasPayments = balanceCents !== totalCents && row.status !== "cancelled";
  const paid = balanceCents < 0 ? `${amount(-balanceCents)} overpaid` : "Paid";
  const balance = (isOwed(row) || hasPayments) && (balanceCents > 0 ? `${amount(balanceCents)} due` : paid);
  const facts = [`#${row.number}`, row.hats > 0 && hatsText(row.hats)].filter(Boolean).join(" · ");
  const spoken = [row.customerName, facts, amount(totalCents), STATUS_LABELS[row.status], due, balance];
  const name = (
    <Text variant="strong" numberOfLines={1} style={styles.fill}>
      {row.customerName}
    </Text>
  );
  const total = (
    <Text variant="strong" figures>
      {amount(totalCents)}
    </Text>
  );
  const about = (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
      {facts}
    </Text>
  );
  const payment = (
    <Text variant="caption" color={balanceCents > 0 ? "muted" : "success"} figures>
      {balance}
    </Text>
  );
  const standing = (
    <View style={[styles.line, styles.standing, wide && styles.fill]}>
      <StatusTag status={row.status} />
      <Text variant="caption" color={overdue ? "danger" : "muted"}>
        {due}
      </Text>
    </View>
  );
  return (
    <Tappable
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => onOpen(row.id)}
      style={styles.row}
      testID="order-row"
    >
      <Thumbnail mockupId={row.mockupIds[0] ?? null} />
      <View style={styles.fill}>
        <View style={styles.line}>
          {name}
          {!wide && total}
        </View>
        <View style={styles.line}>
          {about}
          {!wide && payment}
        </View>
        {!wide && standing}
      </View>
      {wide && standing}
      {wide && (
        <View style={styles.money}>
          {total}
          {payment}
        </View>
      )}
    </Tappable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  picture: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, backgroundColor: colors.stage },
  line: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  standing: { flexWrap: "wrap", marginVertical: 2 },
  money: { minWidth: 160, alignItems: "flex-end" },
  fill: { flex: 1 },
}));
