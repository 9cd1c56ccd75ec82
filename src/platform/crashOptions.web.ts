import { globalHandlersIntegration, makeBrowserOfflineTransport } from "@sentry/react";

import type { CrashOptions } from "./crashOptions.types";

/** The browser's offline queue outlives `close`, so each attempt asks whether reports are still on. */
export const crashOptions: CrashOptions = (isOn) => ({
  integrations: [globalHandlersIntegration()],
  transport: (options) =>
    makeBrowserOfflineTransport()({ ...options, flushAtStartup: true, shouldSend: isOn, shouldStore: isOn }),
});
