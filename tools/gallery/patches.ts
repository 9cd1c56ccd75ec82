import path from "node:path";

import sharp from "sharp";

import { BORDER_STYLES, MATERIALS, STITCH_TYPES, type PatchDesign } from "@/model/patch";

import { withRenderPage } from "../harness/renderPage";
import type * as Page from "./patchesPage";
import { concave, sampleLogo, samplePatch } from "./patchSamples";

const GROUND = "#8b8d90";
const CROWN = { left: 192, top: 192, width: 640, height: 512 };

/** Writes the patch with every border (across) and every stitch (down). */
async function writeSheet(
  patch: PatchDesign,
  pictureOf: (patch: PatchDesign) => Promise<Uint8Array>,
  file: string,
): Promise<void> {
  const pictures: Uint8Array[] = [];
  for (const stitchType of STITCH_TYPES)
    for (const borderStyle of BORDER_STYLES)
      pictures.push(await pictureOf({ ...patch, stitchType, borderStyle }));
  await sharp(pictures, { join: { across: BORDER_STYLES.length, shim: 16, background: GROUND } })
    .flatten({ background: GROUND })
    .jpeg({ quality: 92 })
    .toFile(file);
}

/** Writes each material close up, and sheets of it flat, on a concave outline and on a hat. */
export async function writePatchSheets(folder: string): Promise<void> {
  await withRenderPage<typeof Page>(path.join(__dirname, "patchesPage.ts"), async (page) => {
    const logo = await page.storeLogo(await sampleLogo());
    const flat = (patch: PatchDesign): Promise<Uint8Array> => page.flatPatch(patch, 200);
    const worn = async (patch: PatchDesign): Promise<Uint8Array> =>
      sharp(await page.wornPatch(patch, "front", 1024))
        .extract(CROWN)
        .toBuffer();
    for (const material of MATERIALS) {
      const patch = samplePatch(material, logo);
      const file = (name: string): string => path.join(folder, `patch-${material}-${name}.jpg`);
      await sharp(await page.flatPatch(patch, 600))
        .flatten({ background: GROUND })
        .jpeg({ quality: 92 })
        .toFile(file("close-up"));
      await writeSheet(patch, flat, file("edges"));
      await writeSheet(concave(patch), flat, file("concave"));
      await writeSheet(patch, worn, file("on-hat"));
    }
  });
}
