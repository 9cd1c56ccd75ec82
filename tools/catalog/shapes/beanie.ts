import { CubicBezierCurve3, MathUtils, Vector3 } from "three";

import { hill, offset, ramp, scatter } from "../bake/noise";
import { makeSheet, type Finish, type Sheet } from "../bake/sheet";
import type { Panel, Surface } from "../bake/warp";
import { makeDome, roundNoise, type Dome } from "./dome";
import { area, type Hat } from "./hat";
import { fuzz, pom, ribKnit } from "./knit";

/** Half the width and half the depth of a beanie on a form, which is flatter than a head. */
const FORM = { sideIn: 3.62, frontIn: 2.95 };
const RIBS = 148;
const RIB_IN = 0.14;
/** Four darts close the top. Each runs this far down from it. */
const DART_IN = 3.9;
const CUFF_THICKNESS_IN = 0.2;
const HEM_IN = 1.05;
const POM_RADIUS_IN = 1.42;

export interface Beanie {
  heightIn: number;
  /** 0 for a beanie that ends in a plain hem. */
  cuffIn: number;
  pom?: boolean;
}

function beanieDome({ heightIn }: Beanie): Dome {
  return makeDome((turn) => {
    const [x, z] = [FORM.sideIn * Math.sin(turn), FORM.frontIn * Math.cos(turn)];
    return new CubicBezierCurve3(
      new Vector3(x, 0, z),
      new Vector3(x * 1.07, heightIn * 0.74, z * 1.07),
      new Vector3(x * 0.8, heightIn - 0.08, z * 0.68),
      new Vector3(0, heightIn, 0),
    );
  });
}

/** The folds that the slack of the darts makes, which fan out from the top. */
function gathers(turn: number, fromTopIn: number, drawn: boolean): number {
  const count = drawn ? 13 : 8;
  const place = (turn / (2 * Math.PI)) * count + 0.5 + 0.3 * roundNoise(turn, 1.3, fromTopIn * 0.25);
  const fold = ((Math.floor(place + 0.5) % count) + count) % count;
  const lengthIn = (drawn ? 4.1 : 3.8) + 1.1 * scatter(fold, 40);
  const depth = ramp(fromTopIn, lengthIn, 0.9) * ramp(fromTopIn, 0, 0.8) * (0.8 + 0.3 * scatter(fold, 41));
  const furrow = (1.01 - Math.sqrt(0.02 + Math.sin(Math.PI * offset(place)) ** 2)) ** 1.4;
  return -(drawn ? 0.3 : 0.27) * furrow * depth;
}

/** The body's coordinates are its turn, inches from the lower edge, how much its ribs have narrowed, and inches from the top. */
const bodyFinish =
  ({ cuffIn }: Beanie): Finish =>
  (texel) => {
    const { a: turn, b: upIn, c: narrowed, d: fromTop } = texel;
    const quarter = Math.round(turn / (Math.PI / 2));
    const fromMiddle = turn / (Math.PI / 2) - quarter;
    texel.part = !cuffIn && upIn < HEM_IN ? "back" : "front";
    ribKnit(texel, (quarter + fromMiddle * narrowed) * (RIBS / 4), upIn, RIB_IN);
    const fromDart = (0.5 - Math.abs(fromMiddle)) * narrowed * 5;
    const dart = hill(fromDart, 0.11) * ramp(fromTop, DART_IN, DART_IN - 0.9);
    const hem = cuffIn ? 0 : hill(upIn - HEM_IN, 0.09);
    const seam = Math.max(dart, hem, backSeam(turn));
    texel.heightIn -= 0.035 * seam;
    texel.tone *= 1 - 0.4 * seam;
  };

const backSeam = (turn: number): number => hill((Math.abs(turn) - Math.PI) * FORM.sideIn, 0.1);

const cuffFinish: Finish = (texel) => {
  const { a: turn, b: alongIn } = texel;
  texel.part = "back";
  // A cuff is folded up, so its stitches point the other way.
  ribKnit(texel, (turn / (2 * Math.PI)) * RIBS, 40 - alongIn, RIB_IN);
  texel.heightIn -= 0.035 * backSeam(turn);
  texel.tone *= 1 - 0.4 * backSeam(turn);
};

