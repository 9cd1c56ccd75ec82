import { MathUtils, type Vector3 } from "three";

import { hill, noise, ramp } from "../bake/noise";
import { makeSheet, type Finish } from "../bake/sheet";
import type { Panel } from "../bake/warp";
import { BILL_END, billPanel, billSheet, seamShade, type BillShape } from "./bill";
import { closureSheets, piping } from "./closures";
import { seam, stitchRow, twill } from "./cloth";
import { crownDome, type CrownShape } from "./crown";
import type { Dome } from "./dome";
import { area, type Hat } from "./hat";
import { cord } from "./solids";

const FRONT_IN = 2.3;
const REAR_IN = 0.95;
const PADDING_IN = 0.11;
/** The turns of the seam beside the front panel, and of the band's end, where the straps take over. */
const PANEL_SEAM = 1.2;
const BAND_END = Math.PI - 0.42;

const bandHeight = (turn: number): number =>
  MathUtils.lerp(FRONT_IN, REAR_IN, ramp(Math.abs(turn), 0.25, 2.3));

/** The band's coordinates are its turn, and the inches from its lower and upper edges. */
const bandFinish: Finish = (texel) => {
  const { a: turn, b: upIn, c: fromTop } = texel;
  const along = turn * 3.5;
  const fromSeam = (Math.abs(turn) - PANEL_SEAM) * 3.6;
  texel.part = fromSeam < 0 ? "front" : "back";
  twill(texel, along + (fromSeam < 0 ? 0 : 20), upIn);
  seam(texel, fromSeam, upIn, 1);
  stitchRow(texel, fromSeam - 0.135, upIn, true);
  stitchRow(texel, fromTop - 0.2, along, true);
  texel.heightIn += 0.005 * noise(along * 4.5, fromTop * 1.5) * hill(fromTop - 0.2, 0.5);
  if (Math.abs(turn) > BILL_END) stitchRow(texel, upIn - 0.2, along, true);
  else texel.tone *= seamShade(upIn - 0.065);
};

const terry: Finish = (texel) => {
  const { a: turn, b: upIn, c: fromTop } = texel;
  const loops = noise(turn * 130, upIn * 38);
  texel.part = "back";
  texel.clothX = turn * 3.5;
  texel.clothY = upIn;
  texel.heightIn = 0.006 * loops - 0.02 * hill(fromTop - 0.2, 0.1) - 0.02 * hill(upIn - 0.2, 0.1);
  texel.tone = 0.9 + 0.12 * loops;
};

function visorShots(dome: Dome, bill: BillShape): Hat["shots"] {
  const on = (turn: number, upIn: number, areas: Pick<Panel, "fitArea" | "patchArea">): Panel => ({
    surface: dome.surface,
    anchor: [turn, upIn],
    reachIn: { side: 4.5, up: 2, down: 2 },
    sheets: ["band", "closure"],
    ...areas,
  });
  const front = on(0, 1.2, { fitArea: area(2.6, 0.85, 0.9, 1.9), patchArea: area(0.9, 0.1, 0.1) });
  return {
    front: { turnDeg: 0, liftDeg: 12, panel: front },
    angled: { turnDeg: 33, liftDeg: 16, panel: front },
    side: {
      turnDeg: 90,
      liftDeg: 12,
      panel: on(1.6, 0.65, { fitArea: area(1.2, 0.45, 0.5), patchArea: area(0.6, 0.05, 0.05) }),
    },
    back: {
      turnDeg: 180,
      liftDeg: 11,
      panel: on(Math.PI - 0.1, 0.45, { fitArea: area(1.2, 0.33, 0.33), patchArea: area(0.5, 0.03, 0.03) }),
    },
    top: { turnDeg: 0, liftDeg: 68, panel: billPanel(bill) },
  };
}

/** The lower part of a cap's crown, padded inside and bound along its edges. */
export function buildVisor(crown: CrownShape, bill: BillShape): Hat {
  const dome = crownDome(crown, bill);
  const turnOf = (share: number): number => (2 * share - 1) * BAND_END;
  const wall = (name: string, finish: Finish, liftIn: number): Hat["sheets"][number] =>
    makeSheet({ name, finish }, 261, 40, (u, v) => {
      const turn = turnOf(u);
      const height = bandHeight(turn);
      const padded = liftIn + 0.02 * Math.sin(Math.PI * v) * Math.sign(liftIn + 0.01);
      return { at: dome.above(turn, v * height, padded), coordinates: [turn, v * height, (1 - v) * height] };
    });
  const bound = (
    part: "front" | "back",
    place: (share: number) => [turn: number, upIn: number],
  ): Hat["sheets"][number] =>
    cord(
      "binding",
      piping(part),
      (share): Vector3 => dome.above(...place(share), -PADDING_IN / 2),
      PADDING_IN * 0.62,
    );
  const alongTop =
    (from: number, to: number) =>
    (share: number): [number, number] => {
      const turn = MathUtils.lerp(from, to, share);
      return [turn, bandHeight(turn)];
    };
  const sheets = [
    wall("band", bandFinish, 0),
    wall("sweatband", terry, -PADDING_IN),
    bound("front", alongTop(-PANEL_SEAM - 0.02, PANEL_SEAM + 0.02)),
    ...[-1, 1].flatMap((side) => [
      bound("back", alongTop(side * PANEL_SEAM, side * (BAND_END + 0.015))),
      bound("back", (share) => [side * MathUtils.lerp(BILL_END - 0.15, BAND_END + 0.015, share), 0.02]),
      bound("back", (share) => [side * BAND_END, share * REAR_IN]),
    ]),
    billSheet(bill, dome, twill),
    ...closureSheets("hook-and-loop", dome, REAR_IN / 2),
  ];
  return { sheets, shots: visorShots(dome, bill) };
}
