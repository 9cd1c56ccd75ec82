import sharp from "sharp";

import { allHats } from "../src/catalog/hats";
import { memoryMb } from "../tools/bench/memory";
import { expect, launch, openHat, stageSettled, test } from "./app";

/** Scrolls to the end, a screen at a time, and returns the name of every card that got its picture. */
async function scrollThrough(page, list, cardId) {
  const drawn = new Set<string>();
  const cards = list.getByTestId(cardId);
  await cards.first().hover();
  for (let turns = 0; turns < 150 && drawn.size < allHats().length; turns++) {
    await page.waitForTimeout(400);
    await expect(cards.filter({ hasNot: page.locator("img") })).toHaveCount(0);
    for (const name of await cards.evaluateAll((all) => all.map((card) => card.ariaLabel))) drawn.add(name);
    await page.mouse.wheel(0, 500);
  }
  return drawn;
}

test("the whole grid has its pictures, costs no more memory again, and leaves the stage alive", async ({
  page,
}) => {
  await launch(page);
  expect((await scrollThrough(page, page, "hat-card")).size).toBe(allHats().length);
  await openHat(page);
  const stage = async () =>
    sharp(await page.getByTestId("editor-canvas").screenshot())
      .raw()
      .toBuffer();
  const [before, memoryBefore] = [await stage(), await memoryMb(page)];

  await page.getByTestId("panel-hat").click();
  await page.getByTestId("hat-change").click();
  expect((await scrollThrough(page, page.getByRole("dialog"), "picker-card")).size).toBe(allHats().length);
  await page.getByTestId("sheet-close").click();
  expect(await memoryMb(page)).toBeLessThan(memoryBefore * 1.1);

  await page.getByTestId("angle-back").click();
  await stageSettled(page);
  expect((await stage()).equals(before)).toBe(false);
  await page.getByTestId("angle-front").click();
  await stageSettled(page);
  expect((await stage()).equals(before)).toBe(true);
});
