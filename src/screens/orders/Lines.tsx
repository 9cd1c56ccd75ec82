import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useCallback, useState } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { designKey, type LineLinks, type OrderDesigns } from "@/model/approval";
import { parseQuantity } from "@/model/money";
import { hatCount, hatsText, LINES_RULE, MAX_LINES } from "@/model/order";
import { newLineValues, type LineValues } from "@/model/orderForm";
import { breakFor } from "@/model/priceBreaks";
import { newId } from "@/platform/ids";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

import { LineCard, type LineSheet } from "./LineCard";
import { LineSheets } from "./LineSheets";
import { Part } from "./Part";
import { PriceSuggestion } from "./PriceSuggestion";
import type { OrderForm } from "./useOrderEditor";

/** A long order is shown a page at a time, so that it costs no more to draw than a short one. */
const PAGE_LINES = 20;
/** In a longer order than this, a line is a summary until it is tapped. */
const MOST_LINES_OPEN = 4;

const pageOf = (index: number): number => Math.max(0, Math.floor(index / PAGE_LINES));

function Pager({
  page,
  count,
  onPage,
}: {
  page: number;
  count: number;
  onPage(this: void, page: number): void;
}): ReactNode {
  if (count <= PAGE_LINES) return null;
  const last = Math.min(count, (page + 1) * PAGE_LINES);
  return (
    <View style={styles.row}>
      <IconButton
        boxed
        icon={ChevronLeft}
        label="Earlier lines"
        disabled={page === 0}
        onPress={() => onPage(page - 1)}
      />
      <Text color="muted" centered figures style={styles.fill}>
        Lines {page * PAGE_LINES + 1}–{last} of {count}
      </Text>
      <IconButton
        boxed
        icon={ChevronRight}
        label="Later lines"
        disabled={last === count}
        onPress={() => onPage(page + 1)}
      />
    </View>
  );
}

export function Lines({
  form,
  lines,
  saved,
  designs,
}: {
  form: OrderForm;
  lines: LineValues[];
  saved: readonly LineLinks[];
  designs: OrderDesigns;
}): ReactNode {
  const { control } = form;
  const { fields, insert, remove, update } = useFieldArray({ control, name: "lines", keyName: "key" });
  const { errors } = useFormState({ control, name: "lines" });
  const [opened, setOpened] = useState(
    () => new Set(lines.length <= MOST_LINES_OPEN ? lines.map(({ id }) => id) : []),
  );
  const [wantedPage, setPage] = useState(0);
  const [active, setActive] = useState<{ index: number; sheet: LineSheet } | null>(null);
  const open = useCallback(
    (id: string) => setOpened((ids) => (ids.has(id) ? ids : new Set(ids).add(id))),
    [],
  );
  const showSheet = useCallback((index: number, sheet: LineSheet) => setActive({ index, sheet }), []);

  const hats = hatCount(
    lines.map(({ kind, quantity }) => ({ kind, quantity: parseQuantity(quantity) ?? 0 })),
  );
  const suggestedCents = breakFor(useSetting("priceBreaks"), hats)?.unitPriceCents;
  const page = Math.min(wantedPage, pageOf(fields.length - 1));
  const wrongElsewhere = fields.findIndex((_, index) => errors.lines?.[index] && pageOf(index) !== page);
  const full = fields.length >= MAX_LINES;
  const activeLine = active && lines[active.index];

  function add(line: LineValues, index = fields.length): void {
    insert(index, line, { shouldFocus: false });
    open(line.id);
    setPage(pageOf(index));
  }

  const pager = <Pager page={page} count={fields.length} onPage={setPage} />;
  return (
    <Part title="Items" note={hats > 0 ? hatsText(hats) : undefined}>
      {pager}
      {fields.slice(page * PAGE_LINES, (page + 1) * PAGE_LINES).map((field, offset) => {
        const index = page * PAGE_LINES + offset;
        const typed = lines[index];
        const { id, kind, description, variant, quantity, unitPriceCents } =
          typed?.id === field.id ? typed : field;
        return (
          <LineCard
            key={id}
            {...{ form, index, id, kind, description, variant, quantity, unitPriceCents, suggestedCents }}
            blank={field.blank}
            mockup={designs.get(designKey(field))?.mockup}
            open={opened.has(id) || errors.lines?.[index] !== undefined}
            onOpen={open}
            onSheet={showSheet}
          />
        );
      })}
      {pager}
      {wrongElsewhere >= 0 && (
        <Button
          kind="danger"
          label={`Fix line ${wrongElsewhere + 1}`}
          onPress={() => setPage(pageOf(wrongElsewhere))}
        />
      )}
      <View style={styles.row}>
        {(["hat", "logo"] as const).map((kind) => (
          <Button
            key={kind}
            icon={Plus}
            label={`Add ${kind}`}
            disabled={full}
            onPress={() => add(newLineValues(newId(), kind))}
            style={styles.fill}
            testID={`line-add-${kind}`}
          />
        ))}
      </View>
      {full && (
        <Text variant="caption" color="muted">
          {LINES_RULE}.
        </Text>
      )}
      <PriceSuggestion form={form} lines={lines} hats={hats} />
      {active && activeLine && (
        <LineSheets
          sheet={active.sheet}
          number={active.index + 1}
          line={activeLine}
          saved={saved}
          mockup={designs.get(designKey(activeLine))?.mockup}
          onChange={(change) => update(active.index, { ...activeLine, ...change })}
          onDuplicate={full ? undefined : () => add({ ...activeLine, id: newId() }, active.index + 1)}
          onRemove={() => remove(active.index)}
          onClose={() => setActive(null)}
        />
      )}
    </Part>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
});
