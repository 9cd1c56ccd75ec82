import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { Platform } from "react-native";

import { images } from "@/platform/images";
import { tempFiles } from "@/platform/tempFiles";

import device from "../../jest/device";
import { damage, freshPhone, imageBytes, storeImage, wholeShop } from "../../jest/shop";
import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { commit, put, remove, saveErrorMessage } from "./commit";
import { saveDraft } from "./drafts";
import { tidyStorage } from "./housekeeping";
import { storeState } from "./memory";
import { saveMockup } from "./mockups";
import { openStore } from "./open";
import { readRecord, readRows } from "./records";
import { getSettings, updateSettings } from "./settings";
import { imagesInUse } from "@/platform/imageNames";

beforeEach(freshPhone);

const idsIn = async (table) => (await readRows(table)).map((row) => row.id);

async function coldStart() {
  imagesInUse.clear();
  await openStore();
}

describe("a commit", () => {
  test("runs with a write-ahead log and full sync, and writes only its own rows", async () => {
    await commit(Array.from({ length: 50 }, (_, index) => put("orders", sampleOrder(index))));
    const written = [];
    device.beforeWrite = (_sql, values) => values && written.push(values[1]);
    await commit([put("orders", { ...sampleOrder(7), notes: "Rush" })]);

    expect(written).toEqual(["order-7", "root"]);
    expect(device.sqlite.prepare("PRAGMA journal_mode").all()[0].journal_mode).toBe("wal");
    expect(device.sqlite.prepare("PRAGMA synchronous").all()[0].synchronous).toBe(2);
  });

  test.each([1, 2, 3, 4, 5, 6])(
    "that fails at statement %i changes nothing, and a retry works",
    async (failing) => {
      await commit([put("orders", sampleOrder(0))]);
      const before = await wholeShop();
      const changes = [
        put("mockups", sampleMockup(1)),
        remove("orders", "order-0"),
        put("orders", sampleOrder(1)),
      ];
      let statements = 0;
      device.beforeWrite = () => {
        if (++statements === failing) throw new Error("disk I/O error");
      };

      await expect(commit(changes)).rejects.toThrow("disk I/O error");
      expect(await wholeShop()).toEqual(before);
      await openStore();
      expect(await wholeShop()).toEqual(before);
      await commit(changes);
      expect(await idsIn("orders")).toEqual(["order-1"]);
    },
  );

  test("on a full database says so, loses nothing, and works once there is room", async () => {
    const long = (index) => put("orders", { ...sampleOrder(index), notes: "n".repeat(9000) });
    await commit([long(0)]);
    device.sqlite.exec("PRAGMA max_page_count = 1");

    const error = await commit([long(1), long(2)]).catch((thrown) => thrown);
    expect(saveErrorMessage(error)).toMatch(/^Storage is full/);
    expect(await idsIn("orders")).toEqual(["order-0"]);

    device.sqlite.exec("PRAGMA max_page_count = 100000");
    await commit([long(1), long(2)]);
    await openStore();
    expect(await idsIn("orders")).toEqual(["order-2", "order-1", "order-0"]);
  });

  test.each([8, 9, 10, 11])(
    "killed at write %i is whole or absent, and every earlier one is kept",
    async (fatalWrite) => {
      device.erase();
      const home = path.dirname(device.folder("documents"));
      const { signal, stdout } = spawnSync(
        process.execPath,
        ["--import", "tsx", "jest/killedShop.ts", home, `${fatalWrite}`],
        {
          env: { ...process.env, TSX_TSCONFIG_PATH: "tools/shop/phone.tsconfig.json" },
          encoding: "utf8",
        },
      );
      const saved = stdout.split("saved").length - 1;
      expect([signal, saved]).toEqual(["SIGKILL", fatalWrite > 10 ? 2 : 1]);

      await openStore();
      const { mockups, orders } = await wholeShop();
      expect([mockups.length, orders.length]).toEqual([saved, saved]);
      expect(mockups.at(-1)).toEqual(sampleMockup(0));
    },
  );

  test("refuses a record that could not be read back", async () => {
    await expect(commit([put("mockups", { ...sampleMockup(0), photoUri: "/etc/passwd" })])).rejects.toThrow(
      "photoUri names a path outside",
    );
    expect(await idsIn("mockups")).toEqual([]);
  });

  test("keeps any text as it was typed", async () => {
    const title = "\uFFFD'\"; DROP TABLE records; \0 🧢 \uD83E";
    await commit([put("mockups", { ...sampleMockup(0), title })]);
    await openStore();
    expect((await readRows("mockups"))[0].title).toBe(title);
    expect((await readRecord("mockups", "mockup-0")).title).toBe(title);
  });
});

