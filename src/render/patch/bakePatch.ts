import { BlendMode, ClipOp, type SkRect } from "@shopify/react-native-skia";

import type { PatchDesign } from "@/model/patch";
import { turned } from "@/model/polygon";
import type { PatchLayer } from "@/render/layers";
import { pause } from "@/render/pause";
import { scoped } from "@/render/scope";
import { MAX_PAINT_PX, paintImage } from "@/render/surface";

import { loadArt, type Art } from "./art";
import { loadTile, SHEETS } from "./materials";
import { drawNeedlework, planNeedlework, type Needlework } from "./needlework";
import { sheetPaint } from "./sheet";
import { toInches, type Bake } from "./sheetMaps";
import { drawTrim, planTrim } from "./trim";

export interface BakeOptions {
  /** The placement's scale. Threads and grain keep their size, so a larger patch has more of them. */
  scale: number;
  /** Lowered when the patch would not fit the drawing surface. */
  pxPerIn: number;
  /** Draws this layer alone, on clear. */
  only?: string;
}

/** Room for thread that wraps over the edge, and for the shadow of a layer drawn alone. */
const MARGIN_IN = 0.05;

/** What the art covers, with a margin, in inches of the finished patch from its center. */
function boundsIn(art: Art, scale: number): SkRect {
  const corners = art.flatMap(({ center, rotation, box }) =>
    [box.x, box.x + box.width].flatMap((x) =>
      [box.y, box.y + box.height].map((y) =>
        turned(x, y, rotation).map((far, axis) => (far + center[axis]!) * scale),
      ),
    ),
  );
  if (corners.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  const [xs, ys] = [corners.map(([x]) => x!), corners.map(([, y]) => y!)];
  const [x, y] = [Math.min(...xs) - MARGIN_IN, Math.min(...ys) - MARGIN_IN];
  return { x, y, width: Math.max(...xs) + MARGIN_IN - x, height: Math.max(...ys) + MARGIN_IN - y };
}

/** The patch lying flat, lit from the upper left. The caller disposes of its image. */
export async function bakePatch(patch: PatchDesign, options: BakeOptions): Promise<PatchLayer> {
  const { scale, only } = options;
  const [layers, tile] = await Promise.all([loadArt(patch), loadTile(patch.material)]);
  await pause();
  const art = layers.filter(({ id }) => !only || id === only);
  // A layer drawn alone may reach past the patch, and the picture grows about the patch's center to hold it.
  const loose = boundsIn(only ? art : [], scale);
  const sidesIn = [
    2 * Math.max((patch.widthIn * scale) / 2 + MARGIN_IN, -loose.x, loose.x + loose.width),
    2 * Math.max((patch.heightIn * scale) / 2 + MARGIN_IN, -loose.y, loose.y + loose.height),
  ];
  const pxPerIn = Math.min(options.pxPerIn, (MAX_PAINT_PX - 2) / Math.max(...sidesIn));
  // Even sides put the center on the same pixel corner in every picture of the patch.
  const [width, height] = sidesIn.map((side) => 2 * Math.ceil((side * pxPerIn) / 2)) as [number, number];

  const trim = only ? null : await planTrim(patch, scale);
  const { sewn, thicknessIn } = SHEETS[patch.material];
  const needlework: Needlework[] = [];
  for (const layer of sewn ? art : [])
    needlework.push(await planNeedlework(layer, { scale, pxPerIn, chenille: patch.material === "chenille" }));
  await pause();

  const image = scoped((keep) => {
    const bake: Bake = { patch, scale, pxPerIn, width, height, art, trim, keep };
    const sheet = sheetPaint(bake, tile);
    return paintImage(width, height, (canvas) => {
      toInches(canvas, bake);
      if (only) canvas.clipRect(loose, ClipOp.Intersect, false);
      canvas.drawPaint(sheet);
      // Blending atop the sheet cuts the art off at the edge.
      const blend = only ? BlendMode.SrcOver : BlendMode.SrcATop;
      for (const work of needlework) drawNeedlework(canvas, work, { scale, pxPerIn, blend });
      if (trim) drawTrim(canvas, trim, patch, pxPerIn);
    });
  });
  return { image, pxPerIn, thicknessIn };
}
