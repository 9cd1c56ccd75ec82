import MiniSearch from "minisearch";

import type { HatStyle } from "@/model/hat";

import type { ColorFamily } from "./colorFamilies";
import { allHats, type Blank, type CatalogHat } from "./hats";

export interface HatFilters {
  style?: HatStyle;
  brand?: string;
  color?: ColorFamily;
}

const OTHER_NAMES: Record<string, string> = { "YP Classics": "yupoong", Flexfit: "yupoong" };

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/gray/g, "grey")
    .match(/[a-z0-9]+/g) ?? [];

let index: MiniSearch<CatalogHat> | undefined;

function buildIndex(): MiniSearch<CatalogHat> {
  const fields: Record<string, (hat: CatalogHat) => string> = {
    id: (hat) => hat.id,
    model: (hat) => `${hat.brand} ${OTHER_NAMES[hat.brand] ?? ""} ${hat.model} ${hat.name} ${hat.style}`,
    colors: (hat) => [...new Set(hat.colorways.flatMap(({ name }) => wordsOf(name)))].join(" "),
  };
  const built = new MiniSearch<CatalogHat>({
    fields: ["model", "colors"],
    extractField: (hat, field) => fields[field]!(hat),
    tokenize: wordsOf,
    // A style number that is one digit off is another hat, so only words may have a typo.
    searchOptions: {
      combineWith: "AND",
      prefix: true,
      fuzzy: (word) => (/^[a-z]{5,}$/.test(word) ? 0.25 : false),
    },
  });
  built.addAll(allHats());
  return built;
}

/** Matching models, best sellers first, each in the colorway that the query or the color filter asks for. */
export function searchHats(query: string, { style, brand, color }: HatFilters = {}): Blank[] {
  const words = wordsOf(query);
  const hits =
    words.length > 0
      ? new Map((index ??= buildIndex()).search(query).map((hit) => [hit.id, hit.match]))
      : null;
  const named = ({ hat }: Blank): number => Number(words.includes(hat.model.toLowerCase()));
  return allHats()
    .flatMap((hat): Blank[] => {
      const match = hits?.get(hat.id);
      if ((hits && !match) || (style && hat.style !== style) || (brand && hat.brand !== brand)) return [];
      const colorWords = Object.entries(match ?? {}).flatMap(([word, fields]) =>
        fields.includes("model") ? [] : word,
      );
      const choices = [hat.cover, ...hat.colorways].filter(
        ({ parts }) => !color || parts.front.family === color,
      );
      const score = ({ name }: { name: string }): number =>
        wordsOf(name).filter((word, at, all) => colorWords.includes(word) && all.indexOf(word) === at).length;
      const [colorway] = colorWords.length > 0 ? choices.sort((a, b) => score(b) - score(a)) : choices;
      return colorway ? [{ hat, colorway }] : [];
    })
    .sort((a, b) => named(b) - named(a));
}
