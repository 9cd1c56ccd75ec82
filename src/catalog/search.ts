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

/** Where a word stands in a colorway's name, and how many words that name has. */
interface Mention {
  name: string;
  place: number;
  length: number;
}

interface Index {
  /** Every word, with its mentions if it has any. */
  vocabulary: SearchableMap<Mention[]>;
  /** For each hat, its style number first. */
  modelWords: Map<CatalogHat, string[]>;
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
  const mentions = new Map([...modelWords.values()].flat().map((word): [string, Mention[]] => [word, []]));
  for (const name of names) {
    wordsOf(name).forEach((word, place, { length }) => {
      if (!mentions.has(word)) mentions.set(word, []);
      mentions.get(word)!.push({ name, place, length });
    });
  }
  return { vocabulary: SearchableMap.from(mentions), modelWords };
}

let built: Index | undefined;

/** The first search does this if need be. Calling it sooner keeps the wait off the first key press. */
export const prepareSearch = (): Index => (built ??= buildIndex());

interface Term {
  word: string;
  /** The catalog's words that it may stand for. */
  readings: Set<string>;
  /** For each colorway name that has one of them: how well it fits, and where in the name it stands. */
  fits: Map<string, { score: number; place: number }>;
}

function readingsOf(word: string): string[] {
  const { vocabulary } = prepareSearch();
  const begun = [...vocabulary.atPrefix(word).keys()];
  // A style number that is one digit off is another hat, so only words may have a typo.
  if (begun.length > 0 || !/^[a-z]{4,20}$/.test(word)) return begun;
  return [...vocabulary.fuzzyGet(word, word.length > 4 ? 2 : 1).keys()];
}

/** A whole word counts for most, and then a name with little else in it. */
function termOf(word: string): Term {
  const readings = new Set(readingsOf(word));
  const fits: Term["fits"] = new Map();
  for (const reading of readings) {
    for (const { name, place, length } of prepareSearch().vocabulary.get(reading)!) {
      const score = (reading === word ? 100 : 60) - length;
      if (score > (fits.get(name)?.score ?? 0)) fits.set(name, { score, place });
    }
  }
  return { word, readings, fits };
}

/** Below 0 if a needed word is missing. Words in the order typed count for more, and the front's family a little. */
function colorScore({ name, parts }: CatalogColorway, wanted: Term[], needed: Term[]): number {
  let score = 0;
  for (let place = 0; place < wanted.length; place++) {
    const term = wanted[place]!;
    const fit = term.fits.get(name);
    if (fit) score += fit.score + (fit.place === place ? 10 : 0);
    else if (term.readings.has(parts.front.family)) score += 30;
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
