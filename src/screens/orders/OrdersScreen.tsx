import { useIsFocused, useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FilePen from "lucide-react-native/icons/file-pen";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { BackupReminder } from "@/components/BackupReminder";
import { HelpButton } from "@/components/HelpButton";
import { PinGate } from "@/components/PinGate";
import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import { ORDER_STATUSES } from "@/model/order";
import {
  FILTER_LABELS,
  groupOrders,
  isQueue,
  owedCents,
  searchOrders,
  soonestFirst,
  type OrderCells,
  type OrderFilter,
} from "@/model/orderList";
import { nowIso } from "@/platform/ids";
import { lockNow } from "@/store/lock";
import { useRows } from "@/store/records";
import { Button } from "@/ui/Button";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Fab, FAB_CLEARANCE } from "@/ui/Fab";
import { IconButton } from "@/ui/IconButton";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { SearchField } from "@/ui/SearchField";
import { Text } from "@/ui/Text";
import { makeStyles, useIsWide } from "@/ui/theme";
import { COLUMN_WIDTH, space, WIDE_COLUMN_WIDTH } from "@/ui/tokens";

import { CsvButton } from "./CsvButton";
import { OrderRow } from "./OrderRow";

function UnsavedOrders({ onOpen }: { onOpen(this: void, orderId: string): void }): ReactNode {
  const drafts = useRows("orderDrafts");
  // The order that is open above the list has a draft too.
  if (!useIsFocused()) return null;
  return drafts?.map(({ id, customerName }) => (
    <ListRow
      key={id}
      icon={FilePen}
      title={customerName.trim() || "No name yet"}
      detail="Not saved. Pick up where you left off."
      onPress={() => onOpen(id)}
      testID="order-draft"
    />
  ));
}

function Summary({ rows, filter }: { rows: readonly OrderCells[]; filter: OrderFilter }): ReactNode {
  const styles = useStyles();
  const { amount } = useMoney();
  const owed = useMemo(() => owedCents(rows), [rows]);
  return (
    <View style={styles.summary}>
      <Text variant="label" color="muted">
        {isQueue(filter) ? "Soonest due first" : "Newest first"}
      </Text>
      {owed > 0 && (
        <Text variant="label" color="muted" figures testID="orders-owed">
          {amount(owed)} to collect
        </Text>
      )}
    </View>
  );
}

function Orders(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useIsWide();
  const rows = useRows("orders");
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<OrderFilter>("all");
  const sought = useDeferredValue(query);
  const today = calendarDate(nowIso());
  const groups = useMemo(() => groupOrders(searchOrders(rows ?? [], sought), today), [rows, sought, today]);
  const open = useCallback((orderId: string) => navigation.navigate("Order", { orderId }), [navigation]);
  const shown = useMemo(
    () => (isQueue(filter) ? soonestFirst(groups[filter]) : groups[filter]),
    [groups, filter],
  );
  const hasOrders = rows !== undefined && rows.length > 0;
  const alerts = (["overdue", "owed"] as const).filter((name) => groups[name].length > 0 || name === filter);

  function showAll(): void {
    setQuery("");
    setFilter("all");
  }

  const top = (
    <>
      <BackupReminder />
      <UnsavedOrders onOpen={open} />
    </>
  );

  function body(): ReactNode {
    if (!rows) return <Progress label="Opening" />;
    if (!hasOrders) {
      return (
        <>
          {top}
          <EmptyState
            icon={ClipboardList}
            title="No orders yet"
            message="Start one here, or from a saved mockup to have its hats filled in."
          />
        </>
      );
    }
    if (shown.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title="No orders match"
          message="Try another name, phone, email, order number or status."
        >
          <Button label="Show all orders" onPress={showAll} />
        </EmptyState>
      );
    }
    return (
      <List
        key={filter}
        data={shown}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <OrderRow row={item} today={today} wide={wide} onOpen={open} />}
        ListHeaderComponent={
          <>
            {top}
            <Summary rows={shown} filter={filter} />
          </>
        }
        contentContainerStyle={styles.rows}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    );
  }

  return (
    <Screen
      title="Orders"
      actions={
        <>
          <HelpButton article="orders" />
          {hasOrders && <CsvButton rows={shown} />}
          <IconButton icon={LockKeyhole} label="Lock now" onPress={lockNow} testID="lock-now" />
        </>
      }
    >
      <View style={[styles.column, wide && styles.wide]}>
        {hasOrders && (
          <View style={styles.filters}>
            <SearchField
              label="Search orders"
              placeholder="Name, phone, email or number"
              value={query}
              onChangeText={setQuery}
              containerStyle={styles.search}
              testID="order-search"
            />
            <ChipRow>
              {(["all", ...alerts, ...ORDER_STATUSES] as const).map((name) => (
                <Chip
                  key={name}
                  label={FILTER_LABELS[name]}
                  count={groups[name].length}
                  selected={name === filter}
                  onPress={() => setFilter(name === filter ? "all" : name)}
                  testID={`filter-${name}`}
                />
              ))}
            </ChipRow>
          </View>
        )}
        {body()}
        <Fab icon={Plus} label="New order" onPress={() => navigation.navigate("Order")} testID="order-new" />
      </View>
    </Screen>
  );
}

export default function OrdersScreen(): ReactNode {
  return (
    <PinGate title="Orders">
      <Orders />
    </PinGate>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  wide: { maxWidth: WIDE_COLUMN_WIDTH },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  filters: { gap: space.xs },
  search: { marginHorizontal: space.lg },
  rows: { paddingBottom: FAB_CLEARANCE },
}));
