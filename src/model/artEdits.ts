import {
  fittedLogo,
  fittedText,
  logoAspect,
  type MeasureText,
  MIN_TEXT_IN,
  roomFor,
  spotForLogo,
  spotForText,
} from "./artFit";
import { clamp } from "./clamp";
import type { Point } from "./fields";
import { inkOf, logoFinish, type LogoTone } from "./finishes";
import { DEFAULT_FONT } from "./fonts";
import {
  LOGO_LAYER_ID,
  type LogoLayer,
  MAX_PATCH_IN,
  MAX_TEXT_LAYERS,
  MAX_TEXT_LENGTH,
  type PatchDesign,
  type TextLayer,
} from "./patch";
import { wrapDegrees } from "./polygon";
import { isSample } from "./sampleWording";

export const MIN_LOGO_SCALE = 0.02;
export const MAX_LOGO_SCALE = 2;

export type LogoFile = Pick<LogoLayer, "fileUri" | "visible">;

export interface LayerMove {
  x?: number;
  y?: number;
  rotation?: number;
  sizeFactor?: number;
}

const shortSideIn = (patch: PatchDesign): number => Math.min(patch.widthIn, patch.heightIn);

const findLayer = (patch: PatchDesign, id: string | null): TextLayer | LogoLayer | null =>
  id === LOGO_LAYER_ID ? patch.logo : (patch.texts.find((text) => text.id === id) ?? null);

/** The lines from the top of the patch down, as they are read. */
export const linesDown = ({ texts }: PatchDesign): TextLayer[] => [...texts].sort((a, b) => a.y - b.y);

export const withText = (patch: PatchDesign, id: string, change: Partial<TextLayer>): PatchDesign => ({
  ...patch,
  texts: patch.texts.map((text) => (text.id === id ? { ...text, ...change } : text)),
});

export const withLogo = (patch: PatchDesign, change: Partial<LogoLayer>): PatchDesign =>
  patch.logo ? { ...patch, logo: { ...patch.logo, ...change } } : patch;

/** Changes a text layer, and sizes it anew if its size still follows its wording. */
export function withFittedText(
  patch: PatchDesign,
  id: string,
  change: Partial<TextLayer>,
  measure: MeasureText,
): PatchDesign {
  const changed = withText(patch, id, change);
  const text = changed.texts.find((layer) => layer.id === id);
  return text ? withText(changed, id, fittedText(text, changed, measure)) : patch;
}

export const withTextsFitted = (patch: PatchDesign, measure: MeasureText): PatchDesign =>
  patch.texts.reduce((fitted, { id }) => withFittedText(fitted, id, {}, measure), patch);

/** One line of at most the spec's length, cut between characters and never inside one. */
export const wordingOf = (typed: string): string =>
  Array.from(typed.normalize("NFC").replace(/\s/g, " ")).slice(0, MAX_TEXT_LENGTH).join("");

/** A size that the user sets is kept from then on. */
export const withTextSize = (patch: PatchDesign, id: string, size: number): PatchDesign =>
  withText(patch, id, { size: clamp(size, MIN_TEXT_IN, MAX_PATCH_IN), fitSize: undefined });

/** A layer's center stays on the patch, so that it can always be found again. */
export function withLayerMoved(patch: PatchDesign, id: string, move: LayerMove): PatchDesign {
  const layer = findLayer(patch, id);
  if (!layer) return patch;
  const { x = layer.x, y = layer.y, rotation = layer.rotation, sizeFactor = 1 } = move;
  const pose = { x: clamp(x, 0, 1), y: clamp(y, 0, 1), rotation: wrapDegrees(rotation) };
  if ("scale" in layer)
    return withLogo(patch, {
      ...pose,
      scale: clamp(layer.scale * sizeFactor, MIN_LOGO_SCALE, MAX_LOGO_SCALE),
    });
  if (sizeFactor === 1) return withText(patch, id, pose);
  const arch = clamp(layer.arch / sizeFactor, -4, 4);
  return withTextSize(withText(patch, id, { ...pose, arch }), id, layer.size * sizeFactor);
}

