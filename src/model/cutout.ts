import { colorOf, distance, findBackdrop, type Rgb } from "./backdrop";
import type { Point } from "./fields";
import type { Box, Pixels } from "./pixels";

export const MAX_TOLERANCE = 100;
/** JavaScript only ever reads a copy of the picture at this size. */
export const STUDY_PX = 400;

/** What the user has set in Remove background. Positions are fractions of the whole picture. */
export interface CutoutSettings {
  crop: Box;
  /** How far from the background a color may be and still go, as a `distance`. Null takes the picture's own. */
  tolerance: number | null;
  /**
   * Where the background's color goes. "outside" keeps what the logo surrounds, like white lettering on a badge, and
   * "tapped" starts from the whole picture.
   */
  remove: "everywhere" | "outside" | "tapped";
  /** Each tap turns the area under it from removed to kept, or back. `reach` is a fingertip, as a fraction of the width. */
  taps: { at: Point; reach: number }[];
}

/** A small copy of the cropped picture, and what does not change with the tolerance. */
export interface CutoutStudy {
  pixels: Pixels;
  /** The background's color at each pixel. */
  backdrop: Uint8Array;
  /** Each pixel's distance from it. */
  distances: Uint8Array;
  hasBackdrop: boolean;
  suggestedTolerance: number;
}

/** What the matte's shader needs, at the study's size. */
export interface CutoutPlan {
  /** The color to take out near each pixel. */
  key: Pixels;
  /** Red marks where the key color is taken out, and green the specks that go whatever their color. */
  zones: Pixels;
  tolerance: number;
}

interface Area {
  removed: boolean;
  /** Set for an area of some other color than the background's. In a shadow, each pixel has its own. */
  color?: Rgb | "own";
  members: Int32Array;
}

type Pause = () => Promise<void>;

const FAR = 255;
const BACKDROP_STEP_PX = 8;
const EDGE_REACH_PX = 2;
/** A change in `distance` over two pixels that is steeper than this is an edge. */
const SHADOW_SLOPE = 24;
/** Pixels as four bytes at once. Phones and browsers are all little-endian. */
const OPAQUE = 0xff000000;
const KEYED = OPAQUE | 0xff;
const SPECK = OPAQUE | 0xff00;

const wordsOf = (bytes: Uint8Array): Int32Array => new Int32Array(bytes.buffer);
const wordOf = ([red, green, blue]: Rgb): number =>
  OPAQUE | (Math.round(blue) << 16) | (Math.round(green) << 8) | Math.round(red);

export async function studyPicture(pixels: Pixels, pause: Pause): Promise<CutoutStudy> {
  const { width, height, data } = pixels;
  const found = findBackdrop(pixels);
  const backdrop = new Uint8Array(data.length);
  const words = wordsOf(backdrop);
  const distances = new Uint8Array(width * height).fill(FAR);
  for (let y = 0; found && y < height; y++) {
    await pause();
    const row = y * width;
    if (y % BACKDROP_STEP_PX > 0) words.copyWithin(row, row - width, row);
    else {
      for (let x = 0; x < width; x += BACKDROP_STEP_PX) {
        const color = found.colorAt((x + BACKDROP_STEP_PX / 2) / width, (y + BACKDROP_STEP_PX / 2) / height);
        words.fill(wordOf(color), row + x, row + Math.min(width, x + BACKDROP_STEP_PX));
      }
    }
    for (let at = row * 4; at < (row + width) * 4; at += 4) {
      const red = data[at]! - backdrop[at]!;
      const green = data[at + 1]! - backdrop[at + 1]!;
      const blue = data[at + 2]! - backdrop[at + 2]!;
      distances[at >> 2] = data[at + 3]! < 128 ? 0 : Math.sqrt((red * red + green * green + blue * blue) / 3);
    }
  }
  const suggestedTolerance = Math.round(Math.min(60, 20 + 4 * (found?.grain ?? 0)));
  return { pixels, backdrop, distances, hasBackdrop: found !== null, suggestedTolerance };
}

/** Splits a picture into connected areas. Each pixel belongs to at most one. */
class AreaMap {
  /** The index of each pixel's area plus one, or 0. */
  readonly labels: Int32Array;
  readonly areas: Area[] = [];
  private readonly queue: Int32Array;

  constructor(
    private readonly width: number,
    height: number,
    readonly pause: Pause,
  ) {
    this.labels = new Int32Array(width * height);
    this.queue = new Int32Array(width * height);
  }

  areaAt(index: number): Area | undefined {
    return this.areas[this.labels[index]! - 1];
  }

