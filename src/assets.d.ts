/** What the bundler makes of an imported file. Pass it to `@/platform/assets` or to an image view. */
type BundledAsset = number;

declare module "*.webp" {
  const asset: BundledAsset;
  export default asset;
}
declare module "*.png" {
  const asset: BundledAsset;
  export default asset;
}
declare module "*.ttf" {
  const asset: BundledAsset;
  export default asset;
}
declare module "*.mp4" {
  const asset: BundledAsset;
  export default asset;
}
