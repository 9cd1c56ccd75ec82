import { brickStitches, wideAreas, withEdgesOnly } from "./brickFill";
import { loopYarn, pileLoops } from "./chenille";
import { seededRandom } from "./random";
import { cellToInches, regionsOf, type Figure, type Regions } from "./regions";
import { satinStitches, type Chord } from "./satin";
import { sew, type Sewing, type Thread, type Yarn } from "./threads";

export interface Gauge {
  pitchIn: number;
  /** An area with room for a square of this side is too wide for satin. At 0, nothing is satin. */
  widestSatinIn: number;
  /** All of the top color counts as wide, as for a letter whose neighbors are. */
  filled?: boolean;
  /** Wide areas are a pile of loops this far apart, in place of brick fill. */
  loopPitchIn?: number;
  mostCells: number;
}

/** A figure's wide areas, and the satin that lies over them. Each has one sewing for each of the figure's colors. */
export type Stitching = Record<"areas" | "columns", Sewing[]>;

/** A machine's needle holes are 0.4 mm apart on each side, and its zigzag lays two threads between them. */
export const SATIN_PITCH_IN = 0.0105;
const CELLS_PER_PITCH = 2.2;
const FEWEST_CELLS_PER_LOOP = 2.6;
const LONGEST_SATIN_IN = 0.42;
/** Fill ends raggedly, so satin this wide is sewn over its edge. */
const FILL_EDGE_IN = 0.045;
const FILL_STITCH_IN = 0.14;

export const satinYarn = (pitchIn: number): Yarn => ({
  widthIn: pitchIn * 1.2,
  sheen: 1,
  twist: 0.45,
  shadow: 0.08,
});

function threadsOf(chords: Chord[], regions: Regions, pitch: number, rise: number): Thread[][] {
  const random = seededRandom(1);
  const threads = Array.from({ length: regions.colorCount }, (): Thread[] => []);
  for (const { x, y, dx, dy, ahead, behind, label } of chords) {
    // Thread pulls in as it is sewn, so each stitch is made a little longer at both ends.
    const back = behind + pitch * (0.25 + 0.35 * random());
    const on = ahead + pitch * (0.25 + 0.35 * random());
    const from = cellToInches(regions, x - dx * back, y - dy * back);
    threads[label - 1]!.push({ from, to: cellToInches(regions, x + dx * on, y + dy * on), rise });
  }
  return threads;
}

async function sewEach(byColor: Thread[][], yarn: Yarn): Promise<Sewing[]> {
  const sewings: Sewing[] = [];
  for (const threads of byColor) sewings.push(await sew(threads, yarn));
  return sewings;
}

/** Plans a figure as a digitizer would: satin across its strokes, and brick fill or loops over its wide areas. */
export async function embroider(figure: Figure, gauge: Gauge): Promise<Stitching> {
  const regions = await regionsOf(figure, CELLS_PER_PITCH / gauge.pitchIn, gauge.mostCells);
  const { cellsPerIn, colorCount, labels } = regions;
  const pitch = Math.max(gauge.pitchIn * cellsPerIn, 1.3);
  const yarn = satinYarn(pitch / cellsPerIn);
  const wide = gauge.filled
    ? labels.map((label) => Number(label === colorCount))
    : await wideAreas(regions, gauge.widestSatinIn * cellsPerIn);

  const satinOver = async (strokes: Regions, covered: Uint8Array): Promise<Sewing[]> => {
    const satin = await satinStitches(strokes, covered, pitch, LONGEST_SATIN_IN * cellsPerIn);
    return sewEach(threadsOf(satin, regions, pitch, 0.62), yarn);
  };

  if (gauge.loopPitchIn) {
    const loopPitchIn = Math.max(gauge.loopPitchIn, FEWEST_CELLS_PER_LOOP / cellsPerIn);
    const areas = await sewEach(await pileLoops(regions, wide, loopPitchIn), loopYarn(loopPitchIn));
    return { areas, columns: await satinOver(regions, wide) };
  }
  const bricks = await brickStitches(regions, wide, pitch, FILL_STITCH_IN * cellsPerIn);
  const areas = await sewEach(threadsOf(bricks, regions, pitch, 0.27), { ...yarn, sheen: 0.85 });
  const strokes = bricks.length > 0 ? await withEdgesOnly(regions, wide, FILL_EDGE_IN * cellsPerIn) : regions;
  return { areas, columns: await satinOver(strokes, new Uint8Array(labels.length)) };
}
