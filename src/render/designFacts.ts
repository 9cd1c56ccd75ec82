import { hatLabel } from "@/catalog/hats";
import { ANGLE_LABELS } from "@/model/hat";
import { furtherHats } from "@/model/lineup";
import type { Mockup } from "@/model/mockup";
import { borderText, materialText, placementText, stitchText, wordingOf } from "@/model/patchWords";
import type { Units } from "@/model/settings";
import { formatSize } from "@/model/units";

import { patchesOf } from "./lineup";

export interface Fact {
  label: string;
  value: string;
}

/** The patch in words: what a customer approves and the bench makes. A fact with nothing to say is left out. */
export function patchFacts(mockup: Mockup, units: Units): Fact[] {
  const { patch } = mockup;
  const made = patchesOf(mockup);
  const sizes = made.map(({ angle, widthIn, heightIn }) =>
    [made.length > 1 && `${ANGLE_LABELS[angle]}:`, formatSize(widthIn, heightIn, units)]
      .filter(Boolean)
      .join(" "),
  );
  const places = made.map(({ angle, placement }) => placementText(mockup, angle, placement, units));
  return [
    { label: "True size", value: sizes.join("\n") },
    { label: "Material", value: materialText(patch) },
    { label: "Placement", value: places.join("\n") },
    { label: "Border", value: borderText(patch) },
    { label: "Stitching", value: stitchText(patch) },
    { label: "Wording", value: wordingOf(patch).join("\n") },
  ].filter(({ value }) => value !== "");
}

export const designFacts = (mockup: Mockup, units: Units): Fact[] => [
  ...patchFacts(mockup, units),
  { label: "Hats", value: [mockup, ...furtherHats(mockup)].map(hatLabel).join("\n") },
];
