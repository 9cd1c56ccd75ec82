import type { Angle } from "@/model/hat";

import { buildBeanie } from "./shapes/beanie";
import type { BillShape } from "./shapes/bill";
import { buildBucket } from "./shapes/bucket";
import { buildCap, type Cap } from "./shapes/cap";
import { mesh, smoothCloth, twill, washedTwill } from "./shapes/cloth";
import type { CrownShape } from "./shapes/crown";
import type { Hat } from "./shapes/hat";
import { buildVisor } from "./shapes/visor";

export interface Construction {
  build(this: void): Hat;
  /** The angles from which it cannot be told from another construction, whose pictures it then uses. */
  shares?: { with: string; angles: Angle[] };
}

const CURVED: BillShape = {
  lengthIn: 2.8,
  halfWidthIn: 3.46,
  archIn: 1.5,
  slope: 0.2,
  squareness: 0.65,
  stitchRows: 6,
};
const GENTLE: BillShape = { ...CURVED, halfWidthIn: 3.58, archIn: 1.1, slope: 0.18 };
const ROUND: BillShape = {
  ...CURVED,
  lengthIn: 2.7,
  halfWidthIn: 3.38,
  archIn: 1.55,
  slope: 0.22,
  squareness: 0.6,
  stitchRows: 4,
};
const FLAT: BillShape = {
  lengthIn: 2.85,
  halfWidthIn: 3.64,
  archIn: 0.2,
  slope: 0.1,
  squareness: 0.74,
  stitchRows: 8,
};

const MID: CrownShape = {
  heightIn: 4.65,
  front: [0.08, 0.9, 0.84],
  side: [0.03, 0.81, 0.79],
  back: [0.01, 0.56, 0.64],
  slack: { front: 0.03, back: 0.22 },
};
const HIGH: CrownShape = { ...MID, heightIn: 4.55, front: [0.03, 0.9, 0.9], side: [0.02, 0.82, 0.8] };
const FOAM: CrownShape = { ...HIGH, heightIn: 4.85, front: [0.02, 0.95, 0.95], side: [0.02, 0.8, 0.8] };
const ROUNDED: CrownShape = { ...MID, heightIn: 4.55, front: [0.07, 0.78, 0.76], side: [0.01, 0.7, 0.7] };
const LOW: CrownShape = {
  heightIn: 4.3,
  front: [0.1, 0.68, 0.68],
  side: [-0.01, 0.72, 0.7],
  back: [-0.02, 0.62, 0.66],
  slack: { front: 0.7, back: 1 },
};
const CAMP: CrownShape = {
  heightIn: 3.65,
  front: [0.1, 0.82, 0.8],
  side: [0.01, 0.8, 0.8],
  back: [0.02, 0.66, 0.7],
  slack: { front: 0.3, back: 0.6 },
};

const STRUCTURED: Cap = {
  crown: ROUNDED,
  bill: { ...CURVED, squareness: 0.63 },
  panels: "six",
  front: twill,
  back: twill,
  pucker: 1.3,
  lined: true,
  closure: "snapback",
};
const TRUCKER: Cap = { ...STRUCTURED, crown: MID, bill: CURVED, back: mesh, pucker: 1.25 };
const TRUCKER_5: Cap = { ...TRUCKER, crown: { ...HIGH, heightIn: 4.7 }, bill: GENTLE, panels: "five" };
const FOAM_TRUCKER: Cap = {
  ...TRUCKER_5,
  crown: FOAM,
  bill: { ...GENTLE, squareness: 0.62, stitchRows: 8 },
  front: smoothCloth,
};
const SNAPBACK: Cap = { ...STRUCTURED, crown: { ...HIGH, heightIn: 4.35 }, bill: FLAT };
const FIVE_PANEL: Cap = { ...TRUCKER_5, front: smoothCloth, back: smoothCloth, pucker: 1.5 };
const DAD: Cap = {
  crown: LOW,
  bill: ROUND,
  panels: "six",
  front: washedTwill,
  back: washedTwill,
  pucker: 2.4,
  lined: false,
  closure: "buckle",
};

const cap = (parts: Cap, shares?: Construction["shares"]): Construction => ({
  build: () => buildCap(parts),
  shares,
});
const butBack = (other: string): Construction["shares"] => ({
  with: other,
  angles: ["front", "angled", "side", "top"],
});
const backOf = (other: string): Construction["shares"] => ({ with: other, angles: ["back"] });

export const CONSTRUCTIONS: Record<string, Construction> = {
  "trucker-6": cap(TRUCKER),
  "trucker-5": cap(TRUCKER_5),
  "trucker-rope": cap({ ...TRUCKER_5, rope: true }, backOf("trucker-5")),
  "trucker-foam": cap(FOAM_TRUCKER),
  "trucker-foam-rope": cap({ ...FOAM_TRUCKER, rope: true }, backOf("trucker-foam")),
  "trucker-flat": cap({ ...SNAPBACK, back: mesh }),
  "trucker-5-flat": cap({ ...SNAPBACK, panels: "five", back: mesh }, backOf("trucker-flat")),
  "trucker-soft": cap({
    ...DAD,
    crown: { ...LOW, slack: { front: 0.65, back: 0.6 } },
    back: mesh,
    closure: "snapback",
  }),
  "seven-panel": cap({ ...SNAPBACK, panels: "seven", back: mesh }, backOf("trucker-flat")),
  "snapback-flat": cap(SNAPBACK),
  "five-panel-flat": cap({ ...SNAPBACK, panels: "five" }, backOf("snapback-flat")),
  structured: cap(STRUCTURED),
  "structured-strap": cap({ ...STRUCTURED, closure: "hook-and-loop" }, butBack("structured")),
  "five-panel": cap(FIVE_PANEL),
  rope: cap({ ...FIVE_PANEL, rope: true }, backOf("five-panel")),
  dad: cap(DAD),
  "dad-strap": cap({ ...DAD, closure: "hook-and-loop" }, butBack("dad")),
  "fitted-curved": cap({
    ...STRUCTURED,
    crown: { ...ROUNDED, heightIn: 4.6 },
    bill: { ...ROUND, stitchRows: 8 },
    closure: "fitted",
  }),
  "fitted-flat": cap(
    { ...SNAPBACK, closure: "fitted" },
    { with: "snapback-flat", angles: ["front", "angled", "top"] },
  ),
  "fitted-mesh": cap({ ...TRUCKER, closure: "fitted" }, { with: "trucker-6", angles: ["front", "top"] }),
  camper: cap({
    ...DAD,
    crown: CAMP,
    bill: { ...FLAT, lengthIn: 2.55, halfWidthIn: 3.5, archIn: 0.35, squareness: 0.66, stitchRows: 4 },
    panels: "camp",
    front: twill,
    back: twill,
    pucker: 1.6,
  }),
  visor: { build: () => buildVisor(HIGH, { ...CURVED, squareness: 0.62 }) },
  bucket: { build: buildBucket },
  "beanie-cuffed": { build: () => buildBeanie({ heightIn: 7.5, cuffIn: 3 }) },
  "beanie-pom": { build: () => buildBeanie({ heightIn: 7.2, cuffIn: 2.9, pom: true }) },
  "beanie-uncuffed": { build: () => buildBeanie({ heightIn: 6.9, cuffIn: 0 }) },
};
