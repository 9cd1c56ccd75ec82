import sharp from "sharp";

import { chooseFile, download, expect, launch, openHat, ringLogo, stageSettled, test, touch } from "./app";

const small = (image) => sharp(image).resize(96, 96, { fit: "fill" }).removeAlpha().raw().toBuffer();
const difference = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

async function exported(page) {
  await page.getByTestId("export").click();
  const { bytes } = await download(page.getByTestId("export-share"));
  await page.getByTestId("sheet-close").click();
  return bytes;
}

async function stageCenter(page) {
  const box = await page.getByTestId("editor-canvas").boundingBox();
  return [box.x + box.width / 2, box.y + box.height / 2];
}

async function showHat(page) {
  await page.getByTestId("panel-hat").click();
  await stageSettled(page);
}

test("acceptance 1: the tour shows once", async ({ page }) => {
  await launch(page);
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(page.getByTestId("hat-card").first()).toBeVisible();
  await expect(page.getByTestId("tour-skip")).toHaveCount(0);
});

test("acceptance 2: a patch dragged off the hat stops at the edge of its area", async ({ page }) => {
  await launch(page);
  await openHat(page);
  await showHat(page);
  const [x, y] = await stageCenter(page);
  // The leather is the only orange thing on the stage.
  const view = async () => {
    const pixels = await small(await page.getByTestId("editor-canvas").screenshot());
    const leather = Array.from({ length: 96 * 80 }, (_, index) => index).filter(
      (index) => pixels[index * 3] - pixels[index * 3 + 2] > 60,
    );
    return { area: leather.length, left: Math.min(...leather.map((index) => index % 96)) };
  };
  const dragRight = async () => {
    await touch(page, [[x - 150, y]], [[x + 180, y]]);
    await page.waitForTimeout(500);
    await stageSettled(page);
    return view();
  };
  const before = await view();
  const once = await dragRight();
  const twice = await dragRight();
  expect(once.left - before.left).toBeGreaterThan(5);
  expect(Math.abs(twice.left - once.left)).toBeLessThanOrEqual(2);
  expect(twice.area).toBeGreaterThan(before.area * 0.6);
});

for (const format of ["jpeg", "png"] as const) {
  test(`acceptance 3: an opaque ${format} is refused as a logo`, async ({ page }) => {
    await launch(page);
    await openHat(page);
    await page.getByTestId("panel-logo").click();
    await chooseFile(
      page.getByTestId("logo-upload"),
      "logo.png",
      await sharp(await ringLogo())
        .flatten({ background: "white" })
        .toFormat(format)
        .toBuffer(),
    );
    await expect(page.getByText("Logo must be a transparent PNG")).toBeVisible();
    await expect(page.getByTestId("logo-preview")).toHaveCount(0);
  });
}

test("acceptance 5 and 7: a saved design reopens unchanged, and exports as the stage shows it", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-logo").click();
  await chooseFile(page.getByTestId("logo-upload"), "ring.png", await ringLogo());
  await page.getByTestId("logo-preview").waitFor();
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("RIDGELINE");
  await page.getByTestId("text-content").blur();
  await showHat(page);
  const size = await page.getByTestId("live-size").innerText();
  const [x, y] = await stageCenter(page);
  await touch(
    page,
    [
      [x - 60, y],
      [x + 60, y],
    ],
    [
      [x - 40, y - 20],
      [x + 60, y],
    ],
  );
  await expect(page.getByTestId("live-size")).not.toHaveText(size);
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");
  const first = await exported(page);

  await page.reload();
  await page.getByTestId("tab-saved").click();
  await page.getByTestId("saved-row").click();
  await stageSettled(page);
  const second = await exported(page);
  expect(await sharp(second).metadata()).toMatchObject({ format: "png", width: 2048, height: 2048 });
  expect(difference(await small(first), await small(second))).toBeLessThan(0.1);

  await showHat(page);
  const stage = await page.getByTestId("editor-canvas").boundingBox();
  const side = Math.min(stage.width, stage.height / 0.9);
  const clip = {
    x: stage.x + stage.width / 2 - side * 0.3,
    y: stage.y + stage.height / 2 - side * 0.3,
    width: side * 0.6,
    height: side * 0.6,
  };
  const middle = await sharp(second).extract({ left: 410, top: 410, width: 1228, height: 1228 }).toBuffer();
  expect(difference(await small(await page.screenshot({ clip })), await small(middle))).toBeLessThan(6);
});
