import { fork } from "node:child_process";
import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { PackedView, PackedViews } from "@/catalog/packedView";
import { ANGLES, type Angle } from "@/model/hat";
import { SMALL_PX } from "@/render/hat/tiles";

import { CONSTRUCTIONS } from "../constructions";
import type { Job } from "./bakeConstruction";
import { CATALOG_FOLDER, VIEW_FILES, viewFileName, VIEWS_FOLDER, type ViewFile } from "./viewFiles";

const INDEX = path.join(CATALOG_FOLDER, "views.json");
const WORKERS = 4;

function inWorker(job: Job): Promise<Record<string, PackedView>> {
  return new Promise((resolve, reject) => {
    const worker = fork(path.join(__dirname, "worker.ts"));
    worker.once("message", resolve);
    worker.once("close", (code) => reject(new Error(`Baking ${job.id} stopped with code ${code}.`)));
    worker.send(job);
  });
}

/** Bundlers find assets only through static imports, so the list of them is source code. */
function imageModule(images: string[]): string {
  const name = (image: string, file: ViewFile): string => path.parse(viewFileName(image, file)).name;
  return [
    "// Written by `npm run catalog`.",
    ...images.flatMap((image) =>
      VIEW_FILES.map((file) => `import ${name(image, file)} from "./views/${viewFileName(image, file)}";`),
    ),
    "",
    `export const VIEW_IMAGES: Record<string, Record<"${VIEW_FILES.join('" | "')}", BundledAsset>> = {`,
    ...images.map(
      (image) => `  "${image}": { ${VIEW_FILES.map((file) => `${file}: ${name(image, file)}`).join(", ")} },`,
    ),
    "};\n",
  ].join("\n");
}

/** Bakes every construction into assets/catalog, or `only` some and keeps the rest. */
export async function bakeViews({
  only,
  angles,
  fullPx = 1600,
}: { only?: string[]; angles?: Angle[]; fullPx?: number } = {}): Promise<void> {
  const unknown = only?.find((id) => !(id in CONSTRUCTIONS));
  if (unknown) throw new Error(`There is no construction named "${unknown}".`);
  await mkdir(VIEWS_FOLDER, { recursive: true });
  const baked = only || angles ? (JSON.parse(await readFile(INDEX, "utf8")) as PackedViews).views : {};
  const queue = [...(only ?? Object.keys(CONSTRUCTIONS))];
  const work = async (): Promise<void> => {
    for (let id = queue.shift(); id; id = queue.shift()) {
      Object.assign(baked, await inWorker({ id, angles, folder: VIEWS_FOLDER, fullPx, smallPx: SMALL_PX }));
      console.log(`Baked ${id}`);
    }
  };
  await Promise.all(Array.from({ length: WORKERS }, work));

  const index: PackedViews = { constructions: {}, views: {} };
  for (const [id, { shares }] of Object.entries(CONSTRUCTIONS)) {
    for (const angle of ANGLES) {
      const image = `${shares?.angles.includes(angle) ? shares.with : id}/${angle}`;
      const view = baked[image];
      if (!view) continue;
      (index.constructions[id] ??= {})[angle] = image;
      index.views[image] = view;
    }
  }
  const images = Object.keys(index.views);
  const used = new Set(images.flatMap((image) => VIEW_FILES.map((file) => viewFileName(image, file))));
  for (const file of await readdir(VIEWS_FOLDER))
    if (!used.has(file)) await rm(path.join(VIEWS_FOLDER, file));
  await writeFile(INDEX, JSON.stringify(index) + "\n");
  await writeFile(path.join(CATALOG_FOLDER, "viewImages.ts"), imageModule(images));
}
