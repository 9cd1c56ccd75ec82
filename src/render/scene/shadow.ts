import { BlurStyle, Skia } from "@shopify/react-native-skia";

import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import { turned } from "@/model/polygon";
import type { PatchLayer } from "@/render/layers";
import { ringsPath } from "@/render/patch/edges";
import { dimmed, fillPaint, type Rgb, rgbOf } from "@/render/patch/paints";
import { scoped } from "@/render/scope";
import { paintImageOnCpu } from "@/render/surface";

import { SHADOW_REACH_IN } from "./draw";

export interface Stance {
  scale: number;
  rotation: number;
  /** From -1 to 1: how far the patch faces to the left or right of the camera, which shows its near side. */
  lean: number;
  thicknessIn: number;
}

const SIDE_STEPS = 4;
const WIDEST_PX = 420;

export function sideColorOf(patch: PatchDesign): Rgb {
  const bound = patch.borderStyle === "merrow" || patch.borderStyle === "satin";
  return dimmed(rgbOf(bound ? patch.borderColor : patch.fillColor), patch.material === "leather" ? 0.3 : 0.5);
}

/** What lies under a patch's face: its shadow on the cloth, and its own side. The caller disposes of the image. */
export function bakeShadow(patch: PatchDesign, { scale, rotation, lean, thicknessIn }: Stance): PatchLayer {
  const [widthIn, heightIn] = [
    patch.widthIn * scale + 2 * SHADOW_REACH_IN,
    patch.heightIn * scale + 2 * SHADOW_REACH_IN,
  ];
  const pxPerIn = WIDEST_PX / Math.max(widthIn, heightIn);
  const [width, height] = [Math.ceil(widthIn * pxPerIn), Math.ceil(heightIn * pxPerIn)];
  const side = { x: -lean * thicknessIn, y: 0.12 * thicknessIn };

  const image = scoped((keep) =>
    paintImageOnCpu(width, height, (canvas) => {
      const edge = keep(ringsPath([edgeIn(patch, scale)]));
      canvas.translate(width / 2, height / 2);
      canvas.scale(pxPerIn, pxPerIn);
      const stamp = (x: number, y: number, paint: ReturnType<typeof fillPaint>): void => {
        canvas.save();
        // The light stays where it is when the patch is turned.
        canvas.translate(...turned(x, y, -rotation));
        canvas.drawPath(edge, paint);
        canvas.restore();
      };
      const cast = (drop: number, blurIn: number, alpha: number): void => {
        const paint = fillPaint(keep, [0, 0, 0], alpha);
        paint.setMaskFilter(keep(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurIn, true)));
        stamp(side.x + 0.45 * drop, side.y + drop, paint);
      };
      cast(0.6 * thicknessIn, 0.015 + 0.55 * thicknessIn, 0.36);
      cast(0.18 * thicknessIn, 0.011, 0.5);
      const sidePaint = fillPaint(keep, sideColorOf(patch));
      for (let step = 1; step <= SIDE_STEPS; step++)
        stamp((side.x * step) / SIDE_STEPS, (side.y * step) / SIDE_STEPS, sidePaint);
    }),
  );
  return { image, pxPerIn, thicknessIn };
}
