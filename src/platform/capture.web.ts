import { assets } from "./assets";
import type { CaptureView } from "./capture.types";
import { captureViewShot } from "./viewShot";

const embedded = new Set<string>();

/**
 * view-shot measures text in a copy of the page, whose requests pass the service worker by. With no network the copy
 * would get other fonts and words would run together, so each font is declared again from memory.
 */
async function embed([family, asset]: [string, BundledAsset]): Promise<void> {
  if (embedded.has(family)) return;
  const url = URL.createObjectURL(new Blob([(await assets.read(asset)) as Uint8Array<ArrayBuffer>]));
  const style = document.createElement("style");
  style.textContent = `@font-face { font-family: "${family}"; src: url("${url}"); font-display: swap; }`;
  document.head.append(style);
  await document.fonts.load(`1em "${family}"`);
  embedded.add(family);
}

export const captureView: CaptureView = async (view, typefaces) => {
  await Promise.all(Object.entries(typefaces).map(embed));
  return captureViewShot(view);
};
