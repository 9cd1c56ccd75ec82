import type { Page } from "@playwright/test";

import { chooseFile, download, expect, launch, openHat, ringLogo, stageSettled, test } from "./app";
import { spoil } from "./backupDamage";
import {
  chooseBackup,
  enterPin,
  fillShop,
  importBackup,
  openBackup,
  openOrders,
  setDiskFull,
  shown,
  storedData,
  storedShop,
} from "./shop";

/** What the stage shows for each of these saved mockups, from a cold start. */
async function picturesOf(page: Page, titles: (string | RegExp)[]) {
  await page.reload();
  await page.getByTestId("tab-saved").click();
  const pictures = [];
  for (const hasText of titles) {
    await page.getByTestId("saved-row").filter({ hasText }).click();
    await stageSettled(page);
    pictures.push(await shown(page, "editor-canvas").locator("canvas").first().screenshot());
    await shown(page, "back").click();
  }
  return pictures;
}

test("a shop with logos, photos and orders moves to a fresh profile whole, under a new PIN", async ({
  page,
  browser,
}) => {
  await launch(page);
  await fillShop(page, { mockups: 1, photos: 1, patches: 1, orders: 3 });
  await page.getByTestId("tab-design").click();
  await openHat(page);
  await page.getByTestId("panel-logo").click();
  await chooseFile(page.getByTestId("logo-upload"), "ring.png", await ringLogo());
  await page.getByTestId("logo-preview").waitFor();
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");
  const titles = ["Crew hat 0", /^(?!Crew hat 0)/];
  const pictures = await picturesOf(page, titles);
  expect(pictures[0]?.equals(pictures[1])).toBe(false);
  await openBackup(page);
  const backup = await download(page.getByTestId("backup-export"));
  await expect(page.getByTestId("backup-last")).toContainText("It holds all of your saved work");
  const [shop, { images }] = [await storedShop(page), await storedData(page)];
  await page.close();

  const fresh = await browser.newPage();
  await launch(fresh);
  await fresh.getByTestId("tab-settings").click();
  await fresh.getByTestId("settings-backup").click();
  await enterPin(fresh, "246802");
  await enterPin(fresh, "246802");
  await chooseBackup(fresh, { ...backup, bytes: backup.bytes.subarray(0, -40) });
  await expect(fresh.getByTestId("backup-outcome")).toContainText("cut short");
  expect(await storedShop(fresh)).toEqual({});

  await importBackup(fresh, backup);
  expect(await storedShop(fresh)).toEqual(shop);
  expect((await storedData(fresh)).images).toEqual(
    images.filter((name) => JSON.stringify(shop).includes(name)),
  );
  const restored = await picturesOf(fresh, titles);
  expect(restored.map((picture, index) => picture.equals(pictures[index]))).toEqual([true, true]);
  await fresh.getByTestId("tab-orders").click();
  await enterPin(fresh, "246802");
  await expect(fresh.getByTestId("order-row")).toHaveCount(3);
  await fresh.close();
});

test("a load that fails writes nothing, and a damaged shop is set aside, tried again and repaired", async ({
  page,
}) => {
  await launch(page);
  await fillShop(page, { mockups: 1, orders: 2 });
  const before = await storedData(page);
  await page.addInitScript(() => {
    if (location.hash !== "#unreadable") return;
    const read = Reflect.get(IDBObjectStore.prototype, "getAll");
    IDBObjectStore.prototype.getAll = () => {
      IDBObjectStore.prototype.getAll = read;
      throw new DOMException("The disk did not answer.", "UnknownError");
    };
  });
  await page.goto("/?again#unreadable");
  await expect(page.getByTestId("recovery")).toContainText("The disk did not answer");
  expect(await storedData(page)).toEqual(before);
  await page.getByTestId("recovery-retry").click();
  await page.getByTestId("hat-search").waitFor();

  await spoil(page, "root", "root");
  await page.goto("/");
  await page.getByTestId("recovery-set-aside").click();
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-backup").click();
  await enterPin(page);
  await page.getByTestId("backup-other").click();
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("recovery-repair").click();
  await page.getByTestId("hat-search").waitFor();
  await page.reload();
  await openOrders(page);
  await expect(page.getByTestId("order-row")).toHaveCount(2);
});

test("a backup from a full device is handed over, and is not called a failure", async ({ page }) => {
  await launch(page);
  await openBackup(page);
  await setDiskFull(page, true);
  const backup = await download(page.getByTestId("backup-export"));
  await expect(page.getByTestId("backup-outcome")).toContainText(
    /saved and verified.*could not note the date/,
  );
  await setDiskFull(page, false);
  await importBackup(page, backup);
});
