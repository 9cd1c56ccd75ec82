import type { Point } from "./fields";

export function contains(polygon: Point[], x: number, y: number): boolean {
  "worklet";
  let inside = false;
  for (let index = 0, before = polygon.length - 1; index < polygon.length; before = index++) {
    const [ax, ay] = polygon[index]!;
    const [bx, by] = polygon[before]!;
    if (ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax)) inside = !inside;
  }
  return inside;
}

function nearestOnEdge(polygon: Point[], x: number, y: number): Point {
  "worklet";
  let nearest: Point = polygon[0]!;
  let least = Infinity;
  for (let index = 0, before = polygon.length - 1; index < polygon.length; before = index++) {
    const [ax, ay] = polygon[index]!;
    const [bx, by] = polygon[before]!;
    const along = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
    const part = Math.min(1, Math.max(0, along));
    const point: Point = [ax + (bx - ax) * part, ay + (by - ay) * part];
    const distance = Math.hypot(point[0] - x, point[1] - y);
    if (distance < least) {
      nearest = point;
      least = distance;
    }
  }
  return nearest;
}

export function clampInside(polygon: Point[], x: number, y: number): Point {
  "worklet";
  return contains(polygon, x, y) ? [x, y] : nearestOnEdge(polygon, x, y);
}

/** Turns a point about the origin, clockwise with y down. */
export function turned(x: number, y: number, degrees: number): Point {
  "worklet";
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** The same turn, from -180 up to 180. */
export function wrapDegrees(degrees: number): number {
  "worklet";
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}
