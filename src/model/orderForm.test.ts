import { newLineValues, orderFormSchema, orderValues, typedTotals } from "./orderForm";

const line = (quantity, unitPriceCents) => ({ ...newLineValues("line", "hat"), quantity, unitPriceCents });
const typed = (changes) => ({
  customerName: " Peña ",
  phone: "",
  email: "",
  notes: "",
  dueDate: null,
  discountCents: "",
  taxPercent: "",
  lines: [line("12", "8,50")],
  ...changes,
});
const errors = (changes) =>
  orderFormSchema(".")
    .safeParse(typed(changes))
    .error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);

test("typed text becomes an order, and the order the same text in a clean form", () => {
  const edits = orderFormSchema(".").parse(typed({ email: " josé@peña.mx ", taxPercent: "8,875%" }));
  expect(edits).toMatchObject({
    customerName: "Peña",
    phone: null,
    email: "josé@peña.mx",
    taxPercent: 8.875,
  });
  expect(orderValues(edits, ".")).toMatchObject({ taxPercent: "8.875", lines: [{ unitPriceCents: "8.50" }] });
});

test.each([
  "\u202aana@example.com\u202c",
  "\u200bana@example.com",
  "mailto:ana@example.com",
  '"Peña, Ana" <ana@example.com>; ',
  "ana@example.com.",
])("an email pasted as %j is the bare address", (email) => {
  expect(orderFormSchema(".").parse(typed({ email })).email).toBe("ana@example.com");
});

test("a hat that is given away keeps its price of zero, so no price break takes it for unpriced", () => {
  const edits = orderFormSchema(".").parse(typed({ lines: [line("1", "0")] }));
  expect(orderValues(edits, ".").lines[0].unitPriceCents).toBe("0.00");
});

test.each([
  [{ email: "bo@example.com, Ana <ana@example.com>" }, "email: Enter an email like"],
  [{ dueDate: "0027-02-21" }, "dueDate: Enter the year in full"],
  [{ discountCents: "10%" }, "discountCents: Enter an amount, not a percentage"],
  [{ customerName: "  " }, "customerName: Enter the customer's name"],
  [{ email: "ana@example" }, "email: Enter an email like"],
  [{ lines: [line("0", "1")] }, "lines.0.quantity: Enter a whole number"],
  [{ lines: [line("100001", "1")] }, "lines.0.quantity: Enter a whole number"],
  [{ lines: [line("1.5", "1")] }, "lines.0.quantity: Enter a whole number"],
  [{ lines: [line("1", "-1")] }, "lines.0.unitPriceCents: An amount can't be negative"],
  [{ lines: [line("1", "8.505")] }, "lines.0.unitPriceCents: Enter an amount like 8.50"],
  [{ lines: [line("1", "1000000.01")] }, "lines.0.unitPriceCents: A unit price can be at most"],
  [{ lines: Array.from({ length: 501 }, () => line("1", "1")) }, "lines: An order holds at most 500 lines"],
  [{ discountCents: "102.01" }, "discountCents: The discount can't be more"],
  [{ taxPercent: "100.001" }, "taxPercent: Enter a tax from 0 to 100"],
  [{ taxPercent: "ten" }, "taxPercent: Enter a tax from 0 to 100"],
])("mistake %# is named beside its field", (changes, error) => {
  expect(errors(changes)).toEqual([expect.stringContaining(error)]);
});

test("a line that is put right, or spoiled, is judged afresh by the same form", () => {
  const schema = orderFormSchema(".");
  const line = newLineValues("only", "hat");
  const paths = (quantity) => {
    line.quantity = quantity;
    return schema.safeParse(typed({ lines: [line] })).error?.issues.map(({ path }) => path.join("."));
  };
  expect(["0", "0", "2", "x"].map(paths)).toEqual([
    ["lines.0.quantity"],
    ["lines.0.quantity"],
    undefined,
    ["lines.0.quantity"],
  ]);
});

test("the limits themselves are allowed", () => {
  expect(
    errors({ lines: [line("100000", "1000000")], taxPercent: "100", discountCents: "100000000000" }),
  ).toBeUndefined();
});

test("a missing name does not hide a discount that is too large", () => {
  expect(errors({ customerName: "", discountCents: "500" })).toHaveLength(2);
});

test("totals are live without a name, and left out while a number is wrong", () => {
  expect(typedTotals(typed({ customerName: "" }), [], ".").totalCents).toBe(10200n);
  expect(typedTotals(typed({ discountCents: "500" }), [], ".")).toEqual({ subtotalCents: 10200n });
  expect(typedTotals(typed({ lines: [line("", "5")] }), [], ".")).toEqual({});
});
