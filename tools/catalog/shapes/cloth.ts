import { hill, noise, offset, ramp, scatter, wave } from "../bake/noise";
import type { Texel } from "../bake/sheet";

/** Gives a texel the look of a cloth at a place on it, in inches. */
export type Cloth = (texel: Texel, x: number, y: number) => void;

const STITCH_IN = 0.125;
const THREAD_RADIUS_IN = 0.0105;

function lay(texel: Texel, x: number, y: number): void {
  texel.clothX = x;
  texel.clothY = y;
}

export const twill: Cloth = (texel, x, y) => {
  lay(texel, x, y);
  const slub = noise(x * 64, y * 52);
  const rib = wave(x * 31 - y * 21 + 0.16 * slub);
  texel.heightIn += 0.0009 * rib + 0.0008 * slub;
  texel.tone *= 0.97 + 0.035 * rib + 0.03 * slub + 0.012 * noise(x * 9, y * 23);
  texel.sheen *= 1 + 0.16 * rib + 0.2 * slub;
};

/** Garment-washed cotton: duller than new twill, and a little uneven. */
export const washedTwill: Cloth = (texel, x, y) => {
  twill(texel, x, y);
  texel.heightIn += 0.0022 * noise(x * 7 + y * 3, y * 6 - x * 2);
  texel.sheen *= 1.1 + 0.16 * noise(x * 3.1, y * 4.3);
};

/** Fine polyester, as over foam and on camp caps. */
export const smoothCloth: Cloth = (texel, x, y) => {
  lay(texel, x, y);
  const fleck = noise(x * 70, y * 60);
  texel.heightIn += 0.0007 * fleck;
  texel.tone *= 0.98 + 0.025 * fleck;
  texel.sheen *= 1.2 + 0.2 * fleck;
};

/** Trucker mesh: staggered oval holes between upright ribs of shiny yarn. */
export const mesh: Cloth = (texel, x, y) => {
  lay(texel, x, y);
  const across = x / 0.074 + 0.22 * noise(x * 1.3, y * 1.1);
  const column = Math.floor(across + 0.5);
  const dx = (across - column) / 0.39;
  const dy = offset(y / 0.122 + column * 0.5 + 0.2 * noise(x * 1.2 + 30, y * 1.5)) / 0.385;
  const fromHole = Math.sqrt(dx * dx + dy * dy);
  texel.cover = ramp(fromHole, 0.88, 1.08);
  texel.heightIn += 0.006 * ramp(fromHole, 0.85, 1.45) + 0.003 * Math.abs(dx);
  texel.tone *= 1.02 + 0.04 * scatter(column, 7);
  texel.sheen *= 1.5;
};

/** Closes a porous texel with cloth sewn right behind it, which shows through the holes in shadow. */
export function backWith(texel: Texel, amount: number): void {
  const filled = (1 - texel.cover) * amount;
  texel.tone *= 1 - 0.5 * filled;
  texel.cover += filled;
}

/** A row of lock stitches. `away` is the distance from the row and `along` the distance down it. */
export function stitchRow(texel: Texel, away: number, along: number, dyedToMatch = false): void {
  if (Math.abs(away) > 0.075) return;
  const step = along / STITCH_IN;
  const phase = offset(step);
  const wobble = scatter(Math.floor(step + 0.5), 3);
  const off = away + 0.011 * phase + 0.002 * wobble;
  const needleHole = hill(0.5 - Math.abs(phase), 0.17) * hill(off, 0.024);
  texel.heightIn -= 0.0055 * hill(away, 0.075) + 0.003 * needleHole;
  const thread = 1 - (off / THREAD_RADIUS_IN) ** 2 - (phase / 0.46) ** 6;
  if (thread > 0) {
    if (!dyedToMatch) texel.part = "thread";
    texel.heightIn += 0.0065 * Math.sqrt(thread);
    texel.tone = 1.02 + 0.06 * wobble;
    texel.sheen = 2.6;
    texel.cover = 1;
  } else {
    texel.tone *= (1 - 0.2 * hill(off, 0.024)) * (1 - 0.4 * needleHole);
  }
}

/** The valley where two panels meet, and the small ripples that sewing gathers beside it. */
export function seam(texel: Texel, away: number, along: number, pucker: number): void {
  const distance = Math.abs(away);
  if (distance > 0.6) return;
  const side = away < 0 ? 17 : 53;
  const ripple = noise(along * 5.5 + side + 1.2 * distance, distance * 1.6 + side);
  texel.heightIn +=
    pucker * 0.006 * ripple * hill(distance - 0.12, 0.48) - 0.02 * ramp(0.075 - distance, 0, 0.15) * 2;
  texel.tone *= 1 - 0.55 * hill(distance, 0.017);
}

/** A sewn eyelet: a ring of satin stitches around a punched hole. */
export function eyelet(texel: Texel, dx: number, dy: number): void {
  if (Math.abs(dx) > 0.25 || Math.abs(dy) > 0.25) return;
  const radius = Math.sqrt(dx * dx + dy * dy);
  const ring = 1 - ((radius - 0.103) / 0.055) ** 2;
  texel.heightIn -= 0.008 * hill(radius, 0.25);
  if (ring > 0) {
    const strand = wave((Math.atan2(dy, dx) / (2 * Math.PI)) * 26);
    texel.heightIn += 0.022 * Math.sqrt(ring) + 0.0012 * strand;
    texel.tone = 0.7 + 0.25 * ring + 0.07 * strand;
    texel.sheen = 2;
  } else {
    texel.tone *= radius < 0.1 ? 0.05 : 1 - 0.3 * hill(radius - 0.158, 0.025);
  }
}
