import { MathUtils } from "three";

import { hill, noise, ramp, wave } from "../bake/noise";
import type { Finish, Texel } from "../bake/sheet";
import { BILL_END, seamShade } from "./bill";
import { backWith, eyelet, mesh, seam, stitchRow, twill, type Cloth } from "./cloth";
import { REAR_SEAM, SIDE_SEAM } from "./crown";

const TOPSTITCH_IN = 0.135;
const TAPE_IN = 0.24;
const SWEATBAND_IN = 1.2;
const EYELET_FROM_TOP_IN = 2.45;
/** How far up the front the cross seam of a seven-panel or camp cap lies. */
const BROW_IN = { seven: 3.05, camp: 2.5 };

export interface Sewing {
  panels: "five" | "six" | "seven" | "camp";
  front: Cloth;
  back: Cloth;
  /** How much the seams ripple. */
  pucker: number;
  /** The front is lined with buckram or foam. */
  lined: boolean;
  rope?: boolean;
}

/** The turns of the seams that reach the lower edge. */
export const seamTurns = ({ panels }: Sewing): number[] =>
  panels === "camp"
    ? [SIDE_SEAM, Math.PI]
    : [...(panels === "six" ? [0] : []), SIDE_SEAM, REAR_SEAM, Math.PI];

function topstitchedSeam(texel: Texel, away: number, along: number, pucker: number, matching: boolean): void {
  seam(texel, away, along, pucker);
  stitchRow(texel, Math.abs(away) - TOPSTITCH_IN, along + (away < 0 ? 0.05 : 0), matching);
}

/** What is seen from inside: tape over the seams, the sweatband, and any lining. */
function interior(texel: Texel, fromSeam: number, lined: boolean): void {
  const { a: turn, b: upIn } = texel;
  if (upIn < SWEATBAND_IN || fromSeam < TAPE_IN) {
    texel.part = "back";
    texel.heightIn = 0.02;
    texel.tone = 0.8;
    texel.cover = texel.sheen = 1;
    twill(texel, turn * 3.5, upIn);
    if (upIn < SWEATBAND_IN) stitchRow(texel, (upIn % 0.27) - 0.135, turn * 3.5, true);
    else stitchRow(texel, fromSeam - TOPSTITCH_IN, upIn, true);
  } else if (lined) {
    texel.part = "back";
    texel.tone = 0.42;
    texel.undyed = 0.05 * (1 + 0.2 * wave(texel.clothX * 16) * wave(upIn * 16));
  }
}

/** The crown's coordinates are its turn, inches from the lower edge, inches to a radian, and inches from the top. */
export function crownFinish(sewing: Sewing, half: "front" | "back"): Finish {
  const { panels, pucker } = sewing;
  const seams = seamTurns(sewing);
  const cloth = sewing[half];
  const porous = cloth === mesh;
  const browIn = panels === "seven" || panels === "camp" ? BROW_IN[panels] : 0;

  return (texel) => {
    const { a: turn, b: upIn, c: girth, d: fromTop } = texel;
    const away = Math.min(Math.PI, Math.abs(turn > Math.PI ? turn - 2 * Math.PI : turn));
    const side = turn > Math.PI || turn < 0 ? -1 : 1;
    let next = seams[0] === 0 ? 1 : 0;
    while (seams[next]! < away) next++;
    const to = seams[next]!;
    const from = next === 0 ? -to : seams[next - 1]!;
    const x = side * (away - (from + to) / 2) * girth;
    texel.part = half;
    // Each panel is cut from another place on the bolt.
    cloth(texel, x + (next ? side * next * 11.3 : 0), upIn + next * 7.1);

    const dip = 0.35 * ramp(away, SIDE_SEAM, 2.4);
    let fromSeam = (away - from < to - away ? away - from : away - to) * girth;
    if (half === "front" && panels !== "six") {
      // A short dart shapes the top of a one-piece front. Above a cross seam it runs the whole way.
      const dart = browIn ? ramp(upIn, browIn - 0.02, browIn + 0.02) : ramp(fromTop, 2.3, 1.9);
      if (browIn && dart > 0.5 && away * girth < Math.abs(fromSeam)) fromSeam = away * girth;
      if (!browIn) {
        texel.heightIn -= 0.035 * dart * ramp(0.2 - away * girth, 0, 0.4) * 2;
        texel.tone *= 1 - 0.5 * dart * hill(away * girth, 0.017);
      }
    }
    // Above the cross seam a camp cap has two long panels, and only the seam between them.
    if (panels === "camp" && upIn > browIn + dip) fromSeam = Math.abs(Math.sin(away)) * girth;
    if (texel.inside) return interior(texel, Math.abs(fromSeam), sewing.lined && half === "front");

    if (porous)
      backWith(
        texel,
        Math.max(
          ramp(Math.abs(fromSeam), TAPE_IN + 0.01, TAPE_IN),
          ramp(upIn, SWEATBAND_IN + 0.01, SWEATBAND_IN),
        ),
      );
    const along = upIn + side * 20 + next * 3;
    topstitchedSeam(texel, side * fromSeam, along, pucker, half === "back" && (porous || panels === "camp"));
    if (browIn && (half === "front" || panels === "camp")) {
      topstitchedSeam(texel, upIn - browIn - dip, turn * 3.2, pucker, porous);
    }

    if (panels === "camp") {
      if (half === "back") for (const at of [1.45, 1.75]) eyelet(texel, (away - at) * girth, upIn - 1.75);
    } else if (!porous && (half === "back" || panels === "six")) {
      eyelet(texel, x, fromTop - EYELET_FROM_TOP_IN);
    }
    if (half === "back") stitchRow(texel, upIn - 0.2, turn * 3.5, true);
    texel.tone *= MathUtils.lerp(1, seamShade(upIn - 0.065), ramp(away, BILL_END + 0.03, BILL_END - 0.1));
    if (panels !== "camp") texel.tone *= 1 - 0.55 * ramp(fromTop, 0.46, 0.26);
    if (sewing.rope && half === "front") texel.tone *= 1 - 0.6 * hill(upIn - 0.17, 0.24);
    // The cloth is gathered a little where it is sewn to the band.
    texel.heightIn += 0.005 * pucker * noise(turn * 14, upIn * 1.2) * ramp(upIn, 0.9, 0.1);
  };
}
