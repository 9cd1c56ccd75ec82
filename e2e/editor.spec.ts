import sharp from "sharp";

import { chooseFile, expect, launch, openHat, seriousViolations, stageSettled, test, touch } from "./app";
import { storedShop } from "./shop";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const slider = (page, name) => page.getByRole("slider", { name, exact: true });
const lines = (page) =>
  page.getByRole("textbox", { name: /^Line / }).evaluateAll((fields) => fields.map((field) => field.value));

async function tap(page, ...testIds) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

/** Saves, and gives the mockup as it is stored. */
async function saved(page) {
  await tap(page, "save");
  await expect(page.getByTestId("save")).toContainText("Saved");
  return Object.values((await storedShop(page)).mockups)[0];
}

async function centerOf(locator) {
  const box = await locator.boundingBox();
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** The pixels of an element that pass a test, as places in the page. */
async function placesOf(locator, isWanted) {
  const box = await locator.boundingBox();
  const { data, info } = await sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const places = [];
  for (let at = 0; at < info.width * info.height; at++) {
    if (isWanted(...data.subarray(at * 3, at * 3 + 3)))
      places.push([box.x + (at % info.width), box.y + Math.floor(at / info.width)]);
  }
  return places;
}

const png = (body) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">${body}</svg>`))
    .png()
    .toBuffer();

test.beforeEach(async ({ page }) => {
  await launch(page);
  await openHat(page);
});

test("a custom outline takes 3 to 40 points, and one that crosses itself is refused, saying why", async ({
  page,
}) => {
  await tap(page, "tool-custom", "outline-draw");
  const [guidance, apply, point] = ["outline-guidance", "outline-apply", "outline-point"].map((id) =>
    page.getByTestId(id),
  );
  const board = await page.getByTestId("outline-board").boundingBox();
  // The board is 4 in across, with the patch's center in its middle.
  const at = (xIn, yIn) => [
    board.x + ((xIn + 2) / 4) * board.width,
    board.y + ((yIn + 2) / 4) * board.height,
  ];
  const put = (xIn, yIn) => page.touchscreen.tap(...at(xIn, yIn));

  await put(-1.5, -1);
  await put(1.5, -1);
  await expect(point).toHaveText("Point 2 of 2");
  await expect(guidance).toContainText("at least 3 points");
  await expect(apply).toBeDisabled();
  await put(-1.5, 1);
  await expect(apply).toBeEnabled();
  await put(1.5, 1);
  await expect(guidance).toContainText("crosses itself");
  await expect(apply).toBeDisabled();

  await touch(page, [at(-1.5, 1)], [at(1.75, 0)]);
  await expect(guidance).toContainText("3.25 × 2 in");
  await put(0, -1);
  await expect(point).toHaveText("Point 2 of 5");
  await button(page, "Remove this point").click();
  await expect(point).toHaveText("Point 2 of 4");
  await slider(page, "Rounding").fill("0.2");
  await apply.click();
  const { patch } = await saved(page);
  expect(patch).toMatchObject({ shapeType: "custom", cornerRadiusIn: 0.2 });
  // Rounding has taken the tip off its sharp corner.
  expect(patch.widthIn).toBeGreaterThan(2.5);
  expect(patch.widthIn).toBeLessThan(3.25);
  expect(patch.outline).toHaveLength(4);

  await tap(page, "outline-draw");
  await button(page, "Add a point after this one").focus();
  for (let count = 4; count <= 40; count++) await page.keyboard.press("Enter");
  await expect(point).toContainText("of 40");
  await expect(guidance).toContainText("at most 40 points");
});

test("a white logo with wide margins shows in the panel and fills the patch, which is then cut around it", async ({
  page,
}) => {
  await tap(page, "panel-logo");
  const corner = await png('<path d="M400 20h60v140h120v60H400z" fill="#fff"/>');
  await chooseFile(page.getByTestId("logo-upload"), "corner.png", corner);
  const preview = page.getByTestId("logo-preview");
  await expect.poll(async () => (await placesOf(preview, (red) => red > 250)).length).toBeGreaterThan(2000);
  expect((await placesOf(preview, (red) => red < 80)).length).toBeGreaterThan(2000);

  const fitted = (await saved(page)).patch;
  expect(fitted.texts).toEqual([]);
  expect(fitted.logo).toMatchObject({ x: 0.5, y: 0.5, mode: "oneColor", invert: true });
  const logoWidthIn = fitted.logo.scale * fitted.widthIn;
  expect(logoWidthIn).toBeGreaterThan(1.2);

  await tap(page, "panel-shape", "tool-custom", "outline-cut");
  await expect(page.getByTestId("live-size")).not.toHaveText("3 × 2 in");
  const cut = (await saved(page)).patch;
  expect(cut.logo.scale * cut.widthIn).toBeCloseTo(logoWidthIn);
  expect(cut.widthIn - logoWidthIn).toBeCloseTo(2 * 0.24, 1);
  // The logo is an L, so the patch has nothing at its top right.
  expect(cut.outline.filter(([x, y]) => x > 0.7 && y < 0.35)).toEqual([]);
});

test("lines are typed, styled, added and removed, and undo and redo go through all of it", async ({
  page,
}) => {
  await tap(page, "panel-text", "text-content");
  await page.keyboard.type("Dad 🧢");
  await expect(page.getByTestId("editor-dock").getByRole("alert")).toContainText("has no “🧢”");
  await page.keyboard.press("Backspace");
  await page.keyboard.type("Peña");
  await tap(page, "text-remove-samples", "text-add");
  await page.keyboard.type("x".repeat(41));
  expect(await lines(page)).toEqual(["Dad Peña", "x".repeat(40)]);
  await page.getByTestId("text-content").fill("Est. 2020");

  await tap(
    page,
    "tool-font",
    "font-rye",
    "tool-arch",
    "arch-bottom",
    "tool-outline",
    "text-outline",
    "tool-size",
  );
  await slider(page, "Spacing").fill("30");
  await tap(page, "tool-color");
  await button(page, "Red").click();
  const { patch } = await saved(page);
  expect(patch.texts).toMatchObject([
    { content: "Dad Peña", font: "alfa-slab-one", arch: 0, outline: null },
    { content: "Est. 2020", font: "rye", color: "#c8202f", letterSpacing: 0.3, outline: { width: 0.07 } },
  ]);
  expect(patch.texts[1].arch).toBeLessThan(0);

  // Two runs of typing, two changes to the list of lines, and five of style.
  for (let step = 0; step < 9; step++) await page.keyboard.press("Control+z");
  await expect(page.getByTestId("undo")).toBeDisabled();
  await tap(page, "tool-wording");
  expect(await lines(page)).toEqual(["HIGH COUNTRY", "TIMBER", "— SUPPLY CO. —"]);
  for (let step = 0; step < 9; step++) await tap(page, "redo");
  await expect(page.getByTestId("save")).toContainText("Saved");
});

test("a layer is tapped, dragged, twisted and sized by its knob, and snaps to center and level", async ({
  page,
}) => {
  const stage = page.getByTestId("editor-canvas");
  const undoAll = async (steps) => {
    for (let step = 0; step < steps; step++) await tap(page, "undo");
    await expect(page.getByTestId("undo")).toBeDisabled();
  };
  await tap(page, "panel-text", "tool-position");
  await stageSettled(page);
  const [x, y] = await centerOf(stage);
  const [across, rotation] = [button(page, "Center across"), slider(page, "Rotation")];

  await page.touchscreen.tap(x, y - 62);
  await expect(page.getByTestId("selected-layer")).toHaveText("Line 1");
  await touch(page, [[x, y + 5]], [[x + 40, y + 5]]);
  await expect(page.getByTestId("selected-layer")).toHaveText("Line 2");
  await expect(across).toHaveAttribute("aria-pressed", "false");
  await stageSettled(page);
  await touch(page, [[x + 40, y + 5]], [[x + 2, y + 5]]);
  await expect(across).toHaveAttribute("aria-pressed", "true");

  async function twist(rise) {
    await stageSettled(page);
    const from = [
      [x - 60, y + 5],
      [x + 60, y + 5],
    ];
    await touch(page, from, [
      [x - 60, y + 5 - rise],
      [x + 60, y + 5 + rise],
    ]);
  }
  await twist(16);
  await expect(rotation).toHaveValue("15");
  await twist(-14);
  await expect(rotation).toHaveValue("0");
  await undoAll(4);

  await stageSettled(page);
  const knob = await placesOf(stage, (red, green, blue) => red === 0xb2 && green === 0x3a && blue === 0x06);
  const [knobX, knobY] = knob[Math.floor(knob.length / 2)];
  await touch(page, [[knobX, knobY]], [[(knobX + x) / 2, (knobY + y + 5) / 2]]);
  await expect(page.getByTestId("undo")).toBeEnabled();
  const [main] = (await saved(page)).patch.texts;
  expect(main).toMatchObject({ content: "TIMBER", x: 0.5, rotation: 0 });
  expect(main.size).toBeCloseTo(0.19, 1);
});

test("each angle keeps its own placement, which can be reset or left off, and a size is saved as it is typed", async ({
  page,
}) => {
  const size = page.getByTestId("live-size");
  await tap(page, "panel-hat", "tool-placement");
  await slider(page, "Size").fill("50");
  await tap(page, "angle-angled");
  await expect(size).toHaveText("1.5 × 1 in");
  await slider(page, "Size").fill("80");
  await tap(page, "angle-side");
  await button(page, "Nudge left").click();
  await tap(page, "angle-back");
  await page.getByRole("switch", { name: "Leave off the back view" }).click();
  await expect(page.getByTestId("put-back")).toBeVisible();
  expect(await saved(page)).toMatchObject({
    placements: { front: { scale: 0.5 }, angled: { scale: 0.8 }, side: { x: -1 / 16 } },
    leftOff: ["back"],
  });

  await tap(page, "put-back", "angle-angled", "placement-reset");
  await expect(size).toHaveText("1.5 × 1 in");
  await tap(page, "angle-front", "panel-shape", "tool-size", "patch-width");
  await page.keyboard.type("35");
  await page.keyboard.press("Tab");
  await expect(page.getByTestId("editor-dock").getByRole("alert")).toHaveText("Width can be 0.5 to 6 in.");
  await expect(size).toHaveText("1.5 × 1 in");
  await page.keyboard.press("Enter");
  await tap(page, "patch-width");
  await page.keyboard.type("2 1/4");
  await expect(size).toHaveText("2.25 × 1.5 in");
  const mockup = await saved(page);
  expect(mockup).toMatchObject({ patch: { widthIn: 2.25, heightIn: 1.5 }, leftOff: [] });
  expect(Object.keys(mockup.placements)).toEqual(["front", "side"]);
});

test("the hat keeps half of a small phone, also above its keyboard, and axe finds nothing serious", async ({
  page,
}) => {
  const audit = async () => expect(await seriousViolations(page)).toEqual([]);

  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, "panel-text");
  expect((await page.getByTestId("editor-canvas").boundingBox()).height).toBeGreaterThanOrEqual(320);
  await audit();

  // A phone's browser shows that its keyboard is up by a visual viewport that is lower than the page.
  await page.getByTestId("text-content").focus();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, "height", { value: 640 - 260, configurable: true });
    visualViewport.dispatchEvent(new Event("resize"));
  });
  await expect(page.getByTestId("panel-text")).toBeHidden();
  await expect(page.getByTestId("text-content")).toBeFocused();
  await expect(page.getByTestId("text-content")).toBeInViewport({ ratio: 1 });
  const dock = await page.getByTestId("editor-dock").boundingBox();
  expect(dock.y + dock.height).toBe(640 - 260);
  expect((await page.getByTestId("editor-canvas").boundingBox()).height).toBeGreaterThan((640 - 260) / 2);
  await page.evaluate(() => delete visualViewport.height);

  // Beside the stage a panel shows all of its tools at once.
  await page.setViewportSize({ width: 900, height: 500 });
  await page.emulateMedia({ colorScheme: "dark" });
  await tap(page, "panel-logo");
  await chooseFile(
    page.getByTestId("logo-upload"),
    "dot.png",
    await png('<circle cx="300" cy="300" r="200"/>'),
  );
  await page.getByTestId("logo-preview").waitFor();
  for (const panel of ["logo", "text", "patch", "hat", "shape"]) {
    await tap(page, `panel-${panel}`);
    await audit();
  }
  await tap(page, "outline-draw", "outline-trace");
  await audit();
});

test("the stage sharpens after a zoom when motion is reduced", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.reload();
  await openHat(page);
  await page.getByTestId("panel-text").click();
  await page.getByTestId("text-content").fill("RIDGE");
  await expect(page.getByTestId("editor-canvas")).toHaveAttribute("aria-busy", "false");
});
