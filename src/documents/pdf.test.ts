import { PDFDocument, PDFPage } from "@cantoo/pdf-lib";

import { writePdf } from "./pdf";
import { facts, space, text } from "./pdfBlocks";

async function printed(blocks, footer) {
  const drawText = jest.spyOn(PDFPage.prototype, "drawText");
  const bytes = await writePdf({ title: "Test", blocks, footer });
  const runs = drawText.mock.calls.map(([words, at], call) => ({
    words,
    ...at,
    page: drawText.mock.contexts[call],
  }));
  drawText.mockRestore();
  return { runs, pages: (await PDFDocument.load(bytes)).getPageCount() };
}

test("accents, other alphabets and markup are printed as typed, and an emoji is left out", async () => {
  const { runs } = await printed([
    text("Peña Łódź Nguye\u0302\u0303n", "strong"),
    facts([["Name", '<b> & "Co" ™ (Иван) 🧢👍🏽']]),
    "田",
  ]);
  const all = runs.map(({ words }) => words).join("");
  expect(all).toContain('Peña Łódź NguyễnNAME<b> & "Co" ™ (Иван) \ufffd');
  for (const { words, font } of runs) {
    for (const letter of words) expect(font.getCharacterSet()).toContain(letter.codePointAt(0));
  }
});

test("a long table runs over pages under its titles, and everything stays inside the margins", async () => {
  const rows = Array.from({ length: 60 }, (_, index) => [`Row ${index}`, "W".repeat(index === 5 ? 3000 : 9)]);
  const columns = [
    { title: "Item", weight: 1 },
    { title: "Note", weight: 2, align: "right" },
  ];
  const { runs, pages } = await printed([{ kind: "table", columns, rows }]);
  expect(pages).toBeGreaterThan(2);
  expect(new Set(runs.filter(({ words }) => words === "ITEM").map(({ page }) => page)).size).toBe(pages);
  expect(runs.filter(({ words }) => words.startsWith("Row "))).toHaveLength(60);
  expect(runs.flatMap(({ words }) => words.match(/W/g) ?? [])).toHaveLength(3000 + 59 * 9);
  for (const { words, font, size, x, y } of runs) {
    expect(x + font.widthOfTextAtSize(words, size)).toBeLessThan(612 - 43);
    expect(y).toBeGreaterThan(36);
  }
});

test("a long footer grows up the page, and the text makes room for it", async () => {
  const { runs } = await printed(["Line\n".repeat(80)], "Footer ".repeat(60));
  const heights = (word) => runs.filter(({ words }) => words.startsWith(word)).map(({ y }) => y);
  expect(Math.min(...heights("Footer"))).toBeGreaterThan(36);
  expect(Math.min(...heights("Line"))).toBeGreaterThan(Math.max(...heights("Footer")) + 12);
});

test("columns too tall for one page each keep their own spacing", async () => {
  const tall = Array.from({ length: 8 }, (_, index) => [space(120), `View ${index}`]).flat();
  const { runs, pages } = await printed([{ kind: "columns", columns: [tall, ["One", "Two"]] }]);
  const heightOf = (word) => runs.find(({ words }) => words === word).y;
  expect([pages, heightOf("One") - heightOf("Two")]).toEqual([2, 14]);
  expect(runs.filter(({ words }) => words.startsWith("View"))).toHaveLength(8);
});

test("an email too long for its column breaks at its punctuation", async () => {
  const email = "purchasing.department@volunteerfirefighters.example.org";
  const { runs } = await printed([{ kind: "columns", columns: [[email], [], []] }]);
  expect(runs.slice(0, 2).map(({ words }) => words)).toEqual([
    "purchasing.department@",
    "volunteerfirefighters.example.org",
  ]);
});
