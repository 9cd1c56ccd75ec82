// The app's own code, as the logo commands call it inside the browser.
import { cutFile, laserJob } from "@/documents/cutFile";
import { engravingPng } from "@/documents/engravingPng";
import type { PatchDesign } from "@/model/patch";
import { encodeImage } from "@/platform/encode";
import { images } from "@/platform/images";
import { decodeImage } from "@/render/decode";
import type { LogoVerdict } from "@/render/logo/importLogo";
import { rasterCopy, shrink, wholeOf } from "@/render/logo/raster";
import { openCutout } from "@/render/logo/removeBackground";
import { scoped } from "@/render/scope";

export { importLogo } from "@/render/logo/importLogo";

/** Remove background, with nothing touched. */
export async function removeBackground(bytes: Uint8Array): Promise<LogoVerdict> {
  const cutout = await openCutout((longestPx) =>
    scoped((keep) => {
      const whole = keep(rasterCopy(keep(decodeImage(bytes))));
      return encodeImage(keep(shrink(whole, wholeOf(whole), longestPx)), "png");
    }),
  );
  return cutout.finish(cutout.start).finally(() => cutout.close());
}

export const storeImage = (png: Uint8Array): Promise<string> => images.put(png, "png");

export async function laserFiles(
  patch: PatchDesign,
  scale: number,
): Promise<{ svg: string; png: Uint8Array }> {
  return { svg: cutFile(await laserJob(patch, scale)), png: await engravingPng(patch, scale) };
}
