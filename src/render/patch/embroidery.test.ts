import { Skia } from "@shopify/react-native-skia";
import { polygonContains } from "d3-polygon";

import { needleHoles } from "./edgeThreads";
import { embroider, SATIN_PITCH_IN } from "./embroidery";
import { rgbOf } from "./paints";

const GAUGE = { pitchIn: SATIN_PITCH_IN, widestSatinIn: 0.2, mostCells: 60_000 };

/** Bars of color, each [color, x, y, width, height], within one square inch. */
const figureOf = (colors, bars) => ({
  boxIn: { x: 0, y: 0, width: 1, height: 1 },
  palette: colors.map(rgbOf),
  draw(canvas) {
    const paint = Skia.Paint();
    for (const [color, ...rect] of bars) {
      paint.setColor(Skia.Color(color));
      canvas.drawRect(Skia.XYWHRect(...rect), paint);
    }
  },
});

const quadsOf = ({ batches }) =>
  batches.flatMap(({ corners }) =>
    Array.from({ length: corners.length / 4 }, (_, quad) =>
      corners.slice(quad * 4, quad * 4 + 4).map(({ x, y }) => [x, y]),
    ),
  );
const isLevel = ([from, to]) => Math.abs(to[0] - from[0]) > 5 * Math.abs(to[1] - from[1]);
const covers = (quads, point) => quads.some((quad) => polygonContains(quad, point));
const downward = (x) => Array.from({ length: 80 }, (_, step) => [x, 0.1 + step / 100]);

test("a stroke is crossed by satin, a wide area is filled and edged, and a hairline is followed", async () => {
  const bars = [
    ["black", 0.05, 0, 0.1, 1],
    ["black", 0.3, 0, 0.4, 1],
    ["black", 0.9, 0, 0.005, 1],
  ];
  const { areas, columns } = await embroider(figureOf(["black"], bars), GAUGE);
  const [fill, satin] = [quadsOf(areas[0]), quadsOf(columns[0])];
  const [across, along] = [satin.filter(isLevel), satin.filter((quad) => !isLevel(quad))];

  expect(downward(0.1).filter((point) => !covers(across, point))).toEqual([]);
  expect(downward(0.5).filter((point) => !covers(fill, point))).toEqual([]);
  expect(downward(0.32).filter((point) => !covers(across, point))).toEqual([]);
  expect(downward(0.5).filter((point) => covers(satin, point))).toEqual([]);
  expect(downward(0.902).filter((point) => !covers(along, point))).toEqual([]);
  expect(downward(0.22).filter((point) => covers([...fill, ...satin], point))).toEqual([]);
});

test("where black meets white, no gray is sewn between them", async () => {
  const bars = [
    ["black", 0, 0, 1, 1],
    ["white", 0.5036, 0, 0.5, 1],
  ];
  const { areas, columns } = await embroider(figureOf(["black", "white", "gray"], bars), GAUGE);
  expect(areas.map((sewing) => quadsOf(sewing).length > 0)).toEqual([true, true, false]);
  expect(downward(0.5036).filter((point) => covers(quadsOf(columns[2]), point))).toEqual([]);
});

test("a row of stitches has a hole at each corner, and closes with no gap or doubled stitch", () => {
  const square = [
    [0, 0],
    [1.3, 0],
    [1.3, 0.7],
    [0, 0.7],
  ];
  const circle = Array.from({ length: 90 }, (_, step) => [
    Math.cos(step * (Math.PI / 45)),
    Math.sin(step * (Math.PI / 45)),
  ]);
  expect(needleHoles(square)).toEqual(expect.arrayContaining(square));
  for (const holes of [square, circle].map(needleHoles)) {
    const lengths = holes.map(([x, y], index) =>
      Math.hypot(x - holes.at(index - 1)[0], y - holes.at(index - 1)[1]),
    );
    expect(Math.max(...lengths) / Math.min(...lengths)).toBeLessThan(1.05);
  }
});
