import fontkit from "@cantoo/fontkit";
import type { PDFDocument, PDFFont } from "@cantoo/pdf-lib";
import condensed from "@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf";
import regular from "@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf";
import bold from "@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf";
import wide from "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf";

import { assets } from "@/platform/assets";

export type Face = "regular" | "bold" | "condensed";

/** A stretch of a line that one font can draw. */
export interface Run {
  text: string;
  font: PDFFont;
}

export interface PdfFonts {
  runs(text: string, face: Face): Run[];
  widthPt(text: string, face: Face, sizePt: number): number;
}

interface Embedded {
  font: PDFFont;
  covers: Set<number>;
}

const UNPRINTED =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cf}\p{Cc}]|\ufe0f|\u20e3/u;

async function embed(pdf: PDFDocument, asset: BundledAsset): Promise<Embedded> {
  // Without ligatures, words copied out of the file or searched for keep their letters.
  const font = await pdf.embedFont(await assets.read(asset), { subset: true, features: { liga: false } });
  return { font, covers: new Set(font.getCharacterSet()) };
}

/**
 * Embeds the app's typeface, which covers Latin with its accents, and Noto Sans only if `wording` needs more (Greek,
 * Cyrillic, rarer currency signs). Emoji are left out, and a letter that neither has prints as U+FFFD.
 */
export async function embedFonts(pdf: PDFDocument, wording: string): Promise<PdfFonts> {
  pdf.registerFontkit(fontkit);
  const faces: Record<Face, Embedded> = {
    regular: await embed(pdf, regular),
    bold: await embed(pdf, bold),
    condensed: await embed(pdf, condensed),
  };
  const has = ({ covers }: Embedded, character: string): boolean => covers.has(character.codePointAt(0)!);
  const characters = (text: string): string[] => Array.from(text.normalize("NFC").replace(/\s/g, " "));
  const needsMore = characters(wording + wording.toUpperCase()).some(
    (character) => !has(faces.regular, character) && !UNPRINTED.test(character),
  );
  const fallback = needsMore ? await embed(pdf, wide) : faces.regular;

  function runs(text: string, face: Face): Run[] {
    const found: Run[] = [];
    for (const character of characters(text)) {
      const native = has(faces[face], character) && character >= " ";
      if (!native && UNPRINTED.test(character)) continue;
      const { font } = native ? faces[face] : fallback;
      const printed = native || has(fallback, character) ? character : "\ufffd";
      const last = found.at(-1);
      if (last?.font === font) last.text += printed;
      else found.push({ text: printed, font });
    }
    return found;
  }

  // Shaping is slow and pdf-lib does not kern, so each character is measured once.
  const widths = new Map<string, number>();
  function widthPt(text: string, face: Face, sizePt: number): number {
    let total = 0;
    for (const character of characters(text)) {
      const key = face + character;
      if (!widths.has(key)) {
        const [run] = runs(character, face);
        widths.set(key, run?.font.widthOfTextAtSize(run.text, 1) ?? 0);
      }
      total += widths.get(key)!;
    }
    return total * sizePt;
  }

  return { runs, widthPt };
}
