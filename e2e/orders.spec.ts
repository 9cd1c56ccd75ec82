import type { Page } from "@playwright/test";

import { expect, launch, seriousViolations, test } from "./app";
import { spoil } from "./backupDamage";
import {
  enterPin,
  fillShop,
  openOrders,
  passGate,
  PIN,
  setDiskFull,
  shown,
  storedData,
  storedShop,
} from "./shop";

async function addLine(page: Page, kind: string, quantity: string, price: string) {
  await page.getByTestId(`line-add-${kind}`).click();
  await page.getByTestId("line-quantity").last().fill(quantity);
  await page.getByTestId("line-price").last().fill(price);
}

async function startOrder(page: Page, customer: string) {
  await launch(page);
  await openOrders(page);
  await page.getByTestId("order-new").click();
  await page.getByTestId("order-customer").fill(customer);
}

async function save(page: Page) {
  await page.getByTestId("order-save").click();
  await expect(page.getByTestId("order-save")).toHaveText("Saved");
}

/** Needs `page.clock.install()` before the launch. */
async function stayAway(page: Page, time: string) {
  const become = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);
  await become("hidden");
  await expect(shown(page, "privacy-cover")).toBeVisible();
  await page.clock.fastForward(time);
  await become("visible");
}

test("acceptance 8: a PIN is set, and is asked for again after the timeout", async ({ page }) => {
  await page.clock.install();
  await launch(page);
  await page.getByTestId("tab-orders").click();
  await enterPin(page, "1234");
  await enterPin(page, "1243");
  await expect(page.getByTestId("pin-note")).toContainText("didn't match");
  await enterPin(page, "1234");
  await enterPin(page, "1234");
  await expect(page.getByText("No orders yet")).toBeVisible();

  await stayAway(page, "04:00");
  await expect(page.getByText("No orders yet")).toBeVisible();
  await stayAway(page, "05:00");
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  await expect(page.getByText("No orders yet")).toHaveCount(0);

  await passGate(page);
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-backup").waitFor();
  await page.clock.fastForward("05:00");
  await page.getByTestId("tab-orders").click();
  await expect(page.getByText("Enter your PIN")).toBeVisible();
});

test("acceptance 9: five wrong PINs lock the input for 30 s, and a reload does not end it", async ({
  page,
}) => {
  await page.clock.install();
  await launch(page);
  await openOrders(page);
  await page.getByTestId("lock-now").click();
  const input = page.getByTestId("pin-input");
  for (let attempt = 0; attempt < 4; attempt++) await enterPin(page, "9999");
  await expect(page.getByTestId("pin-note")).toContainText("1 try left");
  await enterPin(page, "9999");
  await expect(page.getByTestId("pin-note")).toContainText(/Try again in 0:(30|2\d)/);
  await expect(input).not.toBeEditable();
  await page.clock.fastForward("00:30");
  await enterPin(page, "9999");
  await expect(page.getByTestId("pin-note")).toContainText(/Try again in (1:00|0:5\d)/);

  await page.reload();
  await page.getByTestId("tab-orders").click();
  await expect(input).not.toBeEditable();
  await page.clock.fastForward("01:00");
  await enterPin(page, PIN);
  await expect(page.getByText("No orders yet")).toBeVisible();
});

test("acceptance 10: lines, a discount and tax total 134.20, and no total is a cent off", async ({
  page,
}) => {
  await startOrder(page, "Cedar Creek Ranch");
  const total = page.getByTestId("order-total");
  await addLine(page, "hat", "12", "8,50");
  await expect(total).toHaveText("$102.00");
  for (const [quantity, price, tax, expected] of [
    ["6", "5.00", "7.25", "$32.18"],
    ["12", "8.25", "6.5", "$105.44"],
    ["12", "22.50", "8.25", "$292.28"],
    ["12", "8.50", "10", "$112.20"],
  ] as const) {
    await page.getByTestId("line-quantity").fill(quantity);
    await page.getByTestId("line-price").fill(price);
    await page.getByTestId("order-tax").fill(tax);
    await expect(total).toHaveText(expected);
  }
  await addLine(page, "logo", "1", "25");
  await page.getByTestId("order-discount").fill("128");
  await page.getByTestId("order-save").click();
  await expect(page.getByText("The discount can't be more than the subtotal")).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);

  await page.getByTestId("order-discount").fill("5");
  await expect(total).toHaveText("$134.20");
  await save(page);
  await shown(page, "back").click();
  await expect(page.getByTestId("order-row")).toContainText("$134.20");
});

