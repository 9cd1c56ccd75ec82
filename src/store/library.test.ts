import { act, renderHook, waitFor } from "@testing-library/react-native";
import fc from "fast-check";

import { MAX_VERSIONS } from "@/model/snapshot";

import device from "../../jest/device";
import { freshPhone, imageBytes } from "../../jest/shop";
import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { commit, put, remove } from "./commit";
import { clearDraft, readDraft, saveDraft } from "./drafts";
import {
  deleteMockup,
  duplicateMockup,
  linkedOrderCount,
  renameMockup,
  saveMockup,
  versionsOf,
} from "./mockups";
import { openStore } from "./open";
import { deletePatch, duplicatePatch, renamePatch, savePatch } from "./patches";
import { readRecord, readRows, useRecord, useRows } from "./records";

beforeEach(freshPhone);

const save = (mockup) => saveMockup(mockup, imageBytes("thumbnail"));
const turned = (mockup, rotation) => ({
  ...mockup,
  placements: { front: { x: 0, y: 0, scale: 1, rotation } },
});

describe("versions", () => {
  const unsaved = { ...sampleMockup(1), version: 0 };

  test("are kept by a save that changes the design, and by no other", async () => {
    const first = await save(unsaved);
    const retitled = await save({ ...first, title: "Renamed", customerName: "Another" });
    expect([first.version, retitled.version, await versionsOf(first.id)]).toEqual([1, 1, []]);

    expect((await save(turned(retitled, 10))).version).toBe(2);
    expect(await versionsOf(first.id)).toEqual([retitled]);
  });

  test("keep a save that the editor never saw", async () => {
    const opened = await save(unsaved);
    const elsewhere = await save(turned(opened, 10));
    expect((await save(turned(opened, 20))).version).toBe(3);
    expect(await versionsOf(opened.id)).toEqual([elsewhere, opened]);
  });

  test("are bounded, and the first always stays", async () => {
    for (let turn = 1; turn <= 30; turn++) await save(turned(unsaved, turn));
    const latest = Array.from({ length: MAX_VERSIONS - 1 }, (_, back) => 29 - back);
    expect((await versionsOf(unsaved.id)).map(({ version }) => version)).toEqual([...latest, 1]);
  });
});

test("deleting a mockup unlinks its orders and drops its versions in one transaction, and keeps approved designs", async () => {
  for (const index of [1, 10]) await save(turned(await save(sampleMockup(index)), 5));
  const approved = {
    id: "approved",
    orderId: "order-0",
    mockup: sampleMockup(1),
    approvedAt: "2026-01-01T00:00:00Z",
  };
  await commit([
    put("orders", sampleOrder(0, "mockup-1", "approved")),
    put("orders", sampleOrder(1, "mockup-10")),
    put("approvedDesigns", approved),
  ]);
  await openStore();
  expect(await linkedOrderCount("mockup-1")).toBe(1);

  const statements = [];
  device.beforeWrite = (sql) => statements.push(sql);
  await deleteMockup("mockup-1");

  expect(statements.filter((sql) => sql === "COMMIT")).toHaveLength(1);
  expect(await readRecord("orders", "order-0")).toEqual(sampleOrder(0, null, "approved"));
  expect(await readRecord("orders", "order-1")).toEqual(sampleOrder(1, "mockup-10"));
  expect(await readRecord("approvedDesigns", "approved")).toEqual(approved);
  expect([(await versionsOf("mockup-1")).length, (await versionsOf("mockup-10")).length]).toEqual([0, 1]);
});

test("copies and renames leave the original alone", async () => {
  const original = await save({ ...sampleMockup(0), title: "x".repeat(120) });
  const copy = await duplicateMockup(original.id);
  expect(copy.title).toMatch(/^x{115} copy$/);
  await renameMockup(copy.id, " Second ");
  expect((await readRows("mockups")).map(({ title }) => title).sort((a, b) => a.localeCompare(b))).toEqual([
    "Second",
    original.title,
  ]);

  const patch = await savePatch({ ...original.patch, name: "Badge" }, imageBytes("patch"));
  await renamePatch((await duplicatePatch(patch.id)).id, "Shield");
  await deletePatch(patch.id);
  expect((await readRows("patches")).map(({ name }) => name)).toEqual(["Shield"]);
  expect(await readRecord("mockups", original.id)).toEqual(original);
  await expect(renamePatch(patch.id, "Gone")).rejects.toThrow("has been deleted");
});

test("a draft outlives a restart and other work, and goes with its own save", async () => {
  await saveDraft(sampleMockup(0));
  await saveDraft(sampleMockup(1));
  await save(sampleMockup(1));
  await openStore();
  expect((await readDraft()).mockup).toEqual(sampleMockup(0));
  await clearDraft("mockup-0");
  expect(await readDraft()).toBeNull();
});

describe("a list", () => {
  test("kept up change by change equals one loaded afresh", async () => {
    const step = fc.record({ index: fc.nat(7), minute: fc.option(fc.nat(3)) });
    const property = fc.asyncProperty(
      fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 8 }),
      async (commits) => {
        await readRows("mockups");
        for (const steps of commits) {
          await commit(
            steps.map(({ index, minute }) =>
              minute === null
                ? remove("mockups", `mockup-${index}`)
                : put("mockups", { ...sampleMockup(index), updatedAt: sampleMockup(minute).updatedAt }),
            ),
          );
        }
        const kept = await readRows("mockups");
        await openStore();
        expect(kept).toEqual(await readRows("mockups"));
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 15 });
  });

  test("misses no save that is made while it loads", async () => {
    await commit(Array.from({ length: 900 }, (_, index) => put("orders", sampleOrder(index))));
    await openStore();
    const loading = readRows("orders");
    await commit([
      remove("orders", "order-0"),
      remove("orders", "order-899"),
      put("orders", sampleOrder(1000)),
    ]);
    await loading;
    const numbers = (await readRows("orders")).map(({ number }) => number);
    expect([numbers.length, numbers[0], numbers[1], numbers.at(-1)]).toEqual([899, 2001, 1899, 1002]);
  });

  test("on screen shows a save at once and keeps its other rows as they were", async () => {
    await commit([put("mockups", sampleMockup(0)), put("mockups", sampleMockup(1))]);
    await openStore();
    const { result } = await renderHook(() => ({
      rows: useRows("mockups"),
      record: useRecord("mockups", "mockup-0"),
    }));
    await waitFor(() => expect(result.current.rows).toHaveLength(2));
    const [untouched] = result.current.rows;

    await act(() => renameMockup("mockup-0", "Renamed"));
    expect(result.current.rows[0].title).toBe("Renamed");
    expect(result.current.rows[1]).toBe(untouched);
    await waitFor(() => expect(result.current.record.title).toBe("Renamed"));

    await act(() => deleteMockup("mockup-0"));
    await waitFor(() => expect(result.current.record).toBeNull());
  });
});
