import { DEFAULT_SETTINGS } from "@/model/settings";
import type { LargeFile } from "@/platform/backupFiles.types";
import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";
import { nowIso } from "@/platform/ids";
import { imagesInUse } from "@/platform/imageNames";
import { images } from "@/platform/images";
import { writeWithRoot } from "@/store/commit";
import { fromStoredOrNull, toStored } from "@/store/format";
import { setStoreState, storeState } from "@/store/memory";
import { failStore, reload, withStore } from "@/store/open";
import { collectionOf, type Root, type Shelf } from "@/store/root";
import { getSettings } from "@/store/settings";

import type { Manifest, Report } from "./layout";
import { readBackup } from "./readBackup";
import { clearShelf, markFilling, spareShelf } from "./shelves";

function settingWrite(table: "settings" | "deviceSettings", shelf: Shelf, id: string, value: unknown): Write {
  return { kind: "put", collection: collectionOf(table, shelf), row: toStored(table, { id, value }) };
}

/** An invoice that is already out keeps its number to itself, even when an older shop comes back. */
async function keepOrderNumbers(shelf: Shelf): Promise<Write[]> {
  const id = "nextOrderNumber";
  const stored = await database.read(collectionOf("settings", shelf), id);
  const theirs = Number((stored && fromStoredOrNull("settings", stored))?.value ?? DEFAULT_SETTINGS[id]);
  const ours = getSettings()[id];
  return ours > theirs ? [settingWrite("settings", shelf, id, ours)] : [];
}

/** In one transaction, `shelf` becomes the shop and the shop becomes the safety copy. */
async function swapTo(shelf: Shelf, writes: Write[], isBackedUp: boolean): Promise<Root> {
  const { live, revision, backupRevision } = storeState().root;
  return writeWithRoot([...writes, ...(await keepOrderNumbers(shelf))], {
    live: shelf,
    safetyCopy: { shelf: live, takenAt: nowIso() },
    workRevision: revision + 1,
    backupRevision: isBackedUp ? revision + 1 : backupRevision,
  });
}

async function fillShelf(
  shelf: Shelf,
  file: LargeFile,
  report: Report,
  addedImages: string[],
): Promise<Manifest> {
  const known = new Set([...(await images.list()), ...imagesInUse]);
  await database.write([...clearShelf(shelf), markFilling(shelf, true)]);
  return readBackup(file, report, {
    rows: (table, rows) =>
      database.write(rows.map((row) => ({ kind: "put", collection: collectionOf(table, shelf), row }))),
    async image(name, bytes) {
      // Noted first, since even a write that fails claims the name.
      if (!known.has(name)) addedImages.push(name);
      await images.put(bytes, name.endsWith(".png") ? "png" : "jpg");
    },
  });
}

/** Gives back the space that a failed import took. Whatever stays is out of sight, and goes at a later start. */
async function abandon(shelf: Shelf, addedImages: readonly string[]): Promise<void> {
  for (const name of addedImages) {
    await images.remove(name);
    imagesInUse.delete(name);
  }
  await database.write(clearShelf(shelf));
}

/**
 * Replaces the shop with a backup. It is checked again while it fills the spare shelf, and the shop changes only in
 * the last transaction, so a failure or a kill before that leaves the shop and its safety copy as they were.
 */
export function importBackup(file: LargeFile, report: Report): Promise<void> {
  return withStore(async () => {
    const { root } = storeState();
    const shelf = spareShelf(root);
    const addedImages: string[] = [];
    let swapped: Root;
    try {
      const { createdAt } = await fillShelf(shelf, file, report, addedImages);
      const formerCopy = root.safetyCopy ? clearShelf(root.safetyCopy.shelf) : [];
      swapped = await swapTo(
        shelf,
        [
          ...formerCopy,
          markFilling(shelf, false),
          settingWrite("deviceSettings", shelf, "lastBackupAt", createdAt),
        ],
        true,
      );
    } catch (error) {
      await abandon(shelf, addedImages).catch(() => undefined);
      throw error;
    }
    await reload(swapped).catch(failStore);
  });
}

/** The shop and its safety copy change places, so this can itself be undone. */
export function restoreSafetyCopy(): Promise<void> {
  return withStore(async () => {
    const { safetyCopy } = storeState().root;
    if (!safetyCopy) throw new Error("There is no safety copy on this device.");
    await reload(await swapTo(safetyCopy.shelf, [], false)).catch(failStore);
  });
}

export function deleteSafetyCopy(): Promise<void> {
  return withStore(async () => {
    const { safetyCopy } = storeState().root;
    if (safetyCopy)
      setStoreState({
        root: await writeWithRoot(clearShelf(safetyCopy.shelf), { safetyCopy: null, changed: [] }),
      });
  });
}
