import { Asset } from "expo-asset";

import type { Assets } from "./assets.types";

export const assets: Assets = {
  imageUri: async (asset) => Asset.fromModule(asset).uri,
  async read(asset) {
    const { uri } = Asset.fromModule(asset);
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`The app's file ${uri} did not load (${response.status}).`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
