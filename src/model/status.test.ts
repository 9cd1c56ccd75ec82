import fc from "fast-check";

import { ORDER_STATUSES } from "./order";
import { isOverdue, NEXT_STATUSES, withStatus } from "./status";

const SEQUENCE = ["pending", "approved", "in_production", "ready", "completed"];

const allowed = (from, to) =>
  (from !== "cancelled" && SEQUENCE[SEQUENCE.indexOf(from) + 1] === to) ||
  (to === "cancelled" && from !== "completed" && from !== "cancelled") ||
  (from === "completed" && to === "ready");

test("acceptance 11: a completed order refuses pending and offers only ready", () => {
  expect(() => withStatus({ status: "completed" }, "pending")).toThrow(
    "can't move from Completed to Pending",
  );
  expect(NEXT_STATUSES.completed).toEqual(["ready"]);
});

test("random walks try every pair of statuses, and each does as the rules say", () => {
  const tried = new Set();
  fc.assert(
    fc.property(
      fc.constantFrom(...ORDER_STATUSES),
      fc.array(fc.constantFrom(...ORDER_STATUSES)),
      (start, moves) => {
        let order = { status: start };
        for (const to of moves) {
          tried.add(`${order.status} ${to}`);
          if (allowed(order.status, to)) {
            order = withStatus(order, to);
            expect(order.status).toBe(to);
          } else expect(() => withStatus(order, to)).toThrow("can't move");
        }
      },
    ),
    { seed: 11, numRuns: 300 },
  );
  expect(tried.size).toBe(ORDER_STATUSES.length ** 2);
});

test("an order is overdue from the day after, until it is closed", () => {
  const due = (status, today) => isOverdue({ status, dueDate: "2027-02-21" }, today);
  expect([due("ready", "2027-02-21"), due("ready", "2027-02-22"), due("completed", "2027-02-22")]).toEqual([
    false,
    true,
    false,
  ]);
});
