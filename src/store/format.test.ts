import fs from "node:fs";

import { z } from "zod";

import { DEFAULT_SETTINGS } from "@/model/settings";
import { database } from "@/platform/database";
import { images } from "@/platform/images";

import device from "../../jest/device";
import { fileOf, freshPhone, wholeShop } from "../../jest/shop";
import { importBackup } from "./backup/importBackup";
import { readDraft } from "./drafts";
import { FORMAT_VERSION, imagesOf, toStored } from "./format";
import { storeState } from "./memory";
import { MIGRATIONS } from "./migrations";
import { openStore } from "./open";
import { readRecord, readRows } from "./records";
import { collectionOf } from "./root";
import { getSettings } from "./settings";
import { TABLE_NAMES, TABLES } from "./tables";

/** For each migration, in order: `{ table, before, after }` for every kind of record that it changes. */
const MIGRATION_CASES = [];

test("every migration has a case, and passes it", () => {
  expect(MIGRATION_CASES.filter((cases) => cases.length > 0)).toHaveLength(MIGRATIONS.length);
  MIGRATION_CASES.forEach((cases, index) => {
    for (const { table, before, after } of cases) expect(MIGRATIONS[index](table, before)).toEqual(after);
  });
});

test("a record passes through each migration after its own format, and no earlier one", () => {
  jest.isolateModules(() => {
    const append = (mark) => (_table, record) => ({ ...record, value: record.value + mark });
    jest.doMock("./migrations", () => ({ MIGRATIONS: [append(" two"), append(" three")] }));
    const { admit } = require("./format");
    const valueFrom = (format) => admit("settings", format, { id: "shopName", value: "one" }).value;
    expect([1, 2, 3].map(valueFrom)).toEqual(["one two three", "one three", "one"]);
    expect(() => valueFrom(4)).toThrow("newer version");
  });
});

async function openFixture(folder) {
  device.erase();
  fs.cpSync(`${folder}/documents`, device.folder("documents"), { recursive: true });
  await openStore();
}

/** The name of every property, at any depth, of a JSON Schema. */
function fieldNames(schema) {
  if (typeof schema !== "object" || schema === null) return [];
  return [...Object.keys(schema.properties ?? {}), ...Object.values(schema).flatMap(fieldNames)];
}

test("the newest fixtures hold every table, setting and field, and reading them drops nothing", async () => {
  await openFixture(`fixtures/format-${FORMAT_VERSION}`);
  const { live, safetyCopy } = storeState().root;
  let text = "";
  for (const table of TABLE_NAMES) {
    const rows = await database.readDocuments(collectionOf(table, live), { after: "", limit: 100 });
    expect([table, rows.length > 0]).toEqual([table, true]);
    for (const { id, document } of rows) expect(await readRecord(table, id)).toEqual(JSON.parse(document));
    text += rows.map(({ document }) => document).join();
  }
  const fields = TABLE_NAMES.flatMap((table) =>
    fieldNames(z.toJSONSchema(TABLES[table].schema, { io: "input" })),
  );
  expect(fields).toEqual(expect.arrayContaining(["fitSize", "amountCents"]));
  expect(fields.filter((name) => !new RegExp(`"${name}":(?!null|\\[]|"")`).test(text))).toEqual([]);
  expect(Object.keys(DEFAULT_SETTINGS).filter((key) => !text.includes(`"id":"${key}"`))).toEqual([]);
  expect(safetyCopy).not.toBeNull();
});

async function expectTheSampleShop() {
  const shop = await wholeShop();
  expect(shop).toMatchObject({
    mockups: [
      {
        id: "elaborate",
        lineup: [{ colorwayId: "gold" }],
        leftOff: ["top"],
        patch: {
          shapeType: "custom",
          texts: [{ arch: 0.6, outline: { width: 0.1 } }],
          logo: { tint: "#b23a06" },
        },
      },
      { title: "Crew hat 2", placements: { front: { x: 0.1, y: -0.05, scale: 0.9, rotation: 2 } } },
      { customerName: "Łódź Rowing Club 1", patch: { material: "leather", texts: [{ content: "CREW 1" }] } },
      { baseType: "photo", version: 2 },
    ],
    versions: [{ mockup: { id: "mockup-0", version: 1 } }],
    patches: [{ name: "Crew patch 0" }],
    orders: [
      {
        number: 1002,
        dueDate: "2026-02-21",
        lines: [{ quantity: 13, unitPriceCents: 2200 }, { kind: "logo" }],
      },
      { number: 1001, status: "approved", payments: [{ amountCents: 10_000 }] },
    ],
    approvedDesigns: [{ orderId: "order-0" }],
  });
  expect(getSettings()).toMatchObject({
    shopName: "Sample Hat Shop",
    nextOrderNumber: 1003,
    defaultTaxPercent: 8.875,
    priceBreaks: [{ minQuantity: 12, unitPriceCents: 2200 }],
  });
  const named = new Set(imagesOf({ document: JSON.stringify(shop) }));
  expect([named.size, new Set(await images.list())]).toEqual([5, named]);
}

describe.each(Array.from({ length: FORMAT_VERSION }, (_, index) => `fixtures/format-${index + 1}`))(
  "%s",
  (folder) => {
    test("has a backup that imports", async () => {
      await freshPhone();
      await importBackup(fileOf(new Uint8Array(fs.readFileSync(`${folder}/backup.zip`))), () => {});
      await expectTheSampleShop();
    });

    test("has a database that opens, with the list cells that this version expects", async () => {
      await openFixture(folder);
      await expectTheSampleShop();
      expect((await readDraft()).mockup.title).toBe("Crew hat 3");
      for (const table of TABLE_NAMES) {
        for (const { id, ...cells } of await readRows(table)) {
          expect(cells).toEqual(JSON.parse(toStored(table, await readRecord(table, id)).cells));
        }
      }
    });
  },
);
