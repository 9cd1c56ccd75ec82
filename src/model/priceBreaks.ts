import type { PriceBreak } from "./settings";

/** The highest break that this many hats reach. Breaks may come in any order. */
export function breakFor(breaks: readonly PriceBreak[], hats: number): PriceBreak | undefined {
  return breaks.filter((step) => step.minQuantity <= hats).sort((a, b) => b.minQuantity - a.minQuantity)[0];
}

/** The next break up, for "6 more hats and they are 20.00 each". */
export function nextBreak(breaks: readonly PriceBreak[], hats: number): PriceBreak | undefined {
  return breaks.filter((step) => step.minQuantity > hats).sort((a, b) => a.minQuantity - b.minQuantity)[0];
}
