import fc from "fast-check";

import { withArch } from "./arches";
import {
  plainText,
  withFittedText,
  withLayerMoved,
  withNewLogo,
  withNewText,
  withoutLayer,
  withTextSize,
  wordingOf,
} from "./artEdits";
import { logoFootprint, textFootprint } from "./artFit";
import { outlineProblem, withFewerPoints } from "./customOutline";
import { withFill, withMaterial, withSheet } from "./finishes";
import { endRun, record, redo, startHistory, undo } from "./history";
import { withLayout } from "./layoutEdits";
import { LAYOUTS } from "./layouts";
import { newPatch, starterMockup } from "./newMockup";
import { edgeIn } from "./outline";
import { parseHex, sheetOf, SHEETS, showsOn, THREADS } from "./palettes";
import { MATERIALS, patchDesignSchema } from "./patch";
import { ownWording } from "./sampleWording";
import { cornersOf, withContour, withCorners, withDrawnOutline, withPreset, withSize } from "./shapeEdits";
import { SHAPES } from "./shapes";
import { areaOf, boundsOf, liesApart, liesInside } from "./sides";

const seeded = { seed: 112, numRuns: 50 };
const measure = ({ content }) => ({ width: content.length * 0.9, top: -0.5, bottom: 0.5 });
const blank = newPatch({ id: "patch", now: "2026-01-01T00:00:00.000Z" });
const starter = starterMockup(
  { id: "mockup", now: blank.createdAt },
  { hatModelId: "hat", colorwayId: "black" },
);
const badge = { shades: ["#202020", "#e0e0e0"], threshold: 0.5, invert: false, lightShare: 0.4 };
const white = { shades: ["#ffffff", "#ffffff"], threshold: 0.5, invert: true, lightShare: 1 };
const black = { shades: ["#000000", "#000000"], threshold: 0.5, invert: false, lightShare: 0 };
const file = (width = 300, height = 200) => ({
  fileUri: `${"a".repeat(64)}.png`,
  visible: { x: 900, y: 40, width, height },
});
const worded = (patch, content = "Rio Grande") =>
  withNewText(patch, plainText(patch, `t${patch.texts.length}`, content), measure);
const inches = fc.integer({ min: 50, max: 600 }).map((hundredths) => hundredths / 100);

function expectTidy(patch) {
  expect(patchDesignSchema.safeParse(patch).error).toBeUndefined();
  const prints = patch.texts.map((text) => textFootprint(text, patch, measure));
  if (patch.logo) prints.push(logoFootprint(patch.logo, patch));
  for (const [index, print] of prints.entries()) {
    expect(liesInside(print, edgeIn(patch), 0.05)).toBe(true);
    for (const other of prints.slice(index + 1)) expect(liesApart(print, other, 0)).toBe(true);
  }
}

