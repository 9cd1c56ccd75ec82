import { type ReactNode, useCallback, useState, useSyncExternalStore } from "react";

import { ATTEMPTS_BEFORE_LOCKOUT, countdownText } from "@/model/pin";
import { currentLock, tryPin, useLock } from "@/store/lock";
import { useTask } from "@/ui/useTask";

import { PinPad } from "./PinPad";

const TICK_MS = 250;

/** The time left until a moment on the steady clock, rounded up to a second. */
function useWaitMs(opensAtMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = performance.now() < opensAtMs ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [opensAtMs],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((opensAtMs - performance.now()) / 1000) * 1000),
  );
}

function wrongPinMessage(): string | undefined {
  const lock = currentLock();
  if (lock.state !== "locked") return "Wrong PIN.";
  const left = ATTEMPTS_BEFORE_LOCKOUT - lock.failures;
  if (left <= 0) return undefined;
  return `Wrong PIN. ${left} ${left === 1 ? "try" : "tries"} left before a wait.`;
}

interface AskProps {
  heading: string;
  hint: string;
  submitLabel: string;
  onRight?(this: void): void;
  children?: ReactNode;
}

/** Asks for the PIN that is set, and counts down a lockout. */
export function AskPin({ onRight, ...pad }: AskProps): ReactNode {
  const lock = useLock();
  const waitMs = useWaitMs(lock.state === "locked" ? lock.opensAtMs : 0);
  const [wrong, setWrong] = useState<string>();
  const { busy, run } = useTask();
  const check = (pin: string): void =>
    run(async () => {
      setWrong(undefined);
      if (await tryPin(pin)) onRight?.();
      else setWrong(wrongPinMessage());
    });
  const error = waitMs > 0 ? `Too many wrong tries. Try again in ${countdownText(waitMs)}.` : wrong;
  return <PinPad {...pad} error={error} disabled={waitMs > 0} busy={busy} onSubmit={check} />;
}

interface ChooseProps {
  heading: string;
  hint: string;
  onChosen(this: void, pin: string): Promise<void>;
}

/** Takes a new PIN twice. */
export function ChoosePin({ heading, hint, onChosen }: ChooseProps): ReactNode {
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const { busy, run } = useTask();

  function take(pin: string): void {
    if (pin === first) return run(() => onChosen(pin));
    setError(first === null ? undefined : "The two PINs didn't match. Start again.");
    setFirst(first === null ? pin : null);
  }

  const words =
    first === null
      ? { heading, hint, submitLabel: "Next" }
      : { heading: "Confirm your PIN", hint: "Enter the same digits once more.", submitLabel: "Set PIN" };
  return <PinPad {...words} error={error} busy={busy} onSubmit={take} />;
}
