import { expect, launch, seriousViolations, stageSettled, test } from "./app";

const firstCard = (page) => page.getByTestId("hat-card").first();

test("search and filters narrow the catalog, and an empty result has a way out", async ({ page }) => {
  await launch(page);
  await page.getByTestId("hat-search").fill("yupong 6606");
  await expect(firstCard(page)).toHaveAccessibleName(/^YP Classics 6606,/);
  await page.getByTestId("hat-search").fill("richardson");
  await page.getByTestId("filter-color").click();
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByRole("button", { name: /^Red,/ }).click();
  await expect(firstCard(page)).toHaveAccessibleName("Richardson 112, Red");

  await page.getByTestId("hat-search").fill("sombrero");
  await page.getByRole("button", { name: "Show all hats" }).click();
  await expect(firstCard(page)).toHaveAccessibleName("Richardson 112, Heather Grey/Black");
  await page.getByTestId("filter-style").click();
  await page.getByRole("button", { name: /^Beanie,/ }).click();
  await firstCard(page).click();
  await stageSettled(page);
  await expect(page.getByTestId("angle-front")).toBeVisible();
  await expect(page.getByTestId("angle-top")).toHaveCount(0);
});

test("favorites and recents are kept, and a change of hat keeps the design", async ({ page }) => {
  await launch(page);
  await page.getByRole("button", { name: "Favorite YP Classics 6606" }).click();
  await firstCard(page).click();
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("RIDGE");
  await page.getByTestId("panel-hat").click();
  await page.getByTestId("hat-change").click();
  await page.getByTestId("picker-search").fill("256");
  await page.getByTestId("picker-card").first().click();
  await page.getByRole("dialog").getByTestId("colorway-all").click();
  await page.getByTestId("colorway-search").fill("cardnal");
  await page.getByTestId("colorway-card").first().click();
  await page.getByTestId("picker-use").click();
  await expect(page.getByTestId("editor-canvas")).toHaveAccessibleName(/^Richardson 256, Cardinal/);
  await page.getByTestId("panel-text").click();
  await expect(page.getByTestId("text-content")).toHaveValue("RIDGE");
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");

  await page.reload();
  await expect(page.getByTestId("hat-recent").first()).toHaveAccessibleName(/^Richardson 256, Cardinal/);
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByTestId("filter-favorites").click();
  await expect(page.getByTestId("hat-card")).toHaveAccessibleName(/^YP Classics 6606,/);
});