test("acceptance 11: a completed order offers only ready", async ({ page }) => {
  await startOrder(page, "Cedar Creek Ranch");
  for (const [status, label] of Object.entries({
    approved: "Approved",
    in_production: "In production",
    ready: "Ready",
    completed: "Completed",
  })) {
    await page.getByTestId("order-status").click();
    await page.getByTestId(`status-${status}`).click();
    await expect(page.getByTestId("order-status")).toHaveText(label);
  }
  await page.getByTestId("order-status").click();
  await expect(page.getByTestId(/^status-/)).toHaveText([/^Ready/]);
  await page.getByTestId("status-ready").click();
  await expect(page.getByTestId("order-status")).toHaveText("Ready");
});

for (const [timezoneId, time] of [
  ["Asia/Kolkata", "2027-02-21T00:30:00+05:30"],
  ["America/Los_Angeles", "2027-02-21T20:00:00-08:00"],
] as const) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`a due date keeps its day in ${timezoneId}`, async ({ page }) => {
      await page.clock.install({ time });
      await startOrder(page, "Cedar Creek Ranch");
      await page.getByTestId("order-due").fill("2027-02-21");
      await save(page);
      await expect(page.getByTestId("order-history")).toHaveText("Taken Feb 21, 2027");
      await shown(page, "back").click();
      await expect(page.getByTestId("order-row")).toContainText("Due today");
      await page.clock.fastForward("24:00:00");
      await page.getByTestId("lock-now").click();
      await passGate(page);
      await expect(page.getByTestId("order-row")).toContainText(/Overdue.*Feb 21, 2027/);
    });
  });
}

