import { images } from "@/platform/images";
import { imagesInUse } from "@/platform/imageNames";
import { MAX_VERSIONS } from "@/model/snapshot";

import { freshPhone, imageBytes, storeImage, wholeShop } from "../../jest/shop";
import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { tidyStorage } from "./housekeeping";
import { deleteMockup, recoverMockup, saveMockup, savedVersions } from "./mockups";
import { openStore } from "./open";
import { readOrderDesigns } from "./orderDesigns";
import { addPayment, adoptLatestDesign, deleteOrder, moveOrder, reorder, saveOrder } from "./orders";
import { readRecord } from "./records";
import { wipeOrderData } from "./wipeOrders";

const worded = (mockup, content) => ({
  ...mockup,
  patch: { ...mockup.patch, texts: [{ ...mockup.patch.texts[0], content }] },
});
const save = (mockup, content) => saveMockup(worded(mockup, content), imageBytes(content));
const wording = (mockup) => mockup?.patch.texts[0].content;

async function designOf(orderId) {
  const [design] = (await readOrderDesigns((await readRecord("orders", orderId)).lines)).values();
  return { ...design, made: wording(design.mockup), latest: wording(design.revised) };
}

async function restart() {
  imagesInUse.clear();
  await openStore();
  await tidyStorage();
}

let mockup, logo;

beforeEach(async () => {
  await freshPhone();
  logo = await storeImage("logo");
  mockup = await save({ ...sampleMockup(0, { logo }), version: 0 }, "FIRST");
  const { id, number: _, ...edits } = sampleOrder(0, mockup.id);
  await saveOrder(id, edits);
});

test("an order follows its mockup until it is approved, and then only when it is approved again", async () => {
  await save(mockup, "SECOND");
  expect(await designOf("order-0")).toMatchObject({ made: "SECOND", approvedAt: null });
  const { approvedAt } = await moveOrder("order-0", "approved");
  await saveMockup({ ...worded(mockup, "SECOND"), title: "Renamed" }, imageBytes("renamed"));
  expect(await designOf("order-0")).toMatchObject({ made: "SECOND", approvedAt, revised: null });

  await save(mockup, "THIRD");
  expect(await designOf("order-0")).toMatchObject({ made: "SECOND", latest: "THIRD" });
  await adoptLatestDesign("order-0", mockup.id);
  expect(await designOf("order-0")).toMatchObject({
    made: "THIRD",
    revised: null,
    approvedAt: expect.any(String),
  });
  expect((await wholeShop()).approvedDesigns).toHaveLength(1);
});

test("a reorder has the approved design and its logo, after the mockup and the first order are gone", async () => {
  await moveOrder("order-0", "approved");
  const first = await addPayment("order-0", { amountCents: 5000, date: "2026-01-02", note: "" });
  await save(mockup, "LATER");
  await deleteMockup(mockup.id);
  const again = await reorder("order-0");
  await deleteOrder("order-0");
  await restart();

  expect(again).toMatchObject({
    number: 1002,
    status: "pending",
    payments: [],
    dueDate: null,
    approvedAt: null,
  });
  expect(again.lines.map((line) => line.unitPriceCents)).toEqual(
    first.lines.map((line) => line.unitPriceCents),
  );
  expect((await designOf(again.id)).made).toBe("FIRST");
  expect(await images.list()).toContain(logo);

  await recoverMockup(again.lines[0].approvedDesignId);
  const [recovered] = (await wholeShop()).mockups;
  await save(recovered, "REVISED");
  expect(await designOf(again.id)).toMatchObject({ made: "FIRST", latest: "REVISED" });
});

test("a payment that is recorded late takes its place by date", async () => {
  const pay = (date, note) => addPayment("order-0", { amountCents: 5000, date, note });
  await pay("2026-02-01", "Balance");
  await pay("2026-02-01", "Tip");
  const { payments } = await pay("2026-01-02", "Deposit");
  expect(payments.map(({ note }) => note)).toEqual(["Deposit", "Balance", "Tip"]);
});

test("versions and their pictures stop growing", async () => {
  for (let round = 2; round <= 30; round++) await save(mockup, `ROUND ${round}`);
  await restart();
  const versions = await savedVersions(mockup.id);
  expect(versions).toHaveLength(MAX_VERSIONS + 1);
  expect([wording(versions[0]), wording(versions.at(-1))]).toEqual(["ROUND 30", "FIRST"]);
  expect(new Set(await images.list())).toEqual(
    new Set([logo, ...versions.map(({ thumbnailUri }) => thumbnailUri)]),
  );
});

test("the wipe takes payments, approved designs and the pictures that only they held, and leaves versions", async () => {
  await moveOrder("order-0", "approved");
  await addPayment("order-0", { amountCents: 5000, date: "2026-01-02", note: "Check 4411" });
  await deleteMockup(mockup.id);
  await save(await save(sampleMockup(1), "KEPT"), "KEPT TOO");
  await wipeOrderData();
  await restart();

  expect(await wholeShop()).toMatchObject({ orders: [], approvedDesigns: [], versions: [{}], mockups: [{}] });
  expect(await images.list()).toHaveLength(2);
});
