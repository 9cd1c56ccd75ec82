import { brickStitches, wideAreas } from "./brickFill";
import { seededRandom } from "./random";
import { cellToInches, regionsOf, type Figure } from "./regions";
import { satinStitches, type Chord } from "./satin";
import { sew, type Sewing, type Thread, type Yarn } from "./threads";

export interface Gauge {
  pitchIn: number;
  /** An area with room for a square of this side is filled like brickwork. */
  widestSatinIn: number;
  /** Fills all of the top color so, as for a letter whose neighbors are too wide for satin. */
  filled?: boolean;
  mostCells: number;
}

/** A machine's needle holes are 0.4 mm apart on each side, and its zigzag lays two threads between them. */
export const SATIN_PITCH_IN = 0.0105;
const CELLS_PER_PITCH = 2.2;
const LONGEST_SATIN_IN = 0.42;
const FILL_STITCH_IN = 0.14;

export const satinYarn = (pitchIn: number): Yarn => ({
  widthIn: pitchIn * 1.2,
  sheen: 1,
  twist: 0.45,
  shadow: 0.08,
});

/** The figure in satin columns and brick fill, one sewing for each of its colors. */
export async function embroider(figure: Figure, gauge: Gauge): Promise<Sewing[]> {
  const regions = regionsOf(figure, CELLS_PER_PITCH / gauge.pitchIn, gauge.mostCells);
  const { cellsPerIn, colorCount, labels } = regions;
  const pitch = Math.max(gauge.pitchIn * cellsPerIn, 1.3);
  const wide = gauge.filled
    ? labels.map((label) => Number(label === colorCount))
    : await wideAreas(regions, gauge.widestSatinIn * cellsPerIn);

  const random = seededRandom(1);
  const threads = Array.from({ length: colorCount }, (): Thread[] => []);
  const lay = ({ x, y, dx, dy, ahead, behind, label }: Chord, rise: number): void => {
    // Thread pulls in as it is sewn, so each stitch is made a little longer at both ends.
    const back = behind + pitch * (0.3 + 0.35 * random());
    const on = ahead + pitch * (0.3 + 0.35 * random());
    const from = cellToInches(regions, x - dx * back, y - dy * back);
    threads[label - 1]!.push({ from, to: cellToInches(regions, x + dx * on, y + dy * on), rise });
  };
  for (const chord of await brickStitches(regions, wide, pitch, FILL_STITCH_IN * cellsPerIn)) lay(chord, 0.2);
  for (const chord of await satinStitches(regions, wide, pitch, LONGEST_SATIN_IN * cellsPerIn))
    lay(chord, 0.62);

  const sewings: Sewing[] = [];
  for (const ofOneColor of threads) sewings.push(await sew(ofOneColor, satinYarn(pitch / cellsPerIn)));
  return sewings;
}
