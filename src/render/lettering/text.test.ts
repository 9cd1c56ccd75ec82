import { Skia } from "@shopify/react-native-skia";

import { FONTS } from "@/model/fonts";
import { MAX_TEXT_LENGTH } from "@/model/patch";
import { paintPixels } from "@/render/logo/raster";

import { loadFont } from "./font";
import { lettersOf, missingCharacters } from "./letters";
import { setLetters, textBox, wordingPath } from "./text";

const NAMES = "Peña Łódź Nguyễn";
const atTheLimit = (text) => Array.from(`${text} `.repeat(9)).slice(0, MAX_TEXT_LENGTH).join("");
const wordingOf = (content, arch = 0) => ({ content, size: 0.2, arch, letterSpacing: 0, outline: null });
const shapesOf = (text, font) => lettersOf(text, font).map(({ contours }) => JSON.stringify(contours));

/** How many pixels are inked inside the text's box, and outside it. */
function inkOf(wording, font) {
  const [box, pxPerIn, side] = [textBox(wording, font), 24, 240];
  const { data } = paintPixels(side, side, (canvas) => {
    canvas.translate(side / 2, side / 2);
    canvas.scale(pxPerIn, pxPerIn);
    canvas.drawPath(wordingPath(wording, font), Skia.Paint());
  });
  const ink = { inside: 0, outside: 0 };
  for (let cell = 0; cell < side * side; cell++) {
    if (data[cell * 4 + 3] === 0) continue;
    const [x, y] = [cell % side, Math.floor(cell / side)].map((px) => (px + 0.5 - side / 2) / pxPerIn);
    const beyond = Math.max(box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height);
    ink[beyond * pxPerIn > 1.5 ? "outside" : "inside"]++;
  }
  return ink;
}

describe.each(FONTS)("$name", ({ id }) => {
  test("draws each accented letter as itself, however it was typed, and never as a box", async () => {
    const font = await loadFont(id);
    expect(missingCharacters(NAMES, font)).toEqual([]);
    expect(shapesOf(NAMES.normalize("NFD"), font)).toEqual(shapesOf(NAMES, font));
    expect(new Set(shapesOf("ñnŁLóoźzễe", font)).size).toBe(10);
    expect(lettersOf(NAMES, font).filter(({ source }) => source.glyph.index === 0)).toEqual([]);
  });

  test("sets every letter straight, arched and at the limit, and names an emoji in place of drawing it", async () => {
    const font = await loadFont(id);
    expect(missingCharacters(atTheLimit("Dad 🧢"), font)).toEqual(["🧢"]);
    for (const content of [NAMES, "Dad 🧢"].flatMap((text) => [text, atTheLimit(text)])) {
      for (const arch of [0, 1, -4]) {
        const letters = setLetters(wordingOf(content, arch), font);
        expect(letters.map(({ character }) => character).join("")).toBe(content.replace(/ |🧢/gu, ""));
        // The ends of a long arch never come round to overlap.
        expect(Math.abs(letters.at(-1).turn - letters[0].turn)).toBeLessThan(2 * Math.PI);
      }
    }
    for (const arch of [0, 1]) {
      const { inside, outside } = inkOf(wordingOf(atTheLimit(NAMES), arch), font);
      expect([inside > 200, outside]).toEqual([true, 0]);
    }
  });
});

test("a flag, a family and a skin tone are each named as one character", async () => {
  const emoji = ["🇺🇸", "👨‍👩‍👧", "👍🏽"];
  expect(missingCharacters(`A${emoji.join("")}★`, await loadFont("anton"))).toEqual(emoji);
});
