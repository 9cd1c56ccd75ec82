import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import baked from "@assets/catalog/views.json";
import sharp from "sharp";

import { allHats, findColorway, findHat } from "@/catalog/hats";
import { ANGLES, HAT_PARTS, HAT_STYLES } from "@/model/hat";
import { newPatch } from "@/model/newMockup";
import { defaultPlacement } from "@/model/placement";

import { CATALOG_FOLDER, viewFileName, VIEWS_FOLDER } from "./bake/viewFiles";
import { buildCatalog, catalogText } from "./facts/buildCatalog";
import knownIds from "./facts/knownIds.json";

test("the committed catalog is what the facts make", () => {
  expect(readFileSync(path.join(CATALOG_FOLDER, "catalog.json"), "utf8")).toBe(catalogText(buildCatalog()));
});

test("there are 350 models and 3,000 colorways or more, in every style and construction", () => {
  expect(allHats().length).toBeGreaterThanOrEqual(350);
  expect(allHats().flatMap((hat) => hat.colorways).length).toBeGreaterThanOrEqual(3000);
  expect(new Set(allHats().map((hat) => hat.style))).toEqual(new Set(HAT_STYLES));
  expect(new Set(allHats().map((hat) => hat.construction))).toEqual(
    new Set(Object.keys(baked.constructions)),
  );
});

test("every id that a saved mockup may name is still there, once", () => {
  const known = Object.entries(knownIds).flatMap(([hat, colorways]) => colorways.map((id) => `${hat} ${id}`));
  const present = allHats().flatMap((hat) => hat.colorways.map(({ id }) => `${hat.id} ${id}`));
  expect(present.sort()).toEqual(known.sort());
});

test.each([
  ["richardson-112", "trucker-6"],
  ["yp-classics-6006", "trucker-5-flat"],
  ["flexfit-6511", "fitted-mesh"],
  ["otto-cap-39-165", "trucker-foam-rope"],
  ["yp-classics-6245cm", "dad"],
  ["yp-classics-1500kc", "beanie-uncuffed"],
  ["port-company-cp45", "visor"],
])("%s is drawn as a %s", (id, construction) => expect(findHat(id).construction).toBe(construction));

test.each([
  // Front, back, bill, trim and thread.
  ["richardson-112", "heather-grey_black", "Heather Grey, Black, Heather Grey, Black, Black"],
  ["richardson-112fp", "heather-grey_birch_army-olive", "Heather Grey, Birch, Army Olive, Birch, Birch"],
  ["yp-classics-6606", "black_white", "Black, White, Black, White, Black"],
  ["yp-classics-6006", "black_white_black", "White, Black, Black, Black, Black"],
  ["yp-classics-6089m", "black_red", "Black, Black, Red, Black, Red"],
  ["richardson-256", "navy_white", "Navy, Navy, Navy, White, Navy"],
  ["sport-tek-stc21", "forest-green_black_white", "Forest Green, Black, Forest Green, White, Forest Green"],
])("%s in %s is colored part by part", (hatModelId, colorwayId, names) => {
  const { parts } = findColorway({ hatModelId, colorwayId }).colorway;
  expect(HAT_PARTS.map((part) => parts[part].name).join(", ")).toBe(names);
});

test("heather and camo are patterns of cloth, and never of thread", () => {
  const patterns = (part) =>
    new Set(allHats().flatMap((hat) => hat.colorways.map(({ parts }) => parts[part].pattern)));
  expect(patterns("front")).toEqual(new Set(["solid", "heather", "camo"]));
  expect(patterns("thread")).toEqual(new Set(["solid"]));
});

test("caps and visors have five angles, and beanies and buckets those that tell something", () => {
  const fewer = { beanie: ["front", "angled", "back"], bucket: ["front", "angled", "side", "top"] };
  for (const { id, style, cover } of allHats())
    expect([id, Object.keys(cover.views)]).toEqual([id, fewer[style] ?? ANGLES]);
});

test.each(["richardson-112", "yp-classics-6606", "yp-classics-6089m", "yp-classics-1501kc", "flexfit-5003"])(
  "the usual 3 x 2 in patch fits the front of the %s at full size",
  (id) => {
    const patch = newPatch({ id, now: "2027-01-01T00:00:00Z" });
    expect(defaultPlacement(patch, findHat(id).cover.views.front).scale).toBe(1);
  },
);

test("no view is a draft: each is 1600 px or more", async () => {
  const images = new Set(
    allHats().flatMap(({ cover }) => Object.values(cover.views).map(({ image }) => image)),
  );
  for (const image of images) {
    const { width } = await sharp(path.join(VIEWS_FOLDER, viewFileName(image, "tones"))).metadata();
    expect([image, width >= 1600]).toEqual([image, true]);
  }
});

test("the catalog takes at most 35 MB", () => {
  const files = readdirSync(CATALOG_FOLDER, { recursive: true }).map((name) =>
    statSync(path.join(CATALOG_FOLDER, name)),
  );
  expect(files.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(35_000_000);
});
