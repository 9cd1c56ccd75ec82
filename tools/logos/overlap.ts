import sharp from "sharp";

export interface Picture {
  width: number;
  height: number;
  /** RGBA, row by row. */
  data: Buffer;
}

export async function readPicture(
  bytes: Uint8Array,
  size?: Pick<Picture, "width" | "height">,
): Promise<Picture> {
  const image = sharp(bytes).toColorspace("srgb").ensureAlpha();
  const sized = size ? image.resize(size.width, size.height, { fit: "fill" }) : image;
  const { data, info } = await sized.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Takes the offset of a pixel's first byte. */
export type Mask = (at: number) => boolean;

export const solidIn =
  ({ data }: Picture): Mask =>
  (at) =>
    data[at + 3]! >= 128;

export const blackIn =
  ({ data }: Picture): Mask =>
  (at) =>
    data[at + 3]! >= 128 && Math.max(data[at]!, data[at + 1]!, data[at + 2]!) < 128;

/** Intersection over union of two masks on pictures of one size. NaN when both are empty. */
export function overlap({ data }: Picture, one: Mask, other: Mask, aside: Mask = () => false): number {
  let [both, either] = [0, 0];
  for (let at = 0; at < data.length; at += 4) {
    if (aside(at)) continue;
    if (one(at) && other(at)) both++;
    if (one(at) || other(at)) either++;
  }
  return both / either;
}
