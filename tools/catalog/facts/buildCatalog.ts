import { z } from "zod";

import type { CatalogFabric, StoredCatalog, StoredColorway, StoredModel } from "@/catalog/storedCatalog";
import { HAT_PARTS, type HatPart } from "@/model/hat";

import { BEST_SELLERS } from "./bestSellers";
import colorsJson from "./colors.json";
import { constructionOf } from "./construction";
import { familyOf } from "./family";
import hatsJson from "./hats.json";
import { partColors } from "./parts";
import { colorFactsSchema, type HatFacts, hatFactsSchema } from "./schema";

const COLORS = z.record(z.string(), colorFactsSchema).parse(colorsJson);
const HATS = z.array(hatFactsSchema).parse(hatsJson);

/** Colors that sell hats to few shops, and so stay off a card when the model comes in anything else. */
const LOUD = /Neon|Safety|Brite|Shock|Blaze|Cyber|Acid/;

function slug(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9/]+/g, "-")
    .replace(/^-|-$/g, "")
    .replace(/\//g, "_");
}

function idOf(hat: HatFacts): string {
  return slug(`${hat.brand} ${hat.model}`);
}

function fabricOf(name: string, brand: string, part: HatPart): CatalogFabric {
  const color = COLORS[name];
  if (!color) throw new Error(`colors.json has no "${name}"`);
  return {
    name,
    hex: (color.byBrand?.[brand] ?? color.hex).toLowerCase(),
    pattern: color.kind === "pattern" || part === "thread" ? "solid" : color.kind,
    family: familyOf(name, color),
  };
}

/** Best sellers, then the rest by how many colorways they come in, which is the makers' own vote. */
function inShelfOrder(hats: HatFacts[]): HatFacts[] {
  const ranked = Object.keys(BEST_SELLERS);
  const rank = (hat: HatFacts): number =>
    idOf(hat) in BEST_SELLERS ? ranked.indexOf(idOf(hat)) : ranked.length;
  return [...hats].sort((a, b) => rank(a) - rank(b) || b.colorways.length - a.colorways.length);
}

/** Gives each card the colorway whose color family has been off the shelf longest. */
function coverPicker(): (hat: HatFacts) => string {
  const shown: string[] = [];
  return (hat) => {
    const family = (name: string): string => fabricOf(partColors(hat, name).front, hat.brand, "front").family;
    const lastShown = (name: string): number =>
      LOUD.test(name) ? Infinity : shown.slice(-7).lastIndexOf(family(name));
    const cover =
      BEST_SELLERS[idOf(hat)] ??
      hat.colorways.reduce((best, name) => (lastShown(name) < lastShown(best) ? name : best));
    if (!hat.colorways.includes(cover)) throw new Error(`${idOf(hat)} has no colorway "${cover}"`);
    shown.push(family(cover));
    return cover;
  };
}

export function buildCatalog(): StoredCatalog {
  const fabrics: CatalogFabric[] = [];
  const fabricIndexes = new Map<string, number>();
  const pickCover = coverPicker();

  function indexOf(fabric: CatalogFabric): number {
    const key = JSON.stringify(fabric);
    const index = fabricIndexes.get(key) ?? fabrics.push(fabric) - 1;
    fabricIndexes.set(key, index);
    return index;
  }

  function colorwayOf(hat: HatFacts, name: string): StoredColorway {
    const colors = partColors(hat, name);
    return {
      id: slug(name),
      name,
      parts: HAT_PARTS.map((part) => indexOf(fabricOf(colors[part], hat.brand, part))),
    };
  }

  const models = inShelfOrder(HATS).map((hat): StoredModel => ({
    id: idOf(hat),
    brand: hat.brand,
    model: hat.model,
    name: hat.name,
    style: hat.style,
    construction: constructionOf(hat),
    sizes: hat.sizes,
    coverId: slug(pickCover(hat)),
    colorways: hat.colorways.map((name) => colorwayOf(hat, name)),
  }));
  return { fabrics, models };
}

/** One record a line, so that a change to the facts makes a diff that can be read. */
export function catalogText({ fabrics, models }: StoredCatalog): string {
  const lines = (records: object[]): string => records.map((record) => JSON.stringify(record)).join(",\n");
  return `{"fabrics":[\n${lines(fabrics)}\n],"models":[\n${lines(models)}\n]}\n`;
}
