import { PathVerb, type PathCommand } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { mapCommands } from "@/render/pathCommands";

const LETTERS: Record<number, string> = {
  [PathVerb.Move]: "M",
  [PathVerb.Line]: "L",
  [PathVerb.Quad]: "Q",
  [PathVerb.Cubic]: "C",
  [PathVerb.Close]: "Z",
};

export const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** SVG path data, with every point passed through `place`. */
export const pathData = (commands: PathCommand[], place: (x: number, y: number) => Point): string =>
  mapCommands(commands, place)
    .map(([verb, ...numbers]) => LETTERS[verb!] + numbers.map(rounded).join(" "))
    .join("");
