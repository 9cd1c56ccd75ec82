import type { PatchDesign, TextLayer } from "./patch";

/** A sample line's id repeats its wording, so the line stops being a sample as soon as that is changed. */
export const sampleId = (index: number, content: string): string => `sample-${index}-${content}`;

export const isSample = ({ id, content }: Pick<TextLayer, "id" | "content">): boolean =>
  /^sample-\d+-(.*)$/.exec(id)?.[1] === content;

/** The lines that the user has written. */
export const ownWording = (patch: PatchDesign): string[] =>
  patch.texts.filter((text) => !isSample(text) && text.content.trim() !== "").map((text) => text.content);
