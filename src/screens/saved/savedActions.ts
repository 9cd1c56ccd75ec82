import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { askAboutDraft } from "@/components/DraftOffer";
import type { Entry } from "@/components/libraryEntries";
import { MAX_TITLE_LENGTH, type Mockup } from "@/model/mockup";
import { saveErrorMessage } from "@/store/commit";
import { editorMockup, openEditor } from "@/store/editorSession";
import { deleteMockup, duplicateMockup, linkedOrderCount, renameMockup } from "@/store/mockups";
import { deletePatch, duplicatePatch, renamePatch } from "@/store/patches";
import { readIntactRecord, readRecord } from "@/store/records";
import { confirm, prompt } from "@/ui/dialogs";
import type { MenuItem } from "@/ui/Menu";
import { toast, toastError } from "@/ui/toast";

export type Kind = "mockups" | "patches";

const KINDS = {
  mockups: {
    noun: "Mockup",
    field: "Title",
    rename: renameMockup,
    duplicate: duplicateMockup,
    remove: deleteMockup,
  },
  patches: {
    noun: "Patch",
    field: "Patch name",
    rename: renamePatch,
    duplicate: duplicatePatch,
    remove: deletePatch,
  },
};

export async function readMockup(id: string): Promise<Mockup> {
  const mockup = await readRecord("mockups", id);
  if (!mockup) throw new Error("The mockup has been deleted.");
  return mockup;
}

/** Resolves to whether the editor now holds it. A draft of it is asked about first, since editing would replace that. */
export async function editSaved(id: string): Promise<boolean> {
  const draft = await readIntactRecord("drafts", id);
  const answer = draft ? await askAboutDraft(draft) : "discard";
  if (answer === "discard") openEditor(await readMockup(id));
  return answer !== null;
}

/** The mockup that was open last, as it is stored now: it may have been renamed or deleted since. */
export async function currentMockup(): Promise<Mockup | null> {
  const last = editorMockup();
  return last && last.version > 0 ? readIntactRecord("mockups", last.id) : last;
}

const report = (write: Promise<unknown>, done: string): Promise<void> =>
  write.then(
    () => toast(done),
    (error: unknown) => toastError(saveErrorMessage(error)),
  );

async function deleteWarning(kind: Kind, id: string): Promise<string> {
  if (kind === "patches") return "Mockups that use it keep their own copy. This cannot be undone.";
  const linked = await linkedOrderCount(id);
  if (linked === 0) return "Its earlier versions go with it. This cannot be undone.";
  return `${linked === 1 ? "1 order links" : `${linked} orders link`} to it. The order lines keep their text and lose the link. This cannot be undone.`;
}

/** What can be done to either kind of record. */
export function upkeepItems(kind: Kind, { id, name, title }: Entry): MenuItem[] {
  const { noun, field, rename, duplicate, remove } = KINDS[kind];
  async function askName(): Promise<void> {
    const typed = await prompt({
      title: "Rename",
      label: field,
      initial: name,
      maxLength: MAX_TITLE_LENGTH,
      confirmLabel: "Rename",
    });
    if (typed !== null && typed !== name) await report(rename(id, typed), `${noun} renamed`);
  }
  async function askDelete(): Promise<void> {
    const message = await deleteWarning(kind, id);
    if (await confirm({ title: `Delete “${title}”?`, message, confirmLabel: "Delete", danger: true }))
      await report(remove(id), `${noun} deleted`);
  }
  return [
    {
      title: "Duplicate",
      icon: Copy,
      onPress: () => report(duplicate(id), "The copy is at the top of the list"),
      testID: "saved-duplicate",
    },
    { title: "Rename", icon: Pencil, onPress: askName, testID: "saved-rename" },
    { title: "Delete", icon: Trash, danger: true, onPress: askDelete, testID: "saved-delete" },
  ];
}
