import { zodResolver } from "@hookform/resolvers/zod";
import { dequal } from "dequal";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { type Control, useForm, type UseFormReturn } from "react-hook-form";

import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { useMoney } from "@/components/useMoney";
import type { Order } from "@/model/order";
import {
  mergeTyping,
  orderFormSchema,
  orderValues,
  paymentFormSchema,
  type OrderEdits,
  type OrderValues,
  type PaymentEdits,
  type PaymentValues,
} from "@/model/orderForm";
import { saveErrorMessage } from "@/store/commit";
import { useLock } from "@/store/lock";
import { discardOrderDraft, keepOrderDraft, type DraftKeeper } from "@/store/orderDraft";
import { saveOrder } from "@/store/orders";
import { useRecord } from "@/store/records";
import { toastError } from "@/ui/toast";

import type { OpenedOrder } from "./openOrder";

export type OrderForm = UseFormReturn<OrderValues, unknown, OrderEdits>;
export type OrderControl = Control<OrderValues, unknown, OrderEdits>;

export interface OrderEditor {
  form: OrderForm;
  paymentForm: UseFormReturn<PaymentValues, unknown, PaymentEdits>;
  /** As last saved. */
  order: Order | null;
  unsaved: boolean;
  /** The form holds typing from an earlier visit. */
  restored: boolean;
  /** Saves the form if it needs it, then makes `change`. Gives null once it has shown why it could not. */
  save(this: void, change?: (id: string) => Promise<Order>): Promise<Order | null>;
  /** Puts the form back as it was last saved. */
  discard(this: void): Promise<void>;
}

const NUMBER_FIELD = /quantity|Cents|Percent/;

/** The form changes its values in place. */
const copyOf = (values: OrderValues): OrderValues => ({
  ...values,
  lines: values.lines.map((line) => ({ ...line, blank: line.blank && { ...line.blank } })),
});

/** All that is typed into an order. It lives above the PIN gate, so a lock loses none of it. */
export function useOrderEditor(opened: OpenedOrder): OrderEditor {
  const { id } = opened;
  const { decimalSeparator } = useMoney();
  const resolver = useMemo(() => zodResolver(orderFormSchema(decimalSeparator)), [decimalSeparator]);
  const form = useForm({ resolver, defaultValues: opened.draft ?? opened.values, mode: "onTouched" });
  const paymentForm = useForm({
    resolver: zodResolver(paymentFormSchema(decimalSeparator)),
    defaultValues: { amountCents: "", date: "", note: "" },
  });
  const [order, setOrder] = useState(opened.order);
  const [unsaved, setUnsaved] = useState(opened.draft !== null && !dequal(opened.draft, opened.values));
  const [restored, setRestored] = useState(unsaved);
  const savedValues = useRef(opened.values);
  const draft = useRef<DraftKeeper>(null);

  const isUnsaved = (): boolean => !dequal(form.getValues(), savedValues.current);

  function noteChange(): void {
    const differs = isUnsaved();
    setUnsaved(differs);
    if (!differs) setRestored(false);
    draft.current?.changed();
  }

  /** Shows a stored order, in every field that has not been typed in since the form held `since`. */
  function adopt(stored: Order, since: OrderValues): void {
    const values = orderValues(stored, decimalSeparator);
    savedValues.current = values;
    const merged = mergeTyping(since, form.getValues(), values);
    if (!dequal(merged, form.getValues()))
      form.reset(copyOf(merged), { keepErrors: true, keepIsSubmitted: true });
    setOrder(stored);
    noteChange();
  }

  const onTyped = useEffectEvent((name?: Parameters<OrderForm["getFieldState"]>[0]) => {
    noteChange();
    // A wrong number blanks the total at once, so its error can't wait for the field to be left.
    if (name && NUMBER_FIELD.test(name) && form.getValues(name) !== "")
      void form.trigger([name, "discountCents"]);
    else if (name === "lines" && form.getValues("discountCents") !== "") void form.trigger("discountCents");
  });
  const unsavedValues = useEffectEvent(() => (isUnsaved() ? copyOf(form.getValues()) : null));
  useEffect(() => {
    const keeper = keepOrderDraft(id, () => unsavedValues());
    draft.current = keeper;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ name }) => onTyped(name as keyof OrderValues | undefined),
    });
    return () => {
      unsubscribe();
      keeper.stop();
    };
  }, [form, id]);

  const stored = useRecord("orders", id);
  const onStored = useEffectEvent((latest: Order) => adopt(latest, savedValues.current));
  useEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- the form is a store outside React, and must take the saved order
    if (stored) onStored(stored);
  }, [stored]);

  async function saveForm(): Promise<Order | null> {
    const typed = copyOf(form.getValues());
    let saved: Order | null = null;
    await form.handleSubmit(async (edits) => {
      saved = await saveOrder(id, edits);
      adopt(saved, typed);
    })();
    return saved;
  }

  async function save(change?: (id: string) => Promise<Order>): Promise<Order | null> {
    try {
      const saved = order && !isUnsaved() ? order : await saveForm();
      if (!saved || !change) return saved;
      const changed = await change(id);
      if (changed.id === id) adopt(changed, savedValues.current);
      return changed;
    } catch (error) {
      toastError(saveErrorMessage(error));
      return null;
    }
  }

  async function discard(): Promise<void> {
    form.reset(copyOf(savedValues.current));
    noteChange();
    // A draft that a full device could not remove is only offered again.
    await discardOrderDraft(id).catch(() => undefined);
  }

  // Leaving a locked order asks nothing: its draft is kept, and the list offers it back.
  const unlocked = useLock().state === "unlocked";
  useLeaveQuestion(unsaved && unlocked, { isUnsaved, save: async () => (await save()) !== null, discard });

  return { form, paymentForm, order, unsaved, restored, save, discard };
}
