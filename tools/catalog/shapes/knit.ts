import { MathUtils, Vector3 } from "three";

import { hill, noise, offset, ramp, scatter } from "../bake/noise";
import { bundle, makeSheet, type Finish, type Sheet, type Texel } from "../bake/sheet";

const COURSE_IN = 0.12;
/** The share of a rib that its face takes. The rest is the furrow of purl stitches. */
const FACE = 0.86;

/** Rib knit: columns of V-shaped stitches with a furrow between them. `rib` counts columns, and `ribIn` is their width. */
export function ribKnit(texel: Texel, rib: number, upIn: number, ribIn: number): void {
  const wandering = rib + 0.22 * noise(rib * 0.11, upIn * 0.7) + 0.07 * noise(rib * 0.8, upIn * 3.3);
  const column = Math.floor(wandering + 0.5);
  const across = wandering - column;
  const outward = Math.abs(across) / (FACE / 2);
  const course =
    upIn / COURSE_IN + 0.25 * scatter(column, 11) + 0.5 * noise(rib * 0.15, upIn) - 1.05 * outward;
  const along = offset(course);
  const jitter = scatter(column * 2 + (across < 0 ? 0 : 1), Math.floor(course + 0.5));
  const ridge = Math.sqrt(Math.max(0, 1 - outward * outward));
  const leg = Math.sqrt(Math.max(0, 1 - 3.7 * along * along) * ramp(outward, -0.12, 0.3));
  const fiber = noise(course * 5 + outward * 3.5 + column * 7, outward * 2.2 + column * 3);
  const down = noise(rib * 11 + upIn * 30, upIn * 75);

  texel.heightIn += ribIn * (0.15 * ridge + (0.1 + 0.025 * jitter) * leg * ramp(outward, 1.05, 0.8));
  texel.heightIn += 0.0012 * fiber + 0.0008 * down;
  texel.tone *=
    (0.6 + 0.47 * ramp(outward, 1.2, 0.5)) *
    (0.74 + 0.33 * leg) *
    (1 + 0.04 * jitter + 0.07 * fiber + 0.06 * down);
  texel.sheen *= 1.1 + 0.4 * fiber;
  texel.clothX = rib * ribIn;
  texel.clothY = upIn;
}

/** The same random numbers at every bake, from 0 to 1. */
const chance = (i: number, salt: number): number => 0.5 + 0.5 * scatter(i, salt * 23 + (i >> 8));
const anyWay = (i: number, salt: number): Vector3 =>
  new Vector3(chance(i, salt), chance(i, salt + 1), chance(i, salt + 2)).subScalar(0.5).multiplyScalar(2);

/** A bent length of yarn or a single fiber, rounded at its tip. Its coordinates are turns around it, its share of the way out, and `tag`. */
function strand(
  finish: Finish,
  from: Vector3,
  to: Vector3,
  bend: Vector3,
  radiusIn: number,
  tag: number,
): Sheet {
  const heading = to.clone().sub(from).normalize();
  const side = heading
    .clone()
    .cross(new Vector3(0.3, 0.5, 0.8))
    .normalize();
  const other = heading.clone().cross(side);
  const [shares, radii] = [
    [0, 0.55, 0.88, 0.98, 1],
    [0.8, 0.95, 1.1, 0.75, 0],
  ];
  return makeSheet({ name: "strand", finish }, radiusIn > 0.01 ? 6 : 4, shares.length, (u, v) => {
    const ring = Math.round(v * (shares.length - 1));
    const [share, radius] = [shares[ring]!, radiusIn * radii[ring]!];
    return {
      at: from
        .clone()
        .lerp(to, share)
        .addScaledVector(bend, share * share)
        .addScaledVector(side, radius * Math.cos(2 * Math.PI * u))
        .addScaledVector(other, radius * Math.sin(2 * Math.PI * u)),
      coordinates: [u, share, tag],
    };
  });
}

/** Stray fibers, which soften the outline of knit. `root` gives a place on the cloth for two numbers from 0 to 1. */
export function fuzz(
  name: string,
  part: Texel["part"],
  count: number,
  root: (u: number, v: number, liftIn: number) => Vector3,
): Sheet {
  const finish: Finish = (texel) => {
    texel.part = part;
    texel.tone = 1.1;
  };
  const fibers = Array.from({ length: count }, (_, i) => {
    const [u, v, length] = [chance(i, 1), chance(i, 2), 0.035 + 0.05 * chance(i, 3) ** 4];
    const tip = root(u, v, length * 0.35).addScaledVector(anyWay(i, 4), length * 0.6);
    return strand(finish, root(u, v, -0.01), tip, anyWay(i, 7).multiplyScalar(length * 0.6), 0.0013, 0);
  });
  return { name, finish, ...bundle(fibers) };
}

const POM_STRANDS = 4600;

/** A ball of cut yarn ends, which lean together in tufts and droop a little. */
export function pom(center: Vector3, radiusIn: number): Sheet[] {
  const yarn: Finish = (texel) => {
    const { a: around, b: share, c: tag } = texel;
    const ply = noise(around * 7 + share * 9 + tag, share * 5 + tag * 3);
    const down = noise(around * 16 + tag, share * 60);
    texel.part = "trim";
    texel.clothX = tag % 5;
    texel.clothY = tag % 3;
    texel.heightIn = 0.006 * ply + 0.002 * down;
    texel.tone = (0.95 + 0.2 * share) * (1 + 0.1 * ply + 0.14 * down);
  };
  const place = (way: Vector3, reachIn: number): Vector3 =>
    center.clone().add(way.clone().multiply({ x: 1, y: 0.92, z: 1 }).multiplyScalar(reachIn));
  const wayOf = (u: number, v: number): Vector3 =>
    new Vector3().setFromSphericalCoords(1, Math.acos(MathUtils.clamp(2 * v - 1, -1, 1)), 2 * Math.PI * u);
  const strands = Array.from({ length: POM_STRANDS }, (_, i) => {
    const way = wayOf(i * 0.381966, (i + 0.5) / POM_STRANDS).addScaledVector(anyWay(i, 1), 0.035);
    const tuft = (salt: number): number =>
      noise(way.x * 3.4 + way.z * 2 + salt, way.y * 3.4 - way.z * 2 + salt);
    const bend = new Vector3(tuft(10), tuft(30) - 0.7 * hill(way.y, 1.1), tuft(50)).multiplyScalar(0.11);
    const reachIn = radiusIn * (0.95 + 0.05 * tuft(70) + 0.06 * chance(i, 5) ** 2);
    return strand(
      yarn,
      place(way, radiusIn * 0.6),
      place(way, reachIn),
      bend.addScaledVector(anyWay(i, 6), 0.06),
      0.031,
      i % 97,
    );
  });
  const ball = bundle(strands);
  // Light scatters through yarn, so a strand is shaded more as part of the ball than as a rod.
  for (let i = 0; i < ball.normals.length; i += 3) {
    const outward = new Vector3().fromArray(ball.positions, i).sub(center).setLength(1.1);
    outward.add(new Vector3().fromArray(ball.normals, i)).normalize().toArray(ball.normals, i);
  }
  const core = makeSheet({ name: "pom", finish: yarn }, 25, 17, (u, v) => ({
    at: place(wayOf(u, v), radiusIn * 0.78),
    coordinates: [u * 20, 0.1, v * 40],
  }));
  return [
    core,
    { name: "pom", finish: yarn, ...ball },
    fuzz("pom", "trim", 3000, (u, v, liftIn) => place(wayOf(u, v), radiusIn * 0.96 + liftIn * 1.3)),
  ];
}
