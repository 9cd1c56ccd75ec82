import { pause } from "@/render/pause";

import type { Regions } from "./regions";
import type { Chord } from "./satin";

/** Neighboring colors are filled at different angles, so that each catches the light in its own way. */
const ANGLES = [-0.42, 0.7, 0.12, -1.05];
/** Where each row's needle holes fall, as a share of the stitch length, so that they never line up. */
const STAGGER = [0, 0.5, 0.25, 0.75];
const FAR = 30_000;
const CELLS_BETWEEN_PAUSES = 8192;

/** Marks with 1 each area that has room for a square of `side` cells, which is too wide for satin. */
export async function wideAreas({ labels, width }: Regions, side: number): Promise<Uint8Array> {
  const wide = new Uint8Array(labels.length);
  const squares = new Uint16Array(labels.length);
  for (let cell = width + 1; cell < labels.length; cell++) {
    if (cell % CELLS_BETWEEN_PAUSES === 0) await pause();
    const label = labels[cell]!;
    if (label === 0 || wide[cell]) continue;
    const above = cell - width;
    const inside = labels[cell - 1] === label && labels[above] === label && labels[above - 1] === label;
    squares[cell] = inside ? 1 + Math.min(squares[cell - 1]!, squares[above]!, squares[above - 1]!) : 1;
    if (squares[cell]! < side) continue;
    for (const open = [cell]; open.length > 0;) {
      let at = open.pop()!;
      while (labels[at - 1] === label && !wide[at - 1]) at--;
      for (; labels[at] === label && !wide[at]; at++) {
        wide[at] = 1;
        if (labels[at - width] === label && !wide[at - width]) open.push(at - width);
        if (labels[at + width] === label && !wide[at + width]) open.push(at + width);
      }
    }
  }
  return wide;
}

/** The regions less the insides of their wide areas, of which a band `depth` cells deep is left along the bare cloth. */
export async function withEdgesOnly(regions: Regions, wide: Uint8Array, depth: number): Promise<Regions> {
  const { labels, width } = regions;
  // Distances from the cloth in thirds of a cell, swept down the grid and then up it. An area that
  // has an outline of its own is shielded by it.
  const thirds = new Uint16Array(labels.length);
  for (let cell = 0; cell < labels.length; cell++) {
    if (cell % CELLS_BETWEEN_PAUSES === 0) await pause();
    if (labels[cell] === 0) continue;
    const above = cell - width;
    thirds[cell] = !wide[cell]
      ? FAR
      : Math.min(thirds[cell - 1]! + 3, thirds[above]! + 3, thirds[above - 1]! + 4, thirds[above + 1]! + 4);
  }
  const edges = labels.slice();
  for (let cell = labels.length - 1; cell >= 0; cell--) {
    if (cell % CELLS_BETWEEN_PAUSES === 0) await pause();
    if (!wide[cell]) continue;
    const below = cell + width;
    const nearest = Math.min(
      thirds[cell + 1]! + 3,
      thirds[below]! + 3,
      thirds[below - 1]! + 4,
      thirds[below + 1]! + 4,
    );
    thirds[cell] = Math.min(thirds[cell]!, nearest);
    if (thirds[cell]! > 3 * depth) edges[cell] = 0;
  }
  return { ...regions, labels: edges };
}

/** Covers the wide areas with rows `pitch` cells apart, of stitches `length` cells long, laid like bricks. */
export async function brickStitches(
  regions: Regions,
  wide: Uint8Array,
  pitch: number,
  length: number,
): Promise<Chord[]> {
  const { labels, width, height } = regions;
  const stitches: Chord[] = [];
  if (!wide.includes(1)) return stitches;
  for (const [group, angle] of ANGLES.slice(0, regions.colorCount).entries()) {
    const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
    const halfAlong = (width * Math.abs(dx) + height * Math.abs(dy)) / 2;
    const halfAcross = (width * Math.abs(dy) + height * Math.abs(dx)) / 2;
    for (let row = 0; row * pitch < 2 * halfAcross; row++) {
      if (row % 16 === 0) await pause();
      const startX = width / 2 - dy * (row * pitch - halfAcross) - dx * halfAlong;
      const startY = height / 2 + dx * (row * pitch - halfAcross) - dy * halfAlong;
      let hole = STAGGER[row % STAGGER.length]! * length;
      let open = null as Chord | null;
      for (let along = 0; along <= 2 * halfAlong; along++) {
        const x = startX + dx * along;
        const y = startY + dy * along;
        const cell = x >= 0 && x < width && y >= 0 ? (y | 0) * width + (x | 0) : 0;
        const label = wide[cell] && (labels[cell]! - 1) % ANGLES.length === group ? labels[cell]! : 0;
        if (along >= hole) {
          hole += length;
          open = null;
        }
        if (label === 0) open = null;
        else if (open?.label === label) open.ahead++;
        else stitches.push((open = { x, y, dx, dy, ahead: 0.5, behind: 0.5, label }));
      }
    }
  }
  return stitches;
}
