import { AppState } from "react-native";
import { getGenericPassword, setGenericPassword } from "react-native-keychain";

import device from "../../jest/device";
import { freshPhone } from "../../jest/shop";
import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { commit, put } from "./commit";
import * as lock from "./lock";
import { openStore } from "./open";
import { readRows } from "./records";
import { updateSettings } from "./settings";

const MINUTE_MS = 60_000;
const clocks = { wallMs: 0, steadyMs: 0 };
const state = () => lock.currentLock().state;

function wait(ms) {
  clocks.wallMs += ms;
  clocks.steadyMs += ms;
}

/** The lock as a new process finds it, on the same phone. */
async function restarted() {
  let fresh;
  jest.isolateModules(() => (fresh = require("./lock")));
  clocks.steadyMs = 0;
  await fresh.checkLock();
  return fresh;
}

async function guess(on, times) {
  for (let count = 0; count < times; count++) expect(await on.tryPin("0000")).toBe(false);
  return on.currentLock().opensAtMs - clocks.steadyMs;
}

beforeEach(async () => {
  Object.assign(clocks, { wallMs: Date.UTC(2026, 5, 1), steadyMs: 1000 });
  jest.spyOn(Date, "now").mockImplementation(() => clocks.wallMs);
  jest.spyOn(performance, "now").mockImplementation(() => clocks.steadyMs);
  await freshPhone();
  await lock.setPin("1234");
  await commit([put("orders", sampleOrder(0)), put("mockups", sampleMockup(0))]);
});

afterEach(() => lock.lockNow());

test("the keystore holds a salted hash for this device alone, and a second setPin replaces nothing", async () => {
  const [, secret, options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly/);
  expect(Object.values(JSON.parse(secret))).not.toContain("1234");
  await lock.setPin("9999");
  expect([state(), await lock.tryPin("9999"), await lock.tryPin("1234")]).toEqual(["locked", false, true]);
  await lock.changePin("1234");
  expect(JSON.parse(setGenericPassword.mock.lastCall[1]).pinHash).not.toBe(JSON.parse(secret).pinHash);
});

test("a lockout doubles, refuses the right PIN, outlasts a restart and a clock set back, and ends on success", async () => {
  expect(await guess(lock, 5)).toBe(30_000);
  expect(await lock.tryPin("1234")).toBe(false);
  wait(30_000);
  expect(await guess(lock, 1)).toBe(60_000);

  clocks.wallMs -= 600 * MINUTE_MS;
  const again = await restarted();
  expect(again.currentLock()).toMatchObject({ state: "locked", opensAtMs: 60_000 });
  wait(60_000);
  expect(await again.tryPin("1234")).toBe(true);
  again.lockNow();
  expect((await restarted()).currentLock()).toMatchObject({ state: "locked", failures: 0 });
});

test("the timeout runs in the background", () => {
  const change = AppState.addEventListener.mock.lastCall[1];
  const away = (ms) => (change("background"), wait(ms), change("active"), state());
  expect([away(5 * MINUTE_MS - 1), away(MINUTE_MS), away(5 * MINUTE_MS)]).toEqual([
    "unlocked",
    "unlocked",
    "locked",
  ]);
});

test("the timeout runs while no guarded screen is on show", async () => {
  await updateSettings({ lockTimeoutMin: 1 });
  jest.useFakeTimers({ doNotFake: ["Date", "performance"] });
  lock.holdLockOpen()();
  const leave = lock.holdLockOpen();
  jest.advanceTimersByTime(10 * MINUTE_MS);
  leave();
  jest.advanceTimersByTime(MINUTE_MS - 1);
  expect(state()).toBe("unlocked");
  jest.advanceTimersByTime(1);
  expect(state()).toBe("locked");
  jest.useRealTimers();
});

test("the timeout runs when the gate is left before the PIN has been checked", async () => {
  lock.lockNow();
  jest.useFakeTimers({ doNotFake: ["Date", "performance"], advanceTimers: true });
  expect(await lock.tryPin("1234")).toBe(true);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  jest.useRealTimers();
  expect(state()).toBe("locked");
});

test("a keystore that does not answer is never taken for no PIN", async () => {
  lock.lockNow();
  getGenericPassword.mockRejectedValueOnce(new Error("keystore is busy"));
  await lock.setPin("9999");
  expect(state()).toBe("unavailable");
  expect(await lock.tryPin("1234")).toBe(true);
});

test("orders that arrive without their hash are kept, under a new PIN", async () => {
  lock.lockNow();
  device.keystore.clear();
  await lock.checkLock();
  expect(lock.currentLock()).toEqual({ state: "unset", keptOrders: true });
  await lock.setPin("5678");
  expect([state(), (await readRows("orders")).length]).toEqual(["unlocked", 1]);
});

test("a hash that outlived the app is cleared, but not when the shop merely failed to load", async () => {
  lock.lockNow();
  device.beforeRead = () => Promise.reject(new Error("disk I/O error"));
  await openStore().catch(() => {});
  await lock.checkLock();
  expect([state(), device.keystore.size]).toEqual(["unavailable", 1]);

  const keychain = [...device.keystore];
  await freshPhone();
  device.keystore.set(...keychain[0]);
  await lock.checkLock();
  expect([state(), device.keystore.size]).toEqual(["unset", 0]);
});

test("a reset takes the orders before the PIN, and leaves the designs", async () => {
  lock.lockNow();
  device.beforeWrite = () => {
    throw new Error("disk I/O error");
  };
  await expect(lock.resetPinByWiping()).rejects.toThrow("disk I/O error");
  expect([state(), device.keystore.size]).toEqual(["locked", 1]);

  device.beforeWrite = null;
  await lock.resetPinByWiping();
  expect(lock.currentLock()).toEqual({ state: "unset", keptOrders: false });
  expect(await readRows("mockups")).toHaveLength(1);
});