test.each([
  "QuotaExceededError: The quota has been exceeded.",
  "java.io.IOException: write failed: ENOSPC (No space left on device)",
  "You can’t save the file “a.png” because the volume “User” is out of space.",
])("a full disk is recognized in %s", (words) => {
  expect(saveErrorMessage(new Error(words))).toMatch(/^Storage is full/);
});

describe("loading", () => {
  test("that fails writes nothing, even when a setting changes", async () => {
    await updateSettings({ shopName: "Kept" });
    await commit([put("orders", sampleOrder(0))]);
    device.beforeRead = () => Promise.reject(new Error("disk I/O error"));

    await expect(openStore()).rejects.toThrow("disk I/O error");
    expect(storeState().status.state).toBe("failed");
    device.beforeRead = null;
    await expect(updateSettings({ shopName: "" })).rejects.toThrow("disk I/O error");

    await openStore();
    expect(getSettings().shopName).toBe("Kept");
    expect(await idsIn("orders")).toEqual(["order-0"]);
  });

  test("that is slow makes a change of setting wait for what is stored", async () => {
    await updateSettings({ favoriteHatIds: ["first"], shopName: "Kept" });
    device.beforeRead = () => new Promise((resume) => setTimeout(resume, 20));
    void openStore();
    await updateSettings(({ favoriteHatIds }) => ({ favoriteHatIds: [...favoriteHatIds, "second"] }));
    expect(getSettings()).toMatchObject({ favoriteHatIds: ["first", "second"], shopName: "Kept" });
  });

  test("reads settings alone at start, and no document for a list", async () => {
    await commit([put("orders", sampleOrder(0)), put("mockups", sampleMockup(0))]);
    const reads = [];
    device.beforeRead = (sql, [collection]) =>
      void reads.push(`${collection}${sql.includes("document") ? " whole" : ""}`);
    await openStore();
    await readRows("orders");
    expect(reads).toEqual(["root whole", "a/settings", "device/deviceSettings", "a/orders"]);
  });

  test("refuses a shop from a newer version", async () => {
    await updateSettings({ shopName: "Later" });
    damage("root", "format", 99);
    await expect(openStore()).rejects.toThrow("newer version of Hat Mockup");
  });

  test("hides nothing behind an unreadable record", async () => {
    await commit([0, 1, 2, 3].map((index) => put("mockups", sampleMockup(index))));
    await updateSettings({ shopName: "Kept", units: "mm" });
    damage("mockup-1", "document", "{broken");
    damage("mockup-2", "cells", "null");
    damage("mockup-3", "cells", "");
    damage("mockup-3", "document", "");
    damage("units", "cells", '{"value":"furlongs","sortKey":""}');
    await openStore();

    expect(await idsIn("mockups")).toEqual(["mockup-2", "mockup-1", "mockup-0"]);
    await expect(readRecord("mockups", "mockup-1")).rejects.toThrow("This mockup is not valid");
    expect(await readRecord("mockups", "mockup-2")).toEqual(sampleMockup(2));
    expect(getSettings()).toMatchObject({ shopName: "Kept", units: "in" });
  });
});

