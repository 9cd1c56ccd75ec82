import { readFile } from "node:fs/promises";

import AxeBuilder from "@axe-core/playwright";
import { test as base, expect as baseExpect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";

import { serveFolder } from "../tools/harness/serve";

/** Set here and not in the configuration, since the benchmark takes these steps outside the test runner. */
export const expect = baseExpect.configure({ timeout: 60_000 });

/** Serves the web build, and fails any test in which the page throws or asks another origin for anything. */
export const test = base.extend<{ strangers: string[] }, { siteUrl: string }>({
  siteUrl: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const site = await serveFolder("dist/web");
      await provide(site.url);
      site.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ siteUrl }, provide) => provide(siteUrl),
  /** Errors and foreign requests so far. A test that causes one on purpose takes it out of this list. */
  strangers: [
    async ({ context, siteUrl }, provide) => {
      const seen: string[] = [];
      context.on("weberror", (thrown) => seen.push(thrown.error().stack ?? thrown.error().message));
      context.on("request", (request) => {
        if (/^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== siteUrl)
          seen.push(request.url());
      });
      await provide(seen);
      expect(seen).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens a fresh install and leaves it on the Catalog. */
export async function launch(page: Page, url = "/") {
  await page.goto(url);
  await page.getByTestId("tour-skip").click();
  await page.getByTestId("tour-skip").waitFor({ state: "detached" });
}

/** Searches the Catalog and opens the first hat in the Editor. */
export async function openHat(page: Page, query = "112") {
  await page.getByTestId("hat-search").fill(query);
  await page.getByTestId("hat-card").first().click();
  await stageSettled(page);
}

/** Waits until the stage on show has drawn the design as it now stands, at full sharpness. */
export async function stageSettled(page: Page, testId = "editor-canvas") {
  await expect(page.getByTestId(testId).filter({ visible: true })).toHaveAttribute("aria-busy", "false");
}

export async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.filter(({ impact }) => impact === "serious" || impact === "critical");
}

export async function chooseFile(button: Locator, name: string, buffer: Buffer, mimeType = "image/png") {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

export async function download(button: Locator) {
  const started = button.page().waitForEvent("download", { timeout: 120_000 });
  await button.click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** A dark ring on a clear ground. */
export const ringLogo = () =>
  sharp(
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><circle cx="200" cy="200" r="130" fill="none" stroke="#123a6b" stroke-width="90"/></svg>',
    ),
  )
    .png()
    .toBuffer();

type Finger = [x: number, y: number];

/** Puts fingers down at `from`, moves them to `to` and lifts them, as real touches. */
export async function touch(page: Page, from: Finger[], to: Finger[], steps = 10) {
  const session = await page.context().newCDPSession(page);
  const at = (part: number) =>
    from.map(([x, y], id) => ({ id, x: x + (to[id]![0] - x) * part, y: y + (to[id]![1] - y) * part }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (let step = 1; step <= steps; step++) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step / steps) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
