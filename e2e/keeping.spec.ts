import { expect, launch, openHat, seriousViolations, test } from "./app";
import { setDiskFull, shown, storedData } from "./shop";

/** The spec's bound on what a crash may cost. */
const DRAFT_WITHIN = { timeout: 10_000 };

async function name(page, title, customer = "") {
  await page.getByTestId("mockup-names").click();
  await page.getByTestId("mockup-title").fill(title);
  await page.getByTestId("mockup-customer").fill(customer);
  await page.getByTestId("names-done").click();
}

/** Closes the page with no chance to finish anything, and opens the app again. */
async function crash(page) {
  const context = page.context();
  await page.close({ runBeforeUnload: false });
  const next = await context.newPage();
  await next.goto("/");
  return next;
}

const stored = async (page) => JSON.stringify((await storedData(page)).collections);

test("work comes back after a crash, also with the picker open, and waits in Saved when put off", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await name(page, "Left alone");
  await expect.poll(() => stored(page), DRAFT_WITHIN).toContain("Left alone");
  page = await crash(page);
  await page.getByTestId("draft-restore").click();
  await expect(page.getByTestId("mockup-names")).toContainText("Left alone");

  await name(page, "At the camera");
  await page.getByTestId("editor-menu").click();
  await Promise.all([page.waitForEvent("filechooser"), page.getByTestId("menu-camera").click()]);
  page = await crash(page);
  await expect(page.getByText("“At the camera”")).toBeVisible();
  await page.getByTestId("dialog-cancel").click();
  await page.getByTestId("tab-saved").click();
  await expect(page.getByText("No saved mockups yet")).toBeVisible();
  await page.getByTestId("saved-drafts").click();
  await page.getByTestId("draft-restore").click();

  await shown(page, "back").click();
  await page.getByRole("button", { name: "Discard changes" }).click();
  await expect(page.getByText("No saved mockups yet")).toBeVisible();
  await expect(page.getByTestId("saved-drafts")).toHaveCount(0);
});

test("a full disk keeps the editor's work for a retry, and Saved finds, renames and deletes it", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await setDiskFull(page, true);
  await name(page, "Crew caps", "Peña Roofing");
  await shown(page, "back").click();
  await page.getByRole("dialog").getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByTestId("toast")).toContainText("Storage is full");
  await expect(page.getByTestId("save")).toHaveAttribute("aria-busy", "false");
  await expect(page.getByTestId("save")).toHaveText("Save");
  await setDiskFull(page, false);
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toHaveText("Saved");

  page = await crash(page);
  await page.getByTestId("tab-saved").click();
  const rows = page.getByTestId("saved-row");
  const act = async (item) => {
    await page.getByRole("button", { name: "More for Crew caps", exact: true }).click();
    await page.getByTestId(item).click();
  };
  await act("saved-duplicate");
  await expect(rows).toHaveCount(2);
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByTestId("library-search").fill("PENA copy 112");
  await expect(rows).toHaveText([/Crew caps copy/]);
  await page.getByTestId("library-search").fill("");
  await act("saved-delete");
  await page.getByTestId("dialog-cancel").click();
  await act("saved-rename");
  await page.getByTestId("dialog-input").fill("Roof crew");
  await page.getByTestId("dialog-confirm").click();
  await page.getByRole("button", { name: "More for Crew caps copy" }).click();
  await page.getByTestId("saved-delete").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(rows).toHaveText([/Roof crewPeña Roofing/]);

  await page.getByTestId("saved-row-more").click();
  await page.getByTestId("saved-order").click();
  await expect(shown(page, "pin-input")).toBeVisible();
});

test("the browser's Back closes a sheet, asks about unsaved work, and leaves only from a tab", async ({
  page,
}) => {
  const back = () => page.evaluate(() => history.back());
  await launch(page);
  await openHat(page);
  await page.getByTestId("layout-3").click();
  await page.getByTestId("export").click();
  await back();
  await expect(page.getByTestId("export-share")).toHaveCount(0);
  await back();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await back();
  await page.getByRole("button", { name: "Discard changes" }).click();
  await expect(page.getByTestId("editor-canvas")).toHaveCount(0);
  await back();
  await page.waitForURL("about:blank");
});
