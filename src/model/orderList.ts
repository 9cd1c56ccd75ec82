import { withoutHiddenMarks } from "./contactLinks";
import { orderTotals } from "./money";
import { hatCount, type Order, type OrderStatus } from "./order";
import { isOverdue, STATUS_LABELS } from "./status";
import { fold } from "./searchText";

/** What the list shows and searches, so that it never opens an order. */
export type OrderCells = {
  number: number;
  customerName: string;
  phone: string;
  email: string;
  status: OrderStatus;
  dueDate: string | null;
  hats: number;
  /** Digits, since a cell can't hold a BigInt. */
  totalCents: string;
  balanceCents: string;
  searchText: string;
};

export type Customer = Pick<OrderCells, "customerName" | "phone" | "email">;

const digitsOf = (text: string): string => text.replace(/\D/g, "");

export function orderCells(order: Order): OrderCells {
  const { totalCents, balanceCents } = orderTotals(order);
  const { number, customerName, status } = order;
  const phone = order.phone ?? "";
  const email = order.email ?? "";
  return {
    number,
    customerName,
    phone,
    email,
    status,
    dueDate: order.dueDate,
    hats: hatCount(order.lines),
    totalCents: String(totalCents),
    balanceCents: String(balanceCents),
    searchText: fold(` ${customerName}\n${email}\n${digitsOf(phone)}\n#${number}\n`),
  };
}

const isLikePhone = (text: string): boolean => /^[\d\s()+./\u2010-\u2015-]+$/.test(text) && /\d/.test(text);

/**
 * The spellings of each word of a query. A phone number matches however it is punctuated, and with or without a `+1`
 * that the order lacks.
 */
function searchTerms(query: string): string[][] {
  const typed = fold(withoutHiddenMarks(query));
  const words = isLikePhone(typed) ? [typed] : typed.split(/\s+/).filter(Boolean);
  return words.map((word) => (isLikePhone(word) ? [...new Set([digitsOf(word).slice(-10), word])] : [word]));
}

/** Orders that hold every word of the query in their name, phone, email or number, accents aside. An exact number leads. */
export function searchOrders<Row extends OrderCells>(rows: readonly Row[], query: string): readonly Row[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return rows;
  const found = rows.filter(({ searchText }) =>
    terms.every((spellings) => spellings.some((term) => searchText.includes(term))),
  );
  const number = Number(query.trim().replace(/^#/, ""));
  const named = found.find((row) => row.number === number);
  return named ? [named, ...found.filter((row) => row !== named)] : found;
}

/** A quote that nobody has approved and a cancelled order are not owed. */
export function isOwed({ status, balanceCents }: OrderCells): boolean {
  return status !== "pending" && status !== "cancelled" && Number(balanceCents) > 0;
}

export const FILTER_LABELS = { all: "All", overdue: "Overdue", owed: "Balance due", ...STATUS_LABELS };

export type OrderFilter = keyof typeof FILTER_LABELS;

/** The rows under each filter, found in one pass. */
export function groupOrders<Row extends OrderCells>(
  rows: readonly Row[],
  today: string,
): Record<OrderFilter, Row[]> {
  const groups = Object.fromEntries(
    Object.keys(FILTER_LABELS).map((filter) => [filter, [] as Row[]]),
  ) as Record<OrderFilter, Row[]>;
  for (const row of rows) {
    groups.all.push(row);
    groups[row.status].push(row);
    if (isOverdue(row, today)) groups.overdue.push(row);
    if (isOwed(row)) groups.owed.push(row);
  }
  return groups;
}

/** The filters that are a queue of work. */
export const isQueue = (filter: OrderFilter): boolean =>
  filter === "overdue" || filter === "approved" || filter === "in_production" || filter === "ready";

/** Orders with no due date come last, and ties keep their order. */
export function soonestFirst<Row extends OrderCells>(rows: readonly Row[]): Row[] {
  const byDay = new Map<string, Row[]>();
  for (const row of rows) {
    const day = row.dueDate ?? "none";
    const due = byDay.get(day) ?? [];
    due.push(row);
    byDay.set(day, due);
  }
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []);
}

export const owedCents = (rows: readonly OrderCells[]): bigint =>
  rows.reduce((sum, row) => (isOwed(row) ? sum + BigInt(row.balanceCents) : sum), 0n);

const MAX_SUGGESTIONS = 3;

/** Earlier customers whose name has a word that starts as typed, with their latest details. `rows` is newest first. */
export function suggestCustomers(rows: readonly OrderCells[], typed: string): Customer[] {
  const start = ` ${fold(typed.trim())}`;
  const found = new Map<string, Customer>();
  if (start === " ") return [];
  for (const { searchText, customerName, phone, email } of rows) {
    if (!searchText.includes(start)) continue;
    const name = searchText.slice(0, searchText.indexOf("\n"));
    const later = found.get(name);
    if (!later && found.size === MAX_SUGGESTIONS) break;
    found.set(name, {
      customerName: later?.customerName ?? customerName,
      phone: later?.phone || phone,
      email: later?.email || email,
    });
  }
  return [...found.values()];
}
