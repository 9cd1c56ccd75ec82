import type { Point } from "./fields";

export const ANGLES = ["front", "angled", "side", "back", "top"] as const;
export type Angle = (typeof ANGLES)[number];

export const ANGLE_LABELS: Record<Angle, string> = {
  front: "Front",
  angled: "Angled",
  side: "Side",
  back: "Back",
  top: "Top",
};

export const HAT_STYLES = ["trucker", "snapback", "dad", "fitted", "beanie", "bucket", "other"] as const;
export type HatStyle = (typeof HAT_STYLES)[number];

/** The pieces of a hat that take a color of their own. */
export const HAT_PARTS = ["front", "back", "bill", "trim", "thread"] as const;
export type HatPart = (typeof HAT_PARTS)[number];

export interface Fabric {
  hex: string;
  pattern: "solid" | "heather" | "camo";
}

/**
 * Where the patch surface lands in a view's square image. Surface points are inches from the view's anchor,
 * x to the right and y down. Point (column, row) is at (leftIn + column * stepIn, topIn + row * stepIn).
 */
export interface WarpGrid {
  columns: number;
  rows: number;
  leftIn: number;
  topIn: number;
  stepIn: number;
  /** x and y of each point, row by row, as fractions of the image's side. */
  points: number[];
}

/** A surface that takes a patch: a view of a hat, or a photo. */
export interface PatchSurface {
  /** Where the patch's center may go, in surface inches. Convex, and holds the anchor. */
  patchArea: Point[];
  /** The panel that can take a patch, in surface inches. */
  fitArea: Point[];
  warp: WarpGrid;
}

export interface HatView extends PatchSurface {
  /** Names the baked images, as `construction/angle`. Every colorway of a construction shares them. */
  image: string;
}

export interface Colorway {
  /** Unique within its model. */
  id: string;
  name: string;
  swatch: string;
  parts: Record<HatPart, Fabric>;
  views: Partial<Record<Angle, HatView>> & { front: HatView };
}

export interface HatModel {
  id: string;
  brand: string;
  model: string;
  name: string;
  style: HatStyle;
  construction: string;
  sizes: string[];
  colorways: Colorway[];
}
