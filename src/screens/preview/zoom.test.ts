import fc from "fast-check";

import { MOST_ZOOM, zoomedBy } from "./zoom";

const LIMITS = {
  home: { x: 0, y: 200, scale: 400 },
  view: { width: 400, height: 800 },
  frame: { width: 1, height: 1 },
};

test("zooming keeps the point under the finger", () => {
  const { x, y, scale } = zoomedBy(LIMITS.home, 3, [150, 420], LIMITS);
  expect([(150 - x) / scale, (420 - y) / scale, scale]).toEqual([150 / 400, 220 / 400, 1200]);
});

test("no run of zooms passes the limits or loses the picture", () => {
  const step = fc.tuple(fc.double({ min: 0, max: 8, noNaN: true }), fc.nat(400), fc.nat(800));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { x, y, scale } = steps.reduce(
        (camera, [by, ...at]) => zoomedBy(camera, by, at, LIMITS),
        LIMITS.home,
      );
      expect(scale).toBeGreaterThanOrEqual(400);
      expect(scale).toBeLessThanOrEqual(400 * MOST_ZOOM);
      expect(x <= 0 && x + scale >= 399.999 && y < 400 && y + scale > 400).toBe(true);
    }),
    { seed: 5 },
  );
});
