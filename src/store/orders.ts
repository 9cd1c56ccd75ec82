import { approvalOf, designKey, freeze, orderAgain, type Frozen } from "@/model/approval";
import type { Order, OrderLine, OrderStatus } from "@/model/order";
import type { OrderEdits, PaymentEdits } from "@/model/orderForm";
import { withStatus } from "@/model/status";
import { newId, nowIso } from "@/platform/ids";

import { commit, put, remove, type Change } from "./commit";
import { readOrderDesigns } from "./orderDesigns";
import { readIntactRecord, readRecord, readRows } from "./records";
import { getSettings } from "./settings";

const snapshotIds = (order: Order | null): Set<string> =>
  new Set(order?.lines.flatMap((line) => line.approvedDesignId ?? []));

/** Each order owns its frozen designs, so one that no line uses any more goes in the same transaction. */
function unusedSnapshots(before: Order | null, after: Order | null): Change[] {
  const used = snapshotIds(after);
  return [...snapshotIds(before)].filter((id) => !used.has(id)).map((id) => remove("approvedDesigns", id));
}

async function nextNumber(): Promise<number> {
  const [newest] = await readRows("orders");
  return Math.max(getSettings().nextOrderNumber, (newest?.number ?? 0) + 1);
}

/** Works out an order from the stored one, as the only writer, and saves it with all that follows from it. */
async function writeOrder(
  id: string,
  make: (stored: Order | null) => Promise<Order | Frozen> | Order,
  alongside: Change[] = [],
): Promise<Order> {
  let saved!: Order;
  await commit(async () => {
    const stored = await readRecord("orders", id);
    const made = await make(stored);
    const { order, snapshots } = "snapshots" in made ? made : { order: made, snapshots: [] };
    saved = { ...order, updatedAt: nowIso() };
    return [
      put("orders", saved),
      ...snapshots.map((snapshot) => put("approvedDesigns", snapshot)),
      ...unusedSnapshots(stored, saved),
      ...(stored ? [] : [put("settings", { id: "nextOrderNumber", value: saved.number + 1 })]),
      ...alongside,
    ];
  });
  return saved;
}

function existing(order: Order | null): Order {
  if (!order) throw new Error("This order has been deleted.");
  return order;
}

/**
 * A form can be open, or a draft kept, while its mockups are deleted or its designs approved. So what is stored
 * decides the links, and a line that is added for an approved mockup shares that approval.
 */
async function withCurrentLinks(lines: OrderLine[], stored: Order | null): Promise<OrderLine[]> {
  const owned = snapshotIds(stored);
  const deleted = new Set<string | null>();
  for (const id of new Set(lines.flatMap((line) => line.mockupId ?? []))) {
    if (!(await readIntactRecord("mockups", id))) deleted.add(id);
  }
  return lines.map(({ mockupId, approvedDesignId, ...line }) => ({
    ...line,
    mockupId: deleted.has(mockupId) ? null : mockupId,
    approvedDesignId:
      approvalOf(stored?.lines ?? [], mockupId) ??
      (approvedDesignId !== null && owned.has(approvedDesignId) ? approvedDesignId : null),
  }));
}

/** Saves what the form edits and drops its draft. A new order takes the next number. */
export function saveOrder(id: string, edits: OrderEdits): Promise<Order> {
  async function edited(stored: Order | null): Promise<Order> {
    const lines = await withCurrentLinks(edits.lines, stored);
    if (stored) return { ...stored, ...edits, lines };
    const now = nowIso();
    const start = { status: "pending", approvedAt: null, createdAt: now, updatedAt: now } as const;
    return { ...start, ...edits, id, number: await nextNumber(), lines, payments: [] };
  }
  return writeOrder(id, edited, [remove("orderDrafts", id)]);
}

/** Approving freezes each design that is not frozen yet. One that a reorder carried over stays as it was. */
export function moveOrder(id: string, status: OrderStatus): Promise<Order> {
  return writeOrder(id, async (stored) => {
    const order = withStatus(existing(stored), status);
    if (status !== "approved") return order;
    const now = nowIso();
    const designs = [...(await readOrderDesigns(order.lines)).values()];
    return freeze(
      { ...order, approvedAt: now },
      designs.filter((design) => !design.approvedAt),
      now,
      newId,
    );
  });
}

/** Takes this mockup as it now stands: approved again if the order is approved, and simply linked if it is not. */
export function adoptLatestDesign(id: string, mockupId: string): Promise<Order> {
  return writeOrder(id, async (stored) => {
    const order = existing(stored);
    const lines = order.lines.map((line) =>
      line.mockupId === mockupId ? { ...line, approvedDesignId: null } : line,
    );
    if (order.approvedAt === null) return { ...order, lines };
    const now = nowIso();
    const latest = await readOrderDesigns(lines.filter((line) => designKey(line) === mockupId));
    return latest.size === 0
      ? order
      : freeze({ ...order, lines, approvedAt: now }, [...latest.values()], now, newId);
  });
}

export function addPayment(id: string, payment: PaymentEdits): Promise<Order> {
  return writeOrder(id, (stored) => {
    const order = existing(stored);
    const payments = [...order.payments, { ...payment, id: newId() }];
    return { ...order, payments: payments.sort((a, b) => a.date.localeCompare(b.date)) };
  });
}

export function removePayment(id: string, paymentId: string): Promise<Order> {
  return writeOrder(id, (stored) => {
    const order = existing(stored);
    return { ...order, payments: order.payments.filter((payment) => payment.id !== paymentId) };
  });
}

/** A new pending order with its own copies of the approved designs, whatever has become of their mockups. */
export function reorder(sourceId: string): Promise<Order> {
  const id = newId();
  return writeOrder(id, async () => {
    const source = existing(await readRecord("orders", sourceId));
    const now = nowIso();
    const approved = [...(await readOrderDesigns(source.lines)).values()].filter(
      (design) => design.approvedAt,
    );
    const again = freeze(orderAgain(source, { id, number: await nextNumber() }, now), approved, now, newId);
    const inherited = snapshotIds(source);
    // A copy that could not be read stays behind: two orders never share one.
    const lines = again.order.lines.map((line) =>
      inherited.has(designKey(line)) ? { ...line, approvedDesignId: null } : line,
    );
    return { ...again, order: { ...again.order, lines } };
  });
}

/** Deletes the order with its draft and its frozen designs. */
export function deleteOrder(id: string): Promise<void> {
  return commit(async () => {
    const snapshots = (await readRows("approvedDesigns")).filter((row) => row.orderId === id);
    return [
      remove("orders", id),
      remove("orderDrafts", id),
      ...snapshots.map((row) => remove("approvedDesigns", row.id)),
    ];
  });
}
