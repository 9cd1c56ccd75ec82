/** The longest stitch that a quad's code can describe. */
export const MAX_THREAD_IN = 0.8;
/** Each texture coordinate holds one value in fine steps and one in coarse steps. */
export const FINE_STEPS = 128;
export const COARSE_STEPS = 16;

/** Decodes a thread, and finds the point's place on it in inches: x along and y across. */
const READ_THREAD = `
uniform float3 color;
uniform float radius, padding, pixel, turn, sheen, twist, shadow;

half4 main(float2 p) {
  float2 code = floor(p);
  float2 steps = floor((code + 0.5) / ${COARSE_STEPS}.0);
  float2 coarse = (code - steps * ${COARSE_STEPS}.0) / ${COARSE_STEPS - 1}.0;
  steps /= ${FINE_STEPS - 1}.0;
  float chance = coarse.x;
  float rise = coarse.y;
  float angle = (steps.x - 0.5) * 6.2832 + turn;
  float reach = steps.y * steps.y * ${MAX_THREAD_IN / 2};
  float2 at = (p - code - 0.5) * 2.5 * (float2(reach, radius) + padding);
  float2 along = float2(cos(angle), sin(angle));
  // Toward the light, in the thread's own axes.
  float2 light = float2(dot(along, float2(-0.55, -0.83)), dot(along, float2(-0.83, 0.55)));
`;

/**
 * A glossy cylinder that arches between its holes. It glints where it lies square to the light, which is what
 * makes a band of shine run along a satin column. Detail finer than a pixel fades to its average.
 */
export const THREAD_SHADER = `${READ_THREAD}
  float detail = smoothstep(0.55, 1.6, radius / pixel);
  float fine = smoothstep(1.3, 3.5, radius / pixel);
  float t = clamp(at.x / reach, -1.0, 1.0);
  float dip = 1.0 - smoothstep(0.0, 0.012 + 0.03 * rise, reach - abs(at.x));
  at.y += (chance - 0.5) * radius * 0.5 * (1.0 - t * t) * fine;
  float ply = at.x / radius * 1.25 + at.y / radius * 2.3 + chance * 40.0;
  float plies = sin(ply) * twist * fine;
  float width = radius * (1.0 - 0.3 * dip * dip + 0.06 * plies);
  float beyond = length(float2(max(abs(at.x) - reach + width, 0.0), at.y)) - width;
  float cover = saturate(0.5 - beyond / pixel);
  float side = clamp(at.y / width, -1.0, 1.0) * detail;

  float slope = rise * t * (0.5 + 0.7 * t * t) + sign(t) * dip * dip * 0.45 + (chance - 0.5) * 0.2;
  float3 normal = normalize(float3(slope, side * 0.8, 1.0));
  float diffuse = 0.42 + 0.8 * max(dot(normal, float3(light * 0.62, 0.78)), 0.0);
  float hollow = (1.0 - 0.42 * side * side * side * side - 0.1 * (1.0 - detail)) * (1.0 - 0.3 * dip * dip);
  float filaments = sin(ply * 3.0 + side * 5.0) * fine;
  float tilt = (light.x * 0.3 - slope * 0.9) * inversesqrt(1.0 + slope * slope) + 0.13 * plies;
  float glint = sheen * exp(-tilt * tilt * 16.0) * (1.0 - 0.75 * side * side) * (0.75 + 0.5 * chance + 0.25 * filaments);
  float tone = diffuse * hollow * (0.9 + 0.12 * fract(chance * 7.0) + 0.11 * plies + 0.035 * filaments - 0.08 * sheen);
  float3 lit = color * (tone + 0.26 * glint) + glint * (0.1 + 0.1 * (1.0 - color.g) * (1.0 - color.r));

  float2 fallen = at + light * padding * 0.3;
  float gap = length(float2(max(abs(fallen.x) - reach + radius, 0.0), fallen.y)) - radius;
  float shade = shadow * (1.0 - smoothstep(-padding * 0.6, padding * 0.7, gap));
  return half4(saturate(lit) * cover, cover + (1.0 - cover) * shade);
}`;

/** A loop of soft yarn that leans out of the pile: a ring, bright at its crown and lost in shade at its root. */
export const LOOP_SHADER = `${READ_THREAD}
  float fine = smoothstep(4.0, 11.0, radius / pixel);
  float2 ring = at / float2(reach, radius * (0.72 + 0.28 * chance));
  float spread = length(ring);
  float2 outward = ring / max(spread, 0.001);
  float turn = atan(ring.y, ring.x) + chance * 20.0;
  float fibers = (sin(turn * 9.0 + spread * 21.0) * 0.5 + sin(turn * 23.0 - spread * 9.0) * sin(turn * 7.0 + spread * 43.0)) * fine;
  float tube = (spread - 0.54) / 0.46;
  float softness = 0.22 + pixel / radius;
  float cover = (1.0 - smoothstep(1.0 - softness, 1.0 + softness, abs(tube) + 0.17 * fibers)) * smoothstep(-1.15, -0.35, ring.x);
  float crown = smoothstep(-0.9, 0.5, ring.x);
  float tone = (1.04 - 0.2 * tube * tube + 0.2 * dot(outward, light) * clamp(tube, -1.0, 1.0) + 0.06 * twist * fibers) * (0.76 + 0.27 * crown) * (0.7 + 0.38 * rise);
  float3 lit = color * tone + sheen * crown * max(tone - 0.75, 0.0);
  float shade = shadow * crown * (1.0 - smoothstep(radius * 0.4, radius + padding * 0.6, length(at + light * padding * 0.4)));
  return half4(saturate(lit) * cover, cover + (1.0 - cover) * shade);
}`;
