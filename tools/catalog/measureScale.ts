import path from "node:path";

import sharp from "sharp";
import {
  Box2,
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  Raycaster,
  Vector2,
  Vector3,
} from "three";

import { viewsOf } from "@/catalog/views";
import { project } from "@/model/warp";

import { frameCamera, type Camera } from "./bake/camera";
import { joinSheets } from "./bake/raster";
import { bundle, type Geometry } from "./bake/sheet";
import { viewFileName, VIEWS_FOLDER } from "./bake/viewFiles";
import { CONSTRUCTIONS } from "./constructions";

const STOPS = [-3, -2, -1, 0, 1, 2, 3].map((stop) => stop / 6);

export interface Scale {
  construction: string;
  /** What a line of 3 in across the patch, and one of 1.5 in down it, measure on the modeled cloth. */
  acrossIn: number;
  downIn: number;
  /** How far the hat in the committed picture is from where the camera sees the model, as a share of its side. */
  drift: number;
}

/** Lays a tape on the cloth, through the places that the camera sees at these points of the picture. */
function tape(cloth: Geometry, camera: Camera, points: [number, number][]): number {
  const geometry = new BufferGeometry()
    .setAttribute("position", new BufferAttribute(cloth.positions, 3))
    .setIndex(new BufferAttribute(cloth.triangles, 1));
  const mesh = new Mesh(geometry, new MeshBasicMaterial({ side: DoubleSide }));
  const places = points.map((point) => {
    const { origin, direction } = camera.rayThrough(...point);
    const [hit] = new Raycaster(origin, direction).intersectObject(mesh);
    if (!hit) throw new Error("The patch is off the cloth.");
    return hit.point;
  });
  return places.slice(1).reduce((sum, place, i) => sum + place.distanceTo(places[i]!), 0);
}

async function driftOf(image: string, { positions }: Geometry, camera: Camera): Promise<number> {
  const file = sharp(path.join(VIEWS_FOLDER, viewFileName(image, "smallParts")));
  const { data, info } = await file.extractChannel("alpha").raw().toBuffer({ resolveWithObject: true });
  const drawn = new Box2();
  data.forEach((alpha, pixel) => {
    if (alpha > 0)
      drawn.expandByPoint(
        new Vector2(pixel % info.width, Math.floor(pixel / info.width))
          .addScalar(0.5)
          .divideScalar(info.width),
      );
  });
  const modeled = new Box2();
  for (let i = 0; i < positions.length; i += 3) {
    const { x, y } = camera.project(new Vector3().fromArray(positions, i));
    modeled.expandByPoint(new Vector2(x, y));
  }
  return Math.max(drawn.min.distanceTo(modeled.min), drawn.max.distanceTo(modeled.max));
}

/** Measures the committed front view's grid against the triangles of the hat, of which the grid knows nothing. */
async function measure(construction: string): Promise<Scale> {
  const { image, warp } = viewsOf(construction).front;
  const { sheets, shots } = CONSTRUCTIONS[construction]!.build();
  const model = joinSheets(sheets);
  const camera = frameCamera(model, shots.front!);
  const cloth = bundle(sheets.filter(({ name }) => shots.front!.panel.sheets.includes(name)));
  return {
    construction,
    acrossIn: tape(
      cloth,
      camera,
      STOPS.map((stop) => project(warp, 3 * stop, 0)),
    ),
    downIn: tape(
      cloth,
      camera,
      STOPS.map((stop) => project(warp, 0, 1.5 * stop)),
    ),
    drift: await driftOf(image, model, camera),
  };
}

async function main(): Promise<void> {
  for (const [construction, { shares }] of Object.entries(CONSTRUCTIONS))
    if (!shares?.angles.includes("front")) console.log(JSON.stringify(await measure(construction)));
}

void main();
