/** The side of each view's small copy. */
export const SMALL_PX = 512;

/** The light that white stands for in the `dyed` tile. */
export const BRIGHTEST = 1.5;

/** A view's tones image is one picture wide and this many tall. */
export const TONES_HEIGHT = 2.5;

/** The gray pictures in a tones image, in picture widths. Each covers the whole view. */
export const TILES = {
  dyed: { left: 0, top: 0, side: 1 },
  undyed: { left: 0, top: 1, side: 1 },
  camo: { left: 0, top: 2, side: 0.5 },
  grain: { left: 0.5, top: 2, side: 0.25 },
};

export type TileName = keyof typeof TILES;
