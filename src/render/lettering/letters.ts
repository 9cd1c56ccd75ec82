import type { Font as Face, Glyph } from "opentype.js";

import type { Point } from "@/model/fields";
import { recent } from "@/render/recent";

import type { Font } from "./font";

/** A start point, then one point for a line, two for a quadratic curve or three for a cubic. */
export type Contour = Point[][];

/** One drawn character in cap heights, from the left end of its baseline, y down. */
export interface Letter {
  contours: Contour[];
  advance: number;
  /** What it is kerned as. */
  source?: { face: Face; glyph: Glyph };
}

export interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const JOINER = "\u200d";
const INVISIBLE = /^(?:[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe0e-\ufe0f])+$/;
/** Accents, variation selectors, keycaps, skin tones and flag tags belong to the character before them. */
const ATTACHED = /[\u0300-\u036f]|[\ufe0e-\ufe0f]|\u200d|\u20e3|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]/u;
const FLAG_HALF = /^[\u{1f1e6}-\u{1f1ff}]$/u;
const ACCENT_GAP = 0.06;

export const mapContours = (contours: Contour[], move: (point: Point) => Point): Contour[] =>
  contours.map((contour) => contour.map((segment) => segment.map(move)));

/** TrueType puts a point on every extreme of a curve, so the points' extent is the ink's. */
export function extentOf(contours: Contour[]): Extent {
  const extent = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const contour of contours) {
    for (const segment of contour) {
      const [x, y] = segment.at(-1)!;
      extent.left = Math.min(extent.left, x);
      extent.right = Math.max(extent.right, x);
      extent.top = Math.min(extent.top, y);
      extent.bottom = Math.max(extent.bottom, y);
    }
  }
  return extent.left === Infinity ? { left: 0, top: 0, right: 0, bottom: 0 } : extent;
}

/** Splits text into what a reader takes for single characters. Hermes has no Intl.Segmenter. */
function charactersOf(text: string): string[] {
  const characters: string[] = [];
  for (const code of text.normalize("NFC").replace(/[\t\n\r\u00a0\u2000-\u200a\u202f]/g, " ")) {
    const last = characters.at(-1);
    const continues =
      last !== undefined &&
      (ATTACHED.test(code) || last.endsWith(JOINER) || (FLAG_HALF.test(last) && FLAG_HALF.test(code)));
    if (continues) characters[characters.length - 1] += code;
    else characters.push(code);
  }
  return characters.filter((character) => !INVISIBLE.test(character));
}

const capHeights = new WeakMap<Face, number>();

function capHeightOf(face: Face): number {
  if (!capHeights.has(face)) capHeights.set(face, face.charToGlyph("H").getBoundingBox().y2);
  return capHeights.get(face)!;
}

// Glyphs are looked up one by one: opentype.js throws on the substitution tables of many real fonts.
function fromFace(face: Face, character: string): Letter | null {
  if (Array.from(character).length > 1 || !face.charToGlyphIndex(character)) return null;
  const glyph = face.charToGlyph(character);
  const unit = 1 / capHeightOf(face);
  const at = (x: number, y: number): Point => [x * unit, -y * unit];
  const contours: Contour[] = [];
  for (const command of glyph.path.commands) {
    if (command.type === "Z") continue;
    if (command.type === "M") contours.push([]);
    const segment = [at(command.x, command.y)];
    if (command.type === "C") segment.unshift(at(command.x2, command.y2));
    if (command.type === "C" || command.type === "Q") segment.unshift(at(command.x1, command.y1));
    contours.at(-1)!.push(segment);
  }
  // Some fonts map characters that they never drew to an empty glyph.
  if (contours.length === 0 && character !== " ") return null;
  return { contours, advance: (glyph.advanceWidth ?? 0) * unit, source: { face, glyph } };
}

function fromAnyFace(font: Font, character: string): Letter | null {
  for (const face of font.faces) {
    const letter = fromFace(face, character);
    if (letter) return letter;
  }
  return null;
}

/** Stacks an accent over a letter, or under it, so that the letter itself stays in its own face. */
function withAccent(letter: Letter, accent: Letter): Letter {
  const base = extentOf(letter.contours);
  const mark = extentOf(accent.contours);
  const dx = (base.left + base.right - mark.left - mark.right) / 2;
  const dy = mark.bottom > 0 ? 0 : base.top - ACCENT_GAP - mark.bottom;
  const moved = mapContours(accent.contours, ([x, y]) => [x + dx, y + dy]);
  return { ...letter, contours: [...letter.contours, ...moved] };
}

function composed(font: Font, character: string): Letter | null {
  const [base, ...marks] = Array.from(character.normalize("NFD"));
  const accents = marks.filter((mark) => !INVISIBLE.test(mark));
  let letter = fromFace(font.faces[0], base === "i" && accents.length > 0 ? "ı" : base!);
  for (const mark of accents) {
    const accent = fromAnyFace(font, mark);
    letter = letter && accent && withAccent(letter, accent);
  }
  return letter;
}

/** Patches are full of stars, and text fonts have none. */
const STAR: Letter = {
  advance: 1.15,
  contours: [
    Array.from({ length: 10 }, (_, corner): Point[] => {
      const radius = corner % 2 === 0 ? 0.5 : 0.2;
      const angle = (corner * Math.PI) / 5;
      return [[0.575 + radius * Math.sin(angle), -0.45 - radius * Math.cos(angle)]];
    }),
  ],
};

const letters = recent<Letter | null>(400);

const letterOf = (font: Font, character: string): Letter | null =>
  /^[★⭐]\ufe0f?$/.test(character)
    ? STAR
    : letters(
        `${font.id}|${character}`,
        () => fromFace(font.faces[0], character) ?? composed(font, character) ?? fromAnyFace(font, character),
      );

/** The characters that can be drawn, in order. */
export const lettersOf = (text: string, font: Font): (Letter & { character: string })[] =>
  charactersOf(text).flatMap((character) => {
    const letter = letterOf(font, character);
    return letter ? { ...letter, character } : [];
  });

/** The characters that are left out of the lettering, such as emoji, each named once. */
export const missingCharacters = (text: string, font: Font): string[] =>
  Array.from(new Set(charactersOf(text))).filter((character) => !letterOf(font, character));

export function kerning({ source: left }: Letter, { source: right }: Letter): number {
  if (!left || left.face !== right?.face) return 0;
  return left.face.getKerningValue(left.glyph, right.glyph) / capHeightOf(left.face);
}
