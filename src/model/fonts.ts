export const FONTS = [
  { id: "alfa-slab-one", name: "Alfa Slab One", category: "Slab" },
  { id: "roboto-slab", name: "Roboto Slab", category: "Slab" },
  { id: "rye", name: "Rye", category: "Western" },
  { id: "sancreek", name: "Sancreek", category: "Western" },
  { id: "graduate", name: "Graduate", category: "Varsity" },
  { id: "russo-one", name: "Russo One", category: "Varsity" },
  { id: "yellowtail", name: "Yellowtail", category: "Script" },
  { id: "lobster", name: "Lobster", category: "Script" },
  { id: "oleo-script", name: "Oleo Script", category: "Script" },
  { id: "pacifico", name: "Pacifico", category: "Script" },
  { id: "oswald", name: "Oswald", category: "Condensed" },
  { id: "bebas-neue", name: "Bebas Neue", category: "Condensed" },
  { id: "anton", name: "Anton", category: "Condensed" },
  { id: "black-ops-one", name: "Black Ops One", category: "Stencil" },
  { id: "pirata-one", name: "Pirata One", category: "Display" },
  { id: "permanent-marker", name: "Permanent Marker", category: "Display" },
  { id: "cinzel", name: "Cinzel", category: "Display" },
  { id: "montserrat", name: "Montserrat", category: "Plain" },
  { id: "barlow", name: "Barlow", category: "Plain" },
  { id: "national-park", name: "National Park", category: "Plain" },
] as const;

export type FontInfo = (typeof FONTS)[number];
export type FontId = FontInfo["id"];

export const DEFAULT_FONT: FontId = "alfa-slab-one";

/** A design that names a font this version lacks is lettered in the first one. */
export const findFont = (id: string): FontInfo => FONTS.find((font) => font.id === id) ?? FONTS[0];
