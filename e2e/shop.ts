import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Page } from "@playwright/test";

import { type ShopSize, writeShopBackup } from "../tools/shop/writeShopBackup";
import { expect } from "./app";

export const PIN = "1234";

/** Screens under the one on show stay in the page, so a test id can occur on several. */
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function enterPin(page: Page, pin = PIN) {
  await expect(shown(page, "pin-submit")).toBeEnabled();
  await shown(page, "pin-input").fill(pin);
  await shown(page, "pin-submit").click();
}

/** Gets through the gate on show, setting the PIN if there is none yet. */
export async function passGate(page: Page) {
  if ((await shown(page, "pin-submit").innerText()) === "Next") await enterPin(page);
  await enterPin(page);
  await shown(page, "pin-input").waitFor({ state: "detached" });
}

/** From a tab, while locked. */
export async function openOrders(page: Page) {
  await page.getByTestId("tab-orders").click();
  await passGate(page);
}

/** From a tab, while locked. */
export async function openBackup(page: Page) {
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-backup").click();
  await passGate(page);
}

/** On the Backup screen. `file` is a path, or a download. */
export async function chooseBackup(page: Page, file: string | { name: string; bytes: Buffer }) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("backup-import").click();
  await (
    await chooser
  ).setFiles(typeof file === "string" ? file : { name: file.name, buffer: file.bytes, mimeType: "" });
}

export async function importBackup(page: Page, file: Parameters<typeof chooseBackup>[1]) {
  await chooseBackup(page, file);
  await page.getByTestId("backup-replace").click({ timeout: 0 });
  await expect(page.getByTestId("backup-outcome")).toContainText("Backup imported", { timeout: 0 });
}

/** From a tab, while locked: brings in a made-up shop, and ends unlocked on the Settings tab. */
export async function fillShop(page: Page, size: ShopSize) {
  const folder = await mkdtemp(path.join(tmpdir(), "hat-mockup-"));
  try {
    const file = path.join(folder, "shop.zip");
    await writeShopBackup(file, size);
    await openBackup(page);
    await importBackup(page, file);
    await shown(page, "back").click();
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Every stored document, by collection and id, and the name of every image. */
export function storedData(page: Page) {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await result(indexedDB.open("hat-mockup"));
    const transaction = database.transaction(["documents", "images"]);
    const [keys, rows, images] = await Promise.all([
      result(transaction.objectStore("documents").getAllKeys()),
      result(transaction.objectStore("documents").getAll()),
      result(transaction.objectStore("images").getAllKeys()),
    ]);
    database.close();
    const collections: Record<string, Record<string, string>> = {};
    (keys as [string, string][]).forEach(([collection, id], index) => {
      (collections[collection] ??= {})[id] = rows[index].document;
    });
    return { collections, images: images as string[] };
  });
}

/** The records of the shop in use, by table and id. */
export async function storedShop(page: Page) {
  const { collections } = await storedData(page);
  const shelf = `${JSON.parse(collections.root!.root!).live}/`;
  return Object.fromEntries(
    Object.entries(collections)
      .filter(([collection]) => collection.startsWith(shelf))
      .map(([collection, rows]) => [
        collection.slice(shelf.length),
        Object.fromEntries(Object.entries(rows).map(([id, document]) => [id, JSON.parse(document)])),
      ]),
  );
}

/** While on, every write to the browser's database is refused as it is on a full disk. Lasts until a reload. */
export function setDiskFull(page: Page, isFull: boolean) {
  return page.evaluate((full) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & { workingPut?: IDBObjectStore["put"] };
    store.workingPut ??= Reflect.get(store, "put");
    store.put = full
      ? () => {
          throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
        }
      : store.workingPut;
  }, isFull);
}
