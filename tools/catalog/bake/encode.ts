import sharp, { type Sharp } from "sharp";
import { Plane, Vector3 } from "three";

import type { Angle } from "@/model/hat";
import { BRIGHTEST, TILES, TONES_HEIGHT, type TileName } from "@/render/hat/tiles";

import type { Camera } from "./camera";
import { GROUND_CELLS, GROUND_IN, type Exposure } from "./lighting";
import { ramp } from "./noise";
import type { Samples } from "./shade";
import type { ViewFile } from "./viewFiles";

const SHADOW_PX = 256;
/** The views that sell a hat get more of the catalog's 35 MB. */
const QUALITY: Record<Angle, number> = { front: 76, angled: 77, side: 66, back: 58, top: 58 };
const REAR_Z_IN = -3.7;

const raw = (data: Uint8Array | Uint8ClampedArray, side: number, channels: 1 | 2 | 4 = 1): Sharp =>
  sharp(data, { raw: { width: side, height: side, channels } });

const grayBytes = (image: Sharp): Promise<Buffer> => image.extractChannel(0).raw().toBuffer();

/** Carries the values at the hat's edge outward, so that neither filtering nor compression pulls in a fringe. */
function spread(values: Uint8ClampedArray | Uint8Array, known: ArrayLike<number>, side: number): void {
  const distance = new Uint16Array(values.length);
  for (let i = 0; i < values.length; i++) distance[i] = known[i] ? 0 : 0xfff0;
  const reach = side / 100;
  for (const step of [1, -1]) {
    for (let i = step > 0 ? side : values.length - side - 1; i >= 0 && i < values.length; i += step) {
      if (distance[i] === 0) continue;
      const from = distance[i - step]! < distance[i - step * side]! ? i - step : i - step * side;
      if (distance[from]! < reach && distance[from]! + 1 < distance[i]!) {
        distance[i] = distance[from]! + 1;
        values[i] = values[from]!;
      }
    }
  }
}

/** Light is stored as its square root, which spends the 256 levels where the eye tells them apart. */
function toLevels(light: Float32Array, brightest: number): Uint8ClampedArray {
  const levels = new Uint8ClampedArray(light.length);
  for (let i = 0; i < light.length; i++) levels[i] = 255 * Math.sqrt(light[i]! / brightest);
  return levels;
}

/** Lossless, since a lossy image shows its blocks in so faint a gradient. */
async function encodeShadow({ ground }: Exposure, camera: Camera): Promise<Buffer> {
  const cells = Uint8ClampedArray.from(ground.shadow, (share) => 255 * share);
  const soft = await grayBytes(
    raw(cells, GROUND_CELLS)
      .blur(1.1)
      .resize(GROUND_CELLS * 4),
  );
  // A cap is propped level for its picture from behind, where the table would otherwise rise past the camera.
  const tilt = camera.back.z < -0.5 ? 0 : ground.slope;
  const table = new Plane().setFromNormalAndCoplanarPoint(
    new Vector3(0, 1, -tilt).normalize(),
    new Vector3(0, ground.heightIn + ground.slope * REAR_Z_IN, REAR_Z_IN),
  );
  const shadow = new Uint8ClampedArray(SHADOW_PX * SHADOW_PX);
  const cellOf = (inches: number): number => Math.round((inches / GROUND_IN + 0.5) * GROUND_CELLS * 4 + 1.5);
  for (let i = 0; i < shadow.length; i++) {
    const x = ((i % SHADOW_PX) + 0.5) / SHADOW_PX;
    const y = (Math.floor(i / SHADOW_PX) + 0.5) / SHADOW_PX;
    const hit = camera.rayThrough(x, y).intersectPlane(table, new Vector3());
    if (!hit || Math.max(Math.abs(hit.x), Math.abs(hit.z)) > GROUND_IN * 0.48) continue;
    const share = soft[cellOf(hit.z) * GROUND_CELLS * 4 + cellOf(hit.x)]! / 255;
    const fade = ramp(Math.min(x, 1 - x), 0.005, 0.09) * ramp(Math.min(y, 1 - y), 0.005, 0.09);
    shadow[i] = 255 * (0.34 * share ** 1.4 + 0.2 * share ** 5) * ramp(share, 0, 0.22) * fade;
  }
  return raw(shadow, SHADOW_PX).blur(1.1).webp({ lossless: true }).toBuffer();
}

