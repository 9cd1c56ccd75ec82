export type TextStyle = "title" | "heading" | "label" | "name" | "amount" | "body" | "strong" | "small";
export type Align = "left" | "center" | "right";

/** Wraps to the width it is given, and keeps its line breaks. Titles, headings and labels are set in capitals. */
export interface TextBlock {
  kind: "text";
  text: string;
  style?: TextStyle;
  align?: Align;
}

/** A PNG or JPEG, as large as fits the box with its proportions kept. Blocks with the same `bytes` share one copy. */
export interface ImageBlock {
  kind: "image";
  bytes: Uint8Array;
  widthPt: number;
  heightPt: number;
  align?: Align;
}

/** Paths as SVG data, in points from the top left of the box. */
export interface DrawingBlock {
  kind: "drawing";
  widthPt: number;
  heightPt: number;
  align?: Align;
  /** Fills the box, under the paths. */
  image?: Uint8Array;
  paths: { data: string; fill?: string; stroke?: string; dashed?: boolean }[];
}

/** A string is body text. */
export type Block =
  | string
  | TextBlock
  | ImageBlock
  | DrawingBlock
  | { kind: "space"; heightPt: number }
  | { kind: "rule"; heavy?: boolean }
  /** On a tinted ground, and never split over pages. */
  | { kind: "panel"; blocks: Block[] }
  | { kind: "pageBreak" }
  /** Side by side. `weights` share out the width, equally unless given. */
  | { kind: "columns"; columns: Block[][]; weights?: number[] }
  /** Ruled rows. The titles, if any, repeat on each page that the table runs onto. */
  | {
      kind: "table";
      columns: { title?: string; weight: number; align?: Align }[];
      rows: (Block | Block[])[][];
    };

export const PT_PER_IN = 72;

export const text = (words: string, style: TextStyle = "body", align?: Align): TextBlock => ({
  kind: "text",
  text: words,
  style,
  align,
});

export const space = (heightPt: number): Block => ({ kind: "space", heightPt });

export const TICK_BOX: Block = {
  kind: "drawing",
  widthPt: 11,
  heightPt: 14,
  paths: [{ data: "M0.5 2h10v10h-10z", stroke: "#221d17" }],
};

/** A table of labels and what each stands for. */
export const facts = (rows: [label: string, value: Block | Block[]][]): Block => ({
  kind: "table",
  columns: [{ weight: 1 }, { weight: 3 }],
  rows: rows.map(([label, value]) => [text(label, "label"), value]),
});

/** Every block, those inside columns and tables included. */
export function allBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap((block): Block[] => {
    if (typeof block === "string") return [block];
    if (block.kind === "columns") return allBlocks(block.columns.flat());
    if (block.kind === "panel") return allBlocks(block.blocks);
    if (block.kind !== "table") return [block];
    return [...block.columns.map(({ title }) => title ?? ""), ...allBlocks(block.rows.flat(2))];
  });
}
