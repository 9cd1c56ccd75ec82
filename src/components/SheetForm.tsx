import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Mockup } from "@/model/mockup";
import { planSheets, sheetFormSchema, type SheetPlan } from "@/model/sheetLayout";
import { lengthText } from "@/model/units";
import { share } from "@/platform/share";
import type { MadePatch } from "@/render/surfaces";
import { updateSettings, useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { DECIMAL_FIELD, FormField, WHOLE_FIELD } from "./FormField";
import { shareSheets } from "./productionSharing";

function summary({ centers, fullSheets, leftOver }: SheetPlan): string {
  const full = fullSheets > 0 && `${fullSheets} full ${fullSheets === 1 ? "sheet" : "sheets"}`;
  const rest = leftOver > 0 && `1 sheet of ${leftOver}`;
  return `${centers.length} fit on a sheet. You will cut ${[full, rest].filter(Boolean).join(" and ")}.`;
}

interface Props {
  mockup: Mockup;
  made: MadePatch;
  quantity?: number;
}

/** Lays a number of patches out on the shop's sheets, whose size it remembers. */
export function SheetForm({ mockup, made, quantity }: Props): ReactNode {
  const units = useSetting("units");
  const sheet = useSetting("laserSheet");
  const { busy, run } = useTask();
  const schema = sheetFormSchema(units);
  const { control } = useForm({
    mode: "onChange",
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: String(quantity || 24),
      widthIn: lengthText(sheet.widthIn, units),
      heightIn: lengthText(sheet.heightIn, units),
    },
  });
  const { data } = schema.safeParse(useWatch({ control }));
  const plan = data && planSheets(made, data, data.quantity);

  async function send(): Promise<void> {
    const laserSheet = { widthIn: data!.widthIn, heightIn: data!.heightIn };
    await shareSheets(mockup, made, laserSheet, plan!);
    await updateSettings({ laserSheet });
  }

  const side = { control, ...DECIMAL_FIELD, trailing: units, containerStyle: styles.field };
  return (
    <View style={styles.form}>
      <FormField control={control} name="quantity" label="Patches" {...WHOLE_FIELD} testID="sheet-quantity" />
      <View style={styles.row}>
        <FormField {...side} name="widthIn" label="Sheet width" />
        <FormField {...side} name="heightIn" label="Sheet height" />
      </View>
      {data && (
        <Text variant="caption" color={plan ? "muted" : "danger"} aria-live="polite">
          {plan ? summary(plan) : "The patch does not fit on a sheet of this size."}
        </Text>
      )}
      <Button
        label={`${share.verb} sheets`}
        busy={busy}
        disabled={!plan}
        onPress={() => run(send)}
        testID="export-sheets"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingVertical: space.md },
  row: { flexDirection: "row", gap: space.md },
  field: { flex: 1 },
});
