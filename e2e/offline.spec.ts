import { appendFile, cp, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { serveFolder, type Site } from "../tools/harness/serve";
import { writeServiceWorker } from "../tools/web/serviceWorker";
import { expect, launch, openHat, stageSettled, test as base } from "./app";
import { excuse } from "./services";
import { openOrders, shown } from "./shop";

/** A copy of the build on a server of its own, which a test may change or stop. */
const test = base.extend<{ site: Site & { folder: string } }>({
  site: async ({ strangers }, provide) => {
    const folder = await mkdtemp(path.join(tmpdir(), "hat-site-"));
    await cp("dist/web", folder, { recursive: true });
    const site = await serveFolder(folder);
    await provide({ ...site, folder });
    site.close();
    await rm(folder, { recursive: true });
    excuse(strangers, site.url);
  },
  serviceWorkers: "allow",
});

async function openSettings(page, site: Site) {
  await launch(page, site.url);
  await page.getByTestId("tab-settings").click();
}

const offlineReady = (page) =>
  expect(page.getByTestId("settings-offline")).toContainText("Ready", { timeout: 180_000 });

test("acceptance 12: after a reload with no network, a mockup and an order save and feedback is queued", async ({
  page,
  context,
  site,
}) => {
  await openSettings(page, site);
  await offlineReady(page);
  site.close();
  await context.setOffline(true);
  await page.reload();

  await openHat(page, "beanie");
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("NO SIGNAL");
  await stageSettled(page);
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");
  await shown(page, "back").click();

  await openOrders(page);
  await page.getByTestId("order-new").click();
  await page.getByTestId("order-customer").fill("County fair");
  await page.getByTestId("order-save").click();
  await expect(page.getByTestId("order-save")).toContainText("Saved");
  await shown(page, "back").click();

  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-feedback").click();
  await page.getByTestId("feedback-message").fill("Written with no signal");
  await page.getByTestId("feedback-send").click();
  await expect(page.getByTestId("feedback-status")).toContainText("queued");

  await page.reload();
  await page.getByTestId("tab-saved").click();
  await expect(page.getByTestId("saved-row")).toHaveCount(1);
  await openOrders(page);
  await expect(page.getByTestId("order-row")).toContainText("County fair");
  await page.getByTestId("tab-settings").click();
  await expect(page.getByTestId("settings-feedback")).toContainText("1 queued");

  await test.step("the video plays and seeks", async () => {
    await page.getByTestId("quick-start").click();
    const video = page.locator("video");
    await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0);
    await video.evaluate((player) => void (player.currentTime = player.duration - 0.5));
    await expect(video).toHaveJSProperty("ended", true);
    const seconds = await video.evaluate((player) => player.duration);
    expect(seconds).toBeGreaterThanOrEqual(45);
    expect(seconds).toBeLessThanOrEqual(90);
  });

  await test.step("every hat, font and script is there", async () => {
    const files = (await readdir(site.folder, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(site.folder, path.join(entry.parentPath, entry.name)));
    const missing = await page.evaluate(async (paths) => {
      const failed = [];
      for (const file of paths) await fetch(file, { cache: "no-store" }).catch(() => failed.push(file));
      return failed;
    }, files);
    expect(new Set(missing)).toEqual(new Set(["metadata.json", "sw.js"]));
  });
});

test("a broken download resumes, the app can be installed, and a new version waits to be asked for", async ({
  page,
  context,
  site,
}) => {
  // The hats are most of the download, and no part of this test.
  await rm(path.join(site.folder, "assets/assets"), { recursive: true });
  await writeServiceWorker(site.folder);
  const icon = path.join(site.folder, "icons/180.png");
  await rename(icon, `${icon}.away`);
  await openSettings(page, site);
  await expect(page.getByTestId("settings-offline")).toContainText("The download stopped");
  await rename(`${icon}.away`, icon);
  await context.setOffline(true);
  await context.setOffline(false);
  await offlineReady(page);

  await page.getByRole("button", { name: "Dark" }).click();
  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send("Page.getInstallabilityErrors");
  // Every test runs in a private window, where nothing is installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await appendFile(path.join(site.folder, "index.html"), '<i id="second-version"></i>');
  await writeServiceWorker(site.folder);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await page.getByTestId("update").waitFor();
  await page.reload();
  await page.getByTestId("update").waitFor();
  await expect(page.locator("#second-version")).toHaveCount(0);

  await page.getByTestId("update").click();
  await expect(page.locator("#second-version")).toHaveCount(1);
  await page.getByTestId("tab-settings").click();
  await expect(page.getByRole("button", { name: "Dark" })).toHaveAttribute("aria-pressed", "true");
  await expect(page.getByTestId("update")).toHaveCount(0);
});

base("the first screen loads no other screen, patch font, full-size hat or video", async ({ page }) => {
  const loaded: string[] = [];
  page.on("request", (request) => loaded.push(new URL(request.url()).pathname));
  await launch(page);
  await page.getByTestId("hat-card").first().locator("img").waitFor();
  const unwanted = /Screen-|crashReporter|\.mp4$|\/textures\/|\/(?!Barlow)[^/]+\.ttf$|(?<!_small)_tones\./;
  expect(loaded.filter((file) => unwanted.test(file))).toEqual([]);
  expect(loaded.filter((file) => file.includes("/catalog/")).length).toBeGreaterThan(0);
});