describe("outlines", () => {
  test("every preset at any size is a simple outline that can be edited as points", () => {
    expect(SHAPES.length).toBeGreaterThanOrEqual(14);
    fc.assert(
      fc.property(fc.constantFrom(...SHAPES), inches, inches, (shape, width, height) => {
        const patch = withPreset(blank, shape, [width, height], measure);
        expect(patchDesignSchema.safeParse(patch).error).toBeUndefined();
        expect(areaOf(patch.outline)).toBeGreaterThan(0.45);
        expect(cornersOf(patch).length).toBeLessThanOrEqual(12);
        expect(outlineProblem(cornersOf(patch))?.sides ?? []).toEqual([]);
      }),
      seeded,
    );
  });

  test("corners stay round when one side is stretched", () => {
    const edge = edgeIn(withSize(blank, [6, 2], measure));
    const corner = edge.filter(([x, y]) => x > 0 && y > 0);
    for (const [x, y] of corner) expect(Math.hypot(x - 2.7, y - 0.7)).toBeCloseTo(0.3, 3);
  });

  const ring = (radii) =>
    radii.map((radius, index) =>
      [Math.cos, Math.sin].map((f) => radius * f((index * 2 * Math.PI) / radii.length)),
    );
  const radius = fc.integer({ min: 60, max: 200 }).map((hundredths) => hundredths / 100);

  test("3 to 40 points around a center are taken, and keep their places", () => {
    fc.assert(
      fc.property(fc.array(radius, { minLength: 3, maxLength: 40, size: "max" }), (radii) => {
        const patch = withCorners(blank, ring(radii), 0);
        expect(areaOf(edgeIn(patch))).toBeCloseTo(areaOf(ring(radii)), 2);
      }),
      seeded,
    );
  });

  test("swapping two neighbors of a convex outline is refused, saying why", () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 40 }), fc.nat(), (count, pick) => {
        const points = ring(Array(count).fill(1));
        const [a, b] = [pick % count, (pick + 1) % count];
        [points[a], points[b]] = [points[b], points[a]];
        expect(() => withCorners(blank, points, 0)).toThrow(/crosses itself/);
      }),
      seeded,
    );
  });

  test("too few, too many, flat and repeated points are refused", () => {
    expect(outlineProblem(ring([1, 1])).message).toMatch(/at least 3/);
    expect(outlineProblem(ring(Array(41).fill(1))).message).toMatch(/at most 40/);
    expect(outlineProblem(ring([0.1, 0.1, 0.1])).message).toMatch(/too narrow/);
    expect(outlineProblem([...ring([1, 1, 1, 1]), [1, 0]])).not.toBeNull();
  });

  test("a traced contour may end where it began, and one that cannot be cut says what to change", () => {
    const traced = ring(Array(12).fill(1));
    expect(withContour(blank, [...traced, traced[0]], 0.2).outline).toHaveLength(12);
    expect(() => withContour(blank, ring(Array(12).fill(3.2)), 0.2)).toThrow(/Make the art smaller/);
    expect(() => withContour(blank, ring(Array(12).fill(0.2)), 0.2)).toThrow(/widen the margin/);
  });

  test("any points at all are either refused or make a patch whose rounded edge has its stated size", () => {
    const sixteenths = fc.integer({ min: -48, max: 48 }).map((count) => count / 16);
    const points = fc.array(fc.tuple(sixteenths, sixteenths), { minLength: 3, maxLength: 6 });
    fc.assert(
      fc.property(points, fc.constantFrom(0, 0.2, 1), (corners, radiusIn) => {
        fc.pre(outlineProblem(corners) === null);
        const patch = withDrawnOutline(starter.patch, corners, radiusIn, measure);
        expect(patchDesignSchema.safeParse(patch).error).toBeUndefined();
        const { width, height } = boundsOf(edgeIn(patch));
        expect([width, height]).toEqual([
          expect.closeTo(patch.widthIn, 4),
          expect.closeTo(patch.heightIn, 4),
        ]);
        expect(outlineProblem(cornersOf(patch))?.kind).not.toBe("crossing");
      }),
      seeded,
    );
  });

  test("a rounded outline opens again with its points where they were drawn", () => {
    const peaks = [
      [0, -1.25],
      [0.6, -0.4],
      [1, -0.8],
      [1.75, 0.9],
      [-1.75, 0.9],
    ];
    const { width, height } = boundsOf(cornersOf(withCorners(blank, peaks, 0.2)));
    expect([width, height]).toEqual([expect.closeTo(3.5, 1), expect.closeTo(2.15, 1)]);
  });

  test("a smaller drawn outline brings the art inside it", () => {
    const diamond = [
      [0, -1],
      [1.25, 0],
      [0, 1],
      [-1.25, 0],
    ];
    expectTidy(withDrawnOutline(worded(worded(blank)), diamond, 0, measure));
  });

  test("thinning a jagged contour never makes it cross", () => {
    fc.assert(
      fc.property(fc.array(radius, { minLength: 41, maxLength: 90 }), (radii) => {
        expect(outlineProblem(withFewerPoints(ring(radii), 40))).toBeNull();
      }),
      { ...seeded, numRuns: 20 },
    );
  });
});

