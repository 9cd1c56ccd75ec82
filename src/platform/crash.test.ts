import * as Sentry from "@sentry/react-native";

import { buildConfig } from "./buildConfig";
import { reportError, setCrashReports } from "./crash";

const DSN = "http://public@127.0.0.1/1";

afterEach(async () => {
  await setCrashReports(false);
  jest.clearAllMocks();
});

test.each([
  [false, DSN],
  [true, undefined],
])("the SDK is not started with the switch at %s and the DSN %s", async (on, dsn) => {
  buildConfig.sentryDsn = dsn;
  await setCrashReports(on);
  reportError(new Error("Unseen"));
  await setCrashReports(on);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test("the SDK keeps no trail, reports a Hermes stack without its message, and is closed when turned off", async () => {
  buildConfig.sentryDsn = DSN;
  const error = new TypeError("No total for Pat Quillfeather");
  error.stack = `TypeError: ${error.message}\n    at totalOf (address at index.android.bundle:1:4242)`;
  void setCrashReports(true);
  reportError(error);
  await setCrashReports(true);
  expect(Sentry.init.mock.calls).toEqual([
    [expect.objectContaining({ dsn: DSN, maxBreadcrumbs: 0, sendDefaultPii: false })],
  ]);
  expect(Sentry.captureException.mock.calls).toEqual([[error]]);

  const send = () =>
    Sentry.init.mock.lastCall[0].beforeSend(
      {
        exception: { values: [{ type: "TypeError", value: error.message }] },
        extra: { name: "Quillfeather" },
      },
      { originalException: error },
    );
  expect(JSON.stringify(send())).not.toContain("Quillfeather");
  expect(send().exception.values[0].stacktrace.frames).toMatchObject([
    { filename: "app:///index.android.bundle", function: "totalOf", colno: 4242 },
  ]);

  await setCrashReports(false);
  expect(Sentry.close).toHaveBeenCalledTimes(1);
  expect(send()).toBeNull();
});
