import type { HatChoice } from "@/model/mockup";

import { updateSettings } from "./settings";

const MAX_RECENT_HATS = 12;

export const toggleFavoriteHat = (hatModelId: string): Promise<void> =>
  updateSettings(({ favoriteHatIds: ids }) => ({
    favoriteHatIds: ids.includes(hatModelId) ? ids.filter((id) => id !== hatModelId) : [...ids, hatModelId],
  }));

/** Keeps each model once, in the colorway that was last used. A failure costs nothing, so it is not reported. */
export function rememberHat({ hatModelId, colorwayId }: HatChoice): void {
  updateSettings(({ recentHats }) => ({
    recentHats: [
      { hatModelId, colorwayId },
      ...recentHats.filter((hat) => hat.hatModelId !== hatModelId),
    ].slice(0, MAX_RECENT_HATS),
  })).catch(() => {});
}
