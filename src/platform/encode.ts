import { ImageFormat } from "@shopify/react-native-skia";

import { type EncodeImage, JPEG_QUALITY } from "./encode.types";

export const encodeImage: EncodeImage = async (image, format) =>
  format === "png"
    ? image.encodeToBytes(ImageFormat.PNG)
    : image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
