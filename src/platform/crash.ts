import { buildConfig } from "./buildConfig";
import { createQueue } from "./queue";

const inTurn = createQueue();

/** The SDK is not loaded until reports are first turned on. */
let reporter: typeof import("./crashReporter") | null = null;

export function setCrashReports(on: boolean): Promise<void> {
  const dsn = buildConfig.sentryDsn;
  return inTurn(async () => {
    if (!on || !dsn) return reporter?.stop();
    reporter = await import("./crashReporter");
    reporter.start(dsn);
  });
}

/** Does nothing while reports are off. It waits its turn, so that an error at start-up is not missed. */
export function reportError(error: unknown): void {
  void inTurn(async () => reporter?.capture(error));
}
