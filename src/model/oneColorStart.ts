import type { LogoLayer } from "./patch";
import { brightnessAt, type Pixels } from "./pixels";

const CLEAR = -1;
/** Neighbors are compared this far apart, which steps over an anti-aliased edge. */
const REACH_PX = 2;
/** The logo's outline counts for as much as an inner edge of this contrast. */
const OUTLINE_CONTRAST = 170;
/** Dark ink is the usual reading, so inverting has to keep this much more of the drawing. */
const INVERT_HANDICAP = 1.15;

/** The middle of the widest run of thresholds that score about as well as the best, and that score. */
function bestLevel(scores: number[]): { level: number; score: number } {
  const score = Math.max(...scores);
  let [level, widest, run] = [128, 0, 0];
  scores.forEach((value, index) => {
    run = value >= score * 0.94 ? run + 1 : 0;
    if (run > widest) [widest, level] = [run, index - (run - 1) / 2];
  });
  return { level, score };
}

/**
 * The threshold and invert that keep the most of a logo's drawing in one color. An edge between two colors is kept
 * when the threshold falls between them, and the outline is kept where the color along it takes ink. So a white
 * logo is inverted, a wordmark in two colors keeps both, and a crest keeps its inner detail.
 */
export function oneColorStart({ width, height, data }: Pixels): Pick<LogoLayer, "threshold" | "invert"> {
  const tones = new Int16Array(width * height);
  for (let index = 0; index < tones.length; index++) {
    tones[index] = data[index * 4 + 3]! < 128 ? CLEAR : brightnessAt(data, index * 4);
  }
  const toneAt = (x: number, y: number): number =>
    x < 0 || y < 0 || x >= width || y >= height ? CLEAR : tones[y * width + x]!;

  // Both hold the change in score as the threshold rises past each brightness.
  const inner = new Float64Array(256);
  const outline = new Float64Array(256);
  const compare = (one: number, other: number): void => {
    if (one === other) return;
    const [low, high] = one < other ? [one, other] : [other, one];
    if (low === CLEAR) outline[high]! += OUTLINE_CONTRAST;
    else {
      inner[low]! += high - low;
      inner[high]! -= high - low;
    }
  };
  for (let y = -REACH_PX; y < height; y++) {
    for (let x = -REACH_PX; x < width; x++) {
      const tone = toneAt(x, y);
      compare(tone, toneAt(x + REACH_PX, y));
      compare(tone, toneAt(x, y + REACH_PX));
    }
  }

  const wholeOutline = outline.reduce((sum, value) => sum + value, 0);
  const darkScores: number[] = [];
  const lightScores: number[] = [];
  let [innerKept, outlineBelow] = [0, 0];
  for (let level = 0; level < 256; level++) {
    darkScores.push(innerKept + outlineBelow);
    lightScores.push(innerKept + wholeOutline - outlineBelow - outline[level]!);
    innerKept += inner[level]!;
    outlineBelow += outline[level]!;
  }
  const dark = bestLevel(darkScores);
  const light = bestLevel(lightScores);
  // A logo that is all near white would sit right at the threshold if it were read as dark.
  const invert = light.score > dark.score * (dark.level > 235 ? 0.9 : INVERT_HANDICAP);
  return { threshold: Math.round(((invert ? light : dark).level / 255) * 100) / 100, invert };
}
