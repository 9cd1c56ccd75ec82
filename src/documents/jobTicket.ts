import { designKey, designTitle, type OrderDesign, patchesToMake } from "@/model/approval";
import { ANGLE_LABELS } from "@/model/hat";
import { hatCount, hatsText, lineLabel } from "@/model/order";
import { STATUS_LABELS } from "@/model/status";
import { patchFacts } from "@/render/designFacts";
import { asMade, patchesOf } from "@/render/lineup";

import { type BlankToBuy, blanksToBuy } from "./blanksToBuy";
import { onOrderedHats } from "./onOrderedHats";
import {
  closeUp,
  countText,
  dayText,
  designStanding,
  hatPictures,
  labeled,
  type Paperwork,
  writePaperwork,
} from "./paperwork";
import { facts, space, text, TICK_BOX, type Block } from "./pdfBlocks";

const HAT_PICTURE_PT = 120;
/** Low enough for a design to stay on one page with its heading and its warning. */
const ALL_VIEWS_PT = 288;
const CLOSE_UP_PT = { width: 150, height: 150 };
const STEPS = ["Blanks in", "Patches made", "Patches on", "Checked", "Packed"];

function summary(paperwork: Paperwork): Block[] {
  const { order } = paperwork;
  const due = order.dueDate ? dayText(order.dueDate, paperwork) : "No date";
  const step = (name: string): Block[] => [
    { kind: "columns", weights: [1, 14], columns: [[TICK_BOX], [name]] },
  ];
  return [
    {
      kind: "columns",
      weights: [5, 3, 4],
      columns: [
        labeled("Customer", text(order.customerName, "name"), order.phone),
        labeled("Job", text(hatsText(hatCount(order.lines)), "strong"), STATUS_LABELS[order.status]),
        [{ kind: "panel", blocks: [text("Due", "label", "right"), text(due, "amount", "right")] }],
      ],
    },
    space(10),
    { kind: "columns", columns: STEPS.map(step) },
    ...(order.notes ? [space(10), ...labeled("Notes", order.notes)] : []),
  ];
}

function blanksTable(blanks: BlankToBuy[], paperwork: Paperwork): Block {
  return {
    kind: "table",
    columns: [
      { weight: 11 },
      { title: "Model", weight: 170 },
      { title: "Colorway", weight: 170 },
      { title: "Size", weight: 70 },
      { title: "Qty", weight: 55, align: "right" },
    ],
    rows: blanks.map(({ model, colorway, size, note, quantity }) => [
      TICK_BOX,
      text(model, "strong"),
      [colorway, ...(note ? [text(`Line says: ${note}`, "small")] : [])],
      size,
      text(countText(quantity, paperwork), "strong"),
    ]),
  };
}

function warning({ approvedAt, revised }: OrderDesign): Block[] {
  const words = approvedAt
    ? revised && "The mockup has changed since. Make the approved design shown here."
    : "Not approved yet. Check with the customer before making it.";
  return words ? [{ kind: "panel", blocks: [text(words, "strong")] }, space(6)] : [];
}

function howMany({ key, mockup }: OrderDesign, hats: number, paperwork: Paperwork): Block[] {
  const all = patchesToMake(paperwork.order.lines, key);
  const [count, worn, loose] = [all, hats, all - hats].map((part) => countText(part, paperwork));
  return [
    text(`${count}${patchesOf(mockup).length > 1 ? " of each size" : ""}`, "strong"),
    ...(hats > 0 && all > hats ? [text(`${worn} for hats and ${loose} loose`, "small")] : []),
  ];
}

async function designBlocks(design: OrderDesign, paperwork: Paperwork): Promise<Block[]> {
  const { order, designs, shop } = paperwork;
  const { mockup, key } = design;
  const lines = order.lines.filter((line) => designKey(line) === key);
  const worn = asMade(onOrderedHats(design, lines));
  const hatPicture = hatPictures(Math.min(HAT_PICTURE_PT, ALL_VIEWS_PT / patchesOf(worn).length));
  const views: Block[] = [];
  for (const { angle } of patchesOf(worn)) {
    views.push(await hatPicture(worn, angle), text(ANGLE_LABELS[angle], "small", "center"));
  }
  const words = facts([
    ["Make", howMany(design, hatCount(lines), paperwork)],
    ...patchFacts(mockup, shop.units).map(({ label, value }): [string, Block] => [label, value]),
  ]);
  const patch = await closeUp(mockup, CLOSE_UP_PT.width, CLOSE_UP_PT.height);
  const heading = [
    text(design.approvedAt ? "Approved design" : "Design", "heading"),
    text(designTitle(mockup), "strong"),
    text(designStanding(design, paperwork), "small"),
    space(6),
    ...warning(design),
  ];
  const body: Block = {
    kind: "columns",
    weights: [CLOSE_UP_PT.width, HAT_PICTURE_PT, 230],
    columns: [[space(8), patch], views, [words]],
  };
  const sharesOrder = designs.size > 1 || hatCount(lines) !== hatCount(order.lines);
  const goesOn =
    sharesOrder && hatCount(lines) > 0
      ? [space(6), text("Goes on", "label"), blanksTable(blanksToBuy(lines), paperwork)]
      : [];
  // One column keeps the heading on the page that the design is on.
  return [space(16), { kind: "columns", columns: [[...heading, body]] }, ...goesOn];
}

/** What the bench needs to buy for and make an order. It has no prices. */
export async function jobTicket(paperwork: Paperwork): Promise<Uint8Array> {
  const { order, designs, onProgress } = paperwork;
  const blanks = blanksToBuy(order.lines);
  const blocks = summary(paperwork);
  if (blanks.length > 0)
    blocks.push(space(14), text("Blanks to buy", "heading"), blanksTable(blanks, paperwork));
  for (const [index, design] of [...designs.values()].entries()) {
    onProgress(index / designs.size);
    blocks.push(...(await designBlocks(design, paperwork)));
  }
  const others = order.lines.filter(({ kind }) => kind === "logo");
  if (others.length > 0) {
    blocks.push(space(14), text("Other items", "heading"), {
      kind: "table",
      columns: [{ weight: 11 }, { weight: 434 }, { weight: 55, align: "right" }],
      rows: others.map((line) => [
        TICK_BOX,
        [lineLabel(line), line.variant].filter(Boolean).join(" · "),
        text(countText(line.quantity, paperwork), "strong"),
      ]),
    });
  }
  return writePaperwork("Job ticket", paperwork, blocks);
}