async function encodeTones(tiles: Record<TileName, Sharp>, sizePx: number, quality: number): Promise<Buffer> {
  const atlas = new Uint8Array(sizePx * sizePx * TONES_HEIGHT);
  for (const [name, tile] of Object.entries(TILES)) {
    const side = tile.side * sizePx;
    const bytes = await grayBytes(tiles[name as TileName].clone().resize(side, side));
    for (let y = 0; y < side; y++) {
      atlas.set(
        bytes.subarray(y * side, (y + 1) * side),
        (tile.top * sizePx + y) * sizePx + tile.left * sizePx,
      );
    }
  }
  return sharp(atlas, { raw: { width: sizePx, height: sizePx * TONES_HEIGHT, channels: 1 } })
    .webp({ quality, effort: 4 })
    .toBuffer();
}

async function encodeParts({ parts, side }: Samples, sizePx: number): Promise<Buffer> {
  const colors = new Uint8Array(parts.length * 4);
  for (let i = 0; i < colors.length; i++) colors[i] = (parts[i >> 2]! >> (i & 3)) & 1 ? 255 : 0;
  const reduced = await raw(colors, side, 4).resize(sizePx, sizePx, { kernel: "linear" }).raw().toBuffer();
  // Sixteen levels are enough for an edge, and halve the file.
  for (let i = 0; i < reduced.length; i++) reduced[i] = Math.round(reduced[i]! / 17) * 17;
  return raw(reduced, sizePx, 4).webp({ lossless: true, effort: 3 }).toBuffer();
}

async function encodeLight({ patchLight, side }: Samples, anchor: Vector3, sizePx: number): Promise<Buffer> {
  const atAnchor = patchLight[Math.round(anchor.y * side) * side + Math.round(anchor.x * side)]!;
  const levels = toLevels(patchLight, Math.max(0.9, atAnchor * 1.08));
  const mask = levels.map((level) => level * 255);
  const masked = new Uint8Array(levels.length * 2);
  for (let i = 0; i < masked.length; i++) masked[i] = (i & 1 ? mask : levels)[i >> 1]!;
  // A patch is stiff, and bridges the seams and creases under it.
  const gray = await grayBytes(
    raw(masked, side, 2)
      .resize(sizePx)
      .blur(sizePx / 55),
  );
  const alpha = await grayBytes(raw(mask, side).resize(sizePx, sizePx, { kernel: "linear" }));
  const colors = new Uint8Array(gray.length * 4);
  for (let i = 0; i < colors.length; i++) colors[i] = (i & 3) === 3 ? alpha[i >> 2]! : gray[i >> 2]!;
  return raw(colors, sizePx, 4).webp({ quality: 88, alphaQuality: 70 }).toBuffer();
}

export interface Sizes {
  fullPx: number;
  smallPx: number;
}

export async function encodeView(
  samples: Samples,
  exposure: Exposure,
  camera: Camera,
  anchor: Vector3,
  { fullPx, smallPx }: Sizes,
  angle: Angle,
): Promise<Record<ViewFile, Buffer>> {
  const tile = (levels: Uint8Array | Uint8ClampedArray): Sharp => {
    spread(levels, samples.parts, samples.side);
    return raw(levels, samples.side);
  };
  const tiles = {
    dyed: tile(toLevels(samples.dyed, BRIGHTEST)),
    undyed: tile(toLevels(samples.undyed, 1)),
    camo: tile(samples.camo),
    grain: tile(samples.grain),
  };
  return {
    tones: await encodeTones(tiles, fullPx, QUALITY[angle]),
    parts: await encodeParts(samples, fullPx),
    smallTones: await encodeTones(tiles, smallPx, QUALITY[angle] + 8),
    smallParts: await encodeParts(samples, smallPx),
    shadow: await encodeShadow(exposure, camera),
    light: await encodeLight(samples, camera.project(anchor), fullPx / 2),
  };
}
