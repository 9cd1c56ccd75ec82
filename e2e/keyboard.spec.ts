import { expect, test } from "./app";
import { PIN, shown, storedShop } from "./shop";

test.use({ viewport: { width: 360, height: 640 } });

test("the main job is done by keyboard, which never reaches a covered screen", async ({ page }) => {
  async function reach(testId, key = "Tab") {
    const target = shown(page, testId).first();
    for (let presses = 0; !(await target.evaluate((it) => it === document.activeElement)); presses++) {
      expect(presses, testId).toBeLessThan(80);
      await page.keyboard.press(key);
      expect(await page.locator("[aria-hidden=true] :focus").count(), testId).toBe(0);
    }
  }
  async function press(...testIds) {
    for (const testId of testIds) {
      // The tab bar comes after the whole catalog, so the short way to it is backward.
      await reach(testId, testId.startsWith("tab-") ? "Shift+Tab" : "Tab");
      await page.keyboard.press("Enter");
    }
  }
  async function type(testId, text) {
    await reach(testId);
    await page.keyboard.type(text);
  }

  await page.goto("/");
  await press("tour-skip");
  await type("hat-search", "6606");
  await press("hat-card", "layout-3", "panel-text");
  await type("text-content", "RIO");
  await press("save");
  await expect(page.getByTestId("save")).toContainText("Saved");
  const picture = page.waitForEvent("download");
  await press("export", "export-share");
  expect((await picture).suggestedFilename()).toMatch(/6606.*\.png$/);
  await press("sheet-close", "back", "tab-orders");

  await type("pin-input", `${PIN}\n`);
  await expect(shown(page, "pin-submit")).not.toHaveText("Next");
  await type("pin-input", `${PIN}\n`);
  await press("order-new");
  await type("order-customer", "Rio Ranch");
  await press("line-add-hat");
  await type("line-price", "22");
  await press("order-save");
  await expect(page.getByTestId("order-save")).toContainText("Saved");

  const { mockups, orders } = await storedShop(page);
  expect(Object.values(mockups)[0].patch.texts.map(({ content }) => content)).toContain("RIO");
  expect(Object.values(orders)).toMatchObject([
    { customerName: "Rio Ranch", lines: [{ unitPriceCents: 2200 }] },
  ]);
});
