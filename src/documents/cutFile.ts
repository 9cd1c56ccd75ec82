import type { PathCommand } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import { edgeIn } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import type { SheetPlan, SizeIn } from "@/model/sheetLayout";
import { MM_PER_IN } from "@/model/units";
import { engravingOf } from "@/render/logo/engraving";
import { stitchRows } from "@/render/patch/edges";
import { ringCommands } from "@/render/pathCommands";

import { pathData, rounded } from "./pathData";

/** Laser programs make a layer for each color. They are written in the order to run them: a cut piece can shift. */
const OPERATIONS = {
  engrave: 'fill="#000000" fill-rule="evenodd" stroke="none"',
  score: 'fill="none" stroke="#0000FF" stroke-width="0.1"',
  cut: 'fill="none" stroke="#FF0000" stroke-width="0.1"',
};

type Operation = keyof typeof OPERATIONS;

/** One finished patch for the laser, in inches from its center. */
export type LaserJob = SizeIn & Record<Operation, PathCommand[]>;

function assertLaserable({ material }: PatchDesign): void {
  if (material !== "leather") throw new Error("Only leather patches are lasered. PVC gives off toxic fumes.");
}

export async function laserJob(patch: PatchDesign, scale: number): Promise<LaserJob> {
  assertLaserable(patch);
  return {
    widthIn: patch.widthIn * scale,
    heightIn: patch.heightIn * scale,
    engrave: await engravingOf(patch, scale),
    score: ringCommands(stitchRows(patch, scale).flat()),
    cut: ringCommands([edgeIn(patch, scale)]),
  };
}

const mm = (inches: number): number => rounded(inches * MM_PER_IN);

/** One unit is a millimeter, and the size is in millimeters too: programs disagree on how large a pixel is. */
function svg(page: SizeIn, job: LaserJob, centers: Point[], turned: boolean): string {
  const [[firstX, firstY]] = centers as [Point];
  const place = (x: number, y: number): Point => [
    mm(firstX + (turned ? -y : x)),
    mm(firstY + (turned ? x : y)),
  ];
  const layers = (Object.keys(OPERATIONS) as Operation[])
    .filter((operation) => job[operation].length > 0)
    .flatMap((operation) => {
      const data = pathData(job[operation], place);
      const copies = centers.map(([x, y], index) => {
        const shift = index === 0 ? "" : ` transform="translate(${mm(x - firstX)} ${mm(y - firstY)})"`;
        return `    <path ${OPERATIONS[operation]}${shift} d="${data}"/>`;
      });
      return [`  <g id="${operation}">`, ...copies, "  </g>"];
    });
  const [width, height] = [mm(page.widthIn), mm(page.heightIn)];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}">`,
    ...layers,
    "</svg>\n",
  ].join("\n");
}

/** One patch, on a page of exactly its size. */
export const cutFile = (job: LaserJob): string => svg(job, job, [[job.widthIn / 2, job.heightIn / 2]], false);

/** The first `count` places of a plan, on a page the size of the sheet. */
export const sheetFile = (job: LaserJob, sheet: SizeIn, plan: SheetPlan, count: number): string =>
  svg(sheet, job, plan.centers.slice(0, count), plan.turned);
