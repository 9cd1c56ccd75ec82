import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";
import { tempFiles } from "@/platform/tempFiles";

import { applyChanges, writeWithRoot } from "./commit";
import { storeState } from "./memory";
import { reload, withStore } from "./open";
import { collectionsOf } from "./root";
import { TABLE_NAMES, TABLES } from "./tables";

/** Overwrites the traces of wiped orders. It stays due until it has worked, so each start tries again. */
export function scrubIfDue(): Promise<void> {
  return withStore(async () => {
    if (!storeState().root.scrubDue) return;
    await database.scrub();
    await applyChanges([], { scrubDue: false });
  });
}

/** Removes all order data, from the safety copy and from temporary files too, and no designs. */
export async function wipeOrderData(): Promise<void> {
  // Each start purges again, so a file that will not go now must not keep the owner from a new PIN.
  await tempFiles.purge().catch(() => undefined);
  // A store that was set aside cannot be opened to pick its orders out.
  await database.deleteOther();
  await withStore(async () => {
    const writes = TABLE_NAMES.filter((table) => TABLES[table].isOrderData)
      .flatMap(collectionsOf)
      .map((collection): Write => ({ kind: "clear", collection }));
    await reload(await writeWithRoot(writes, { scrubDue: true }));
  });
  // The orders are gone, so a disk too full to rebuild the database must not keep the owner from a new PIN.
  await scrubIfDue().catch(() => undefined);
}