export function withLayerNudged(patch: PatchDesign, id: string, [byXIn, byYIn]: Point): PatchDesign {
  const layer = findLayer(patch, id);
  if (!layer) return patch;
  // Rounded, so that a nudge there and back ends exactly on the center line.
  const nudged = (from: number, by: number): number => (by === 0 ? from : Number((from + by).toFixed(6)));
  return withLayerMoved(patch, id, {
    x: nudged(layer.x, byXIn / patch.widthIn),
    y: nudged(layer.y, byYIn / patch.heightIn),
  });
}

/** The middles and heights of the rows of a plain stack, as fractions of the patch's height. The logo goes on top. */
function stackRows(patch: PatchDesign): { y: number; height: number }[] {
  const { logo, texts } = patch;
  const weights = [
    ...(logo ? [3.4] : []),
    ...linesDown(patch).map((text) => (text === texts[0] ? 1.25 : 0.85)),
  ];
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const span = logo ? 0.73 : Math.min(0.73, total * 0.25);
  let top = 0.5 - span / 2;
  return weights.map((weight) => {
    const height = (weight / total) * span;
    top += height;
    return { y: top - height / 2, height };
  });
}

/** Whether the art is still as it was put down, so that rearranging it undoes none of the user's work. */
function isStacked(patch: PatchDesign): boolean {
  const rows = stackRows(patch);
  const layers = [...(patch.logo ? [patch.logo] : []), ...linesDown(patch)];
  return (
    patch.texts.every((text) => text.fitSize !== undefined && text.arch === 0) &&
    layers.every(
      ({ x, y, rotation }, row) => x === 0.5 && rotation === 0 && Math.abs(y - rows[row]!.y) < 1e-6,
    )
  );
}

/** Sets the logo and then the lines, in the order that they are read, in one centered column. */
export function stacked(patch: PatchDesign, measure: MeasureText): PatchDesign {
  const rows = stackRows(patch);
  const logoRow = patch.logo ? rows.shift()! : null;
  const order = linesDown(patch);
  const texts = patch.texts.map((text) => {
    const { y, height } = rows[order.indexOf(text)]!;
    const fitSize = Math.max(MIN_TEXT_IN, height * patch.heightIn * 0.72);
    return { ...text, x: 0.5, y, rotation: 0, arch: 0, size: MIN_TEXT_IN, fitSize };
  });
  let next: PatchDesign = { ...patch, texts };
  if (patch.logo && logoRow) {
    const scale = Math.min(
      1,
      (logoRow.height * 0.94 * patch.heightIn * logoAspect(patch.logo)) / patch.widthIn,
    );
    const logo = { ...patch.logo, x: 0.5, y: logoRow.y, rotation: 0, scale };
    next = { ...next, logo: fittedLogo(logo, next, roomFor(LOGO_LAYER_ID, next, measure)) };
  }
  return withTextsFitted(next, measure);
}

export function plainText(patch: PatchDesign, id: string, content: string): TextLayer {
  const size = Math.max(MIN_TEXT_IN, shortSideIn(patch) * 0.15);
  return {
    id,
    content,
    font: patch.texts.at(-1)?.font ?? DEFAULT_FONT,
    color: inkOf(patch),
    size,
    fitSize: size,
    x: 0.5,
    y: 0.5,
    rotation: 0,
    arch: 0,
    letterSpacing: 0.03,
    outline: null,
  };
}

/** Adds text clear of the other art. The art moves up to make room if it is untouched, or if there is no other way. */
export function withNewText(patch: PatchDesign, text: TextLayer, measure: MeasureText): PatchDesign {
  if (patch.texts.length >= MAX_TEXT_LAYERS) return patch;
  const added = { ...patch, texts: [...patch.texts, { ...text, y: 1 }] };
  const spot = spotForText(text, added, measure);
  const roomy = spot !== null && spot.size >= shortSideIn(patch) * 0.05;
  if (isStacked(patch) || !roomy) {
    const stack = stacked(added, measure);
    // The middle of a hollow outline, such as a horseshoe, is off the patch.
    if (!spot || stack.texts.at(-1)!.size > MIN_TEXT_IN) return stack;
  }
  return withText(added, text.id, spot!);
}