  /** Gives `label` to the free pixels connected to `start` whose value is from `low` to `high`, and returns them. */
  async flood(
    start: number,
    label: number,
    values: Uint8Array,
    low: number,
    high: number,
  ): Promise<Int32Array> {
    const { labels, queue, width } = this;
    let count = 0;
    const visit = (index: number): void => {
      if (values[index]! < low || values[index]! > high) return;
      labels[index] = label;
      queue[count++] = index;
    };
    visit(start);
    for (let next = 0; next < count; next++) {
      if (next % 8192 === 8191) await this.pause();
      const index = queue[next]!;
      if (labels[index - 1] === 0 && index % width > 0) visit(index - 1);
      if (labels[index + 1] === 0 && (index + 1) % width > 0) visit(index + 1);
      if (labels[index - width] === 0) visit(index - width);
      if (labels[index + width] === 0) visit(index + width);
    }
    return queue.slice(0, count);
  }

  async add(start: number, values: Uint8Array, tolerance: number, color?: Rgb): Promise<Area> {
    const members = await this.flood(start, this.areas.length + 1, values, 0, tolerance);
    const area = { removed: true, color, members };
    this.areas.push(area);
    return area;
  }
}

async function markBackground(
  map: AreaMap,
  study: CutoutStudy,
  tolerance: number,
  keepEnclosed: boolean,
): Promise<void> {
  const { distances, pixels } = study;
  const { width } = pixels;
  const onBorder = (index: number): boolean =>
    index < width || index >= distances.length - width || (index + 1) % width < 2;
  const outer: Area[] = [];
  for (let index = 0; index < distances.length; index++) {
    if (map.labels[index] !== 0 || distances[index]! > tolerance) continue;
    const area = await map.add(index, distances, tolerance);
    if (area.members.some(onBorder)) {
      outer.push(area);
      continue;
    }
    // A broad area that is steadily a little off the background, such as cream on white, is part of the design.
    const tinted =
      area.members.length > distances.length / 1000 &&
      area.members.filter((member) => distances[member]! < tolerance * 0.35).length <
        area.members.length / 10;
    area.removed = !keepEnclosed && !tinted;
  }
  await markShadows(map, study, tolerance, outer);
}

/** Whether a pixel is the background in shade: of the same hue, somewhat darker, and with no edge across it. */
function inShadow({ pixels, backdrop, distances }: CutoutStudy, index: number, tolerance: number): boolean {
  const change = (step: number): number =>
    Math.abs((distances[index + step] ?? distances[index]!) - distances[index]!);
  const slope = Math.hypot(change(1) + change(-1), change(pixels.width) + change(-pixels.width));
  if (slope > Math.min(SHADOW_SLOPE, tolerance * 1.2) || distances[index]! > tolerance * 6) return false;
  const [{ data }, at] = [pixels, index * 4];
  const light = (data[at + 1]! + 1) / (backdrop[at + 1]! + 1);
  const cast = Math.max(
    Math.abs(data[at]! - backdrop[at]! * light),
    Math.abs(data[at + 2]! - backdrop[at + 2]! * light),
  );
  return light < 1 && light > 0.45 && cast < 16;
}

/** Follows the outer background into soft shadows, such as a drop shadow or that of the hand that took the photo. */
async function markShadows(
  map: AreaMap,
  study: CutoutStudy,
  tolerance: number,
  outer: Area[],
): Promise<void> {
  const { labels } = map;
  const { width } = study.pixels;
  const label = map.areas.length + 1;
  const shaded: number[] = [];
  const visit = (index: number): void => {
    if (!inShadow(study, index, tolerance)) return;
    labels[index] = label;
    shaded.push(index);
  };
  for (const members of [...outer.map((area) => area.members), shaded]) {
    for (let next = 0; next < members.length; next++) {
      if (next % 2048 === 0) await map.pause();
      const index = members[next]!;
      if (labels[index - 1] === 0 && index % width > 0) visit(index - 1);
      if (labels[index + 1] === 0 && (index + 1) % width > 0) visit(index + 1);
      if (labels[index - width] === 0) visit(index - width);
      if (labels[index + width] === 0) visit(index + width);
    }
  }
  map.areas.push({ removed: true, color: "own", members: Int32Array.from(shaded) });
}

/** The pixel under a tap, or the nearest within reach that is in a small area, which a finger easily misses. */
function aim(map: AreaMap, { width, height }: Pixels, x: number, y: number, reach: number): number {
  let [target, nearest] = [y * width + x, reach];
  if (map.areaAt(target)) return target;
  for (let row = Math.max(0, y - reach); row <= Math.min(height - 1, y + reach); row++) {
    for (let column = Math.max(0, x - reach); column <= Math.min(width - 1, x + reach); column++) {
      const size = map.areaAt(row * width + column)?.members.length ?? 0;
      const away = Math.hypot(column - x, row - y);
      if (size > 3 && size < (width * height) / 50 && away < nearest)
        [target, nearest] = [row * width + column, away];
    }
  }
  return target;
}

