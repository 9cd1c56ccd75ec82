import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { packView, type PackedView } from "@/catalog/packedView";
import { ANGLES, type Angle } from "@/model/hat";

import { CONSTRUCTIONS } from "../constructions";
import { frameCamera } from "./camera";
import { encodeView, type Sizes } from "./encode";
import { expose } from "./lighting";
import { joinSheets } from "./raster";
import { shadeView } from "./shade";
import { VIEW_FILES, viewFileName } from "./viewFiles";
import { warpGrid } from "./warp";

const SUPERSAMPLING = 2;

export interface Job extends Sizes {
  id: string;
  folder: string;
  angles?: Angle[];
}

/** Writes the images of the views that a construction does not share, and returns those views by image name. */
export async function bakeConstruction({
  id,
  folder,
  angles,
  ...sizes
}: Job): Promise<Record<string, PackedView>> {
  sharp.concurrency(1);
  const { build, shares } = CONSTRUCTIONS[id]!;
  const hat = build();
  const model = joinSheets(hat.sheets);
  const exposure = expose(model);
  const views: Record<string, PackedView> = {};
  for (const angle of angles ?? ANGLES) {
    const shot = hat.shots[angle];
    if (!shot || shares?.angles.includes(angle)) continue;
    const { panel } = shot;
    const image = `${id}/${angle}`;
    const camera = frameCamera(model, shot);
    const samples = shadeView(model, exposure, camera, panel.sheets, sizes.fullPx * SUPERSAMPLING);
    const files = await encodeView(samples, exposure, camera, panel.surface(...panel.anchor), sizes, angle);
    for (const file of VIEW_FILES) await writeFile(path.join(folder, viewFileName(image, file)), files[file]);
    views[image] = packView({
      patchArea: panel.patchArea,
      fitArea: panel.fitArea,
      warp: warpGrid(panel, camera),
    });
  }
  return views;
}
