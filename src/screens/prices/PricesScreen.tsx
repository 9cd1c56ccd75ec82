import { zodResolver } from "@hookform/resolvers/zod";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DECIMAL_FIELD, FormField, WHOLE_FIELD } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { submitter } from "@/components/submitter";
import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { useMoney } from "@/components/useMoney";
import { tidyAmount } from "@/model/orderForm";
import { priceBreaksFormSchema, priceBreakValues, usualNextQuantity } from "@/model/priceBreaks";
import { getSettings, updateSettings } from "@/store/settings";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space, typeScale } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

export default function PricesScreen({ navigation }: ScreenProps<"Prices">): ReactNode {
  const { decimalSeparator, currency } = useMoney();
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(priceBreaksFormSchema(decimalSeparator)),
    defaultValues: priceBreakValues(getSettings().priceBreaks, decimalSeparator),
  });
  const { fields, append, remove } = useFieldArray({ control, name: "breaks" });
  const { busy, run } = useTask();

  const save = submitter(handleSubmit, async ({ breaks }) => {
    await updateSettings({ priceBreaks: breaks });
    reset(priceBreakValues(breaks, decimalSeparator));
    toast("Price breaks saved");
  });
  useLeaveQuestion(formState.isDirty, { isUnsaved: () => formState.isDirty, save });

  const add = (): void =>
    append(
      { minQuantity: usualNextQuantity(getValues("breaks").at(-1)?.minQuantity), unitPriceCents: "" },
      { focusName: `breaks.${fields.length}.unitPriceCents` },
    );

  return (
    <Screen
      title="Price breaks"
      onBack={() => navigation.goBack()}
      actions={<HelpButton article="payments" />}
      scroll
      padded
      footer={
        <Button kind="primary" label="Save" busy={busy} onPress={() => run(save)} testID="prices-save" />
      }
    >
      <Text color="muted">
        An order's hats count together, across styles and colors. The order then suggests the price of the
        highest break it reaches, and never changes a price that you typed.
      </Text>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <FormField
            control={control}
            name={`breaks.${index}.minQuantity`}
            label="From"
            trailing="hats"
            containerStyle={styles.field}
            testID="break-quantity"
            {...WHOLE_FIELD}
          />
          <FormField
            control={control}
            name={`breaks.${index}.unitPriceCents`}
            label="Price each"
            trailing={currency}
            tidy={(text) => tidyAmount(text, decimalSeparator)}
            containerStyle={styles.field}
            testID="break-price"
            {...DECIMAL_FIELD}
          />
          <IconButton
            icon={Trash}
            color="muted"
            label={`Remove break ${index + 1}`}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      <Button icon={Plus} label="Add a break" onPress={add} testID="break-add" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  field: { flex: 1 },
  remove: { marginTop: typeScale.label.lineHeight + space.xs },
});
