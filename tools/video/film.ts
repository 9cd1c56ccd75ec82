import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp, { type OverlayOptions } from "sharp";

import { palettes } from "@/ui/tokens";

export const FPS = 30;
/** The phone that the app is shown on, in points. */
export const SCREEN = { width: 390, height: 760 };
export const PIXELS_PER_POINT = 2;

const FRAME = { width: 816, height: 1728 };
const INSET = {
  left: 18,
  top: 190,
  width: SCREEN.width * PIXELS_PER_POINT,
  height: SCREEN.height * PIXELS_PER_POINT,
};
const { background, accent, text: ink } = palettes.dark;
const HEADING = {
  font: "Barlow Condensed, Semi-Bold 42",
  fontfile:
    require.resolve("@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf"),
};
const WORDS = {
  font: "Barlow, Medium 42",
  fontfile: require.resolve("@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf"),
};

export interface Finger {
  x: number;
  y: number;
  /** From 0, in the air and unseen, to 1, on the glass. */
  down: number;
}

export interface Caption {
  heading: string;
  words: string;
}

export interface Shot {
  screenshot: Buffer;
  /** The screenshot before, which fades out over this one. */
  fading?: { screenshot: Buffer; opacity: number };
  caption: Caption;
  fingers: Finger[];
  frames: number;
}

export const secondsOf = (shots: Shot[]): number =>
  shots.reduce((frames, shot) => frames + shot.frames, 0) / FPS;

const svg = (width: number, height: number, body: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);

/** The caption's band and the phone's edge, with a hole for the screen. */
async function surround({ heading, words }: Caption): Promise<Buffer> {
  const line = (markup: string, face: typeof WORDS): OverlayOptions["input"] => ({
    text: { text: markup, ...face, width: INSET.width - 24, rgba: true, dpi: 72, spacing: -2 },
  });
  const hole = `<rect x="${INSET.left}" y="${INSET.top}" width="${INSET.width}" height="${INSET.height}" rx="24"/>`;
  return sharp({ create: { ...FRAME, channels: 4, background } })
    .composite([
      { input: svg(FRAME.width, FRAME.height, hole), blend: "dest-out" },
      {
        input: line(`<span color="${accent}" letter_spacing="2000">${heading.toUpperCase()}</span>`, HEADING),
        left: INSET.left + 12,
        top: 26,
      },
      { input: line(`<span color="${ink}">${words}</span>`, WORDS), left: INSET.left + 12, top: 76 },
    ])
    .raw()
    .toBuffer();
}

function fingerMark({ x, y, down }: Finger): OverlayOptions {
  const half = 72;
  const circle = `cx="${half}" cy="${half}" r="${62 - 22 * down}"`;
  const mark = `<g opacity="${down}"><circle ${circle} fill="none" stroke="#000" stroke-opacity=".35" stroke-width="9"/><circle ${circle} fill="${accent}" fill-opacity=".5" stroke="#fff" stroke-width="5"/></g>`;
  return {
    input: svg(2 * half, 2 * half, mark),
    left: Math.round(INSET.left + x * PIXELS_PER_POINT - half),
    top: Math.round(INSET.top + y * PIXELS_PER_POINT - half),
  };
}

async function writeShot({ screenshot, fading, fingers }: Shot, around: Buffer, file: string): Promise<void> {
  const { left, top } = INSET;
  const before = fading && (await sharp(fading.screenshot).ensureAlpha(fading.opacity).raw().toBuffer());
  await sharp({ create: { ...FRAME, channels: 3, background } })
    .composite([
      { input: screenshot, left, top },
      ...(before
        ? [
            {
              input: before,
              raw: { width: INSET.width, height: INSET.height, channels: 4 as const },
              left,
              top,
            },
          ]
        : []),
      ...fingers.map(fingerMark),
      { input: around, raw: { ...FRAME, channels: 4 } },
    ])
    .jpeg({ quality: 97, chromaSubsampling: "4:4:4", optimizeCoding: false })
    .toFile(file);
}

/** Joins the shots as H.264 Main at level 4, with its index first, which every phone and browser plays. */
export async function writeFilm(shots: Shot[], folder: string, file: string): Promise<void> {
  const list: string[] = [];
  for (const [caption, group] of groupByCaption(shots)) {
    const around = await surround(caption);
    for (const shot of group) {
      const name = `${list.length}.jpg`;
      await writeShot(shot, around, path.join(folder, name));
      list.push(`file ${name}\noption framerate ${FPS}\nduration ${shot.frames / FPS}`);
    }
  }
  // The last picture's duration counts only when another entry follows it.
  await writeFile(path.join(folder, "shots.txt"), [...list, list.at(-1)].join("\n"));
  const options = `-vf scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,fps=${FPS} -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -c:v libx264 -profile:v main -level 4.0 -preset fast -crf 23 -g ${5 * FPS} -movflags +faststart`;
  execFileSync(
    "ffmpeg",
    [
      ...`-y -v error -f concat -safe 0 -i`.split(" "),
      path.join(folder, "shots.txt"),
      ...options.split(" "),
      file,
    ],
    { stdio: "inherit" },
  );
}

const groupByCaption = (shots: Shot[]): [Caption, Shot[]][] =>
  [...new Set(shots.map(({ caption }) => caption))].map((caption) => [
    caption,
    shots.filter((shot) => shot.caption === caption),
  ]);
