import { assets } from "./assets";
import type { VideoOpener } from "./video.types";

/** A player asks for ranges of a file, and the offline copy holds only whole ones, so it plays from memory. */
export const openVideo: VideoOpener = async (asset) => {
  const bytes = (await assets.read(asset)) as Uint8Array<ArrayBuffer>;
  const uri = URL.createObjectURL(new Blob([bytes], { type: "video/mp4" }));
  return { source: { uri }, close: () => URL.revokeObjectURL(uri) };
};