describe("art", () => {
  test("a logo of any proportions and new text fit every shape, clear of each other, in either order", () => {
    const pixels = fc.integer({ min: 100, max: 1000 });
    fc.assert(
      fc.property(
        fc.constantFrom(...SHAPES),
        pixels,
        pixels,
        fc.boolean(),
        (shape, width, height, logoFirst) => {
          const patch = withPreset(blank, shape, shape.sizes[0], measure);
          const addLogo = (to) => withNewLogo(to, file(width, height), badge, measure);
          expectTidy(addLogo(patch));
          expectTidy(logoFirst ? worded(addLogo(patch)) : addLogo(worded(patch)));
        },
      ),
      seeded,
    );
  });

  test("text shrinks and grows back as it is typed, until its size is set", () => {
    const short = worded(blank, "Rio");
    const long = withFittedText(short, "t0", { content: "Rio Grande Cattle Company" }, measure);
    expectTidy(long);
    expect(long.texts[0].size).toBeLessThan(short.texts[0].size / 2);
    expect(withFittedText(long, "t0", { content: "Rio" }, measure)).toEqual(short);
    const set = withFittedText(withTextSize(short, "t0", 0.4), "t0", { content: "W".repeat(40) }, measure);
    expect(set.texts[0].size).toBe(0.4);
  });

  test("art that the user has placed stays put when more is added or removed", () => {
    const placed = withLayerMoved(worded(blank), "t0", { y: 0.25 });
    expectTidy(worded(placed));
    expect(withoutLayer(worded(placed), "t1", measure)).toEqual(placed);
  });

  test("resizing keeps the art in proportion", () => {
    const patch = withLayerMoved(worded(withNewLogo(blank, file(), badge, measure)), "logo", { x: 0.45 });
    const larger = withPreset(patch, SHAPES[0], [4.5, 3], measure);
    expect(larger.logo.scale).toBeCloseTo(patch.logo.scale);
    expect(larger.texts[0].size).toBeCloseTo(patch.texts[0].size * 1.5, 1);
  });

  test("sample lines give way to a logo, and a line that was typed over does not", () => {
    const addLogo = (to) => withNewLogo(to, file(), badge, measure);
    expect(addLogo(starter.patch).texts).toEqual([]);
    const typed = withFittedText(starter.patch, starter.patch.texts[0].id, { content: "BAR SEVEN" }, measure);
    expect(addLogo(typed).texts.map((text) => text.content)).toEqual(["BAR SEVEN"]);
    expectTidy(addLogo(typed));
  });

  test.each([1, -1])("a line arched %i follows the edge of a circle, and stays inside any shape", (way) => {
    const arched = (shape) =>
      withArch(worded(withPreset(blank, shape, shape.sizes[0], measure)), "t0", way, measure);
    const { texts, heightIn } = arched(SHAPES.find(({ id }) => id === "circle"));
    expect((0.5 - texts[0].y) * heightIn).toBeCloseTo(1 / texts[0].arch, 1);
    for (const shape of SHAPES) expectTidy(arched(shape));
  });

  test("wherever a gesture leaves a layer, its center is on the patch and the patch can be stored", () => {
    const far = fc.double({ min: -1000, max: 1000, noNaN: true });
    const move = fc.record({
      x: far,
      y: far,
      rotation: far,
      sizeFactor: fc.double({ min: 0.15, max: 6, noNaN: true }),
    });
    const start = withNewLogo(withArch(worded(blank), "t0", 1, measure), file(), badge, measure);
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constantFrom("t0", "logo"), move)), (moves) => {
        const patch = moves.reduce((to, [id, moved]) => withLayerMoved(to, id, moved), start);
        expect(patchDesignSchema.safeParse(patch).error).toBeUndefined();
        for (const { x, y } of [patch.logo, ...patch.texts])
          expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThanOrEqual(0.5);
      }),
      seeded,
    );
  });

  test("wording is cut at 40 characters and not inside one", () => {
    expect(wordingOf(`a\nb${"🧢".repeat(50)}`)).toBe(`a b${"🧢".repeat(37)}`);
  });

  test.each(LAYOUTS)("the $name layout keeps the user's logo and wording", (layout) => {
    expectTidy(withLayout(blank, layout, null, measure));
    for (const wording of [["Rio"], ["Rio Grande", "Cattle"], ["Rio", "Grande", "Cattle", "1952"]])
      for (const start of [blank, withNewLogo(blank, file(), badge, measure)]) {
        const patch = withLayout(
          wording.reduce((to, content) => worded(to, content), start),
          layout,
          badge,
          measure,
        );
        expect(ownWording(patch)).toEqual(wording);
        expect(patch.logo?.fileUri).toBe(start.logo?.fileUri);
        expectTidy(patch);
      }
  });
});

