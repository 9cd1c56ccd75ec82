import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DECIMAL_FIELD, FormField } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { submitter } from "@/components/submitter";
import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { shopProfileForm, shopProfileSchema } from "@/model/shopProfile";
import { moneyFormat } from "@/platform/locale";
import { getSettings, updateSettings } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { CurrencyField } from "./CurrencyField";
import { ShopLogoField } from "./ShopLogoField";

const UNITS = [
  { value: "in", label: "Inches" },
  { value: "mm", label: "Millimeters" },
] as const;

export default function ShopProfileScreen({ navigation }: ScreenProps<"ShopProfile">): ReactNode {
  const { decimalSeparator } = moneyFormat(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(shopProfileSchema),
    defaultValues: shopProfileForm(getSettings(), decimalSeparator),
    mode: "onTouched",
  });
  const save = submitter(handleSubmit, async (profile) => {
    await updateSettings(profile);
    reset(shopProfileForm(getSettings(), decimalSeparator));
    toast("Shop profile saved");
  });
  useLeaveQuestion(formState.isDirty, { isUnsaved: () => formState.isDirty, save });

  return (
    <Screen
      title="Shop profile"
      onBack={navigation.goBack}
      actions={<HelpButton article="shop" />}
      footer={
        <Button
          kind="primary"
          label="Save"
          busy={formState.isSubmitting}
          onPress={() => void save()}
          testID="shop-save"
        />
      }
      scroll
      padded
    >
      <Text color="muted">Your name, logo and contact details go on proofs, quotes and invoices.</Text>
      <Controller
        control={control}
        name="shopLogoUri"
        render={({ field }) => <ShopLogoField value={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={control}
        name="shopName"
        label="Shop name"
        autoCapitalize="words"
        autoComplete="organization"
        testID="shop-name"
      />
      <FormField
        control={control}
        name="shopContact"
        label="Contact"
        hint="Phone, email, website and address, a line each."
        multiline
        testID="shop-contact"
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
      />
      <View style={styles.field}>
        <Text variant="label" color="muted">
          Patch sizes in
        </Text>
        <Controller
          control={control}
          name="units"
          render={({ field }) => (
            <Segmented label="Units" options={UNITS} value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
      <FormField
        control={control}
        name="defaultTaxPercent"
        label="Default tax"
        hint="New orders start with this. Existing ones keep theirs."
        placeholder="0"
        trailing="%"
        {...DECIMAL_FIELD}
        testID="shop-tax"
      />
      <FormField
        control={control}
        name="terms"
        label="Terms"
        hint="Printed on quotes and invoices."
        placeholder="50% deposit to start. Balance due at pickup."
        multiline
        testID="shop-terms"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
