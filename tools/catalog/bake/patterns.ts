import { noise } from "./noise";

/** A generic woodland print of four inks, from 0 for the darkest to 255 for the lightest. 170 is the ground. */
export function camoTone(xIn: number, yIn: number): number {
  const x = xIn * 0.8 + yIn * 0.3 + 0.2 * noise(xIn * 2.6, yIn * 2.6) + 0.05 * noise(xIn * 7, yIn * 7);
  const y =
    yIn * 1.35 - xIn * 0.35 + 0.3 * noise(xIn * 2.4 + 40, yIn * 2.4) + 0.07 * noise(xIn * 7 + 9, yIn * 7);
  if (Math.abs(noise(x * 1.1 + 90, y * 1.1)) < 0.16 && noise(x * 1.2, y * 1.2 + 70) > 0.05) return 0;
  if (noise(x + 20, y + 30) > 0.17) return 85;
  return noise(x * 1.1 + 150, y * 1.1 + 11) > 0.2 ? 255 : 170;
}
