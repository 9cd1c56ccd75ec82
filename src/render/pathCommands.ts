import { PathVerb, type PathCommand } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";

/** Moves every point of a path. A conic, which SVG lacks, becomes the nearest cubic. */
export function mapCommands(commands: PathCommand[], move: (x: number, y: number) => Point): PathCommand[] {
  let pen: Point = [0, 0];
  return commands.map(([verb, ...numbers]) => {
    let points = Array.from({ length: numbers.length >> 1 }, (_, at) =>
      move(numbers[2 * at]!, numbers[2 * at + 1]!),
    );
    if (verb === PathVerb.Conic) {
      const [[controlX, controlY], end] = points as [Point, Point];
      const pull = (4 * numbers[4]!) / (3 * (1 + numbers[4]!));
      const toward = ([x, y]: Point): Point => [x + (controlX - x) * pull, y + (controlY - y) * pull];
      points = [toward(pen), toward(end), end];
    }
    pen = points.at(-1) ?? pen;
    return [verb === PathVerb.Conic ? PathVerb.Cubic : verb!, ...points.flat()];
  });
}

export const ringCommands = (rings: Point[][]): PathCommand[] =>
  rings.flatMap((ring) => [
    ...ring.map(([x, y], index) => [index === 0 ? PathVerb.Move : PathVerb.Line, x, y]),
    [PathVerb.Close],
  ]);
