import { hill, noise, offset, ramp, scatter, wave } from "../bake/noise";
import type { Texel } from "../bake/sheet";

/** Gives a texel the look of a cloth at a place on it, in inches. */
export type Cloth = (texel: Texel, x: number, y: number) => void;

const STITCH_IN = 0.112;
const THREAD_RADIUS_IN = 0.009;

function lay(texel: Texel, x: number, y: number): void {
  texel.clothX = x;
  texel.clothY = y;
}

export const twill: Cloth = (texel, x, y) => {
  lay(texel, x, y);
  const slub = noise(x * 58 + y * 17, y * 46 - x * 13);
  const wale = x * 27 - y * 19 + 0.2 * slub + 0.7 * noise(x * 1.7, y * 1.9);
  // Seen edge on, the wales are finer than a pixel and would only make moire.
  const rib = wave(wale) * ramp(texel.facing, 0.15, 0.55);
  const yarns = noise(x * 5 + 40, y * 42) + noise(x * 47, y * 6 + 40);
  texel.heightIn += 0.0011 * rib + 0.001 * slub + 0.0016 * noise(x * 4.3 + y * 2, y * 3.7 - x * 2);
  texel.tone *= 0.97 + 0.04 * rib + 0.04 * slub + 0.012 * yarns;
  texel.sheen *= 1 + 0.14 * rib + 0.26 * slub + 0.06 * yarns;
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
  const fleck = noise(x * 62 + y * 15, y * 54 - x * 15);
  texel.heightIn += 0.0009 * fleck + 0.002 * noise(x * 3.1 + y * 1.5, y * 2.7 - x * 1.5);
  texel.tone *= 0.98 + 0.035 * fleck;
  texel.sheen *= 1.25 + 0.28 * fleck;
};

/** Trucker mesh: staggered oval holes between upright ribs of shiny yarn. */
export const mesh: Cloth = (texel, x, y) => {
  lay(texel, x, y);
  const across = x / 0.074 + 0.22 * noise(x * 1.3, y * 1.1);
  const column = Math.floor(across + 0.5);
  const dx = (across - column) / 0.39;
  const dy = offset(y / 0.122 + column * 0.5 + 0.2 * noise(x * 1.2 + 30, y * 1.5)) / 0.385;
  const fromHole = Math.sqrt(dx * dx + dy * dy);
  // The yarn has depth, so the holes close as the mesh turns away.
  const open = Math.sqrt(Math.max(0.01, texel.facing - 0.12) / 0.88);
  const cover = ramp(fromHole / open, 0.82, 1.06);
  // The far side is out of focus.
  texel.cover = texel.inside ? 0.3 * cover + 0.7 * (1 - 0.6 * open) : cover;
  if (texel.inside) return;
  const twist = noise(x * 60, y * 45);
  texel.heightIn += 0.009 * ramp(fromHole, 0.75, 1.5) + 0.004 * Math.abs(dx) + 0.0007 * twist;
  texel.tone *= (0.8 + 0.26 * ramp(fromHole, 0.6, 1.25)) * (1 + 0.04 * scatter(column, 7));
  texel.sheen *= 2.3 + 0.8 * twist;
};

/** Closes a porous texel with cloth sewn right behind it, which shows through the holes in shadow. */
export function backWith(texel: Texel, amount: number): void {
  const filled = (1 - texel.cover) * amount;
  texel.tone *= 1 - 0.32 * filled;
  texel.sheen *= 1 - 0.8 * filled;
  texel.cover += filled;
}

/** A row of lock stitches. `away` is the distance from the row and `along` the distance down it. */
export function stitchRow(texel: Texel, away: number, along: number, dyedToMatch = false): void {
  if (Math.abs(away) > 0.075) return;
  const step = along / STITCH_IN;
  const phase = offset(step);
  const wobble = scatter(Math.floor(step + 0.5), 3);
  const off = away + 0.005 * phase + 0.0012 * wobble + 0.007 * noise(along * 1.4, 5);
  const needleHole = hill(0.5 - Math.abs(phase), 0.17) * hill(off, 0.024);
  texel.heightIn -= 0.007 * hill(away, 0.075) + 0.003 * needleHole;
  const thread = 1 - (off / THREAD_RADIUS_IN) ** 2 - (phase / 0.465) ** 6;
  if (thread > 0) {
    if (!dyedToMatch) texel.part = "thread";
    texel.heightIn += 0.0065 * Math.sqrt(thread);
    texel.tone = (1.06 + 0.08 * wobble) * (1 - 0.45 * needleHole);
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
  const ripple =
    noise(along * 4.6 + side + 1.5 * distance, distance * 1.6 + side) *
    (0.8 + 0.6 * noise(along * 0.9, side));
  texel.heightIn +=
    pucker * 0.009 * ripple * hill(distance - 0.12, 0.48) - 0.02 * ramp(0.075 - distance, 0, 0.15) * 2;
  // Wear and washing pale the crests of the ripples.
  texel.sheen *= 1 + 0.5 * pucker * hill(distance - 0.07, 0.14) * Math.max(0, ripple + 0.3);
  texel.tone *= (1 - 0.45 * hill(distance, 0.018)) * (1 - 0.12 * hill(distance, 0.07));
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
    texel.tone = 0.62 + 0.36 * ring + 0.12 * strand;
    texel.sheen = 2;
  } else {
    texel.tone *= radius < 0.1 ? 0.05 : 1 - 0.3 * hill(radius - 0.158, 0.025);
  }
}
