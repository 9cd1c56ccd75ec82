import type { PatchDesign, TextLayer } from "./patch";

export const INK = "#000000";
/** Left as the sheet is, over whatever lies beneath. */
export const BARE = "#ffffff";

const same = (one: string | null, other: string): boolean => one?.toLowerCase() === other.toLowerCase();

/** Whether the picture shows some of a leather patch's art as printed in color, which a laser cannot do. */
export function hasPrintedArt({ texts, logo, engraveColor, fillColor }: PatchDesign): boolean {
  const colors = texts.flatMap(({ content, color, outline }) =>
    content.trim() ? [color, outline?.color ?? color] : [],
  );
  if (logo && (logo.mode === "original" || !same(logo.tint, engraveColor))) return true;
  return colors.some((color) => !same(color, engraveColor) && !same(color, fillColor));
}

/**
 * The design with all of its art in `ink`, or in `bare` where it is left unburnt: lettering in the sheet's own color,
 * and whichever of a letter and its outline is not the engraved one.
 */
export function inOneColor(patch: PatchDesign, ink = INK, bare = BARE): PatchDesign {
  const recolored = (layer: TextLayer): TextLayer => {
    const { color, outline } = layer;
    const hollow =
      same(color, patch.fillColor) ||
      (!same(color, patch.engraveColor) && same(outline && outline.color, patch.engraveColor));
    const outlined =
      outline && !same(outline.color, patch.fillColor) && (hollow || same(outline.color, color));
    return {
      ...layer,
      color: hollow ? bare : ink,
      outline: outline && { ...outline, color: outlined ? ink : bare },
    };
  };
  const { logo } = patch;
  return {
    ...patch,
    texts: patch.texts.map(recolored),
    logo: logo && { ...logo, mode: logo.mode === "original" ? "oneColor" : logo.mode, tint: ink },
  };
}
