import { database } from "@/platform/database";
import { createQueue } from "@/platform/queue";

import { filledShelves } from "./backup/shelves";
import { dropLists, loadList, refreshRow } from "./lists";
import { setStoreState, storeState } from "./memory";
import { DamagedRootError, EMPTY_ROOT, readRoot, type Root } from "./root";
import { TABLE_NAMES } from "./tables";

const inTurn = createQueue();

let opening: Promise<void> | null = null;
let commitsElsewhere = 0;

/** How often this tab has found that another one wrote. */
export const countCommitsElsewhere = (): number => commitsElsewhere;

export function failStore(error: unknown): void {
  setStoreState({ status: { state: "failed", error } });
}

async function loadSettings(): Promise<void> {
  await Promise.all([loadList("settings"), loadList("deviceSettings")]);
}

/** Starts over from the device. Only settings load now; a list loads when it is first asked for. */
export async function reload(root: Root): Promise<void> {
  setStoreState({ root });
  dropLists(TABLE_NAMES);
  await loadSettings();
}

async function catchUp(): Promise<void> {
  const known = storeState().root;
  const root = await readRoot();
  if (root.revision === known.revision) return;
  commitsElsewhere++;
  if (root.revision !== known.revision + 1 || !root.changed) return reload(root);
  setStoreState({ root });
  try {
    for (const [table, id] of root.changed) await refreshRow(table, id);
  } catch {
    await reload(root);
  }
}

/** Opens the store, or opens it afresh after a failure. It writes nothing. */
export function openStore(): Promise<void> {
  opening = inTurn(async () => {
    try {
      await database.open(() => void withStore(async () => undefined).catch(failStore));
      const root = await readRoot();
      // Every commit writes the root, so records with none mean that it was lost.
      if (root === EMPTY_ROOT && (await filledShelves()).length > 0) throw new DamagedRootError();
      await reload(root);
      setStoreState({ status: { state: "open" } });
    } catch (error) {
      failStore(error);
      throw error;
    }
  });
  return opening;
}

/** Rejects if the store failed to open, so that nothing is ever written over data that was not read. */
export function whenOpen(): Promise<void> {
  return opening ?? openStore();
}

/** Runs `task` as the only writer on the device, with memory up to date. It must not wait for a commit. */
export async function withStore<T>(task: () => Promise<T>): Promise<T> {
  await whenOpen();
  return inTurn(() =>
    database.exclusively(async () => {
      await catchUp();
      await loadSettings();
      return task();
    }),
  );
}
