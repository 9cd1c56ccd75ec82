import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { useMoney } from "@/components/useMoney";
import type { OrderTotals } from "@/model/money";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import type { OrderEditor } from "./useOrderEditor";

export function SaveBar({
  editor,
  totals,
}: {
  editor: OrderEditor;
  totals: Partial<OrderTotals>;
}): ReactNode {
  const { amount } = useMoney();
  const { busy, run } = useTask();
  const { errors, isSubmitted } = useFormState({ control: editor.form.control });
  const saved = editor.order !== null && !editor.unsaved;

  async function save(): Promise<void> {
    const order = await editor.save();
    if (!order) return;
    Keyboard.dismiss();
    toast(`Order ${order.number} saved`);
  }

  return (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="caption" color="danger" role="alert" testID="order-problem">
          Not saved yet. Fix what is marked in red.
        </Text>
      )}
      <View style={styles.bar}>
        <View style={styles.total} aria-live="polite">
          <Text variant="label" color="muted">
            Total
          </Text>
          <Text variant="title" figures testID="order-total">
            {amount(totals.totalCents)}
          </Text>
        </View>
        <Button
          kind={saved ? "secondary" : "primary"}
          icon={saved ? Check : undefined}
          label={saved ? "Saved" : "Save"}
          busy={busy}
          onPress={() => run(save)}
          style={styles.save}
          testID="order-save"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.md },
  total: { flex: 1 },
  save: { minWidth: 128 },
});