/** Makes the logo as large as the outline and the text allow. */
export function withLogoFitted(patch: PatchDesign, measure: MeasureText, rearrange = false): PatchDesign {
  if (!patch.logo) return patch;
  const room = roomFor(LOGO_LAYER_ID, patch, measure);
  const alone = spotForLogo(patch.logo, patch, { ...room, taken: [] });
  const spot = room.taken.length > 0 ? spotForLogo(patch.logo, patch, room) : alone;
  const cramped = !spot || !alone || spot.size < alone.size * (isRinged(patch) ? 0.3 : 0.45);
  if (cramped || (rearrange && room.taken.length > 0)) return stacked(patch, measure);
  return withLogo(patch, { x: spot.x, y: spot.y, scale: spot.size });
}

/** Whether wording runs around both the top and the bottom, tightly enough to frame what is between. */
const isRinged = (patch: PatchDesign): boolean =>
  [1, -1].every((way) => patch.texts.some(({ arch }) => way * arch * shortSideIn(patch) > 1.5));

/** Sample wording gives way to a logo, unless it runs around the edge and leaves the middle free. */
function withRoomForLogo(patch: PatchDesign): PatchDesign {
  const ringed = isRinged(patch);
  return { ...patch, texts: patch.texts.filter((text) => !isSample(text) || (ringed && text.arch !== 0)) };
}

/** Adds a logo, fitted inside the outline by its visible part. One that replaces another takes over its place. */
export function withNewLogo(
  before: PatchDesign,
  { fileUri, visible }: LogoFile,
  tone: LogoTone,
  measure: MeasureText,
): PatchDesign {
  const old = before.logo;
  const patch = old ? before : withRoomForLogo(before);
  const logo = { fileUri, visible, ...logoFinish(before, tone), scale: 1, x: 0.5, y: 0.5, rotation: 0 };
  // Lines that stood among samples are out of place without them, and one across the middle leaves two halves.
  const inTheWay = patch.texts.some(({ x, y, fitSize }) => fitSize && x === 0.5 && Math.abs(y - 0.5) < 0.1);
  const rearrange = !isRinged(patch) && (inTheWay || patch.texts.length < before.texts.length);
  if (!old || patch.texts.length === 0 || isStacked(patch))
    return withLogoFitted({ ...patch, logo }, measure, rearrange || isStacked(patch));
  const scale = Math.min(MAX_LOGO_SCALE, old.scale * Math.sqrt(logoAspect(logo) / logoAspect(old)));
  const placed = { ...logo, x: old.x, y: old.y, rotation: old.rotation, scale };
  return { ...patch, logo: fittedLogo(placed, patch, roomFor(LOGO_LAYER_ID, patch, measure)) };
}

/** Removes a layer. Untouched art closes up the gap. */
export function withoutLayer(patch: PatchDesign, id: string, measure: MeasureText): PatchDesign {
  const next =
    id === LOGO_LAYER_ID
      ? { ...patch, logo: null }
      : { ...patch, texts: patch.texts.filter((text) => text.id !== id) };
  return isStacked(patch) ? stacked(next, measure) : next;
}

/** Removes the sample lines. One line that is left by itself moves to the middle. */
export function withoutSamples(patch: PatchDesign, measure: MeasureText): PatchDesign {
  const texts = patch.texts.filter((text) => !isSample(text));
  const alone = !patch.logo && texts.length === 1 && texts[0]!.fitSize !== undefined;
  return alone ? stacked({ ...patch, texts }, measure) : withTextsFitted({ ...patch, texts }, measure);
}
