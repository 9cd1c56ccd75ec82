import type { Order, OrderStatus } from "./order";

export const STATUS_LABELS: Record<OrderStatus, string> = {
  pending: "Pending",
  approved: "Approved",
  in_production: "In production",
  ready: "Ready",
  completed: "Completed",
  cancelled: "Cancelled",
};

/** The statuses that each one can move to. */
export const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  pending: ["approved", "cancelled"],
  approved: ["in_production", "cancelled"],
  in_production: ["ready", "cancelled"],
  ready: ["completed", "cancelled"],
  completed: ["ready"],
  cancelled: [],
};

export function withStatus(order: Order, status: OrderStatus): Order {
  if (!NEXT_STATUSES[order.status].includes(status)) {
    throw new Error(`An order can't move from ${STATUS_LABELS[order.status]} to ${STATUS_LABELS[status]}.`);
  }
  return { ...order, status };
}

export const isOpen = (status: OrderStatus): boolean => status !== "completed" && status !== "cancelled";

/** `today` is a calendar date, so the two compare as text. */
export function isOverdue(order: Pick<Order, "status" | "dueDate">, today: string): boolean {
  return isOpen(order.status) && order.dueDate !== null && order.dueDate < today;
}
