import { AlphaType, ColorType } from "@shopify/react-native-skia";

import { canvasBytes } from "./browserCanvas";
import { type EncodeImage, JPEG_QUALITY } from "./encode.types";

// The browser's encoders are several times faster than CanvasKit's.
export const encodeImage: EncodeImage = (image, format) => {
  const size = { width: image.width(), height: image.height() };
  // A JPEG is opaque, so its pixels need no conversion.
  const alphaType = format === "jpg" ? AlphaType.Premul : AlphaType.Unpremul;
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType });
  if (!pixels)
    return Promise.reject(new Error("The picture could not be read back from the graphics surface."));
  const data = new Uint8ClampedArray(pixels.buffer as ArrayBuffer, pixels.byteOffset, pixels.byteLength);
  return canvasBytes({ ...size, format, quality: JPEG_QUALITY / 100 }, (context) =>
    context.putImageData(new ImageData(data, size.width), 0, 0),
  );
};
