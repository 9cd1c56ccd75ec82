import { Skia } from "@shopify/react-native-skia";

import { artColors } from "@/model/checks";
import { findFont } from "@/model/fonts";
import type { Angle } from "@/model/hat";
import type { Mockup, Placement } from "@/model/mockup";
import { edgeIn } from "@/model/outline";
import { sameColor, SHEETS, THREADS } from "@/model/palettes";
import {
  BORDER_LABELS,
  MATERIAL_LABELS,
  STITCH_LABELS,
  usesBorderColor,
  type PatchDesign,
} from "@/model/patch";
import { placementText } from "@/model/patchWords";
import type { Units } from "@/model/settings";
import { formatLength, formatSize } from "@/model/units";
import { encodeImage } from "@/platform/encode";
import { measureArt } from "@/render/logo/measureArt";
import { drawArtInPatch } from "@/render/logo/oneColorArt";
import { loadArt } from "@/render/patch/art";
import { bakePatch } from "@/render/patch/bakePatch";
import { ringsPath } from "@/render/patch/edges";
import { fillPaint, rgbOf } from "@/render/patch/paints";
import { ringCommands } from "@/render/pathCommands";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { pathData } from "./pathData";
import { facts, PT_PER_IN, space, text, TICK_BOX, type Block } from "./pdfBlocks";

const PX_PER_IN = 300;
const MAX_PICTURE_PX = 1500;
/** The most that the narrower of Letter and A4, and the shorter, can show at 1:1. */
const PAGE_ROOM_IN = { width: 7, height: 8.6 };
const HALF_PAGE_IN = 3.5;

const BACKINGS: Block = {
  kind: "columns",
  weights: [1, 10, 1, 12, 1, 12, 1, 18],
  columns: ["Sew-on", "Heat seal", "Adhesive", "Hook and loop"].flatMap((backing) => [[TICK_BOX], [backing]]),
};

export interface VendorOrder extends Pick<Mockup, "patch" | "baseType"> {
  /** One page for each patch that gets made. */
  made: { angle: Angle; placement: Placement }[];
  title: string;
  hat: string;
  quantity: number | null;
  shop: string;
  units: Units;
}

function swatch(
  hex: string,
  use: string,
  palette: readonly { name: string; hex: string }[] = THREADS,
): Block {
  const name = palette.find((color) => sameColor(color.hex, hex))?.name;
  const chip: Block = {
    kind: "drawing",
    widthPt: 14,
    heightPt: 14,
    paths: [{ data: "M0 2h14v10H0z", fill: hex, stroke: "#8b8170" }],
  };
  return {
    kind: "columns",
    weights: [1, 24],
    columns: [[chip], [`${use}: ${name ? `${name}, ` : ""}${hex.toUpperCase()}`]],
  };
}

/** The finished patch and its flat art, each inside its outline, at `shown` times their real size. */
async function pictures(patch: PatchDesign, scale: number, shown: number): Promise<Block[]> {
  const [widthIn, heightIn] = [patch.widthIn * scale, patch.heightIn * scale];
  const pxPerIn = Math.min(PX_PER_IN, MAX_PICTURE_PX / Math.max(widthIn, heightIn));
  const [width, height] = [Math.round(widthIn * pxPerIn), Math.round(heightIn * pxPerIn)];
  const onPaper = (draw: Parameters<typeof paintImageOnCpu>[2]): Promise<Uint8Array> =>
    scoped((keep) => {
      const image = paintImageOnCpu(width, height, (canvas) => {
        canvas.drawColor(Skia.Color("white"));
        draw(canvas);
      });
      return encodeImage(keep(image), "jpg");
    });

  const baked = (await bakePatch(patch, { scale, pxPerIn })).image;
  const finished = await onPaper((canvas) =>
    canvas.drawImage(baked, (width - baked.width()) / 2, (height - baked.height()) / 2),
  ).finally(() => baked.dispose());
  const art = await loadArt(patch);
  const flat = await onPaper((canvas) => {
    const edge = edgeIn(patch, scale * pxPerIn).map(([x, y]): [number, number] => [
      x + width / 2,
      y + height / 2,
    ]);
    scoped((keep) => canvas.drawPath(keep(ringsPath([edge])), fillPaint(keep, rgbOf(patch.fillColor))));
    drawArtInPatch(canvas, patch, art, width, height);
  });

  const ptPerIn = PT_PER_IN * shown;
  const data = pathData(ringCommands([edgeIn(patch, scale)]), (x, y) => [
    (x + widthIn / 2) * ptPerIn,
    (y + heightIn / 2) * ptPerIn,
  ]);
  const size = shown === 1 ? "actual size" : `${Math.round(shown * 100)}% of actual size`;
  const figure = (caption: string, image: Uint8Array): Block[] => [
    text(`${caption}, ${size}`, "label"),
    space(4),
    {
      kind: "drawing",
      widthPt: widthIn * ptPerIn,
      heightPt: heightIn * ptPerIn,
      image,
      paths: [{ data, stroke: "#221d17" }],
    },
    space(10),
  ];
  const columns = [figure("Finished patch", finished), figure("Flat art", flat)];
  return widthIn * shown <= HALF_PAGE_IN ? [{ kind: "columns", columns }] : columns.flat();
}

