import { STEPS } from "../src/screens/tour/steps";
import { palettes } from "../src/ui/tokens";
import { expect, launch, seriousViolations, test } from "./app";
import { shown } from "./shop";

const rgb = (hex: string) => `rgb(${[...Buffer.from(hex.slice(1), "hex")].join(", ")})`;

test("the tour points at real controls on a small phone, asks about crash reports, and replays", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto("/");
  const reports = page.getByRole("switch", { name: "Send crash reports" });
  const pointedAt = [
    "tab-design",
    "hat-search",
    "hat-card",
    "Take a hat photo",
    "tab-saved",
    "tab-orders",
    "settings-backup",
    "quick-start",
  ];
  for (const [index, handle] of pointedAt.entries()) {
    await expect(page.getByTestId("tour-title")).toHaveText(STEPS[index].title);
    await expect(async () => {
      const ring = await page.getByTestId("tour-ring").boundingBox();
      const control = await shown(page, handle)
        .or(page.getByLabel(handle, { exact: true }))
        .first()
        .boundingBox();
      for (const [start, size] of [
        ["x", "width"],
        ["y", "height"],
      ]) {
        expect(Math.abs(control[start] + control[size] / 2 - ring[start] - ring[size] / 2)).toBeLessThan(
          ring[size] / 2,
        );
      }
    }).toPass();
    await expect(page.getByTestId("tour-skip")).toBeInViewport({ ratio: 1 });
    // The control that is pointed at moves the tour on, as Next does.
    await page.getByTestId(index % 2 === 0 ? "tour-next" : "tour-ring").click();
  }
  const question = page.getByRole("dialog").locator(reports);
  await expect(question).not.toBeChecked();
  expect(await seriousViolations(page)).toEqual([]);
  await question.click();
  await page.getByTestId("tour-next").click();
  await expect(page.getByTestId("hat-search")).toBeVisible();

  await page.getByTestId("tab-settings").click();
  await expect(reports).toBeChecked();
  await page.getByTestId("settings-tour").click();
  await expect(page.getByTestId("tour-title")).toHaveText(STEPS[0].title);
});

test("Appearance changes open screens, sheets and the browser's bars at once, and is kept", async ({
  page,
}) => {
  async function expectScheme(scheme: "light" | "dark") {
    const { text, background, surface } = palettes[scheme];
    // The Catalog is behind Settings, and changes without being opened again.
    await expect(page.getByTestId("hat-search")).toHaveCSS("color", rgb(text));
    await expect(page.getByRole("tablist")).toHaveCSS("background-color", rgb(surface));
    await expect(page.locator("body")).toHaveCSS("background-color", rgb(background));
    await expect(page.locator('meta[name="theme-color"]').first()).toHaveAttribute("content", background);
  }
  await launch(page);
  await page.getByTestId("tab-settings").click();
  await page.getByRole("button", { name: "Dark" }).click();
  await expectScheme("dark");
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  expect(await seriousViolations(page)).toEqual([]);
  await page.reload();
  await expectScheme("dark");

  await page.getByTestId("tab-settings").click();
  await page.getByRole("button", { name: "Light" }).click();
  await page.emulateMedia({ colorScheme: "dark" });
  await expectScheme("light");
  await page.getByRole("button", { name: "System" }).click();
  await expectScheme("dark");
  await page.getByTestId("help-settings").click();
  await page.emulateMedia({ colorScheme: "light" });
  await expect(page.getByRole("dialog").getByRole("heading").first()).toHaveCSS(
    "color",
    rgb(palettes.light.text),
  );
});

test("Help finds an article from a question, and offers a way on when nothing matches", async ({ page }) => {
  await launch(page);
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-help").click();
  await page.getByTestId("help-search").fill("how do I turn on dark mode?");
  await page.getByTestId("help-row").first().click();
  await expect(page.getByTestId("help-article")).toContainText("System follows your device");
  expect(await seriousViolations(page)).toEqual([]);
  await page.keyboard.press("Escape");

  await page.getByTestId("help-search").fill("xylophone");
  await page.getByRole("button", { name: "Send feedback" }).click();
  await page.getByTestId("feedback-send").click();
  await expect(page.getByText("Write a message first")).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
});
