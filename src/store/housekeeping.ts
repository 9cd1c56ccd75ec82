import { database } from "@/platform/database";
import { imagesInUse } from "@/platform/imageNames";
import { images } from "@/platform/images";

import { clearShelf, isFilling, spareShelf } from "./backup/shelves";
import { fromStoredOrNull, imagesOf } from "./format";
import { storeState } from "./memory";
import { countCommitsElsewhere, whenOpen, withStore } from "./open";
import { collectionsOf } from "./root";
import { forEachDocument } from "./scan";
import { pacer } from "./slices";
import { TABLE_NAMES } from "./tables";
import { scrubIfDue } from "./wipeOrders";

function clearKilledImport(): Promise<void> {
  return withStore(async () => {
    const shelf = spareShelf(storeState().root);
    if (await isFilling(shelf)) await database.write(clearShelf(shelf));
  });
}

/** Finding names takes no parsing, so a shop with nothing to sweep is spared the slower check below. */
async function unnamedImages(): Promise<Set<string>> {
  const unnamed = new Set(await images.list());
  for (const collection of TABLE_NAMES.flatMap(collectionsOf)) {
    if (unnamed.size === 0) break;
    await forEachDocument(collection, (stored) => {
      for (const name of imagesOf(stored)) unnamed.delete(name);
    });
  }
  return unnamed;
}

async function isEveryRecordReadable(): Promise<boolean> {
  let isReadable = true;
  for (const table of TABLE_NAMES) {
    for (const collection of collectionsOf(table)) {
      await forEachDocument(collection, (stored) => {
        isReadable &&= fromStoredOrNull(table, stored) !== null;
      });
    }
  }
  return isReadable;
}

/** Removes images that no record names. Another tab may hold one that it has not saved yet, so this tab must be alone. */
async function sweepImages(): Promise<void> {
  const isAlone = async (): Promise<boolean> =>
    countCommitsElsewhere() === 0 && !(await database.isOpenElsewhere());
  if (!(await isAlone())) return;
  const unused = [...(await unnamedImages())].filter((name) => !imagesInUse.has(name));
  if (unused.length === 0 || !(await isEveryRecordReadable())) return;
  const pace = pacer();
  for (const name of unused) {
    await withStore(async () => {
      if ((await isAlone()) && !imagesInUse.has(name)) await images.remove(name);
    });
    await pace();
  }
}

/** Clears what earlier runs left behind. For a cold start only: later, the editor's undo may hold any image. */
export async function tidyStorage(): Promise<void> {
  await whenOpen();
  await clearKilledImport();
  await sweepImages();
  await scrubIfDue();
}
