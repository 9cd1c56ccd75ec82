import { pause } from "@/render/pause";

import type { Regions } from "./regions";

/** One stitch in grid cells: its middle, its direction as a unit vector, and how far it runs each way. */
export interface Chord {
  x: number;
  y: number;
  dx: number;
  dy: number;
  ahead: number;
  behind: number;
  label: number;
}

/** A stroke narrower than this many cells cannot be crossed, and takes a running stitch along it. */
const THINNEST = 1.9;
const RUNNING_PITCHES = 5;
const SEED_STEP = 3;
const NORMAL_RADIUS = 3;
/** An edge steers the stitches only while they meet it within about 40 degrees of square. */
const SQUARE_ENOUGH = 0.76;
const STEERING = 0.55;

const AROUND: number[] = [];
for (let y = -NORMAL_RADIUS; y <= NORMAL_RADIUS; y++)
  for (let x = -NORMAL_RADIUS; x <= NORMAL_RADIUS; x++)
    if (x * x + y * y <= NORMAL_RADIUS ** 2 + 1) AROUND.push(x, y);

/**
 * Lays satin as a digitizer does. A column starts where a stroke is straightest and grows both ways, one stitch
 * every `pitch` cells, each square to the stroke's two sides. It runs straight through a junction, and ends where
 * it meets a cell that is `covered`, which it marks as it goes. Returns the stitches from the bottom up.
 */
