import { AppState } from "react-native";

import type { OrderValues } from "@/model/orderForm";
import { nowIso } from "@/platform/ids";
import { leavePage } from "@/platform/leavePage";

import { commit, put, remove } from "./commit";

const WRITE_WITHIN_MS = 300;

export interface DraftKeeper {
  /** Call at each change to the form. */
  changed(this: void): void;
  /** Writes what is still waiting, and stops. */
  stop(this: void): void;
}

/** Keeps the form's unsaved typing on the device as it is typed. `unsaved` gives null when there is none. */
export function keepOrderDraft(id: string, unsaved: () => OrderValues | null): DraftKeeper {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let changes = 0;
  let written = 0;

  function flush(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    const writing = changes;
    commit(async () => {
      const values = unsaved();
      return [values ? put("orderDrafts", { id, values, savedAt: nowIso() }) : remove("orderDrafts", id)];
    }).then(
      () => (written = writing),
      // The typing is still in the form, and Save reports what is wrong with the device.
      () => undefined,
    );
  }

  const appState = AppState.addEventListener("change", flush);
  const unguard = leavePage.guard(() => {
    flush();
    return written !== changes && unsaved() !== null;
  });
  return {
    changed() {
      changes++;
      timer ??= setTimeout(flush, WRITE_WITHIN_MS);
    },
    stop() {
      flush();
      appState.remove();
      unguard();
    },
  };
}

export const discardOrderDraft = (id: string): Promise<void> => commit([remove("orderDrafts", id)]);
