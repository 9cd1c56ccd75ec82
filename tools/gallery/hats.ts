import path from "node:path";

import sharp from "sharp";

import { viewsOf } from "@/catalog/views";
import { ANGLES, type Colorway, type Fabric } from "@/model/hat";
import { newPatch } from "@/model/newMockup";
import type { PatchDesign, TextLayer } from "@/model/patch";
import { SMALL_PX } from "@/render/hat/tiles";

import { withRenderPage } from "../harness/renderPage";
import type * as Page from "./hatsPage";

const CLOSE_UP_PX = 2048;

const solid = (hex: string): Fabric => ({ hex, pattern: "solid" });
const allOf = (fabric: Fabric): Colorway["parts"] => ({
  front: fabric,
  back: fabric,
  bill: fabric,
  trim: fabric,
  thread: solid(fabric.hex),
});

const WAYS = {
  black: allOf(solid("#1a1a1a")),
  white: allOf(solid("#f7f7f5")),
  heather: allOf({ hex: "#9a9c9f", pattern: "heather" }),
  threeColor: {
    ...allOf(solid("#1f2c4d")),
    front: solid("#efe6d0"),
    bill: solid("#b4652a"),
    trim: solid("#b4652a"),
  },
};

function badge(): PatchDesign {
  const patch = newPatch({ id: "badge", now: "2027-01-01T00:00:00Z" });
  const line = (content: string, font: string, size: number, y: number): TextLayer => {
    const level = { x: 0.5, rotation: 0, arch: 0, letterSpacing: 0.08, outline: null };
    return { id: content, content, font, color: patch.engraveColor, size, y, ...level };
  };
  return {
    ...patch,
    texts: [line("SUMMIT", "roboto-slab", 0.38, 0.43), line("SUPPLY CO.", "barlow", 0.18, 0.66)],
  };
}

/**
 * Writes for each construction a sheet of every angle (across) in every way (down), one bare and one with a patch,
 * and its angled view at the size of an export.
 */
export async function writeHatSheets(folder: string, constructions: string[]): Promise<void> {
  await withRenderPage<typeof Page>(path.join(__dirname, "hatsPage.ts"), async (page) => {
    const patch = badge();
    for (const construction of constructions) {
      const angles = ANGLES.filter((angle) => viewsOf(construction)[angle]);
      const file = (name: string): string => path.join(folder, `hat-${construction}-${name}.jpg`);
      for (const bare of [true, false]) {
        const tiles: Uint8Array[] = [];
        for (const fabrics of Object.values(WAYS))
          for (const angle of angles)
            tiles.push(await page.hatTile({ construction, angle, fabrics, patch, bare, sizePx: SMALL_PX }));
        await sharp(tiles, { join: { across: angles.length } })
          .jpeg({ quality: 90 })
          .toFile(file(bare ? "bare" : "patch"));
      }
      const closeUp = { construction, fabrics: WAYS.threeColor, patch, bare: false, sizePx: CLOSE_UP_PX };
      await sharp(await page.hatTile({ ...closeUp, angle: "angled" })).toFile(file("close-up"));
    }
  });
}
