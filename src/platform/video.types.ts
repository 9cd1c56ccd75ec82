import type { ReactVideoSource } from "react-native-video";

export interface OpenVideo {
  source: ReactVideoSource;
  close(): void;
}

/** Gives a bundled video in the form that the player takes. */
export type VideoOpener = (asset: BundledAsset) => Promise<OpenVideo>;
