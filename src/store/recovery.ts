import { timestampSchema } from "@/model/fields";
import { database } from "@/platform/database";
import { nowIso } from "@/platform/ids";
import { secrets } from "@/platform/secrets";

import { countRecords, filledShelves, type Counts } from "./backup/shelves";
import { parseJson } from "./format";
import { openStore } from "./open";
import { collectionOf, EMPTY_ROOT, rootWrite, type Shelf } from "./root";
import { forEachDocument } from "./scan";
import { updateSettings } from "./settings";

/** A shop on one of the shelves, described well enough for its owner to know it. */
export interface FoundShop {
  shelf: Shelf;
  counts: Counts;
  /** Empty when it has no mockup, patch or order. */
  changedAt: string;
}

async function describe(shelf: Shelf): Promise<FoundShop> {
  let changedAt = "";
  for (const table of ["mockups", "patches", "orders"] as const) {
    await forEachDocument(collectionOf(table, shelf), ({ document }) => {
      const at = timestampSchema.safeParse(
        (parseJson(document) as { updatedAt?: unknown } | null)?.updatedAt,
      ).data;
      if (at && at > changedAt) changedAt = at;
    });
  }
  return { shelf, counts: await countRecords(shelf), changedAt };
}

/** The shop and its safety copy, the one changed last first. With the root damaged, nothing says which is which. */
export async function findShops(): Promise<FoundShop[]> {
  const shops = await Promise.all((await filledShelves()).map(describe));
  return shops.sort((a, b) => b.changedAt.localeCompare(a.changedAt));
}

/** Writes a new root and no other row. The shop that is not chosen becomes the safety copy. */
export async function repairRoot(live: Shelf = EMPTY_ROOT.live): Promise<void> {
  const copy = (await filledShelves()).find((shelf) => shelf !== live);
  const safetyCopy = copy ? { shelf: copy, takenAt: nowIso() } : null;
  // The clock gives a revision that no other tab has seen. No backup is known to hold it, and a scrub may be owed.
  const revision = Date.now();
  await database.write([
    rootWrite({ ...EMPTY_ROOT, live, safetyCopy, revision, workRevision: revision, scrubDue: true }),
  ]);
  await openStore();
}

/** Leaves the store in use exactly as it is and opens the device's other one, which is empty the first time. */
export async function switchStores(): Promise<void> {
  database.switchToOther();
  await openStore();
  // The two stores share the device's one PIN. A keystore that does not answer may well hold one.
  const pinSet = await secrets.read().then(Boolean, () => true);
  await updateSettings({ tourDone: true, pinSet });
}
