import type { SkImage } from "@shopify/react-native-skia";

/** What a patch is put on, as raster images that cover the same square. */
export interface HatLayer {
  /** The finished hat with its own ground shadow, on a clear background. */
  image: SkImage;
  /**
   * Multiplies the patch. Its color is the smooth light on the patch surface, white where that is brightest. Its
   * alpha is 1 where a patch can be seen, and 0 off the hat, in openings, and behind the bill, rope or button.
   * It may be smaller than `image`.
   */
  light: SkImage;
}

/** A patch baked flat and lit from the upper left, centered in a raster image, with no cast shadow. */
export interface PatchLayer {
  image: SkImage;
  /** Image pixels to one inch of the finished patch. */
  pxPerIn: number;
  /** How far the patch stands off the cloth, which sets its shadow and the edge seen from the side. */
  thicknessIn: number;
}
