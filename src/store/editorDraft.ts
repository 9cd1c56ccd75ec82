import type { Mockup } from "@/model/mockup";

import { clearDraft, saveDraft } from "./drafts";
import { closeEditor, editorMockup, editorSession, hasUnsavedChanges } from "./editorSession";

let written: Mockup | null = null;
let writing = Promise.resolve();

async function write(before: Mockup | null, wanted: Mockup | null, mockupId: string): Promise<void> {
  try {
    if (wanted) await saveDraft(wanted);
    else if (before?.id === mockupId) await clearDraft(mockupId);
  } catch (error) {
    if (written === wanted) written = before;
    throw error;
  }
}

/**
 * Brings the stored draft in line with the editor: written while there are unsaved changes, and gone when not.
 * Resolved means that it is so on the device, even if an earlier call began the write.
 */
export function keepDraft(): Promise<void> {
  const session = editorSession();
  if (!session) return Promise.resolve();
  const mockup = session.history.present;
  const [before, wanted] = [written, hasUnsavedChanges(session) ? mockup : null];
  if (wanted === before) return writing;
  written = wanted;
  const started = write(before, wanted, mockup.id);
  // A failure is for the caller that met it. The next one tries again.
  writing = started.catch(() => {});
  return started;
}

/** Ends the session and drops its draft. */
export async function discardEdits(): Promise<void> {
  const mockup = editorMockup();
  closeEditor();
  written = null;
  if (mockup) await clearDraft(mockup.id);
}
