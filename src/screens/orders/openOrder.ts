import { findColorway, modelLabel } from "@/catalog/hats";
import type { Routes } from "@/components/routes";
import { furtherHats } from "@/model/lineup";
import type { HatChoice, Mockup } from "@/model/mockup";
import type { MoneyFormat } from "@/model/money";
import type { Order } from "@/model/order";
import { newLineValues, orderValues, type LineValues, type OrderValues } from "@/model/orderForm";
import { MATERIAL_LABELS } from "@/model/patch";
import { newId } from "@/platform/ids";
import { readIntactRecord, readRecord } from "@/store/records";
import { getSettings } from "@/store/settings";

/** All that the form starts from. */
export interface OpenedOrder {
  id: string;
  /** Null until its first save. */
  order: Order | null;
  values: OrderValues;
  /** Typing that an earlier visit left unsaved. */
  draft: OrderValues | null;
}

type HatWords = Pick<LineValues, "description" | "variant" | "blank">;

/** What a hat line says about a blank until the user words it differently. */
export function hatWords(choice: Record<keyof HatChoice, string | null>, mockup?: Mockup): HatWords {
  const found = findColorway(choice);
  const patch = mockup
    ? ` with ${MATERIAL_LABELS[mockup.patch.material].replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase())} patch`
    : "";
  if (!found) return { description: `Hat${patch}`, variant: "", blank: null };
  const { hat, colorway } = found;
  const size = hat.sizes.length === 1 ? (hat.sizes[0] ?? "") : "";
  return {
    description: modelLabel(hat) + patch,
    variant: colorway.name,
    blank: { hatModelId: hat.id, colorwayId: colorway.id, size },
  };
}

/** One hat line for the mockup's own hat and one for each hat of its lineup. */
const linesFor = (mockup: Mockup): LineValues[] =>
  [mockup, ...furtherHats(mockup)].map((hat) => ({
    ...newLineValues(newId(), "hat"),
    ...hatWords(hat, mockup),
    mockupId: mockup.id,
  }));

export async function openOrder(
  params: Routes["Order"],
  separator: MoneyFormat["decimalSeparator"],
): Promise<OpenedOrder> {
  const nothing = { customerName: "", phone: null, email: null, notes: "", dueDate: null, discountCents: 0 };
  const empty = orderValues(
    { ...nothing, taxPercent: getSettings().defaultTaxPercent, lines: [] },
    separator,
  );
  if (!params) return { id: newId(), order: null, values: empty, draft: null };

  if ("fromMockupId" in params) {
    const mockup = await readRecord("mockups", params.fromMockupId);
    if (!mockup) throw new Error("That mockup has been deleted.");
    const values = { ...empty, customerName: mockup.customerName ?? "", lines: linesFor(mockup) };
    return { id: newId(), order: null, values, draft: null };
  }

  const order = await readRecord("orders", params.orderId);
  const draft = (await readIntactRecord("orderDrafts", params.orderId))?.values ?? null;
  if (!order && !draft) throw new Error("This order has been deleted.");
  return { id: params.orderId, order, values: order ? orderValues(order, separator) : empty, draft };
}
