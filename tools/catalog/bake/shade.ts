import { Vector3 } from "three";

import type { HatPart } from "@/model/hat";

import type { Camera } from "./camera";
import { fillLight, gatherLight, keyLight, type Exposure } from "./lighting";
import { camoTone } from "./patterns";
import { makeTarget, rasterize, type Model, type Target } from "./raster";
import { Texel } from "./sheet";

/** The light of the backdrop behind the far side's mesh. */
const BACKDROP = { dyed: 0, undyed: 0.46 };
/** The same through an opening. It takes some of the mesh's color, or it would read as a hole in the near side. */
const OPENING = { dyed: 0.3, undyed: 0.18 };

/** A view before it is reduced and encoded: one value to a sample, row by row. */
export interface Samples {
  side: number;
  /** Light that takes the part's color. */
  dyed: Float32Array;
  /** Light that does not: sheen, lining, metal, and the backdrop seen through mesh. */
  undyed: Float32Array;
  /** A value of `PART_CODES`, or 0 off the hat. */
  parts: Uint8Array;
  camo: Uint8Array;
  /** Which way the cloth's weft runs in the picture: 128 is level, and 0 and 255 are upright. */
  grain: Uint8Array;
  /** The light without bumps where a patch can lie, and 0 elsewhere. */
  patchLight: Float32Array;
}

/** Bits 0 to 2 are red, green and blue in the parts image, and bit 3 is its alpha. */
const PART_CODES: Record<HatPart, number> = { front: 8, back: 9, bill: 10, thread: 12, trim: 15 };

interface Scene {
  model: Model;
  camera: Camera;
  screen: Float32Array;
  light: Float32Array;
  takesPatch: boolean[];
}

// What the next sample to the right or below needs of this one to find the slope of the bumps.
const OWNER = 0;
const X = 1;
const Y = 2;
const Z = 3;
const HEIGHT = 4;
const CLOTH_Y = 5;
const KEPT = 6;

const fourthPower = (cosine: number): number => (cosine > 0 ? cosine * cosine * cosine * cosine : 0);

