import SearchableMap from "minisearch/SearchableMap";

import type { HatStyle } from "@/model/hat";

import type { ColorFamily } from "./colorFamilies";
import { allHats, type Blank, type CatalogColorway, type CatalogHat } from "./hats";
import { wordsOf } from "./words";

export interface HatFilters {
  style?: HatStyle;
  brand?: string;
  color?: ColorFamily;
}

const OTHER_NAMES: Record<string, string> = { "YP Classics": "yupoong", Flexfit: "yupoong" };

interface Index {
  vocabulary: SearchableMap<true>;
  /** For each hat, its style number first. */
  modelWords: Map<CatalogHat, string[]>;
  colorWords: Map<string, string[]>;
}

function modelWordsOf({ brand, model, name, style, construction }: CatalogHat): string[] {
  const digits = /\d{3,}/.exec(model)?.[0] ?? "";
  const bill = construction.includes("flat") ? "bill" : "";
  const panels = /\d|five|seven/.test(construction) ? "panel" : "";
  return wordsOf(
    [model, digits, brand, OTHER_NAMES[brand], name, style, construction, bill, panels].join(" "),
  );
}

function buildIndex(): Index {
  const modelWords = new Map(allHats().map((hat) => [hat, modelWordsOf(hat)]));
  const names = new Set(allHats().flatMap((hat) => hat.colorways.map(({ name }) => name)));
  const colorWords = new Map([...names].map((name) => [name, wordsOf(name)]));
  const words = new Set([...modelWords.values(), ...colorWords.values()].flat());
  return { vocabulary: SearchableMap.from([...words].map((word) => [word, true])), modelWords, colorWords };
}

let built: Index | undefined;

/** The first search does this if need be. Calling it sooner keeps the wait off the first key press. */
export const prepareSearch = (): Index => (built ??= buildIndex());

/** A typed word, and the catalog's words that it may stand for. */
interface Term {
  word: string;
  readings: Set<string>;
}

function termOf(word: string): Term {
  const { vocabulary } = prepareSearch();
  const begun = [...vocabulary.atPrefix(word).keys()];
  // A style number that is one digit off is another hat, so only words may have a typo.
  if (begun.length > 0 || !/^[a-z]{4,20}$/.test(word)) return { word, readings: new Set(begun) };
  return { word, readings: new Set(vocabulary.fuzzyGet(word, word.length > 4 ? 2 : 1).keys()) };
}

/** Whole words count for most, then words in the order typed, then a name with little else in it. */
function colorScore({ name, parts }: CatalogColorway, wanted: Term[], needed: Term[]): number {
  const words = prepareSearch().colorWords.get(name)!;
  const family = parts.front.family === "gray" ? "grey" : parts.front.family;
  let score = 0;
  for (const [place, term] of wanted.entries()) {
    const at = words.findIndex((word) => term.readings.has(word));
    if (at >= 0) score += (words[at] === term.word ? 100 : 60) + (at === place ? 10 : 0) - words.length;
    else if (term.readings.has(family)) score += 30;
    else if (needed.includes(term)) return -1;
  }
  return score;
}

/** A hat's colorways that have every one of these words, best first. */
export function searchColorways(hat: CatalogHat, query: string): CatalogColorway[] {
  const terms = wordsOf(query).map(termOf);
  if (terms.length === 0) return hat.colorways;
  return hat.colorways
    .map((colorway) => ({ colorway, score: colorScore(colorway, terms, terms) }))
    .filter(({ score }) => score >= 0)
    .sort((a, b) => b.score - a.score)
    .map(({ colorway }) => colorway);
}

function bestColorway(
  hat: CatalogHat,
  scoreOf: (colorway: CatalogColorway) => number,
): CatalogColorway | undefined {
  let best = hat.cover;
  let top = scoreOf(best);
  for (const colorway of hat.colorways) {
    const score = scoreOf(colorway);
    if (score <= top) continue;
    best = colorway;
    top = score;
  }
  return top < 0 ? undefined : best;
}

/** Matching models, best sellers first, each in the colorway that the query or the color filter asks for. */
export function searchHats(query: string, { style, brand, color }: HatFilters = {}): Blank[] {
  const terms = wordsOf(query).map(termOf);
  const typed = new Set(terms.map(({ word }) => word));
  const [named, others]: [Blank[], Blank[]] = [[], []];
  for (const hat of allHats()) {
    if ((style && hat.style !== style) || (brand && hat.brand !== brand)) continue;
    const words = terms.length > 0 ? prepareSearch().modelWords.get(hat)! : [];
    const needed = terms.filter(({ readings }) => !words.some((word) => readings.has(word)));
    if (needed.some(({ word, readings }) => readings.size === 0 || /\d/.test(word))) continue;
    // "Camo" may be in the model's name and still choose among its colorways.
    const wanted = terms.filter((term) => needed.includes(term) || /^(camo|heather)$/.test(term.word));
    const colorway =
      wanted.length === 0 && !color
        ? hat.cover
        : bestColorway(hat, (choice) => {
            if (color && choice.parts.front.family !== color) return -1;
            if (wanted.length > 0) return colorScore(choice, wanted, needed);
            // Red shows a red hat before a maroon one.
            return Number(choice.parts.front.name.toLowerCase() === color);
          });
    if (colorway) (typed.has(words[0]!) ? named : others).push({ hat, colorway });
  }
  return [...named, ...others];
}
