import { Vector3 } from "three";

import type { Camera } from "./camera";
import { makeTarget, rasterize, type Model, type Target } from "./raster";

const DIRECTIONS = 192;
const MAP_PX = 288;
const LIFT_IN = 0.06;
const MESH_LETS_THROUGH = 0.5;
/** Blocked light is not all lost: the cloth in its way is lit too. */
const BOUNCE = 0.1;

export const GROUND_CELLS = 160;
export const GROUND_IN = 18;

/** Evenly spread over the sphere, on a golden spiral. */
const SKY = Array.from({ length: DIRECTIONS }, (_, i) =>
  new Vector3().setFromSphericalCoords(1, Math.acos(1 - (2 * i + 1) / DIRECTIONS), i * 2.399963),
);

/** What each vertex sees of the sky, which holds for every view, and the table that the hat rests on. */
export interface Exposure {
  /** 0 to 255, direction by direction and then vertex by vertex. */
  seen: Uint8Array;
  /** The table is the plane y = heightIn + slope * z. */
  ground: { heightIn: number; slope: number; shadow: Float32Array };
}

function restingPlane(positions: Float32Array): { heightIn: number; slope: number } {
  let best = { heightIn: -Infinity, slope: 0 };
  for (let slope = -0.3; slope <= 0.1; slope += 0.01) {
    let heightIn = Infinity;
    for (let i = 0; i < positions.length; i += 3) {
      heightIn = Math.min(heightIn, positions[i + 1]! - slope * positions[i + 2]!);
    }
    if (heightIn > best.heightIn) best = { heightIn, slope };
  }
  return best;
}

/** The share of the four nearest map pixels that have nothing nearer than `depth`. */
function clear({ depths }: Target, x: number, y: number, depth: number): number {
  if (x < 0 || y < 0 || x >= MAP_PX - 1 || y >= MAP_PX - 1) return 1;
  const pixel = (y | 0) * MAP_PX + (x | 0);
  const across = x - (x | 0);
  const down = y - (y | 0);
  const upper = (depths[pixel]! > depth ? 1 - across : 0) + (depths[pixel + 1]! > depth ? across : 0);
  const lower =
    (depths[pixel + MAP_PX]! > depth ? 1 - across : 0) + (depths[pixel + MAP_PX + 1]! > depth ? across : 0);
  return upper + (lower - upper) * down;
}

/** Draws one small shadow map for each direction of the sky. */
export function expose(model: Model): Exposure {
  const { positions, normals } = model;
  const count = model.keep.length;
  const seen = new Uint8Array(count * DIRECTIONS);
  const plane = restingPlane(positions);
  const shadow = new Float32Array(GROUND_CELLS * GROUND_CELLS);
  const screen = new Float32Array(count * 3);
  const solid = makeTarget(MAP_PX);
  const porous = makeTarget(MAP_PX);
  const overhead = SKY.map((light) => Math.max(0, light.y - 0.2) ** 1.3);
  const allOverhead = overhead.reduce((sum, weight) => sum + weight);

  SKY.forEach((light, direction) => {
    const u = new Vector3(0, 1, 0).cross(light).setLength(MAP_PX / (2 * model.bounds.radius));
    const v = light.clone().cross(u);
    const middle = model.bounds.center;
    const left = MAP_PX / 2 - middle.dot(u);
    const top = MAP_PX / 2 - middle.dot(v);
    const reaches = (x: number, y: number, z: number): number => {
      const mapX = left + x * u.x + y * u.y + z * u.z;
      const mapY = top + x * v.x + y * v.y + z * v.z;
      const depth = -(x * light.x + y * light.y + z * light.z) - 0.03;
      const open = clear(solid, mapX, mapY, depth);
      return open && open * (MESH_LETS_THROUGH + (1 - MESH_LETS_THROUGH) * clear(porous, mapX, mapY, depth));
    };

    for (let i = 0; i < count * 3; i += 3) {
      const x = positions[i]!;
      const y = positions[i + 1]!;
      const z = positions[i + 2]!;
      screen[i] = left + x * u.x + y * u.y + z * u.z;
      screen[i + 1] = top + x * v.x + y * v.y + z * v.z;
      screen[i + 2] = -(x * light.x + y * light.y + z * light.z);
    }
    for (const map of [solid, porous]) {
      map.depths.fill(Infinity);
      rasterize(model, screen, map, map === porous);
    }

    for (let vertex = 0, i = 0; vertex < count; vertex++, i += 3) {
      const facing = normals[i]! * light.x + normals[i + 1]! * light.y + normals[i + 2]! * light.z;
      const lift = facing > 0 ? LIFT_IN : -LIFT_IN;
      seen[direction * count + vertex] =
        255 *
        reaches(
          positions[i]! + normals[i]! * lift,
          positions[i + 1]! + normals[i + 1]! * lift,
          positions[i + 2]! + normals[i + 2]! * lift,
        );
    }

    const weight = overhead[direction]! / allOverhead;
    for (let cell = 0; weight > 0 && cell < shadow.length; cell++) {
      const x = ((cell % GROUND_CELLS) / GROUND_CELLS - 0.5) * GROUND_IN;
      const z = (Math.floor(cell / GROUND_CELLS) / GROUND_CELLS - 0.5) * GROUND_IN;
      shadow[cell]! += weight * (1 - reaches(x, plane.heightIn + plane.slope * z - 0.03, z));
    }
  });
  return { seen, ground: { ...plane, shadow } };
}

