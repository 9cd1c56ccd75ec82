import { AppState, type NativeEventSubscription } from "react-native";

import {
  lockoutLeftMs,
  pinSchema,
  pinSecretSchema,
  timedOut,
  type Instant,
  type PinSecret,
} from "@/model/pin";
import { database } from "@/platform/database";
import { hashPin, newSalt, PIN_ROUNDS } from "@/platform/pinHash";
import { createQueue } from "@/platform/queue";
import { secrets } from "@/platform/secrets";

import { reasonOf } from "./commit";
import { parseJson } from "./format";
import { announce, storeState, useMemory } from "./memory";
import { whenOpen } from "./open";
import { readRows } from "./records";
import { getSettings, updateSettings } from "./settings";
import { wipeOrderData } from "./wipeOrders";

export type Lock =
  | { state: "checking" }
  /** The keystore or the shop did not answer, which is never taken to mean that there is no PIN. */
  | { state: "unavailable"; reason: string }
  | { state: "unset"; keptOrders: boolean }
  /** `opensAtMs` is on the steady clock, which changing the date does not move. */
  | { state: "locked"; failures: number; opensAtMs: number }
  | { state: "unlocked" };

const inTurn = createQueue();
const instant = (): Instant => ({ wallMs: Date.now(), steadyMs: performance.now() });

let lock: Lock = { state: "checking" };
let backgroundWatch: NativeEventSubscription | null = null;
/** Held here too, so that a keystore that refuses writes gives no free guesses. */
let attempts = { failures: 0, opensAtMs: 0 };

function watchBackground(): NativeEventSubscription {
  let left = AppState.currentState === "background" ? instant() : null;
  return AppState.addEventListener("change", (state) => {
    if (state === "background") left ??= instant();
    if (left && timedOut(left, instant(), getSettings().lockTimeoutMin)) lockNow();
    if (state === "active") left = null;
  });
}

/** Long enough to cross from one guarded screen to the next, even when the timeout is "Immediately". */
const LEAST_AWAY_MS = 3000;
let screensOnShow = 0;
let awayTimer: ReturnType<typeof setTimeout> | undefined;

/** With no guarded screen on show the timeout runs as in the background: the phone is often in a customer's hands. */
function restartAwayTimer(): void {
  clearTimeout(awayTimer);
  if (screensOnShow > 0 || lock.state !== "unlocked") return;
  awayTimer = setTimeout(lockNow, Math.max(LEAST_AWAY_MS, getSettings().lockTimeoutMin * 60_000));
}

/** For as long as a guarded screen is on show. */
export function holdLockOpen(): () => void {
  screensOnShow++;
  restartAwayTimer();
  return () => {
    screensOnShow--;
    restartAwayTimer();
  };
}

function setLock(next: Lock): void {
  lock = next;
  restartAwayTimer();
  backgroundWatch?.remove();
  backgroundWatch = next.state === "unlocked" ? watchBackground() : null;
  announce();
}

export const currentLock = (): Lock => lock;
export const useLock = (): Lock => useMemory(currentLock);

export function lockNow(): void {
  setLock({ state: "locked", ...attempts });
}

async function holdsOrderData(): Promise<boolean> {
  const lists = await Promise.all([readRows("orders"), readRows("orderDrafts")]);
  return (
    lists.some((rows) => rows.length > 0) || storeState().root.safetyCopy !== null || database.hasOther()
  );
}

async function readSecret(): Promise<PinSecret | null> {
  await whenOpen();
  const stored = await secrets.read();
  if (stored === null) return null;
  if (!getSettings().pinSet && !(await holdsOrderData())) {
    // iOS keeps keychain items after an uninstall, and nobody remembers the PIN of a shop that is gone.
    await secrets.clear();
    return null;
  }
  const secret = pinSecretSchema.safeParse(parseJson(stored));
  if (!secret.success) throw new Error("The stored PIN is damaged.");
  return secret.data;
}

/** Reads the keystore afresh, since another tab may have used it. Gives null after showing why there is no PIN. */
async function loadSecret(): Promise<PinSecret | null> {
  try {
    const secret = await readSecret();
    if (!secret) {
      attempts = { failures: 0, opensAtMs: 0 };
      setLock({ state: "unset", keptOrders: (await readRows("orders")).length > 0 });
    } else if (secret.failures > attempts.failures) {
      const { wallMs, steadyMs } = instant();
      attempts = { failures: secret.failures, opensAtMs: steadyMs + lockoutLeftMs(secret, wallMs) };
    }
    return secret;
  } catch (error) {
    setLock({ state: "unavailable", reason: reasonOf(error) });
    return null;
  }
}

/** Finds out whether there is a PIN, and locks if so. */
export function checkLock(): Promise<void> {
  return inTurn(async () => {
    if (lock.state !== "unlocked" && (await loadSecret())) lockNow();
  });
}

const writeSecret = (secret: PinSecret): Promise<void> => secrets.write(JSON.stringify(secret));

async function storePin(pin: string): Promise<void> {
  const salt = newSalt();
  const pinHash = await hashPin(pinSchema.parse(pin), salt, PIN_ROUNDS);
  await writeSecret({ pinHash, salt, rounds: PIN_ROUNDS, failures: 0, failedAtMs: 0 });
}

/** Sets the first PIN. It never replaces one. */
export function setPin(pin: string): Promise<void> {
  return inTurn(async () => {
    if (await loadSecret()) return lockNow();
    if (lock.state !== "unset") return;
    await storePin(pin);
    await updateSettings({ pinSet: true });
    setLock({ state: "unlocked" });
  });
}

/** Unlocks if the PIN is right. A wrong one is counted in the keystore before the answer is given. */
export function tryPin(pin: string): Promise<boolean> {
  return inTurn(async () => {
    const secret = await loadSecret();
    if (!secret) return false;
    if (performance.now() < attempts.opensAtMs) {
      lockNow();
      return false;
    }
    const isRight = (await hashPin(pin, secret.salt, secret.rounds)) === secret.pinHash;
    const { wallMs, steadyMs } = instant();
    const counted = { ...secret, failures: isRight ? 0 : attempts.failures + 1, failedAtMs: wallMs };
    attempts = { failures: counted.failures, opensAtMs: steadyMs + lockoutLeftMs(counted, wallMs) };
    // A full device must not shut the owner out.
    if (counted.failures !== secret.failures) await writeSecret(counted).catch(() => undefined);
    if (isRight) setLock({ state: "unlocked" });
    else if (lock.state !== "unlocked" || attempts.opensAtMs > steadyMs) lockNow();
    return isRight;
  });
}

export function changePin(pin: string): Promise<void> {
  return inTurn(async () => {
    if (lock.state !== "unlocked") throw new Error("Enter the current PIN first.");
    await storePin(pin);
  });
}

/** The only way past a forgotten PIN. The orders go first, so a failure half way never leaves them open. */
export function resetPinByWiping(): Promise<void> {
  return inTurn(async () => {
    await wipeOrderData();
    await updateSettings({ pinSet: false });
    await secrets.clear();
    await loadSecret();
  });
}
