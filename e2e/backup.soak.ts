import { rm, stat } from "node:fs/promises";

import { chromium, type Page } from "@playwright/test";

import { findBrowser } from "../tools/harness/browser";
import { expect, launch, test } from "./app";
import { fillShop, importBackup, openBackup, storedData, storedShop } from "./shop";

const PHOTOS = 500;
const PHOTO_BYTES = 2 ** 20;

/** Gives the most memory that the page held on to during `work`, over what it held before, in MB. */
async function peakGrowthMb(page: Page, work: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  const held = async () => {
    await session.send("HeapProfiler.collectGarbage");
    const { usedSize, backingStorageSize } = await session.send("Runtime.getHeapUsage");
    return (usedSize + backingStorageSize) / 2 ** 20;
  };
  const samples = [await held()];
  const working = work().then(() => true);
  while (!(await Promise.race([working, page.waitForTimeout(1000)]))) samples.push(await held());
  expect(samples.length).toBeGreaterThan(3);
  return Math.round(Math.max(...samples) - samples[0]);
}

test("500 images of 1 MB go out and back in without being held together", async ({ siteUrl }, info) => {
  // Profiles on the disk, as a shop's is: a private one keeps its whole database in memory.
  async function inNewProfile<T>(name: string, visit: (page: Page) => Promise<T>) {
    const profile = info.outputPath(name);
    const context = await chromium.launchPersistentContext(profile, {
      executablePath: findBrowser(),
      baseURL: siteUrl,
    });
    try {
      const page = await context.newPage();
      await launch(page);
      const growthMb = await visit(page);
      return { growthMb, shop: await storedShop(page), images: (await storedData(page)).images };
    } finally {
      await context.close();
      await rm(profile, { recursive: true });
    }
  }

  const file = info.outputPath("backup.zip");
  const source = await inNewProfile("old", async (page) => {
    await fillShop(page, { mockups: PHOTOS, photos: PHOTOS, photoBytes: PHOTO_BYTES, orders: 100 });
    await page.getByTestId("settings-backup").click();
    return peakGrowthMb(page, async () => {
      const download = page.waitForEvent("download", { timeout: 180_000 });
      await page.getByTestId("backup-export").click();
      await (await download).saveAs(file);
    });
  });
  expect((await stat(file)).size).toBeGreaterThan(PHOTOS * PHOTO_BYTES);

  const restored = await inNewProfile("new", async (page) => {
    await openBackup(page);
    return peakGrowthMb(page, () => importBackup(page, file));
  });
  await rm(file);
  console.log(
    `The page held ${source.growthMb} MB more during the export, ${restored.growthMb} MB during the import.`,
  );
  expect([restored.shop, restored.images]).toEqual([source.shop, source.images]);
  expect(Math.max(source.growthMb, restored.growthMb)).toBeLessThan(50);
});
