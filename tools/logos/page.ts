// The app's own code, as the logo commands call it inside the browser.
import { cutFile, laserJob } from "@/documents/cutFile";
import { engravingPng } from "@/documents/engravingPng";
import type { PatchDesign } from "@/model/patch";
import { images } from "@/platform/images";
import type { LogoVerdict } from "@/render/logo/importLogo";
import { openCutout } from "@/render/logo/removeBackground";

export { importLogo } from "@/render/logo/importLogo";

/** Remove background, with nothing touched. */
export async function removeBackground(bytes: Uint8Array): Promise<LogoVerdict> {
  const cutout = await openCutout(bytes);
  return cutout.finish(cutout.start).finally(() => cutout.close());
}

export const storeImage = (png: Uint8Array): Promise<string> => images.put(png, "png");

export async function laserFiles(
  patch: PatchDesign,
  scale: number,
): Promise<{ svg: string; png: Uint8Array }> {
  return { svg: cutFile(await laserJob(patch, scale)), png: await engravingPng(patch, scale) };
}
