import sharp from "sharp";

import { chooseFile, expect, launch, openHat, stageSettled, touch } from "./app";
import { ALIKE, cornersPhoto, difference, exported, previewed } from "./pictures";
import { shown, storedShop } from "./shop";

export async function fromMenu(page, item) {
  await page.getByTestId("editor-menu").click();
  await page.getByTestId(item).click();
}

export async function save(page) {
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toHaveText("Saved");
}

export async function addWording(page, wording) {
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill(wording);
  await page.getByTestId("text-content").blur();
}

async function dragPatch(page, right, down) {
  await stageSettled(page);
  const box = await page.getByTestId("editor-canvas").boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await touch(page, [[x, y]], [[x + right, y + down]], 3);
}

/** From the editor and back to it. Gives the Large Preview's picture. */
export async function expectExportAsPreviewed(page, fileName) {
  await page.getByTestId("preview").click();
  const preview = await previewed(page);
  const file = await exported(page, "preview-export");
  expect(file.name).toBe(fileName);
  expect(await sharp(file.bytes).metadata()).toMatchObject({ format: "png", width: 2048, height: 2048 });
  expect(await difference(preview, file.bytes)).toBeLessThan(ALIKE);
  await page.getByTestId("preview-close").click();
  return preview;
}

/** Designs a mockup in each material or on a "photo", which comes last, and holds each to acceptance checks 5, 6 and 7. */
export async function roundTrip(page, names) {
  await launch(page);
  await openHat(page);
  await addWording(page, "Ridge");
  await page.getByTestId("tool-font").click();
  await page.getByTestId("font-lobster").click();
  await page.getByTestId("panel-hat").click();
  await page.getByTestId("angle-side").click();
  await dragPatch(page, 20, 10);
  await page.getByTestId("angle-front").click();
  await dragPatch(page, -20, 10);

  const made = [];
  for (const name of names) {
    if (name === "photo") {
      await page.getByTestId("editor-menu").click();
      await chooseFile(page.getByTestId("menu-photo"), "hat.jpg", await cornersPhoto(600, 600), "image/jpeg");
      await page.getByRole("slider", { name: "Turn" }).fill("25");
      await dragPatch(page, 30, -20);
    } else {
      await page.getByTestId("panel-patch").click();
      await page.getByTestId(`material-${name}`).click();
    }
    await page.getByTestId("mockup-names").click();
    await page.getByTestId("mockup-title").fill(`in ${name}`);
    await page.getByTestId("names-done").click();
    await save(page);
    await fromMenu(page, "menu-save-patch");
    await page.getByTestId("dialog-confirm").click();

    const preview = await expectExportAsPreviewed(page, `in-${name}-front.png`);
    const mockup = Object.values<any>((await storedShop(page)).mockups).find(
      ({ title }) => title === `in ${name}`,
    );
    made.push({ name, preview, mockup });

    // The next material goes on a copy.
    if (name === "photo") break;
    await shown(page, "back").click();
    await page.getByTestId("tab-saved").click();
    await page.getByRole("button", { name: `More for in ${name}`, exact: true }).click();
    await page.getByTestId("saved-duplicate").click();
    await page.getByRole("button", { name: new RegExp(`^in ${name} copy,`) }).click();
  }
  expect(Object.keys(made[0].mockup.placements).sort()).toEqual(["front", "side"]);
  expect(made.at(-1).mockup).toMatchObject({ baseType: "photo", photoFit: { turn: 25 } });

  await page.reload();
  await page.getByTestId("tab-saved").click();
  for (const { name, preview, mockup } of made) {
    await page.getByRole("button", { name: new RegExp(`^in ${name},`) }).click();
    // At once and from a cold start: the font and the photo are waited for.
    if (name === names[0] || name === "photo")
      expect(await difference((await exported(page)).bytes, preview), name).toBeLessThan(ALIKE);
    // Saving writes what the editor holds, so any change on the way in would show.
    await page.getByTestId("save").click();
    await expect
      .poll(async () => (await storedShop(page)).mockups[mockup.id])
      .toEqual({
        ...mockup,
        thumbnailUri: expect.any(String),
        updatedAt: expect.not.stringContaining(mockup.updatedAt),
      });
    await shown(page, "back").click();
  }

  await page.getByTestId("saved-patches").click();
  for (const [index, { name, mockup }] of made.entries()) {
    await page.getByRole("button", { name: new RegExp(`^in ${name},`) }).click();
    await page.getByTestId(index === 0 ? "patch-to-new" : "patch-to-current").click();
    if (index === 0) {
      const picker = page.getByRole("dialog");
      await picker.getByRole("textbox").fill("1501KC");
      await picker.getByRole("button", { name: /^YP Classics 1501KC,/ }).click();
      await page.getByTestId("picker-use").click();
    }
    await save(page);
    const beanie = Object.values<any>((await storedShop(page)).mockups).find(({ title }) => title === "");
    const { id: _id, name: _name, createdAt: _created, updatedAt: _updated, ...design } = mockup.patch;
    expect(beanie).toMatchObject({ hatModelId: "yp-classics-1501kc", patch: design });
    expect(beanie.placements).toEqual({});
    await shown(page, "back").click();
  }
}
