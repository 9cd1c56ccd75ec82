import { dequal } from "dequal";
import { useSyncExternalStore } from "react";

import { withPatch, withSaveOf } from "@/model/edits";
import type { Angle } from "@/model/hat";
import { endRun, type History, record, redo, rewrite, startHistory, undo, withoutRun } from "@/model/history";
import type { Mockup } from "@/model/mockup";
import { LOGO_LAYER_ID, type PatchDesign } from "@/model/patch";
import { placedAnew } from "@/model/placement";

export type Panel = "hat" | "shape" | "patch" | "text" | "logo";

/** What the user is looking at. It is no part of the history. */
export interface EditorView {
  angle: Angle;
  panel: Panel;
  selectedLayerId: string | null;
}

export interface EditorSession extends EditorView {
  history: History<Mockup>;
  /** What leaving would fall back to, or null when all of the mockup would be lost. */
  kept: Mockup | null;
}

let session: EditorSession | null = null;
const listeners = new Set<() => void>();

function publish(next: EditorSession | null): void {
  session = next;
  for (const listener of listeners) listener();
}

function update(change: (current: EditorSession) => Partial<EditorSession>): void {
  if (session) publish({ ...session, ...change(session) });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const editorSession = (): EditorSession | null => session;
export const useEditorSession = (): EditorSession | null => useSyncExternalStore(subscribe, editorSession);
export const editorMockup = (): Mockup | null => session?.history.present ?? null;

export const hasUnsavedChanges = ({ history, kept }: EditorSession): boolean =>
  kept === null || !dequal(history.present, kept);

/** Starts a session; navigate to "Editor" next. A restored draft and a new photo are unsaved from the start. */
export function openEditor(
  mockup: Mockup,
  { unsaved = mockup.baseType === "photo" && mockup.version === 0 }: { unsaved?: boolean } = {},
): void {
  publish({
    history: startHistory(mockup),
    kept: unsaved ? null : mockup,
    angle: "front",
    panel: mockup.baseType === "photo" ? "hat" : "shape",
    selectedLayerId: null,
  });
}

export const closeEditor = (): void => publish(null);

export const setView = (view: Partial<EditorView>): void => update(() => view);

/** Chooses a layer, and the panel that has its controls. */
export function selectLayer(id: string): void {
  const panel = id === LOGO_LAYER_ID ? "logo" : "text";
  if (session?.selectedLayerId !== id || session.panel !== panel) setView({ selectedLayerId: id, panel });
}

/** Edits that name the same `run` one after another are one undo step, until `finishRun`. */
export function editMockup(edit: (mockup: Mockup) => Mockup, run?: string): void {
  if (!session) return;
  const next = edit(session.history.present);
  if (!dequal(next, session.history.present))
    update(({ history }) => ({ history: record(history, next, run) }));
}

/**
 * Like an edit in a run, but made to the mockup as it was when the run began. The values on the way, such as the 3 of
 * a typed 35 or the dark that a color is dragged through, then leave no mark on the art.
 */
export function reviseMockup(edit: (mockup: Mockup) => Mockup, run: string): void {
  update(({ history }) => {
    const before = withoutRun(history, run);
    const next = edit(before.present);
    return { history: dequal(next, before.present) ? before : record(before, next, run) };
  });
}

export const editPatch = (edit: (patch: PatchDesign) => PatchDesign, run?: string): void =>
  editMockup((mockup) => ({ ...mockup, patch: edit(mockup.patch) }), run);

export function finishRun(): void {
  if (session?.history.run) update(({ history }) => ({ history: endRun(history) }));
}

/** Goes to another step. One that only placed the patch on another view turns the hat, or nothing would seem to happen. */
function travel(step: (history: History<Mockup>) => History<Mockup>): void {
  update(({ history, angle }) => {
    const next = step(history);
    const changed =
      history.present.patch === next.present.patch ? placedAnew(history.present, next.present) : [];
    return { history: next, angle: changed.includes(angle) ? angle : (changed[0] ?? angle) };
  });
}

export const undoEdit = (): void => travel(undo);
export const redoEdit = (): void => travel(redo);

/** Notes that `edited` was stored as `saved`. Edits made while it was being written stay unsaved. */
export function markSaved(edited: Mockup, saved: Mockup): void {
  if (editorMockup()?.id !== saved.id) return;
  update(({ history }) => ({
    history: endRun(rewrite(history, (step) => withSaveOf(step, saved))),
    kept: withSaveOf(edited, saved),
  }));
}

export const applyPatchToEditor = (patch: PatchDesign): void =>
  editMockup((mockup) => withPatch(mockup, patch));
