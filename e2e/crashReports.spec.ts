import { expect, launch, openHat, stageSettled, test as base } from "./app";
import { configure, excuse, startSentryReceiver } from "./services";
import { openOrders, shown } from "./shop";

const test = base.extend<{ sentry: Awaited<ReturnType<typeof startSentryReceiver>> }>({
  sentry: async ({ page, strangers }, provide) => {
    const receiver = await startSentryReceiver();
    await configure(page, { sentryDsn: receiver.dsn });
    await provide(receiver);
    receiver.close();
    excuse(strangers, receiver.host, "Planted");
  },
});

const ORDER = {
  "order-customer": "Marguerite Quillfeather",
  "order-phone": "555-0187",
  "order-email": "quill@example.com",
  "order-notes": "Gate code zebra\n    at Zebra (https://example.com/zebra.js:1:1)",
};

/** Throws where nothing catches it, and waits until the page has seen that. */
async function throwUncaught(page, type: "TypeError" | "RangeError" | "SyntaxError", message = "") {
  const seen = page.waitForEvent("pageerror");
  await page.evaluate(
    ([name, words]) =>
      void setTimeout(() => {
        throw new globalThis[name](`Planted ${words}`);
      }),
    [type, message],
  );
  await seen;
}

async function setReports(page, on: boolean) {
  await page.getByTestId("tab-settings").click();
  await page.getByRole("switch", { name: "Send crash reports" }).click();
  await sdkRunning(page, on);
}

const sdkRunning = (page, on: boolean) =>
  page.waitForFunction((wanted) => {
    const carrier = globalThis.__SENTRY__;
    const client = carrier?.[carrier.version]?.defaultCurrentScope?.getClient();
    return (client !== undefined && client.getOptions().enabled !== false) === wanted;
  }, on);

const typesOf = (sentry) => sentry.requests.map(({ event }) => event.exception.values[0].type);

test("errors on an order screen are reported with none of the order's text", async ({ page, sentry }) => {
  await launch(page);
  await setReports(page, true);
  await openOrders(page);
  await page.getByTestId("order-new").click();
  for (const [field, typed] of Object.entries(ORDER)) await shown(page, field).fill(typed);
  const everything = Object.values(ORDER).join("\n");

  await page.evaluate((words) => console.error(words), everything);
  await throwUncaught(page, "TypeError", everything);
  await page.evaluate((order) => void Promise.reject(Object.assign(new Error("Planted"), order)), ORDER);
  await expect.poll(() => sentry.requests.length).toBe(2);
  // The order's screen now fails as it draws its total.
  await page.evaluate((words) => {
    Object.defineProperty(Intl.NumberFormat.prototype, "format", {
      get() {
        throw new RangeError(`Planted ${words}`);
      },
    });
  }, everything);
  await shown(page, "line-add-hat").click();
  await expect(page.getByTestId("error-screen")).toContainText("Quillfeather");

  await expect.poll(() => typesOf(sentry)).toEqual(["TypeError", "Error", "RangeError"]);
  for (const { whole, event } of sentry.requests) {
    expect(whole).not.toMatch(/marguerite|quill|555-0187|zebra|planted/i);
    expect(event.breadcrumbs ?? event.user ?? event.request ?? event.extra).toBeUndefined();
    expect(event.sdk.settings.infer_ip).toBe("never");
  }
  expect(sentry.requests[2].event.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ filename: expect.stringMatching(/^app:\/\/\/.+\.js$/) }),
  );
});

test("only what fails while the switch is on is sent, and it waits for a connection", async ({
  page,
  sentry,
}) => {
  await launch(page);
  await throwUncaught(page, "TypeError");
  expect(await page.evaluate(() => "__SENTRY__" in globalThis)).toBe(false);

  await setReports(page, true);
  sentry.down = true;
  const refused = page.waitForEvent("requestfailed");
  await throwUncaught(page, "RangeError");
  await refused;
  sentry.down = false;
  await expect.poll(() => typesOf(sentry)).toEqual(["RangeError"]);

  await setReports(page, false);
  await throwUncaught(page, "TypeError");
  await setReports(page, true);
  await throwUncaught(page, "SyntaxError");
  await expect.poll(() => typesOf(sentry)).toEqual(["RangeError", "SyntaxError"]);
});

test("the error screen keeps an unsaved design, and gives it back", async ({ page }) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("KEEP ME");
  await stageSettled(page);
  await page.route("**/ArticleSheet-*.js", (route) => route.abort());
  await page.getByTestId("editor-menu").click();
  await page.getByTestId("menu-help").click();

  await expect(page.getByTestId("error-screen")).toContainText("didn't download");
  await expect(page.getByTestId("error-screen")).toContainText("kept as a draft");
  await page.getByTestId("error-continue").click();
  await page.getByTestId("draft-restore").click();
  await page.getByTestId("panel-text").click();
  await expect(page.getByTestId("text-content")).toHaveValue("KEEP ME");
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");
});
