import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";

import { download, expect, launch, openHat, seriousViolations, stageSettled, test } from "./app";
import { importBackup, openBackup, passGate, shown, storedShop } from "./shop";

const tap = async (page, ...testIds) => {
  for (const testId of testIds) await shown(page, testId).click();
};

const expectAccessible = async (page) => expect(await seriousViolations(page)).toEqual([]);

async function saveWording(page, wording) {
  await tap(page, "panel-text");
  await shown(page, "text-content").fill(wording);
  await shown(page, "text-content").blur();
  await stageSettled(page);
  await tap(page, "save");
  await expect(shown(page, "save")).toContainText("Saved");
}

/** Gives the cut file of the order on show, and leaves its sheets form open. */
async function cutFiles(page) {
  await tap(page, "order-production");
  await expect(shown(page, "production-design")).toContainText(/Version 3, approved .* 48 to make/);
  const one = (await download(shown(page, "export-cut-file"))).bytes.toString();
  await tap(page, "export-lay-out");
  await expect(shown(page, "sheet-quantity")).toHaveValue("48");
  return one;
}

const pixels = (image) => sharp(image).resize(200, 360, { fit: "fill" }).removeAlpha().raw().toBuffer();
const difference = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

test("the whole job: three colorways, revisions, proof, deposit, approval, cut files, backup and reorder", async ({
  page,
  browser,
}) => {
  test.slow();
  await launch(page);

  await test.step("the shop's profile and prices", async () => {
    await tap(page, "tab-settings", "settings-shop");
    await shown(page, "shop-name").fill("Peña & Sons Hats");
    await shown(page, "shop-tax").fill("8.25");
    await tap(page, "shop-save");
    await expect(page.getByText("Shop profile saved")).toBeVisible();
    await tap(page, "back", "settings-prices", "break-add");
    await shown(page, "break-quantity").fill("48");
    await shown(page, "break-price").fill("22");
    await tap(page, "prices-save");
    await expect(page.getByText("Price breaks saved")).toBeVisible();
    await tap(page, "back", "tab-design");
  });

  await test.step("one design in three colorways, revised twice", async () => {
    await openHat(page);
    await tap(page, "editor-menu", "menu-lineup", "lineup-add-colorways");
    for (const name of ["Loden", "Navy"]) {
      await shown(page, "colorway-search").fill(name);
      await shown(page, "colorway-card").first().click();
    }
    await tap(page, "colorways-done");
    await expect(shown(page, "lineup-hat").locator("img")).toHaveCount(3);
    await expectAccessible(page);
    await tap(page, "back");
    await saveWording(page, "RIDGE");
    await saveWording(page, "RIDGELINE");

    await tap(page, "editor-menu", "menu-versions");
    await expect(shown(page, "version")).toHaveText([/Version 2, latest.*Changed: text/, /Version 1/]);
    await expectAccessible(page);
    await shown(page, "version").last().click();
    await tap(page, "version-restore");
    await expect(shown(page, "text-content")).toHaveValue("RIDGE");
    await tap(page, "save");
  });

  await test.step("the proof is shared as it is shown", async () => {
    await tap(page, "editor-menu", "menu-proof");
    await expect(shown(page, "proof-paper")).toContainText(
      /Peña & Sons Hats.*Version 3.*Loden.*Navy.*3 × 2 in.*RIDGE/s,
    );
    await expect(shown(page, "proof-watermark")).toContainText("Peña & Sons Hats");
    // The capture's own frame is outside the service worker, so offline it can fetch no font.
    await page.route("**/*.ttf", (route) =>
      route.request().frame() === page.mainFrame() ? route.continue() : route.abort(),
    );
    const offline = await download(shown(page, "proof-share"));
    await page.unrouteAll();
    const proof = await download(shown(page, "proof-share"));
    expect(difference(await pixels(offline.bytes), await pixels(proof.bytes))).toBeLessThan(0.05);
    expect(proof.name).toBe("proof-v3.jpg");
    expect(await sharp(proof.bytes).metadata()).toMatchObject({ format: "jpeg", width: 1600 });
    const onScreen = await shown(page, "proof-paper").screenshot();
    expect(difference(await pixels(proof.bytes), await pixels(onScreen))).toBeLessThan(10);
    await expectAccessible(page);
    await tap(page, "back");
  });

  await test.step("an order with a deposit", async () => {
    await tap(page, "editor-menu", "menu-order");
    await passGate(page);
    await shown(page, "order-customer").fill("Łódź Rowing Club");
    await expect(shown(page, "line-variant").last()).toHaveValue("Navy");
    for (const line of [0, 1, 2]) await shown(page, "line-quantity").nth(line).fill("16");
    await shown(page, "line-price").first().fill("25");
    await tap(page, "price-break-use");
    await expect(shown(page, "line-total")).toHaveText(["$400.00", "$352.00", "$352.00"]);
    await tap(page, "line-suggestion", "line-add-logo");
    await shown(page, "line-description").last().fill("Setup");
    await shown(page, "line-price").last().fill("35");
    await expect(shown(page, "order-total")).toHaveText("$1,181.01");
    await tap(page, "order-save", "payment-add");
    await page.getByRole("button", { name: "Half down · $590.50" }).click();
    await tap(page, "payment-save");
    await expect(shown(page, "order-balance")).toHaveText("$590.51");
  });

  const approvedCut = await test.step("approval, paperwork and cut files for 48", async () => {
    await tap(page, "order-status", "status-approved");
    await expect(shown(page, "order-design")).toContainText("Version 3, approved");
    for (const [testId, title] of [
      ["order-invoice", "Invoice 1001: Łódź Rowing Club"],
      ["order-ticket", "Job ticket 1001: Łódź Rowing Club"],
    ]) {
      const pdf = await PDFDocument.load((await download(shown(page, testId))).bytes);
      expect([pdf.getTitle(), pdf.getPageCount()]).toEqual([title, 1]);
    }
    const cut = await cutFiles(page);
    const sheets = [];
    page.on("download", (file) => sheets.push(file.suggestedFilename()));
    await tap(page, "export-sheets");
    const patchesOn = (name) =>
      /sheet-of-(\d+)-cut-(\d+)x/
        .exec(name)
        .slice(1)
        .reduce((count, runs) => count * runs, 1);
    await expect.poll(() => sheets.reduce((count, name) => count + patchesOn(name), 0)).toBe(48);
    await tap(page, "sheet-close", "back");
    return cut;
  });

  await test.step("a later edit is flagged, and changes nothing that gets made", async () => {
    await saveWording(page, "SUMMIT");
    await tap(page, "back", "tab-orders");
    await expect(shown(page, "order-row")).toContainText("$590.51 due");
    await tap(page, "order-row");
    await expect(shown(page, "design-changed")).toContainText(
      /has changed since it was approved.*Changed: text/,
    );
    expect(await cutFiles(page)).toBe(approvedCut);
    await tap(page, "sheet-close");
    await expectAccessible(page);
  });

  await page.reload();
  await tap(page, "tab-orders");
  await expect(shown(page, "pin-input")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/Łódź|590\.51/);
  await openBackup(page);
  const backup = await download(shown(page, "backup-export"));
  const shop = await storedShop(page);

  await test.step("the edit is approved in its turn", async () => {
    await tap(page, "back", "tab-orders", "order-row", "approve-again");
    await expect(shown(page, "order-design")).toContainText("Version 4, approved");
    await expect(shown(page, "design-changed")).toHaveCount(0);
    await page.close();
  });

  await test.step("a fresh profile restores it all, and reorders after the mockup is deleted", async () => {
    const fresh = await browser.newPage();
    await launch(fresh);
    await openBackup(fresh);
    await importBackup(fresh, backup);
    const restored = await storedShop(fresh);
    expect(Object.keys(restored.versions)).toHaveLength(3);
    for (const table of ["mockups", "versions", "orders", "approvedDesigns", "settings"])
      expect(restored[table]).toEqual(shop[table]);

    await tap(fresh, "back", "tab-saved", "saved-row-more");
    await fresh.getByRole("button", { name: "Delete", exact: true }).click();
    await tap(fresh, "dialog-confirm", "tab-orders", "order-row", "order-more", "order-again");
    await expect(fresh.getByRole("heading", { name: "Order 1002" })).toBeVisible();
    await expect(shown(fresh, "order-status")).toContainText("Pending");
    await expect(shown(fresh, "order-total")).toHaveText("$1,181.01");
    await expect(shown(fresh, "payment")).toHaveCount(0);
    expect(await cutFiles(fresh)).toBe(approvedCut);
    await fresh.close();
  });
});