describe("finishes", () => {
  test("a sheet recolors engraving, and inverts a two-tone logo where it engraves light", () => {
    const patch = worded(withNewLogo(blank, file(), badge, measure));
    expect(patch.logo).toMatchObject({ mode: "oneColor", invert: false });
    const gold = withSheet(patch, SHEETS.blackGold, badge);
    expect(gold.texts[0].color).toBe(SHEETS.blackGold.engraveColor);
    expect(gold.logo).toMatchObject({ tint: SHEETS.blackGold.engraveColor, invert: true });
    expect(withSheet(gold, SHEETS.rawhide, badge)).toEqual(patch);
  });

  test("a mockup opens on a sheet that stands out from its hat", () => {
    const sheetOn = (hatColor) =>
      sheetOf(starterMockup({ id: "m", now: blank.createdAt }, starter, hatColor).patch);
    expect(["#8a8c8e", "#111111", "#a8702f"].map(sheetOn)).toEqual([
      SHEETS.rawhide,
      SHEETS.rawhide,
      SHEETS.blackGold,
    ]);
  });

  test("an all-white or all-black logo shows on every sheet and on cloth", () => {
    for (const sheet of Object.values(SHEETS))
      for (const tone of [white, black])
        expect(withSheet(withNewLogo(blank, file(), tone, measure), sheet, tone).logo.invert).toBe(
          tone === white,
        );
    const onCloth = (tone) =>
      withMaterial(withNewLogo(blank, file(), tone, measure), "woven", tone).logo.mode;
    expect([onCloth(white), onCloth(black)]).toEqual(["oneColor", "original"]);
  });

  test("text stays visible through any changes of material and color", () => {
    const change = fc.oneof(
      fc.constantFrom(...MATERIALS).map((material) => (patch) => withMaterial(patch, material, null)),
      fc.constantFrom(...THREADS).map(
        ({ hex }) =>
          (patch) =>
            withFill(patch, hex, null),
      ),
      fc.constantFrom(...Object.values(SHEETS)).map((sheet) => (patch) => withSheet(patch, sheet, null)),
    );
    fc.assert(
      fc.property(fc.array(change), (changes) => {
        const patch = changes.reduce((to, apply) => apply(to), worded(blank));
        expect(showsOn(patch.texts[0].color, patch.fillColor)).toBe(true);
      }),
      seeded,
    );
  });

  test("hex colors are read as people type them", () => {
    expect([" #C8202F ", "c8202f", "f00", "red", "#12345"].map(parseHex)).toEqual([
      "#c8202f",
      "#c8202f",
      "#ff0000",
      null,
      null,
    ]);
  });
});

test("undo walks back through one step for each run, and redo walks forward again", () => {
  const runs = fc.array(fc.array(fc.integer(), { minLength: 1 }));
  fc.assert(
    fc.property(runs, (drags) => {
      let history = startHistory(0);
      for (const drag of drags)
        history = endRun(drag.reduce((to, value) => record(to, value, "drag"), history));
      const steps = [0, ...drags.map((drag) => drag.at(-1))];
      for (const step of [...steps].reverse()) {
        expect(history.present).toBe(step);
        history = undo(history);
      }
      for (const step of steps) {
        expect(history.present).toBe(step);
        history = redo(history);
      }
      expect(record(undo(history), 1).future).toEqual([]);
    }),
    seeded,
  );
});
