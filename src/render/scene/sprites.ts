import { edgeIn } from "@/model/outline";
import { LOGO_LAYER_ID, type PatchDesign } from "@/model/patch";
import type { PatchLayer } from "@/render/layers";
import { bakePatch } from "@/render/patch/bakePatch";

import type { Sprite } from "./draw";
import { createLeases, type Lease } from "./leases";
import { bakeShadow, sideColorOf, type Stance } from "./shadow";

export type Baked = Sprite & { thicknessIn: number };

const SPARE_PIXELS = 3_500_000;

const baked = createLeases<Baked>(
  SPARE_PIXELS,
  ({ width, height }) => width * height,
  ({ image }) => image.dispose(),
);

const spriteOf = ({ image, pxPerIn, thicknessIn }: PatchLayer, scale: number): Baked => ({
  image,
  width: image.width(),
  height: image.height(),
  pxPerIn: pxPerIn * scale,
  thicknessIn,
});

/** Names what a patch looks like, whatever it is called and whenever it was saved. */
const lookOf = (patch: PatchDesign): string =>
  JSON.stringify({ ...patch, id: 0, name: 0, createdAt: 0, updatedAt: 0 });

export const bare = (patch: PatchDesign): PatchDesign => ({ ...patch, texts: [], logo: null });

export const leaseFace = (patch: PatchDesign, scale: number, pxPerIn: number): Promise<Lease<Baked>> =>
  baked.take(lookOf(patch), `${scale} ${pxPerIn}`, async () =>
    spriteOf(await bakePatch(patch, { scale, pxPerIn }), scale),
  );

/** This very design at whatever size it was last baked. */
export const leaseAnyFace = (patch: PatchDesign): Lease<Baked> | undefined => baked.takeAny(lookOf(patch));

/** One text or logo layer in the patch's material, on clear. Editing another layer does not bake it again. */
export function leaseLayer(
  patch: PatchDesign,
  only: string,
  scale: number,
  pxPerIn: number,
): Promise<Lease<Baked>> {
  const alone = {
    ...patch,
    texts: patch.texts.filter(({ id }) => id === only),
    logo: only === LOGO_LAYER_ID ? patch.logo : null,
  };
  return baked.take(`layer ${lookOf(alone)}`, `${scale} ${pxPerIn}`, async () =>
    spriteOf(await bakePatch(alone, { scale, pxPerIn, only }), scale),
  );
}

const shadowOf = (patch: PatchDesign): string => `shadow ${JSON.stringify(edgeIn(patch, 1))}`;

export const leaseShadow = (patch: PatchDesign, stance: Stance): Promise<Lease<Baked>> =>
  baked.take(shadowOf(patch), JSON.stringify([stance, sideColorOf(patch)]), async () =>
    spriteOf(bakeShadow(patch, stance), stance.scale),
  );

/** The shadow of this outline, however it stood and whatever it was made of. */
export const leaseAnyShadow = (patch: PatchDesign): Lease<Baked> | undefined =>
  baked.takeAny(shadowOf(patch));
