import sharp from "sharp";

import {
  chooseFile,
  download,
  expect,
  launch,
  openHat,
  ringLogo,
  seriousViolations,
  stageSettled,
  test,
} from "./app";

test("a logo texted as a JPEG becomes a cut file", async ({ page }) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-logo").click();
  const jpeg = await sharp(await ringLogo())
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
  await chooseFile(page.getByTestId("logo-upload"), "logo.png", jpeg);
  await expect(page.getByText("Logo must be a transparent PNG", { exact: true })).toBeVisible();
  await expect(page.getByTestId("logo-preview")).toHaveCount(0);

  await page.getByTestId("logo-remove-background").click();
  const after = page.getByTestId("cutout-after").locator("img").last();
  const alphaInMiddle = async () => {
    const png = Buffer.from((await after.getAttribute("src"))!.split(",")[1], "base64");
    return (await sharp(png).extract({ left: 200, top: 200, width: 1, height: 1 }).raw().toBuffer())[3];
  };
  await expect.poll(alphaInMiddle).toBe(0);
  await page.getByTestId("cutout-tap").click();
  await expect.poll(alphaInMiddle).toBe(255);
  await page.getByTestId("cutout-undo").click();
  await expect.poll(alphaInMiddle).toBe(0);
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByTestId("cutout-done").click();
  await expect(page.getByTestId("logo-preview")).toBeVisible();

  await stageSettled(page);
  await page.getByTestId("export").click();
  const svg = (await download(page.getByTestId("export-cut-file"))).bytes.toString();
  expect(svg).toMatch(/width="[\d.]+mm" height="[\d.]+mm"/);
  expect(svg).toMatch(/#000000.*#0000FF.*#FF0000/s);
  // The ring's outside and its hole.
  expect(/fill="#000000".* d="(.*)"/.exec(svg)![1].match(/M/g)).toHaveLength(2);
  const pdf = await download(page.getByTestId("export-vendor-sheet"));
  expect(pdf.bytes.toString("latin1", 0, 5)).toBe("%PDF-");
});

test("a check appears quietly, its fix clears it, and Undo takes the fix back", async ({ page }) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("NORTHERN IDAHO TIMBER AND SUPPLY");
  await page.getByTestId("text-remove-samples").click();
  await stageSettled(page);
  const badge = page.getByTestId("patch-checks");
  await expect(badge).toHaveCount(0);

  await page.getByTestId("panel-patch").click();
  await page.getByTestId("material-embroidered").click();
  await badge.click();
  await expect(page.getByText("Text is too small")).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByRole("button", { name: "Change to woven" }).click();
  await expect(page.getByText("Nothing stands in the way")).toBeVisible();
  await page.getByTestId("sheet-close").click();
  await expect(badge).toHaveCount(0);
  await page.getByTestId("undo").click();
  await expect(badge).toBeVisible();

  await page.getByTestId("export").click();
  await expect(page.getByTestId("export-vendor-sheet")).toBeVisible();
  await expect(page.getByTestId("export-cut-file")).toHaveCount(0);
});
