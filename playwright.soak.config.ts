import { defineConfig } from "@playwright/test";

import browserTests from "./playwright.config";

/** The runs that take too long for CI. */
export default defineConfig(browserTests, { testMatch: "*.soak.ts", timeout: 3_600_000 });
