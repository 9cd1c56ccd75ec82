import { useSyncExternalStore } from "react";
import { createStore } from "tinybase/store";

import { EMPTY_ROOT, type Root } from "./root";

/**
 * What the screens read. A row's cells are one JSON string, because tinybase drops a text cell that starts with
 * U+FFFD. Its `revision` changes whenever the record does.
 */
export const memory = createStore();

export type StoreStatus = { state: "opening" } | { state: "open" } | { state: "failed"; error: unknown };

interface StoreState {
  status: StoreStatus;
  root: Root;
}

let state: StoreState = { status: { state: "opening" }, root: EMPTY_ROOT };
let beat = 0;

export const storeState = (): StoreState => state;

/** Tells subscribers that something kept beside tinybase's rows has changed. */
export function announce(): void {
  memory.setValue("beat", ++beat);
}

export function setStoreState(change: Partial<StoreState>): void {
  state = { ...state, ...change };
  announce();
}

function subscribe(onChange: () => void): () => void {
  const listener = memory.addDidFinishTransactionListener(onChange);
  return () => void memory.delListener(listener);
}

/** Renders again when `select` gives another value, which must otherwise stay the very same. */
export function useMemory<T>(select: () => T): T {
  return useSyncExternalStore(subscribe, select);
}
