import { useEffect, useEffectEvent, useState } from "react";

import { designKey, type LineLinks, type OrderDesign, type OrderDesigns } from "@/model/approval";
import { sameDesign } from "@/model/design";

import { storeState, useMemory } from "./memory";
import { failStore } from "./open";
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

/** As `readOrderDesigns`, live. It reads again when the links or the shop change, and not at each keystroke. */
export function useOrderDesigns(lines: readonly LineLinks[]): OrderDesigns {
  const [designs, setDesigns] = useState<OrderDesigns>(new Map());
  const links = [...new Set(lines.map(designKey))].join();
  const revision = useMemory(() => storeState().root.workRevision);
  const read = useEffectEvent(() => readOrderDesigns(lines));
  useEffect(() => {
    let isWanted = true;
    read().then((found) => isWanted && setDesigns(found), failStore);
    return () => {
      isWanted = false;
    };
  }, [links, revision]);
  return designs;
}