async function applyTaps(
  map: AreaMap,
  pixels: Pixels,
  { taps, crop }: CutoutSettings,
  tolerance: number,
  pause: Pause,
): Promise<void> {
  const { width, height, data } = pixels;
  for (const { at, reach } of taps) {
    const x = Math.floor(((at[0] - crop.x) / crop.width) * width);
    const y = Math.floor(((at[1] - crop.y) / crop.height) * height);
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const index = aim(map, pixels, x, y, Math.round((reach / crop.width) * width));
    const area = map.areaAt(index);
    if (area) area.removed = !area.removed;
    else if (data[index * 4 + 3]! >= 128) {
      const color = colorOf(pixels, index);
      await map.add(index, await distancesFrom(color, pixels, pause), tolerance, color);
    }
  }
}

const measured = new WeakMap<Pixels, Map<number, Uint8Array>>();

/** Kept for each tapped color, since every move of the slider asks again. */
async function distancesFrom(color: Rgb, pixels: Pixels, pause: Pause): Promise<Uint8Array> {
  const known = measured.get(pixels) ?? new Map<number, Uint8Array>();
  measured.set(pixels, known);
  let distances = known.get(wordOf(color));
  if (distances) return distances;
  distances = new Uint8Array(pixels.width * pixels.height);
  for (let index = 0; index < distances.length; index++) {
    if (index % 4096 === 0) await pause();
    distances[index] = pixels.data[index * 4 + 3]! < 128 ? FAR : distance(colorOf(pixels, index), color);
  }
  known.set(wordOf(color), distances);
  return distances;
}

/** Dust and compression noise: tiny, faint islands. A small dark dot, like the one on an i, is not one. */
async function findSpecks(
  map: AreaMap,
  { distances }: CutoutStudy,
  tolerance: number,
): Promise<Int32Array[]> {
  const specks: Int32Array[] = [];
  for (let index = map.labels.indexOf(0); index >= 0; index = map.labels.indexOf(0, index + 1)) {
    const island = await map.flood(index, -1, distances, 0, FAR);
    const tiny = island.length <= distances.length / 20_000;
    if (tiny && island.every((member) => distances[member]! < tolerance * 1.6)) specks.push(island);
  }
  return specks;
}

/** Decides, area by area, what goes. The shader then finds the exact edge at the picture's full size. */
export async function planCutout(
  study: CutoutStudy,
  settings: CutoutSettings,
  pause: Pause,
): Promise<CutoutPlan> {
  const { width, height } = study.pixels;
  const tolerance = settings.tolerance ?? study.suggestedTolerance;
  const map = new AreaMap(width, height, pause);
  if (settings.remove !== "tapped")
    await markBackground(map, study, tolerance, settings.remove === "outside");
  await applyTaps(map, study.pixels, settings, tolerance, pause);
  const specks = await findSpecks(map, study, tolerance);

  const key = study.backdrop.slice();
  const zones = new Uint8Array(key.length);
  const [keyWords, zoneWords] = [wordsOf(key), wordsOf(zones)];
  // Gaps too fine to show in the small copy follow the rule for enclosed areas.
  zoneWords.fill(study.hasBackdrop && settings.remove === "everywhere" ? KEYED : OPAQUE);
  const { labels } = map;
  const rims: number[] = [];
  for (const { removed, color, members } of map.areas) {
    await pause();
    const [zone, word] = [removed ? KEYED : OPAQUE, Array.isArray(color) && wordOf(color)];
    for (let at = 0; at < members.length; at++) {
      const index = members[at]!;
      zoneWords[index] = zone;
      if (word) keyWords[index] = word;
      // The faint rim of a shadow is within the tolerance, but only just, so grain would show through it.
      else if (
        color === "own" ||
        (study.distances[index]! > tolerance / 2 && removed && inShadow(study, index, tolerance))
      )
        keyWords[index] = wordOf(colorOf(study.pixels, index));
      const rim =
        labels[index - 1]! < 0 ||
        labels[index + 1]! < 0 ||
        labels[index - width]! < 0 ||
        labels[index + width]! < 0;
      if (rim) rims.push(index);
    }
  }
  // Each area reaches a little way into the logo, to take in the soft edge between them.
  let front = rims;
  for (let step = 0; step < EDGE_REACH_PX; step++) {
    await pause();
    const reached: number[] = [];
    for (const from of front) {
      for (const to of [from - 1, from + 1, from - width, from + width]) {
        if (labels[to] !== -1 || Math.abs((to % width) - (from % width)) > 1) continue;
        labels[to] = labels[from]!;
        zoneWords[to] = zoneWords[from]!;
        keyWords[to] = keyWords[from]!;
        reached.push(to);
      }
    }
    front = reached;
  }
  for (const index of specks.flatMap((speck) => Array.from(speck))) {
    if (map.areaAt(index)?.removed) zoneWords[index] = SPECK;
  }
  return { key: { width, height, data: key }, zones: { width, height, data: zones }, tolerance };
}
