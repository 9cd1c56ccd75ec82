import { withPhoto } from "./edits";
import { newMockup } from "./newMockup";
import { LIGHT_STOPS, lightOver, TONE_GRID } from "./photoShading";
import { photoSurface, usualPhotoFit, withPhotoFit } from "./photoSurface";
import { seatOf, seen } from "./seat";

const FIT = usualPhotoFit(4 / 3);
const CENTERED = { x: 0, y: 0, scale: 1, rotation: 0 };

/** Where a point of the patch is in the photo, in inches from the patch's center. */
function seenIn(change, xIn, yIn, rotation = 0) {
  const seat = seatOf(photoSurface({ ...FIT, ...change }, rotation), { ...CENTERED, rotation });
  return seen(seat, xIn, yIn).map((value, axis) => (value - seat.offset[axis]) * FIT.spanIn);
}

describe("a patch on a photo", () => {
  test("lies as it is on a flat hat that faces the camera", () => {
    const [x, y] = seenIn({ curve: 0, tilt: 0 }, 1.5, 1);
    expect([x, y]).toEqual([expect.closeTo(1.5), expect.closeTo(1)]);
  });

  test("narrows on the side that is turned away", () => {
    expect(seenIn({ turn: 35 }, 1.5, 0)[0]).toBeLessThan(-seenIn({ turn: 35 }, -1.5, 0)[0] * 0.85);
  });

  test("bows up at its ends under a camera above, and down over one below", () => {
    expect(seenIn({ tilt: 50 }, 1.5, 0)[1]).toBeLessThan(-0.15);
    expect(seenIn({ tilt: -20 }, 1.5, 0)[1]).toBeGreaterThan(0.05);
  });

  test("takes the crown's curve with it when it is twisted", () => {
    const [x, y] = seenIn({ tilt: 50 }, 1.5, 0.75);
    expect(seenIn({ tilt: 50 }, 1.5, 0.75, 90)).toEqual([expect.closeTo(-y), expect.closeTo(x)]);
  });

  test("stays on its spot when the span changes", () => {
    const blank = newMockup(
      { id: "a", now: "2026-01-01T00:00:00.000Z" },
      { hatModelId: "a", colorwayId: "b" },
    );
    const before = withPhoto(blank, "photo.jpg", FIT, { ...CENTERED, x: 2, y: -1 });
    const spot = ({ photoFit, placements }) => seatOf(photoSurface(photoFit, 0), placements.front).offset;
    expect(spot(withPhotoFit(before, { spanIn: 30 }))).toEqual(
      spot(before).map((at) => expect.closeTo(at, 6)),
    );
  });
});

describe("the light on a patch", () => {
  const UNDER = { x: 0.4, y: 0.42, width: 0.2, height: 0.16 };
  const gray = (level) => [level, level, level];
  /** Green at the left, middle and right of a patch on a hat before a pale wall. */
  function across(cloth, { wall = gray(0.9), light = 0 } = {}) {
    const tones = Array.from({ length: TONE_GRID ** 2 }, (_, cell) => {
      const [x, y] = [(cell % TONE_GRID) / TONE_GRID, Math.floor(cell / TONE_GRID) / TONE_GRID];
      return Math.hypot(x - 0.5, y - 0.5) < 0.25 ? cloth(x, y) : wall;
    });
    const stops = lightOver(tones, { ...FIT, light }, UNDER, 3);
    const middle = (LIGHT_STOPS ** 2 - 1) / 2;
    return [-3, 0, 3].map((step) => stops[middle + step][1]);
  }

  test.each([gray(0.05), gray(0.85), [0.1, 0.15, 0.6]].map((color) => [color]))(
    "is full in a bright room, on a hat of color %j",
    (color) => expect(across(() => color)[1]).toBeGreaterThan(0.95),
  );

  test("falls off as the cloth's does", () => {
    const [left, middle, right] = across((x) => gray(0.5 + (0.5 - x) * 1.2));
    expect(left).toBeGreaterThan(middle);
    expect(right).toBeLessThan(middle * 0.85);
  });

  test("does not show a logo that it covers", () => {
    const navy = [0.1, 0.15, 0.4];
    const withLogo = across((x, y) => (x > 0.5 && x < 0.58 && Math.abs(y - 0.5) < 0.05 ? gray(0.9) : navy));
    expect(withLogo).toEqual(across(() => navy).map((level) => expect.closeTo(level, 2)));
  });

  test("is dimmer in a dim room, until it is corrected", () => {
    const dim = { wall: gray(0.4) };
    expect(across(() => gray(0.3), dim)[1]).toBeLessThan(0.8);
    expect(across(() => gray(0.3), { ...dim, light: 1 })[1]).toBe(1);
  });
});
