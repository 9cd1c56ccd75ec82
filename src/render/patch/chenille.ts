import { pause } from "@/render/pause";

import { seededRandom } from "./random";
import { cellToInches, regionsOf, type Figure } from "./regions";
import { sew, type Sewing, type Thread } from "./threads";

const CELLS_PER_IN = 110;
const LOOP_PITCH_IN = 0.024;
const LOOP_WIDTH_IN = 0.036;

/** The figure as a pile of loops, one sewing for each of its colors. */
export async function tuft(figure: Figure, mostCells: number): Promise<Sewing[]> {
  const regions = regionsOf(figure, CELLS_PER_IN, mostCells / 2);
  const { cellsPerIn, labels, colorCount, width, height } = regions;
  const pitch = Math.max(LOOP_PITCH_IN * cellsPerIn, 1.8);
  const widthIn = (LOOP_WIDTH_IN * pitch) / cellsPerIn / LOOP_PITCH_IN;
  const random = seededRandom(2);
  const labelAt = (x: number, y: number): number => labels[(y | 0) * width + (x | 0)] ?? 0;
  const loops = Array.from({ length: colorCount }, (): Thread[] => []);
  for (let row = pitch; row < height - pitch; row += pitch * 0.8) {
    await pause();
    for (let column = pitch * random(); column < width - pitch; column += pitch * 0.85) {
      const x = column + (random() - 0.5) * pitch * 0.7;
      const y = row + (random() - 0.5) * pitch * 0.7;
      const label = labelAt(x, y);
      if (label === 0) continue;
      const heading = random() * 2 * Math.PI;
      const reach = (widthIn / 2) * cellsPerIn * (1 + 0.35 * random());
      // The pile is a cushion: it rolls down at its edge, into the light on one side and out of it on the other.
      let rise = 0.42 + 0.45 * random();
      for (let far = pitch * 0.8; far < pitch * 2; far += pitch) {
        if (labelAt(x - far * 0.55, y - far * 0.83) !== label) rise += 0.05;
        if (labelAt(x + far * 0.55, y + far * 0.83) !== label) rise -= 0.2;
      }
      const dx = Math.cos(heading) * reach;
      const dy = Math.sin(heading) * reach;
      const from = cellToInches(regions, x - dx, y - dy);
      loops[label - 1]!.push({ from, to: cellToInches(regions, x + dx, y + dy), rise });
    }
  }
  const yarn = { widthIn, sheen: 0.22, twist: 1, shadow: 0.2, looped: true };
  const sewings: Sewing[] = [];
  for (const ofOneColor of loops) {
    await pause();
    sewings.push(
      await sew(
        ofOneColor.sort((a, b) => a.rise - b.rise),
        yarn,
      ),
    );
  }
  return sewings;
}
