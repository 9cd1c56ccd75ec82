import type { Point } from "@/model/fields";
import { pause } from "@/render/pause";

import { seededRandom } from "./random";
import type { Thread } from "./threads";

/** A place on the edge, and the way in from it: a step of 1 along `inward` is 1 inside the edge, at corners too. */
interface Station {
  at: Point;
  inward: Point;
}

const STITCH_IN = 0.115;
/** A turn sharper than this gets a needle hole of its own. */
const CORNER_RADIANS = 0.6;
const SURVEY_STEP_IN = 0.008;

const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

const between = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

const inside = ({ at, inward }: Station, depth: number): Point => [
  at[0] + inward[0] * depth,
  at[1] + inward[1] * depth,
];

/** Cuts a line into equal steps of about `step`, and gives the start of each. */
function divide(line: Point[], step: number): Point[] {
  const lengths = line.slice(1).map((point, index) => distance(line[index]!, point));
  const total = lengths.reduce((sum, length) => sum + length, 0);
  const count = Math.max(1, Math.round(total / step));
  let [side, passed] = [0, 0];
  return Array.from({ length: count }, (_, index) => {
    const along = (index * total) / count;
    while (side < lengths.length - 1 && passed + lengths[side]! <= along) passed += lengths[side++]!;
    return between(line[side]!, line[side + 1]!, (along - passed) / (lengths[side] || 1));
  });
}

/** The needle holes of a closed row: one at each corner, and evenly spaced between, so that the row closes. */
export function needleHoles(ring: Point[]): Point[] {
  const points = ring.filter((point, index) => distance(ring.at(index - 1)!, point) > 1e-3);
  if (points.length < 3) return [];
  const corners: number[] = [];
  points.forEach((point, index) => {
    const [before, after] = [points.at(index - 1)!, points[(index + 1) % points.length]!];
    const turn =
      Math.atan2(after[1] - point[1], after[0] - point[0]) -
      Math.atan2(point[1] - before[1], point[0] - before[0]);
    const crowded = [corners[0], corners.at(-1)].some(
      (corner) => corner !== undefined && distance(points[corner]!, point) < STITCH_IN * 0.6,
    );
    if (Math.cos(turn) < Math.cos(CORNER_RADIANS) && !crowded) corners.push(index);
  });
  if (corners.length === 0) corners.push(0);
  const twice = [...points, ...points];
  const holes = corners.flatMap((corner, index) =>
    divide(twice.slice(corner, (corners[index + 1] ?? corners[0]! + points.length) + 1), STITCH_IN),
  );
  return holes.length < 3 ? [] : holes;
}

/** A lockstitch never lies quite in line: each one leaves its hole on one side and enters the next on the other. */
export function rowThreads(holes: Point[]): Thread[] {
  const random = seededRandom(3);
  return holes.map((from, index) => {
    const to = holes[(index + 1) % holes.length]!;
    const length = distance(from, to);
    const [dx, dy] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    const [gap, slant] = [0.002 + 0.002 * random(), 0.002 + 0.004 * random()];
    const [x, y] = [dx * gap - dy * slant, dy * gap + dx * slant];
    return { from: [from[0] + x, from[1] + y], to: [to[0] - x, to[1] - y], rise: 0.45 };
  });
}

/** Stations all around an edge, so spaced that threads `depthIn` long are never more than `pitchIn` apart. */
async function survey(edge: Point[], depthIn: number, pitchIn: number): Promise<Station[]> {
  const points = divide([...edge, edge[0]!], SURVEY_STEP_IN);
  await pause();
  const area = edge.reduce(
    (sum, [x, y], index) => sum + edge.at(index - 1)![0] * y - x * edge.at(index - 1)![1],
    0,
  );
  const span = Math.min(Math.round((depthIn * 1.2) / SURVEY_STEP_IN), points.length >> 3);
  const normal = (index: number, reach: number): Point => {
    const [before, after] = [points.at(index - reach)!, points[(index + reach) % points.length]!];
    const length = (distance(before, after) || 1) * Math.sign(area);
    return [(before[1] - after[1]) / length, (after[0] - before[0]) / length];
  };
  await pause();
  // Threads lean over as they near a corner, and lengthen to meet in a miter.
  const stations = points.map((at, index): Station => {
    const [leaning, square] = [normal(index, span), normal(index, 1)];
    const stretch = 1 / Math.max(0.55, leaning[0] * square[0] + leaning[1] * square[1]);
    return { at, inward: [leaning[0] * stretch, leaning[1] * stretch] };
  });
  await pause();
  const strides = stations.map((station, index) => {
    const before = stations.at(index - 1)!;
    const stride = distance(inside(before, depthIn), inside(station, depthIn));
    return Math.max(SURVEY_STEP_IN, Math.min(stride, 3 * SURVEY_STEP_IN));
  });
  const total = strides.reduce((sum, stride) => sum + stride, 0);
  const pitch = total / Math.round(total / pitchIn);
  const spaced: Station[] = [];
  let walked = 0;
  stations.forEach((station, index) => {
    const [before, stride] = [stations.at(index - 1)!, strides[index]!];
    while ((spaced.length + 0.5) * pitch < walked + stride) {
      const share = ((spaced.length + 0.5) * pitch - walked) / stride;
      spaced.push({
        at: between(before.at, station.at, share),
        inward: between(before.inward, station.inward, share),
      });
    }
    walked += stride;
  });
  return spaced;
}

/** Threads square to the edge, side by side. */
export async function satinBorder(edge: Point[], widthIn: number, pitchIn: number): Promise<Thread[]> {
  const random = seededRandom(4);
  return (await survey(edge, widthIn, pitchIn)).map((station) => ({
    from: inside(station, -0.006 - 0.004 * random()),
    to: inside(station, widthIn + 0.005 * random()),
    rise: 0.55,
  }));
}

/** Slanted threads wrapped over the edge, each locked by a link of the chain that runs along the inside. */
export async function merrowBorder(edge: Point[], widthIn: number, pitchIn: number): Promise<Thread[]> {
  const random = seededRandom(5);
  const stations = await survey(edge, widthIn, pitchIn);
  const ahead = (index: number, by: number): Station => stations[(index + by) % stations.length]!;
  const wraps = stations.map((station, index): Thread => ({
    from: inside(station, -0.012 - 0.005 * random()),
    to: inside(ahead(index, 3), widthIn - 0.008 + 0.005 * random()),
    rise: 0.9,
  }));
  const chain = stations.flatMap((station, index): Thread[] =>
    index % 2 === 0
      ? [{ from: inside(station, widthIn - 0.012), to: inside(ahead(index, 3), widthIn), rise: 0.5 }]
      : [],
  );
  return [...chain, ...wraps];
}

/** The fibers that a cut through cloth loosens. Most lie along the edge, and a few stray from it. */
export async function frayedEdge(edge: Point[]): Promise<Thread[]> {
  const random = seededRandom(6);
  const stations = await survey(edge, 0.02, 0.012);
  return stations.map((station, index) => ({
    from: inside(station, 0.003 + 0.008 * random()),
    to: inside(stations.at(index - 1 - Math.floor(3 * random()))!, 0.001 - 0.011 * random() ** 3),
    rise: 0.1,
  }));
}
