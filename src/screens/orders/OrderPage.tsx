import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormField } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import { useMoney } from "@/components/useMoney";
import { typedTotals } from "@/model/orderForm";
import { useOrderDesigns } from "@/store/orderDesigns";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { useIsWide } from "@/ui/theme";
import { space } from "@/ui/tokens";

import { CustomerFields } from "./CustomerFields";
import { DesignCards, DesignNotices } from "./Designs";
import { Lines } from "./Lines";
import { OrderMenu, ReorderButton } from "./OrderMenu";
import { Paperwork } from "./Paperwork";
import { Part } from "./Part";
import { Payments } from "./Payments";
import { SaveBar } from "./SaveBar";
import { StatusAndDueDate } from "./StatusAndDueDate";
import { Totals } from "./Totals";
import type { OrderEditor } from "./useOrderEditor";

export function OrderPage({ editor }: { editor: OrderEditor }): ReactNode {
  const navigation = useNavigation();
  const { decimalSeparator } = useMoney();
  const wide = useIsWide();
  const { form, order } = editor;
  const { control } = form;
  const [lines, discountCents, taxPercent] = useWatch({
    control,
    name: ["lines", "discountCents", "taxPercent"],
  });
  const totals = typedTotals({ lines, discountCents, taxPercent }, order?.payments ?? [], decimalSeparator);
  const designs = useOrderDesigns(lines);

  const standing = (
    <>
      <StatusAndDueDate editor={editor} />
      {order && <ReorderButton editor={editor} order={order} />}
      <DesignNotices editor={editor} designs={designs} />
    </>
  );
  const work = (
    <>
      <CustomerFields editor={editor} first={wide} />
      <Lines form={form} lines={lines} saved={order?.lines ?? []} designs={designs} />
    </>
  );
  const money = (
    <>
      <Totals control={control} totals={totals} />
      {order && <Payments editor={editor} order={order} totals={totals} />}
      <DesignCards editor={editor} designs={designs} />
      {lines.length > 0 && <Paperwork editor={editor} />}
    </>
  );
  const notes = (
    <Part title="Notes">
      <FormField
        control={control}
        name="notes"
        label="Notes"
        hideLabel
        hint="Printed on the job ticket, never on a quote or an invoice."
        multiline
        testID="order-notes"
      />
    </Part>
  );

  return (
    <Screen
      title={order ? `Order ${order.number}` : "New order"}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <HelpButton article="orders" />
          {order && <OrderMenu editor={editor} order={order} />}
        </>
      }
      footer={<SaveBar editor={editor} totals={totals} />}
      scroll
      padded
      wide={wide}
      testID="order-screen"
    >
      {editor.restored && (
        <Notice
          message="These changes were not saved last time, so they have been put back."
          testID="order-restored"
        >
          <Button label="Discard changes" onPress={() => void editor.discard()} />
        </Notice>
      )}
      {wide ? (
        <View style={styles.columns}>
          <View style={styles.main}>
            {work}
            {notes}
          </View>
          <View style={styles.side}>
            {standing}
            {money}
          </View>
        </View>
      ) : (
        <>
          {standing}
          {work}
          {money}
          {notes}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: space.xxl },
  main: { flex: 3, gap: space.lg },
  side: { flex: 2, gap: space.lg },
});