/** Shades the triangles in `hits` and lays them over what `out` holds. One long loop, for speed. */
function shadeLayer(scene: Scene, { side, hits }: Target, out: Samples, backdrop: typeof BACKDROP): void {
  const { model, camera, screen, light, takesPatch } = scene;
  const { triangles, owners, positions, normals, coordinates, sheets } = model;
  const { back, eye } = camera;
  const [key, fill] = [keyLight(camera).add(back).normalize(), fillLight(camera).add(back).normalize()];
  const texel = new Texel();
  const row = new Float64Array((side + 1) * KEPT);

  for (let pixel = 0; pixel < hits.length; pixel++) {
    const x = pixel % side;
    const above = (x + 1) * KEPT;
    const triangle = hits[pixel]!;
    if (triangle < 0) {
      row[above + OWNER] = 0;
      continue;
    }
    const y = (pixel - x) / side;
    const i = triangles[triangle * 3]! * 3;
    const j = triangles[triangle * 3 + 1]! * 3;
    const k = triangles[triangle * 3 + 2]! * 3;
    const x1 = screen[j]! - screen[i]!;
    const y1 = screen[j + 1]! - screen[i + 1]!;
    const x2 = screen[k]! - screen[i]!;
    const y2 = screen[k + 1]! - screen[i + 1]!;
    const area = x1 * y2 - x2 * y1;
    const w1 = ((x - screen[i]!) * y2 - x2 * (y - screen[i + 1]!)) / area;
    const w2 = (x1 * (y - screen[i + 1]!) - (x - screen[i]!) * y1) / area;
    const w0 = 1 - w1 - w2;
    const inside = area > 0;

    const px = w0 * positions[i]! + w1 * positions[j]! + w2 * positions[k]!;
    const py = w0 * positions[i + 1]! + w1 * positions[j + 1]! + w2 * positions[k + 1]!;
    const pz = w0 * positions[i + 2]! + w1 * positions[j + 2]! + w2 * positions[k + 2]!;
    let nx = w0 * normals[i]! + w1 * normals[j]! + w2 * normals[k]!;
    let ny = w0 * normals[i + 1]! + w1 * normals[j + 1]! + w2 * normals[k + 1]!;
    let nz = w0 * normals[i + 2]! + w1 * normals[j + 2]! + w2 * normals[k + 2]!;
    let unit = (inside ? -1 : 1) / Math.sqrt(nx * nx + ny * ny + nz * nz + 1e-12);
    nx *= unit;
    ny *= unit;
    nz *= unit;
    const toEye = 1 / screen[i + 2]!;
    const ex = (eye.x - px) * toEye;
    const ey = (eye.y - py) * toEye;
    const ez = (eye.z - pz) * toEye;

    const ci = (i / 3) * 4;
    const cj = (j / 3) * 4;
    const ck = (k / 3) * 4;
    texel.a = w0 * coordinates[ci]! + w1 * coordinates[cj]! + w2 * coordinates[ck]!;
    texel.b = w0 * coordinates[ci + 1]! + w1 * coordinates[cj + 1]! + w2 * coordinates[ck + 1]!;
    texel.c = w0 * coordinates[ci + 2]! + w1 * coordinates[cj + 2]! + w2 * coordinates[ck + 2]!;
    texel.d = w0 * coordinates[ci + 3]! + w1 * coordinates[cj + 3]! + w2 * coordinates[ck + 3]!;
    texel.inside = inside;
    texel.facing = Math.abs(nx * ex + ny * ey + nz * ez);
    texel.heightIn = texel.undyed = texel.polish = 0;
    texel.tone = texel.cover = texel.sheen = 1;
    const owner = owners[triangle]!;
    sheets[owner]!.finish(texel);

    const slot = inside ? 3 : 0;
    const lx = w0 * light[i * 2 + slot]! + w1 * light[j * 2 + slot]! + w2 * light[k * 2 + slot]!;
    const ly = w0 * light[i * 2 + slot + 1]! + w1 * light[j * 2 + slot + 1]! + w2 * light[k * 2 + slot + 1]!;
    const lz = w0 * light[i * 2 + slot + 2]! + w1 * light[j * 2 + slot + 2]! + w2 * light[k * 2 + slot + 2]!;
    const smooth = Math.max(0.01, nx * lx + ny * ly + nz * lz);

    const before = above - KEPT;
    const id = inside ? -1 - owner : 1 + owner;
    let grain = 128;
    if (row[before + OWNER] === id && row[above + OWNER] === id) {
      // Mikkelsen's surface gradient, from the steps to the two neighbors.
      const ax = px - row[before + X]!;
      const ay = py - row[before + Y]!;
      const az = pz - row[before + Z]!;
      const bx = px - row[above + X]!;
      const by = py - row[above + Y]!;
      const bz = pz - row[above + Z]!;
      const rx = by * nz - bz * ny;
      const ry = bz * nx - bx * nz;
      const rz = bx * ny - by * nx;
      const span = ax * rx + ay * ry + az * rz || 1;
      const across = (texel.heightIn - row[before + HEIGHT]!) / span;
      const down = (texel.heightIn - row[above + HEIGHT]!) / span;
      const gx = across * rx + down * (ny * az - nz * ay);
      const gy = across * ry + down * (nz * ax - nx * az);
      const gz = across * rz + down * (nx * ay - ny * ax);
      const limit = 1 / Math.sqrt(1 + 0.4 * (gx * gx + gy * gy + gz * gz));
      nx -= gx * limit;
      ny -= gy * limit;
      nz -= gz * limit;
      unit = 1 / Math.sqrt(nx * nx + ny * ny + nz * nz);
      nx *= unit;
      ny *= unit;
      nz *= unit;
      const rise = (row[before + CLOTH_Y]! - texel.clothY) / (texel.clothY - row[above + CLOTH_Y]! || 1e-9);
      // A cheap arctangent, good to a few degrees.
      grain = 128 + (127 * rise) / (1 + Math.abs(rise));
    }
    row[above + OWNER] = id;
    row[above + X] = px;
    row[above + Y] = py;
    row[above + Z] = pz;
    row[above + HEIGHT] = texel.heightIn;
    row[above + CLOTH_Y] = texel.clothY;

    const lit = Math.max(0.2 * smooth, nx * lx + ny * ly + nz * lz);
    const graze = Math.max(0, 1 - Math.abs(nx * ex + ny * ey + nz * ez));
    const rim = graze * graze * graze;
    const key4 = fourthPower(nx * key.x + ny * key.y + nz * key.z);
    const key16 = key4 * key4 * key4 * key4;
    const fill4 = fourthPower(nx * fill.x + ny * fill.y + nz * fill.z);
    const glance = key4 * key4 + 0.6 * key16 + 0.5 * fill4 * fill4 * fill4;
    const shine =
      texel.sheen * texel.tone * texel.tone * (0.0034 + 0.013 * glance + 0.036 * rim) +
      texel.polish * (0.25 * key16 + key16 * key16 * key16);
    // Some of the sheen has passed through a fiber on its way, and takes the dye. The very edge is flagged
    // dark, as a photographer does to part a white hat from the backdrop.
    const glow = 0.9 + texel.sheen * (0.09 * glance + 0.25 * rim) - 0.7 * rim * rim;

    const { cover } = texel;
    const behind = out.parts[pixel] === 0 ? backdrop.undyed : out.undyed[pixel]!;
    if (out.parts[pixel] === 0) out.dyed[pixel] = backdrop.dyed;
    out.dyed[pixel]! += (lit * glow * texel.tone - out.dyed[pixel]!) * cover;
    out.undyed[pixel] = behind + (lit * (shine + texel.undyed) - behind) * cover;
    if (cover > 0.5 || out.parts[pixel] === 0) out.parts[pixel] = PART_CODES[texel.part];
    out.grain[pixel] = grain;
    out.camo[pixel] =
      (x | y) & 1 ? out.camo[(y & ~1) * side + (x & ~1)]! : camoTone(texel.clothX, texel.clothY);
    out.patchLight[pixel] = takesPatch[owner] && !inside ? smooth : 0;
  }
}

