import { CubicBezierCurve3, CurvePath, MathUtils, QuadraticBezierCurve3, Vector3 } from "three";

import { hill, noise, ramp } from "../bake/noise";
import { makeSheet, type Finish } from "../bake/sheet";
import type { Panel } from "../bake/warp";
import { piping } from "./closures";
import { eyelet, seam, stitchRow, washedTwill } from "./cloth";
import { folds } from "./crown";
import { makeDome, roundNoise, type Dome } from "./dome";
import { area, type Hat } from "./hat";
import { cord } from "./solids";

const OPENING = { sideIn: 3.5, frontIn: 3.7 };
const WALL_IN = 3.4;
/** The top's size, as a share of the opening's. */
const TAPER = 0.85;
const BAND_IN = 0.85;
const BRIM_IN = 2.3;
const BRIM_RINGS = 7;
const RING_PITCH_IN = 0.27;
const PUCKER = 2.4;

function bucketDome(): Dome {
  return makeDome((turn) => {
    const at = (share: number, y: number): Vector3 =>
      new Vector3(OPENING.sideIn * share * Math.sin(turn), y, OPENING.frontIn * share * Math.cos(turn));
    const [shoulder, rim] = [at(TAPER + 0.012, WALL_IN - 0.22), at(TAPER - 0.06, WALL_IN + 0.04)];
    const meridian = new CurvePath<Vector3>();
    meridian.add(new QuadraticBezierCurve3(at(1, 0), at(0.955, WALL_IN / 2), shoulder));
    meridian.add(new QuadraticBezierCurve3(shoulder, at(TAPER - 0.002, WALL_IN), rim));
    meridian.add(
      new CubicBezierCurve3(rim, at(0.6, WALL_IN + 0.17), at(0.3, WALL_IN + 0.2), at(0, WALL_IN + 0.2)),
    );
    return meridian;
  });
}

/** The crown's coordinates are its turn, inches from the lower edge, and x and z as seen from above. */
const crownFinish: Finish = (texel) => {
  const { a: turn, b: upIn, c: x, d: z } = texel;
  const along = turn * 3.4;
  const fromRim = upIn - WALL_IN;
  texel.part = upIn < BAND_IN ? "back" : "front";
  if (fromRim > 0) washedTwill(texel, x + 30, z);
  else washedTwill(texel, along, upIn + (upIn < BAND_IN ? 17 : 0));
  seam(texel, fromRim, along, PUCKER);
  stitchRow(texel, Math.abs(fromRim) - 0.15, along, true);
  seam(texel, upIn - BAND_IN, along + 30, PUCKER * 0.6);
  stitchRow(texel, upIn - BAND_IN + 0.12, along, true);
  seam(texel, upIn, along + 60, PUCKER * 0.6);
  stitchRow(texel, upIn - 0.15, along, true);
  if (fromRim > 0) return;
  const fromSide = (Math.abs(turn) - Math.PI / 2) * 3.4;
  for (const at of [-0.55, 0.55]) eyelet(texel, fromSide - at, upIn - 2.1);
  const fromBack = (Math.PI - Math.abs(turn)) * 3.3;
  seam(texel, fromBack, upIn, PUCKER);
  stitchRow(texel, fromBack - 0.14, upIn, true);
};

/** The brim's coordinates are its turn and the inches from its edge. */
const brimFinish: Finish = (texel) => {
  const { a: turn, b: fromEdge, c: x, d: z } = texel;
  texel.part = "bill";
  washedTwill(texel, x + 60, z * 1.2);
  const ring = MathUtils.clamp(Math.round((fromEdge - 0.2) / RING_PITCH_IN), 0, BRIM_RINGS - 1);
  const along = turn * (5.1 - 0.19 * ring) + ring * 0.37;
  const away = fromEdge - 0.2 - ring * RING_PITCH_IN + 0.012 * noise(along * 0.7, ring * 5);
  // The rings quilt the brim, and the cloth ripples between them.
  texel.heightIn += 0.009 * noise(turn * 21, fromEdge * 3.6) - 0.008 * hill(away, RING_PITCH_IN / 2);
  stitchRow(texel, away, along);
  texel.tone *= 1 - 0.5 * hill(fromEdge - BRIM_IN, 0.07);
};

