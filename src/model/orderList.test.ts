import { sampleOrder } from "../../tools/shop/sampleRecords";
import {
  groupOrders,
  orderCells,
  owedCents,
  searchOrders,
  soonestFirst,
  suggestCustomers,
} from "./orderList";

const rows = [
  { customerName: "O’Brien Plumbing", phone: "(312) 555-1001", status: "ready", dueDate: null },
  {
    customerName: "Łódź Rowing",
    phone: null,
    email: "oars@example.pl",
    status: "approved",
    dueDate: "2026-03-02",
  },
  { customerName: "Peña Roofing", phone: null, email: null, status: "cancelled", dueDate: "2026-01-05" },
  { customerName: "Peña Roofing", phone: "555-0199", status: "pending", dueDate: "2026-02-01" },
].map((order, index) => orderCells({ ...sampleOrder(3 - index), ...order }));

const numbers = (found) => found.map((row) => row.number);

test.each([
  ["pena", [1002, 1001]],
  ["  ROOF  peña ", [1002, 1001]],
  ["lodz", [1003]],
  ["o'brien", [1004]],
  ["+1 312.555.1001", [1004]],
  ["\u202d(312) 555\u20111001\u202c", [1004]],
  ["peña 555-0199", [1001]],
  ["oars@", [1003]],
  ["#1002", [1002]],
  ["1001", [1001, 1004]],
  [".*", []],
])("searching for %j finds %j", (query, found) => {
  expect(numbers(searchOrders(rows, query))).toEqual(found);
});

test("a name that looks like a phone number is found as it is written", () => {
  const shop = orderCells({ ...sampleOrder(0), customerName: "7-11 Softball" });
  expect(searchOrders([shop], "7-11")).toEqual([shop]);
});

test("only open orders are overdue, and only agreed ones are owed", () => {
  const { overdue, owed } = groupOrders(rows, "2026-03-02");
  expect([numbers(overdue), numbers(owed)]).toEqual([[1001], [1004, 1003]]);
  expect(owedCents(rows)).toBe(BigInt(rows[0].totalCents) + BigInt(rows[1].totalCents));
});

test("a queue runs from the soonest due date to none", () => {
  expect(numbers(soonestFirst(rows))).toEqual([1002, 1001, 1003, 1004]);
});

test("a returning customer is suggested once, with the latest details that are known", () => {
  expect(suggestCustomers(rows, "pen")).toEqual([
    { customerName: "Peña Roofing", phone: "555-0199", email: "buyer0@example.com" },
  ]);
  expect(suggestCustomers(rows, "oofing")).toEqual([]);
});
