/**
 * Every sheet is lit from three maps, read in inches from the patch's center. `albedo` is its flat color. `fine`
 * and `soft` are the relief, sharp and blurred: red is height (0.5 at the face), green marks what is burnt in or
 * sewn over, and blue is 1 inside the edge. `tile` is the material's grain, already lit, about mid-gray.
 */
const READ_SHEET = `
uniform float pxPerIn, grainGain, shadowIn, scorch, alone;
uniform shader albedo, fine, soft, tile;
const float2 LIGHT = float2(-0.55, -0.83);

half4 main(float2 p) {
  float grain = (tile.eval(p).r - 0.5) * grainGain;
  float3 here = fine.eval(p).rgb;
  float3 around = soft.eval(p).rgb;
  float stride = max(0.6 / pxPerIn, 0.004);
  float toward = soft.eval(p + LIGHT * 0.8 * shadowIn).r;
  float swell = around.r - toward;
  float shadow = max(toward - here.r, 0.0);
  float hollow = max(around.r - here.r, 0.0);
`;

const FACING = `float facing = fine.eval(p - LIGHT * stride).r - fine.eval(p + LIGHT * stride).r;`;

/** A layer drawn alone brings its shadow with it. */
const FINISH = `
  return half4(saturate(lit) * ink.a, mix(alone * (shadow + hollow) * 1.3, 1.0, ink.a));
}`;

const READ_COLOR = (at: string): string => `
  half4 ink = albedo.eval(${at});
  float3 color = ink.rgb / max(ink.a, 0.004);
`;

export const LEATHER_SHADER = `${READ_SHEET} ${FACING} ${READ_COLOR("p")}
  float burnt = here.g;
  float cloud = tile.eval(p.yx * 0.05 + 0.3).r - 0.5;
  float passes = sin(p.y * 620.0) * smoothstep(220.0, 420.0, pxPerIn);
  float soot = (tile.eval(p.yx * 2.7).r - 0.5) * 0.7 + passes * 0.05 + grain * 0.45;
  float rough = mix(grain * 0.62, soot, burnt);
  float aged = (1.0 - around.b) * 0.5 + scorch * around.g * (1.0 - burnt) * 0.3 + cloud * 0.08;
  float3 tanned = color * (1.0 - aged * float3(0.8, 1.0, 1.15));
  float light = facing * 1.5 + swell * 1.0;
  float tone = 1.0 + rough * 0.62 + light - shadow * 1.5 - hollow * 1.2;
  float gloss = (0.75 + dot(p, LIGHT) * 0.3) * mix(1.0, 0.55, burnt);
  float3 lit = tanned * tone + max(rough + 0.1, 0.0) * 0.19 * gloss + max(light, 0.0) * 0.2;
${FINISH}`;

export const CLOTH_SHADER = `${READ_SHEET} ${FACING} ${READ_COLOR("p")}
  float light = facing * 0.6 + swell * 0.9;
  float tone = 0.985 - 0.24 * here.g + grain * 0.8 + light - shadow * 1.3 - hollow * 1.3;
  float3 lit = color * tone + max(grain + 0.04, 0.0) * 0.2 * (1.0 - 3.0 * shadow) + max(light, 0.0) * 0.1;
${FINISH}`;

/** Color changes only from one crossing of threads to the next, and the ground peeps through at each tie. */
export const WOVEN_SHADER = `${READ_SHEET} ${FACING}
  float crisp = smoothstep(130.0, 260.0, pxPerIn);
  float2 crossing = floor(p * 100.0);
  float2 threaded = mix(p, (crossing + 0.5) * 0.01, crisp);
  ${READ_COLOR("threaded")}
  ink.a = albedo.eval(p).a;
  float tie = mix(0.25, step(mod(crossing.x + 2.0 * crossing.y, 4.0), 0.5), crisp);
  color = mix(color, color * 0.62 + 0.07, tie * 0.5);
  float light = facing * 0.9 + swell * 0.6;
  float tone = 1.03 + grain * 0.8 + light - shadow * 1.3 - hollow * 1.1;
  float3 lit = color * tone + max(grain + 0.04, 0.0) * 0.17 + max(light, 0.0) * 0.1;
${FINISH}`;

export const PVC_SHADER = `${READ_SHEET} ${READ_COLOR("p")}
  float2 fall = float2(
    fine.eval(p - float2(stride, 0.0)).r - fine.eval(p + float2(stride, 0.0)).r,
    fine.eval(p - float2(0.0, stride)).r - fine.eval(p + float2(0.0, stride)).r);
  // A level's walls are upright, so only its own rim is rounded and not the floor beside it.
  fall *= 0.12 + 0.88 * smoothstep(-0.04, 0.03, here.r - around.r);
  float3 normal = normalize(float3(fall * 0.03 / stride + p * 0.07 + LIGHT * swell * 0.5 + grain, 1.0));
  float diffuse = 0.4 + 0.77 * max(dot(normal, float3(LIGHT * 0.62, 0.78)), 0.0);
  float mirror = max(dot(normal, float3(LIGHT * 0.45, 0.893)), 0.0);
  float shade = 1.0 - min(shadow * 1.5 + hollow * 1.1, 0.6);
  float3 lit = (color * diffuse + pow(mirror, 9.0) * 0.09 + pow(mirror, 44.0) * 0.24 - 0.015) * shade;
${FINISH}`;
