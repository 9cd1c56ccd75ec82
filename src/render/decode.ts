import { Skia, type SkData, type SkImage } from "@shopify/react-native-skia";

import { assets } from "@/platform/assets";

function decode(data: SkData): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error("The image is damaged and cannot be read.");
  return image;
}

/** The caller disposes of the image. */
export const decodeImage = (bytes: Uint8Array): SkImage => decode(Skia.Data.fromBytes(bytes));

/** The caller disposes of the image. */
export const loadBundledImage = async (asset: BundledAsset): Promise<SkImage> =>
  decode(await Skia.Data.fromURI(await assets.imageUri(asset)));
