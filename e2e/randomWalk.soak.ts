import { writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { seededRandom } from "@/render/patch/random";
import { admit, FORMAT_VERSION, imagesOf } from "@/store/format";
import type { TableName } from "@/store/tables";

import { writeShopBackup } from "../tools/shop/writeShopBackup";
import { download, expect, launch, ringLogo, test, touch } from "./app";
import { type Control, look, reach, type View } from "./controls";
import { fillShop, openBackup, PIN, setDiskFull, storedData } from "./shop";

const SEED = Number(process.env.SEED ?? 1);
const ACTIONS = Number(process.env.ACTIONS ?? 2000);

const WORDS = [
  "Peña Roofing",
  "RIDGE",
  "112",
  "",
  " ",
  "Dad 🧢",
  "שלום",
  "<b>&amp;</b>",
  "=1+1",
  "#1a2b3c",
  "W".repeat(300),
];
const NUMBERS = ["1", "2", "3.5", "12", "24", "8,50", "48", "0", "", "-1", "99999999999", "x"];
const TYPED: Record<string, string[]> = {
  decimal: NUMBERS,
  numeric: NUMBERS,
  tel: ["555-0100", ""],
  email: ["jo@example.com", "", "", "jo@"],
};
const WINDOWS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1000, height: 700 },
];
/** These hand over to another app. */
const LEAVES_THE_APP = /^(Call|Write to) the customer|^Open settings/;
const KEPT_TABLES = ["mockups", "patches", "orders"];

const random = seededRandom(SEED);
const oneOf = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];

/** Holds the store to account: a record goes only when the user has agreed to that, and all that is stored is whole. */
function auditor(page: Page) {
  let known = new Set<string>();
  let knownShelf = "";
  const agreed = { deletions: 0, wipe: false };
  return {
    agreed,
    async check() {
      const { collections, images } = await storedData(page);
      const missing = [...known].filter((key) => {
        const [table, id] = JSON.parse(key);
        // After an import, the shop that was in use is the safety copy on the same shelf.
        return !collections[`${knownShelf}/${table}`]?.[id] && !(agreed.wipe && table === "orders");
      });
      expect(missing.slice(agreed.deletions), "records that went unasked").toEqual([]);
      agreed.deletions -= missing.length;

      const { root, filling: _, ...tables } = collections;
      for (const [collection, rows] of Object.entries(tables)) {
        for (const document of Object.values(rows)) {
          admit(collection.split("/")[1] as TableName, FORMAT_VERSION, JSON.parse(document));
          const isImporting = collections.filling?.[collection[0]];
          const lost = isImporting ? [] : imagesOf({ document }).filter((name) => !images.includes(name));
          if (lost.length > 0) throw new Error(`A record in ${collection} has lost ${lost.join()}`);
        }
      }
      knownShelf = JSON.parse(root.root).live;
      const idsIn = (table: string) => Object.keys(collections[`${knownShelf}/${table}`] ?? {});
      known = new Set(KEPT_TABLES.flatMap((table) => idsIn(table).map((id) => JSON.stringify([table, id]))));
      if (idsIn("orders").length === 0) agreed.wipe = false;
      return known.size;
    },
  };
}

/** Most of the time it lets work finish, and now and then it acts in the middle of it, as people do. */
async function nextView(page: Page): Promise<View> {
  const patienceMs = random() < 0.1 ? 0 : 8000;
  for (const start = Date.now(); ; await page.waitForTimeout(100)) {
    const view = await look(page);
    const waitedMs = Date.now() - start;
    if (view.controls.length > 0 && (!view.isLoading || waitedMs >= patienceMs)) return view;
    expect(waitedMs, "time with nothing to press").toBeLessThan(120_000);
  }
}

