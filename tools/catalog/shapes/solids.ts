import { CatmullRomCurve3, Vector3 } from "three";

import { makeSheet, type Finish, type Sheet } from "../bake/sheet";

/** A cord along a path, closed at its ends. Its coordinates are inches along it and turns around it. */
export function cord(
  name: string,
  finish: Finish,
  path: (share: number) => Vector3,
  radiusIn: number,
): Sheet {
  const curve = new CatmullRomCurve3(Array.from({ length: 161 }, (_, i) => path(i / 160)));
  const length = curve.getLength();
  const steps = Math.ceil(length / 0.06);
  const { normals, binormals } = curve.computeFrenetFrames(steps);
  const points = curve.getSpacedPoints(steps);
  return makeSheet({ name, finish }, 13, steps + 1, (u, v) => {
    const step = Math.round(v * steps);
    const radius = step === 0 || step === steps ? 0 : radiusIn;
    return {
      at: points[step]!.clone()
        .addScaledVector(normals[step]!, radius * Math.cos(2 * Math.PI * u))
        .addScaledVector(binormals[step]!, radius * Math.sin(2 * Math.PI * u)),
      coordinates: [v * length, u],
    };
  });
}

export interface Slab {
  /** Puts a point of the slab on the hat: inches right and up from its middle, and out from its back. */
  place(x: number, y: number, out: number): Vector3;
  widthIn: number;
  heightIn: number;
  thicknessIn: number;
  cornerIn: number;
}

/** A strap or plate with rounded corners and edges. Its coordinates are x, y and the distance from its edge. */
export function slab(name: string, finish: Finish, shape: Slab): Sheet {
  const { widthIn, heightIn, thicknessIn, cornerIn } = shape;
  // Cosine spacing spends the vertices on the edges.
  const spaced = (share: number): number => -Math.cos(Math.PI * share) / 2;
  return makeSheet({ name, finish }, 81, 29, (u, v) => {
    const x = spaced(u) * widthIn;
    const intoCorner = Math.max(0, Math.abs(x) - (widthIn / 2 - cornerIn));
    const halfHeight = heightIn / 2 - cornerIn + Math.sqrt(Math.max(1e-4, cornerIn ** 2 - intoCorner ** 2));
    const y = spaced(v) * 2 * halfHeight;
    const beyondY = Math.max(0, Math.abs(y) - (heightIn / 2 - cornerIn));
    const fromEdge =
      intoCorner && beyondY
        ? cornerIn - Math.hypot(intoCorner, beyondY)
        : Math.min(widthIn / 2 - Math.abs(x), heightIn / 2 - Math.abs(y));
    const bevel = 1 - Math.min(1, Math.max(0, fromEdge) / thicknessIn);
    return {
      at: shape.place(x, y, thicknessIn * Math.sqrt(1 - bevel * bevel)),
      coordinates: [x, y, fromEdge],
    };
  });
}

/** A cloth-covered button. Its coordinates are inches across the cloth. */
export function button(finish: Finish, center: Vector3): Sheet {
  return makeSheet({ name: "button", finish }, 41, 21, (u, v) => {
    const turn = 2 * Math.PI * u;
    const latitude = Math.PI * (v - 0.5);
    const radius = 0.315 * Math.max(0, Math.cos(latitude)) ** 0.7;
    const unrolled = 0.75 * (1 - v);
    return {
      at: new Vector3(
        radius * Math.sin(turn),
        0.075 + 0.115 * Math.sin(latitude),
        radius * Math.cos(turn),
      ).add(center),
      coordinates: [unrolled * Math.sin(turn), unrolled * Math.cos(turn)],
    };
  });
}
