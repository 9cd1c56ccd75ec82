import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from "fflate";

import { backupFiles } from "@/platform/backupFiles";
import { imagesInUse } from "@/platform/imageNames";
import { images } from "@/platform/images";
import { commit, put } from "@/store/commit";
import { readDraft, saveDraft } from "@/store/drafts";
import { tidyStorage } from "@/store/housekeeping";
import { storeState } from "@/store/memory";
import { saveMockup } from "@/store/mockups";
import { openStore } from "@/store/open";
import { savePatch } from "@/store/patches";
import { readRows } from "@/store/records";
import { hasNewWork } from "@/store/root";
import { getSettings, updateSettings } from "@/store/settings";
import { wipeOrderData } from "@/store/wipeOrders";

import device from "../../../jest/device";
import { damage, fileOf, freshPhone, imageBytes, storeImage, wholeShop } from "../../../jest/shop";
import { sampleMockup, sampleOrder } from "../../../tools/shop/sampleRecords";
import { exportBackup, markBackedUp } from "./exportBackup";
import { importBackup, restoreSafetyCopy } from "./importBackup";
import { readBackup } from "./readBackup";
import { listZip, readZipEntry } from "./zipReader";
import { createZipWriter } from "./zipWriter";

const quietly = () => {};
const ORDERS = "records/orders-1.json";
const MOCKUPS = "records/mockups-1.json";

async function fillShop() {
  const [logo, photo] = [await storeImage("logo"), await storeImage("photo", "jpg")];
  const first = await saveMockup(sampleMockup(0, { logo }), imageBytes("first"));
  await saveMockup({ ...first, placements: {} }, imageBytes("second"));
  await saveMockup(sampleMockup(1, { photo }), imageBytes("on a photo"));
  await savePatch(first.patch, imageBytes("patch"));
  await commit([
    put("orders", sampleOrder(0, first.id, "approved")),
    put("orders", sampleOrder(1)),
    put("approvedDesigns", {
      id: "approved",
      orderId: "order-0",
      mockup: first,
      approvedAt: first.updatedAt,
    }),
  ]);
  await updateSettings({
    shopName: "Hats & Co",
    shopLogoUri: await storeImage("shop"),
    nextOrderNumber: 1003,
  });
  await updateSettings({ pinSet: true, crashReports: true, tourDone: true });
  await saveDraft({ ...sampleMockup(5), title: "Only a draft" });
}

async function exported() {
  const file = backupFiles.create("backup.zip");
  const backup = await exportBackup(file, quietly);
  return { ...backup, bytes: await file.contents().read(0, file.contents().sizeBytes) };
}

async function everything() {
  const files = await Promise.all(
    (await images.list()).sort().map(async (name) => [name, await images.read(name)]),
  );
  return { shop: await wholeShop(), files };
}

let source, zip;

beforeAll(async () => {
  await freshPhone();
  await fillShop();
  source = await everything();
  zip = (await exported()).bytes;
});

/** The backup unzipped, changed and zipped again by another library. */
function rezipped(change, options = {}) {
  const files = unzipSync(zip);
  return zipSync(change(files) ?? files, options);
}

const withJson = (name, change) =>
  rezipped((files) => {
    const value = JSON.parse(strFromU8(files[name]));
    change(value);
    files[name] = strToU8(JSON.stringify(value));
  });

const mapFiles = (change) => (files) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => change(name, bytes)));
const anImage = (files) => Object.keys(files).find((name) => name.startsWith("images/"));

function flipped(at) {
  const bytes = zip.slice();
  bytes[at] ^= 1;
  return bytes;
}

/** Changes the unpacked size that the zip's directory states for its last file, or for all. */
function statingSize(bytes, size, count = 1) {
  const view = Buffer.from(bytes.buffer);
  for (let at = view.length, left = count; left > 0; left--) {
    at = view.lastIndexOf("PK\x01\x02", at - 1, "latin1");
    view.writeUInt32LE(size, at + 24);
  }
  return bytes;
}

