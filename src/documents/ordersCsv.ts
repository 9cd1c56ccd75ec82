import Papa from "papaparse";

import { calendarDate } from "@/model/calendarDate";
import { centsText, orderTotals, percentText, type MoneyFormat } from "@/model/money";
import { hatCount, lineLabel, type Order } from "@/model/order";
import { STATUS_LABELS } from "@/model/status";

const TITLES = [
  "Order",
  "Date",
  "Status",
  "Customer",
  "Phone",
  "Email",
  "Due",
  "Hats",
  "Currency",
  "Subtotal",
  "Discount",
  "Tax %",
  "Tax",
  "Total",
  "Paid",
  "Balance",
  "Items",
  "Payments",
  "Notes",
];

/** Excel spills a longer cell into the next row, where it would be read afresh. */
const MAX_CELL_LENGTH = 32_000;

/** Text that a spreadsheet would run as a formula, or turn into a number and so lose digits of. */
const MISREAD = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^(0\d+|\d{12,})$/;

function asText(words: string): string {
  const fitted = words.length > MAX_CELL_LENGTH ? `${words.slice(0, MAX_CELL_LENGTH)}…` : words;
  return MISREAD.test(fitted) ? `'${fitted}` : fitted;
}

/** Where the comma marks decimals, Excel expects semicolons between the cells. */
const csvLine = (cells: (string | number)[], { decimalSeparator }: MoneyFormat): string =>
  Papa.unparse([cells], { delimiter: decimalSeparator === "," ? ";" : ",", quotes: true });

export function orderCsvLine(order: Order, format: MoneyFormat): string {
  const amount = (cents: bigint | number): string => centsText(cents, format.decimalSeparator);
  const totals = orderTotals(order);
  const items = order.lines.map((line) => {
    const variant = line.variant && ` (${line.variant})`;
    return `${line.quantity} x ${lineLabel(line)}${variant} at ${amount(line.unitPriceCents)}`;
  });
  const payments = order.payments.map(({ date, amountCents, note }) =>
    `${date}: ${amount(amountCents)} ${note}`.trim(),
  );
  return csvLine(
    [
      order.number,
      calendarDate(order.createdAt),
      STATUS_LABELS[order.status],
      ...[order.customerName, order.phone ?? "", order.email ?? ""].map(asText),
      order.dueDate ?? "",
      hatCount(order.lines),
      format.currency,
      amount(totals.subtotalCents),
      amount(order.discountCents),
      percentText(order.taxPercent, format.decimalSeparator),
      ...[totals.taxCents, totals.totalCents, totals.paidCents].map(amount),
      order.status === "cancelled" ? "" : amount(totals.balanceCents),
      ...[items.join(" | "), payments.join(" | "), order.notes].map(asText),
    ],
    format,
  );
}

/** The file for lines made by `orderCsvLine`. The byte order mark is what tells Excel that it is UTF-8. */
export function ordersCsv(lines: readonly string[], format: MoneyFormat): Uint8Array {
  return new TextEncoder().encode(`\ufeff${[csvLine(TITLES, format), ...lines].join("\r\n")}\r\n`);
}
