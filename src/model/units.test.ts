import { formatSize, parseLength } from "./units";

test.each(["2.5", " 2,5 ", "2 1/2", "2-1/2 in", "2½", '2.5"', "2.5”", "2.5″", "5/2", "63.5mm", "6,35 CM"])(
  "%s is two and a half inches",
  (typed) => expect(parseLength(typed, "in")).toBeCloseTo(2.5),
);

test("a bare number is in the shop's units", () => expect(parseLength("50.8", "mm")).toBeCloseTo(2));

test.each(["", "wide", "-2", "1/0", "2 x 3", "1.2.3"])("%p is not a length", (typed) =>
  expect(parseLength(typed, "in")).toBeNull(),
);

test("a size is shown in either unit", () => {
  expect(formatSize(3, 2.254, "in")).toBe("3 × 2.25 in");
  expect(formatSize(3, 2, "mm")).toBe("76.2 × 50.8 mm");
});
