import { withFittedText } from "./artEdits";
import { fitsIn, type MeasureText, MIN_TEXT_IN, roomFor, textFootprint } from "./artFit";
import type { Point } from "./fields";
import type { PatchDesign } from "./patch";
import { sidesOf } from "./sides";

/** 1 arches over the top, -1 under the bottom, and 0 is straight. */
export type ArchWay = -1 | 0 | 1;

/** The tightest arch on offer has a radius of half an inch. */
export const MAX_ARCH = 2;

/** How far the edge reaches up (1) or down (-1) from the center at `x`. */
function reachAt(edge: Point[], x: number, way: ArchWay): number {
  const crossings = sidesOf(edge)
    .filter(([from, to]) => from[0] <= x !== to[0] <= x)
    .map(([from, to]) => from[1] + ((x - from[0]) / (to[0] - from[0])) * (to[1] - from[1]));
  return Math.max(0, ...crossings.map((y) => -way * y));
}

/**
 * Bends a line to follow the patch's top or bottom edge, gently where that edge is straight, and moves it there
 * unless other art is in the way.
 */
export function withArch(patch: PatchDesign, id: string, way: ArchWay, measure: MeasureText): PatchDesign {
  const text = patch.texts.find((layer) => layer.id === id);
  if (!text || way === 0) return withFittedText(patch, id, { arch: 0 }, measure);

  const room = roomFor(id, patch, measure);
  const halfChord = patch.widthIn * 0.3;
  const reach = reachAt(room.edge, 0, way);
  const drop = reach - (reachAt(room.edge, -halfChord, way) + reachAt(room.edge, halfChord, way)) / 2;
  const edgeRadius = Math.min(patch.widthIn, drop > 0 ? (halfChord ** 2 + drop ** 2) / (2 * drop) : Infinity);
  // Lettering around an edge is at most about an eighth of the patch.
  const size = text.fitSize ? Math.min(text.fitSize, Math.min(patch.widthIn, patch.heightIn) / 8) : text.size;
  const { top, bottom } = measure(text);
  const inset = room.marginIn + 0.03 + size * ((way > 0 ? -top : bottom) + (text.outline?.width ?? 0));
  const arch = way / Math.max(1 / MAX_ARCH, edgeRadius - inset);

  const least = Math.max(MIN_TEXT_IN, Math.min(size, text.size) * 0.6);
  // A pointed top has room only some way down.
  const atEdge = [1, 0.8, 0.6]
    .map((share) => ({
      arch,
      x: 0.5,
      y: 0.5 - (way * (reach - inset) * share) / patch.heightIn,
      rotation: 0,
    }))
    .find((pose) => fitsIn(room, textFootprint({ ...text, ...pose, size: least }, patch, measure)));
  return withFittedText(patch, id, atEdge ? { ...atEdge, fitSize: text.fitSize && size } : { arch }, measure);
}