test("a fresh phone gets every record and image, and nothing that belongs to the old device", async () => {
  await freshPhone();
  await importBackup(fileOf(zip), quietly);
  await openStore();

  expect(await everything()).toEqual(source);
  expect(source.files).toHaveLength(7);
  expect(getSettings()).toMatchObject({
    shopName: "Hats & Co",
    pinSet: false,
    crashReports: false,
    tourDone: false,
  });
  expect(await readDraft()).toBeNull();
  expect(Buffer.from(zip).toString()).not.toMatch(/pinSet|crashReports|Only a draft/);
});

test.each([
  ["compressed", () => rezipped(() => {}, { level: 9 })],
  [
    "with Windows' backslashes",
    () => rezipped(mapFiles((name, bytes) => [`My backup\\${name.replace("/", "\\")}`, bytes])),
  ],
  [
    "in a folder beside a Mac's extra files",
    () =>
      rezipped((files) => ({
        "__MACOSX/Kopie für Jo/._backup.json": strToU8("\0\x05\x16\x07"),
        "Kopie für Jo/": new Uint8Array(),
        "Kopie für Jo/images/.DS_Store": strToU8("Bud1"),
        ...mapFiles((name, bytes) => [`Kopie für Jo/${name}`, bytes])(files),
      })),
  ],
  [
    "with its JSON saved by Notepad",
    () =>
      rezipped(
        mapFiles((name, bytes) => [
          name,
          name.endsWith(".json") ? strToU8(`\uFEFF${strFromU8(bytes).replaceAll("\n", "\r\n")}`) : bytes,
        ]),
      ),
  ],
  [
    "as a stream, with sizes after the data",
    () => {
      const chunks = [];
      const stream = new Zip((_error, chunk) => chunks.push(chunk));
      for (const [name, bytes] of Object.entries(unzipSync(zip))) {
        const entry = new ZipDeflate(name);
        stream.add(entry);
        entry.push(bytes, true);
      }
      stream.end();
      return new Uint8Array(Buffer.concat(chunks));
    },
  ],
])("a backup zipped again %s imports the same", async (_how, make) => {
  await freshPhone();
  await importBackup(fileOf(make()), quietly);
  expect(await everything()).toEqual(source);
});

