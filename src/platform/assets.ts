import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { Assets } from "./assets.types";

async function localUri(asset: BundledAsset): Promise<string> {
  const loaded = await Asset.fromModule(asset).downloadAsync();
  return loaded.localUri ?? loaded.uri;
}

export const assets: Assets = {
  imageUri: localUri,
  read: async (asset) => new File(await localUri(asset)).bytes(),
};
