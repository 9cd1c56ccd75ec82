import { breakFor, nextBreak, priceBreaksFormSchema } from "./priceBreaks";

const BREAKS = [48, 12, 100].map((minQuantity) => ({ minQuantity, unitPriceCents: 3000 - 10 * minQuantity }));
const read = (...rows) =>
  priceBreaksFormSchema(".").safeParse({
    breaks: rows.map(([minQuantity, unitPriceCents]) => ({ minQuantity, unitPriceCents })),
  });

test.each([
  [11, undefined, 12],
  [47, 12, 48],
  [48, 48, 100],
  [5000, 100, undefined],
])("%i hats reach the break at %s, and the next is %s", (hats, reached, next) => {
  expect([breakFor(BREAKS, hats)?.minQuantity, nextBreak(BREAKS, hats)?.minQuantity]).toEqual([
    reached,
    next,
  ]);
});

test("typed breaks are sorted, and one with no price or a quantity that is taken is refused", () => {
  expect(read(["48", "$22"], ["12", "26,50"]).data.breaks).toEqual([
    { minQuantity: 12, unitPriceCents: 2650 },
    { minQuantity: 48, unitPriceCents: 2200 },
  ]);
  expect(read(["12", ""]).error.issues).toMatchObject([{ message: "Enter a price" }]);
  expect(read(["12", "26"], ["12", "22"]).error.issues).toMatchObject([
    { path: ["breaks", 1, "minQuantity"] },
  ]);
});