describe("over a shop with work in it", () => {
  let before;

  beforeEach(async () => {
    await freshPhone();
    imagesInUse.clear();
    await saveMockup(sampleMockup(40, { logo: await storeImage("our own logo") }), imageBytes("ours"));
    await commit([put("orders", { ...sampleOrder(40), customerName: "Formerly Private" })]);
    await updateSettings({ nextOrderNumber: 1042 });
    before = await everything();
  });

  async function expectUnchanged() {
    await openStore();
    expect(await everything()).toEqual(before);
    expect(storeState().root.safetyCopy).toBeNull();
  }

  const lastImageLast = (files) => {
    const name = anImage(files);
    const { [name]: _, ...others } = files;
    return { ...others, [name]: new Uint8Array(3_000_000) };
  };

  test.each([
    ["is cut short", () => zip.slice(0, zip.length - 30), "cut short"],
    [
      "has a flipped byte in a record",
      () => flipped(Buffer.from(zip).indexOf("Crew hat")),
      `damaged: ${MOCKUPS}`,
    ],
    [
      "has a flipped byte in an image",
      () => flipped(Buffer.from(zip).indexOf("image of photo")),
      "damaged: images/",
    ],
    [
      "has an image swapped for another",
      () => rezipped((files) => void (files[anImage(files)] = imageBytes("else"))),
      "damaged: images/",
    ],
    [
      "lacks an image",
      () => rezipped((files) => void Reflect.deleteProperty(files, anImage(files))),
      "lacks an image",
    ],
    [
      "lacks its orders",
      () => rezipped((files) => void Reflect.deleteProperty(files, ORDERS)),
      "lacks a file of records",
    ],
    [
      "has lost one order",
      () => withJson(ORDERS, (orders) => orders.pop()),
      "lists 2 order records and holds 1",
    ],
    [
      "has one bad record",
      () => withJson(ORDERS, (orders) => (orders[1].lines[0].quantity = -3)),
      `order 2 in ${ORDERS} (lines.0.quantity`,
    ],
    [
      "had its orders saved in a Windows code page",
      () =>
        rezipped(
          (files) => void (files[ORDERS] = strToU8(strFromU8(files[ORDERS]).replace(/[Łź]/g, "?"), true)),
        ),
      `${ORDERS} is not valid JSON in UTF-8`,
    ],
    ["has one id twice", () => withJson(ORDERS, (orders) => (orders[1].id = orders[0].id)), "same id"],
    [
      "would set the PIN flag",
      () => withJson("records/settings-1.json", (rows) => (rows[0] = { id: "pinSet", value: true })),
      "bad record: setting 1",
    ],
    [
      "comes from a newer version",
      () => withJson("backup.json", (manifest) => Object.assign(manifest, { format: 99, tables: 0 })),
      "newer version of Hat Mockup (format 99",
    ],
    [
      "has a file outside its folder",
      () => rezipped((files) => void (files["images/../../shop.db"] = strToU8("x"))),
      "path outside",
    ],
    [
      "has a record that names a path",
      () => withJson(MOCKUPS, (mockups) => (mockups[0].thumbnailUri = "../SQLite/shop.db")),
      "path outside",
    ],
    [
      "states an image past the limit",
      () => statingSize(rezipped(lastImageLast), 81e6),
      "expands past 80 MB",
    ],
    ["states a total past the limit", () => statingSize(zip.slice(), 4e9, 6), "expands past 20 GB"],
    [
      "expands past what it states",
      () => statingSize(rezipped(lastImageLast), 1000),
      "expands past the size that it states",
    ],
    ["is another zip", () => zipSync({ "notes.txt": strToU8("hello") }), "not a Hat Mockup backup"],
    ["is another app's backup", () => zipSync({ "backup.json": strToU8("{}") }), "not a Hat Mockup backup"],
    ["is a picture", () => imageBytes("a hat"), "not a Hat Mockup backup"],
    ["is empty", () => new Uint8Array(), "not a Hat Mockup backup"],
  ])("a file that %s is refused with its reason, and nothing changes", async (_what, make, reason) => {
    const file = fileOf(make());
    await expect(readBackup(file, quietly)).rejects.toThrow(reason);
    await expect(importBackup(file, quietly)).rejects.toThrow(reason);
    await expectUnchanged();
  });

  test("an import that meets a full disk at any write changes nothing", async () => {
    let failing = 0;
    for (let failed = true; failed;) {
      let writes = 0;
      failing++;
      device.beforeWrite = () => {
        if (++writes === failing) throw new Error("database or disk is full");
      };
      failed = await importBackup(fileOf(zip), quietly).then(
        () => false,
        () => true,
      );
      device.beforeWrite = null;
      if (failed) await expectUnchanged();
    }
    expect(failing).toBeGreaterThan(30);
    expect((await wholeShop()).orders).toEqual(source.shop.orders);
  });

  test("an import keeps a safety copy, images and all, and restoring it can be undone", async () => {
    await importBackup(fileOf(zip), quietly);
    expect((await wholeShop()).mockups).toEqual(source.shop.mockups);
    expect(getSettings().nextOrderNumber).toBe(1042);

    imagesInUse.clear();
    await openStore();
    await tidyStorage();
    await restoreSafetyCopy();
    expect(await everything()).toEqual({ shop: before.shop, files: expect.arrayContaining(before.files) });
    await restoreSafetyCopy();
    expect((await wholeShop()).mockups).toEqual(source.shop.mockups);
  });

  test("the order wipe leaves no trace in any file, and every design", async () => {
    await importBackup(fileOf(zip), quietly);
    await commit(Array.from({ length: 200 }, (_, index) => put("orders", sampleOrder(index))));
    await exported();
    const traces = () =>
      fs.readdirSync(device.home, { recursive: true }).filter((name) => {
        const file = path.join(device.home, name);
        return (
          fs.statSync(file).isFile() &&
          /Formerly Private|@example\.com|approvedAt/.test(fs.readFileSync(file, "latin1"))
        );
      });
    expect(traces().length).toBeGreaterThan(1);

    await wipeOrderData();
    expect(traces()).toEqual([]);
    expect(await wholeShop()).toMatchObject({
      orders: [],
      approvedDesigns: [],
      mockups: source.shop.mockups,
    });
    await restoreSafetyCopy();
    expect(await wholeShop()).toMatchObject({ orders: [], mockups: before.shop.mockups });
  });

  test("a scrub that fails is done at the next start", async () => {
    device.beforeWrite = (sql) => {
      if (sql.includes("VACUUM")) throw new Error("database or disk is full");
    };
    await wipeOrderData();
    device.beforeWrite = null;
    await openStore();
    expect([await readRows("orders"), storeState().root.scrubDue]).toEqual([[], true]);
    await tidyStorage();
    expect(storeState().root.scrubDue).toBe(false);
  });

  test("a backup holds the work up to its making, and looking at hats is not work", async () => {
    const backup = await exported();
    expect(hasNewWork(storeState().root)).toBe(true);
    await markBackedUp(backup);
    await updateSettings({ recentColors: ["#123456"] });
    await saveDraft(sampleMockup(0));
    expect([hasNewWork(storeState().root), getSettings().lastBackupAt]).toEqual([
      false,
      backup.manifest.createdAt,
    ]);

    const overtaken = await exported();
    await commit([put("orders", sampleOrder(41))]);
    await markBackedUp(overtaken);
    expect(hasNewWork(storeState().root)).toBe(true);
  });
});

