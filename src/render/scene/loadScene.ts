import type { SkImage, SkVertices } from "@shopify/react-native-skia";

import type { Angle, WarpGrid } from "@/model/hat";
import type { Mockup, Placement } from "@/model/mockup";
import type { Tones } from "@/model/photoShading";
import { facingAt, type Surface } from "@/model/photoSurface";
import { placementOn } from "@/model/placement";
import { seatOf, seenBounds } from "@/model/seat";
import { project } from "@/model/warp";
import { availableAngle, surfaceOf } from "@/render/surfaces";

import { leaseAnyBackdrop, leaseBackdrop } from "./backdrop";
import type { Scene, Sprite } from "./draw";
import { createLeases, gathered, type Hold, type Lease, owned } from "./leases";
import { meshOf } from "./mesh";
import { photoLight } from "./photoLight";
import { leaseAnyFace, leaseAnyShadow, leaseFace, leaseShadow } from "./sprites";

export interface Detail {
  /** The longer side of the hat's or photo's image. */
  sizePx: number;
  pxPerIn: number;
  /** Takes whatever was baked before for this hat and design, at any size, in place of baking. */
  hurried?: boolean;
}

/** What the editor settles on and exports use, so that an export of the open mockup has nothing to bake. */
export const FULL_DETAIL: Detail = { sizePx: 2048, pxPerIn: 300 };
export const QUICK_DETAIL: Detail = { sizePx: 512, pxPerIn: 110, hurried: true };

const SPARE_MESHES = 8;
const meshes = createLeases<SkVertices>(
  SPARE_MESHES,
  () => 1,
  (mesh) => mesh.dispose(),
);
const meshNames = new WeakMap<WarpGrid, string>();
let meshCount = 0;

function leaseMesh(warp: WarpGrid): Promise<Lease<SkVertices>> {
  if (!meshNames.has(warp)) meshNames.set(warp, String(meshCount++));
  return meshes.take(meshNames.get(warp)!, "", async () => meshOf(warp));
}

/** A crown is round, so the farther a patch is from the middle of the picture, the more it faces away. */
function leanOf({ photoFit }: Mockup, surface: Surface, placement: Placement): number {
  const lean = photoFit
    ? Math.sin(facingAt(photoFit, 0))
    : (project(surface.warp, placement.x, placement.y)[0] - 0.5) * 5;
  return Math.round(Math.min(1, Math.max(-1, lean)) * 4) / 4;
}

function lightFromPhoto(
  { photoFit, patch }: Mockup,
  tones: Tones,
  surface: Surface,
  placement: Placement,
): SkImage {
  const { x, y, width, height } = seenBounds(seatOf(surface, placement), patch.widthIn, patch.heightIn);
  const { frame } = surface;
  const under = {
    x: x / frame.width,
    y: y / frame.height,
    width: width / frame.width,
    height: height / frame.height,
  };
  return photoLight(tones, photoFit!, under, patch.widthIn * placement.scale);
}

async function spritesOf(
  mockup: Mockup,
  surface: Surface,
  placement: Placement,
  detail: Detail,
  hold: Hold,
): Promise<Sprite[]> {
  const { patch } = mockup;
  const { scale, rotation } = placement;
  const face = hold(
    (detail.hurried && leaseAnyFace(patch)) || (await leaseFace(patch, scale, detail.pxPerIn)),
  );
  const stance = {
    scale,
    rotation: Math.round(rotation / 10) * 10,
    lean: leanOf(mockup, surface, placement),
    thicknessIn: face.thicknessIn,
  };
  return [hold((detail.hurried && leaseAnyShadow(patch)) || (await leaseShadow(patch, stance))), face];
}

/** Loads and bakes all that `draw` needs. A hat that lacks the angle is shown from the front. */
export function loadScene(mockup: Mockup, wanted: Angle, detail: Detail): Promise<Lease<Scene>> {
  return gathered(async (hold) => {
    const angle = availableAngle(mockup, wanted);
    const surface = surfaceOf(mockup, angle);
    const placement = placementOn(mockup, angle, surface);
    const backdrop = hold(
      (detail.hurried && leaseAnyBackdrop(mockup, angle)) ||
        (await leaseBackdrop(mockup, angle, detail.sizePx)),
    );
    const { image } = backdrop;
    const light =
      "light" in backdrop
        ? backdrop.light
        : placement
          ? hold(owned(lightFromPhoto(mockup, backdrop.tones, surface, placement)))
          : image;
    return {
      surface,
      image,
      light,
      mesh: hold(await leaseMesh(surface.bend ?? surface.warp)),
      placement,
      patchSize: { widthIn: mockup.patch.widthIn, heightIn: mockup.patch.heightIn },
      sprites: placement ? await spritesOf(mockup, surface, placement, detail, hold) : [],
    };
  });
}