/** Toward the screens where work is made and saved, and away from those that are only read. */
const LEANINGS: [RegExp, number][] = [
  [
    /(hat-card|saved-row|order-row|order-new|tab-design|tab-saved|tab-orders|settings-backup|backup-import|backup-replace)$/,
    6,
  ],
  [/(save|confirm|close|delete|more|surface)$|panel-/, 3],
  [/help|quick-start|tour$/i, 0.2],
];
const tries = new Map<string, number>();

/** Controls of one kind count as one, and the less a kind has been tried the likelier it is, so the walk spreads. */
function chooseControl({ title, controls }: View): Control {
  const kindOf = ({ testId, name, kind }: Control) =>
    `${title}: ${testId.replace(/^(material|shape|font|layout|filter)-.*/, "$1") || name || kind}`.replace(
      /#?\d[\w.,]*/g,
      "N",
    );
  const kinds = [...new Set(controls.map(kindOf))];
  const eagerness = (kind: string) =>
    (LEANINGS.find(([pattern]) => pattern.test(kind))?.[1] ?? 1) / (1 + (tries.get(kind) ?? 0));
  let left = random() * kinds.reduce((sum, kind) => sum + eagerness(kind), 0);
  const chosen = kinds.find((kind) => (left -= eagerness(kind)) <= 0) ?? kinds[0];
  tries.set(chosen, (tries.get(chosen) ?? 0) + 1);
  return oneOf(controls.filter((control) => kindOf(control) === chosen));
}

async function typeInto(page: Page, control: Control, text: string) {
  await page.evaluate(
    ({ index }) => document.querySelector<HTMLElement>(`[data-control="${index}"]`)?.focus(),
    control,
  );
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.press("Backspace");
  await page.keyboard.insertText(text);
}

/** Works a control as its kind is worked, and says what it did. */
async function work(page: Page, control: Control, title: string): Promise<string> {
  const frame = await reach(page, control);
  if (!frame) return "had gone";
  const spot = (): [number, number] => [frame.x + frame.width * random(), frame.y + frame.height * random()];
  switch (control.kind) {
    case "press":
      await page.mouse.click(frame.x + frame.width / 2, frame.y + frame.height / 2);
      return "pressed";
    case "range":
      await page.mouse.click(...spot());
      return "slid";
    case "surface": {
      const fingers = random() < 0.3 ? [0, 1] : [0];
      await touch(page, fingers.map(spot), fingers.map(spot), 3);
      expect(await page.evaluate(() => visualViewport.scale), "the page's own zoom").toBe(1);
      return `dragged with ${fingers.length}`;
    }
    case "date":
    case "text": {
      const choices = title.startsWith("Erase") ? ["ERASE"] : (TYPED[control.inputMode] ?? WORDS);
      if (control.kind === "date") {
        await typeInto(page, control, "");
        await page.keyboard.type(oneOf(["02212027", "12", "01012020"]));
        return "typed a date";
      }
      const text = oneOf(choices);
      await typeInto(page, control, text);
      return `typed ${JSON.stringify(text.slice(0, 20))}`;
    }
  }
}

async function filesToOffer(backupPath: string) {
  const logo = await ringLogo();
  const picture = await sharp(logo).flatten({ background: "#ffffff" }).jpeg().toBuffer();
  const file = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: "" });
  const junk = file("notes.png", Buffer.from("not a picture"));
  await writeShopBackup(backupPath, { mockups: 3, photos: 1, patches: 1, orders: 5 });
  return {
    pictures: [
      file("ring.png", logo),
      file("ring.png", logo),
      file("ring.jpg", picture),
      file("ring.jpg", picture),
      junk,
    ],
    backups: [backupPath, backupPath, junk],
  };
}

