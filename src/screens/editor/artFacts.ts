import type { LogoFile } from "@/model/artEdits";
import type { MeasureText } from "@/model/artFit";
import type { LogoTone } from "@/model/finishes";
import { DEFAULT_FONT } from "@/model/fonts";
import type { PatchDesign } from "@/model/patch";
import { type Font, loadFont } from "@/render/lettering/font";
import { missingCharacters } from "@/render/lettering/letters";
import { textBox } from "@/render/lettering/text";
import { recent } from "@/render/recent";
import { editorMockup, editPatch } from "@/store/editorSession";
import { toastError } from "@/ui/toast";

import { readLogoTone } from "./logoTone";

// The model's edits are pure and synchronous. What they need to know about fonts and logos is loaded here first.

const fonts = new Map<string, Font>();
/** Null stands for a file that cannot be read, which must not stop the user from replacing it. */
const tones = new Map<string, LogoTone | null>();
const extents = recent<ReturnType<MeasureText>>(64);

export const measureText: MeasureText = ({ content, font, letterSpacing }) =>
  extents(`${font}|${letterSpacing}|${content}`, () => {
    const box = textBox({ content, letterSpacing, size: 1, arch: 0, outline: null }, fonts.get(font)!);
    return { width: box.width, top: box.y, bottom: box.y + box.height };
  });

export const toneOf = (logo: LogoFile | null): LogoTone | null => (logo && tones.get(logo.fileUri)) ?? null;

export async function learnTone(logo: LogoFile): Promise<LogoTone> {
  const tone = toneOf(logo) ?? (await readLogoTone(logo));
  tones.set(logo.fileUri, tone);
  return tone;
}

function pendingFacts({ texts, logo }: PatchDesign, moreFonts: string[]): Promise<unknown>[] {
  const ids = new Set([DEFAULT_FONT, ...texts.map((text) => text.font), ...moreFonts]);
  return [
    ...[...ids].filter((id) => !fonts.has(id)).map(async (id) => fonts.set(id, await loadFont(id))),
    ...(logo && !tones.has(logo.fileUri) ? [learnTone(logo).catch(() => tones.set(logo.fileUri, null))] : []),
  ];
}

/** Makes `measureText` and `toneOf` ready for this patch. */
export async function loadFacts(patch: PatchDesign, moreFonts: string[] = []): Promise<void> {
  await Promise.all(pendingFacts(patch, moreFonts));
}

/** An edit that uses `measureText` or `toneOf`. It runs at once when they are ready, as typing needs. */
export function editArt(
  edit: (patch: PatchDesign) => PatchDesign,
  options: { run?: string; fonts?: string[] } = {},
): void {
  const mockup = editorMockup();
  if (!mockup) return;
  const pending = pendingFacts(mockup.patch, options.fonts ?? []);
  if (pending.length === 0) return editPatch(edit, options.run);
  Promise.all(pending)
    .then(() => editorMockup()?.id === mockup.id && editArt(edit, options))
    .catch(toastError);
}

/** The characters that a layer's font cannot draw; none until the font has loaded. */
export function missingIn({ content, font }: { content: string; font: string }): string[] {
  const loaded = fonts.get(font);
  return loaded ? missingCharacters(content, loaded) : [];
}
