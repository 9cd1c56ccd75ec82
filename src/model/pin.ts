import { z } from "zod";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;

export const pinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), "A PIN is 4 to 6 digits");

/** The one item in the device's keystore. Failures sit beside the hash, so that a restart forgets neither. */
export const pinSecretSchema = z.object({
  pinHash: z.string(),
  salt: z.string(),
  rounds: z.int().positive(),
  failures: z.int().nonnegative(),
  /** The wall clock at the last failure. */
  failedAtMs: z.number(),
});

export type PinSecret = z.infer<typeof pinSecretSchema>;

/** A moment by the wall clock, which the user can set, and by the steady one, which may pause in sleep. */
export interface Instant {
  wallMs: number;
  steadyMs: number;
}

export function lockoutMs(failures: number): number {
  return failures < ATTEMPTS_BEFORE_LOCKOUT
    ? 0
    : FIRST_LOCKOUT_MS * 2 ** (failures - ATTEMPTS_BEFORE_LOCKOUT);
}

/**
 * What is left of a lockout after a restart, when the wall clock is all there is to go by. A clock set to before
 * the failure starts the lockout over: it neither shortens it nor stretches it by the years it was set back.
 */
export function lockoutLeftMs(secret: Pick<PinSecret, "failures" | "failedAtMs">, wallMs: number): number {
  return Math.max(0, lockoutMs(secret.failures) - Math.max(0, wallMs - secret.failedAtMs));
}

/** The step by which a network time update may move a clock back. */
const CLOCK_DRIFT_MS = 2000;

/** Whether the app was away long enough to lock, by either clock. A clock that was set back locks too. */
export function timedOut(left: Instant, back: Instant, lockTimeoutMin: number): boolean {
  const wallMs = back.wallMs - left.wallMs;
  const steadyMs = back.steadyMs - left.steadyMs;
  return wallMs < steadyMs - CLOCK_DRIFT_MS || Math.max(wallMs, steadyMs) >= lockTimeoutMin * 60_000;
}

/** `0:30`, `16:00` or `2:08:00`. */
export function countdownText(leftMs: number): string {
  const seconds = Math.ceil(leftMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const two = (count: number): string => String(count % 60).padStart(2, "0");
  return minutes < 60
    ? `${minutes}:${two(seconds)}`
    : `${Math.floor(minutes / 60)}:${two(minutes)}:${two(seconds)}`;
}
