import { designKey, type LineLinks, type OrderDesign, type OrderDesigns } from "@/model/approval";
import { sameDesign } from "@/model/design";

import { readIntactRecord } from "./records";

async function readDesign(line: LineLinks): Promise<OrderDesign | null> {
  const key = designKey(line);
  const linked = line.mockupId === null ? null : await readIntactRecord("mockups", line.mockupId);
  const frozen =
    line.approvedDesignId === null ? null : await readIntactRecord("approvedDesigns", line.approvedDesignId);
  // A frozen copy that is damaged shows as a design still to be approved, so it never passes for the approved one.
  if (!frozen) return linked && { key, mockup: linked, approvedAt: null, revised: null };
  const revised = linked && !sameDesign(linked, frozen.mockup) ? linked : null;
  return { key, mockup: frozen.mockup, approvedAt: frozen.approvedAt, revised };
}

/** The designs that these lines use, in the order they first appear. */
export async function readOrderDesigns(lines: readonly LineLinks[]): Promise<OrderDesigns> {
  const oneLineEach = new Map(lines.map((line) => [designKey(line), line]));
  const designs = await Promise.all([...oneLineEach.values()].map(readDesign));
  return new Map(designs.flatMap((design) => (design ? [[design.key, design]] : [])));
}
