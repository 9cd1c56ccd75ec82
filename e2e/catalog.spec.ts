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

test("the Tab key meets cards in the order that they are shown, after a scroll and a search", async ({
  page,
}) => {
  const expectInOrder = async () => {
    const places = await page
      .getByTestId("hat-card")
      .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().toJSON()));
    expect(places.length).toBeGreaterThan(4);
    expect(places).toEqual(places.toSorted((a, b) => a.y - b.y || a.x - b.x));
  };
  await launch(page);
  await firstCard(page).hover();
  await page.mouse.wheel(0, 1100);
  await expect(firstCard(page)).not.toHaveAccessibleName(/^Richardson 112,/);
  await expect(expectInOrder).toPass({ timeout: 10_000 });
  await page.getByTestId("hat-search").fill("classics");
  await expect(expectInOrder).toPass({ timeout: 10_000 });
});

test("a tap counts though the card's picture arrives under the finger", async ({ page }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/*.webp", (route) => released.then(() => route.continue()));
  await launch(page);
  await firstCard(page).hover();
  await page.mouse.down();
  release();
  await firstCard(page).locator("img").waitFor();
  await page.mouse.up();
  await expect(page.getByTestId("editor-canvas")).toBeVisible();
});
