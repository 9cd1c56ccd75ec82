import { MATERIALS } from "../src/model/patch";
import { expect, launch, openHat, stageSettled, test } from "./app";
import { roundTrip, save } from "./roundTrip";
import { fillShop, storedData, storedShop } from "./shop";

test("acceptance 5, 6 and 7: every material, end to end", ({ page }) =>
  roundTrip(page, [...MATERIALS, "photo"]));

test("Saved draws a screenful of 5,000 mockups, wherever it is scrolled, and searches them all", async ({
  page,
}) => {
  await launch(page);
  await fillShop(page, { mockups: 5000, orders: 0 });
  await page.reload();
  await page.getByTestId("hat-card").first().waitFor();
  const timed = async (name, work) => {
    const start = Date.now();
    await work();
    console.log(`${name}: ${Date.now() - start} ms`);
  };
  const rows = page.getByTestId("saved-row");
  await timed("Open", async () => {
    await page.getByTestId("tab-saved").click();
    await rows.filter({ hasText: "Crew hat 4999" }).waitFor();
  });

  const frames = await page.getByTestId("library-list").evaluate(async (list) => {
    const scroller = [list, ...list.querySelectorAll("div")].find(
      (view) => view.scrollHeight > 2 * view.clientHeight,
    );
    const gaps = [];
    for (let [step, last] = [0, performance.now()]; step < 300; step++) {
      scroller.scrollTop += 50;
      await new Promise(requestAnimationFrame);
      gaps.push(performance.now() - last);
      last = performance.now();
    }
    scroller.scrollTop = scroller.scrollHeight;
    return gaps.sort((a, b) => a - b).map(Math.round);
  });
  console.log(
    `Frames at 50 px each: median ${frames[150]} ms, 95th percentile ${frames[285]} ms, worst ${frames[299]} ms`,
  );
  await rows
    .filter({ hasText: /^Crew hat \d\D/ })
    .first()
    .waitFor();
  expect(await rows.count()).toBeLessThan(40);

  await timed("Search", async () => {
    await page.getByTestId("library-search").fill("lodz 2346");
    await expect(rows).toHaveText([/Crew hat 2346/]);
  });
  await rows.click();
  await stageSettled(page);
});

test("closing the page at any moment of a save leaves the old record or the new, with its thumbnail", async ({
  page,
  context,
}) => {
  const retitle = async (title) => {
    await page.getByTestId("mockup-names").click();
    await page.getByTestId("mockup-title").fill(title);
    await page.getByTestId("names-done").click();
  };
  await launch(page);
  await openHat(page);
  await retitle("Round 0");
  await save(page);

  let kept = "Round 0";
  const outcomes = { old: 0, new: 0 };
  for (let round = 1; round <= 30; round++) {
    const title = `Round ${round}`;
    await retitle(title);
    await stageSettled(page);
    await page.getByTestId("save").dispatchEvent("click");
    // From before the thumbnail is drawn until well after the commit.
    await new Promise((resolve) => setTimeout(resolve, 1.32 ** round));
    const wasTold = await page.getByTestId("save").evaluate((button) => button.textContent === "Saved");
    await page.close({ runBeforeUnload: false });

    page = await context.newPage();
    await page.goto("/");
    await page.getByTestId("tab-saved").waitFor();
    const mockups = Object.values<any>((await storedShop(page)).mockups);
    const { collections, images } = await storedData(page);
    expect(mockups).toHaveLength(1);
    expect(wasTold ? [title] : [kept, title]).toContain(mockups[0].title);
    expect(images).toContain(mockups[0].thumbnailUri);
    kept = mockups[0].title;
    outcomes[kept === title ? "new" : "old"]++;

    if (collections["device/drafts"]) await page.getByTestId("draft-discard").click();
    await page.getByTestId("tab-saved").click();
    await page.getByTestId("saved-row").click();
  }
  console.log(outcomes);
  expect(Math.min(outcomes.old, outcomes.new)).toBeGreaterThan(0);
});
