import { readFile } from "node:fs/promises";

import sharp from "sharp";

import { MATERIALS } from "../src/model/patch";
import { chooseFile, expect, launch, openHat, seriousViolations, ringLogo, test, touch } from "./app";
import { ALIKE, colorAt, cornersOf, cornersPhoto, difference, exported, previewed } from "./pictures";
import { addWording, expectExportAsPreviewed, fromMenu, roundTrip, save } from "./roundTrip";
import { shown } from "./shop";

const UPRIGHT = "red green blue yellow";

test("acceptance 5, 6 and 7: a catalog and a photo mockup export as previewed, reopen, and lend their patch", ({
  page,
}) => roundTrip(page, ["leather", "photo"]));

test("acceptance 7: every other material exports as previewed", async ({ page }) => {
  await launch(page);
  await openHat(page);
  await addWording(page, "Ridge");
  await page.getByTestId("panel-patch").click();
  let last;
  for (const material of MATERIALS.filter((name) => name !== "leather")) {
    await page.getByTestId(`material-${material}`).click();
    const preview = await expectExportAsPreviewed(page, "Richardson-112-Heather-Grey-Black-front.png");
    // The measure is fine enough to tell one material from the next.
    if (last) expect(await difference(preview, last), material).toBeGreaterThan(ALIKE);
    last = preview;
  }
});

test("the Large Preview turns, zooms, pans and hides its controls, and Export has each picture", async ({
  page,
}) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("preview").click();
  const whole = await previewed(page);
  expect(await seriousViolations(page)).toEqual([]);
  const zoomOut = page.getByTestId("preview-zoom-out");

  await touch(
    page,
    [
      [175, 420],
      [215, 420],
    ],
    [
      [135, 420],
      [255, 420],
    ],
    3,
  );
  await expect(zoomOut).toBeEnabled();
  const zoomed = await previewed(page);
  expect(await difference(whole, zoomed)).toBeGreaterThan(20);
  await touch(page, [[300, 420]], [[100, 420]], 3);
  await expect.poll(async () => difference(zoomed, await previewed(page))).toBeGreaterThan(20);
  await expect(page.getByTestId("preview-angle-front")).toHaveAttribute("aria-pressed", "true");
  await page.mouse.dblclick(200, 420);
  await expect(zoomOut).toBeDisabled();
  await expect.poll(async () => difference(whole, await previewed(page))).toBeLessThan(ALIKE);

  await touch(page, [[300, 420]], [[100, 420]], 3);
  await expect(page.getByTestId("preview-angle-angled")).toHaveAttribute("aria-pressed", "true");
  await page.getByTestId("preview-chrome").click();
  await expect(page.getByRole("button")).toHaveCount(1);
  await page.touchscreen.tap(200, 150);
  await page.getByTestId("preview-close").waitFor();

  const clear = await exported(page, "preview-export", "Transparent");
  expect(clear.name).toBe("Richardson-112-Heather-Grey-Black-angled.png");
  expect([(await colorAt(clear.bytes, 0.01, 0.01))[3], (await colorAt(clear.bytes, 0.5, 0.45))[3]]).toEqual([
    0, 255,
  ]);
  const patch = await exported(page, "preview-export", "Patch alone", "White", "JPEG for texting");
  const { format, width, height } = await sharp(patch.bytes).metadata();
  expect([format, width > height, await colorAt(patch.bytes, 0, 0)]).toEqual([
    "jpeg",
    true,
    [255, 255, 255, 255],
  ]);
  const all = await exported(page, "preview-export", "All angles", "JPEG for texting");
  expect(all.name).toMatch(/-all-angles\.jpg$/);
  // A hat is darker than the studio behind it, in each of the five places.
  for (const [x, y] of [
    [1 / 4, 0.3],
    [3 / 4, 0.3],
    [1 / 6, 0.78],
    [1 / 2, 0.72],
    [5 / 6, 0.78],
  ])
    expect((await colorAt(all.bytes, x, y))[2]).toBeLessThan(200);
});

test("a photo is upright in any orientation, and is kept small and without its location", async ({
  page,
}) => {
  await launch(page);
  await chooseFile(page.getByTestId("hat-photo-pick"), "notes.jpg", Buffer.from("not a photo"), "image/jpeg");
  await expect(page.getByTestId("toast")).toContainText("is not a picture");

  await chooseFile(
    page.getByTestId("hat-photo-pick"),
    "hat.jpg",
    await cornersPhoto(3000, 4000, 6),
    "image/jpeg",
  );
  const { bytes } = await exported(page);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(await cornersOf(bytes)).toBe(UPRIGHT);
  const [red, , blue] = await colorAt(bytes, 0.48, 0.52);
  expect(red - blue, "leather over the blue corner").toBeGreaterThan(40);

  for (const orientation of [2, 3, 4, 5, 7, 8]) {
    await page.getByTestId("editor-menu").click();
    const photo = await cornersPhoto(90, 120 + orientation, orientation);
    await chooseFile(page.getByTestId("menu-photo"), "hat.jpg", photo, "image/jpeg");
  }
  await save(page);
  const stored = () =>
    page.evaluate(async () => {
      const result = (request) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open("hat-mockup"));
      const files = await result(database.transaction("images").objectStore("images").getAll());
      database.close();
      return files.map((file) => [...file]);
    });
  // Seven photos and the thumbnail.
  await expect.poll(async () => (await stored()).length).toBe(8);
  for (const image of (await stored()).map((file) => Buffer.from(file))) {
    const { exif, xmp, width, height } = await sharp(image).metadata();
    expect([exif, xmp, height > width && height <= 2048]).toEqual([undefined, undefined, true]);
    expect(await cornersOf(image)).toBe(UPRIGHT);
  }
});

test("the AI handoff copies the edited prompt, and downloads or shares three images", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  // A phone's browser, which has a share sheet and refuses it the first time.
  await page.addInitScript(() => {
    const shares = [];
    Object.assign(window, { shares });
    navigator.canShare = () => true;
    navigator.share = async ({ files, text }) => {
      if (shares.push([files.length, text]) === 1)
        throw new DOMException("Too long after the tap", "NotAllowedError");
    };
  });
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-logo").click();
  await chooseFile(page.getByTestId("logo-upload"), "ring.png", await ringLogo());
  await page.getByTestId("logo-preview").waitFor();
  await fromMenu(page, "menu-handoff");
  const prompt = `${await page.getByTestId("handoff-prompt").inputValue()} On a workbench.`;
  await page.getByTestId("handoff-prompt").fill(prompt);
  expect(await seriousViolations(page)).toEqual([]);
  await shown(page, "back").click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  const files = [];
  page.on("download", (file) => files.push(file));
  await page.getByTestId("handoff-share").click();
  await expect
    .poll(() => files.map((file) => file.suggestedFilename()).sort((a, b) => a.localeCompare(b)))
    .toEqual(["image-1-mockup.png", "image-2-patch.png", "image-3-logo.png"]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(prompt);
  const logo = await readFile(await files.find((file) => file.suggestedFilename().includes("logo")).path());
  expect([(await colorAt(logo, 0.5, 0.5))[3], (await colorAt(logo, 0.5, 0.1))[3]]).toEqual([0, 255]);

  await page.getByTestId("handoff-share").click();
  await expect.poll(() => page.evaluate("shares[1]")).toEqual([3, prompt]);
  expect(files).toHaveLength(3);
});
