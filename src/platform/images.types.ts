import type { ImageExtension } from "./imageNames";

/** Immutable image files, named by the hash of their bytes. */
export interface Images {
  /** Stores the image, whole or not at all, and gives its name. Storing it again repairs a damaged copy. */
  put(bytes: Uint8Array, extension: ImageExtension): Promise<string>;
  /** Rejects with a MissingImageError when there is no such image. */
  read(name: string): Promise<Uint8Array>;
  /** An address to show the image from now. It changes between runs, so never store it. */
  uri(name: string): Promise<string>;
  /** Every file in the store, with any that a killed write left behind. */
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}
