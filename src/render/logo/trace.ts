import { PathVerb, type PathCommand } from "@shopify/react-native-skia";
import { contours } from "d3-contour";
import fitCurve from "fit-curve";

import type { Point } from "@/model/fields";
import type { Pixels } from "@/model/pixels";
import { simplified } from "@/model/sides";
import { pause } from "@/render/pause";

/** How far a fitted curve or line may stray from the traced edge. */
const FIT_ERROR_PX = 0.3;
/** A turn is measured between the points this many steps before and after. */
const CORNER_SPAN = 3;
const CORNER_RADIANS = 0.75;
/** Fitting takes longer than in proportion to a run's length, so long runs are cut. */
const LONGEST_RUN = 240;

/**
 * The edges where a picture is half covered, placed between pixels by their alpha. Each shape is its outer ring and
 * then its holes. Rings do not repeat their first point.
 */
export function traceShapes({ width, height, data }: Pixels): Point[][][] {
  const alphas = new Uint8Array(width * height);
  for (let index = 0; index < alphas.length; index++) alphas[index] = data[index * 4 + 3]!;
  const { coordinates } = contours()
    .size([width, height])
    .contour(alphas as unknown as number[], 127.5);
  return coordinates.map((rings) => rings.map((ring) => ring.slice(1) as Point[]));
}

function cornersOf(ring: Point[]): number[] {
  const turns = ring.map(([x, y], index) => {
    const [beforeX, beforeY] = ring.at(index - CORNER_SPAN)!;
    const [afterX, afterY] = ring[(index + CORNER_SPAN) % ring.length]!;
    const change = Math.abs(Math.atan2(afterY - y, afterX - x) - Math.atan2(y - beforeY, x - beforeX));
    return Math.min(change, 2 * Math.PI - change);
  });
  const turnAt = (index: number): number => turns.at(index % ring.length)!;
  return ring.flatMap((_, index) => {
    const turn = turns[index]!;
    const sharpest =
      turn > CORNER_RADIANS &&
      [1, 2].every((step) => turn > turnAt(index - step) && turn >= turnAt(index + step));
    return sharpest ? [index] : [];
  });
}

function fitRun(run: Point[]): PathCommand[] {
  if (simplified(run, FIT_ERROR_PX).length === 2) return [[PathVerb.Line, ...run.at(-1)!]];
  return fitCurve(run, FIT_ERROR_PX ** 2).map(([, ...points]) => [PathVerb.Cubic, ...points.flat()]);
}

/** A ring as lines and curves, with its corners kept sharp. */
export async function fitRing(ring: Point[]): Promise<PathCommand[]> {
  const corners = cornersOf(ring);
  const first = corners[0] ?? 0;
  const twice = [...ring, ...ring];
  const commands: PathCommand[] = [[PathVerb.Move, ...ring[first]!]];
  let from = first;
  for (const corner of [...corners.slice(1), first + ring.length]) {
    // A ring with one corner or none is fitted in halves, since a run that ends where it starts has no direction.
    const pieces = Math.max(corners.length < 2 ? 2 : 1, Math.ceil((corner - from) / LONGEST_RUN));
    for (let left = pieces; left > 0; left--) {
      const to = from + Math.round((corner - from) / left);
      commands.push(...fitRun(twice.slice(from, to + 1)));
      from = to;
      await pause();
    }
  }
  return [...commands, [PathVerb.Close]];
}
