import { plainText, stacked, withNewText, withTextsFitted } from "./artEdits";
import { fittedLogo, logoAspect, type MeasureText, MIN_TEXT_IN, roomFor } from "./artFit";
import { invertsFor, logoFinish, type LogoTone } from "./finishes";
import type { Layout, Line } from "./layouts";
import { LOGO_LAYER_ID, type PatchDesign, type TextLayer } from "./patch";
import { ownWording, sampleId } from "./sampleWording";
import { findShape, presetOutline } from "./shapes";

type Filled = Line & Pick<TextLayer, "id" | "content">;

export const fontsOf = ({ lines, ownLines = [], logo }: Layout): string[] =>
  [...lines, ...ownLines, ...logo.lines].map((line) => line.font);

export const isInLayout = (patch: PatchDesign, { shapeId, finish }: Layout): boolean =>
  patch.presetId === shapeId && patch.material === finish.material && patch.fillColor === finish.fillColor;

const placeIn = ({ size }: Layout, { x = 0, y = 0 }: Pick<Line, "x" | "y">): { x: number; y: number } => ({
  x: 0.5 + x / size[0],
  y: 0.5 + y / size[1],
});

/** Puts the wording in the lines, or their samples when there is none. */
function filled(lines: Line[], wording: string[]): Filled[] {
  return lines.flatMap((line, index) => {
    const own = wording[index];
    const content = own ?? (wording[0] === undefined ? line.sample : line.spare?.(wording[0]));
    return content ? { ...line, content, id: own ? `line-${index + 1}` : sampleId(index, content) } : [];
  });
}

/** Moves fewer lines than the layout has up or down together, so that they still sit in the middle. */
function centered(lines: Filled[]): Filled[] {
  if (lines.length === 1) return [{ ...lines[0]!, y: 0, arch: 0 }];
  if (lines.some((line) => line.arch || line.spare)) return lines;
  const middle = lines.reduce((sum, { y = 0 }) => sum + y, 0) / lines.length;
  return lines.map((line) => ({ ...line, y: (line.y ?? 0) - middle * 0.7 }));
}

function laidOut(patch: PatchDesign, layout: Layout, lines: Filled[]): PatchDesign {
  const bare: PatchDesign = {
    ...patch,
    ...layout.finish,
    shapeType: "preset",
    presetId: layout.shapeId,
    outline: presetOutline(findShape(layout.shapeId)!, layout.size),
    cornerRadiusIn: 0,
    widthIn: layout.size[0],
    heightIn: layout.size[1],
    texts: [],
  };
  const texts = lines.map(({ sample: _sample, spare: _spare, ...line }) => ({
    ...plainText(bare, line.id, line.content),
    color: layout.ink,
    ...line,
    ...placeIn(layout, line),
    fitSize: line.size,
  }));
  return { ...bare, texts };
}

/** The layout just as it is drawn up. Nothing is measured, so no font has to be loaded first. */
export const withSampleOf = (patch: PatchDesign, layout: Layout): PatchDesign =>
  laidOut(patch, layout, filled(layout.lines, []));

/** Sets the user's logo and wording in a layout. Sample wording appears only when they have none. */
export function withLayout(
  patch: PatchDesign,
  layout: Layout,
  tone: LogoTone | null,
  measure: MeasureText,
): PatchDesign {
  const wording = ownWording(patch);
  const room = patch.logo ? layout.logo.lines : (wording.length > 0 && layout.ownLines) || layout.lines;
  const lines = filled(room, wording);
  const bare = laidOut(
    { ...patch, logo: null },
    layout,
    lines.length < room.length ? centered(lines) : lines,
  );
  // Each line grows from nothing in turn, so that the first has first call on the room.
  const texts = bare.texts.map((text) => ({ ...text, size: MIN_TEXT_IN }));
  let next = withTextsFitted({ ...bare, texts }, measure);

  if (patch.logo) {
    const [boxWidth, boxHeight] = layout.logo.box;
    const logo = {
      ...patch.logo,
      ...(tone && { ...logoFinish(next, tone), invert: invertsFor(tone, layout.ink, next.fillColor) }),
      tint: layout.ink,
      ...placeIn(layout, layout.logo),
      rotation: 0,
      scale: Math.min(boxWidth, boxHeight * logoAspect(patch.logo)) / next.widthIn,
    };
    next = { ...next, logo: fittedLogo(logo, next, roomFor(LOGO_LAYER_ID, next, measure)) };
  }
  const extras = wording.slice(room.length);
  for (const content of extras) {
    const extra = { ...plainText(next, `line-${next.texts.length + 1}`, content), color: layout.ink };
    next = withNewText(next, extra, measure);
  }
  if (extras.length === 0 || next.texts.some(({ arch }) => arch !== 0)) return next;
  // A line that took whatever gap there was may be out of order, which a plain stack puts right.
  return stacked({ ...next, texts: next.texts.map((text, row) => ({ ...text, y: row })) }, measure);
}