test("a shop with an unreadable record and a lost image exports what imports, and says what is wrong", async () => {
  await freshPhone();
  await fillShop();
  const photo = await storeImage("photo", "jpg");
  await images.remove(photo);
  damage("order-1", "document", '{"customerName":"Half a rec');
  const { bytes, manifest } = await exported();
  expect(manifest).toMatchObject({ unreadableRecords: 1, missingImages: [photo] });
  expect(strFromU8(unzipSync(bytes)["unreadable.json"])).toContain("Half a rec");

  await freshPhone();
  await importBackup(fileOf(bytes), quietly);
  expect(await wholeShop()).toMatchObject({ orders: [{ id: "order-0" }], mockups: [{}, {}] });
});

test("an export that does not read back is not a backup", async () => {
  const file = backupFiles.create("backup.zip");
  const faulty = {
    ...file,
    append: (bytes) => file.append(bytes.map((byte, at) => (at === 200 ? byte ^ 1 : byte))),
  };
  await expect(exportBackup(faulty, quietly)).rejects.toThrow("damaged");
});

test("large images go out to the share sheet and back in from the picker one at a time", async () => {
  await freshPhone();
  for (let index = 0; index < 12; index++) {
    const photo = await images.put(new Uint8Array(2 ** 20).fill(index), "jpg");
    await commit([put("mockups", sampleMockup(index, { photo }))]);
  }
  const file = backupFiles.create("backup.zip");
  const pieces = [];
  await exportBackup(
    { ...file, append: (bytes) => (pieces.push(bytes.length), file.append(bytes)) },
    quietly,
  );
  await file.share();
  const [uri] = shareAsync.mock.lastCall;
  expect(fs.statSync(fileURLToPath(uri)).size).toBeGreaterThan(12 * 2 ** 20);

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  const picked = await backupFiles.pick();
  await importBackup(
    { ...picked, read: (at, length) => (pieces.push(length), picked.read(at, length)) },
    quietly,
  );
  expect(await readRows("mockups")).toHaveLength(12);
  expect(Math.max(...pieces)).toBeLessThan(1.1 * 2 ** 20);
});

test("a zip of more than 65,535 files reads here and in another library", async () => {
  const chunks = [];
  const writer = createZipWriter(async (bytes) => void chunks.push(bytes), new Date());
  for (let index = 0; index < 66_000; index++) await writer.add(`${index}`, Uint8Array.of(index));
  await writer.finish();
  const bytes = new Uint8Array(Buffer.concat(chunks));

  const last = (await listZip(fileOf(bytes))).at(-1);
  expect([last.name, await readZipEntry(fileOf(bytes), last)]).toEqual(["65999", Uint8Array.of(65_999)]);
  expect(unzipSync(bytes, { filter: ({ name }) => name === "65999" })).toEqual({
    65999: Uint8Array.of(65_999),
  });
});
