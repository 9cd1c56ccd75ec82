import { defineConfig } from "@playwright/test";

import { findBrowser } from "./tools/harness/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // Without a graphics card, WebGL takes every core that it can get.
  workers: 1,
  timeout: 300_000,
  reporter: "list",
  // A missing picture fails every run, and is written only by `npm run golden`.
  updateSnapshots: "none",
  snapshotPathTemplate: "e2e/golden/{arg}{ext}",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    serviceWorkers: "block",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findBrowser() },
  },
});
