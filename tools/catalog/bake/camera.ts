import { MathUtils, Ray, Vector3 } from "three";

import type { Model } from "./raster";

const DISTANCE_IN = 40;
/** The share of the picture's side that the hat's longer side takes. */
const FILL = 0.86;

export interface Pose {
  /** 0 looks at the front, 90 at the wearer's left. */
  turnDeg: number;
  liftDeg: number;
}

export interface Camera {
  eye: Vector3;
  right: Vector3;
  up: Vector3;
  /** From the hat toward the camera. */
  back: Vector3;
  /** Gives x and y as fractions of the picture's side, and z as depth in inches. */
  project(point: Vector3): Vector3;
  /** The line of sight through a point of the picture. */
  rayThrough(x: number, y: number): Ray;
}

/** A long lens that centers the vertices and fills the frame with them. */
export function frameCamera({ positions, bounds }: Model, { turnDeg, liftDeg }: Pose): Camera {
  const back = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - liftDeg),
    MathUtils.degToRad(turnDeg),
  );
  const right = new Vector3(0, 1, 0).cross(back).normalize();
  const up = back.clone().cross(right);
  const eye = bounds.center.clone().addScaledVector(back, DISTANCE_IN);
  const see = (point: Vector3): Vector3 => {
    const ray = point.clone().sub(eye);
    const depth = -ray.dot(back);
    return ray.set(ray.dot(right) / depth, -ray.dot(up) / depth, depth);
  };

  const low = new Vector3().setScalar(Infinity);
  const high = new Vector3().setScalar(-Infinity);
  for (let i = 0; i < positions.length; i += 3) {
    const seen = see(new Vector3().fromArray(positions, i));
    low.min(seen);
    high.max(seen);
  }
  const zoom = FILL / Math.max(high.x - low.x, high.y - low.y);
  const middle = low.add(high).multiplyScalar(0.5);
  const project = (point: Vector3): Vector3 => {
    const seen = see(point);
    return seen.set(0.5 + (seen.x - middle.x) * zoom, 0.49 + (seen.y - middle.y) * zoom, seen.z);
  };
  const rayThrough = (x: number, y: number): Ray => {
    const heading = back
      .clone()
      .negate()
      .addScaledVector(right, (x - 0.5) / zoom + middle.x)
      .addScaledVector(up, (0.49 - y) / zoom - middle.y);
    return new Ray(eye, heading.normalize());
  };
  return { eye, right, up, back, project, rayThrough };
}
