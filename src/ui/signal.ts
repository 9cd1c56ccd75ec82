import { useSyncExternalStore } from "react";

export interface Signal<Value> {
  get(this: void): Value;
  set(this: void, value: Value): void;
  subscribe(this: void, listener: () => void): () => void;
}

/** One value that lives outside React, for what is shown from anywhere, such as toasts and dialogs. */
export function createSignal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSignal = <Value>(signal: Signal<Value>): Value =>
  useSyncExternalStore(signal.subscribe, signal.get);
