import fc from "fast-check";

import { withLeftOff, withoutPlacement, withPlacement } from "./edits";
import { snapped } from "./grip";
import { ANGLES } from "./hat";
import { placementSchema } from "./mockup";
import { newMockup } from "./newMockup";
import { clampPlacement, defaultPlacement, madeAngles, overhangs, placementOn } from "./placement";
import { contains } from "./polygon";
import { distanceToSide, sidesOf } from "./sides";

const seeded = { seed: 112, numRuns: 100 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const poses = fc.record({
  x: between(-50, 50),
  y: between(-50, 50),
  scale: between(0.001, 40),
  rotation: between(-2000, 2000),
});
/** Star-shaped, so concave as often as not. */
const areas = fc
  .array(between(0.5, 3), { minLength: 5, maxLength: 16 })
  .map((radii) =>
    radii.map((radius, index) =>
      [Math.cos, Math.sin].map((f) => radius * f((index * 2 * Math.PI) / radii.length)),
    ),
  );
const box = (halfWidth, halfHeight) => [
  [-halfWidth, -halfHeight],
  [halfWidth, -halfHeight],
  [halfWidth, halfHeight],
  [-halfWidth, halfHeight],
];
const surface = { patchArea: box(1, 0.5), fitArea: box(2.5, 1.5) };
const mockup = newMockup(
  { id: "m", now: "2026-01-01T00:00:00.000Z" },
  { hatModelId: "hat", colorwayId: "black" },
);

test("a clamped center stays where it is inside the area, and goes to the nearest edge from outside", () => {
  fc.assert(
    fc.property(
      areas,
      fc.oneof(
        poses,
        poses.map((pose) => ({ ...pose, x: pose.x / 40, y: pose.y / 40 })),
      ),
      (patchArea, pose) => {
        const clamped = clampPlacement(pose, { patchArea });
        const gapOf = ({ x, y }) =>
          Math.min(...sidesOf(patchArea).map((side) => distanceToSide([x, y], side)));
        const moved = Math.hypot(clamped.x - pose.x, clamped.y - pose.y);
        if (contains(patchArea, pose.x, pose.y)) expect(moved).toBe(0);
        else expect([gapOf(clamped), moved]).toEqual([expect.closeTo(0, 6), expect.closeTo(gapOf(pose), 6)]);
        expect(placementSchema.safeParse(clamped).error).toBeUndefined();
        expect(Math.abs(clamped.rotation)).toBeLessThanOrEqual(180);
        expect(Math.cos(((clamped.rotation - pose.rotation) * Math.PI) / 180)).toBeCloseTo(1, 6);
      },
    ),
    seeded,
  );
});

test("the default placement is the largest, up to full size, that stays on the panel", () => {
  fc.assert(
    fc.property(between(0.4, 3), between(0.3, 2), (halfWidth, halfHeight) => {
      const panel = { ...surface, fitArea: box(halfWidth, halfHeight) };
      const placement = defaultPlacement(mockup.patch, panel);
      expect(overhangs(mockup.patch, placement, panel)).toBe(false);
      expect(placement.scale).toBeGreaterThan(Math.min(1, halfWidth / 1.5, halfHeight) - 0.011);
    }),
    seeded,
  );
});

test("placing one view changes no other, but for angled, which follows the front", () => {
  fc.assert(
    fc.property(fc.constantFrom(...ANGLES), poses, (angle, pose) => {
      const placement = clampPlacement(pose, surface);
      const placed = withPlacement(mockup, angle, placement);
      for (const view of ANGLES) {
        const follows = view === angle || (view === "angled" && angle === "front");
        const wanted = follows ? clampPlacement(placement, surface) : placementOn(mockup, view, surface);
        expect(placementOn(placed, view, surface)).toEqual(wanted);
      }
      expect(withoutPlacement(placed, angle)).toEqual(mockup);
      expect(madeAngles(withLeftOff(placed, angle, true))).not.toContain(angle);
      expect(withLeftOff(withLeftOff(placed, angle, true), angle, false)).toEqual(placed);
    }),
    seeded,
  );
});

test("a pose snaps to each center line by itself, and to level only while it is twisted", () => {
  const pose = { x: 0.02, y: 0.3, scale: 1, rotation: 92 };
  expect(snapped(pose, 0.05, true).pose).toEqual({ x: 0, y: 0.3, scale: 1, rotation: 90 });
  expect(snapped(pose, 0.05, false).pose.rotation).toBe(92);
});
