const SAME_WORDS = new Map([
  ["grey", "gray"],
  ["camouflage", "camo"],
  ["heathered", "heather"],
  ["brim", "bill"],
  ["five", "5"],
  ["six", "6"],
  ["seven", "7"],
]);
const FILLER = new Set(["hat", "hats", "cap", "caps", "and", "with", "the", "in"]);

/** The words that a search goes by. A brand run into its number, as in "richardson112", is two. */
export const wordsOf = (text: string): string[] =>
  (
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/([a-z]{5})(\d)/g, "$1 $2")
      .match(/[\p{L}\d]+/gu) ?? []
  )
    .filter((word) => !FILLER.has(word))
    .map((word) => SAME_WORDS.get(word) ?? word);
