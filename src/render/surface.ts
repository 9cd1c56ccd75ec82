import { ClipOp, Skia, type SkCanvas, type SkImage, type SkSurface } from "@shopify/react-native-skia";

type Painter = (canvas: SkCanvas) => void;

/** The longest side that `paintTexture` and `paintImage` take. */
export const MAX_PAINT_PX = 2048;

/** A GPU loads and stores all of a surface for each pass, however little is drawn, so small pictures have their own. */
const SMALL_PAINT_PX = 512;

// A page has 16 WebGL contexts and each off-screen surface keeps one for good, so there are only ever these two.
const scratches = new Map<number, SkSurface>();

function snapshot(surface: SkSurface, width: number, height: number, paint: Painter): SkImage {
  const canvas = surface.getCanvas();
  const bounds = Skia.XYWHRect(0, 0, width, height);
  const depth = canvas.save();
  try {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.clear(Skia.Color("transparent"));
    paint(canvas);
  } finally {
    canvas.restoreToCount(depth);
  }
  surface.flush();
  return surface.makeImageSnapshot(bounds);
}

function paintOnGpu(sidePx: number, width: number, height: number, paint: Painter): SkImage {
  if (Math.max(width, height) > sidePx) throw new Error(`Cannot paint ${width} x ${height} px at once.`);
  const scratch = scratches.get(sidePx) ?? Skia.Surface.MakeOffscreen(sidePx, sidePx);
  if (!scratch) throw new Error("The graphics surface could not be made.");
  scratches.set(sidePx, scratch);
  return snapshot(scratch, width, height, paint);
}

/**
 * Paints on the GPU and leaves the result there, to be encoded or drawn inside a later `paintTexture`. Calls do
 * not nest. The caller disposes of it.
 */
export const paintTexture = (width: number, height: number, paint: Painter): SkImage =>
  paintOnGpu(MAX_PAINT_PX, width, height, paint);

/** Paints on the GPU and returns a raster image, which any canvas or thread can draw. The caller disposes of it. */
export function paintImage(width: number, height: number, paint: Painter): SkImage {
  const sidePx = Math.max(width, height) <= SMALL_PAINT_PX ? SMALL_PAINT_PX : MAX_PAINT_PX;
  const texture = paintOnGpu(sidePx, width, height, paint);
  const image = texture.makeNonTextureImage();
  if (image !== texture) texture.dispose();
  if (!image) throw new Error("The picture could not be read back from the graphics surface.");
  return image;
}

/** Paints on the CPU, at any size. Quick for plain images and paths, and very slow for shaders of our own. */
export function paintImageOnCpu(width: number, height: number, paint: Painter): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`There is not enough memory for a ${width} x ${height} px picture.`);
  try {
    return snapshot(surface, width, height, paint);
  } finally {
    surface.dispose();
  }
}
