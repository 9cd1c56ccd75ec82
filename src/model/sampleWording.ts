import type { PatchDesign, TextLayer } from "./patch";

/** A sample line's id repeats its wording, so the line stops being a sample as soon as that is changed. */
export const sampleId = (key: string | number, content: string): string => `sample:${key}:${content}`;

export const isSample = ({ id, content }: Pick<TextLayer, "id" | "content">): boolean =>
  /^sample:[^:]+:(.*)$/.exec(id)?.[1] === content;

/** The lines that the user has written. */
export const ownWording = (patch: PatchDesign): string[] =>
  patch.texts.filter((text) => !isSample(text) && text.content.trim() !== "").map((text) => text.content);
