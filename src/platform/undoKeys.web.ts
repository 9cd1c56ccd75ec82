import type { UndoKeys } from "./undoKeys.types";

/** A text field has an undo of its own, and a dialog hides what would be undone. */
const KEEPS_ITS_KEYS = 'input:not([type="range"], [type="checkbox"]), textarea, [aria-modal="true"]';

export const undoKeys: UndoKeys = {
  listen(undo, redo) {
    const onKey = (event: KeyboardEvent): void => {
      if (!(event.ctrlKey || event.metaKey) || event.altKey) return;
      const key = event.key.toLowerCase();
      if ((key !== "z" && key !== "y") || document.activeElement?.closest(KEEPS_ITS_KEYS)) return;
      event.preventDefault();
      if (key === "y" || event.shiftKey) redo();
      else undo();
    };
    addEventListener("keydown", onKey);
    return () => removeEventListener("keydown", onKey);
  },
};
