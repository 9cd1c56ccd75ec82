import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatCents } from "@/model/money";
import { CURRENCY_NAMES } from "@/model/shopProfile";
import { moneyFormat } from "@/platform/locale";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

const SAMPLE_CENTS = 125_000;

const nameOf = (code: string | null): string =>
  code === null
    ? `Same as this device (${moneyFormat(null).currency})`
    : `${CURRENCY_NAMES[code] ?? "Other"} (${code})`;

export function CurrencyField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(this: void, code: string | null): void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        Currency
      </Text>
      <Button
        icon={ChevronDown}
        label={nameOf(value)}
        onPress={() => setOpen(true)}
        style={styles.select}
        testID="shop-currency"
      />
      <Text variant="caption" color="muted">
        Prices look like {formatCents(SAMPLE_CENTS, moneyFormat(value))}. Changing this converts no amounts.
      </Text>
      <Sheet visible={open} title="Currency" layout="rows" onClose={() => setOpen(false)}>
        {[null, ...Object.keys(CURRENCY_NAMES)].map((code) => (
          <ListRow
            key={code}
            title={nameOf(code)}
            trailing={code === value && <Icon glyph={Check} color="accent" />}
            onPress={() => {
              onChange(code);
              setOpen(false);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  select: { flexDirection: "row-reverse", justifyContent: "space-between", paddingHorizontal: space.md },
});
