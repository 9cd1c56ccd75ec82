import { PageSizes, PDFDocument, PrintScaling } from "@cantoo/pdf-lib";

import { pause } from "@/render/pause";

import { allBlocks, text, type Block } from "./pdfBlocks";
import { embedFonts } from "./pdfFonts";
import { heightOf, layOut, stack, type Materials, type Strip } from "./pdfLayout";

// Load this module with `await import()`. The web build puts what two lazy modules both import in its first download.

const MARGIN_PT = 44;
const FOOTER_BOTTOM_PT = 38;
const ABOVE_FOOTER_PT = 12;

export interface PdfContent {
  /** The name that a viewer shows for the file. */
  title: string;
  /** Printed at the foot of each page, across from its number. */
  footer?: string;
  /** US Letter unless given. */
  paper?: "letter" | "a4";
  /** Asks the viewer to print at 100%. */
  trueSize?: boolean;
  blocks: Block[];
}

function paginate(strips: Strip[], roomPt: number): Strip[][] {
  const pages: Strip[][] = [[]];
  let used = 0;
  strips.forEach((strip, index) => {
    let last = index;
    while (strips[last]?.keepWithNext && last < index + 3) last++;
    const overflows = strip.draw && used + heightOf(strips.slice(index, last + 1)) > roomPt;
    if (used > 0 && (overflows || strip.endsPage)) {
      pages.push(strip.header ? [strip.header] : []);
      used = strip.header?.heightPt ?? 0;
    }
    pages.at(-1)!.push(strip);
    used += strip.heightPt;
  });
  return pages;
}

async function gather(pdf: PDFDocument, blocks: Block[]): Promise<Materials> {
  const images: Materials["images"] = new Map();
  let wording = "";
  for (const block of allBlocks(blocks)) {
    if (typeof block === "string") wording += block;
    else if (block.kind === "text") wording += block.text;
    else {
      const bytes = block.kind === "image" ? block.bytes : block.kind === "drawing" && block.image;
      if (!bytes || images.has(bytes)) continue;
      // pdf-lib reads a JPEG from the start of its buffer, so a view into a larger one is copied out.
      images.set(
        bytes,
        await (bytes[0] === 0xff ? pdf.embedJpg(new Uint8Array(bytes)) : pdf.embedPng(bytes)),
      );
      await pause();
    }
  }
  return { fonts: await embedFonts(pdf, wording), images };
}

/** Flows the blocks down as many pages as they need. A JPEG goes in as it is; a PNG is slow, so keep those small. */
export async function writePdf({
  title,
  footer = "",
  paper,
  trueSize,
  blocks,
}: PdfContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator("Hat Mockup");
  if (trueSize) pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const materials = await gather(pdf, [...blocks, footer]);

  const [widthPt, heightPt] = paper === "a4" ? PageSizes.A4 : PageSizes.Letter;
  const columnPt = widthPt - 2 * MARGIN_PT;
  const foot = (number: string): Strip => {
    const columns = [[text(footer, "small")], [text(number, "small", "right")]];
    return stack(layOut([{ kind: "columns", columns, weights: [6, 1] }], columnPt, materials));
  };
  const footTopPt = FOOTER_BOTTOM_PT + foot("").heightPt;
  const roomPt = heightPt - MARGIN_PT - footTopPt - ABOVE_FOOTER_PT;
  const pages = paginate(layOut(blocks, columnPt, materials), roomPt);
  for (const [index, strips] of pages.entries()) {
    await pause();
    const page = pdf.addPage([widthPt, heightPt]);
    stack(strips).draw?.(page, MARGIN_PT, heightPt - MARGIN_PT);
    foot(`Page ${index + 1} of ${pages.length}`).draw?.(page, MARGIN_PT, footTopPt);
  }
  return pdf.save();
}
