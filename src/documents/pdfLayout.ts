import { rgb, type PDFImage, type PDFPage, type RGB } from "@cantoo/pdf-lib";

import { text, type Align, type Block, type DrawingBlock, type TextBlock, type TextStyle } from "./pdfBlocks";
import type { Face, PdfFonts } from "./pdfFonts";

/** A band of the page that is never split. `top` is in PDF points, which count up from the bottom. */
export interface Strip {
  heightPt: number;
  draw?(page: PDFPage, left: number, top: number): void;
  /** Drawn first when this strip opens a page. */
  header?: Strip;
  keepWithNext?: boolean;
  endsPage?: boolean;
}

export interface Materials {
  fonts: PdfFonts;
  images: Map<Uint8Array, PDFImage>;
}

function color(hex: string): RGB {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

const INK = color("#221d17");
const MUTED = color("#625949");
const HAIRLINE = color("#cfc7b8");
const TINT = color("#f3efe6");
const PANEL_PADDING_PT = 10;
const GUTTER_PT = 12;
const CELL_PADDING_PT = 4;
/** A row taller than this may run over a page's end. */
const TALLEST_WHOLE_ROW_PT = 480;

const STYLES: Record<TextStyle, { face: Face; sizePt: number; linePt: number; ink: RGB }> = {
  title: { face: "condensed", sizePt: 26, linePt: 31, ink: INK },
  heading: { face: "condensed", sizePt: 14, linePt: 20, ink: INK },
  label: { face: "condensed", sizePt: 10, linePt: 14, ink: MUTED },
  name: { face: "bold", sizePt: 14, linePt: 18, ink: INK },
  amount: { face: "bold", sizePt: 20, linePt: 25, ink: INK },
  body: { face: "regular", sizePt: 10.5, linePt: 14, ink: INK },
  strong: { face: "bold", sizePt: 10.5, linePt: 14, ink: INK },
  small: { face: "regular", sizePt: 8.5, linePt: 12, ink: MUTED },
};

export const heightOf = (strips: Strip[]): number => strips.reduce((sum, strip) => sum + strip.heightPt, 0);

const indent = (align: Align | undefined, spare: number): number =>
  align === "right" ? spare : align === "center" ? spare / 2 : 0;

/** Breaks at spaces. A word that alone is too wide breaks after its punctuation, and failing that anywhere. */
function wrap(paragraph: string, widthPt: number, measure: (words: string) => number): string[] {
  const lines = [""];
  let used = 0;
  const split = (word: string, into: RegExp): string[] =>
    (measure(word) > widthPt && word.match(into)) || [word];
  for (const word of paragraph.split(/([ \t]+)/)) {
    for (const piece of split(word, /.+?(?:[-./@]|$)/gsu).flatMap((part) => split(part, /./gsu))) {
      const width = measure(piece);
      if (used > 0 && used + width > widthPt && piece.trim() !== "") {
        lines.push("");
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += width;
    }
  }
  return lines.map((line) => line.trimEnd());
}

function textStrips(block: TextBlock, widthPt: number, { fonts }: Materials): Strip[] {
  const { face, sizePt, linePt, ink } = STYLES[block.style ?? "body"];
  const measure = (words: string): number => fonts.widthPt(words, face, sizePt);
  const wording = face === "condensed" ? block.text.toUpperCase() : block.text;
  const lines = wording.split(/\r\n?|\n/).flatMap((paragraph) => wrap(paragraph, widthPt, measure));
  return lines.map((line) => ({
    heightPt: linePt,
    keepWithNext: face === "condensed",
    draw(page, left, top) {
      let x = left + indent(block.align, widthPt - measure(line));
      const y = top - linePt / 2 - sizePt * 0.35;
      for (const run of fonts.runs(line, face)) {
        page.drawText(run.text, { x, y, size: sizePt, font: run.font, color: ink });
        x += measure(run.text);
      }
    },
  }));
}

function drawingStrip(block: DrawingBlock, widthPt: number, { images }: Materials): Strip {
  return {
    heightPt: block.heightPt,
    draw(page, left, top) {
      const x = left + indent(block.align, widthPt - block.widthPt);
      const box = { x, y: top - block.heightPt, width: block.widthPt, height: block.heightPt };
      if (block.image) page.drawImage(images.get(block.image)!, box);
      for (const { data, fill, stroke, dashed } of block.paths) {
        page.drawSvgPath(data, {
          x,
          y: top,
          ...(fill && { color: color(fill) }),
          ...(stroke && { borderColor: color(stroke), borderWidth: 0.5 }),
          ...(dashed && { borderDashArray: [3, 2] }),
        });
      }
    },
  };
}

const ruleStrip = (widthPt: number, heightPt: number, ink = HAIRLINE, thickness = 0.6): Strip => ({
  heightPt,
  draw(page, left, top) {
    const y = top - heightPt / 2;
    page.drawLine({ start: { x: left, y }, end: { x: left + widthPt, y }, thickness, color: ink });
  },
});

/** Several strips, one under the other, as one. */
export const stack = (strips: Strip[]): Strip => ({
  heightPt: heightOf(strips),
  draw(page, left, top) {
    for (const strip of strips) {
      strip.draw?.(page, left, top);
      top -= strip.heightPt;
    }
  },
});

function panelStrip(blocks: Block[], widthPt: number, materials: Materials): Strip {
  const inside = stack(layOut(blocks, widthPt - 2 * PANEL_PADDING_PT, materials));
  const heightPt = inside.heightPt + 2 * PANEL_PADDING_PT;
  return {
    heightPt,
    draw(page, left, top) {
      page.drawRectangle({ x: left, y: top - heightPt, width: widthPt, height: heightPt, color: TINT });
      inside.draw?.(page, left + PANEL_PADDING_PT, top - PANEL_PADDING_PT);
    },
  };
}

interface Placed {
  strip: Strip;
  leftPt: number;
  downPt: number;
}

const endOf = (placed: Placed[]): number =>
  placed.reduce((end, { strip, downPt }) => Math.max(end, downPt + strip.heightPt), 0);

/** Strips that keep their places, as one. They come from the top down. */
function band(placed: Placed[]): Strip {
  const startPt = placed[0]?.downPt ?? 0;
  return {
    heightPt: endOf(placed) - startPt,
    draw(page, left, top) {
      for (const { strip, leftPt, downPt } of [...placed].sort((a, b) => a.leftPt - b.leftPt))
        strip.draw?.(page, left + leftPt, top + startPt - downPt);
    },
  };
}

/** One strip, or for tall columns one for each place where a page could end without cutting through anything. */
function sideBySide(cells: Block[][], weights: number[], widthPt: number, materials: Materials): Strip[] {
  const unit =
    (widthPt - GUTTER_PT * (weights.length - 1)) / weights.reduce((sum, weight) => sum + weight, 0);
  const placed: Placed[] = [];
  let leftPt = 0;
  weights.forEach((weight, index) => {
    let downPt = 0;
    for (const strip of layOut(cells[index] ?? [], weight * unit, materials)) {
      placed.push({ strip, leftPt, downPt });
      downPt += strip.heightPt;
    }
    leftPt += weight * unit + GUTTER_PT;
  });
  placed.sort((a, b) => a.downPt - b.downPt);
  if (endOf(placed) <= TALLEST_WHOLE_ROW_PT) return [band(placed)];
  const bands: Placed[][] = [];
  for (const next of placed) {
    const open = bands.at(-1);
    if (open && next.downPt < endOf(open)) open.push(next);
    else bands.push([next]);
  }
  return bands.map(band);
}

function tableStrips(
  table: Extract<Block, { kind: "table" }>,
  widthPt: number,
  materials: Materials,
): Strip[] {
  const weights = table.columns.map(({ weight }) => weight);
  const row = (cells: (Block | Block[])[], ink?: RGB): Strip[] => {
    const aligned = table.columns.map(({ align }, index) =>
      [cells[index] ?? []].flat().map((block): Block => {
        if (typeof block === "string") return text(block, "body", align);
        return block.kind === "text" ? { ...block, align: block.align ?? align } : block;
      }),
    );
    const padding = { heightPt: CELL_PADDING_PT };
    const lines = sideBySide(aligned, weights, widthPt, materials);
    const strips = [padding, ...lines, padding, ruleStrip(widthPt, 0, ink)];
    return lines.length === 1 ? [stack(strips)] : strips;
  };
  const body = table.rows.flatMap((cells) => row(cells));
  if (!table.columns.some(({ title }) => title)) return body;
  const titles = table.columns.map(({ title }) => text(title ?? "", "label"));
  const header = { ...stack(row(titles, INK)), keepWithNext: true };
  return [header, ...body.map((strip) => ({ ...strip, header }))];
}

export function layOut(blocks: Block[], widthPt: number, materials: Materials): Strip[] {
  return blocks.flatMap((given): Strip[] => {
    const block = typeof given === "string" ? text(given) : given;
    switch (block.kind) {
      case "text":
        return textStrips(block, widthPt, materials);
      case "image": {
        const box = [Math.min(block.widthPt, widthPt), block.heightPt] as const;
        const { width, height } = materials.images.get(block.bytes)!.scaleToFit(...box);
        const size = { widthPt: width, heightPt: height, align: block.align };
        return [
          drawingStrip({ kind: "drawing", ...size, image: block.bytes, paths: [] }, widthPt, materials),
        ];
      }
      case "drawing":
        return [drawingStrip(block, widthPt, materials)];
      case "space":
        return [{ heightPt: block.heightPt }];
      case "rule":
        return [block.heavy ? ruleStrip(widthPt, 12, INK, 2) : ruleStrip(widthPt, 12)];
      case "panel":
        return [panelStrip(block.blocks, widthPt, materials)];
      case "pageBreak":
        return [{ heightPt: 0, endsPage: true }];
      case "columns":
        return sideBySide(block.columns, block.weights ?? block.columns.map(() => 1), widthPt, materials);
      case "table":
        return tableStrips(block, widthPt, materials);
    }
  });
}