async function page(order: VendorOrder, { angle, placement }: VendorOrder["made"][number]): Promise<Block[]> {
  const { patch, units } = order;
  const { scale } = placement;
  const [widthIn, heightIn] = [patch.widthIn * scale, patch.heightIn * scale];
  const shown = Math.min(1, PAGE_ROOM_IN.width / widthIn, PAGE_ROOM_IN.height / heightIn);
  const colors = [
    swatch(patch.fillColor, "Background", patch.material === "leather" ? Object.values(SHEETS) : THREADS),
    ...(usesBorderColor(patch) ? [swatch(patch.borderColor, "Border")] : []),
    ...(patch.stitchType === "none" ? [] : [swatch(patch.stitchColor, "Stitching")]),
    ...artColors(patch, await measureArt(patch, scale)).map((hex) =>
      swatch(hex, patch.material === "leather" && sameColor(hex, patch.engraveColor) ? "Engraving" : "Art"),
    ),
  ];
  const wording = patch.texts
    .filter(({ content }) => content.trim() !== "")
    .flatMap(({ content, font, size }) => [
      text(content, "strong"),
      text(`${findFont(font).name}, capitals ${formatLength(size * scale, units)} tall`, "small"),
    ]);
  return [
    text("Patch specification", "title"),
    text(order.title, "strong"),
    { kind: "rule" },
    space(6),
    ...(await pictures(patch, scale, shown)),
    {
      kind: "drawing",
      widthPt: PT_PER_IN,
      heightPt: 9,
      paths: [{ data: `M0 0v6M0 3H${PT_PER_IN}M${PT_PER_IN} 0v6`, stroke: "#221d17" }],
    },
    text(
      "Print at 100%, and this bar measures 1 in (25.4 mm). Cut the patch out to try it on a hat.",
      "small",
    ),
    space(12),
    facts([
      [
        "Finished size",
        text(`${formatSize(widthIn, heightIn, "in")}  (${formatSize(widthIn, heightIn, "mm")})`, "strong"),
      ],
      ["Quantity", order.quantity === null ? "To be confirmed" : String(order.quantity)],
      ["Material", MATERIAL_LABELS[patch.material]],
      ["Border", BORDER_LABELS[patch.borderStyle]],
      ["Stitching", STITCH_LABELS[patch.stitchType]],
      ["Backing", BACKINGS],
      ["Colors", colors],
      ["Exact wording", wording.length > 0 ? wording : "None"],
      ["Hat", order.hat],
      ["Placement", placementText(order, angle, placement, units)],
    ]),
  ];
}

/** What a patch maker needs to quote and make the patch. Printed, it is also a paper try-on. */
export async function vendorSheet(order: VendorOrder): Promise<Uint8Array> {
  const blocks: Block[] = [];
  for (const made of order.made) blocks.push({ kind: "pageBreak" }, ...(await page(order, made)));
  const paper = order.units === "mm" ? "a4" : "letter";
  const { writePdf } = await import("./pdf");
  return writePdf({
    title: `Patch specification: ${order.title}`,
    footer: order.shop,
    paper,
    trueSize: true,
    blocks,
  });
}
