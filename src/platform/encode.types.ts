import type { SkImage } from "@shopify/react-native-skia";

export const IMAGE_TYPES = { png: "image/png", jpg: "image/jpeg" } as const;
export type ImageFormat = keyof typeof IMAGE_TYPES;

export const JPEG_QUALITY = 90;

/** Takes the pixels before it returns, so the image, raster or texture, can be disposed of at once. */
export type EncodeImage = (image: SkImage, format: ImageFormat) => Promise<Uint8Array>;
