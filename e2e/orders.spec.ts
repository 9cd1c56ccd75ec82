import { expect, launch, test } from "./app";

async function enterPin(page, pin) {
  await expect(page.getByTestId("pin-input")).toHaveValue("");
  await page.getByTestId("pin-input").fill(pin);
  await page.getByTestId("pin-submit").click();
}

test.beforeEach(async ({ page }) => {
  await launch(page);
  await page.getByTestId("tab-orders").click();
  await enterPin(page, "1234");
  await enterPin(page, "1234");
  await expect(page.getByText("No orders yet")).toBeVisible();
});

test("acceptance 9: five wrong PINs lock the input", async ({ page }) => {
  await page.reload();
  await page.getByTestId("tab-orders").click();
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(page, "9999");
  await expect(page.getByTestId("pin-input")).not.toBeEditable();
});

test("acceptance 10: lines, a discount and tax total 134.20", async ({ page }) => {
  await page.getByTestId("order-new").click();
  for (const [kind, quantity, price] of [
    ["hat", "12", "8.50"],
    ["logo", "1", "25"],
  ]) {
    await page.getByTestId(`line-add-${kind}`).click();
    await page.getByTestId("line-quantity").last().fill(quantity);
    await page.getByTestId("line-price").last().fill(price);
  }
  await page.getByTestId("order-discount").fill("5");
  await page.getByTestId("order-tax").fill("10");
  await expect(page.getByTestId("order-total")).toContainText("134.20");
});
