import type { MeasureText } from "@/model/artFit";
import type { TextLayer } from "@/model/patch";
import { recent } from "@/render/recent";

import type { Font } from "./font";
import { textBox } from "./text";

const extents = recent<ReturnType<MeasureText>>(64);

/** The model's measure of a line, in a font that has loaded. */
export const measureIn = (font: Font, { content, letterSpacing }: TextLayer): ReturnType<MeasureText> =>
  extents(`${font.id}|${letterSpacing}|${content}`, () => {
    const box = textBox({ content, letterSpacing, size: 1, arch: 0, outline: null }, font);
    return { width: box.width, top: box.y, bottom: box.y + box.height };
  });
