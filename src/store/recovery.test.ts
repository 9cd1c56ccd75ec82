import fs from "node:fs";
import path from "node:path";

import { database } from "@/platform/database";
import { imagesInUse } from "@/platform/imageNames";
import { images } from "@/platform/images";

import device from "../../jest/device";
import { damage, fileOf, freshPhone, imageBytes, storeImage, wholeShop } from "../../jest/shop";
import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { deleteSafetyCopy, importBackup, restoreSafetyCopy } from "./backup/importBackup";
import { filledShelves } from "./backup/shelves";
import { commit, put } from "./commit";
import { tidyStorage } from "./housekeeping";
import { checkLock, currentLock, lockNow, resetPinByWiping, setPin } from "./lock";
import { openStore } from "./open";
import { findShops, repairRoot, switchStores } from "./recovery";
import { DamagedRootError } from "./root";

const backup = () => fileOf(new Uint8Array(fs.readFileSync("fixtures/format-1/backup.zip")));
let logo, ours;

beforeEach(async () => {
  await freshPhone();
  logo = await storeImage("our logo");
  await commit([put("mockups", sampleMockup(900, { logo })), put("orders", sampleOrder(900))]);
  ours = await wholeShop();
});

test.each([
  ["damaged", () => damage("root", "document", "{broken")],
  ["lost", () => device.sqlite.exec("DELETE FROM records WHERE id = 'root'")],
])("a root that is %s is repaired, with the shop and its safety copy both kept", async (_how, spoil) => {
  await importBackup(backup(), () => {});
  const imported = await wholeShop();
  spoil();
  await expect(openStore()).rejects.toThrow(DamagedRootError);

  const shops = await findShops();
  expect(shops.map(({ counts }) => counts.orders)).toEqual([1, imported.orders.length]);
  await repairRoot(shops[1].shelf);
  imagesInUse.clear();
  await tidyStorage();
  expect(await wholeShop()).toEqual(imported);
  await restoreSafetyCopy();
  expect(await wholeShop()).toMatchObject({ mockups: ours.mockups, orders: ours.orders });
  expect(await images.read(logo)).toEqual(imageBytes("our logo"));
});

test("half an import is never offered as a shop, and goes at the next start", async () => {
  const dieHalfWay = (fraction) => {
    if (fraction < 0.5) return;
    device.beforeWrite = () => {
      throw new Error("killed");
    };
  };
  await expect(importBackup(backup(), dieHalfWay)).rejects.toThrow("killed");
  device.beforeWrite = null;
  expect([(await database.count("b/orders")) > 0, await filledShelves()]).toEqual([true, ["a"]]);
  await tidyStorage();
  expect([await database.count("b/orders"), await wholeShop()]).toEqual([0, ours]);
});

test("deleting the safety copy leaves the shop", async () => {
  await importBackup(backup(), () => {});
  const imported = await wholeShop();
  await deleteSafetyCopy();
  expect([await filledShelves(), await wholeShop()]).toEqual([["b"], imported]);
  await expect(restoreSafetyCopy()).rejects.toThrow("no safety copy");
});

test("a database that will not open is set aside untouched, behind the same PIN, and can be tried again", async () => {
  await setPin("1234");
  lockNow();
  device.sqlite.exec("PRAGMA wal_checkpoint(TRUNCATE)");
  device.sqlite.close();
  const file = path.join(device.folder("documents/SQLite"), "shop.db");
  const whole = fs.readFileSync(file);
  const spoiled = Buffer.from(whole).fill(7, 0, 100);
  fs.writeFileSync(file, spoiled);
  await expect(openStore()).rejects.toThrow("not a database");

  await switchStores();
  await checkLock();
  expect(currentLock().state).toBe("locked");
  await importBackup(backup(), () => {});
  imagesInUse.clear();
  await tidyStorage();
  expect(fs.readFileSync(file).equals(spoiled)).toBe(true);

  fs.writeFileSync(file, whole);
  await switchStores();
  expect(await wholeShop()).toEqual(ours);
  expect(await images.read(logo)).toEqual(imageBytes("our logo"));

  await resetPinByWiping();
  expect(database.hasOther()).toBe(false);
  expect((await wholeShop()).mockups).toEqual(ours.mockups);
});
