import { pause } from "@/render/pause";

import { seededRandom } from "./random";
import { cellToInches, type Regions } from "./regions";
import type { Thread, Yarn } from "./threads";

export const loopYarn = (pitchIn: number): Yarn => ({
  widthIn: pitchIn * 1.7,
  sheen: 0.34,
  twist: 1,
  shadow: 0.2,
  looped: true,
});

/** Covers the wide areas with loops, by color, the lowest first. */
export async function pileLoops(regions: Regions, wide: Uint8Array, pitchIn: number): Promise<Thread[][]> {
  const { cellsPerIn, labels, colorCount, width, height } = regions;
  const pitch = pitchIn * cellsPerIn;
  const radius = (loopYarn(pitchIn).widthIn / 2) * cellsPerIn;
  const random = seededRandom(2);
  const labelAt = (x: number, y: number): number => {
    const cell = (y | 0) * width + (x | 0);
    return x >= 0 && x < width && wide[cell] ? labels[cell]! : 0;
  };
  const loops = Array.from({ length: colorCount }, (): Thread[] => []);
  for (let row = 0; row < height; row += pitch * 0.8) {
    await pause();
    for (let column = pitch * random(); column < width; column += pitch * 0.85) {
      const x = column + (random() - 0.5) * pitch * 0.7;
      const y = row + (random() - 0.5) * pitch * 0.7;
      const label = labelAt(x, y);
      if (label === 0) continue;
      const heading = random() * 2 * Math.PI;
      const reach = radius * (0.9 + 0.35 * random());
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
  for (const ofOneColor of loops) {
    await pause();
    ofOneColor.sort((a, b) => a.rise - b.rise);
  }
  return loops;
}