test("typing outlasts a lock, Back, a reload and a full disk", async ({ page }) => {
  await page.clock.install();
  await startOrder(page, "Nguyễn & Sons");
  await addLine(page, "hat", "24", "19.5x");
  const expectTyping = async () => {
    await expect(page.getByTestId("order-customer")).toHaveValue("Nguyễn & Sons");
    await expect(page.getByTestId("line-price")).toHaveValue("19.5x");
  };

  await stayAway(page, "05:00");
  await expect(page.getByTestId("order-customer")).toHaveCount(0);
  await passGate(page);
  await expectTyping();

  await shown(page, "back").click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.reload();
  await openOrders(page);
  await page.getByTestId("order-draft").click();
  await expectTyping();

  await page.getByTestId("line-price").fill("19.5");
  await setDiskFull(page, true);
  await page.getByTestId("order-save").click();
  await expect(page.getByTestId("toast")).toContainText("Storage is full");
  await setDiskFull(page, false);
  await save(page);
  await shown(page, "back").click();
  await expect(page.getByTestId("order-row")).toContainText(/#1001.*\$468\.00|\$468\.00.*#1001/);
  await expect(page.getByTestId("order-draft")).toHaveCount(0);
});

test("two tabs keep each other's orders and edits, and never share a number", async ({ page, context }) => {
  await startOrder(page, "First tab");
  const other = await context.newPage();
  await other.goto("/");
  await openOrders(other);
  await other.getByTestId("order-new").click();
  await other.getByTestId("order-customer").fill("Second tab");
  await Promise.all([save(page), save(other)]);

  await page.getByTestId("order-notes").fill("Typed in the first tab");
  await shown(other, "back").click();
  await other.getByTestId("order-row").filter({ hasText: "First tab" }).click();
  await other.getByTestId("order-phone").fill("555-0142");
  await save(other);
  await expect(page.getByTestId("order-phone")).toHaveValue("555-0142");
  await page.getByTestId("order-notes").fill("Typed in the first tab, and more");
  await save(page);

  const orders = Object.values((await storedShop(page)).orders);
  expect(new Set(orders.map((order) => order.number))).toEqual(new Set([1001, 1002]));
  expect(orders.find((order) => order.customerName === "First tab")).toMatchObject({
    phone: "555-0142",
    notes: "Typed in the first tab, and more",
  });
});

test("a long list mounts only the rows in view, also while an order covers it", async ({ page }) => {
  await launch(page);
  await fillShop(page, { mockups: 0, orders: 300 });
  await page.getByTestId("tab-orders").click();
  await page.getByTestId("order-row").first().click();
  await page.getByTestId("order-notes").fill("Rush");
  await save(page);
  await expect(page.getByTestId("order-row").first()).toBeHidden();
  expect(await page.getByTestId("order-row").count()).toBeLessThan(50);
});

test("a linked mockup is deleted after a warning, and a forgotten PIN takes only the orders", async ({
  page,
}) => {
  await launch(page);
  await fillShop(page, { mockups: 2, orders: 4 });
  await page.getByTestId("tab-saved").click();
  await page.getByRole("button", { name: /^More.*Crew hat 1/ }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText(/2 orders/)).toBeVisible();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("saved-row")).toHaveCount(1);
  expect((await storedShop(page)).orders["order-1"].lines[0]).toMatchObject({
    mockupId: null,
    description: "Leather patch trucker",
  });

  await page.getByTestId("tab-orders").click();
  await expect(page.getByTestId("order-row")).toHaveCount(4);
  expect(await seriousViolations(page)).toEqual([]);
  await page.getByTestId("lock-now").click();
  await page.getByTestId("pin-forgot").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("toast")).toContainText("Nothing was erased");
  await page.getByTestId("pin-forgot").click();
  await page.getByTestId("dialog-input").fill("erase");
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByText("Set a PIN")).toBeVisible();
  expect(Object.keys(await storedShop(page)).sort()).toEqual(["mockups", "settings", "versions"]);
});

test("a new line shares its mockup's approval at once, and a cancelled order owes nothing", async ({
  page,
}) => {
  await launch(page);
  await fillShop(page, { mockups: 1, orders: 1 });
  await page.getByTestId("tab-orders").click();
  await page.getByTestId("order-row").click();
  await page.getByTestId("line-add-hat").click();
  await page.getByTestId("line-mockup").last().click();
  await page.getByTestId("picker-mockup").click();
  await expect(page.getByTestId("line-mockup").last()).toHaveText("Crew hat 0");
  await expect(page.getByTestId("order-design")).toHaveText([/Version 2, approved/]);
  await expect(page.getByTestId("design-changed")).toHaveCount(0);

  await expect(page.getByTestId("order-balance")).toHaveText("$218.26");
  await page.getByTestId("order-status").click();
  await page.getByTestId("status-cancelled").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("order-balance")).toHaveCount(0);
  await expect(page.getByTestId("payment")).toContainText("$100.00");
});

test("a year typed as two digits is refused", async ({ page }) => {
  await startOrder(page, "Cedar Creek Ranch");
  await page.getByTestId("order-due").pressSequentially("022131");
  await page.getByTestId("order-save").click();
  await expect(page.getByText("Enter the year in full")).toBeVisible();
});

test("a damaged order gives its reason, and can be deleted", async ({ page }) => {
  await launch(page);
  await fillShop(page, { mockups: 0, orders: 2 });
  const { live } = JSON.parse((await storedData(page)).collections.root.root);
  await spoil(page, `${live}/orders`, "order-1");
  await page.getByTestId("tab-orders").click();
  await page.getByTestId("order-row").first().click();
  await expect(page.getByText("This order is not valid")).toBeVisible();
  await page.getByTestId("order-delete").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(shown(page, "order-row")).toHaveText([/#1001/]);
});
