import fc from "fast-check";

import { countdownText, lockoutLeftMs, lockoutMs, pinSchema, timedOut } from "./pin";

test("a PIN is 4 to 6 digits", () => {
  const valid = ["123", "0000", "123456", "1234567", "12a4"].map((pin) => pinSchema.safeParse(pin).success);
  expect(valid).toEqual([false, true, true, false, false]);
});

test("the fifth failure locks for 30 s and each further one doubles it", () => {
  expect([4, 5, 6, 7, 13].map((failures) => countdownText(lockoutMs(failures)))).toEqual([
    "0:00",
    "0:30",
    "1:00",
    "2:00",
    "2:08:00",
  ]);
});

test("setting the clock back never shortens a lockout, nor stretches it past its length", () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 12 }), fc.nat(600_000), fc.nat(), (failures, waitedMs, backMs) => {
      const secret = { failures, failedAtMs: 1e12 };
      const left = lockoutLeftMs(secret, 1e12 + waitedMs - backMs);
      return left >= lockoutMs(failures) - waitedMs && left <= lockoutMs(failures);
    }),
    { seed: 9 },
  );
});

test.each([
  ["a short absence", 299_000, 299_000, false],
  ["five minutes", 300_000, 300_000, true],
  ["a sleep that paused the steady clock", 300_000, 1000, true],
  ["a clock set back", -60_000, 1000, true],
])("the five-minute timeout after %s", (_, wallMs, steadyMs, locks) => {
  expect(timedOut({ wallMs: 0, steadyMs: 0 }, { wallMs, steadyMs }, 5)).toBe(locks);
});
