import type { Mockup } from "@/model/mockup";

import { clearDraft, saveDraft } from "./drafts";
import { closeEditor, editorMockup, editorSession, hasUnsavedChanges } from "./editorSession";

let written: Mockup | null = null;

/** Brings the stored draft in line with the editor: written while there are unsaved changes, and gone when not. */
export async function keepDraft(): Promise<void> {
  const session = editorSession();
  if (!session) return;
  const mockup = session.history.present;
  const [before, wanted] = [written, hasUnsavedChanges(session) ? mockup : null];
  if (wanted === before) return;
  written = wanted;
  try {
    if (wanted) await saveDraft(wanted);
    else if (before?.id === mockup.id) await clearDraft(mockup.id);
  } catch (error) {
    written = before;
    throw error;
  }
}

/** Ends the session and drops its draft. */
export async function discardEdits(): Promise<void> {
  const mockup = editorMockup();
  closeEditor();
  written = null;
  if (mockup) await clearDraft(mockup.id);
}
