import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import UserRound from "lucide-react-native/icons/user-round";
import { memo, type ReactNode, useDeferredValue, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Linking, StyleSheet, View } from "react-native";

import { FormField } from "@/components/FormField";
import { bareEmail, emailLink, phoneLink } from "@/model/contactLinks";
import { orderFieldsSchema } from "@/model/order";
import { suggestCustomers, type Customer } from "@/model/orderList";
import { useRows } from "@/store/records";
import type { Glyph } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { Part } from "./Part";
import type { OrderEditor } from "./useOrderEditor";

function LinkButton({ icon, label, link }: { icon: Glyph; label: string; link: string }): ReactNode {
  const open = (): void =>
    void Linking.openURL(link).catch(() => toastError("This device has no app for that."));
  return <IconButton icon={icon} color="accent" label={label} onPress={open} style={styles.link} />;
}

function Suggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick(this: void, customer: Customer): void;
}): ReactNode {
  const rows = useRows("orders");
  const name = useDeferredValue(typed);
  const customers = useMemo(
    () =>
      suggestCustomers(rows ?? [], name).filter(
        (known) => known.customerName !== name || known.phone || known.email,
      ),
    [rows, name],
  );
  if (customers.length === 0) return null;
  return (
    <View>
      {customers.map((customer) => (
        <ListRow
          key={customer.customerName}
          icon={UserRound}
          title={customer.customerName}
          detail={[customer.phone, customer.email].filter(Boolean).join(" · ") || undefined}
          trailing={null}
          onPress={() => onPick(customer)}
          testID="customer-suggestion"
        />
      ))}
    </View>
  );
}

interface Props {
  editor: OrderEditor;
  first: boolean;
}

export const CustomerFields = memo(function CustomerFields({
  editor: { form, order },
  first,
}: Props): ReactNode {
  const { control } = form;
  const [name, phone, email] = useWatch({ control, name: ["customerName", "phone", "email"] });
  const call = phoneLink(phone);
  const address = bareEmail(email);
  const write =
    orderFieldsSchema.shape.email.safeParse(address).success &&
    emailLink(address, order ? `Order ${order.number}` : "Your order");

  function fill(customer: Customer): void {
    for (const key of ["customerName", "phone", "email"] as const)
      form.setValue(key, customer[key], { shouldValidate: true });
  }

  // The owner's own name and number are what autofill would offer, so it is off.
  return (
    <Part title="Customer" first={first}>
      <FormField
        control={control}
        name="customerName"
        label="Customer name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
        testID="order-customer"
      />
      {name !== order?.customerName && phone + email === "" && <Suggestions typed={name} onPick={fill} />}
      <FormField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        enterKeyHint="next"
        autoComplete="off"
        onSubmitEditing={() => form.setFocus("email")}
        trailing={call && <LinkButton icon={Phone} label="Call the customer" link={call} />}
        testID="order-phone"
      />
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        tidy={bareEmail}
        trailing={write && <LinkButton icon={Mail} label="Write to the customer" link={write} />}
        testID="order-email"
      />
    </Part>
  );
});

const styles = StyleSheet.create({ link: { marginRight: -space.md } });
