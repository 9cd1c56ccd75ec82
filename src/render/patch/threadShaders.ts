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
  float detail = smoothstep(0.45, 1.6, radius / pixel);
  float fine = smoothstep(1.2, 3.2, radius / pixel);
  // A short stitch has no room to arch.
  float span = smoothstep(0.0, 0.05, reach);
  float t = clamp(at.x / reach, -1.0, 1.0);
  float dip = 1.0 - smoothstep(0.0, 0.004 + (0.008 + 0.03 * rise) * span, reach - abs(at.x));
  at.y += (chance - 0.5) * radius * 0.5 * (1.0 - t * t) * fine;
  float ply = at.x / radius * 1.1 + at.y / radius * 2.3 + chance * 40.0;
  float plies = sin(ply) * twist * fine;
  float width = radius * (1.0 - 0.25 * dip * dip + 0.06 * plies);
  float beyond = length(float2(max(abs(at.x) - reach + width, 0.0), at.y)) - width;
  float cover = saturate(0.5 - beyond / pixel);
  float side = clamp(at.y / width, -1.0, 1.0) * detail;

  float slope = (rise * t * (0.5 + 0.7 * t * t) + sign(t) * dip * dip * 0.45) * (0.4 + 0.6 * span) + (chance - 0.5) * 0.2;
  float3 normal = normalize(float3(slope, side * 0.6, 1.0));
  float diffuse = 0.5 + 0.72 * max(dot(normal, float3(light * 0.62, 0.78)), 0.0);
  float hollow = (1.0 - 0.3 * side * side * side * side - 0.05 * (1.0 - detail)) * (1.0 - 0.28 * dip * dip * span);
  float tilt = (light.x * 0.3 - slope * 0.9) * inversesqrt(1.0 + slope * slope) + 0.13 * plies;
  float glint = sheen * exp(-tilt * tilt * 16.0) * (1.0 - 0.75 * side * side) * (0.75 + 0.5 * chance);
  float tone = diffuse * hollow * (0.9 + 0.1 * fract(chance * 6.3) + 0.11 * plies - 0.08 * sheen);
  float3 lit = color * (tone + 0.16 * glint) + glint * (0.05 + 0.13 * (1.0 - color.g) * (1.0 - color.r));

  float2 fallen = at + light * padding * 0.3;
  float gap = length(float2(max(abs(fallen.x) - reach + radius, 0.0), fallen.y)) - radius;
  float shade = shadow * (1.0 - smoothstep(-padding * 0.6, padding * 0.7, gap));
  return half4(saturate(lit) * cover, cover + (1.0 - cover) * shade);
}`;

/** A loop of soft yarn standing in the pile. From above it is a bent, fuzzy cord whose ends sink into shade. */
export const LOOP_SHADER = `${READ_THREAD}
  float fine = smoothstep(2.5, 9.0, radius / pixel);
  float thickness = radius * 0.5;
  float bend = radius * (0.5 + 0.55 * chance * chance);
  // The nearest point of an arc about a hub, which opens the wider the tighter it bends.
  float2 fromHub = at + float2(0.0, bend * 0.55);
  float sweep = (reach - thickness * 0.6) / bend * 1.5;
  float arc = clamp(atan(fromHub.x, fromHub.y), -sweep, sweep);
  float2 off = (fromHub - bend * float2(sin(arc), cos(arc))) / thickness;
  float t = arc / sweep;
  float2 fiber = floor(float2(at.x * 330.0 + at.y * 240.0, at.y * 110.0) + chance * 90.0);
  float fuzz = (fract(sin(dot(fiber, float2(1.29, 7.82))) * 437.5) - 0.5) * fine;
  float spread = length(off);
  float softness = 0.34 + 0.5 * pixel / thickness;
  float cover = (1.0 - smoothstep(1.0 - softness, 1.0 + softness, spread + 0.6 * fuzz)) * (1.0 - 0.25 * t * t);
  float tone = (1.06 - 0.1 * min(spread * spread, 1.5) - 0.1 * t * t + 0.08 * dot(off, light) + 0.12 * twist * fuzz) * (0.68 + 0.42 * rise);
  float3 lit = color * tone + sheen * max(tone - 0.72, 0.0);
  float shade = shadow * (1.0 - smoothstep(radius * 0.3, radius + padding * 0.6, length(at + light * padding * 0.5)));
  return half4(saturate(lit) * cover, cover + (1.0 - cover) * shade);
}`;
