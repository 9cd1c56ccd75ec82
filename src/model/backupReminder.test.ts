import { isBackupDue } from "./backupReminder";

const NOW = "2026-03-20T12:00:00Z";
const afterFirstOrder = { hasOrders: true, hasNewWork: true, lastBackupAt: null, putOffAt: null };

test.each([
  ["before any order", { hasOrders: false }, false],
  ["after the first order", {}, true],
  ["six days after a backup", { lastBackupAt: "2026-03-14T12:00:00Z" }, false],
  ["a week after a backup", { lastBackupAt: "2026-03-13T12:00:00Z" }, true],
  [
    "a week after a backup that holds everything",
    { lastBackupAt: "2026-03-13T12:00:00Z", hasNewWork: false },
    false,
  ],
  ["a day after Later", { putOffAt: "2026-03-19T12:00:00Z" }, false],
  ["a week after Later", { putOffAt: "2026-03-13T12:00:00Z" }, true],
  ["after a backup dated by a wrong clock", { lastBackupAt: "2031-01-01T00:00:00Z" }, true],
])("the reminder %s", (_when, change, isDue) => {
  expect(isBackupDue({ ...afterFirstOrder, ...change }, NOW)).toBe(isDue);
});
