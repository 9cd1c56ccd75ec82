import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormField } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import { useMoney } from "@/components/useMoney";
import { typedTotals } from "@/model/orderForm";
import { useOrderDesigns } from "@/store/orderDesigns";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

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
  const { form, order } = editor;
  const { control } = form;
  const [lines, discountCents, taxPercent] = useWatch({
    control,
    name: ["lines", "discountCents", "taxPercent"],
  });
  const totals = typedTotals({ lines, discountCents, taxPercent }, order?.payments ?? [], decimalSeparator);
  const designs = useOrderDesigns(lines);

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
      <StatusAndDueDate editor={editor} />
      {order && <ReorderButton editor={editor} order={order} />}
      <DesignNotices editor={editor} designs={designs} />
      <CustomerFields editor={editor} />
      <Lines form={form} lines={lines} designs={designs} />
      <Totals control={control} totals={totals} />
      {order && <Payments editor={editor} order={order} totals={totals} />}
      <DesignCards editor={editor} designs={designs} />
      {lines.length > 0 && <Paperwork editor={editor} />}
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
    </Screen>
  );
}
