import { designKey, type OrderDesign } from "@/model/approval";
import { sameHat } from "@/model/lineup";
import type { Mockup } from "@/model/mockup";
import type { OrderLine } from "@/model/order";
import { patchesOf, wornOn } from "@/render/lineup";

/** The design on the hats that were ordered, in place of those that the customer was shown. */
export function onOrderedHats({ key, mockup }: OrderDesign, lines: readonly OrderLine[]): Mockup {
  const blanks = lines.flatMap((line) => (designKey(line) === key && line.blank) || []);
  const hats = blanks.filter((hat) => blanks.find((other) => sameHat(other, hat)) === hat);
  if (hats.length === 0) return mockup;
  // The main hat decides which patches get made, and a beanie may have no place for one of them.
  const takesEveryPatch = (worn: Mockup): boolean => patchesOf(worn).length === patchesOf(mockup).length;
  const main = hats.some((hat) => sameHat(hat, mockup))
    ? mockup
    : (hats.map((hat) => wornOn(mockup, hat)).find(takesEveryPatch) ?? mockup);
  return { ...main, lineup: hats.filter((hat) => !sameHat(hat, main)) };
}
