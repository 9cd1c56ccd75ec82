import { patchesOf } from "@/render/lineup";

import { sampleMockup, sampleOrder } from "../../tools/shop/sampleRecords";
import { onOrderedHats } from "./onOrderedHats";

const BEANIE = { hatModelId: "yp-classics-1501kc", colorwayId: "gold" };
const NAVY = { hatModelId: "richardson-112", colorwayId: "navy" };
const shown = { ...sampleMockup(0), lineup: [BEANIE, NAVY] };
const [line] = sampleOrder(0, shown.id).lines;

const ordered = (mockup, ...blanks) =>
  onOrderedHats(
    { key: mockup.id, mockup },
    blanks.map((blank) => ({ ...line, blank })),
  );
const sizes = (mockup) => patchesOf(mockup).map(({ angle, widthIn }) => [angle, widthIn]);

test("an order's production files name each hat that was ordered, and none that was only shown", () => {
  const mockup = ordered(shown, NAVY, { ...NAVY });
  expect(mockup).toMatchObject({ ...NAVY, lineup: [] });
  expect(sizes(mockup)).toEqual(sizes(shown));
});

test("the approved size holds on a smaller hat", () => {
  const large = { ...shown, placements: {}, patch: { ...shown.patch, widthIn: 4, heightIn: 3 } };
  expect(ordered(large, BEANIE)).toMatchObject(BEANIE);
  expect(sizes(ordered(large, BEANIE))).toEqual(sizes(large));
});

test("no approved patch is dropped because an ordered hat lacks its view", () => {
  const topped = {
    ...shown,
    placements: { ...shown.placements, top: { x: 0, y: 0, scale: 0.4, rotation: 0 } },
  };
  expect(sizes(topped)).toHaveLength(2);
  expect(sizes(ordered(topped, BEANIE))).toEqual(sizes(topped));
});
