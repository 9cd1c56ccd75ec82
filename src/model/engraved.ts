import { sameColor } from "./palettes";
import type { PatchDesign, TextLayer } from "./patch";

export const INK = "#000000";
/** Left as the sheet is, over whatever lies beneath. */
const BARE = "#ffffff";

/** Whether the picture shows some of a leather patch's art as printed in color, which a laser cannot do. */
export function hasPrintedArt({ texts, logo, engraveColor, fillColor }: PatchDesign): boolean {
  const colors = texts.flatMap(({ content, color, outline }) =>
    content.trim() ? [color, outline?.color ?? color] : [],
  );
  if (logo && (logo.mode === "original" || !sameColor(logo.tint, engraveColor))) return true;
  return colors.some((color) => !sameColor(color, engraveColor) && !sameColor(color, fillColor));
}

/**
 * The design with all of its art in `ink`, or in `bare` where it is left unburnt: lettering in the sheet's own color,
 * and whichever of a letter and its outline is not the engraved one.
 */
export function inOneColor(patch: PatchDesign, ink = INK, bare = BARE): PatchDesign {
  const recolored = (layer: TextLayer): TextLayer => {
    const { color, outline } = layer;
    const hollow =
      sameColor(color, patch.fillColor) ||
      (!sameColor(color, patch.engraveColor) && sameColor(outline && outline.color, patch.engraveColor));
    const outlined =
      outline && !sameColor(outline.color, patch.fillColor) && (hollow || sameColor(outline.color, color));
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
