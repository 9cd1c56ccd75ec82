import type { Point } from "@/model/fields";
import type { Angle } from "@/model/hat";

import type { Pose } from "../bake/camera";
import type { Sheet } from "../bake/sheet";
import type { Panel } from "../bake/warp";

/** A modeled hat, and how it is photographed from each angle that it has. */
export interface Hat {
  sheets: Sheet[];
  shots: Partial<Record<Angle, Pose & { panel: Panel }>>;
}

/** An area about a panel's anchor, given by how far it reaches each way in inches. */
export function area(side: number, up: number, down: number, sideAtTop = side, sideAtBottom = side): Point[] {
  const corners: Point[] = [
    [-sideAtTop, -up],
    [sideAtTop, -up],
    [side, 0],
    [sideAtBottom, down],
    [-sideAtBottom, down],
    [-side, 0],
  ];
  return corners.map(([x, y]) => [Number(x.toFixed(2)), Number(y.toFixed(2))]);
}
