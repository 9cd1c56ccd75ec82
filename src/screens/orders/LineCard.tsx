import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import { memo, type ReactNode, useEffect } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { findColorway, hatLabel } from "@/catalog/hats";
import { DECIMAL_FIELD, FormField, WHOLE_FIELD } from "@/components/FormField";
import { useMoney } from "@/components/useMoney";
import { designTitle } from "@/model/approval";
import type { Mockup } from "@/model/mockup";
import { centsText, lineTotalCents } from "@/model/money";
import { LINE_KIND_LABELS, lineLabel } from "@/model/order";
import { tidyAmount, typedPrice, type LineValues } from "@/model/orderForm";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { LinePicture } from "./LinePicture";
import type { OrderForm } from "./useOrderEditor";

export type LineSheet = "menu" | "mockup" | "blank" | "size";

/** The line's values come one by one, so that typing in one line draws no other. */
interface Props extends Pick<
  LineValues,
  "id" | "kind" | "description" | "variant" | "quantity" | "unitPriceCents" | "blank"
> {
  form: OrderForm;
  index: number;
  mockup: Mockup | undefined;
  open: boolean;
  suggestedCents: number | undefined;
  onOpen(this: void, id: string): void;
  onSheet(this: void, index: number, sheet: LineSheet): void;
}

const PICTURE_SIZE = 68;

function Links({ index, kind, blank, mockup, onSheet }: Props): ReactNode {
  const hasSizes = blank !== null && (findColorway(blank)?.hat.sizes.length ?? 0) > 1;
  return (
    <>
      <Chip
        label={mockup ? designTitle(mockup) : "Link a mockup"}
        leading={<Icon glyph={Link} color="muted" size={16} />}
        onPress={() => onSheet(index, "mockup")}
        testID="line-mockup"
      />
      {kind === "hat" && (
        <Chip
          label={blank ? hatLabel(blank) : "Choose a blank"}
          trailingIcon={ChevronDown}
          onPress={() => onSheet(index, "blank")}
          testID="line-blank"
        />
      )}
      {hasSizes && (
        <Chip
          label={blank.size || "Size"}
          trailingIcon={ChevronDown}
          onPress={() => onSheet(index, "size")}
          testID="line-size"
        />
      )}
    </>
  );
}

function Fields(props: Props & { total: string; priceCents: number | undefined }): ReactNode {
  const { form, index, kind, blank, mockup, total, priceCents, suggestedCents, onSheet } = props;
  const styles = useStyles();
  const { amount, decimalSeparator } = useMoney();
  const { control } = form;
  const path = `lines.${index}` as const;
  const errors = useFormState({ control, name: path }).errors.lines?.[index];
  const messages = [errors?.variant, errors?.quantity, errors?.unitPriceCents].flatMap(
    (error) => error?.message ?? [],
  );
  const narrow = { control, hideError: true };
  return (
    <View style={styles.card} role="group" aria-label={`Line ${index + 1}`} testID="line">
      <View style={styles.header}>
        <Text variant="label" style={styles.words}>
          {index + 1} · {LINE_KIND_LABELS[kind]}
        </Text>
        <Text variant="strong" figures testID="line-total">
          {total}
        </Text>
        <IconButton
          icon={Ellipsis}
          label={`More for line ${index + 1}`}
          onPress={() => onSheet(index, "menu")}
          testID="line-more"
        />
      </View>
      <View style={styles.row}>
        <LinePicture mockup={mockup} blank={blank} size={PICTURE_SIZE} />
        <FormField
          control={control}
          name={`${path}.description`}
          label="Description"
          placeholder={kind === "logo" ? "Art, setup or loose patches" : undefined}
          containerStyle={styles.words}
          testID="line-description"
        />
      </View>
      <View style={styles.numbers}>
        <FormField
          {...narrow}
          name={`${path}.variant`}
          label="Size or color"
          containerStyle={styles.variant}
          testID="line-variant"
        />
        <FormField
          {...narrow}
          {...WHOLE_FIELD}
          name={`${path}.quantity`}
          label="Quantity"
          containerStyle={styles.quantity}
          testID="line-quantity"
        />
        <FormField
          {...narrow}
          {...DECIMAL_FIELD}
          name={`${path}.unitPriceCents`}
          label="Unit price"
          placeholder={centsText(0, decimalSeparator)}
          tidy={(text) => tidyAmount(text, decimalSeparator)}
          containerStyle={styles.price}
          testID="line-price"
        />
      </View>
      {messages.map((message) => (
        <Text key={message} variant="caption" color="danger" role="alert">
          {message}
        </Text>
      ))}
      <View style={styles.chips}>
        <Links {...props} />
        {kind === "hat" && suggestedCents !== undefined && suggestedCents !== priceCents && (
          <Chip
            label={`Use ${amount(suggestedCents)}`}
            onPress={() =>
              form.setValue(`${path}.unitPriceCents`, centsText(suggestedCents, decimalSeparator), {
                shouldValidate: true,
              })
            }
            testID="line-suggestion"
          />
        )}
      </View>
    </View>
  );
}

export const LineCard = memo(function LineCard(props: Props): ReactNode {
  const styles = useStyles();
  const { amount, decimalSeparator } = useMoney();
  const priced = typedPrice(props, decimalSeparator);
  const total = amount(priced ? lineTotalCents(priced) : undefined);
  const { id, onOpen } = props;
  const open = props.open || !priced;
  // A line that a mistake opened stays open once it is put right, or it would close under the finger.
  useEffect(() => {
    if (open) onOpen(id);
  }, [open, id, onOpen]);
  if (open) return <Fields {...props} total={total} priceCents={priced?.unitPriceCents} />;

  const detail = [`${props.quantity} × ${amount(priced.unitPriceCents)}`, props.variant]
    .filter(Boolean)
    .join(" · ");
  return (
    <Tappable
      label={`Edit line ${props.index + 1}, ${lineLabel(props)}, ${detail}, ${total}`}
      onPress={() => onOpen(id)}
      style={[styles.card, styles.summary]}
      testID="line-summary"
    >
      <LinePicture mockup={props.mockup} blank={props.blank} size={48} />
      <View style={styles.words}>
        <Text numberOfLines={2}>{lineLabel(props)}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Text variant="strong" figures>
        {total}
      </Text>
    </Tappable>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  header: { flexDirection: "row", alignItems: "center", marginRight: -space.md, marginBottom: -space.sm },
  row: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
  numbers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  variant: { flexGrow: 4, flexBasis: 108 },
  quantity: { flexGrow: 1, flexBasis: 78 },
  price: { flexGrow: 1, flexBasis: 90 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));
