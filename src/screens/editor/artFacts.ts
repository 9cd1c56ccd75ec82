import type { LogoFile } from "@/model/artEdits";
import type { MeasureText } from "@/model/artFit";
import type { LogoTone } from "@/model/finishes";
import { DEFAULT_FONT } from "@/model/fonts";
import type { PatchDesign } from "@/model/patch";
import { type Font, loadFont } from "@/render/lettering/font";
import { missingCharacters } from "@/render/lettering/letters";
import { measureIn } from "@/render/lettering/measure";
import { editorMockup, editPatch } from "@/store/editorSession";
import { toastError } from "@/ui/toast";

import { readLogoTone } from "./logoTone";

// The model's edits are pure and synchronous. What they need to know about fonts and logos is loaded here first.

const fonts = new Map<string, Font>();
/** Null stands for a file that cannot be read, which must not stop the user from replacing it. */
const tones = new Map<string, LogoTone | null>();

export const measureText: MeasureText = (text) => measureIn(fonts.get(text.font)!, text);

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

/** Makes `measureText` and `toneOf` ready for this patch, and says whether there was anything to load. */
export async function loadFacts(patch: PatchDesign, moreFonts: string[] = []): Promise<boolean> {
  return (await Promise.all(pendingFacts(patch, moreFonts))).length > 0;
}

/** Actions that wait for their facts. Later ones queue behind them, so that the last tap is the one that stands. */
const waiting: { mockupId: string; moreFonts: string[]; action(this: void): void }[] = [];

function runWaiting(): void {
  for (let next = waiting[0]; next; next = waiting[0]) {
    const mockup = editorMockup();
    const current = mockup?.id === next.mockupId;
    const pending = current ? pendingFacts(mockup.patch, next.moreFonts) : [];
    if (pending.length > 0) {
      Promise.all(pending).then(runWaiting, (error: unknown) => {
        waiting.shift();
        toastError(error);
        runWaiting();
      });
      return;
    }
    waiting.shift();
    try {
      if (current) next.action();
    } catch (error) {
      toastError(error);
    }
  }
}

/** Runs an action that uses `measureText` or `toneOf`: at once when they are ready, as typing needs. */
export function withFacts(action: () => void, moreFonts: string[] = []): void {
  const mockup = editorMockup();
  if (mockup && waiting.push({ mockupId: mockup.id, moreFonts, action }) === 1) runWaiting();
}

export const editArt = (
  edit: (patch: PatchDesign) => PatchDesign,
  options: { run?: string; fonts?: string[] } = {},
): void => withFacts(() => editPatch(edit, options.run), options.fonts);

/** The characters that a layer's font cannot draw; none until the font has loaded. */
export function missingIn({ content, font }: { content: string; font: string }): string[] {
  const loaded = fonts.get(font);
  return loaded ? missingCharacters(content, loaded) : [];
}
