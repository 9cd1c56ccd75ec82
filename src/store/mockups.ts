import { sameDesign } from "@/model/design";
import type { Mockup } from "@/model/mockup";
import { MAX_VERSIONS } from "@/model/snapshot";
import { newId, nowIso } from "@/platform/ids";

import { commit, put, remove, type Change } from "./commit";
import { nameOfCopy, saveDerived, storeThumbnail } from "./library";
import { readChildren, readIntactRecord, readRows } from "./records";

/** Past the limit the oldest versions go, but never the first: customers come back to it. */
async function keepVersion(mockup: Mockup): Promise<Change[]> {
  const kept = await readChildren("versions", mockup.id);
  const surplus = kept.slice(1, Math.max(1, kept.length - MAX_VERSIONS + 2));
  const id = `${mockup.id}/${String(mockup.version).padStart(6, "0")}`;
  return [...surplus.map((version) => remove("versions", version.id)), put("versions", { id, mockup })];
}

/**
 * Saves the mockup, drops its draft, and gives it back as stored. A changed design keeps the stored one as a version,
 * so a save from another tab is not lost either.
 */
export async function saveMockup(mockup: Mockup, thumbnail: Uint8Array): Promise<Mockup> {
  const saved = { ...mockup, thumbnailUri: await storeThumbnail(thumbnail), updatedAt: nowIso() };
  await commit(async () => {
    const stored = await readIntactRecord("mockups", mockup.id);
    const isRevised = stored !== null && !sameDesign(stored, mockup);
    saved.version = stored ? stored.version + Number(isRevised) : mockup.version + 1;
    return [
      put("mockups", saved),
      remove("drafts", mockup.id),
      ...(isRevised ? await keepVersion(stored) : []),
    ];
  });
  return saved;
}

export function duplicateMockup(id: string): Promise<Mockup> {
  const now = nowIso();
  return saveDerived("mockups", id, (stored) => ({
    ...stored,
    id: newId(),
    title: nameOfCopy(stored.title),
    version: 1,
    createdAt: now,
    updatedAt: now,
  }));
}

export function renameMockup(id: string, title: string): Promise<Mockup> {
  return saveDerived("mockups", id, (stored) => ({ ...stored, title: title.trim(), updatedAt: nowIso() }));
}

async function linkedOrderIds(mockupId: string): Promise<string[]> {
  return (await readRows("orders")).filter((row) => row.mockupIds.includes(mockupId)).map((row) => row.id);
}

export async function linkedOrderCount(mockupId: string): Promise<number> {
  return (await linkedOrderIds(mockupId)).length;
}

/** Its versions and draft go too. Order lines keep their text and their approved designs, and lose only the link. */
export function deleteMockup(id: string): Promise<void> {
  return commit(async () => {
    const changes = [remove("mockups", id), remove("drafts", id)];
    for (const version of await readChildren("versions", id)) changes.push(remove("versions", version.id));
    for (const orderId of await linkedOrderIds(id)) {
      const order = await readIntactRecord("orders", orderId);
      if (!order) continue;
      const lines = order.lines.map((line) => (line.mockupId === id ? { ...line, mockupId: null } : line));
      changes.push(put("orders", { ...order, lines }));
    }
    return changes;
  });
}

/** Puts an order's approved design back among the mockups, and links the order to it so that it can be revised. */
export async function recoverMockup(approvedDesignId: string): Promise<void> {
  await commit(async () => {
    const approved = await readIntactRecord("approvedDesigns", approvedDesignId);
    const order = approved && (await readIntactRecord("orders", approved.orderId));
    if (!approved || !order) throw new Error("This order has been deleted.");
    const mockup = { ...approved.mockup, id: newId(), updatedAt: nowIso() };
    const lines = order.lines.map((line) =>
      line.approvedDesignId === approvedDesignId ? { ...line, mockupId: mockup.id } : line,
    );
    return [put("mockups", mockup), put("orders", { ...order, lines })];
  });
}

/** The stored mockup and its earlier versions, newest first. */
export async function savedVersions(mockupId: string): Promise<Mockup[]> {
  const latest = await readIntactRecord("mockups", mockupId);
  return [...(latest ? [latest] : []), ...(await versionsOf(mockupId))];
}

/** The mockup as it was before each save that changed its design, newest first. */
export async function versionsOf(mockupId: string): Promise<Mockup[]> {
  return (await readChildren("versions", mockupId)).flatMap(({ record }) => record?.mockup ?? []).reverse();
}
