import { webApp } from "@/platform/webApp";
import type { OfflineState } from "@/platform/webApp.types";
import { createSignal } from "@/ui/signal";

/** Stays null on a phone, where the app carries its files. */
export const offlineState = createSignal<OfflineState | null>(null);

/** The way to switch to a newer version, once one is ready. */
export const pendingUpdate = createSignal<(() => void) | null>(null);

export const keepOfflineCopy = (): void =>
  webApp.install({ onOffline: offlineState.set, onUpdate: pendingUpdate.set });
