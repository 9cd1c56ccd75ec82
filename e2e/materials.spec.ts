import sharp from "sharp";

import { MATERIALS } from "@/model/patch";

import { chooseFile, download, expect, launch, openHat, ringLogo, stageSettled, test } from "./app";

async function tap(page, ...testIds) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

const pickColor = (page, group, name) =>
  page.getByRole("group", { name: group }).getByRole("button", { name, exact: true }).click();

async function exportedPixels(page) {
  await tap(page, "export");
  const { bytes } = await download(page.getByTestId("export-share"));
  await tap(page, "sheet-close");
  return sharp(bytes).raw().toBuffer();
}

test("acceptance 4: a logo colorized red is red on the hat in every material, and its clear parts show the patch", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await tap(page, "panel-logo");
  await chooseFile(page.getByTestId("logo-upload"), "ring.png", await ringLogo());
  await page.getByTestId("logo-preview").waitFor();
  await tap(page, "tool-color", "logo-mode-colorize");
  await pickColor(page, "Logo color", "Red");
  await tap(page, "panel-patch");

  // A new patch is leather, and leaving leather gives it a new fill.
  for (const [index, material] of [...new Set(["leather", ...MATERIALS])].entries()) {
    await tap(page, "tool-material", `material-${material}`);
    if (index < 2) {
      await tap(page, "tool-color");
      await pickColor(page, "Fill color", "Columbia");
    }
    await stageSettled(page);
    const shot = await page.getByTestId("editor-canvas").screenshot();
    const { data, info } = await sharp(shot).removeAlpha().raw().toBuffer({ resolveWithObject: true });
    const hueAt = (x, y) => {
      const [red, green, blue] = data.subarray((Math.round(y) * info.width + Math.round(x)) * 3);
      return red > 2 * Math.max(green, blue) ? "red" : blue > 1.3 * red ? "blue" : "other";
    };
    // The angle's label at the foot of the stage is nearly red too.
    const reds = Array.from({ length: info.width * Math.round(info.height * 0.8) }, (_, at) => [
      at % info.width,
      Math.floor(at / info.width),
    ]).filter(([x, y]) => hueAt(x, y) === "red");
    expect(reds.length, material).toBeGreaterThan(500);
    const [centerX, centerY] = [0, 1].map(
      (axis) => reds.reduce((sum, place) => sum + place[axis], 0) / reds.length,
    );
    const radius = reds.reduce((sum, [x, y]) => sum + Math.hypot(x - centerX, y - centerY), 0) / reds.length;
    // In the ring's hole, on the ring, and in the clear corners of its file.
    const huesAt = (share) =>
      [
        [1, 1],
        [1, -1],
        [-1, 1],
        [-1, -1],
      ].map(([x, y]) => hueAt(centerX + x * share * radius, centerY + y * share * radius));
    expect([0.2, 0.7, 1.1].map(huesAt), material).toEqual(
      ["blue", "red", "blue"].map((hue) => Array(4).fill(hue)),
    );
  }
});

test("a script font exports from a cold start as it did while it was edited, and an emoji is named", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await tap(page, "panel-text");
  await page.getByTestId("text-content").fill("Peña Łódź Nguyễn 🧢");
  await expect(page.getByText("“🧢”")).toBeVisible();
  await page.getByTestId("text-content").blur();
  await stageSettled(page);
  const inFirstFont = await exportedPixels(page);
  await tap(page, "tool-font", "font-yellowtail");
  await stageSettled(page);
  await tap(page, "save");
  await expect(page.getByTestId("save")).toContainText("Saved");
  const edited = await exportedPixels(page);

  // The font arrives late, well after the export is asked for.
  await page.route(/Yellowtail/, async (route) => {
    await page.getByTestId("export-share").waitFor();
    await route.continue();
  });
  await page.reload();
  await tap(page, "tab-saved", "saved-row");
  const cold = await exportedPixels(page);
  const unlike = (pixels) => pixels.filter((value, at) => Math.abs(value - edited[at]) > 24).length;
  expect(unlike(inFirstFont)).toBeGreaterThan(5000);
  expect(unlike(cold)).toBe(0);
});
