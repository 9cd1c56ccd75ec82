import { execFileSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { FONTS } from "@/model/fonts";
import { newPatch } from "@/model/newMockup";
import type { PatchDesign, TextLayer } from "@/model/patch";
import { MM_PER_IN } from "@/model/units";

import { withRenderPage } from "../harness/renderPage";
import { runCommand, samplesFromCommandLine } from "./folder";
import { blackIn, overlap, readPicture, type Picture } from "./overlap";
import type * as Page from "./page";

const OUTPUT = "dist/cut-files";
const TARGET = 0.95;
const SIZE_TOLERANCE_MM = 0.1;
const PX_PER_IN = 600;
const SCALE = 0.9;

const blank = newPatch({ id: "sample", now: new Date(0).toISOString() });

function lettered(font: string, change: Partial<TextLayer>): PatchDesign {
  const pose = { x: 0.5, y: 0.45, rotation: 0, arch: 0, letterSpacing: 0, outline: null };
  const text = {
    id: "text",
    content: 'Peña <b> & "Co"',
    font,
    color: blank.engraveColor,
    size: 0.2,
    ...pose,
  };
  return { ...blank, texts: [{ ...text, ...change }] };
}

/** How far the red line's extent is from the stated size, in millimeters. */
function sizeError({ width, data }: Picture): number {
  const [columns, rows] = [new Set<number>(), new Set<number>()];
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3]! < 128 || data[at]! < 200) continue;
    columns.add((at / 4) % width);
    rows.add(Math.floor(at / 4 / width));
  }
  const error = (seen: Set<number>, statedIn: number): number =>
    Math.abs((Math.max(...seen) - Math.min(...seen) + 1) / PX_PER_IN - statedIn * SCALE) * MM_PER_IN;
  return Math.max(error(columns, blank.widthIn), error(rows, blank.heightIn));
}

// Draws each cut file with librsvg's rsvg-convert, and compares it with the app's own one-color art.
runCommand(async () => {
  const samples = samplesFromCommandLine("measure:cutfiles").filter(({ logo }) => logo === "accept");
  const patches = FONTS.flatMap(({ id }): [string, PatchDesign][] => [
    [`straight-${id}`, lettered(id, {})],
    [`arched-${id}`, lettered(id, { arch: 0.8, letterSpacing: -0.1 })],
    [
      `outlined-${id}`,
      lettered(id, {
        content: "Ranch",
        size: 0.5,
        rotation: -12,
        color: blank.fillColor,
        outline: { color: blank.engraveColor, width: 0.08 },
      }),
    ],
  ]);
  await mkdir(OUTPUT, { recursive: true });
  let [lowest, worstMm, clean] = [1, 0, true];
  await withRenderPage<typeof Page>(require.resolve("./page"), async (page) => {
    for (const sample of samples) {
      const verdict = await page.importLogo(sample.read());
      if ("problem" in verdict) throw new Error(`${sample.path} was refused.`);
      const { png, visible, threshold, invert } = verdict.logo;
      const scale = Math.min(0.8, (0.5 * visible.width) / visible.height);
      const look = { mode: "oneColor", tint: blank.engraveColor, threshold, invert } as const;
      const logo = {
        fileUri: await page.storeImage(png),
        visible,
        ...look,
        scale,
        x: 0.5,
        y: 0.5,
        rotation: 0,
      };
      patches.push([`logo-${path.parse(sample.path).name}`, { ...blank, logo }]);
    }
    for (const [name, patch] of patches) {
      const { svg, png } = await page.laserFiles(patch, SCALE);
      await writeFile(path.join(OUTPUT, `${name}.svg`), svg);
      // The renderer rounds the page up to whole pixels, so its rows may be one longer than the art's.
      const dpi = ["--dpi-x", `${PX_PER_IN}`, "--dpi-y", `${PX_PER_IN}`];
      const drawn = await readPicture(execFileSync("rsvg-convert", dpi, { input: svg, maxBuffer: 2 ** 26 }));
      const art = await readPicture(png);
      const figure = overlap(art, blackIn(art), (at) =>
        blackIn(drawn)(at + Math.floor(at / 4 / art.width) * (drawn.width - art.width) * 4),
      );
      lowest = Math.min(lowest, figure);
      worstMm = Math.max(worstMm, sizeError(drawn));
      clean &&= !/<(?!\?xml|\/?(svg|g|path)\b)/.test(svg);
      console.log(`${figure.toFixed(3)}  ${String(Math.round(svg.length / 1024)).padStart(4)} KB  ${name}`);
    }
  });
  console.log(
    `${patches.length} files in ${OUTPUT}. Lowest overlap ${lowest.toFixed(3)}, size within ${worstMm.toFixed(3)} mm.`,
  );
  if (!clean) console.log("A file holds an element other than svg, g and path.");
  return clean && lowest >= TARGET && worstMm <= SIZE_TOLERANCE_MM;
});
