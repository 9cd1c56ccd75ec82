import type { ColorFamily } from "@/catalog/colorFamilies";

import type { ColorFacts } from "./schema";

/**
 * A shop files a color by its name more than by its hue: Loden is a green, though it measures almost gray.
 * The first line that matches decides.
 */
const FAMILY_WORDS: [ColorFamily, RegExp][] = [
  ["navy", /Navy|Midnight|Indigo|Blue Nights|Insignia/],
  ["purple", /Purple|Lavender|Lilac|Orchid|Plum/],
  ["pink", /Pink|Berry|Coral/],
  [
    "green",
    /Green|Olive|Olivine|Loden|Army|Forest|Evergreen|Hunter|Kelly|Moss|Sage|Spruce|Lime|Mint|Seafoam|Avocado|Beetle|Fatigue/,
  ],
  ["blue", /Blue|Royal|Cyan|Teal|Turquoise|Sapphire|Ocean|Nassau|Scuba|Tidal|New Slate/],
  ["red", /Red|Scarlet|Cardinal|Crimson|Maroon|Burgundy|Wine|Cranberry|Chili|Sangria|Nantucket/],
  ["orange", /Orange|Blaze|Rust|Peach|Melon|Carrot/],
  ["yellow", /Yellow|Gold|Amber|Mustard|Banana|Butter|Dandelion/],
  ["brown", /^Brown|[ ]Brown|Chocolate|Coffee|Mocha|Caramel|Cider|Saddle|Buck|Driftwood/],
  ["white", /White|Cream|Ivory|Natural|Marshmallow|Birch/],
  [
    "tan",
    /Khaki|Tan\b|Beige|Sand|Stone|Biscuit|Camel|Wheat|Taupe|Beach|Bronze|Ecru|Elmwood|Oat|Oyster|Pebble|Putty|Sahara/,
  ],
  [
    "gray",
    /Grey|Charcoal|Graphite|Silver|Slate|Steel|Smoke|Gunmetal|Coal|Anthracite|Aluminum|Ash|Chrome|Fog|Granite|Gravel|Magnet|Nickel|Quarry|Oxford/,
  ],
  ["black", /Black/],
  ["gray", /Heather|Shadow/],
];

export function familyOf(name: string, { kind }: ColorFacts): ColorFamily {
  if (kind === "camo") return "camo";
  const [family] = FAMILY_WORDS.find(([, words]) => words.test(name)) ?? [];
  if (!family) throw new Error(`"${name}" belongs to no color family: add it to FAMILY_WORDS`);
  return family;
}
