import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { withRenderPage } from "../harness/renderPage";
import { runCommand, samplesFromCommandLine } from "./folder";
import { overlap, readPicture, solidIn, type Mask } from "./overlap";
import type * as Page from "./page";

const OUTPUT = "dist/cutouts";
const TARGET = 0.95;
const JPEG_QUALITY = 80;
/** A part of a logo with every channel this bright cannot be told from the white that it was flattened onto. */
const WHITE = 235;
/** A file no larger than this is a test pattern for decoders, not a logo. */
const PATTERN_PX = 40;

// Flattens each transparent logo onto white as a JPEG, removes the background, and compares with the real shape.
runCommand(async () => {
  const samples = samplesFromCommandLine("measure:cutouts").filter(
    ({ path: file, width = Infinity }) => !file.endsWith(".svg") && width > PATTERN_PX,
  );
  await mkdir(OUTPUT, { recursive: true });
  const figures: number[] = [];
  await withRenderPage<typeof Page>(require.resolve("./page"), async (page) => {
    for (const sample of samples) {
      const flat = sharp(sample.read()).flatten({ background: "#ffffff" }).jpeg({ quality: JPEG_QUALITY });
      const given = sample.logo === "accept" ? new Uint8Array(await flat.toBuffer()) : sample.read();
      const verdict = await page.removeBackground(given);
      const truth = await readPicture(sample.read(), "logo" in verdict ? verdict.logo : undefined);
      const white: Mask = (at) => solidIn(truth)(at) && Math.min(...truth.data.subarray(at, at + 3)) >= WHITE;
      let found: Mask = () => false;
      if ("logo" in verdict) {
        await writeFile(path.join(OUTPUT, `${path.parse(sample.path).name}.png`), verdict.logo.png);
        found = solidIn(await readPicture(verdict.logo.png));
      }
      if (sample.logo === "reject") continue;
      const figure = overlap(truth, solidIn(truth), found, white);
      if (!Number.isNaN(figure)) figures.push(figure);
      console.log(`${Number.isNaN(figure) ? "white" : figure.toFixed(3)}  ${sample.path}`);
    }
  });
  const met = figures.filter((figure) => figure >= TARGET).length;
  console.log(
    `${met} of ${figures.length} reach ${TARGET}. The results, of rejected files too, are in ${OUTPUT}.`,
  );
  return met === figures.length;
});
