import { designTitle, type OrderDesign, type OrderDesigns } from "@/model/approval";
import { calendarDate, formatDay } from "@/model/calendarDate";
import { designFingerprint } from "@/model/design";
import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import type { MoneyFormat } from "@/model/money";
import type { Order } from "@/model/order";
import type { Settings } from "@/model/settings";
import { patchesOf } from "@/render/lineup";
import { pause } from "@/render/pause";
import { mockupPicture, patchPicture } from "@/render/pictures";

import { space, text, type Block } from "./pdfBlocks";

/** All that an order's PDFs are made from. */
export interface Paperwork {
  order: Order;
  designs: OrderDesigns;
  shop: Pick<Settings, "shopName" | "shopContact" | "terms" | "units">;
  logo: { bytes: Uint8Array; aspect: number } | null;
  money: MoneyFormat;
  /** A calendar date. */
  today: string;
  /** Told how much of the drawing is done, from 0 to 1. */
  onProgress(this: void, fraction: number): void;
}

/** About 290 to the inch. */
const PX_PER_PT = 4;
const ON_PAPER = { background: "white", format: "jpg" } as const;
const LOGO_BOX = { widthPt: 120, heightPt: 56 };

export const countText = (count: number, { money }: Paperwork): string => count.toLocaleString(money.locale);
export const dayText = (date: string, { money }: Paperwork): string => formatDay(date, money.locale);

/** A small heading with its lines under it, less the empty ones. */
export const labeled = (label: string, ...lines: (Block | null | false)[]): Block[] => [
  text(label, "label"),
  ...lines.flatMap((line) => line || []),
];

export function designStanding({ mockup, approvedAt }: OrderDesign, paperwork: Paperwork): string {
  const approval = approvedAt ? `, approved ${dayText(calendarDate(approvedAt), paperwork)}` : "";
  return `Version ${mockup.version}${approval}`;
}

export const designName = ({ mockup }: OrderDesign): string =>
  `${designTitle(mockup)}, version ${mockup.version}`;

/** Draws each picture once, however many lines show it. */
export function hatPictures(sidePt: number): (worn: Mockup, angle: Angle) => Promise<Block> {
  const drawn = new Map<string, Uint8Array>();
  return async (worn, angle) => {
    const key = angle + designFingerprint(worn);
    if (!drawn.has(key)) {
      await pause();
      drawn.set(key, await mockupPicture(worn, angle, { ...ON_PAPER, sizePx: sidePt * PX_PER_PT }));
    }
    return { kind: "image", bytes: drawn.get(key)!, widthPt: sidePt, heightPt: sidePt, align: "center" };
  };
}

export async function closeUp(mockup: Mockup, widthPt: number, heightPt: number): Promise<Block> {
  await pause();
  const scale = patchesOf(mockup)[0]?.placement.scale;
  const bytes = await patchPicture(mockup.patch, { ...ON_PAPER, sizePx: widthPt * PX_PER_PT, scale });
  return { kind: "image", bytes, widthPt, heightPt, align: "center" };
}

function letterhead(kind: string, date: string, paperwork: Paperwork): Block[] {
  const { shop, logo, order } = paperwork;
  const logoPt = logo ? Math.min(LOGO_BOX.widthPt, LOGO_BOX.heightPt * logo.aspect) : 0;
  const mark: Block[][] = logo ? [[{ kind: "image", bytes: logo.bytes, ...LOGO_BOX }]] : [];
  const from: Block[] = [
    ...(shop.shopName ? [text(shop.shopName, "name")] : []),
    ...(shop.shopContact ? [text(shop.shopContact, "small")] : []),
  ];
  const what = [
    text(kind, "title", "right"),
    text(`No. ${order.number}`, "strong", "right"),
    text(dayText(date, paperwork), "body", "right"),
  ];
  return [
    {
      kind: "columns",
      columns: [...mark, from, what],
      weights: [...mark.map(() => logoPt), 370 - logoPt, 130],
    },
    space(2),
    { kind: "rule", heavy: true },
    space(8),
  ];
}

/** Puts the blocks under the shop's letterhead. */
export async function writePaperwork(
  kind: string,
  paperwork: Paperwork,
  blocks: Block[],
  date = paperwork.today,
): Promise<Uint8Array> {
  const { order, shop } = paperwork;
  const name = `${kind} ${order.number}`;
  const { writePdf } = await import("./pdf");
  return writePdf({
    title: `${name}: ${order.customerName}`,
    footer: [shop.shopName, name].filter(Boolean).join(" · "),
    paper: shop.units === "mm" ? "a4" : "letter",
    blocks: [...letterhead(kind, date, paperwork), ...blocks],
  });
}
