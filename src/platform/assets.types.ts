export interface Assets {
  /** An address that Skia can open. In an Android release this is a resource name, not a file. */
  imageUri(asset: BundledAsset): Promise<string>;
  /** The bytes of a bundled file that is not an image. */
  read(asset: BundledAsset): Promise<Uint8Array>;
}
