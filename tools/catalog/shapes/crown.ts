import { CubicBezierCurve3, MathUtils, Vector3 } from "three";

import { hill, noise, ramp, scatter } from "../bake/noise";
import { BILL_END, billHeight, HEAD, type BillShape } from "./bill";
import { makeDome, type Dome } from "./dome";

/** A meridian's outline: how far it leans in, how high it rises before it turns, and how wide its top is. */
type Profile = [lean: number, rise: number, top: number];

export interface CrownShape {
  /** From the lower edge at the side to the button. */
  heightIn: number;
  front: Profile;
  side: Profile;
  back: Profile;
  /** How far the cloth sags and creases: 0 is stiff buckram and 1 is washed cotton. */
  slack: { front: number; back: number };
}

/** The turns of the seams that run from the lower edge to the button, from the front round to the back. */
export const SIDE_SEAM = 1.06;
export const REAR_SEAM = 2.1;

/** The smooth crown, whose lower edge follows the bill. */
export function crownDome(shape: CrownShape, bill: BillShape): Dome {
  return makeDome((turn) => {
    const away = Math.abs(turn);
    const x = HEAD.sideIn * Math.sin(turn);
    const z = HEAD.frontIn * Math.cos(turn);
    const y = MathUtils.lerp(billHeight(bill, x, z), 0, ramp(away, BILL_END - 0.2, BILL_END + 0.2)) - 0.06;
    const blend = (i: 0 | 1 | 2): number =>
      MathUtils.lerp(
        MathUtils.lerp(shape.front[i], shape.side[i], ramp(away, 0.35, 1.7)),
        shape.back[i],
        ramp(away, 1.5, 2.9),
      );
    const top = new Vector3(0, shape.heightIn, -0.05);
    // The top tilts down toward the back.
    const tilt = 0.035 * z * blend(2);
    return new CubicBezierCurve3(
      new Vector3(x, y, z),
      new Vector3(x * (1 - blend(0)), y + (top.y - y) * blend(1), z * (1 - blend(0))),
      new Vector3(x * blend(2), top.y - 0.2 + tilt, z * blend(2)),
      top,
    );
  });
}

/** Long soft folds that start at seams and the band and die away, as unlined cloth makes. */
export function folds(
  x: number,
  y: number,
  count: number,
  spanX: number,
  spanY: number,
  seed: number,
): number {
  let height = 0;
  for (let i = 0; i < count; i++) {
    const dx = x - scatter(i, seed) * spanX;
    const dy = y - (0.5 + 0.5 * scatter(i, seed + 1)) * spanY;
    if (Math.abs(dx) > 2.2) continue;
    const tilt = Math.PI / 2 + 1.15 * scatter(i, seed + 2);
    const along = dx * Math.cos(tilt) + dy * Math.sin(tilt);
    const width = 0.36 + 0.2 * scatter(i, seed + 3);
    const across = dy * Math.cos(tilt) - dx * Math.sin(tilt) + 0.14 * scatter(i, seed + 4) * along * along;
    const ridge = hill(across, width) - 0.8 * hill(across - width * 0.8, width * 1.3);
    height += width * ridge * hill(along, 1.5 + 0.6 * scatter(i, seed + 5));
  }
  return height;
}

/** How far the sewn cloth stands off the smooth crown. */
export function crownRelief(
  shape: CrownShape,
  seams: number[],
  turn: number,
  upIn: number,
  share: number,
): number {
  const away = Math.abs(turn);
  const slack = MathUtils.lerp(
    shape.slack.front,
    shape.slack.back,
    ramp(away, SIDE_SEAM - 0.1, SIDE_SEAM + 0.15),
  );
  const free = ramp(upIn, 0.1, 1.4) * ramp(share, 1, 0.8);
  const next = seams.findIndex((seamTurn) => seamTurn >= away);
  const from = next === 0 ? -seams[0]! : seams[next - 1]!;
  const across = seams[next]! > from ? (away - from) / (seams[next]! - from) : 0;
  const between = Math.sin(Math.PI * across);
  // Taped seams hold their curve, and the cloth between them pulls flatter.
  const flatten = -(0.025 + 0.085 * slack) * between ** 2 * hill(share - 0.55, 0.5);
  const pillow = 0.03 * (ramp(between, 0, 0.45) - 1) * ramp(share, 1, 0.85);
  const x = turn * 3.4;
  const closing = ramp(away, Math.PI, Math.PI - 0.25);
  const uneven = (0.03 + 0.05 * slack) * noise(x * 0.6 + 9.3 + upIn * 0.25, upIn * 0.6 + 4.4 - x * 0.2);
  const sags = 0.16 * folds(x, upIn, 46, 10.5, 5, 20) * (0.35 + 0.65 * between);
  const crinkles = 0.05 * folds(x * 2.2, upIn * 2.2, 150, 23, 11, 90) * (1 - 0.6 * between);
  const creases = (0.06 + slack) * (sags + crinkles);
  // The cloth rolls under into the band, and the button draws the top down.
  const tucked = -0.07 * (1 - Math.min(1, upIn / 0.3)) ** 2 - 0.04 * ramp(share, 0.9, 1);
  return flatten + pillow * ramp(upIn, 0, 0.5) + tucked + (uneven + creases) * free * closing;
}