/** A band of doubled knit whose edges roll over. `v` runs from inside its lower edge to inside its upper one. */
function cuffPoint(dome: Dome, cuffIn: number, turn: number, v: number): { at: Vector3; alongIn: number } {
  const radius = CUFF_THICKNESS_IN / 2 + 0.04;
  const rollIn = radius * Math.PI * 0.85;
  const faceIn = cuffIn - 2 * radius;
  const alongIn = MathUtils.lerp(-rollIn, faceIn + rollIn, v);
  const onFace = MathUtils.clamp(alongIn, 0, faceIn);
  const roll = (alongIn - onFace) / radius;
  const share = onFace / faceIn;
  const sag = 0.07 * roundNoise(turn, 0.9, 3) * share + 0.04 * roundNoise(turn, 1.1, 9) * (1 - share);
  const swell = 0.07 * Math.sin(Math.PI * share) + 0.05 * roundNoise(turn, 1.9, onFace * 0.45);
  const liftIn = CUFF_THICKNESS_IN * (0.3 + 0.3 * share) + swell + radius * Math.cos(roll);
  return { at: dome.above(turn, radius - 0.1 + onFace + sag + radius * Math.sin(roll), liftIn), alongIn };
}

function beanieShots({ cuffIn }: Beanie, dome: Dome): Hat["shots"] {
  const surface: Surface = cuffIn
    ? (turn, upIn) => dome.above(turn, upIn, CUFF_THICKNESS_IN + 0.08)
    : dome.surface;
  const halfIn = cuffIn ? cuffIn / 2 - 0.15 : 1.95;
  const on = (turn: number): Panel => ({
    surface,
    anchor: [turn, cuffIn ? cuffIn / 2 - 0.04 : HEM_IN + 1.2],
    reachIn: { side: 4.5, up: 3.5, down: 2.5 },
    sheets: ["body", "cuff"],
    fitArea: area(3.3, cuffIn ? halfIn : 2.3, halfIn),
    patchArea: area(1.7, cuffIn ? halfIn - 0.9 : 1.1, halfIn - 0.8),
  });
  return {
    front: { turnDeg: 0, liftDeg: 7, panel: on(0) },
    angled: { turnDeg: 28, liftDeg: 12, panel: on(0) },
    back: { turnDeg: 180, liftDeg: 7, panel: on(Math.PI) },
  };
}

export function buildBeanie(beanie: Beanie): Hat {
  const { cuffIn, heightIn } = beanie;
  const dome = beanieDome(beanie);
  const turnOf = (u: number): number => (2 * u - 1) * Math.PI;
  const onBody = (turn: number, upIn: number, liftIn = 0): Vector3 => {
    const fromTop = dome.lengthAt(turn) - upIn;
    const loose = ramp(upIn, cuffIn - 0.3, cuffIn + 1.2) * ramp(fromTop, 0, 1.5);
    const slump = 0.12 * roundNoise(turn, 1.2, upIn * 0.55) + 0.04 * roundNoise(turn, 3.2, upIn * 0.4 + 7);
    const edge = cuffIn
      ? 0
      : 0.05 * hill(upIn - 0.5, 0.65) - 0.14 * (1 - Math.sqrt(1 - ramp(upIn, 0.16, -0.04)));
    const drawnIn = -0.07 * hill(fromTop, 0.9);
    const relief = slump * loose + edge + drawnIn + gathers(turn, fromTop, beanie.pom ?? false);
    const hemWave = cuffIn ? 0 : 0.05 * roundNoise(turn, 1.2, 9) * ramp(upIn, 2.5, 0);
    return dome.above(turn, upIn + hemWave, relief + liftIn);
  };

  const sheets: Sheet[] = [
    makeSheet({ name: "body", finish: bodyFinish(beanie) }, 301, 130, (u, v) => {
      const turn = turnOf(u);
      const length = dome.lengthAt(turn);
      const upIn = length * v ** 1.15;
      const narrowed = Math.min(1, dome.girthAt(turn, upIn) / dome.girthAt(turn, length - DART_IN)) ** 0.62;
      return {
        at: onBody(turn, upIn),
        coordinates: [turn, upIn, length - upIn < DART_IN ? narrowed : 1, length - upIn],
      };
    }),
    fuzz("body", "front", 4200, (u, v, liftIn) =>
      onBody(turnOf(u), MathUtils.lerp(cuffIn || HEM_IN, dome.lengthAt(turnOf(u)) - 0.2, v), liftIn),
    ),
  ];
  if (cuffIn) {
    sheets.push(
      makeSheet({ name: "cuff", finish: cuffFinish }, 241, 90, (u, v) => {
        const { at, alongIn } = cuffPoint(dome, cuffIn, turnOf(u), v);
        return { at, coordinates: [turnOf(u), alongIn] };
      }),
      fuzz("cuff", "back", 2400, (u, v, liftIn) =>
        cuffPoint(dome, cuffIn, turnOf(u), v).at.addScaledVector(dome.normalAt(turnOf(u), 1), liftIn),
      ),
    );
  }
  if (beanie.pom) sheets.push(...pom(new Vector3(0.04, heightIn + POM_RADIUS_IN * 0.62, 0), POM_RADIUS_IN));
  return { sheets, shots: beanieShots(beanie, dome) };
}