test(`${ACTIONS} random actions from seed ${SEED} crash nothing and lose nothing`, async ({
  page,
  strangers,
}, info) => {
  test.setTimeout(0);
  const files = await filesToOffer(info.outputPath("shop.zip"));
  await launch(page);
  await fillShop(page, { mockups: 4, photos: 1, patches: 2, orders: 12 });

  const trail: string[] = [];
  const audit = auditor(page);
  const errors: string[] = [];
  let lastLogged = "";
  page.on("console", (message) => message.type() === "error" && (lastLogged = message.text()));
  const totals = { reloads: 0, fullDisks: 0 };
  let [lastTestId, fullUntil] = ["", -1];
  page.on("dialog", (dialog) => void dialog.accept());
  page.on("filechooser", (chooser) => {
    const offered = lastTestId === "backup-import" ? files.backups : files.pictures;
    chooser.setFiles(offered[trail.length % offered.length]).catch(() => trail.push("the chooser had gone"));
  });

  async function step(count: number): Promise<string> {
    const chance = random();
    if (count === fullUntil) await setDiskFull(page, false);
    if (chance < 0.012) {
      totals.reloads++;
      await page.reload();
      return "reloaded";
    }
    if (chance < 0.027) {
      totals.fullDisks++;
      fullUntil = count + 3 + Math.floor(random() * 12);
      await setDiskFull(page, true);
      return "filled the disk";
    }
    if (chance < 0.032) {
      const size = oneOf(WINDOWS);
      await page.setViewportSize(size);
      return `resized to ${size.width}`;
    }
    if (chance < 0.05) {
      const key = oneOf(["Escape", "ControlOrMeta+z", "ArrowLeft"]);
      await page.keyboard.press(key);
      return `pressed ${key}`;
    }

    const view = await nextView(page);
    const pinInput = view.controls.find(({ testId }) => testId === "pin-input");
    if (pinInput && random() < 0.8) {
      await typeInto(page, pinInput, PIN);
      await page.keyboard.press("Enter");
      await page.waitForTimeout(400);
      return "entered the PIN";
    }
    // Random digits would set a PIN that the walk does not know.
    const isOffLimits = ({ name, testId }: Control) =>
      LEAVES_THE_APP.test(name) ||
      (pinInput !== undefined && (/^\d$/.test(name) || /^pin-(input|submit)/.test(testId)));
    const control = chooseControl({ ...view, controls: view.controls.filter((one) => !isOffLimits(one)) });
    lastTestId = control.testId;
    if (control.testId === "dialog-confirm") {
      if (/^Delete (?!the safety)/.test(view.title)) audit.agreed.deletions = 1;
      if (view.title.startsWith("Erase")) audit.agreed.wipe = true;
    }
    return `${view.title}: ${control.testId || control.name}: ${await work(page, control, view.title)}`;
  }

  try {
    for (let count = 0; count < ACTIONS; count++) {
      trail.push(`${count} ${await step(count)}`);
      await audit.check();
      if (await page.getByTestId("error-screen").or(page.getByTestId("recovery")).isVisible()) {
        strangers.push(`The app gave up: ${lastLogged}`);
        await page.reload();
      }
      // The walk goes on past an error, so that one run finds them all.
      for (const error of strangers.splice(0)) {
        errors.push(error);
        console.log(`${error}\nafter\n${trail.slice(-6).join("\n")}`);
      }
      if (count % 100 === 0) console.log(trail.at(-1));
    }

    await page.reload();
    const skip = page.getByTestId("tour-skip").or(page.getByTestId("dialog-cancel"));
    await page.addLocatorHandler(skip.last(), (button) => button.click(), { noWaitAfter: true });
    await openBackup(page);
    await download(page.getByTestId("backup-export"));
    await expect(page.getByTestId("backup-outcome")).toContainText("Backup saved and verified");
    const places = new Set([...tries.keys()].map((kind) => kind.split(": ")[0]));
    console.log({
      ...totals,
      records: await audit.check(),
      kindsOfControl: tries.size,
      places: [...places].join(" | "),
    });
  } catch (error) {
    console.log(`The last actions:\n${trail.slice(-15).join("\n")}`);
    throw error;
  } finally {
    await writeFile(info.outputPath("trail.txt"), trail.join("\n"));
  }
  expect(errors).toEqual([]);
});
