import { PDFDocument, PDFPage } from "@cantoo/pdf-lib";
import sharp from "sharp";

import * as pictures from "@/render/pictures";

import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { blanksToBuy } from "./blanksToBuy";
import { invoice } from "./invoice";
import { jobTicket } from "./jobTicket";

const [HAT_LINE, SETUP_LINE] = sampleOrder(0, "mockup-0", "approved").lines;
const hats = (colorwayId, variant, quantity = 16, more = {}) => ({
  ...HAT_LINE,
  variant,
  quantity,
  blank: { hatModelId: "richardson-112", colorwayId, size: "One size", ...more },
});
const fitted = (size, quantity) => hats("black", "Black", quantity, { hatModelId: "flexfit-6277", size });

const ORDER = {
  ...sampleOrder(0, "mockup-0", "approved"),
  customerName: "Peña & Nguyễn <Łódź>",
  notes: "Haggles",
  discountCents: 0,
  lines: [hats("loden", "Loden"), hats("navy", "Navy"), hats("black", "Black"), SETUP_LINE],
  payments: [{ id: "deposit", amountCents: 59_050, date: "2026-01-02", note: "Bounced once" }],
};
const DESIGN = {
  key: "approved",
  mockup: sampleMockup(0),
  approvedAt: "2026-01-05T12:00:00Z",
  revised: null,
};

// Shaders are slow here, and the browser tests draw the real pictures.
const dot = () =>
  sharp({ create: { width: 4, height: 4, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
const drawHat = jest.spyOn(pictures, "mockupPicture").mockImplementation(dot);
const drawPatch = jest.spyOn(pictures, "patchPicture").mockImplementation(dot);

async function printed(write, order = {}, design = {}) {
  const drawText = jest.spyOn(PDFPage.prototype, "drawText");
  const bytes = await write({
    order: { ...ORDER, ...order },
    designs: new Map([[DESIGN.key, { ...DESIGN, ...design }]]),
    shop: { shopName: "Müller Hats", shopContact: "555-0100", terms: "Half down.", units: "in" },
    logo: { bytes: await dot(), aspect: 1 },
    money: { locale: "en-US", currency: "USD", decimalSeparator: "." },
    today: "2026-01-06",
    onProgress() {},
  });
  const words = drawText.mock.calls.map(([run]) => run).join("|");
  drawText.mockRestore();
  return { words, pages: (await PDFDocument.load(bytes)).getPageCount() };
}

const asInvoice = (paperwork) => invoice("Invoice", paperwork);

test("an invoice adds up to the balance on one page, and keeps the shop's own notes off it", async () => {
  const { words, pages } = await printed(asInvoice);
  expect(pages).toBe(1);
  expect(words).toMatch(/No\. 1001\|Jan 1, 2026.*Peña & Nguyễn <Łódź>.*As of Jan 6, 2026/);
  expect(words).toContain(
    "Subtotal|$1,091.00|Tax, 8.25%|$90.01|Total, USD|$1,181.01|Paid Jan 2, 2026|-$590.50|Balance due|$590.51",
  );
  expect(words).not.toMatch(/Haggles|Bounced/);
});

test("a quote has the total and a line to sign, and no payments", async () => {
  const { words, pages } = await printed((paperwork) => invoice("Quote", paperwork));
  expect(pages).toBe(1);
  expect(words).toMatch(/QUOTED TOTAL\|\$1,181\.01.*Half down\..*APPROVED BY/);
  expect(words).not.toContain("590.50");
});

test.each([
  ["PAID IN FULL|$1,181.01", { payments: [{ ...ORDER.payments[0], amountCents: 118_101 }] }],
  ["OVERPAID|$18.99", { payments: [{ ...ORDER.payments[0], amountCents: 120_000 }] }],
  ["CANCELLED ORDER|$1,181.01", { status: "cancelled" }],
])("an invoice is headed %s when that is so", async (heading, order) => {
  const { words } = await printed(asInvoice, order);
  expect(words).toContain(heading);
  expect(words).not.toMatch(/BALANCE DUE/);
});

test("60 lines run over pages, each hat is drawn once, and one that cannot be drawn holds nothing up", async () => {
  const colorways = ["loden", "navy", "no-such-color"];
  const lines = Array.from({ length: 60 }, (_, index) => hats(colorways[index % 3], `Crew ${index};`));
  drawHat.mockClear();
  const { words, pages } = await printed(asInvoice, { lines });
  expect(pages).toBeGreaterThan(3);
  expect(words.match(/Crew \d+;/g)).toEqual(lines.map(({ variant }) => variant));
  expect(drawHat.mock.calls.map(([worn]) => worn.colorwayId)).toEqual(["loden", "navy"]);
});

test("a job ticket has the blanks, the notes and the approved design, and no money", async () => {
  const { words, pages } = await printed(jobTicket, {}, { revised: sampleMockup(9) });
  expect(pages).toBe(1);
  expect(words).toMatch(/Haggles.*Richardson 112\|Black\|One size\|16.*has changed since.*MAKE\|48.*CREW 0/);
  expect(words).not.toMatch(/\$|CREW 9/);
  expect(drawPatch.mock.lastCall[0]).toBe(DESIGN.mockup.patch);
  expect((await printed(jobTicket, {}, { approvedAt: null })).words).toContain("Not approved yet");
});

test("a job ticket accounts for loose patches, and points out a size that nobody chose", async () => {
  const loose = { ...HAT_LINE, kind: "logo", blank: null, quantity: 25 };
  const { words } = await printed(jobTicket, { lines: [fitted("", 12), loose] });
  expect(words).toMatch(/Flexfit 6277\|Black\|Not chosen\|12.*MAKE\|37\|12 for hats and 25 loose/);
});

test("blanks are added up by model, colorway and size, and nothing typed about a hat is merged away", () => {
  const typed = { ...HAT_LINE, blank: null, description: "Visor", variant: "Red", quantity: 2 };
  const lines = [hats("navy", "Navy", 5), fitted("L/XL", 4), typed, hats("navy", "Youth", 1), SETUP_LINE];
  const more = [fitted("S/M", 3), hats("navy", "", 7), { ...typed, variant: "red" }, fitted("L/XL", 2)];
  expect(blanksToBuy([...lines, ...more]).map((blank) => Object.values(blank).join())).toEqual([
    "Flexfit 6277,Black,S/M,,3",
    "Flexfit 6277,Black,L/XL,,6",
    "Richardson 112,Navy,One size,,12",
    "Richardson 112,Navy,One size,Youth,1",
    "Visor,Red,,,4",
  ]);
});
