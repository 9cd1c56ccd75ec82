import path from "node:path";

import sharp from "sharp";

import { newPatch } from "@/model/newMockup";
import { CREAM, FOREST, GOLD, NAVY, RED, RUST, WHITE } from "@/model/palettes";
import {
  BORDER_STYLES,
  MATERIALS,
  STITCH_TYPES,
  type Material,
  type PatchDesign,
  type TextLayer,
} from "@/model/patch";

import { withRenderPage } from "../harness/renderPage";
import type * as Page from "./patchesPage";

const GROUND = "#8b8d90";
const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="380">
  <linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#f6b93b"/><stop offset="1" stop-color="#e8862a"/></linearGradient>
  <circle cx="630" cy="140" r="130" fill="url(#dusk)"/>
  <path d="M0 380 330 20 530 250 630 160 900 380Z" fill="#3f7f8c"/>
  <path d="M330 20 450 158 380 135 335 195 290 130 205 156Z" fill="#f8f7f3"/>
</svg>`;

const FINISHES: Record<Material, Partial<PatchDesign>> = {
  embroidered: { fillColor: NAVY, borderStyle: "merrow", borderColor: GOLD, stitchType: "none" },
  woven: { fillColor: FOREST, borderStyle: "satin", borderColor: CREAM, stitchType: "none" },
  leather: {},
  pvc: { fillColor: "#24272b", borderColor: RUST, stitchType: "none" },
  chenille: { fillColor: RED, borderColor: CREAM, stitchType: "none" },
  printed: { fillColor: CREAM, borderStyle: "merrow", borderColor: NAVY, stitchType: "none" },
};

function samplePatch(material: Material, fileUri: string): PatchDesign {
  const patch = {
    ...newPatch({ id: material, now: "2027-01-01T00:00:00Z" }),
    material,
    ...FINISHES[material],
  };
  const color = material === "leather" ? patch.engraveColor : material === "printed" ? NAVY : WHITE;
  const line = (content: string, font: string, size: number, y: number): TextLayer => {
    const straight = { x: 0.5, rotation: 0, arch: 0, letterSpacing: 0.08, outline: null };
    return { id: content, content, font, color, size, y, ...straight };
  };
  const mode = material === "leather" ? "oneColor" : "original";
  const visible = { x: 0, y: 0, width: 900, height: 380 };
  return {
    ...patch,
    texts: [line("SUMMIT", "roboto-slab", 0.38, 0.59), line("★ SUPPLY CO. ★", "barlow", 0.15, 0.785)],
    logo: {
      fileUri,
      visible,
      mode,
      tint: color,
      threshold: 0.8,
      invert: false,
      scale: 0.48,
      x: 0.5,
      y: 0.3,
      rotation: 0,
    },
  };
}

async function writeSheet(pictures: Uint8Array[], columns: number, file: string): Promise<void> {
  await sharp(pictures, { join: { across: columns, shim: 16, background: GROUND } })
    .flatten({ background: GROUND })
    .toFile(file);
}

/** Writes a close-up of each material, and a sheet of it with every border (across) and stitch (down). */
export async function writePatchSheets(folder: string): Promise<void> {
  await withRenderPage<typeof Page>(path.join(__dirname, "patchesPage.ts"), async (page) => {
    const logo = await page.storeLogo(new Uint8Array(await sharp(Buffer.from(LOGO)).png().toBuffer()));
    for (const material of MATERIALS) {
      const patch = samplePatch(material, logo);
      await sharp(await page.flatPatch(patch, 600))
        .flatten({ background: GROUND })
        .toFile(path.join(folder, `close-up-${material}.png`));
      const pictures: Uint8Array[] = [];
      for (const stitchType of STITCH_TYPES)
        for (const borderStyle of BORDER_STYLES)
          pictures.push(await page.flatPatch({ ...patch, stitchType, borderStyle }, 160));
      await writeSheet(pictures, BORDER_STYLES.length, path.join(folder, `edges-${material}.png`));
    }
  });
}
