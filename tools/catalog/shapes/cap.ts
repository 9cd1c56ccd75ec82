import { MathUtils, type Vector3 } from "three";

import { hill, noise, ramp, wave } from "../bake/noise";
import { makeSheet, type Finish, type Sheet } from "../bake/sheet";
import type { Panel } from "../bake/warp";
import { BILL_END, billPanel, billSheet, type BillShape } from "./bill";
import { closureSheets, OPENING, openingBinding, outsideOpening, piping, type Closure } from "./closures";
import { mesh } from "./cloth";
import { crownDome, crownRelief, SIDE_SEAM, type CrownShape } from "./crown";
import { crownFinish, seamTurns, type Sewing } from "./crownFinish";
import type { Dome } from "./dome";
import { area, type Hat } from "./hat";
import { button, cord } from "./solids";

const ROPE_RADIUS_IN = 0.095;

export interface Cap extends Sewing {
  crown: CrownShape;
  bill: BillShape;
  closure: Closure;
}

const twistedRope: Finish = (texel) => {
  const { a: along, b: around } = texel;
  const strand = Math.sqrt(0.5 + 0.5 * wave(along * 5.2 + around * 3));
  const fiber = wave(along * 22 - around * 14);
  texel.part = "trim";
  texel.clothX = along;
  texel.clothY = around;
  texel.heightIn = 0.03 * strand + 0.001 * fiber;
  texel.tone = 0.55 + 0.5 * strand + 0.04 * fiber + 0.03 * noise(along * 40, around * 20);
  texel.sheen = 2;
};

function capShots(cap: Cap, dome: Dome): Hat["shots"] {
  const on = (turn: number, upIn: number, areas: Pick<Panel, "fitArea" | "patchArea">): Panel => ({
    surface: dome.surface,
    anchor: [turn, upIn],
    reachIn: { side: 4.5, up: Math.floor((dome.lengthAt(turn) - upIn - 1) * 4) / 4, down: 2.5 },
    sheets: ["front", "back"],
    ...areas,
  });
  const camp = cap.panels === "camp";
  const faceIn = camp ? 2.5 : dome.lengthAt(0) - 2.75;
  const anchorIn = Math.min(cap.rope ? 1.65 : 1.56, faceIn / 2 + 0.08);
  const [upIn, downIn] = [faceIn - anchorIn, anchorIn - (cap.rope ? 0.35 : 0.15)];
  const front = on(0, anchorIn, {
    fitArea: area(2.9, upIn, downIn, 2.1),
    patchArea: area(1.2, Math.max(0.3, upIn - 1), downIn - 1, 0.6),
  });
  const side = on(1.58, 1.7, { fitArea: area(1.7, 1.5, 1.45, 1.35), patchArea: area(1, 0.8, 0.55, 0.6) });
  const back =
    cap.closure === "fitted"
      ? on(Math.PI, 1.7, { fitArea: area(2.2, 1.7, 1.45, 1.6), patchArea: area(1.1, 1, 0.55, 0.6) })
      : on(Math.PI, OPENING.heightIn + 1.1, {
          fitArea: area(1.9, 0.85, 0.8, 1.5),
          patchArea: area(0.7, 0.2, 0.1, 0.4),
        });
  return {
    front: { turnDeg: 0, liftDeg: 4.5, panel: front },
    // A soft front sags, and would let slivers of the far panel show along its outline.
    angled: { turnDeg: cap.lined ? 33 : 38, liftDeg: 8, panel: front },
    side: { turnDeg: 90, liftDeg: 6, panel: side },
    back: { turnDeg: 180, liftDeg: 4.5, panel: back },
    top: { turnDeg: 0, liftDeg: 68, panel: billPanel(cap.bill) },
  };
}

export function buildCap(cap: Cap): Hat {
  const dome = crownDome(cap.crown, cap.bill);
  const seams = seamTurns(cap);
  const open = cap.closure !== "fitted";
  const onCloth = (turn: number, upIn: number, liftIn = 0): Vector3 => {
    const signed = turn > Math.PI ? turn - 2 * Math.PI : turn;
    const share = upIn / dome.lengthAt(turn);
    // The dart of a one-piece front pinches a valley between its shoulders.
    const pinch = cap.panels === "five" ? -0.085 * hill(signed, 0.42) ** 2 * hill(share - 0.78, 0.27) : 0;
    const relief = crownRelief(cap.crown, seams, signed, upIn, share) + pinch;
    const taut = open ? ramp(outsideOpening(turn, upIn), 0.1, 0.7) : 1;
    return dome.above(turn, upIn, relief * taut + liftIn);
  };
  const half = (name: "front" | "back", from: number, to: number, columns: number): Sheet =>
    makeSheet({ name, finish: crownFinish(cap, name), porous: cap[name] === mesh }, columns, 100, (u, v) => {
      const turn = MathUtils.lerp(from, to, u);
      const length = dome.lengthAt(turn);
      const upIn = length * v ** 1.2;
      return {
        at: onCloth(turn, upIn),
        coordinates: [turn, upIn, dome.girthAt(turn, upIn), length - upIn],
        keep: open ? outsideOpening(turn, upIn) : 1,
      };
    });
  const hemEnd = open ? Math.PI - 0.45 : Math.PI + 0.03;
  const hem = (side: number): Sheet =>
    cord(
      "hem",
      piping("back"),
      (t) => dome.above(side * MathUtils.lerp(BILL_END - 0.15, hemEnd, t), 0.02, -0.085),
      0.052,
    );

  const sheets = [
    half("front", -SIDE_SEAM, SIDE_SEAM, 121),
    half("back", SIDE_SEAM, 2 * Math.PI - SIDE_SEAM, 221),
    hem(1),
    hem(-1),
    billSheet(cap.bill, dome, cap.front),
    ...closureSheets(cap.closure, dome),
    ...(open ? openingBinding(onCloth) : []),
  ];
  if (cap.panels !== "camp") {
    const covered: Finish = (texel) => {
      texel.part = "bill";
      cap.front(texel, texel.a, texel.b);
    };
    sheets.push(button(covered, dome.above(0, dome.lengthAt(0), -0.06).setX(0)));
  }
  if (cap.rope) {
    const path = (share: number): Vector3 => {
      const tucked = ramp(Math.abs(share - 0.5), 0.47, 0.5);
      return dome.above((2 * share - 1) * (SIDE_SEAM + 0.04), 0.2, ROPE_RADIUS_IN * (0.85 - 2 * tucked));
    };
    sheets.push(cord("rope", twistedRope, path, ROPE_RADIUS_IN));
  }
  return { sheets, shots: capShots(cap, dome) };
}