function onBrim(turn: number, outIn: number): Vector3 {
  const share = outIn / BRIM_IN;
  const ripple = 0.15 * roundNoise(turn, 1.7, 4) + 0.075 * roundNoise(turn, 3.6, 11);
  const droop = 0.74 + 0.12 * share + ripple * share;
  const reach = outIn * Math.cos(droop) - 0.02;
  return new Vector3(
    (OPENING.sideIn + reach) * Math.sin(turn),
    0.03 - outIn * Math.sin(droop),
    (OPENING.frontIn + reach) * Math.cos(turn),
  );
}

function bucketShots(dome: Dome): Hat["shots"] {
  const wall = (turn: number): Panel => ({
    surface: dome.surface,
    anchor: [turn, 1.72],
    reachIn: { side: 4.5, up: 1.75, down: 2.5 },
    sheets: ["crown"],
    fitArea: area(2.75, 1.4, 1.45),
    patchArea: area(1.2, 0.35, 0.5),
  });
  const top: Panel = {
    surface: (x, back) => new Vector3(x, WALL_IN + 0.2 - 0.018 * (x * x + back * back), -back),
    anchor: [0, 0],
    reachIn: { side: 4.5, up: 3.5, down: 3.5 },
    sheets: ["crown"],
    fitArea: area(2.7, 2.2, 2.2, 1.7, 1.7),
    patchArea: area(0.9, 1, 1, 0.3, 0.3),
  };
  return {
    front: { turnDeg: 0, liftDeg: 10, panel: wall(0) },
    angled: { turnDeg: 30, liftDeg: 17, panel: wall(0) },
    side: { turnDeg: 90, liftDeg: 10, panel: wall(Math.PI / 2) },
    top: { turnDeg: 0, liftDeg: 66, panel: top },
  };
}

export function buildBucket(): Hat {
  const dome = bucketDome();
  const crown = makeSheet({ name: "crown", finish: crownFinish }, 301, 150, (u, v) => {
    const turn = (2 * u - 1) * Math.PI;
    const upIn = v * dome.lengthAt(turn);
    const { x, z } = dome.surface(turn, upIn);
    const onWall = ramp(upIn, BAND_IN, BAND_IN + 0.6) * ramp(upIn, WALL_IN + 0.1, WALL_IN - 0.5);
    const creases = 0.13 * folds(turn * 3.4, upIn, 34, 10.5, 3.6, 60) * ramp(Math.abs(turn), Math.PI, 2.9);
    const onTop = 0.07 * noise(x * 0.6 + 7, z * 0.7 + 3) + 0.05 * folds(x, z + 3, 9, 3, 6, 80);
    const relief =
      (creases + 0.05 * roundNoise(turn, 2.1, upIn * 0.4)) * onWall +
      onTop * ramp(upIn, WALL_IN + 0.1, WALL_IN + 0.9) +
      0.03 * ramp(upIn, BAND_IN + 0.04, BAND_IN - 0.06) * ramp(upIn, -0.05, 0.12);
    const at = dome.above(turn, upIn, relief);
    at.y += (0.06 * noise(x * 0.45 + 2.5, z * 0.45 + 8) * at.y) / WALL_IN;
    return { at, coordinates: [turn, upIn, x, z] };
  });
  const brim = makeSheet({ name: "brim", finish: brimFinish }, 301, 36, (u, v) => {
    const turn = (2 * u - 1) * Math.PI;
    const at = onBrim(turn, (1 - v) * BRIM_IN);
    return { at, coordinates: [turn, v * BRIM_IN, at.x, at.z] };
  });
  const edge = (share: number): Vector3 =>
    onBrim(Math.PI + share * 2.01 * Math.PI, BRIM_IN).add({ x: 0, y: -0.03, z: 0 });
  return { sheets: [crown, brim, cord("brim", piping("bill"), edge, 0.05)], shots: bucketShots(dome) };
}
