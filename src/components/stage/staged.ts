import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { loadArt } from "@/render/patch/art";
import type { Scene, Sprite } from "@/render/scene/draw";
import { gathered, type Lease } from "@/render/scene/leases";
import { type Detail, loadScene } from "@/render/scene/loadScene";
import { bare, leaseFace, leaseLayer } from "@/render/scene/sprites";

import { type Handle, handleOf } from "./handle";

export interface Staged {
  scene: Scene;
  handles: Handle[];
  /** The bare patch and then a sprite for each handle, so that a layer can be moved with nothing baked. */
  pieces: Sprite[] | null;
}

const PIECES_PX_PER_IN = 180;

export function loadStaged(
  mockup: Mockup,
  angle: Angle,
  detail: Detail,
  inPieces = false,
): Promise<Lease<Staged>> {
  return gathered(async (hold) => {
    const { patch } = mockup;
    const scene = hold(await loadScene(mockup, angle, detail));
    const handles = (await loadArt(patch)).map((layer) => handleOf(layer, patch));
    if (!inPieces || !scene.placement || handles.length === 0) return { scene, handles, pieces: null };

    const { scale } = scene.placement;
    const pieces: Sprite[] = [hold(await leaseFace(bare(patch), scale, PIECES_PX_PER_IN))];
    for (const { id } of handles) pieces.push(hold(await leaseLayer(patch, id, scale, PIECES_PX_PER_IN)));
    return { scene, handles, pieces };
  });
}
