const LETTERS_WITH_STROKES: Record<string, string> = { ł: "l", ø: "o", đ: "d", ß: "ss" };

/** Text as a search compares it: without case, accents or apostrophes. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[łøđß]/g, (letter) => LETTERS_WITH_STROKES[letter] ?? letter);
}
