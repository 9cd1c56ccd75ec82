import { chooseFile, download, expect, launch, openHat, ringLogo, stageSettled, test } from "./app";

async function openBackup(page) {
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-backup").click();
  for (let entry = 0; entry < 2; entry++) {
    await expect(page.getByTestId("pin-input")).toHaveValue("");
    await page.getByTestId("pin-input").fill("1234");
    await page.getByTestId("pin-submit").click();
  }
}

test("a backup carries a mockup and its logo to a fresh profile", async ({ page, browser }) => {
  await launch(page);
  await openHat(page);
  await page.getByTestId("panel-logo").click();
  await chooseFile(page.getByTestId("logo-upload"), "ring.png", await ringLogo());
  await page.getByTestId("logo-preview").waitFor();
  await page.getByTestId("save").click();
  await expect(page.getByTestId("save")).toContainText("Saved");
  await page.reload();
  await openBackup(page);
  const backup = await download(page.getByTestId("backup-export"));

  const fresh = await browser.newPage();
  await launch(fresh);
  await openBackup(fresh);
  await chooseFile(fresh.getByTestId("backup-import"), backup.name, backup.bytes, "application/zip");
  await fresh.getByTestId("backup-replace").click();
  await fresh.getByTestId("backup-outcome").waitFor();
  await fresh.reload();
  await fresh.getByTestId("tab-saved").click();
  await fresh.getByTestId("saved-row").click();
  await fresh.getByTestId("panel-logo").click();
  await stageSettled(fresh);
  await expect(fresh.getByTestId("logo-preview").locator("img").first()).toHaveAttribute(
    "src",
    /^data:image/,
  );
  await fresh.close();
});
