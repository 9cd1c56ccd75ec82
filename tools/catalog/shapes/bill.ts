import { CubicBezierCurve, CurvePath, Vector2, Vector3 } from "three";

import { hill, noise, ramp } from "../bake/noise";
import { makeSheet, type Finish, type Sheet } from "../bake/sheet";
import type { Panel } from "../bake/warp";
import { stitchRow, type Cloth } from "./cloth";
import type { Dome } from "./dome";
import { area } from "./hat";

const THICKNESS_IN = 0.15;
const COLUMNS = 181;
const FACE_ROWS = 40;
const EDGE_ROWS = 10;
/** The turn at which the bill's ends run into the crown. */
export const BILL_END = 1.36;

/** Half the width and half the length of a size 7 1/4 head opening. */
export const HEAD = { sideIn: 3.44, frontIn: 3.76 };

export interface BillShape {
  lengthIn: number;
  halfWidthIn: number;
  /** How far the sides hang below the middle. */
  archIn: number;
  /** Inches of drop to an inch of length. */
  slope: number;
  /** 0.55 is a round tip, and 0.8 a square one. */
  squareness: number;
  stitchRows: number;
}

/** The height of the bill's upper face, which is zero where its ends meet the crown. */
export function billHeight({ archIn, slope }: BillShape, x: number, z: number): number {
  const bent = (across: number, forward: number): number => {
    const share = (across / HEAD.sideIn) ** 2;
    return -archIn * share * (0.9 + 0.1 * share) - slope * forward;
  };
  return bent(x, z) - bent(HEAD.sideIn * Math.sin(BILL_END), HEAD.frontIn * Math.cos(BILL_END));
}

/** The left half of the outer edge seen from above, from the tip to the crown. */
function halfOutline({ lengthIn, halfWidthIn, squareness }: BillShape, end: Vector3): CurvePath<Vector2> {
  const tip = HEAD.frontIn + lengthIn;
  const widest = 3.5;
  const at = (x: number, z: number): Vector2 => new Vector2(x, z);
  const outline = new CurvePath<Vector2>();
  outline.add(
    new CubicBezierCurve(
      at(0, tip),
      at(halfWidthIn * (squareness + 0.04), tip),
      at(halfWidthIn, widest + (tip - widest) * squareness),
      at(halfWidthIn, widest),
    ),
  );
  outline.add(
    new CubicBezierCurve(
      at(halfWidthIn, widest),
      at(halfWidthIn, 2.5),
      at(end.x + 0.06, 1.6),
      at(end.x - 0.13, end.z - 0.25),
    ),
  );
  return outline;
}

/** The shade in the crease where the bill is sewn to the crown, by the inches from it. */
export const seamShade = (awayIn: number): number =>
  (1 - 0.7 * ramp(awayIn, 0.075, 0)) * (1 - 0.2 * ramp(awayIn, 0.4, -0.1));

function billFinish({ stitchRows, archIn }: BillShape, cloth: Cloth): Finish {
  const pitch = stitchRows > 6 ? 0.2 : 0.235;
  return (texel) => {
    const { a: x, b: z, c: fromEdge, d: along } = texel;
    texel.part = "bill";
    cloth(texel, 61 + x * (1 + 0.009 * archIn * x * x), z + Math.min(fromEdge, 0.1));
    const row = Math.min(stitchRows - 1, Math.max(0, Math.round((fromEdge - 0.26) / pitch)));
    const away = fromEdge - 0.26 - row * pitch;
    texel.heightIn +=
      0.003 * noise(along * 4.5, row * 3 + away * 5) * hill(away, 0.2) + 0.008 * noise(x * 1.3 + 9, z);
    stitchRow(texel, away, along * (1 - 0.045 * row) + row * 0.047);
    const fromCrown = (Math.sqrt((x / HEAD.sideIn) ** 2 + (z / HEAD.frontIn) ** 2) - 1) * 3.6;
    if (fromEdge > 0) texel.tone *= seamShade(Math.abs(fromCrown + 0.04));
    // The upper and lower cloths are joined along the middle of the edge.
    const join = hill(fromEdge + THICKNESS_IN * 0.8, 0.025);
    texel.heightIn -= 0.01 * join;
    texel.tone *= 1 - 0.45 * join;
  };
}

/** A board wrapped in cloth: its lower face, its rounded edge and its upper face, as one sheet. */
export function billSheet(shape: BillShape, crown: Dome, cloth: Cloth): Sheet {
  const outline = halfOutline(shape, crown.surface(BILL_END, 0));
  const halfLength = outline.getLength();
  const edge = outline.getSpacedPoints(600);
  const rows = 2 * FACE_ROWS + EDGE_ROWS + 1;

  return makeSheet({ name: "bill", finish: billFinish(shape, cloth) }, COLUMNS, rows, (u, v) => {
    const side = u < 0.5 ? -1 : 1;
    const share = Math.abs(2 * u - 1);
    const step = Math.round(share * 600);
    const outer = edge[step]!;
    const root = crown.surface(share * BILL_END, 0).multiplyScalar(0.975);
    const row = Math.round(v * (rows - 1));
    const outward = Math.min(1, Math.min(row, rows - 1 - row) / FACE_ROWS);
    const flat = new Vector2(root.x, root.z).lerp(outer, outward);
    let nearest = step;
    for (const stride of [128, 64, 32, 16, 8, 4, 2, 1].flatMap((size) => [size, -size])) {
      while (
        edge[nearest + stride] &&
        edge[nearest + stride]!.distanceTo(flat) < edge[nearest]!.distanceTo(flat)
      )
        nearest += stride;
    }

    // 0 on the upper face and a half turn on the lower.
    const roll = Math.PI * Math.min(1, Math.max(0, (FACE_ROWS + EDGE_ROWS - row) / EDGE_ROWS));
    const radius = (THICKNESS_IN / 2) * (0.35 + 0.65 * ramp(share, 1, 0.9));
    const heightAt = (x: number, z: number): number => billHeight(shape, x, z);
    const y = heightAt(flat.x, flat.y);
    const up = new Vector3((y - heightAt(flat.x + 0.01, flat.y)) / 0.01, 1, shape.slope).normalize();
    const heading = edge[Math.min(600, step + 1)]!.clone().sub(edge[Math.max(0, step - 1)]!);
    const out = new Vector3(heading.x, 0, heading.y)
      .cross(new Vector3(0, 1, 0))
      .projectOnPlane(up)
      .normalize();
    const at = new Vector3(flat.x, y, flat.y)
      .addScaledVector(up, radius * (Math.cos(roll) - 1))
      .addScaledVector(out, radius * Math.sin(roll));
    at.x *= side;
    // The ends dive under the crown's edge.
    at.y -= 0.09 * ramp(flat.y, 1.7, 0.5) * ramp(share, 0.7, 0.9);
    const fromEdge = outward < 1 ? edge[nearest]!.distanceTo(flat) : -radius * roll;
    return { at, coordinates: [side * flat.x, flat.y, fromEdge, (side * nearest * halfLength) / 600] };
  });
}

export function billPanel(shape: BillShape): Panel {
  const half = shape.lengthIn / 2;
  return {
    surface: (x, back) => new Vector3(x, billHeight(shape, x, -back), -back),
    anchor: [0, -(HEAD.frontIn + half - 0.1)],
    reachIn: { side: 4.5, up: 3, down: 2 },
    sheets: ["bill"],
    fitArea: area(2.7, half - 0.2, half - 0.1, 2.8, 1.6),
    patchArea: area(0.7, 0.2, 0.15, 0.8, 0.1),
  };
}
