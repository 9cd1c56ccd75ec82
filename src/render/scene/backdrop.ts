import { Skia, type SkImage } from "@shopify/react-native-skia";

import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import type { Tones } from "@/model/photoShading";
import { images } from "@/platform/images";
import { decodeImage } from "@/render/decode";
import { loadHatLayer } from "@/render/hat/hatLayer";
import type { HatLayer } from "@/render/layers";
import { scoped } from "@/render/scope";
import { paintImage } from "@/render/surface";
import { colorwayOf } from "@/render/surfaces";

import { drawWhole } from "./draw";
import { createLeases, type Lease } from "./leases";
import { tonesOf } from "./photoLight";

/** A hat has its light baked. A photo's is worked out from its tones, for wherever the patch is. */
export type Backdrop = HatLayer | { image: SkImage; tones: Tones };

// One full-size view and a few small ones, besides those on show.
const SPARE_PIXELS = 5_500_000;

const backdrops = createLeases<Backdrop>(
  SPARE_PIXELS,
  ({ image }) => image.width() * image.height(),
  (backdrop) => {
    backdrop.image.dispose();
    if ("light" in backdrop) backdrop.light.dispose();
  },
);

async function loadPhoto(name: string, sizePx: number): Promise<Backdrop> {
  const bytes = await images.read(name);
  return scoped((keep) => {
    const photo = keep(decodeImage(bytes));
    const shrink = Math.min(1, sizePx / Math.max(photo.width(), photo.height()));
    const [width, height] = [Math.ceil(photo.width() * shrink), Math.ceil(photo.height() * shrink)];
    const image = paintImage(width, height, (canvas) =>
      drawWhole(canvas, photo, Skia.XYWHRect(0, 0, width, height)),
    );
    return { image, tones: tonesOf(image) };
  });
}

const subjectOf = (mockup: Mockup, angle: Angle): string =>
  mockup.photoUri ?? `${mockup.hatModelId} ${mockup.colorwayId} ${angle}`;

export const leaseBackdrop = (mockup: Mockup, angle: Angle, sizePx: number): Promise<Lease<Backdrop>> =>
  backdrops.take(subjectOf(mockup, angle), String(sizePx), () =>
    mockup.photoUri ? loadPhoto(mockup.photoUri, sizePx) : loadHatLayer(colorwayOf(mockup), angle, sizePx),
  );

/** This very hat or photo at the largest size that is at hand. */
export const leaseAnyBackdrop = (mockup: Mockup, angle: Angle): Lease<Backdrop> | undefined =>
  backdrops.takeAny(subjectOf(mockup, angle));