const fromCamera = (camera: Camera, right: number, up: number, back: number): Vector3 =>
  new Vector3()
    .addScaledVector(camera.right, right)
    .addScaledVector(camera.up, up)
    .addScaledVector(camera.back, back)
    .normalize();

/** The main soft box, at the camera's upper left. It comes down as the camera climbs, and so stays in front of the hat. */
export const keyLight = (camera: Camera): Vector3 =>
  fromCamera(camera, -0.64, 0.62 - 0.55 * camera.back.y ** 2, 0.5);

/** The strip light at its right, which draws the far edge of a dark hat. */
export const fillLight = (camera: Camera): Vector3 => fromCamera(camera, 0.95, 0.3, 0.05);

/**
 * Lights the hat with a studio that turns with the camera. Each vertex gets two vectors, for its outside and its
 * inside, and the light on it is that vector's dot product with the normal, bumps included.
 */
export function gatherLight(model: Model, { seen }: Exposure, camera: Camera): Float32Array {
  const lamps = [
    { toward: keyLight(camera), focus: 10, power: 8.2 },
    { toward: fillLight(camera), focus: 9, power: 1.15 },
    { toward: fromCamera(camera, 0.15, 1, -0.1), focus: 6, power: 0.8 },
    { toward: fromCamera(camera, 0.05, -0.05, 1), focus: 5, power: 0.62 },
  ];
  const powers = SKY.map((light) =>
    lamps.reduce((sum, lamp) => sum + lamp.power * Math.exp(lamp.focus * (light.dot(lamp.toward) - 1)), 0.16),
  );
  // Cloth that faces the camera and a little upward shows its color as named.
  const reference = fromCamera(camera, -0.08, 0.14, 1);
  const full = SKY.reduce((sum, light, i) => sum + powers[i]! * Math.max(0, light.dot(reference)), 0);

  const { normals } = model;
  const count = model.keep.length;
  const gathered = new Float32Array(count * 6);
  SKY.forEach(({ x, y, z }, direction) => {
    const power = powers[direction]! / full;
    for (let vertex = 0; vertex < count; vertex++) {
      const facing = normals[vertex * 3]! * x + normals[vertex * 3 + 1]! * y + normals[vertex * 3 + 2]! * z;
      const amount = power * (BOUNCE + ((1 - BOUNCE) / 255) * seen[direction * count + vertex]!);
      const slot = vertex * 6 + (facing > 0 ? 0 : 3);
      gathered[slot]! += amount * x;
      gathered[slot + 1]! += amount * y;
      gathered[slot + 2]! += amount * z;
    }
  });
  return gathered;
}