export async function satinStitches(
  regions: Regions,
  covered: Uint8Array,
  pitch: number,
  longest: number,
): Promise<Chord[]> {
  const { labels, width, height } = regions;
  const cellAt = (x: number, y: number): number => (y | 0) * width + (x | 0);

  function reach(x: number, y: number, dx: number, dy: number, label: number, limit = longest): number {
    let run = 1;
    while (run < limit && labels[((y + dy * run) | 0) * width + ((x + dx * run) | 0)] === label) run++;
    return run - (labels[cellAt(x + dx * (run - 0.5), y + dy * (run - 0.5))] === label ? 0.25 : 0.75);
  }

  function outward(x: number, y: number, label: number): { dx: number; dy: number } {
    const cell = cellAt(x, y);
    let dx = 0;
    let dy = 0;
    for (let index = 0; index < AROUND.length; index += 2) {
      if (labels[cell + AROUND[index + 1]! * width + AROUND[index]!] !== label) continue;
      dx -= AROUND[index]!;
      dy -= AROUND[index + 1]!;
    }
    const length = Math.hypot(dx, dy) || 1;
    return { dx: dx / length, dy: dy / length };
  }

  /** The angle from a stitch's direction to the edge that it ends on, or null when it only grazes it. */
  function turnToEdge(
    x: number,
    y: number,
    dx: number,
    dy: number,
    run: number,
    label: number,
  ): number | null {
    const normal = outward(x + dx * run, y + dy * run, label);
    return normal.dx * dx + normal.dy * dy > SQUARE_ENOUGH ? dx * normal.dy - dy * normal.dx : null;
  }

  function cover({ x, y, dx, dy, ahead, behind, label }: Chord): void {
    for (let across = -pitch * 0.6; across <= pitch * 0.61; across += pitch * 0.3) {
      for (let along = -behind; along <= ahead + 0.5; along += 0.9) {
        const cell = ((y + dy * along + dx * across) | 0) * width + ((x + dx * along - dy * across) | 0);
        if (labels[cell] === label) covered[cell] = 1;
      }
    }
  }

  function grow(seed: Chord, side: 1 | -1): Chord[] {
    const column: Chord[] = [];
    const { label } = seed;
    let { x, y, dx, dy } = seed;
    let half = seed.ahead;
    let step = pitch;
    for (let tucked = false; !tucked && column.length < width + height;) {
      tucked = covered[cellAt(x - dy * side * (pitch + 1.2), y + dx * side * (pitch + 1.2))] === 1;
      x -= dy * side * step;
      y += dx * side * step;
      if (labels[cellAt(x, y)] !== label) break;
      const toAhead = reach(x, y, dx, dy, label);
      const toBehind = reach(x, y, -dx, -dy, label);
      const turnAhead =
        Math.abs(toAhead - half) < pitch * 1.3 ? turnToEdge(x, y, dx, dy, toAhead, label) : null;
      const turnBehind =
        Math.abs(toBehind - half) < pitch * 1.3 ? turnToEdge(x, y, -dx, -dy, toBehind, label) : null;
      // Where a side opens into another stroke the column keeps its width, but it takes in a short serif.
      const ahead = Math.min(
        toAhead,
        turnAhead !== null ? longest : turnBehind !== null ? 2 * half - toBehind : half,
      );
      const behind = Math.min(
        toBehind,
        turnBehind !== null ? longest : turnAhead !== null ? 2 * half - toAhead : half,
      );
      if (ahead + behind < THINNEST * 0.8 || ahead + behind > longest) break;
      const stitch = {
        x,
        y,
        dx,
        dy,
        label,
        ahead: toAhead < ahead + half + 1 ? toAhead : ahead,
        behind: toBehind < behind + half + 1 ? toBehind : behind,
      };
      column.push(stitch);
      cover(stitch);

      x += (dx * (ahead - behind)) / 2;
      y += (dy * (ahead - behind)) / 2;
      half = (ahead + behind) / 2;
      const pull = turnAhead !== null && turnBehind !== null ? STEERING : STEERING * 0.6;
      const widest = (pitch * 0.8) / half;
      const turn = Math.max(-widest, Math.min(widest, (pull * ((turnAhead ?? 0) + (turnBehind ?? 0))) / 2));
      const heading = Math.atan2(dy, dx) + turn;
      dx = Math.cos(heading);
      dy = Math.sin(heading);
      // Stitches crowd on the inside of a curve, so that none part on the outside.
      step = pitch - Math.abs(turn) * half * 0.6;
    }
    return column;
  }

  function chordThrough(x: number, y: number, dx: number, dy: number, label: number, limit = longest): Chord {
    const ahead = reach(x, y, dx, dy, label, limit / 2 + 1);
    const behind = reach(x, y, -dx, -dy, label, limit / 2 + 1);
    const [shift, half] = [(ahead - behind) / 2, (ahead + behind) / 2];
    return { x: x + dx * shift, y: y + dy * shift, dx, dy, ahead: half, behind: half, label };
  }

  const seeds: { chord: Chord; score: number }[] = [];
  function consider(x: number, y: number, label: number): void {
    const out = outward(x, y, label);
    const across = reach(x, y, -out.dx, -out.dy, label);
    if (across < THINNEST - 1 || across > longest - 1) return;
    const far = outward(x - out.dx * across, y - out.dy * across, label);
    if (far.dx * out.dx + far.dy * out.dy > -0.9) return;
    const heading = Math.atan2(far.dy - out.dy, far.dx - out.dx);
    const [midX, midY] = [x - (out.dx * across) / 2, y - (out.dy * across) / 2];
    const [dx, dy] = [Math.cos(heading), Math.sin(heading)];
    const run = reach(midX, midY, -dy, dx, label) + reach(midX, midY, dy, -dx, label);
    if (run > across)
      seeds.push({ chord: chordThrough(midX, midY, dx, dy, label), score: run - across * 0.3 });
  }
  for (let y = 1; y < height - 1; y++) {
    if (y % 8 === 0) await pause();
    for (let x = 1, cell = y * width + 1; x < width - 1; x++, cell++) {
      const label = labels[cell]!;
      if (label === 0 || covered[cell]) continue;
      const onLeft = y % SEED_STEP === 0 && labels[cell - 1] !== label;
      if (onLeft || (x % SEED_STEP === 0 && labels[cell - width] !== label))
        consider(x + 0.5, y + 0.5, label);
    }
  }

  const columns: Chord[][] = [];
  function start(seed: Chord): void {
    if (seed.ahead * 2 < THINNEST) return;
    cover(seed);
    columns.push([...grow(seed, -1).reverse(), seed, ...grow(seed, 1)]);
  }
  for (const { chord } of seeds.sort((a, b) => b.score - a.score)) {
    if (covered[cellAt(chord.x, chord.y)]) continue;
    start(chord);
    await pause();
  }

  const isHairline = (cell: number, label: number): boolean =>
    (labels[cell - 1] !== label && (labels[cell + 1] !== label || labels[cell + 2] !== label)) ||
    (labels[cell - width] !== label &&
      (labels[cell + width] !== label || labels[cell + 2 * width] !== label));

  // What is left is hairlines, and the dots, tips and corners of junctions, which have no two parallel sides.
  const running: Chord[] = [];
  for (let y = 0; y < height; y++) {
    if (y % 4 === 0) await pause();
    for (let x = 0, cell = y * width; x < width; x++, cell++) {
      const label = labels[cell]!;
      if (label === 0 || covered[cell]) continue;
      const isLine = isHairline(cell, label);
      if (!isLine && (x % 2 === 1 || y % 2 === 1)) continue;
      // A line is followed the longest way, and anything else is crossed the shortest.
      const limit = isLine ? pitch * RUNNING_PITCHES : longest;
      let best = chordThrough(x + 0.5, y + 0.5, 1, 0, label, limit);
      for (let heading = Math.PI / 8; heading < 3; heading += Math.PI / 8) {
        const chord = chordThrough(x + 0.5, y + 0.5, Math.cos(heading), Math.sin(heading), label, limit);
        if (isLine ? chord.ahead > best.ahead : chord.ahead < best.ahead) best = chord;
      }
      if (!isLine) start(best);
      else if (best.ahead >= 1) {
        cover(best);
        running.push(best);
      }
    }
  }
  return [...running, ...columns.reverse().flat()];
}
