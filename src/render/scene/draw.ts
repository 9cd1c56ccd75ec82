import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkRect,
  type SkVertices,
  TileMode,
} from "@shopify/react-native-skia";

import type { Placement } from "@/model/mockup";
import type { Surface } from "@/model/photoSurface";
import { placed } from "@/model/placement";
import { seatOf, seenBounds } from "@/model/seat";

/** A flat image that lies on the patch, centered on the patch's center. */
export interface Sprite {
  image: SkImage;
  width: number;
  height: number;
  /** Pixels to an inch of the patch at scale 1. */
  pxPerIn: number;
  /** Moves it within the patch, while a gesture has hold of its layer. */
  shift?: Placement;
}

/** All that one picture needs, as plain data and raster images, so that any thread can draw it. */
export interface Scene {
  surface: Surface;
  /** The hat or the photo. */
  image: SkImage;
  light: SkImage;
  /** The surface's grid as triangles, with surface inches for texture coordinates. */
  mesh: SkVertices;
  /** Null when the patch is left off. */
  placement: Placement | null;
  patchSize: { widthIn: number; heightIn: number };
  /** From the bottom up: the shadow, then the patch. */
  sprites: Sprite[];
}

/** Room round the patch for its shadow, in inches on the hat. */
export const SHADOW_REACH_IN = 0.3;

// Enums are copied here so that the worklets below capture plain numbers.
const { Decal } = TileMode;
const { Intersect } = ClipOp;
const { DstOver, Modulate } = BlendMode;
const SMOOTH = FilterMode.Linear;
const MIPMAPPED = MipmapMode.Linear;

export function drawWhole(canvas: SkCanvas, image: SkImage, to: SkRect, paint?: SkPaint): void {
  "worklet";
  const from = { x: 0, y: 0, width: image.width(), height: image.height() };
  // A phone's Skia takes null for no paint, and throws on undefined.
  canvas.drawImageRectOptions(image, from, to, SMOOTH, MIPMAPPED, paint ?? null);
}

/** Takes a sprite's pixels to surface inches. */
function spriteMatrix({ width, height, pxPerIn, shift }: Sprite, placement: Placement): number[] {
  "worklet";
  const land = (px: number, py: number): [number, number] => {
    const [xIn, yIn] = [(px - width / 2) / pxPerIn, (py - height / 2) / pxPerIn];
    const [x, y] = shift ? placed(shift, xIn, yIn) : [xIn, yIn];
    return placed(placement, x, y);
  };
  const [x, y] = land(0, 0);
  const [rightX, rightY] = land(1, 0);
  const [lowX, lowY] = land(0, 1);
  return [rightX - x, lowX - x, x, rightY - y, lowY - y, y, 0, 0, 1];
}

function drawPatch(
  canvas: SkCanvas,
  scene: Scene,
  placement: Placement,
  frame: SkRect,
  paint: SkPaint,
): void {
  "worklet";
  const { widthIn, heightIn } = scene.patchSize;
  const seat = seatOf(scene.surface, placement);
  const margin = (2 * SHADOW_REACH_IN) / placement.scale;
  const [x, y] = seat.offset;
  canvas.save();
  canvas.clipRect(seenBounds(seat, widthIn + margin, heightIn + margin), Intersect, false);
  canvas.translate(x, y);
  for (const sprite of scene.sprites) {
    const matrix = Skia.Matrix(spriteMatrix(sprite, seat.placement));
    const shader = sprite.image.makeShaderOptions(Decal, Decal, SMOOTH, MIPMAPPED, matrix);
    paint.setShader(shader);
    canvas.drawVertices(scene.mesh, Modulate, paint);
    shader.dispose();
  }
  // One multiply both shades the patch and cuts it off where the hat cannot show it.
  paint.setShader(null);
  paint.setBlendMode(Modulate);
  drawWhole(canvas, scene.light, { ...frame, x: -x, y: -y }, paint);
  canvas.restore();
}

/**
 * The one painter: the editor, the preview, thumbnails and exports. The picture's longer side is 1 unit long. The
 * canvas must be clear: the patch goes on first and the hat under it, which spares every frame an off-screen layer.
 */
export function draw(canvas: SkCanvas, scene: Scene): void {
  "worklet";
  const frame = { x: 0, y: 0, ...scene.surface.frame };
  const paint = Skia.Paint();
  if (scene.placement) drawPatch(canvas, scene, scene.placement, frame, paint);
  paint.setBlendMode(DstOver);
  drawWhole(canvas, scene.image, frame, paint);
  paint.dispose();
}
