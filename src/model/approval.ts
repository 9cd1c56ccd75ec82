import type { Mockup } from "./mockup";
import { hatCount, type Order, type OrderLine } from "./order";
import type { ApprovedDesign } from "./snapshot";

export type LineLinks = Pick<OrderLine, "mockupId" | "approvedDesignId">;

/** One design of an order, which any number of its lines may share. */
export interface OrderDesign {
  key: string;
  /** What gets made: the frozen copy where there is one, and otherwise the linked mockup as it stands. */
  mockup: Mockup;
  /** When it was frozen. */
  approvedAt: string | null;
  /** The linked mockup, if it has changed since. */
  revised: Mockup | null;
}

export type OrderDesigns = ReadonlyMap<string, OrderDesign>;

/** The same for lines that share a design, and empty for a line with none. */
export const designKey = (line: LineLinks): string => line.approvedDesignId ?? line.mockupId ?? "";

/** The frozen design that these lines have for a mockup. Any further line for that mockup shares it. */
export const approvalOf = (lines: readonly LineLinks[], mockupId: string | null): string | null =>
  (mockupId && lines.find((line) => line.mockupId === mockupId)?.approvedDesignId) ?? null;

export const designTitle = (mockup: Mockup): string => mockup.title || "Untitled mockup";

/**
 * How many of a design to make: one for each hat, and loose patches from its logo lines. Beside other lines, a logo
 * line for just one is the art or setup charge.
 */
export function patchesToMake(lines: readonly OrderLine[], key: string): number {
  const own = lines.filter((line) => designKey(line) === key);
  const loose = own.filter((line) => line.kind === "logo" && line.quantity > 1);
  return Math.max(1, hatCount(own) + loose.reduce((count, line) => count + line.quantity, 0));
}

export interface Frozen {
  order: Order;
  snapshots: ApprovedDesign[];
}

/** Gives the order its own copy of each design, and points that design's lines at the copy. */
export function freeze(
  order: Order,
  designs: readonly OrderDesign[],
  now: string,
  newId: () => string,
): Frozen {
  const copies = new Map(
    designs.map(({ key, mockup, approvedAt }) => [
      key,
      { id: newId(), orderId: order.id, mockup, approvedAt: approvedAt ?? now },
    ]),
  );
  const lines = order.lines.map((line) => ({
    ...line,
    approvedDesignId: copies.get(designKey(line))?.id ?? line.approvedDesignId,
  }));
  return { order: { ...order, lines }, snapshots: [...copies.values()] };
}

/** The same job again: the lines and prices, with nothing paid, due or approved yet. */
export function orderAgain(order: Order, fresh: Pick<Order, "id" | "number">, now: string): Order {
  const unstarted = { status: "pending", dueDate: null, approvedAt: null } as const;
  return { ...order, ...fresh, ...unstarted, payments: [], createdAt: now, updatedAt: now };
}
