import type { VideoOpener } from "./video.types";

/** The player finds a bundled file by its number, which its types know only as the result of `require`. */
export const openVideo: VideoOpener = async (asset) => ({
  source: { uri: asset as unknown as NodeJS.Require },
  close() {},
});
