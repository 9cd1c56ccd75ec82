import { imageMeta } from "image-meta";

import { images } from "@/platform/images";

export interface ShopLogo {
  bytes: Uint8Array;
  /** Its width over its height. */
  aspect: number;
}

/** Null if the shop has none. One that has gone missing is left out too, so that it holds up no proof or bill. */
export async function readShopLogo(name: string | null): Promise<ShopLogo | null> {
  const bytes = name && (await images.read(name).catch(() => null));
  if (!bytes) return null;
  const { width, height } = imageMeta(bytes);
  return { bytes, aspect: width / height };
}
