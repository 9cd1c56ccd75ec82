import type { Page } from "@playwright/test";
import sharp from "sharp";

import { download, stageSettled } from "./app";
import { shown } from "./shop";

const SIDE = 130;
/** The same picture at two sizes differs by about 2, and two materials by 9 or more. */
export const ALIKE = 4;

const small = (image: Buffer) =>
  sharp(image).resize(SIDE, SIDE, { fit: "fill" }).blur(1).removeAlpha().raw().toBuffer();

/** How far apart two pictures are, of 255, in the worst of 100 squares. */
export async function difference(first: Buffer, second: Buffer) {
  const [a, b] = await Promise.all([small(first), small(second)]);
  const cell = SIDE / 10;
  const sums = Array.from({ length: 100 }, () => 0);
  a.forEach((value, index) => {
    const [x, y] = [Math.floor(index / 3) % SIDE, Math.floor(index / 3 / SIDE)];
    sums[Math.floor(y / cell) * 10 + Math.floor(x / cell)] += Math.abs(value - b[index]);
  });
  return Math.max(...sums) / (cell * cell * 3);
}

/** Red, green, blue and alpha at fractions of the width and height. */
export async function colorAt(image: Buffer, across: number, down: number) {
  const { width, height } = await sharp(image).metadata();
  const spot = { left: Math.floor(across * width), top: Math.floor(down * height), width: 1, height: 1 };
  return [...(await sharp(image).extract(spot).ensureAlpha().raw().toBuffer())];
}

/** The picture in the Large Preview, which on an upright phone spans the width. */
export async function previewed(page: Page, aspect = 1) {
  await stageSettled(page, "preview-canvas");
  const { width, height } = page.viewportSize();
  return page.screenshot({ clip: { x: 0, y: (height - width / aspect) / 2, width, height: width / aspect } });
}

/** Exports from the button with this test id, after choosing each of `choices` by its label. */
export async function exported(page: Page, from = "export", ...choices: string[]) {
  await shown(page, from).click();
  for (const name of choices) await page.getByRole("button", { name, exact: true }).click();
  const file = await download(page.getByTestId("export-share"));
  await page.getByTestId("sheet-close").click();
  return file;
}

/** A photo whose upright corners are red, green (top) and blue, yellow (bottom), stored with this EXIF orientation. */
export async function cornersPhoto(width: number, height: number, orientation = 1) {
  const corners = Buffer.from([200, 40, 40, 40, 200, 40, 40, 40, 200, 200, 200, 40]);
  const upright = sharp(corners, { raw: { width: 2, height: 2, channels: 3 } });
  // What a viewer must undo, for orientations 1 to 8.
  const turn = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  const mirrored = [2, 4, 5, 7].includes(orientation);
  const stored = await upright.flop(mirrored).rotate(turn).png().toBuffer();
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  return sharp(stored)
    .resize(across, down, { fit: "fill", kernel: "nearest" })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "44/1 3/1 0/1" } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Names the colors in the four corners, as `cornersPhoto` has them when upright. */
export async function cornersOf(image: Buffer) {
  const names = [];
  for (const [x, y] of [
    [0.2, 0.2],
    [0.8, 0.2],
    [0.2, 0.8],
    [0.8, 0.8],
  ]) {
    const [red, green, blue] = await colorAt(image, x, y);
    names.push(blue > 120 ? "blue" : red > 120 ? (green > 120 ? "yellow" : "red") : "green");
  }
  return names.join(" ");
}
