import { useEffect, type ReactNode } from "react";

import { database } from "@/platform/database";
import { tempFiles } from "@/platform/tempFiles";
import { tidyStorage } from "@/store/housekeeping";
import { storeState, useMemory } from "@/store/memory";
import { whenOpen } from "@/store/open";
import { readRows } from "@/store/records";

import { RecoveryScreen } from "./RecoveryScreen";

// Both wait until the Catalog has had the device to itself.
const LISTS_AFTER_MS = 4000;
const TIDY_AFTER_MS = 15_000;

async function loadLists(): Promise<void> {
  for (const table of ["mockups", "patches", "orders"] as const) await readRows(table);
}

/** A chore that fails has changed nothing, and comes round again at the next start. */
function doChore(chore: () => Promise<unknown>): void {
  chore().catch(() => undefined);
}

/** Opens the store and shows the app as soon as its settings are in. Mockups and orders load behind it. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const status = useMemory(() => storeState().status);
  const hasWork = useMemory(() => storeState().root.workRevision > 0);

  useEffect(() => {
    // A failure to open arrives as the status.
    doChore(whenOpen);
    doChore(() => tempFiles.purge());
    const timers = [
      setTimeout(() => doChore(loadLists), LISTS_AFTER_MS),
      setTimeout(() => doChore(tidyStorage), TIDY_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);

  // Firefox asks the user, so the request waits until there is something to keep.
  useEffect(() => {
    if (hasWork) doChore(() => database.keepForGood());
  }, [hasWork]);

  if (status.state === "failed") return <RecoveryScreen error={status.error} />;
  return status.state === "open" ? children : null;
}
