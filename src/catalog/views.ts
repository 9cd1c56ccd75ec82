import packed from "@assets/catalog/views.json";

import { ANGLES, type Colorway, type HatView, type WarpGrid } from "@/model/hat";

import { unpackWarp, type PackedViews } from "./packedView";

const { constructions, views } = packed as unknown as PackedViews;
const loaded = new Map<string, Colorway["views"]>();

function loadView(image: string): HatView {
  const view = views[image]!;
  let warp: WarpGrid | undefined;
  return {
    image,
    patchArea: view.patchArea,
    fitArea: view.fitArea,
    // The catalog lists every view and opens few, so a grid is unpacked when it is first read.
    get warp() {
      return (warp ??= unpackWarp(view.warp));
    },
  };
}

/** The same object for every colorway of a construction. */
export function viewsOf(construction: string): Colorway["views"] {
  const known = loaded.get(construction);
  if (known) return known;
  const images = constructions[construction];
  if (!images?.front) throw new Error(`The catalog has no pictures of a "${construction}" hat.`);
  const found: Colorway["views"] = { front: loadView(images.front) };
  for (const angle of ANGLES) {
    const image = images[angle];
    if (image) found[angle] ??= loadView(image);
  }
  loaded.set(construction, found);
  return found;
}
