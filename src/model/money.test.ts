import fc from "fast-check";

import {
  centsText,
  depositCents,
  formatCents,
  orderTotals,
  parseCents,
  parsePercent,
  parseQuantity,
} from "./money";
import { MAX_LINES, MAX_QUANTITY, MAX_UNIT_PRICE_CENTS } from "./order";

const seeded = { seed: 134_20 };
const dollars = { locale: "en-US", currency: "USD", decimalSeparator: "." };
const order = (lines, taxPercent = 0, discountCents = 0, paid = []) => ({
  lines: lines.map(([quantity, unitPriceCents]) => ({ quantity, unitPriceCents })),
  taxPercent,
  discountCents,
  payments: paid.map((amountCents) => ({ amountCents })),
});

describe("totals", () => {
  test.each([
    [6, 500, 7.25, 3218n],
    [12, 825, 6.5, 10544n],
    [12, 2250, 8.25, 29228n],
  ])("%i at %i cents and %d percent rounds its half cent up", (quantity, price, tax, total) => {
    expect(orderTotals(order([[quantity, price]], tax)).totalCents).toBe(total);
  });

  test("a half deposit leaves the odd cent in the balance", () => {
    const job = order(
      [
        [48, 2200],
        [1, 3500],
      ],
      8.25,
      0,
      [59050],
    );
    expect(orderTotals(job)).toMatchObject({ totalCents: 118101n, balanceCents: 59051n });
    expect(depositCents(118101n)).toBe(59050n);
  });

  test("the largest order is exact past 2^53 cents, on screen too", () => {
    const lines = Array.from({ length: MAX_LINES }, () => [MAX_QUANTITY, MAX_UNIT_PRICE_CENTS]);
    const { totalCents } = orderTotals(order(lines, 100, 0, []));
    expect(formatCents(totalCents - 1n, dollars)).toBe("$99,999,999,999,999.99");
    expect(orderTotals(order(lines, 99.999, 3)).totalCents).toBe(9_999_949_999_999_994n);
  });

  test("the total is the whole cent nearest to the exact product, halves going up", () => {
    const line = fc.tuple(fc.integer({ min: 1, max: MAX_QUANTITY }), fc.nat(MAX_UNIT_PRICE_CENTS));
    const lines = fc.array(line, { maxLength: MAX_LINES, size: "max" });
    fc.assert(
      fc.property(lines, fc.nat(100_000), fc.bigInt(0n, 10n ** 16n), (priced, taxSteps, seed) => {
        const subtotal = priced.reduce((sum, [count, price]) => sum + BigInt(count) * BigInt(price), 0n);
        const discount = seed % (subtotal + 1n);
        const typedTax = `${Math.floor(taxSteps / 1000)}.${String(taxSteps % 1000).padStart(3, "0")}`;
        const { totalCents } = orderTotals(order(priced, parsePercent(typedTax), Number(discount)));
        const excess = totalCents * 100_000n - (subtotal - discount) * BigInt(100_000 + taxSteps);
        return excess > -50_000n && excess <= 50_000n;
      }),
      seeded,
    );
  });
});

describe("reading amounts", () => {
  test.each([
    ["8.50", 850],
    ["8,50", 850],
    [" 8.5 ", 850],
    ["8.", 800],
    [".5", 50],
    ["0,250", 25],
    ["1.15", 115],
    ["$1,250.00", 125000],
    ["1.250,00", 125000],
    ["1\u202f250,00\u00a0€", 125000],
    ["CHF 1’250.00", 125000],
    ["1,25,000.50", 12500050],
    ["1,000,000", 100000000],
    ["R$ 8,50", 850],
    ["８．５０", 850],
    ["٨٫٥٠", 850],
  ])("%j is the same on every device", (text, cents) => {
    expect([parseCents(text, "."), parseCents(text, ",")]).toEqual([cents, cents]);
  });

  test("only three digits after one mark go by the device", () => {
    expect([parseCents("1,250", "."), parseCents("1,250", ",")]).toEqual([125000, 125]);
    expect([parseCents("1.250", "."), parseCents("1.250", ",")]).toEqual([125, 125000]);
  });

  test.each([
    "",
    ".",
    "$",
    "-5",
    "8.505",
    "1e3",
    "2k",
    "12abc",
    "1,2,3",
    "1.2.3",
    "8 50",
    "1,25.00",
    "5%",
    "50¢",
    "9".repeat(50),
  ])("%j is refused", (text) => expect(parseCents(text, ".")).toBeNull());

  test("whatever is shown reads back the same", () => {
    const formats = [
      dollars,
      { locale: "de-DE", currency: "EUR", decimalSeparator: "," },
      { locale: "fr-CA", currency: "CAD", decimalSeparator: "," },
      { locale: "en-IN", currency: "INR", decimalSeparator: "." },
      { locale: "en-US", currency: "CAD", decimalSeparator: "." },
    ];
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.constantFrom(...formats), (cents, format) => {
        const mark = format.decimalSeparator;
        expect(parseCents(formatCents(cents, format), mark)).toBe(cents);
        expect(parseCents(centsText(cents, mark), mark)).toBe(cents);
      }),
      seeded,
    );
  });

  test("an overpayment of less than a dollar keeps its sign", () => {
    expect([formatCents(-5n, dollars), centsText(-5n, ".")]).toEqual(["-$0.05", "-0.05"]);
  });

  test("percents take three decimals and quantities none", () => {
    expect(["8.875", "8,875 %", "10", "8.8755", "-1", ""].map(parsePercent)).toEqual([
      8.875,
      8.875,
      10,
      null,
      null,
      null,
    ]);
    expect(["12.00", "48", "1,000", "100 000", "1.5", "-1", ""].map(parseQuantity)).toEqual([
      12,
      48,
      1000,
      100000,
      null,
      null,
      null,
    ]);
  });
});
