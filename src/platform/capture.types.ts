import type { captureViewShot } from "./viewShot";

/** A JPEG of ordinary views, whose text is set in `typefaces`: the file behind each font family. */
export type CaptureView = (
  view: Parameters<typeof captureViewShot>[0],
  typefaces: Record<string, BundledAsset>,
) => Promise<Uint8Array>;
