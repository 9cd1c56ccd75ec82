import type { Angle, PatchSurface, WarpGrid } from "@/model/hat";

/** A view as views.json holds it. Its grid is one string, which costs next to nothing to parse at start-up. */
export interface PackedView extends Omit<PatchSurface, "warp"> {
  warp: Omit<WarpGrid, "points"> & { bends: string };
}

export interface PackedViews {
  /** The image name of each angle. Constructions that look alike from an angle share it. */
  constructions: Record<string, Partial<Record<Angle, string>>>;
  views: Record<string, PackedView>;
}

const STEPS_PER_SIDE = 8192;

/** Where coordinate `i` would be if the two points before it went on in a straight line. */
const expected = (steps: number[], i: number): number => 2 * (steps[i - 2] ?? 0) - (steps[i - 4] ?? 0);

export function packView({ warp: { points, ...grid }, ...areas }: PatchSurface): PackedView {
  const steps = points.map((fraction) => Math.round(fraction * STEPS_PER_SIDE));
  return {
    ...areas,
    warp: { ...grid, bends: steps.map((step, i) => step - expected(steps, i) || "").join() },
  };
}

export function unpackWarp({ bends, ...grid }: PackedView["warp"]): WarpGrid {
  const steps: number[] = [];
  for (const bend of bends.split(",")) steps.push(expected(steps, steps.length) + Number(bend));
  return { ...grid, points: steps.map((step) => step / STEPS_PER_SIDE) };
}
