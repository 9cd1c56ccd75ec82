import type { SkImage } from "@shopify/react-native-skia";

import { findBackdrop, pictureInScreenshot } from "@/model/backdrop";
import { planCutout, STUDY_PX, studyPicture, type CutoutSettings, type CutoutStudy } from "@/model/cutout";
import { WHOLE_PICTURE } from "@/model/crop";
import { imageDataUri } from "@/model/imageDataUri";
import type { Box } from "@/model/pixels";
import { encodeImage } from "@/platform/encode";
import { createQueue } from "@/platform/queue";
import { decodeImage } from "@/render/decode";
import { pause } from "@/render/pause";
import { scoped } from "@/render/scope";
import { MAX_PAINT_PX, paintImageOnCpu } from "@/render/surface";

import { describeLogo, hasTransparency, type LogoVerdict } from "./importLogo";
import { applyMatte } from "./matte";
import { pixelsOf, rasterCopy, samplePixels, shrink, wholeOf } from "./raster";

const PREVIEW_PX = 720;
const QUICK_PX = 1024;
/** Leaves room to crop and still have a sharp logo. */
const FULL_PX = 3072;

export interface CutoutPreview {
  uri: string;
  crop: Box;
  tolerance: number;
}

/** One picture in Remove background. Its calls run one at a time, in the order that they are made. */
export interface Cutout {
  /** The picture's width over its height. */
  aspect: number;
  beforeUri: string;
  start: CutoutSettings;
  preview(settings: CutoutSettings): Promise<CutoutPreview>;
  /** The full-size result, as an ordinary logo. */
  finish(settings: CutoutSettings): Promise<LogoVerdict>;
  close(): void;
}

const dataUri = (image: SkImage): Promise<string> => encodeImage(image, "png").then(imageDataUri);

const longestOf = ({ width, height }: Box): number => Math.max(width, height);

function inPixels(crop: Box, image: SkImage): Box {
  const { width, height } = wholeOf(image);
  const [x, y] = [Math.floor(crop.x * width), Math.floor(crop.y * height)];
  const side = (fraction: number, whole: number, from: number): number =>
    Math.max(1, Math.min(whole - from, Math.round(fraction * whole)));
  return { x, y, width: side(crop.width, width, x), height: side(crop.height, height, y) };
}

/** A picture that is kept whole gets a clear rim, so that it too is a transparent PNG. It takes over `image`. */
function withClearPixels(image: SkImage): SkImage {
  if (hasTransparency(image)) return image;
  return scoped((keep) =>
    paintImageOnCpu(image.width() + 2, image.height() + 2, (canvas) => canvas.drawImage(keep(image), 1, 1)),
  );
}

/** The picture as an upright PNG or JPEG with no side over `longestPx`. */
export type ReadPicture = (longestPx: number) => Promise<Uint8Array>;

async function decoded(read: ReadPicture, longestPx: number): Promise<SkImage> {
  const bytes = await read(longestPx);
  await pause();
  return scoped((keep) => rasterCopy(keep(decodeImage(bytes))));
}

/** The caller closes it. */
export async function openCutout(read: ReadPicture): Promise<Cutout> {
  const quick = await decoded(read, QUICK_PX);
  await pause();
  const { beforeUri, band } = scoped((keep) => {
    const small = keep(shrink(quick, wholeOf(quick), PREVIEW_PX));
    return { beforeUri: dataUri(small), band: pictureInScreenshot(pixelsOf(small)) };
  });
  await pause();
  const crop = band ?? WHOLE_PICTURE;
  const fillsPicture = findBackdrop(samplePixels(quick, inPixels(crop, quick), STUDY_PX))?.plain === false;

  let full: SkImage | undefined;
  /** Decoding a photo holds the thread, so the large copy waits until a part needs more pixels than the quick one has. */
  async function sourceFor(part: Box, neededPx: number): Promise<SkImage> {
    const isWhole = longestOf(wholeOf(quick)) < QUICK_PX - 1;
    if (isWhole || longestOf(inPixels(part, quick)) >= neededPx) return quick;
    full ??= await decoded(read, FULL_PX);
    await pause();
    return full;
  }

  let cropped: { crop: Box; small: SkImage; study: CutoutStudy } | undefined;
  async function studied(crop: Box): Promise<NonNullable<typeof cropped>> {
    if (cropped?.crop === crop) return cropped;
    const source = await sourceFor(crop, STUDY_PX);
    const part = inPixels(crop, source);
    const study = await studyPicture(samplePixels(source, part, STUDY_PX), pause);
    const small = shrink(source, part, PREVIEW_PX);
    cropped?.small.dispose();
    return (cropped = { crop, small, study });
  }

  const inTurn = createQueue();
  return {
    aspect: quick.width() / quick.height(),
    beforeUri: await beforeUri,
    start: { crop, tolerance: null, remove: fillsPicture ? "tapped" : "everywhere", taps: [] },
    preview: (settings) =>
      inTurn(async () => {
        const { crop, small, study } = await studied(settings.crop);
        const plan = await planCutout(study, settings, pause);
        await pause();
        return {
          uri: await scoped((keep) => dataUri(keep(applyMatte(small, plan)))),
          crop,
          tolerance: plan.tolerance,
        };
      }),
    finish: (settings) =>
      inTurn(async () => {
        const plan = await planCutout((await studied(settings.crop)).study, settings, pause);
        const source = await sourceFor(settings.crop, MAX_PAINT_PX);
        const picture = shrink(source, inPixels(settings.crop, source), MAX_PAINT_PX);
        await pause();
        const result = withClearPixels(scoped((keep) => applyMatte(keep(picture), plan)));
        await pause();
        return describeLogo(result).finally(() => result.dispose());
      }),
    close() {
      void inTurn(async () => {
        cropped?.small.dispose();
        full?.dispose();
        quick.dispose();
      });
    },
  };
}
