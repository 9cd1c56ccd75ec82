import { Vector3, type Curve } from "three";

import { noise } from "../bake/noise";
import type { Surface } from "../bake/warp";

const MERIDIANS = 240;
const STEPS = 160;

/** A surface around the head, by its turn from the front in radians and its inches up from the lower edge. */
export interface Dome {
  surface: Surface;
  /** The inches from the lower edge to the top at a turn. */
  lengthAt(turn: number): number;
  normalAt(turn: number, upIn: number): Vector3;
  /** The inches of cloth to one radian of turn. */
  girthAt(turn: number, upIn: number): number;
  /** A point that stands off the surface. */
  above(turn: number, upIn: number, liftIn: number): Vector3;
}

/** Noise that meets itself at the back of the head. */
export const roundNoise = (turn: number, bumps: number, y: number): number =>
  noise(bumps * Math.sin(turn) + y * 0.3 + 20, bumps * Math.cos(turn) + y + 20);

/** Sweeps a dome from its meridians, each of which runs from the lower edge to the top. */
export function makeDome(meridian: (turn: number) => Curve<Vector3>): Dome {
  const columns = Array.from({ length: MERIDIANS }, (_, i) => {
    const turn = (2 * Math.PI * i) / MERIDIANS;
    const curve = meridian(turn > Math.PI ? turn - 2 * Math.PI : turn);
    curve.arcLengthDivisions = 800;
    return { points: curve.getSpacedPoints(STEPS), length: curve.getLength() };
  });

  /** Blends the four meridians around a turn as a B-spline, so that no facets show in the light. */
  function around(turn: number, visit: (column: (typeof columns)[number], weight: number) => void): void {
    const place = (turn / (2 * Math.PI)) * MERIDIANS;
    const first = Math.floor(place);
    const t = place - first;
    const weights = [(1 - t) ** 3, 3 * t ** 3 - 6 * t * t + 4, 3 * (t + t * t - t ** 3) + 1, t ** 3];
    weights.forEach((weight, i) => visit(columns.at((first + i - 1) % MERIDIANS)!, weight / 6));
  }

  function lengthAt(turn: number): number {
    let length = 0;
    around(turn, (column, weight) => (length += column.length * weight));
    return length;
  }

  const surface: Surface = (turn, upIn) => {
    const place = (upIn / lengthAt(turn)) * STEPS;
    const step = Math.min(STEPS - 1, Math.max(0, Math.floor(place)));
    const point = new Vector3();
    around(turn, ({ points }, weight) =>
      point
        .addScaledVector(points[step]!, weight * (1 + step - place))
        .addScaledVector(points[step + 1]!, weight * (place - step)),
    );
    return point;
  };

  const across = (turn: number, upIn: number): Vector3 => {
    const share = Math.min(0.995, upIn / lengthAt(turn));
    const at = (near: number): Vector3 => surface(near, share * lengthAt(near));
    return at(turn + 0.01)
      .sub(at(turn - 0.01))
      .divideScalar(0.02);
  };
  const rise = (turn: number, upIn: number): Vector3 =>
    surface(turn, upIn + 0.04).sub(surface(turn, upIn - 0.04));
  const normalAt = (turn: number, upIn: number): Vector3 =>
    across(turn, upIn).cross(rise(turn, upIn)).normalize();
  return {
    surface,
    lengthAt,
    normalAt,
    girthAt: (turn, upIn) => across(turn, upIn).length(),
    above: (turn, upIn, liftIn) => surface(turn, upIn).addScaledVector(normalAt(turn, upIn), liftIn),
  };
}
