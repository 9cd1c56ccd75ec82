import type { Box } from "./pixels";

/** A crop is in fractions of the picture's width and height. */
export const WHOLE_PICTURE: Box = { x: 0, y: 0, width: 1, height: 1 };

const MIN_SIDE = 0.05;

export type CropEdge = "left" | "top" | "right" | "bottom";

export const edgesOf = ({ x, y, width, height }: Box): Record<CropEdge, number> => ({
  left: x,
  top: y,
  right: x + width,
  bottom: y + height,
});

const within = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Moves some of a crop's edges, keeping it inside the picture and never inside out. */
export function withEdges(crop: Box, moved: Partial<Record<CropEdge, number>>): Box {
  const was = edgesOf(crop);
  const x = within(moved.left ?? was.left, 0, was.right - MIN_SIDE);
  const y = within(moved.top ?? was.top, 0, was.bottom - MIN_SIDE);
  const right = within(moved.right ?? was.right, x + MIN_SIDE, 1);
  const bottom = within(moved.bottom ?? was.bottom, y + MIN_SIDE, 1);
  return { x, y, width: right - x, height: bottom - y };
}

/** Drags the edges named, or the whole crop when none is. */
export function dragCrop(crop: Box, edges: CropEdge[], across: number, down: number): Box {
  if (edges.length === 0) {
    const x = within(crop.x + across, 0, 1 - crop.width);
    return { ...crop, x, y: within(crop.y + down, 0, 1 - crop.height) };
  }
  const was = edgesOf(crop);
  const shift = { left: across, right: across, top: down, bottom: down };
  return withEdges(crop, Object.fromEntries(edges.map((edge) => [edge, was[edge] + shift[edge]])));
}
