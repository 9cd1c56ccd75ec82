import fc from "fast-check";
import Papa from "papaparse";

import { sampleOrder } from "../../tools/shop/sampleRecords";
import { orderCsvLine, ordersCsv } from "./ordersCsv";

const US = { locale: "en-US", currency: "USD", decimalSeparator: "." };
const GERMAN = { locale: "de-DE", currency: "EUR", decimalSeparator: "," };

function readBack(order, format = US) {
  const file = Buffer.from(ordersCsv([orderCsvLine(order, format)], format)).toString();
  expect(file[0]).toBe("\ufeff");
  const delimiter = format === US ? "," : ";";
  const { data, errors } = Papa.parse(file, {
    header: true,
    delimiter,
    newline: "\r\n",
    skipEmptyLines: true,
  });
  expect([errors, data.length]).toEqual([[], 1]);
  return data[0];
}

test("amounts are plain numbers in the device's own notation, and accents survive", () => {
  const order = sampleOrder(0, "mockup", "approved");
  const row = { Order: "1001", Customer: "Peña Roofing 0", Hats: "12" };
  expect(readBack(order)).toMatchObject({
    ...row,
    Subtotal: "299.00",
    Tax: "24.26",
    Total: "318.26",
    Balance: "218.26",
  });
  expect(readBack(order, GERMAN)).toMatchObject({ ...row, "Tax %": "8,25", Total: "318,26", Paid: "100,00" });
});

test("a cancelled order keeps what was paid, and adds nothing to the balances", () => {
  const order = { ...sampleOrder(0, "mockup", "approved"), status: "cancelled" };
  expect(readBack(order)).toMatchObject({ Paid: "100.00", Balance: "" });
});

test.each(["=1+1", "+1 555 0100", "-2+3", "@SUM(A1)", "\t=1", " \n=1", "＝1+1", "0044123", "4915112345678"])(
  "%j stays text in every cell that a user types",
  (typed) => {
    const row = readBack({
      ...sampleOrder(0),
      customerName: typed,
      phone: typed,
      email: typed,
      notes: typed,
    });
    expect([row.Customer, row.Phone, row.Email, row.Notes]).toEqual(Array(4).fill(`'${typed}`));
  },
);

test("no text breaks out of its cell or starts one as a formula", () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",;\r\n\t a1'.split("")), maxLength: 8 });
  const check = fc.property(text, fc.constantFrom(US, GERMAN), (typed, format) => {
    const order = sampleOrder(0, "mockup", "approved");
    const lines = order.lines.map((line) => ({ ...line, description: typed, variant: typed }));
    const payments = order.payments.map((payment) => ({ ...payment, note: typed }));
    const row = readBack({ ...order, customerName: typed, notes: typed, lines, payments }, format);
    expect(row.Notes.replace(/^'/, "")).toBe(typed);
    expect(Object.values(row).filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });
  fc.assert(check, { seed: 9, numRuns: 200 });
});
