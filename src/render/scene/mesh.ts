import { Skia, type SkPoint, type SkVertices, VertexMode } from "@shopify/react-native-skia";

import type { WarpGrid } from "@/model/hat";

/** The caller disposes of it. */
export function meshOf({ columns, rows, leftIn, topIn, stepIn, points }: WarpGrid): SkVertices {
  const landed: SkPoint[] = [];
  const flat: SkPoint[] = [];
  const triangles: number[] = [];
  for (let index = 0; index < columns * rows; index++) {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    landed.push({ x: points[index * 2]!, y: points[index * 2 + 1]! });
    flat.push({ x: leftIn + column * stepIn, y: topIn + row * stepIn });
    if (column > 0 && row > 0) {
      const above = index - columns;
      triangles.push(above - 1, above, index, above - 1, index, index - 1);
    }
  }
  return Skia.MakeVertices(VertexMode.Triangles, landed, flat, undefined, triangles);
}
