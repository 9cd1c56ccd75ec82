import path from "node:path";

import { expect, test } from "@playwright/test";
import sharp from "sharp";

import { MATERIALS } from "@/model/patch";

import { concave, sampleLogo, samplePatch } from "../tools/gallery/patchSamples";
import { withRenderPage } from "../tools/harness/renderPage";

/** Lets rounding differ from one processor to the next, and little else. */
const TOLERANCE = { threshold: 0.03, maxDiffPixelRatio: 0.004 };
/** Holds the border, both lines of text and part of the logo. */
const DETAIL = { left: 0, top: 120, width: 300, height: 300 };

test("patches are painted as the stored pictures show them", async () => {
  await withRenderPage(path.join(__dirname, "../tools/gallery/patchesPage.ts"), async (page) => {
    const logo = await page.storeLogo(await sampleLogo());
    const check = async (name, picture) =>
      expect
        .soft(await picture.flatten({ background: "gray" }).png({ compressionLevel: 9 }).toBuffer())
        .toMatchSnapshot(`${name}.png`, TOLERANCE);

    for (const material of MATERIALS)
      await check(material, sharp(await page.flatPatch(samplePatch(material, logo), 200)).extract(DETAIL));
    const bound = {
      ...concave(samplePatch("embroidered", logo)),
      borderStyle: "satin",
      stitchType: "double",
    };
    await check("concave", sharp(await page.flatPatch(bound, 110)));
  });
});
