import path from "node:path";

import sharp from "sharp";

import { seededRandom } from "@/render/patch/random";

import { cells, lit, noise, sampled, smoothstep, wrap } from "./field";

const FOLDER = path.join(__dirname, "../../assets/textures");
/** Every tile is stored about mid-gray with this standard deviation; each material sets its own strength. */
const SPREAD = 36;

const sum = (a: Float32Array, b: Float32Array): Float32Array => a.map((value, index) => value + b[index]!);

function leather(): Float32Array {
  const [pebbles, folds] = [cells(1, 62), cells(2, 21)];
  const [bendU, bendV, depth, pores] = [noise(3, 46), noise(4, 46), noise(5, 17), noise(6, 260)];
  const [cloud, blotch] = [noise(7, 9), noise(8, 34)];
  const heights = sampled(1024, (u, v) => {
    const [x, y] = [u + 0.0036 * bendU(u, v), v + 0.0036 * bendV(u, v)];
    const pebble = 1 - Math.exp(-4.2 * pebbles(x, y));
    const fold = 1 - Math.exp(-9 * folds(x, y));
    return (pebble - 1) * (0.72 + 0.3 * depth(u, v)) + 0.42 * fold + 0.06 * pores(u, v);
  });
  return sum(
    lit(heights, 1.7, 0.5),
    sampled(1024, (u, v) => 0.04 * cloud(u, v) + 0.06 * blotch(u, v)),
  );
}

/** Cloth with so many yarns each way, where `warpOnTop` says which of two crossing yarns is seen. */
function cloth(yarns: number, warpOnTop: (column: number, row: number) => boolean): Float32Array {
  const size = 512;
  const [warpFibers, weftFibers] = [noise(11, 260, 30), noise(12, 30, 260)];
  const [warpSlubs, weftSlubs, wander] = [noise(13, 70, 4), noise(14, 4, 70), noise(15, 14)];
  const lift = (column: number, row: number): number =>
    warpOnTop(wrap(column, yarns), wrap(row, yarns)) ? 1 : 0;
  const between = (position: number, at: (index: number) => number): number => {
    const index = Math.floor(position - 0.5);
    return at(index) + (at(index + 1) - at(index)) * smoothstep(0, 1, position - 0.5 - index);
  };
  const roundness = (position: number): number => Math.sin(Math.PI * wrap(position, 1)) ** 0.7;
  const heights = sampled(size, (u, v) => {
    const [x, y] = [u * yarns + 0.1 * wander(u, v), v * yarns + 0.1 * wander(v, u)];
    const warp = between(y, (row) => lift(Math.floor(x), row));
    const weft = between(x, (column) => 1 - lift(column, Math.floor(y)));
    return Math.max(
      (0.35 + 0.65 * warp) *
        (0.4 + 0.6 * roundness(x)) *
        (1 + 0.12 * warpFibers(u, v) + 0.14 * warpSlubs(u, v)),
      (0.35 + 0.65 * weft) *
        (0.4 + 0.6 * roundness(y)) *
        (1 + 0.12 * weftFibers(u, v) + 0.14 * weftSlubs(u, v)),
    );
  });
  return lit(heights, 0.5, 1);
}

function twill(): Float32Array {
  const ribs = sampled(512, (u, v) => -0.17 * Math.cos(2 * Math.PI * (24 * (u + v) - 0.22)));
  return sum(
    cloth(96, (column, row) => (column + row) % 4 !== 0),
    ribs,
  );
}

/** Curly fibers matted over one another, the later ones on top. */
function felt(): Float32Array {
  const size = 1024;
  const random = seededRandom(21);
  const tufts = noise(22, 60);
  const shades = new Float32Array(size * size);
  const count = 60_000;
  for (let fiber = 0; fiber < count; fiber++) {
    let [x, y, heading] = [random() * size, random() * size, random() * 2 * Math.PI];
    const shade = (fiber / count) ** 3 * (0.35 + random());
    const curl = (random() - 0.5) * 0.12;
    for (let step = 30 + random() * 70; step > 0; step--) {
      heading += curl + (random() - 0.5) * 0.25;
      x += 0.7 * Math.cos(heading);
      y += 0.7 * Math.sin(heading);
      for (const column of [Math.floor(x), Math.floor(x) + 1]) {
        for (const row of [Math.floor(y), Math.floor(y) + 1]) {
          const index = wrap(row, size) * size + wrap(column, size);
          shades[index]! += (shade - shades[index]!) * (1 - Math.abs(column - x)) * (1 - Math.abs(row - y));
        }
      }
    }
  }
  return sum(lit(shades, 0.25, 1), lit(sampled(size, tufts), 0.25, 0.05));
}

async function save(name: string, shades: Float32Array): Promise<void> {
  const size = Math.sqrt(shades.length);
  const mean = shades.reduce((total, value) => total + value) / shades.length;
  const deviation = Math.sqrt(
    shades.reduce((total, value) => total + (value - mean) ** 2, 0) / shades.length,
  );
  const gray = Uint8ClampedArray.from(shades, (value) => 127.5 + ((value - mean) / deviation) * SPREAD);
  await sharp(gray, { raw: { width: size, height: size, channels: 1 } })
    .webp({ quality: 62 })
    .toFile(path.join(FOLDER, `${name}.webp`));
}

void Promise.all([
  save("leather", leather()),
  save("twill", twill()),
  save("felt", felt()),
  save(
    "plain-weave",
    cloth(64, (column, row) => (column + row) % 2 === 0),
  ),
  save(
    "damask",
    cloth(64, (column, row) => (column + 2 * row) % 4 === 0),
  ),
]);