/** Draws the solid sheets, then the far side of any mesh, then its near side. */
export function shadeView(
  model: Model,
  exposure: Exposure,
  camera: Camera,
  patchSheets: string[],
  side: number,
): Samples {
  const screen = new Float32Array(model.positions.length);
  for (let i = 0; i < screen.length; i += 3) {
    const { x, y, z } = camera.project(new Vector3().fromArray(model.positions, i));
    screen.set([x * side - 0.5, y * side - 0.5, z], i);
  }
  const scene: Scene = {
    model,
    camera,
    screen,
    light: gatherLight(model, exposure, camera),
    takesPatch: model.sheets.map((sheet) => patchSheets.includes(sheet.name)),
  };
  const count = side * side;
  const out: Samples = {
    side,
    dyed: new Float32Array(count),
    undyed: new Float32Array(count),
    parts: new Uint8Array(count),
    camo: new Uint8Array(count),
    grain: new Uint8Array(count),
    patchLight: new Float32Array(count),
  };

  const target = makeTarget(side);
  target.depths.fill(Infinity);
  rasterize(model, screen, target, false);
  shadeLayer(scene, target, out, BACKDROP);
  if (model.sheets.some((sheet) => sheet.porous)) {
    for (const facing of [-1, 1]) {
      rasterize(model, screen, target, true, facing);
      shadeLayer(scene, target, out, facing < 0 ? BACKDROP : OPENING);
    }
  }
  return out;
}
