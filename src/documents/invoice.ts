import { findColorway } from "@/catalog/hats";
import { designKey, designTitle, type OrderDesign } from "@/model/approval";
import { calendarDate } from "@/model/calendarDate";
import { formatCents, lineTotalCents, orderTotals, percentText } from "@/model/money";
import { hatCount, hatsText, lineLabel, type OrderLine } from "@/model/order";
import { type Fact, patchFacts } from "@/render/designFacts";
import { asMade, showcaseAngle, wornOn } from "@/render/lineup";

import {
  closeUp,
  countText,
  dayText,
  designName,
  designStanding,
  hatPictures,
  labeled,
  type Paperwork,
  writePaperwork,
} from "./paperwork";
import { space, text, type Block, type TextStyle } from "./pdfBlocks";

export type BillKind = "Quote" | "Invoice";

const LINE_PICTURE_PT = 44;
const SHORT_TERMS_LENGTH = 400;
const TOO_LONG_FOR_A_COLUMN = /[^\n]{25}/;
const CLOSE_UP_PT = { width: 140, height: 96 };

/** A picture that cannot be drawn, of a hat that has left the catalog say, must not hold up a bill. */
const ifDrawn = async (draw: () => Promise<Block>): Promise<Block[]> =>
  draw().then(
    (block) => [block],
    () => [],
  );

/** The one figure that the customer looks for, and what to call it. */
function bottomLine(kind: BillKind, { order }: Paperwork): [label: string, cents: bigint] {
  const { totalCents, paidCents, balanceCents } = orderTotals(order);
  if (order.status === "cancelled") return ["Cancelled order", totalCents];
  if (kind === "Quote") return ["Quoted total", totalCents];
  if (balanceCents < 0) return ["Overpaid", -balanceCents];
  return balanceCents === 0n && paidCents > 0 ? ["Paid in full", paidCents] : ["Balance due", balanceCents];
}

function summary(kind: BillKind, paperwork: Paperwork): Block {
  const { order, money } = paperwork;
  const [label, cents] = bottomLine(kind, paperwork);
  const hats = hatCount(order.lines);
  const customer = [text(order.customerName, "name"), order.phone, order.email];
  const job = [
    hats > 0 && text(hatsText(hats), "strong"),
    order.dueDate && `Ready by ${dayText(order.dueDate, paperwork)}`,
  ];
  const figure = [text(label, "label", "right"), text(formatCents(cents, money), "amount", "right")];
  if (kind === "Invoice") figure.push(text(`As of ${dayText(paperwork.today, paperwork)}`, "small", "right"));
  return {
    kind: "columns",
    weights: [5, 3, 4],
    columns: [
      labeled(kind === "Quote" ? "Prepared for" : "Bill to", ...customer),
      job.some(Boolean) ? labeled("Job", ...job) : [],
      [{ kind: "panel", blocks: figure }],
    ],
  };
}

function variantText({ variant, blank }: OrderLine): string {
  const sized = blank && (findColorway(blank)?.hat.sizes.length ?? 0) > 1 && blank.size !== variant;
  return [variant, sized && blank.size].filter(Boolean).join(" · ");
}

async function items(paperwork: Paperwork): Promise<Block> {
  const { order, designs, money, onProgress } = paperwork;
  const hatPicture = hatPictures(LINE_PICTURE_PT);
  const pictures: Block[][] = [];
  for (const line of order.lines) {
    onProgress(pictures.length / order.lines.length);
    const mockup = line.kind === "hat" ? designs.get(designKey(line))?.mockup : undefined;
    const worn = mockup && (line.blank ? wornOn(mockup, line.blank) : asMade(mockup));
    pictures.push(worn ? await ifDrawn(async () => hatPicture(worn, showcaseAngle(worn))) : []);
  }
  const pictured = pictures.some((picture) => picture.length > 0);
  const rows = order.lines.map((line, index) => {
    const design = designs.get(designKey(line));
    const details = [variantText(line), design && designs.size > 1 && designName(design)]
      .filter(Boolean)
      .join(" · ");
    const cells = [
      [text(lineLabel(line), "strong"), ...(details ? [text(details, "small")] : [])],
      [countText(line.quantity, paperwork)],
      [formatCents(line.unitPriceCents, money)],
      [formatCents(lineTotalCents(line), money)],
    ];
    const picture = pictures[index]!;
    // Beside a picture the words are let down to its middle.
    const lowered = cells.map((cell) => (picture.length > 0 ? [space(details ? 9 : 15), ...cell] : cell));
    return pictured ? [picture, ...lowered] : cells;
  });
  const widest = Math.max(10, formatCents(orderTotals(order).subtotalCents, money).length);
  return {
    kind: "table",
    columns: [
      ...(pictured ? [{ weight: LINE_PICTURE_PT }] : []),
      { title: "Item", weight: 250 },
      { title: "Qty", weight: 44, align: "right" },
      { title: "Each", weight: Math.min(14, widest) * 7, align: "right" },
      { title: "Amount", weight: widest * 7.5, align: "right" },
    ],
    rows,
  };
}