describe("images", () => {
  test("are whole or absent, and come before the row that names them", async () => {
    device.beforeWrite = (what) => {
      if (what === "file") throw new Error("ENOSPC");
    };
    await expect(saveMockup(sampleMockup(0), imageBytes("thumbnail"))).rejects.toThrow("ENOSPC");
    expect([await images.list(), await idsIn("mockups")]).toEqual([[], []]);

    device.beforeWrite = null;
    const { thumbnailUri } = await saveMockup(sampleMockup(0), imageBytes("thumbnail"));
    expect(await images.list()).toEqual([thumbnailUri]);
  });

  test("are repaired by storing them again", async () => {
    const name = await storeImage("logo");
    fs.writeFileSync(fileURLToPath(await images.uri(name)), "");
    await storeImage("logo");
    expect(await images.read(name)).toEqual(imageBytes("logo"));
  });

  test("still show after the documents folder moves", async () => {
    await saveMockup(sampleMockup(0, { logo: await storeImage("logo") }), imageBytes("thumbnail"));
    fs.renameSync(device.home, `${device.home}-updated`);
    device.home += "-updated";
    await openStore();

    const { patch, thumbnailUri } = await readRecord("mockups", "mockup-0");
    expect(await images.read(patch.logo.fileUri)).toEqual(imageBytes("logo"));
    expect(fs.readFileSync(fileURLToPath(await images.uri(thumbnailUri)), "utf8")).toBe("image of thumbnail");
  });
});

describe("the sweep", () => {
  test("removes only what no record names and this run has not touched", async () => {
    const [saved, drafted, approved, shopLogoUri, opened] = await Promise.all(
      ["a", "b", "c", "d", "e", "unused"].map((text) => storeImage(text)),
    );
    const approval = { id: "approved", orderId: "order-0", approvedAt: "2026-01-01T00:00:00Z" };
    await commit([
      put("mockups", sampleMockup(0, { logo: saved })),
      put("mockups", sampleMockup(4, { logo: opened })),
      put("approvedDesigns", { ...approval, mockup: sampleMockup(1, { photo: approved }) }),
    ]);
    await saveDraft(sampleMockup(2, { logo: drafted }));
    await updateSettings({ shopLogoUri });
    fs.writeFileSync(path.join(device.folder("documents/images"), "killed.png.part"), "half");

    await coldStart();
    const justImported = await storeImage("not saved yet");
    await readRecord("mockups", "mockup-4");
    await commit([remove("mockups", "mockup-4")]);
    await tidyStorage();

    expect(new Set(await images.list())).toEqual(
      new Set([saved, drafted, approved, shopLogoUri, opened, justImported]),
    );
  });

  test("removes nothing while any record is unreadable", async () => {
    const logo = await storeImage("logo");
    await commit([put("mockups", sampleMockup(0, { logo }))]);
    damage("mockup-0", "document", "{broken");
    await coldStart();
    await tidyStorage();
    expect(await images.list()).toEqual([logo]);
  });
});

test("the purge removes shared files and the pickers' copies, and leaves the rest of the cache", async () => {
  const shared = fileURLToPath(await tempFiles.write("Invoice 12.pdf", imageBytes("invoice")));
  expect(path.basename(shared)).toBe("Invoice 12.pdf");
  for (const folder of ["DocumentPicker", "ImagePicker", "fonts"])
    fs.writeFileSync(path.join(device.folder(`cache/${folder}`), "file"), "");
  fs.writeFileSync(path.join(device.folder("cache"), "ReactNative-snapshot-image42.png"), "");
  const iosFolders = Platform.OS === "ios" ? ["tmp/com.example.app-Inbox", "tmp/ReactNative"] : [];
  for (const folder of iosFolders) fs.writeFileSync(path.join(device.folder(folder), "file"), "");
  await tempFiles.purge();
  expect(fs.readdirSync(device.folder("cache"))).toEqual(["fonts"]);
  expect(iosFolders.flatMap((folder) => fs.readdirSync(device.folder(folder)))).toEqual([]);
});
