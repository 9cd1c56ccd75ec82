import { orderTotals } from "./money";
import { hatCount, ORDER_STATUSES, type Order, type OrderStatus } from "./order";

/** What the list shows and searches, so that it never opens an order. Empty text stands for null. */
export type OrderCells = {
  number: number;
  customerName: string;
  phone: string;
  email: string;
  status: OrderStatus;
  dueDate: string;
  hats: number;
  /** Digits, since a cell can't hold a BigInt. */
  totalCents: string;
  balanceCents: string;
  searchText: string;
};

export type Customer = Pick<OrderCells, "customerName" | "phone" | "email">;

const LETTERS_WITH_STROKES: Record<string, string> = { ł: "l", ø: "o", đ: "d", ß: "ss" };

function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[łøđß]/g, (letter) => LETTERS_WITH_STROKES[letter] ?? letter);
}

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
    dueDate: order.dueDate ?? "",
    hats: hatCount(order.lines),
    totalCents: String(totalCents),
    balanceCents: String(balanceCents),
    searchText: fold(` ${customerName}\n${email}\n${digitsOf(phone)}\n#${number}\n`),
  };
}

/** A phone number matches however it is punctuated, and with or without a `+1` that the order lacks. */
function searchTerms(query: string): string[] {
  if (/^[\d\s()+.-]+$/.test(query) && /\d/.test(query)) return [digitsOf(query).slice(-10)];
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Orders that hold every word of the query in their name, phone, email or number, accents aside. */
export function searchOrders<Row extends OrderCells>(rows: readonly Row[], query: string): readonly Row[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return rows;
  return rows.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}

export function statusCounts(rows: readonly OrderCells[]): Record<OrderStatus, number> {
  const counts = Object.fromEntries(ORDER_STATUSES.map((status) => [status, 0])) as Record<
    OrderStatus,
    number
  >;
  for (const { status } of rows) counts[status] += 1;
  return counts;
}

/** A quote that nobody has approved and a cancelled order are not owed. */
export function isOwed({ status, balanceCents }: OrderCells): boolean {
  return status !== "pending" && status !== "cancelled" && Number(balanceCents) > 0;
}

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