function sums(kind: BillKind, paperwork: Paperwork): Block[] {
  const { order, money } = paperwork;
  const totals = orderTotals(order);
  const row = (label: string, cents: bigint | number, style: TextStyle = "body"): Block => ({
    kind: "columns",
    weights: [3, 2],
    columns: [[text(label, style)], [text(formatCents(cents, money), style, "right"), space(3)]],
  });
  const paid = order.payments.map(({ date, amountCents }) =>
    row(`Paid ${dayText(date, paperwork)}`, -amountCents),
  );
  const overpaid = totals.balanceCents < 0;
  const balance = row(
    overpaid ? "Overpaid" : "Balance due",
    overpaid ? -totals.balanceCents : totals.balanceCents,
    "name",
  );
  const showsPayments = kind === "Invoice" && paid.length > 0;
  return [
    row("Subtotal", totals.subtotalCents),
    ...(totals.discountCents > 0 ? [row("Discount", -totals.discountCents)] : []),
    ...(order.taxPercent > 0
      ? [row(`Tax, ${percentText(order.taxPercent, money.decimalSeparator)}%`, totals.taxCents)]
      : []),
    { kind: "rule" },
    row(`Total, ${money.currency}`, totals.totalCents, showsPayments ? "strong" : "name"),
    ...(showsPayments ? paid : []),
    ...(showsPayments && order.status !== "cancelled" ? [{ kind: "rule" } as const, balance] : []),
  ];
}

async function designBlock(design: OrderDesign, paperwork: Paperwork): Promise<Block> {
  const { mockup } = design;
  const facts = patchFacts(mockup, paperwork.shop.units);
  const short = facts.filter(({ value }) => !TOO_LONG_FOR_A_COLUMN.test(value));
  const long = facts.filter((fact) => !short.includes(fact));
  const cell = ({ label, value }: Fact): Block[] => [...labeled(label, value), space(3)];
  const rows = [short.slice(0, 3), short.slice(3)].map((row): Block => ({
    kind: "columns",
    columns: row.map(cell),
    weights: [4, 4, 5],
  }));
  const name = [
    text(designTitle(mockup), "strong"),
    text(designStanding(design, paperwork), "small"),
    space(4),
  ];
  const picture = await ifDrawn(() => closeUp(mockup, CLOSE_UP_PT.width, CLOSE_UP_PT.height));
  return {
    kind: "columns",
    weights: [CLOSE_UP_PT.width, 372],
    columns: [picture, [...name, ...rows, ...long.flatMap(cell)]],
  };
}

const SIGNATURE: Block = {
  kind: "columns",
  weights: [3, 2],
  columns: ["Approved by", "Date"].map((label) => [space(26), { kind: "rule" }, text(label, "label")]),
};

/** What the customer gets. The order's notes are the shop's own, and so are a payment's. */
export async function invoice(kind: BillKind, paperwork: Paperwork): Promise<Uint8Array> {
  const { designs, shop } = paperwork;
  const terms = shop.terms ? labeled("Terms", text(shop.terms, "small")) : [];
  const termsFitBeside = shop.terms.length <= SHORT_TERMS_LENGTH;
  const blocks: Block[] = [
    summary(kind, paperwork),
    space(14),
    await items(paperwork),
    space(10),
    {
      kind: "columns",
      weights: [10, 1, 10],
      columns: [termsFitBeside ? terms : [], [], sums(kind, paperwork)],
    },
  ];
  if (designs.size > 0)
    blocks.push(
      space(6),
      { kind: "rule" },
      text(designs.size > 1 ? "Your designs" : "Your design", "heading"),
    );
  for (const design of designs.values()) blocks.push(await designBlock(design, paperwork), space(6));
  // One column keeps a signature on the page that has the terms.
  const closing = [...(termsFitBeside ? [] : [space(6), ...terms]), ...(kind === "Quote" ? [SIGNATURE] : [])];
  if (closing.length > 0) blocks.push({ kind: "columns", columns: [closing] });
  // An invoice is sent again after each payment, and keeps the date that the books have for it.
  const date = kind === "Invoice" ? calendarDate(paperwork.order.createdAt) : paperwork.today;
  return writePaperwork(kind, paperwork, blocks, date);
}
