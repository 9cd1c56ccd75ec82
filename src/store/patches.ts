import { type PatchDesign, patchDesignSchema } from "@/model/patch";
import { newId, nowIso } from "@/platform/ids";

import { commit, put, remove } from "./commit";
import { nameOfCopy, saveDerived, storeThumbnail } from "./library";
import { readRecord } from "./records";
import type { RecordOf } from "./tables";

export type SavedPatch = RecordOf<"patches">;

/** Adds a copy of the patch to the library under a new id, so it never replaces the one that it came from. */
export async function savePatch(patch: PatchDesign, thumbnail: Uint8Array): Promise<SavedPatch> {
  const now = nowIso();
  const saved = {
    ...patch,
    id: newId(),
    thumbnailUri: await storeThumbnail(thumbnail),
    createdAt: now,
    updatedAt: now,
  };
  await commit([put("patches", saved)]);
  return saved;
}

/** The design alone, ready to go on a mockup. */
export async function readPatch(id: string): Promise<PatchDesign> {
  const saved = await readRecord("patches", id);
  if (!saved) throw new Error("The patch has been deleted.");
  return patchDesignSchema.parse(saved);
}

export function duplicatePatch(id: string): Promise<SavedPatch> {
  const now = nowIso();
  return saveDerived("patches", id, (stored) => ({
    ...stored,
    id: newId(),
    name: nameOfCopy(stored.name),
    createdAt: now,
    updatedAt: now,
  }));
}

export function renamePatch(id: string, name: string): Promise<SavedPatch> {
  return saveDerived("patches", id, (stored) => ({ ...stored, name: name.trim(), updatedAt: nowIso() }));
}

export function deletePatch(id: string): Promise<void> {
  return commit([remove("patches", id)]);
}
