import type { Mockup } from "@/model/mockup";
import { nowIso } from "@/platform/ids";

import { commit, put, remove } from "./commit";
import { readIntactRecord, readRows } from "./records";
import type { RecordOf } from "./tables";

export type Draft = RecordOf<"drafts">;

/** Each mockup has its own draft, so new work never overwrites a draft that is still to be offered back. */
export function saveDraft(mockup: Mockup): Promise<void> {
  return commit([put("drafts", { id: mockup.id, mockup, savedAt: nowIso() })]);
}

/** The newest draft that can be read. */
export async function readDraft(): Promise<Draft | null> {
  for (const { id } of await readRows("drafts")) {
    const draft = await readIntactRecord("drafts", id);
    if (draft) return draft;
  }
  return null;
}

export function clearDraft(mockupId: string): Promise<void> {
  return commit([remove("drafts", mockupId)]);
}
