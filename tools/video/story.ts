import sharp from "sharp";

import { centerOf, type Point, type Recorder } from "./recorder";

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600" viewBox="0 0 240 120">
  <path fill="#1d3a2f" fill-rule="evenodd" d="M4 116 58 48l20 22 42-66 44 68 20-20 52 64Z
    M120 22 100 54l13-7 8 13 8-12 12 7Z M58 62 46 77l9-3 5 7 8-7Z M184 66l-10 11 8 4 5-5 9 4Z"/>
  <circle cx="180" cy="22" r="14" fill="#d9662b"/>
</svg>`;
const PIN = "2468";

async function chooseHat(app: Recorder): Promise<void> {
  app.say("Quick Start", "From a blank hat to an order, in about a minute.");
  await app.settle();
  app.hold(2.6);

  app.say("1 · Pick the hat", "Search by number, brand or color, and tap the hat.");
  await app.type(app.control("hat-search"), "112", 1);
  await app.tap(app.control("hat-card"), 1);

  app.say("1 · Pick the hat", "Try its colorways while your customer watches.");
  await app.tap(app.control("panel-hat"));
  for (const name of ["Dark Green/White", "Heather Grey/Dark Green"])
    await app.tap(app.page.getByRole("button", { name, exact: true }), 0.8);
}

async function designPatch(app: Recorder): Promise<void> {
  app.say("2 · Design the patch", "Choose a shape, or draw your own.");
  await app.tap(app.control("panel-shape"));
  await app.tap(app.control("tool-presets"));
  await app.tap(app.control("shape-oval"));
  await app.tap(app.control("shape-hexagon"), 0.8);

  app.say("2 · Design the patch", "Add the customer’s logo from a transparent PNG.");
  await app.tap(app.control("panel-logo"), 0.8);
  await app.tap(app.control("logo-upload"), 1.6, async () => {
    const chooser = await app.page.waitForEvent("filechooser");
    await chooser.setFiles({
      name: "ridgeline.png",
      mimeType: "image/png",
      buffer: await sharp(Buffer.from(LOGO)).png().toBuffer(),
    });
    await app.control("logo-preview").waitFor();
  });

  app.say("2 · Design the patch", "Type the wording. It fits itself to the patch.");
  await app.tap(app.control("panel-text"));
  await app.type(app.control("text-content"), "RIDGELINE", 1.4);

  app.say("2 · Design the patch", "See it in thread, PVC or engraved leather.");
  await app.tap(app.control("panel-patch"));
  for (const material of ["embroidered", "pvc", "leather"])
    await app.tap(app.control(`material-${material}`), 1.1);
}

async function placePatch(app: Recorder): Promise<void> {
  const [x, y] = await centerOf(app.control("editor-canvas"));
  const finger = (right: number, down: number): Point => [x + right, y - 20 + down];

  app.say("3 · Place it", "Drag to move the patch.");
  await app.slide([[finger(0, 0)], [finger(52, 8)], [finger(0, 0)]], 0.8);
  app.hold(0.5);

  app.say("3 · Place it", "Pinch to size it, and twist to turn it. The true size shows at the top.");
  const pinch = (reach: number, tilt: number): Point[] => [finger(-reach, tilt), finger(reach, -tilt)];
  await app.slide([pinch(70, 0), pinch(48, 14), pinch(74, 0)], 0.9);
  app.hold(1.4);

  app.say("3 · Place it", "Turn the hat to check it from another angle.");
  await app.tap(app.control("angle-angled"), 2);
}

async function sendPicture(app: Recorder): Promise<void> {
  app.say("4 · Show the customer", "Save keeps the mockup, ready for the next change.");
  await app.tap(app.control("save"), 2);
  await app.outwaitToast();

  app.say(
    "4 · Show the customer",
    "Export sends a picture by text or email, and has the files to make the patch.",
  );
  await app.tap(app.control("export"), 3.4);
  await app.tap(app.control("sheet-close"), 0.3);
}

async function takeOrder(app: Recorder): Promise<void> {
  app.say("5 · Take the order", "When they say yes, turn the mockup into an order.");
  await app.tap(app.control("editor-menu"), 1.2);
  await app.tap(app.control("menu-order"), 1, () => app.control("order-customer").waitFor());

  app.say("5 · Take the order", "Add the name, quantity and price. Orders stay behind your PIN.");
  await app.type(app.control("order-customer"), "Ridgeline Co", 0.4);
  await app.type(app.control("line-quantity"), "24", 0.3);
  await app.type(app.control("line-price"), "18.50", 1);
  await app.tap(app.control("order-save"), 1.2);
  await app.outwaitToast();

  app.say("That’s the job", "It all stays on this device, so keep a backup. Tap the ? on a screen for help.");
  app.hold(4);
}

/** What is done before the camera rolls: the tour is skipped, and a PIN is set. */
export async function prepare(app: Recorder): Promise<void> {
  await app.control("tour-skip").tap();
  await app.control("tab-orders").tap();
  for (const _ of ["choose", "confirm"]) {
    await app.settle();
    await app.control("pin-input").fill(PIN);
    await app.control("pin-submit").tap();
  }
  await app.control("order-new").waitFor();
  await app.control("tab-design").tap();
  await app.settle();
  app.shots.length = 0;
}

export async function doTheJob(app: Recorder): Promise<void> {
  for (const scene of [chooseHat, designPatch, placePatch, sendPicture, takeOrder]) {
    console.log(`Recording ${scene.name}`);
    await scene(app);
  }
}
