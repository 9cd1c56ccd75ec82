import type { Vector3 } from "three";

import { hill, noise, offset, ramp, wave } from "../bake/noise";
import type { Finish, Sheet } from "../bake/sheet";
import { HEAD } from "./bill";
import { stitchRow, twill } from "./cloth";
import type { Dome } from "./dome";
import { cord, slab, type Slab } from "./solids";

export type Closure = "snapback" | "hook-and-loop" | "buckle" | "fitted";

export const OPENING = { halfWidthIn: 1.5, heightIn: 2.2 };
const ROUNDNESS = 2.3;
const SNAP_PITCH_IN = 0.3;

const turnAt = (x: number): number => Math.PI + x / HEAD.sideIn;

/** Negative inside the arch at the back of the crown. */
export function outsideOpening(turn: number, upIn: number): number {
  const x = ((Math.abs(turn) - Math.PI) * HEAD.sideIn) / OPENING.halfWidthIn;
  const y = Math.max(0, upIn) / OPENING.heightIn;
  return (Math.abs(x) ** ROUNDNESS + y ** ROUNDNESS) ** (1 / ROUNDNESS) - 1;
}

/** The piping that closes a raw edge. */
export const piping =
  (part: "front" | "back" | "bill"): Finish =>
  (texel) => {
    texel.part = part;
    twill(texel, texel.a, texel.b * 0.35);
  };

/** The tape that is folded over the edge of the arch and stitched down. */
export function openingBinding(onCloth: (turn: number, upIn: number, liftIn: number) => Vector3): Sheet[] {
  const arch = (share: number, outIn: number, liftIn: number): Vector3 => {
    const sweep = Math.PI * Math.min(1, Math.max(0, share));
    const across = -Math.sign(Math.cos(sweep)) * Math.abs(Math.cos(sweep)) ** (2 / ROUNDNESS);
    const up = Math.abs(Math.sin(sweep)) ** (2 / ROUNDNESS);
    return onCloth(turnAt(across * (OPENING.halfWidthIn + outIn)), up * (OPENING.heightIn + outIn), liftIn);
  };
  const tape: Finish = (texel) => {
    texel.part = "back";
    twill(texel, texel.a, texel.b);
    texel.heightIn += 0.004 * noise(texel.a * 7, texel.b * 3);
    stitchRow(texel, texel.b - 0.06, texel.a, true);
  };
  return [
    cord("back", piping("back"), (share) => arch(share, 0.02, 0), 0.05),
    slab("back", tape, {
      place: (x, y, out) => arch(0.5 + x / 6.4, y + 0.15, out + 0.012),
      widthIn: 6.4,
      heightIn: 0.3,
      thicknessIn: 0.03,
      cornerIn: 0.02,
    }),
  ];
}

const plastic =
  (snaps: "holes" | "pegs"): Finish =>
  (texel) => {
    const { a: x, b: y, c: fromEdge } = texel;
    texel.part = "back";
    texel.clothX = texel.clothY = 0;
    texel.tone = 0.93;
    texel.sheen = 1.2;
    texel.polish = 0.07;
    texel.heightIn = 0.008 * ramp(fromEdge, 0.09, 0.06);
    const fromMiddle = x - (snaps === "holes" ? 0.22 : -0.1);
    if (Math.abs(fromMiddle) > SNAP_PITCH_IN * 3.5) return;
    const radius = Math.hypot(offset(fromMiddle / SNAP_PITCH_IN) * SNAP_PITCH_IN, y);
    const filled = snaps === "pegs" || fromMiddle > -SNAP_PITCH_IN * 2.5;
    if (filled) texel.heightIn += 0.04 * Math.sqrt(Math.max(0, 1 - (radius / 0.078) ** 2));
    texel.heightIn -= 0.008 * hill(radius - 0.085, 0.03);
    texel.tone *= 1 - 0.6 * (filled ? hill(radius - 0.088, 0.02) : 1.4 * ramp(radius, 0.085, 0.065));
  };

const clothStrap: Finish = (texel) => {
  texel.part = "back";
  twill(texel, texel.a + 30, texel.b);
  texel.heightIn += 0.006 * noise(texel.a * 4, texel.b * 2);
  const alongEdge = Math.abs(texel.b) > 0.2;
  stitchRow(texel, texel.c - 0.09, alongEdge ? texel.a : texel.b, true);
};

const loopPile: Finish = (texel) => {
  const pile = noise(texel.a * 55, texel.b * 55);
  texel.part = "back";
  texel.clothX = texel.clothY = 0;
  texel.heightIn = 0.006 * pile;
  texel.tone = 0.78 + 0.16 * pile;
};

const metal: Finish = (texel) => {
  texel.part = "back";
  texel.tone = 0;
  texel.polish = 0.6;
  texel.heightIn = -0.008 * hill(texel.c - 0.1, 0.03);
  texel.undyed =
    0.24 + 0.2 * texel.b + 0.05 * wave(texel.a * 1.1 + texel.b) + 0.025 * noise(texel.a * 4, texel.b * 90);
};

/** The straps and hardware across the back. Each piece is placed by its middle and its distance off the crown. */
export function closureSheets(closure: Closure, crown: Dome, middleUpIn = 0.42): Sheet[] {
  const piece = (
    finish: Finish,
    [middleIn, liftIn, tilt = 0]: [number, number, number?],
    [widthIn, heightIn, thicknessIn, cornerIn]: [number, number, number, number],
  ): Sheet => {
    const place: Slab["place"] = (x, y, out) =>
      crown.above(turnAt(middleIn + x), middleUpIn + y, liftIn + tilt * x + out);
    return slab("closure", finish, { place, widthIn, heightIn, thicknessIn, cornerIn });
  };
  switch (closure) {
    case "snapback":
      return [
        piece(plastic("pegs"), [0.45, -0.13], [2.9, 0.66, 0.05, 0.3]),
        piece(plastic("holes"), [-0.42, -0.06, 0.025], [2.9, 0.68, 0.05, 0.32]),
      ];
    case "hook-and-loop":
      return [
        piece(clothStrap, [0.6, -0.14], [2.6, 0.78, 0.06, 0.1]),
        piece(loopPile, [0.75, -0.085], [1.2, 0.56, 0.025, 0.05]),
        piece(clothStrap, [-0.45, -0.07, 0.04], [2.8, 0.8, 0.075, 0.2]),
      ];
    case "buckle":
      return [
        piece(clothStrap, [0.3, -0.015, 0.045], [4.3, 0.66, 0.055, 0.12]),
        piece(metal, [1.62, 0.08, 0.03], [0.62, 0.82, 0.085, 0.1]),
      ];
    case "fitted":
      return [];
  }
}
